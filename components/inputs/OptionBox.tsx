import { useState, type ReactNode } from 'react';
import { OptionSheet, type Option } from '../overlays/OptionSheet';
import type { FieldWords } from './FieldFrame';
import { SelectBox } from './SelectBox';

export interface OptionBoxProps<Value extends string> extends FieldWords {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

/** A `SelectBox` that opens its own sheet of options. */
export function OptionBox<Value extends string>({
  options,
  value,
  onChange,
  ...box
}: OptionBoxProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...box}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={box.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
