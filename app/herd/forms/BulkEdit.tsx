import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormPage } from '@/app/shared/FormPage';
import { sexOptions, SPECIES_OPTIONS } from '@/app/shared/herdOptions';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { Notice, useFormValues } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { editAnimals, type BulkChanges } from '@/src/ranch/herd/bulkEdit';
import { animalsOf } from '@/src/ranch/herd/checks';
import { usualBreeds, usualSpecies } from '@/src/ranch/herd/usual';
import { headLabel } from '@/src/ranch/herd/words';

import { ORIGINS } from './KindFields';

type Values = { [Name in keyof Required<BulkChanges>]: NonNullable<BulkChanges[Name]> | '' };

const INITIAL_VALUES: Values = {
  species: '',
  sex: '',
  breed: '',
  origin: '',
  arrivalDate: '',
  birthDate: '',
};
const UNCHANGED_LABEL = 'No change';

function toChanges(values: Values): BulkChanges {
  return {
    species: values.species || undefined,
    sex: values.sex || undefined,
    breed: values.breed.trim() || undefined,
    origin: values.origin || undefined,
    arrivalDate: values.arrivalDate || undefined,
    birthDate: values.birthDate || undefined,
  };
}

export function BulkEdit({ route }: ScreenProps<'BulkEdit'>): ReactNode {
  const ranch = useRanch();
  const { animalIds } = route.params;
  const animals = animalsOf(ranch, animalIds);
  const form = useRecordForm(() => INITIAL_VALUES);
  const { species, origin } = useFormValues(form);
  const hasPurchased = animals.some(({ record }) => (origin || record.origin) === 'purchased');

  return (
    <FormPage
      form={form}
      title={`Edit ${headLabel(animals)}`}
      saveLabel={`Save for ${headLabel(animals)}`}
      action={(current, values) => editAnimals(current, { animalIds, changes: toChanges(values) })}
    >
      <Notice message="Only what you fill in is changed." />
      <form.Select
        name="species"
        label="Species"
        options={[{ value: '', label: UNCHANGED_LABEL }, ...SPECIES_OPTIONS]}
      />
      <form.Choice
        name="sex"
        label="Sex"
        clearable
        options={sexOptions(species || (animals[0]?.species ?? usualSpecies(ranch)))}
      />
      <form.Text name="breed" label="Breed" autoCapitalize="words" suggestions={usualBreeds(ranch)} />
      <form.Choice name="origin" label="Origin" clearable options={ORIGINS} />
      {hasPurchased && (
        <form.Day name="arrivalDate" label="Arrived on" look="box" placeholder={UNCHANGED_LABEL} clearable />
      )}
      <form.Day
        name="birthDate"
        label="Estimated birth date"
        hint="An animal with an exact birth date keeps it."
        look="box"
        placeholder={UNCHANGED_LABEL}
        clearable
      />
    </FormPage>
  );
}
