import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AnimalField } from '@/app/shared/AnimalField';
import { FormPage } from '@/app/shared/FormPage';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { ResultsBox, useFormValues, type EntryForm } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { METHOD_WORDS, OCCASION_WORDS } from '@/src/ranch/herd/timeline';
import {
  describeChange,
  lastWeight,
  saveWeight,
  weightChange,
  type WeightInput,
} from '@/src/ranch/herd/weights';
import { formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { UNKNOWN } from '@/src/records/numbers';

interface Values {
  animalId: Id;
  weightKg: string;
  date: string;
  method: 'scale' | 'estimate';
  occasion: 'birth' | 'weaning' | '';
}

const METHODS = (['scale', 'estimate'] as const).map((value) => ({ value, label: METHOD_WORDS[value] }));
const OCCASIONS = (['birth', 'weaning'] as const).map((value) => ({ value, label: OCCASION_WORDS[value] }));

function inputOf(ranch: Ranch, values: Values, id: Id | undefined): WeightInput {
  const weightKg = ranch.measures.weight.parse(values.weightKg);
  return { ...values, id, weightKg, occasion: values.occasion || undefined };
}

export function WeightForm({ route: { params } }: ScreenProps<'WeightForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = params;
  const form = useRecordForm<Values>(() => {
    const saved = ranch.get('weights', id);
    return {
      animalId: saved?.animalId ?? params.animalId ?? '',
      weightKg: ranch.measures.weight.typed(saved?.weightKg),
      date: saved?.date ?? ranch.today,
      method: saved?.method ?? 'scale',
      occasion: saved?.occasion ?? '',
    };
  });

  function dateOccasion(occasion: Values['occasion']): void {
    const animal = ranch.animal(form.state.values.animalId);
    const day = occasion && (occasion === 'birth' ? animal?.record.birthDate : animal?.weanedOn);
    if (day && (occasion === 'birth' || form.state.values.date === ranch.today))
      form.setFieldValue('date', day);
  }

  // From an animal's page the next weight is its own, of another day. Otherwise it is the next animal's.
  const next = (values: Values): Values =>
    params.animalId ? { ...values, weightKg: '', occasion: '' } : { ...values, weightKg: '', animalId: '' };

  return (
    <FormPage
      form={form}
      title={id ? 'Edit weight' : 'Add weight'}
      saveLabel="Save weight"
      action={(now, values) => saveWeight(now, inputOf(now, values, id))}
      again={id ? undefined : { label: 'Save and add another', next }}
    >
      <form.AppField name="animalId">{() => <AnimalField ranch={ranch} />}</form.AppField>
      <form.Number
        name="weightKg"
        label="Weight"
        unit={ranch.measures.weight.unit}
        autoFocus={!!params.animalId}
      />
      <Change ranch={ranch} form={form} id={id} />
      <form.Day name="date" label="Date" />
      <form.Choice name="method" label="Method" hideLabel options={METHODS} />
      <form.Choice
        name="occasion"
        label="Also counts as"
        clearable
        options={OCCASIONS}
        onChange={dateOccasion}
      />
    </FormPage>
  );
}

function Change({ ranch, form, id }: { ranch: Ranch; form: EntryForm<Values>; id?: Id }): ReactNode {
  const input = inputOf(ranch, useFormValues(form), id);
  const animal = ranch.animal(input.animalId);
  const last = animal && lastWeight(ranch, animal, input.date, id);
  if (!animal || !last) return null;
  const change = weightChange(ranch, animal, input);
  return (
    <ResultsBox
      lines={[
        {
          label: `Last weight, ${formatDay(last.date, ranch.today)}`,
          value: ranch.measures.weight.format(last.weightKg),
        },
        { label: 'Gain', value: change ? describeChange(ranch, change) : UNKNOWN },
      ]}
    />
  );
}
