import type { ReactNode } from 'react';

import { ActionButton, EmptyState, ListLine, Section, Text, type Action } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { listGauges } from '@/src/ranch/rain/gauges';
import { calculateYearlyRain } from '@/src/ranch/rain/totals';
import { yearOf } from '@/src/records/days';

import { useNavigator } from '../navigation/routes';
import { formatReading } from './labels';
import { MonthlyRain } from './MonthlyRain';
import { YearlyRain } from './YearlyRain';

export function GaugesPanel({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  const gauges = listGauges(ranch);
  const newReading: Action = {
    icon: 'water-plus-outline',
    label: 'New reading',
    onPress: () => navigator.navigate('RainForm', {}),
  };

  if (gauges.length === 0) {
    return (
      <EmptyState
        icon="weather-pouring"
        title="No rain logged yet"
        message="Enter a reading to start your first gauge. Totals by month and year follow from there."
        actions={[newReading]}
      />
    );
  }

  return (
    <>
      <MonthlyRain ranch={ranch} gauges={gauges} title={gauges.length > 1 ? 'Average' : undefined} />
      <ActionButton look="outline" {...newReading} />
      <Section title="Gauges · this year">
        {gauges.map((gauge) => (
          <ListLine
            key={gauge.key}
            icon="cup-water"
            title={gauge.name}
            detail={formatReading(ranch, gauge.latestReading)}
            trailing={
              <Text variant="strong">
                {ranch.measures.rain.format(calculateYearlyRain([gauge], yearOf(ranch.today)))}
              </Text>
            }
            chevron
            onPress={() => navigator.navigate('Gauge', { location: gauge.name })}
          />
        ))}
      </Section>
      <YearlyRain ranch={ranch} gauges={gauges} />
    </>
  );
}
