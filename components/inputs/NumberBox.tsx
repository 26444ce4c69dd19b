import type { ReactNode } from 'react';
import { TextBox, type TextBoxProps } from './TextBox';

export interface NumberBoxProps extends Omit<TextBoxProps, 'suffix' | 'secure' | 'multiline'> {
  unit?: string;
  /** Leaves the decimal point off the keypad. */
  whole?: boolean;
}

/** A box for a number, kept as the text that was typed. `prefix` is for a currency symbol. */
export function NumberBox({ unit, whole, ...box }: NumberBoxProps): ReactNode {
  return <TextBox keyboardType={whole ? 'number-pad' : 'decimal-pad'} suffix={unit} {...box} />;
}
