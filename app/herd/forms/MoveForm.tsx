import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalsField } from '@/app/shared/AnimalsField';
import { CalvesOffer } from '@/app/shared/CalvesOffer';
import { FormPage } from '@/app/shared/FormPage';
import { GroupField } from '@/app/shared/GroupField';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { useFormValues } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Outcome, Ranch } from '@/src/ranch/core';
import { editEntryBatch } from '@/src/ranch/herd/entryBatch';
import { moveAnimals } from '@/src/ranch/herd/groups';
import type { Id } from '@/src/records/ids';

import { BatchScopeField, type BatchScope } from './BatchScopeField';
import { entryValues, type EntryValues } from './entryValues';

interface Values extends EntryValues {
  groupId: Id;
  scope: BatchScope;
}

function saveMove(ranch: Ranch, { scope, ...values }: Values, id: Id | undefined): Outcome {
  const input = { ...values, id, groupId: values.groupId || undefined };
  if (scope === 'one') return moveAnimals(ranch, input);
  return editEntryBatch(ranch, id, (target) => moveAnimals(ranch, { ...input, ...target }));
}

export function MoveForm({ route: { params } }: ScreenProps<'MoveForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = params;
  const form = useRecordForm<Values>(() => {
    const values = entryValues(ranch, params);
    // It starts on the group that they are in, so a hasty tap can't take them out of it.
    const groupId = id
      ? ranch.get('events', id)?.groupId
      : (params.groupId ?? ranch.animal(values.animalIds[0])?.groupId);
    return { ...values, groupId: groupId ?? '', scope: 'one' };
  });
  const { animalIds, date } = useFormValues(form);
  return (
    <FormPage
      form={form}
      title={id ? 'Edit move' : 'Move to a group'}
      saveLabel={id || animalIds.length === 0 ? 'Save move' : `Move ${animalIds.length} head`}
      action={(now, values) => saveMove(now, values, id)}
    >
      <form.AppField name="animalIds">
        {() => <AnimalsField ranch={ranch} date={date} wholeGroupId={params.wholeGroupId} disabled={!!id} />}
      </form.AppField>
      <form.AppField name="scope">{() => <BatchScopeField ranch={ranch} eventId={id} />}</form.AppField>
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
