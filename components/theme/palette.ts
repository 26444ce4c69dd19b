import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

/** The colour of text or an icon. `inverse` is for what stands on ink. */
export type Tone = 'ink' | 'muted' | 'idle' | 'alert' | 'inverse';

export function toneColor(palette: Palette, tone: Tone): string {
  return palette[tone === 'inverse' ? 'background' : tone];
}

/** The colours of the current scheme. */
export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

/** Builds a style sheet once for each palette, and returns the hook that reads the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Record<Scheme, Styles> = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

/** Each tone as a text style. */
export const useToneStyles = themedStyles((palette) => ({
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  idle: { color: palette.idle },
  alert: { color: palette.alert },
  inverse: { color: toneColor(palette, 'inverse') },
}));
