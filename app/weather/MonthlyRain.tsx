import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnChart, FigureStrip, IconAction, Text, type Column } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { Gauge } from '@/src/ranch/rain/gauges';
import {
  calculateLastYearToDate,
  calculateMonthlyRain,
  calculateYearlyRain,
  findFirstYear,
} from '@/src/ranch/rain/totals';
import { yearOf } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { formatRainTotal, getRainUnitName } from './labels';
import { MeasureTile } from './MeasureTile';

interface Props {
  ranch: Ranch;
  /** Several gauges are averaged. */
  gauges: readonly Gauge[];
  title?: string;
}

const CHART_HEIGHT = 160;

function buildColumns(gauges: readonly Gauge[], year: number, hasPreviousYear: boolean): Column[] {
  const previousMonths = calculateMonthlyRain(gauges, year - 1);
  return calculateMonthlyRain(gauges, year).map(({ month, amountMm }, index) => {
    const monthName = dayjs(month).format('MMMM');
    return {
      label: monthName.charAt(0),
      spoken: monthName,
      value: amountMm ?? null,
      comparison: hasPreviousYear ? (previousMonths[index]?.amountMm ?? null) : undefined,
    };
  });
}

/** One year's total and monthly chart, compared with the year before. */
export function MonthlyRain({ ranch, gauges, title }: Props): ReactNode {
  const [yearsBack, setYearsBack] = useState(0);
  const { today, measures } = ranch;
  const year = yearOf(today) - yearsBack;
  const isCurrentYear = yearsBack === 0;
  const hasPreviousYear = findFirstYear(gauges, today) < year;
  const unitName = getRainUnitName(ranch);
  return (
    <>
      <FigureStrip>
        <MeasureTile
          label={isCurrentYear ? 'This year' : String(year)}
          measure={measures.rain}
          value={calculateYearlyRain(gauges, year)}
        />
        <MeasureTile
          label={isCurrentYear ? 'Last year to date' : String(year - 1)}
          measure={measures.rain}
          value={
            isCurrentYear ? calculateLastYearToDate(gauges, today) : calculateYearlyRain(gauges, year - 1)
          }
        />
      </FigureStrip>
      <View>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="section" tone="muted" style={styles.title}>
            {dotted(title, `${unitName} by month`)}
          </Text>
          <IconAction
            icon="chevron-left"
            label="Previous year"
            disabled={!hasPreviousYear}
            onPress={() => setYearsBack(yearsBack + 1)}
          />
          <IconAction
            icon="chevron-right"
            label="Next year"
            disabled={isCurrentYear}
            onPress={() => setYearsBack(yearsBack - 1)}
          />
        </View>
        <ColumnChart
          label={`Rain by month in ${year}, in ${unitName}`}
          columns={buildColumns(gauges, year, hasPreviousYear)}
          legend={hasPreviousYear ? [String(year), String(year - 1)] : undefined}
          format={(amountMm) => formatRainTotal(ranch, amountMm)}
          height={CHART_HEIGHT}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
