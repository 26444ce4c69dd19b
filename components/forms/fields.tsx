import type { ReactNode } from 'react';
import { ChoiceChips, type ChoiceChipsProps } from '../inputs/ChoiceChips';
import { DayPicker, type DayPickerProps } from '../inputs/DayPicker';
import { NumberBox, type NumberBoxProps } from '../inputs/NumberBox';
import { OptionBox, type OptionBoxProps } from '../inputs/OptionBox';
import { SwitchLine, type SwitchLineProps } from '../inputs/SwitchLine';
import { TextBox, type TextBoxProps } from '../inputs/TextBox';
import { useEntryField, type FieldBinding } from './fieldState';

/** An input's props, less those that the form supplies. `onChange` hears an edit after the form has it. */
type Bound<Props, Value = string> = Omit<Props, keyof FieldBinding<Value>> & {
  onChange?: (value: Value) => void;
};

export type ChoiceFieldProps<Value extends string> = Bound<
  Omit<ChoiceChipsProps<Value>, 'onClear'>,
  Value
> & {
  /** Lets a second tap on the chosen chip empty the field. */
  clearable?: boolean;
};
export type SelectFieldProps<Value extends string> = Bound<OptionBoxProps<Value>, Value>;

function TextField({ onChange, ...props }: Bound<TextBoxProps>): ReactNode {
  return <TextBox {...props} {...useEntryField(onChange)} />;
}

function NumberField({ onChange, ...props }: Bound<NumberBoxProps>): ReactNode {
  return <NumberBox {...props} {...useEntryField(onChange)} />;
}

function ChoiceField({ onChange, clearable, ...props }: ChoiceFieldProps<string>): ReactNode {
  const field = useEntryField(onChange);
  return <ChoiceChips {...props} {...field} onClear={clearable ? () => field.onChange('') : undefined} />;
}

function SelectField({ onChange, ...props }: SelectFieldProps<string>): ReactNode {
  return <OptionBox {...props} {...useEntryField(onChange)} />;
}

function DayField({ onChange, ...props }: Bound<DayPickerProps>): ReactNode {
  return <DayPicker {...props} {...useEntryField(onChange)} />;
}

function SwitchField({ onChange, ...props }: Bound<SwitchLineProps, boolean>): ReactNode {
  return <SwitchLine {...props} {...useEntryField(onChange)} />;
}

export const fieldComponents = {
  Text: TextField,
  Number: NumberField,
  Choice: ChoiceField,
  Select: SelectField,
  Day: DayField,
  Switch: SwitchField,
};
