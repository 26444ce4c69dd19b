import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { CORNER, SPACE } from '@/constants/theme';
import { clamp } from '@/src/records/numbers';
import { usePalette } from '../theme/palette';
import { Text } from './Text';

interface ProgressLineProps {
  label: string;
  progress: number;
  alert?: boolean;
}

/** A thin bar filled to `progress`, from 0 to 1. Its label is spoken, not shown. */
export function ProgressLine({ label, progress, alert }: ProgressLineProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  // Not animated, because an animation would compete for the thread with the task that it reports.
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.hairline }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: alert ? palette.alert : palette.ink }]}
      />
    </View>
  );
}

/** A spinner over the words for what is being waited on. */
export function Waiting({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-label={label} size={32} />
      <Text variant="detail" tone="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: CORNER.pill },
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
});
