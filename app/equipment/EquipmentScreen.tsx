import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  EmptyState,
  FigureStrip,
  FigureTile,
  RECORD_CLEARANCE,
  RecyclingList,
  SearchBox,
  SectionHeading,
} from '@/components';
import { LAYOUT } from '@/constants/theme';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { findSchedules, searchMachines } from '@/src/ranch/equipment/status';
import { RANGE_PRESETS } from '@/src/ranch/reports/ranges';
import { isWithin } from '@/src/records/days';
import { sumKnown } from '@/src/records/numbers';
import { counted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { TabPage } from '../shared/TabPage';
import { MachineLine } from './MachineLine';
import { NoMachines } from './NoMachines';

const MAX_COUNT_WITHOUT_SEARCH = 10;
const COST_PERIOD = 'Last 12 months';

export function EquipmentScreen(): ReactNode {
  const ranch = useRanch();
  const navigator = useNavigator();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const machineCount = ranch.all('equipment').length;

  if (machineCount === 0) {
    return (
      <TabPage title="Equipment">
        <NoMachines onAdd={() => navigator.navigate('MachineForm', {})} />
      </TabPage>
    );
  }
  return (
    <TabPage title="Equipment" scroll={false}>
      {(machineCount > MAX_COUNT_WITHOUT_SEARCH || query !== '') && (
        <SearchBox label="Name, make or serial" value={query} onChange={setQuery} />
      )}
      <RecyclingList
        data={searchMachines(ranch, deferredQuery)}
        keyExtractor={({ machine }) => machine.id}
        renderItem={({ item }) => <MachineLine ranch={ranch} status={item} />}
        ListHeaderComponent={deferredQuery ? null : <EquipmentSummary ranch={ranch} />}
        ListEmptyComponent={
          deferredQuery ? (
            <EmptyState icon="magnify" title="No machine matches" message="Try fewer letters." />
          ) : null
        }
        contentContainerStyle={styles.list}
      />
    </TabPage>
  );
}

function EquipmentSummary({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  const dueCount = findSchedules(ranch, 'due').length;
  const dueSoonCount = findSchedules(ranch, 'dueSoon').length;
  const isOwner = ranch.role === 'owner';
  const activeCount = ranch.all('equipment').filter((machine) => !machine.retired).length;
  return (
    <View style={styles.summary}>
      <FigureStrip>
        <FigureTile
          label="Due now"
          value={dueCount}
          alert={dueCount > 0}
          detail={isOwner ? `${dueSoonCount || 'None'} due soon` : undefined}
        />
        {isOwner ? <ServiceCostTile ranch={ranch} /> : <FigureTile label="Due soon" value={dueSoonCount} />}
      </FigureStrip>
      <ActionButton
        look="outline"
        icon="wrench-outline"
        label="Log a service"
        onPress={() => navigator.navigate('MaintenanceForm', {})}
      />
      <SectionHeading
        title={counted(activeCount, 'machine')}
        action={{ icon: 'plus', label: 'Add machine', onPress: () => navigator.navigate('MachineForm', {}) }}
      />
    </View>
  );
}

function ServiceCostTile({ ranch }: { ranch: Ranch }): ReactNode {
  const range = RANGE_PRESETS[COST_PERIOD](ranch.today);
  const entries = ranch.all('maintenance').filter(({ date }) => isWithin(date, range));
  const total = sumKnown(entries.map(({ cost }) => cost));
  return <FigureTile label="Service cost" value={ranch.measures.money.format(total)} detail={COST_PERIOD} />;
}

const styles = StyleSheet.create({
  list: { paddingBottom: RECORD_CLEARANCE },
  summary: { gap: LAYOUT.gap, overflow: 'hidden' },
});
