import { useState, type ReactNode } from 'react';

import { SelectBox, useEntryField } from '@/components';
import { classWord, fullName } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';
import { dotted } from '@/src/records/text';

import { AnimalPicker, type PickerOptions } from './AnimalPicker';

interface Props extends PickerOptions {
  label?: string;
  hint?: string;
  placeholder?: string;
  clearable?: boolean;
  disabled?: boolean;
  onChange?(id: Id): void;
}

/** Inside a `form.AppField` that holds one animal's id, or blank. */
export function AnimalField(props: Props): ReactNode {
  const { label = 'Animal', hint, placeholder, clearable, disabled, onChange, ...picker } = props;
  const field = useEntryField<Id>(onChange);
  const [isOpen, setOpen] = useState(false);
  const animal = picker.ranch.animal(field.value);
  return (
    <>
      <SelectBox
        {...{ label, hint, placeholder, disabled }}
        error={field.error}
        value={animal && dotted(fullName(animal), classWord(animal))}
        onPress={() => setOpen(true)}
        onClear={clearable ? () => field.onChange('') : undefined}
      />
      {isOpen && (
        <AnimalPicker
          {...picker}
          title={label}
          onPick={([id = '']) => field.onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
