import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipButton, ChipBar } from '../controls/ChipButton';
import type { Option } from '../overlays/OptionSheet';
import { FieldFrame, type FieldWords } from './FieldFrame';

export interface ChoiceChipsProps<Value extends string> extends FieldWords {
  options: readonly Option<Value>[];
  value: Value | '' | null;
  onChange: (value: Value) => void;
  /** Called instead of `onChange` when the chosen chip is tapped again. */
  onClear?: () => void;
  /** For chips that explain themselves. The label is still spoken. */
  hideLabel?: boolean;
}

/** One choice from a short list, as chips. */
export function ChoiceChips<Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  onClear,
  hideLabel,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <FieldFrame label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ChipBar>
          {options.map((option) => (
            <ChipButton
              key={option.value}
              role="radio"
              label={option.label}
              icon={option.icon}
              selected={option.value === value}
              onPress={option.value === value && onClear ? onClear : () => onChange(option.value)}
            />
          ))}
        </ChipBar>
      </View>
    </FieldFrame>
  );
}
