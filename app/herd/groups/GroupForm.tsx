import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormPage } from '@/app/shared/FormPage';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { useRanch } from '@/src/hooks/useRanch';
import { canDeleteGroup, deleteGroup, saveGroup } from '@/src/ranch/herd/groups';

export function GroupForm({ route }: ScreenProps<'GroupForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = route.params;
  const form = useRecordForm(() => {
    const { name = '', retired = false } = ranch.get('groups', id) ?? {};
    return { name, retired };
  });
  return (
    <FormPage
      form={form}
      title={id ? 'Edit group' : 'New group'}
      saveLabel="Save group"
      action={(now, values) => saveGroup(now, { ...values, id })}
      deletion={
        id && canDeleteGroup(ranch, id)
          ? { label: 'Delete group', action: (now) => deleteGroup(now, { id }) }
          : undefined
      }
    >
      <form.Text name="name" label="Name" autoFocus={!id} />
      {id && (
        <form.Switch name="retired" label="Retired" hint="It keeps its history, and is no longer offered." />
      )}
    </FormPage>
  );
}
