import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useRequest } from '@/app/shared/useRequest';
import {
  ColumnChart,
  FigureStrip,
  Notice,
  Section,
  Text,
  TextLink,
  TrendChart,
  type TrendPoint,
} from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { summarizeHistory } from '@/src/ranch/rain/historySummary';
import type { Day } from '@/src/records/days';
import { formatNumber } from '@/src/records/numbers';
import { counted } from '@/src/records/text';
import type { WeatherCredit, WeatherHistory } from '@/src/records/weather';

import { formatColumnLabels, formatRainTotal, getRainUnitName } from '../labels';
import { MeasureTile } from '../MeasureTile';

interface Props {
  ranch: Ranch;
  history: WeatherHistory;
  start: Day;
  end: Day;
}

export function HistoryCharts({ ranch, history, start, end }: Props): ReactNode {
  const { measures } = ranch;
  const summary = summarizeHistory(history.days, { from: start, to: end });
  const { rain, temperature, incompleteDayCount } = summary;
  const unitName = getRainUnitName(ranch);
  const temperatureTitle = temperature.resolution === 'day' ? 'Daily high and low' : 'Average high and low';
  const convertTemperature = ({ day, value }: TrendPoint): TrendPoint => ({
    day,
    value: value === null ? null : measures.temperature.toShown(value),
  });

  return (
    <>
      <FigureStrip>
        <MeasureTile label="Rain" measure={measures.rain} value={summary.totalMm} />
        <MeasureTile label="Hottest" measure={measures.temperature} value={summary.highestC} />
        <MeasureTile label="Coldest" measure={measures.temperature} value={summary.lowestC} />
      </FigureStrip>
      {incompleteDayCount > 0 && (
        <Text variant="caption" tone="muted">
          Figures are missing for {counted(incompleteDayCount, 'day')}, left as gaps.
        </Text>
      )}
      {summary.totalMm !== undefined && (
        <Section title={`Rain · ${unitName} by ${rain.resolution}`}>
          <ColumnChart
            label={`Past rain by ${rain.resolution}, in ${unitName}`}
            columns={rain.totals.map(({ day, value }) => ({
              ...formatColumnLabels(day, rain.resolution),
              value,
            }))}
            format={
              rain.resolution === 'day'
                ? measures.rain.figure
                : (amountMm) => formatRainTotal(ranch, amountMm)
            }
          />
        </Section>
      )}
      {(summary.highestC ?? summary.lowestC) !== undefined && (
        <Section title={`${temperatureTitle} · ${measures.temperature.unit}`}>
          <TrendChart
            label={`${temperatureTitle}, in ${measures.temperature.unit}`}
            points={temperature.highs.map(convertTemperature)}
            second={temperature.lows.map(convertTemperature)}
            legend={['High', 'Low']}
            format={(degrees) => formatNumber(degrees, measures.style, 1)}
            height={140}
          />
        </Section>
      )}
      <Credit {...history.credit} />
    </>
  );
}

function Credit({ text, url }: WeatherCredit): ReactNode {
  const request = useRequest();
  if (!url) return <Notice message={text} />;
  return <TextLink label={text} tone="muted" onPress={() => request.run(() => Linking.openURL(url))} />;
}
