import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  FigureStrip,
  FigureTile,
  IconAction,
  Inline,
  ListLine,
  Notice,
  ResultsBox,
  Section,
  Text,
} from '@/components';
import { LAYOUT } from '@/constants/theme';
import { useRanch } from '@/src/hooks/useRanch';
import { mayEdit, type Ranch } from '@/src/ranch/core';
import { formatModel, METER_UNIT_LABELS } from '@/src/ranch/equipment/labels';
import { calculateMachineCosts } from '@/src/ranch/equipment/maintenance';
import { getMachineStatus } from '@/src/ranch/equipment/status';
import type { Machine } from '@/src/ranch/equipment/types';
import { formatNearDay } from '@/src/records/days';
import { counted } from '@/src/records/text';

import { useNavigator, type ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { DeletedMachinePage } from './DeletedMachinePage';
import { MachineHistory } from './MachineHistory';
import { MachineIcon } from './MachineIcon';
import { ScheduleSection } from './ScheduleSection';

interface SectionProps {
  ranch: Ranch;
  machine: Machine;
}

export function MachineScreen({ route, navigation }: ScreenProps<'Machine'>): ReactNode {
  const ranch = useRanch();
  const { id } = route.params;
  const machine = ranch.get('equipment', id);
  if (!machine) return <DeletedMachinePage />;
  return (
    <StackPage
      hasInputs={false}
      actions={
        mayEdit(ranch, machine) && (
          <IconAction
            icon="pencil-outline"
            label="Edit machine"
            onPress={() => navigation.navigate('MachineForm', { id })}
          />
        )
      }
      footer={
        <Inline>
          <ActionButton
            icon="wrench-outline"
            label="Service"
            onPress={() => navigation.navigate('MaintenanceForm', { equipmentId: id })}
          />
          <ActionButton
            look="outline"
            icon="speedometer"
            label="Meter"
            onPress={() => navigation.navigate('MeterReadingForm', { equipmentId: id })}
          />
        </Inline>
      }
    >
      <MachineHeader machine={machine} />
      {machine.retired && <Notice title="Retired." message="Its history is kept, and nothing comes due." />}
      <MachineFigures ranch={ranch} machine={machine} />
      {machine.notes && (
        <Section title="Notes">
          <Text selectable>{machine.notes}</Text>
        </Section>
      )}
      {!machine.retired && <ScheduleSection ranch={ranch} machine={machine} />}
      <MachineHistory ranch={ranch} machine={machine} />
      {ranch.role === 'owner' && <MachineCosts ranch={ranch} machine={machine} />}
    </StackPage>
  );
}

function MachineHeader({ machine }: { machine: Machine }): ReactNode {
  const details = [formatModel(machine), machine.serial && `Serial ${machine.serial}`].filter(Boolean);
  return (
    <View style={styles.header}>
      <MachineIcon large machine={machine} />
      <View style={styles.headerText}>
        <Text role="heading" aria-level={1} variant="heading">
          {machine.name}
        </Text>
        {details.map((detail) => (
          <Text key={detail} selectable variant="detail" tone="muted">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

function MachineFigures({ ranch, machine }: SectionProps): ReactNode {
  const { number, money } = ranch.measures;
  const { meter, lastReading } = getMachineStatus(ranch, machine);
  const serviceCount = ranch.where('maintenance', 'equipmentId', machine.id).length;
  return (
    <FigureStrip>
      <FigureTile
        label="Meter"
        value={number.figure(meter)}
        unit={meter === undefined ? undefined : METER_UNIT_LABELS[machine.meterUnit].symbol}
        detail={lastReading ? formatNearDay(lastReading.date, ranch.today) : 'No reading yet'}
      />
      {ranch.role === 'owner' ? (
        <FigureTile
          label="Service cost"
          value={money.format(calculateMachineCosts(ranch, machine.id).maintenance)}
          detail={counted(serviceCount, 'service')}
        />
      ) : (
        <FigureTile label="Services" value={number.figure(serviceCount)} />
      )}
    </FigureStrip>
  );
}

function MachineCosts({ ranch, machine: { id } }: SectionProps): ReactNode {
  const navigator = useNavigator();
  const { money } = ranch.measures;
  const costs = calculateMachineCosts(ranch, id);
  const expenseCount = ranch.where('expenses', 'equipmentId', id).length;
  return (
    <Section
      title="Costs"
      action={{
        icon: 'plus',
        label: 'Add expense',
        onPress: () => navigator.navigate('ExpenseForm', { equipmentId: id }),
      }}
    >
      <ResultsBox
        lines={[
          { label: 'Services', value: money.format(costs.maintenance) },
          { label: 'Fuel and other expenses', value: money.format(costs.expenses) },
          { label: 'Total cost', value: money.format(costs.total) },
        ]}
      />
      {expenseCount > 0 && (
        <ListLine
          icon="receipt-text-outline"
          title={counted(expenseCount, 'expense')}
          chevron
          onPress={() => navigator.navigate('Expenses', { targetId: id })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: LAYOUT.inset },
  headerText: { flex: 1 },
});
