import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { sexOptions, SPECIES_OPTIONS } from '@/app/shared/herdOptions';
import type { EntryForm } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { usualBreeds } from '@/src/ranch/herd/usual';
import { ORIGIN_LABELS } from '@/src/ranch/herd/words';
import { addMonths, type Day } from '@/src/records/days';
import type { Sex, Species } from '@/src/records/schemas/herd';

export interface KindValues {
  species: Species;
  sex: Sex | '';
  breed: string;
}

export const ORIGINS = [
  { value: 'born', label: ORIGIN_LABELS.born },
  { value: 'purchased', label: ORIGIN_LABELS.purchased },
] as const;

/** Replaces the default `female` with `heifer` when `birthDate` is under 12 months before `today`. */
export function adjustSexForAge(sex: KindValues['sex'], birthDate: Day, today: Day): KindValues['sex'] {
  return sex === 'female' && birthDate > addMonths(today, -12) ? 'heifer' : sex;
}

/** Species, sex in that species' words, and breed. */
export function KindFields<Values extends KindValues>(props: {
  ranch: Ranch;
  form: EntryForm<Values>;
}): ReactNode {
  const form = props.form as unknown as EntryForm<KindValues>;
  const species = useSelector(form.store, ({ values }) => values.species);
  return (
    <>
      <form.Select name="species" label="Species" options={SPECIES_OPTIONS} />
      <form.Choice name="sex" label="Sex" hideLabel options={sexOptions(species)} />
      <form.Text name="breed" label="Breed" autoCapitalize="words" suggestions={usualBreeds(props.ranch)} />
    </>
  );
}
