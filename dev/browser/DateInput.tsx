import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import type { CalendarProps } from '@/src/devices/dayDialog';

export function DateInput({ value, min, max = '9999-12-31', onChange }: CalendarProps): ReactElement {
  const { dark, colors, fonts } = useTheme();
  return (
    <input
      type="date"
      aria-label="Calendar date"
      autoFocus
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{
        height: 56,
        margin: '0 24px',
        padding: '0 16px',
        border: 0,
        borderRadius: 12,
        fontSize: 20,
        fontFamily: fonts.bodyLarge.fontFamily,
        color: colors.onSurface,
        background: colors.surfaceVariant,
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
