import { useState, type ReactNode } from 'react';

import { SelectBox, useEntryField } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { groupMembers } from '@/src/ranch/herd/counts';
import { groupName } from '@/src/ranch/herd/groups';
import { classWord, fullName, nameList } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';
import { dotted } from '@/src/records/text';

import { AnimalPicker, type PickerOptions } from './AnimalPicker';

interface Props extends PickerOptions {
  label?: string;
  hint?: string;
  placeholder?: string;
  disabled?: boolean;
  onChange?(ids: Id[]): void;
}

/** Inside a `form.AppField` that holds a list of animals' ids. */
export function AnimalsField(props: Props): ReactNode {
  const { label = 'Animals', hint, placeholder, disabled, onChange, ...picker } = props;
  const field = useEntryField<Id[]>(onChange);
  const [isOpen, setOpen] = useState(false);
  const animals = animalsOf(picker.ranch, field.value);
  return (
    <>
      <SelectBox
        {...{ label, hint, placeholder, disabled }}
        error={field.error}
        value={describe(picker.ranch, animals)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <AnimalPicker
          {...picker}
          title={label}
          several={animals.map(({ id }) => id)}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function describe(ranch: Ranch, animals: readonly Animal[]): string | undefined {
  const [first] = animals;
  if (!first) return undefined;
  if (animals.length === 1) return dotted(fullName(first), classWord(first));
  const { groupId } = first;
  const isWholeGroup =
    groupId &&
    groupMembers(ranch, groupId).length === animals.length &&
    animals.every((animal) => animal.groupId === groupId && animal.status === 'active');
  return dotted(isWholeGroup ? groupName(ranch, groupId) : nameList(animals, 3), `${animals.length} head`);
}
