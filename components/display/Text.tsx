import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, TYPEFACE } from '@/constants/theme';
import { useToneStyles, type Tone } from '../theme/palette';
import { MaxFontScaleContext } from './fontScale';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  align?: 'center' | 'right';
}

/** Type that is already large grows less with the system's text size, as the platforms' own does. */
const GROWTH_LIMIT: Partial<Record<keyof typeof TYPE, number>> = {
  display: 1.2,
  headline: 1.2,
  title: 1.4,
  heading: 1.6,
  axis: 1.2,
};

/** Text in one of the theme's sizes and tones. */
export function Text({ variant = 'body', tone = 'ink', align, style, ...rest }: Props): ReactNode {
  const tones = useToneStyles();
  const areaLimit = use(MaxFontScaleContext);
  const variantLimit = GROWTH_LIMIT[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={areaLimit ? Math.min(areaLimit, variantLimit ?? Infinity) : variantLimit}
      style={[variants[variant], tones[tone], align && styles[align], style]}
      {...rest}
    />
  );
}

/** Semibold words inside a `Text`, at its size and, unless told, in its tone. */
export function Strong({ tone, children }: { tone?: Tone; children: ReactNode }): ReactNode {
  const tones = useToneStyles();
  return <NativeText style={[styles.strong, tone && tones[tone]]}>{children}</NativeText>;
}

const variants = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  strong: { fontFamily: TYPEFACE.semibold },
});
