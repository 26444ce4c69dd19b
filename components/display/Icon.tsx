import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { toneColor, usePalette, type Tone } from '../theme/palette';

/** The name of a Material Community icon. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** A decorative icon; the words or control around it carry the meaning. */
export function Icon({
  name,
  size = 24,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={toneColor(palette, tone)} />;
}
