import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Text } from '../display/Text';
import { ProblemFinderContext } from '../layout/ScrollArea';

/** The words that every input carries. */
export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts an input's error, or else its hint, under it, and an optional label above. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Partial<FieldWords> & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="caption" tone="muted" style={styles.note}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <Problem message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function Problem({ message }: { message: string }): ReactNode {
  const finder = useContext(ProblemFinderContext);
  const place = useRef<View>(null);
  useEffect(() => finder?.track(place), [finder]);
  useEffect(() => {
    // iOS ignores aria-live.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return (
    <View ref={place} role="alert" aria-live="assertive" collapsable={false} style={styles.note}>
      <Text variant="label" tone="alert">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  note: { paddingHorizontal: SPACE.xs },
});
