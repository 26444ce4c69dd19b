import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** `inert` keeps a browser's tab key out. */
const UNREACHABLE = { 'aria-hidden': true, inert: true };

/** Shows a library's widget as a picture, out of reach of touch, keyboard and screen reader. */
export function Decoration({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <View {...UNREACHABLE} style={[styles.untouchable, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
