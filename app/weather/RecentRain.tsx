import type { ReactNode } from 'react';

import { ColumnChart, Section, Text } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { listGauges } from '@/src/ranch/rain/gauges';
import { calculateRecentRain, RECENT_DAY_COUNT } from '@/src/ranch/rain/totals';
import { dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { formatColumnLabels, getRainUnitName } from './labels';

/** Home's rain section. */
export function RecentRain({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  if (!ranch.loaded) return null;

  const { rain } = ranch.measures;
  const { totalMm, gaugeCount, days } = calculateRecentRain(listGauges(ranch), ranch.today);
  return (
    <Section
      title={dotted(`Rain, last ${RECENT_DAY_COUNT} days`, gaugeCount > 0 && rain.format(totalMm))}
      action={{ label: 'Log rain', onPress: () => navigator.navigate('RainForm', {}) }}
    >
      {gaugeCount === 0 ? (
        <Text variant="detail" tone="muted">
          No gauge was read this week.
        </Text>
      ) : (
        <ColumnChart
          label={`Rain by day, in ${getRainUnitName(ranch)}`}
          columns={days.map(({ day, amountMm }) => ({
            ...formatColumnLabels(day, 'weekday'),
            value: amountMm ?? null,
          }))}
          format={rain.figure}
          height={96}
        />
      )}
      {gaugeCount > 1 && (
        <Text variant="caption" tone="muted" align="center">
          Average of {gaugeCount} gauges
        </Text>
      )}
    </Section>
  );
}
