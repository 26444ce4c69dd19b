import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACE } from '@/constants/theme';
import { useFontScale } from '../display/fontScale';

/** Sets its children side by side at equal widths, and wraps them when each has under `minWidth`. */
export function Inline({ minWidth = 128, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  const flexBasis = minWidth * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: LAYOUT.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
