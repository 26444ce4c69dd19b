import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalsField } from '@/app/shared/AnimalsField';
import { FormPage } from '@/app/shared/FormPage';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { useRanch } from '@/src/hooks/useRanch';
import { addNote } from '@/src/ranch/herd/entries';

import { entryValues } from './entryValues';

export function NoteForm({ route: { params } }: ScreenProps<'NoteForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = params;
  const form = useRecordForm(() => entryValues(ranch, params));
  const date = useSelector(form.store, ({ values }) => values.date);
  return (
    <FormPage
      form={form}
      title={id ? 'Edit note' : 'Add a note'}
      saveLabel="Save note"
      action={(now, values) => addNote(now, { ...values, id })}
    >
      <form.AppField name="animalIds">
        {() => <AnimalsField ranch={ranch} date={date} disabled={!!id} />}
      </form.AppField>
      <form.Text name="notes" label="Note" multiline autoFocus />
      <form.Day name="date" label="Date" />
    </FormPage>
  );
}
