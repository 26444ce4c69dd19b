import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useToneStyles, type Tone } from '../theme/palette';

/** The name of a Material Community icon. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/**
 * A decorative icon; the words or control around it carry the meaning. It is a glyph of the font that
 * `App` has loaded, which saves the two components and the font check of the library's own icon.
 */
export function Icon({
  name,
  size,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const tones = useToneStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, tones[tone], !!size && { fontSize: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: 24, userSelect: 'none' },
});
