import type { ReactNode } from 'react';

import { ColumnChart, Section, Text } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { Gauge } from '@/src/ranch/rain/gauges';
import { calculateYearlyRain, findFirstYear } from '@/src/ranch/rain/totals';
import { yearOf } from '@/src/records/days';

import { formatColumnLabels, formatRainTotal, getRainUnitName } from './labels';

const MAX_PAST_YEARS = 10;

/** The multi-year trend. Renders nothing until the readings span two years. */
export function YearlyRain({ ranch, gauges }: { ranch: Ranch; gauges: readonly Gauge[] }): ReactNode {
  const currentYear = yearOf(ranch.today);
  const firstYear = Math.max(findFirstYear(gauges, ranch.today), currentYear - MAX_PAST_YEARS);
  if (firstYear === currentYear) return null;

  const years = Array.from({ length: currentYear - firstYear + 1 }, (_, index) => firstYear + index);
  const unitName = getRainUnitName(ranch);
  return (
    <Section title={`Trend · ${unitName} by year`}>
      <ColumnChart
        label={`Rain by year, in ${unitName}`}
        columns={years.map((year) => ({
          ...formatColumnLabels(`${year}-01-01`, 'year'),
          value: calculateYearlyRain(gauges, year) ?? null,
        }))}
        format={(amountMm) => formatRainTotal(ranch, amountMm)}
      />
      <Text variant="caption" tone="muted" align="center">
        Only months with a reading count.
      </Text>
    </Section>
  );
}
