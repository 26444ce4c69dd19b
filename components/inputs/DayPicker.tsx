import type { ReactNode } from 'react';
import { addDays, formatDay, type Day } from '@/src/records/days';
import { useCalendar } from './Calendar';
import { ChoiceChips } from './ChoiceChips';
import type { FieldWords } from './FieldFrame';
import { SelectBox } from './SelectBox';

export interface DayPickerProps extends FieldWords {
  /** A day, or '' for none. */
  value: Day;
  onChange: (day: Day) => void;
  look?: 'chips' | 'box';
  /** Writes the label above the chips, which otherwise only speak it. */
  showLabel?: boolean;
  placeholder?: string;
  clearable?: boolean;
  /** Allows days after today. */
  future?: boolean;
  min?: Day;
}

const OTHER_DAY = 'other';

/** A date: Today, Yesterday and Pick a date as chips, or a box that opens the device's picker. */
export function DayPicker({
  value,
  onChange,
  look = 'chips',
  showLabel,
  placeholder = 'None',
  clearable,
  future,
  min,
  ...words
}: DayPickerProps): ReactNode {
  const { today, pickDay } = useCalendar();
  const onClear = clearable ? () => onChange('') : undefined;

  async function pick(): Promise<void> {
    const start = value || today;
    const day = await pickDay({
      value: min && start < min ? min : start,
      min: min || undefined,
      max: future ? undefined : today,
    });
    if (day) onChange(day);
  }

  if (look === 'box') {
    return (
      <SelectBox
        {...words}
        value={value && formatDay(value, today)}
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={pick}
        onClear={onClear}
      />
    );
  }

  const yesterday = addDays(today, -1);
  const other = value !== '' && value !== today && value !== yesterday;
  return (
    <ChoiceChips
      {...words}
      hideLabel={!showLabel}
      options={[
        { value: today, label: 'Today' },
        { value: yesterday, label: 'Yesterday' },
        { value: OTHER_DAY, label: other ? formatDay(value, today) : 'Pick a date', icon: 'calendar' },
      ]}
      value={other ? OTHER_DAY : value}
      onChange={(chosen) => (chosen === OTHER_DAY ? pick() : onChange(chosen))}
      onClear={onClear}
    />
  );
}
