import { useState, type ReactNode } from 'react';

import { ListLine, OptionSheet, type Option } from '@/components';

import { useThemeChoice, type ThemeChoice } from '../Appearance';

const THEMES: Option<ThemeChoice>[] = [
  { value: 'system', label: 'Match the phone' },
  { value: 'light', label: 'Light', detail: 'Easiest to read in the sun' },
  { value: 'dark', label: 'Dark', detail: 'For night checks' },
];

export function ThemeLine(): ReactNode {
  const [choice, choose] = useThemeChoice();
  const [isOpen, setOpen] = useState(false);
  const chosen = THEMES.find(({ value }) => value === choice);
  return (
    <>
      <ListLine
        title="Theme"
        detail={chosen?.label}
        icon="theme-light-dark"
        chevron
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title="Theme"
        options={THEMES}
        value={choice}
        onChange={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
