import { useState, type ReactNode } from 'react';

import { ListLine, useFormValues } from '@/components';
import { correctBirth } from '@/src/ranch/breeding/recordCalving';
import type { Ranch } from '@/src/ranch/core';
import { callName } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';

import { useNavigator } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { createRecordDeletion } from '../shared/recordDeletion';
import { useRecordForm } from '../shared/useRecordForm';
import { EASE_OPTIONS, newbornSexOptions } from './calvingValues';

const LOSSES = [
  { value: 'stillborn', label: 'Stillborn' },
  { value: 'abortion', label: 'Abortion' },
] as const;

/** For a loss in the dam's history, or a birth in the calf's. */
export function BirthCorrection({ ranch, id }: { ranch: Ranch; id: Id }): ReactNode {
  const navigator = useNavigator();
  const [event] = useState(() => ranch.get('events', id));
  const form = useRecordForm(() => ({
    date: event?.date ?? ranch.today,
    result: event?.result ?? 'stillborn',
    calfSex: event?.calfSex ?? ('' as const),
    ease: String(event?.ease ?? ''),
    notes: event?.notes ?? '',
  }));
  const { result } = useFormValues(form);
  const animal = ranch.animal(event?.animalId);
  const isLoss = event?.type === 'calfLoss';
  return (
    <FormPage
      form={form}
      title={animal ? `${callName(animal)}’s ${isLoss ? 'loss' : 'birth'}` : 'Birth'}
      saveLabel="Save changes"
      action={(current, { ease, calfSex, ...rest }) =>
        correctBirth(current, {
          ...rest,
          id,
          calfSex: calfSex || undefined,
          ease: current.measures.number.parse(ease),
        })
      }
      deletion={isLoss ? createRecordDeletion('events', id, 'Loss', 'Delete this loss') : undefined}
    >
      {isLoss && <form.Day name="date" label="Date" />}
      {isLoss && <form.Choice name="result" label="Outcome" options={LOSSES} />}
      {isLoss && result !== 'abortion' && (
        <form.Choice
          name="calfSex"
          label="Sex"
          options={newbornSexOptions(animal?.species ?? 'other')}
          clearable
        />
      )}
      {result !== 'abortion' && <form.Choice name="ease" label="Ease" options={EASE_OPTIONS} clearable />}
      <form.Text name="notes" label="Notes" multiline />
      {!isLoss && animal && (
        <ListLine
          chevron
          icon="pencil-outline"
          title="Birth date, sex and parents"
          onPress={() => navigator.navigate('AnimalForm', { id: animal.id })}
        />
      )}
    </FormPage>
  );
}
