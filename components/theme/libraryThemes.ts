import type { Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, TYPEFACE, type Scheme } from '@/constants/theme';

/** The tokens in the shape that Paper reads. */
export function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: TYPEFACE.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.ink,
      onPrimary: palette.background,
      background: palette.background,
      surface: palette.background,
      onSurface: palette.ink,
      surfaceVariant: palette.hairline,
      onSurfaceVariant: palette.muted,
      outline: palette.border,
      error: palette.alert,
      backdrop: palette.scrim,
      elevation: { ...base.colors.elevation, level3: palette.background },
    },
  };
}

/** The tokens in the shape that React Navigation reads. */
export function navigationTheme(scheme: Scheme): Theme {
  const palette = PALETTES[scheme];
  // Each weight is a family of its own; asking for a weight too would embolden it twice.
  const face = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: scheme === 'dark',
    colors: {
      primary: palette.ink,
      background: palette.background,
      card: palette.background,
      text: palette.ink,
      border: palette.hairline,
      notification: palette.alert,
    },
    fonts: {
      regular: face(TYPEFACE.regular),
      medium: face(TYPEFACE.medium),
      bold: face(TYPEFACE.semibold),
      heavy: face(TYPEFACE.semibold),
    },
  };
}
