import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  EmptyState,
  IconAction,
  ListLine,
  RecyclingList,
  SectionHeading,
  Text,
} from '@/components';
import { LAYOUT } from '@/constants/theme';
import { useRanch } from '@/src/hooks/useRanch';
import { inOrder, mayEdit, memberName, type Ranch } from '@/src/ranch/core';
import { findGauge, mayEditGauge, type Gauge, type RainReading } from '@/src/ranch/rain/gauges';
import { formatPosition } from '@/src/ranch/rain/position';
import { formatNearDay } from '@/src/records/days';
import { counted, dotted } from '@/src/records/text';

import { useNavigator, type ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { MonthlyRain } from './MonthlyRain';

/** When no gauge has the name `location` any more, follows one of its readings to the renamed gauge. */
function useGauge(ranch: Ranch, location: string): Gauge | undefined {
  const gauge = findGauge(ranch, location);
  const [initialReadings] = useState(gauge?.readings ?? []);
  if (gauge) return gauge;
  const movedReading = initialReadings.map(({ id }) => ranch.get('rainReadings', id)).find(Boolean);
  return movedReading && findGauge(ranch, movedReading.location);
}

export function GaugeScreen({ route, navigation }: ScreenProps<'Gauge'>): ReactNode {
  const ranch = useRanch();
  const gauge = useGauge(ranch, route.params.location);
  const location = gauge?.name ?? route.params.location;
  return (
    <StackPage
      hasInputs={false}
      title={location}
      scroll={false}
      actions={
        gauge &&
        mayEditGauge(ranch, gauge) && (
          <IconAction
            icon="pencil-outline"
            label="Edit gauge"
            onPress={() => navigation.navigate('GaugeForm', { location })}
          />
        )
      }
      footer={
        <ActionButton
          icon="water-plus-outline"
          label="New reading"
          onPress={() => navigation.navigate('RainForm', { location })}
        />
      }
    >
      <RecyclingList
        data={gauge && [...inOrder(gauge.readings)].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReadingLine ranch={ranch} reading={item} />}
        ListHeaderComponent={gauge && <GaugeSummary ranch={ranch} gauge={gauge} />}
        ListEmptyComponent={
          <EmptyState
            icon="cup-water"
            title="No readings left"
            message="Enter a reading to keep this gauge."
          />
        }
      />
    </StackPage>
  );
}

function GaugeSummary({ ranch, gauge }: { ranch: Ranch; gauge: Gauge }): ReactNode {
  const navigator = useNavigator();
  return (
    <View style={styles.summary}>
      <MonthlyRain ranch={ranch} gauges={[gauge]} />
      <ListLine
        icon="history"
        title="Weather history"
        detail={formatPosition(gauge.position) || 'Needs this gauge’s position'}
        chevron
        onPress={() => navigator.navigate('WeatherHistory', { location: gauge.name })}
      />
      <SectionHeading title={counted(gauge.readings.length, 'reading')} />
    </View>
  );
}

function ReadingLine({ ranch, reading }: { ranch: Ranch; reading: RainReading }): ReactNode {
  const navigator = useNavigator();
  const isEditable = mayEdit(ranch, reading);
  return (
    <ListLine
      title={formatNearDay(reading.date, ranch.today)}
      detail={dotted(
        reading.createdBy !== ranch.userId && `Read by ${memberName(ranch, reading.createdBy)}`,
        reading.correctedBy && 'Corrected by the owner',
      )}
      trailing={<Text variant="strong">{ranch.measures.rain.format(reading.amountMm)}</Text>}
      chevron={isEditable}
      onPress={isEditable ? () => navigator.navigate('RainForm', { id: reading.id }) : undefined}
    />
  );
}

const styles = StyleSheet.create({ summary: { gap: LAYOUT.gap, overflow: 'hidden' } });
