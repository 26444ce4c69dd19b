import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice, ProgressLine, Text, TextLink } from '@/components';
import { SPACE } from '@/constants/theme';

import type { RunningTask, TaskRunner } from './useTaskRunner';

function TaskProgress({ task, onCancel }: { task: RunningTask; onCancel(): void }): ReactNode {
  const progress = useStore(task.progress);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="label">{task.label}…</Text>
        <ProgressLine label={task.label} progress={progress} />
      </View>
      <TextLink label="Cancel" onPress={onCancel} />
    </View>
  );
}

/** Shows the running task's progress, or the last task's error. */
export function TaskStatus({ runner }: { runner: TaskRunner }): ReactNode {
  const { runningTask, errorMessage, cancelTask } = runner;
  if (runningTask) return <TaskProgress task={runningTask} onCancel={cancelTask} />;
  return errorMessage ? <Notice alert message={errorMessage} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  progress: { flex: 1, gap: SPACE.xs },
});
