import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalsField } from '@/app/shared/AnimalsField';
import { CalvesOffer } from '@/app/shared/CalvesOffer';
import { FormPage } from '@/app/shared/FormPage';
import { GroupField } from '@/app/shared/GroupField';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { useFormValues } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { moveAnimals } from '@/src/ranch/herd/groups';

import { entryValues } from './entryValues';

export function MoveForm({ route: { params } }: ScreenProps<'MoveForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = params;
  const form = useRecordForm(() => {
    const values = entryValues(ranch, params);
    // It starts on the group that they are in, so a hasty tap can't take them out of it.
    const groupId = id
      ? ranch.get('events', id)?.groupId
      : (params.groupId ?? ranch.animal(values.animalIds[0])?.groupId);
    return { ...values, groupId: groupId ?? '' };
  });
  const { animalIds, date } = useFormValues(form);
  return (
    <FormPage
      form={form}
      title={id ? 'Edit move' : 'Move to a group'}
      saveLabel={id || animalIds.length === 0 ? 'Save move' : `Move ${animalIds.length} head`}
      action={(now, values) => moveAnimals(now, { ...values, id, groupId: values.groupId || undefined })}
    >
      <form.AppField name="animalIds">{() => <AnimalsField ranch={ranch} disabled={!!id} />}</form.AppField>
      {!id && (
        <CalvesOffer
          ranch={ranch}
          animalIds={animalIds}
          date={date}
          onChange={(ids) => form.setFieldValue('animalIds', ids)}
        />
      )}
      <form.AppField name="groupId">
        {() => <GroupField ranch={ranch} label="Move to" none="No group" />}
      </form.AppField>
      <form.Day name="date" label="Date" />
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}
