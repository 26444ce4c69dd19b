import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const PINNED_FONT_SCALE = 1.3;

/** The largest font scale for the text below it, or undefined for no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits how far text grows in an area that is pinned, so that it leaves room for what scrolls. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** The system's font scale, within any enclosing `FontScaleLimit`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext) ?? Infinity);
}
