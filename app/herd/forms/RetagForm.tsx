import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalField } from '@/app/shared/AnimalField';
import { FormPage } from '@/app/shared/FormPage';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { useRanch } from '@/src/hooks/useRanch';
import { retagAnimal } from '@/src/ranch/herd/retag';

import { entryValues } from './entryValues';

export function RetagForm({ route: { params } }: ScreenProps<'RetagForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = params;
  const form = useRecordForm(() => {
    const { animalIds, ...values } = entryValues(ranch, params);
    const { tag = '', externalId = '' } = ranch.get('events', id) ?? {};
    return { ...values, animalId: animalIds[0] ?? params.animalId ?? '', tag, externalId };
  });
  const animal = ranch.animal(useSelector(form.store, ({ values }) => values.animalId));
  const current = id ? undefined : animal;
  return (
    <FormPage
      form={form}
      title={id ? 'Edit retag' : 'Retag'}
      saveLabel="Save retag"
      action={(now, values) => retagAnimal(now, { ...values, id })}
    >
      <form.AppField name="animalId">{() => <AnimalField ranch={ranch} disabled={!!id} />}</form.AppField>
      <form.Text
        name="tag"
        label="New tag"
        autoCapitalize="characters"
        autoFocus={!!params.animalId}
        hint={current?.tag && `A search for ${current.tag} will still find it.`}
      />
      <form.Text
        name="externalId"
        label="New ID or EID"
        autoCapitalize="characters"
        hint={current?.externalId && `Leave blank to keep ${current.externalId}.`}
      />
      <form.Day name="date" label="Date" />
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}
