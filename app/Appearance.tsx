import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeRoot } from '@/components';
import { PALETTES, type Scheme } from '@/constants/theme';
import { useDevices } from '@/src/hooks/useDevices';

export type ThemeChoice = Scheme | 'system';

const THEME_KEY = 'theme';

const ChoiceContext = createContext<[ThemeChoice, (choice: ThemeChoice) => void]>(['system', () => {}]);

export function useThemeChoice(): [ThemeChoice, (choice: ThemeChoice) => void] {
  return use(ChoiceContext);
}

/** Dresses the app in this phone's choice of theme. It draws nothing until that has been read. */
export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const { storage, setColorScheme } = useDevices();
  const [choice, setChoice] = useState<ThemeChoice>();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice && choice !== 'system' ? choice : system;

  useEffect(() => {
    storage.getItem(THEME_KEY).then(
      (stored) => setChoice(stored === 'light' || stored === 'dark' ? stored : 'system'),
      () => setChoice('system'),
    );
  }, [storage]);
  useEffect(() => setColorScheme(choice ?? 'system'), [choice, setColorScheme]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].background), [scheme]);

  function choose(chosen: ThemeChoice): void {
    const applyChoice = (): void => setChoice(chosen);
    // Applied once stored. If the write fails, the choice still holds until the app is closed.
    storage.setItem(THEME_KEY, chosen).then(applyChoice, applyChoice);
  }

  if (!choice) return null;
  return (
    <ChoiceContext value={[choice, choose]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeRoot scheme={scheme}>{children}</ThemeRoot>
    </ChoiceContext>
  );
}
