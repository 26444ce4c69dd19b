import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionSheet, ProgressLine, Section, Text, themedStyles, Touchable } from '@/components';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import { mayEdit, type Ranch } from '@/src/ranch/core';
import { formatInterval, formatLastDone, formatRemaining } from '@/src/ranch/equipment/labels';
import { getMachineStatus } from '@/src/ranch/equipment/status';
import type { Machine, ScheduleStatus } from '@/src/ranch/equipment/types';

import { useNavigator } from '../navigation/routes';

export function ScheduleSection({ ranch, machine }: { ranch: Ranch; machine: Machine }): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const { schedules } = getMachineStatus(ranch, machine);
  return (
    <Section
      title="Schedules"
      action={{
        icon: 'plus',
        label: 'Add schedule',
        onPress: () => navigator.navigate('ScheduleForm', { equipmentId: machine.id }),
      }}
    >
      <View style={styles.cards}>
        {schedules.map((status) => (
          <ScheduleCard key={status.schedule.id} ranch={ranch} status={status} />
        ))}
      </View>
      {schedules.length === 0 && (
        <Text tone="muted">Schedule an oil change or any other task, and Home will say when it is due.</Text>
      )}
    </Section>
  );
}

function ScheduleCard({ ranch, status }: { ranch: Ranch; status: ScheduleStatus }): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { id, equipmentId, task } = status.schedule;
  const isDue = status.state === 'due';
  const remaining = formatRemaining(ranch, status);
  const interval = formatInterval(ranch, status);
  const lastDone = `Done ${formatLastDone(ranch, status)}`;
  const logTask = (): void => navigator.navigate('MaintenanceForm', { equipmentId, scheduleId: id });
  return (
    <>
      <Touchable
        label={[task, remaining, interval, lastDone].join('. ')}
        onPress={mayEdit(ranch, status.schedule) ? () => setMenuOpen(true) : logTask}
        style={[styles.card, isDue && styles.dueCard]}
      >
        <View style={styles.row}>
          <Text variant="item" style={styles.text}>
            {task}
          </Text>
          <Text variant="label" tone={isDue ? 'alert' : 'ink'} style={styles.text}>
            {remaining}
          </Text>
        </View>
        <ProgressLine label={`${task} interval`} progress={status.progress} alert={isDue} />
        <View style={styles.row}>
          {[interval, lastDone].map((caption) => (
            <Text key={caption} variant="caption" tone="muted" style={styles.text}>
              {caption}
            </Text>
          ))}
        </View>
      </Touchable>
      <ActionSheet
        visible={isMenuOpen}
        title={task}
        onClose={() => setMenuOpen(false)}
        actions={[
          { icon: 'check', label: 'Log as done', onPress: logTask },
          {
            icon: 'pencil-outline',
            label: 'Edit schedule',
            onPress: () => navigator.navigate('ScheduleForm', { id, equipmentId }),
          },
        ]}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: { gap: SPACE.sm },
  card: {
    gap: SPACE.sm,
    paddingHorizontal: LAYOUT.inset,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.box,
    borderWidth: 1,
    borderColor: palette.border,
  },
  dueCard: { borderColor: palette.alert },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  text: { flexShrink: 1 },
}));
