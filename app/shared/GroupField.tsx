import { useState, type ReactNode } from 'react';

import { IconAction, OptionSheet, SelectBox, TextBox, useEntryField } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { groupName, saveGroup } from '@/src/ranch/herd/groups';
import type { Id } from '@/src/records/ids';

import { groupOptions } from './herdOptions';
import { useSave } from './useSave';

interface Props {
  ranch: Ranch;
  label?: string;
  hint?: string;
  /** The words for choosing no group: "No group", "Whole herd". Without them, none isn't offered. */
  none?: string;
  disabled?: boolean;
  onChange?(id: Id): void;
}

/** Inside a `form.AppField` that holds a group's id, or blank. A group can be added on the spot. */
export function GroupField({ ranch, label = 'Group', hint, none, disabled, onChange }: Props): ReactNode {
  const field = useEntryField<Id>(onChange);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...{ label, hint, disabled }}
        error={field.error}
        value={groupName(ranch, field.value)}
        placeholder={none}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <GroupSheet
          {...{ ranch, none }}
          title={label}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface SheetProps extends Pick<Props, 'ranch' | 'none'> {
  title: string;
  value: Id;
  onChange(id: Id): void;
  onClose(): void;
}

/** Mount it to open it. */
export function GroupSheet({ ranch, none, ...sheet }: SheetProps): ReactNode {
  const save = useSave();
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  async function add(): Promise<void> {
    const saved = await save((current) => saveGroup(current, { name }), {
      quiet: true,
      onProblems: (problems) => {
        setError(Object.values(problems)[0]);
        return [];
      },
    });
    const group = saved?.plan.writes[0];
    if (!group) return;
    sheet.onClose();
    sheet.onChange(group.id);
  }

  return (
    <OptionSheet
      visible
      {...sheet}
      options={[...(none ? [{ value: '', label: none }] : []), ...groupOptions(ranch)]}
      footer={
        <TextBox
          label="New group"
          value={name}
          error={error}
          onChange={setName}
          enterKeyHint="done"
          onSubmitEditing={add}
          action={<IconAction icon="plus" label="Add group" onPress={add} />}
        />
      }
    />
  );
}
