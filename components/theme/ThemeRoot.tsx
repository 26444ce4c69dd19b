import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import type { Scheme } from '@/constants/theme';
import { paperTheme } from './libraryThemes';
import { SchemeContext } from './palette';

/** Hands one scheme to the kit and to Paper. */
export function ThemeRoot({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={paperTheme(scheme)}>{children}</PaperProvider>
    </SchemeContext>
  );
}
