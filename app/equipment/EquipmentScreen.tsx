import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  EmptyState,
  FigureStrip,
  FigureTile,
  RECORD_CLEARANCE,
  SearchBox,
  SectionHeading,
} from '@/components';
import { LAYOUT } from '@/constants/theme';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { findSchedules, searchMachines } from '@/src/ranch/equipment/status';
import { sumKnown } from '@/src/ranch/reports/report';
import { yearOf } from '@/src/records/days';
import { counted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import { TabPage } from '../shared/TabPage';
import { MachineLine } from './MachineLine';
import { NoMachines } from './NoMachines';

const MAX_COUNT_WITHOUT_SEARCH = 10;

export function EquipmentScreen(): ReactNode {
  const ranch = useRanch();
  const navigator = useNavigator();
  const [query, setQuery] = useState('');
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
      <FlashList
        data={searchMachines(ranch, query)}
        keyExtractor={({ machine }) => machine.id}
        renderItem={({ item }) => <MachineLine ranch={ranch} status={item} />}
        ListHeaderComponent={query ? null : <EquipmentSummary ranch={ranch} />}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No machine matches" message="Try fewer letters." />
        }
        contentContainerStyle={styles.list}
        drawDistance={100}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </TabPage>
  );
}

function EquipmentSummary({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  const dueCount = findSchedules(ranch, 'due').length;
  const activeCount = ranch.all('equipment').filter((machine) => !machine.retired).length;
  return (
    <View style={styles.summary}>
      <FigureStrip>
        <FigureTile label="Due now" value={dueCount} alert={dueCount > 0} />
        <FigureTile label="Due soon" value={findSchedules(ranch, 'dueSoon').length} />
        {ranch.role === 'owner' && <YearCostTile ranch={ranch} />}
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

function YearCostTile({ ranch }: { ranch: Ranch }): ReactNode {
  const year = yearOf(ranch.today);
  const yearStart = `${year}-01-01`;
  const entries = ranch.all('maintenance').filter(({ date }) => date >= yearStart);
  const total = sumKnown(entries.map(({ cost }) => cost));
  return <FigureTile label={`Service in ${year}`} value={ranch.measures.money.format(total)} />;
}

const styles = StyleSheet.create({
  list: { paddingBottom: RECORD_CLEARANCE },
  summary: { gap: LAYOUT.gap, overflow: 'hidden' },
});
