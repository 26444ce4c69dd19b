import { useState, type ReactNode } from 'react';
import { ChipButton } from '../controls/ChipButton';
import type { IconName } from '../display/Icon';
import { OptionSheet, type Option } from '../overlays/OptionSheet';

interface Props<Value extends string> {
  label: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  /** An empty value means "any": the chip shows its label and stays unfilled. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** Overrides whether the chip is filled. */
  selected?: boolean;
}

/** A filter chip that opens a sheet of options, and then shows the chosen one. */
export function MenuChip<Value extends string>({
  label,
  icon,
  selected,
  ...choice
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choice.value ? choice.options.find(({ value }) => value === choice.value) : undefined;
  return (
    <>
      <ChipButton
        role="button"
        label={chosen?.label ?? label}
        spoken={chosen && `${label}: ${chosen.label}`}
        icon={icon}
        trailingIcon="chevron-down"
        selected={selected ?? !!chosen}
        onPress={() => setOpen(true)}
      />
      <OptionSheet visible={open} title={label} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}
