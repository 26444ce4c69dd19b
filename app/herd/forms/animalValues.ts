import type { Routes } from '@/app/navigation/routes';
import { refuse, type Outcome, type Ranch } from '@/src/ranch/core';
import type { AnimalFields } from '@/src/ranch/herd/newAnimals';
import { currentFields, saveAnimal } from '@/src/ranch/herd/saveAnimal';
import { usualSpecies } from '@/src/ranch/herd/usual';
import { yearOf } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import type { KindValues } from './KindFields';

export interface AnimalValues extends KindValues {
  tag: string;
  name: string;
  externalId: string;
  color: string;
  origin: AnimalFields['origin'];
  birthKnown: 'unknown' | 'exact' | 'estimated' | 'year';
  birthDate: string;
  birthYear: string;
  arrivalDate: string;
  damId: Id;
  sireId: Id;
  groupId: Id;
  notes: string;
  /** It was put on record without joining the herd. */
  isOutside: boolean;
}

export function startingValues(ranch: Ranch, { id, ...given }: Routes['AnimalForm']): AnimalValues {
  const animal = ranch.animal(id);
  const fields: AnimalFields = animal
    ? currentFields(animal)
    : { species: usualSpecies(ranch), sex: 'female', origin: 'born', ...given };
  const { tag = '', name = '', externalId = '', sex = '', breed = '', color = '', notes = '' } = fields;
  const { species, origin, birthDate = '', arrivalDate = '', damId = '', sireId = '', groupId = '' } = fields;
  const birthKnown = birthDate ? (fields.birthAccuracy ?? 'exact') : 'unknown';
  return {
    ...{
      tag,
      name,
      externalId,
      species,
      sex,
      breed,
      color,
      origin,
      arrivalDate,
      damId,
      sireId,
      groupId,
      notes,
    },
    birthKnown,
    birthDate: birthKnown === 'year' ? '' : birthDate,
    birthYear: birthDate.slice(0, 4),
    isOutside: fields.status !== undefined,
  };
}

export function saveValues(ranch: Ranch, values: AnimalValues, id: Id | undefined): Outcome {
  const { birthKnown, birthYear, isOutside, ...fields } = values;
  const year = birthYear.trim();
  const thisYear = yearOf(ranch.today);
  if (birthKnown === 'year' && !(/^(19|20)\d\d$/.test(year) && Number(year) <= thisYear)) {
    return refuse({ birthYear: `Enter a four-digit year, ${thisYear} or earlier.` });
  }
  const birthDate = birthKnown === 'year' ? `${year}-01-01` : values.birthDate;
  if (birthKnown !== 'unknown' && !birthDate)
    return refuse({ birthDate: 'Pick the day, or choose Unknown.' });
  const outcome = saveAnimal(ranch, {
    ...fields,
    id,
    sex: fields.sex || undefined,
    birthDate: birthKnown === 'unknown' ? undefined : birthDate,
    birthAccuracy: birthKnown === 'year' || birthKnown === 'estimated' ? birthKnown : undefined,
    status: isOutside ? (ranch.animal(id)?.record.status ?? 'reference') : undefined,
  });
  if (outcome.ok || birthKnown !== 'year') return outcome;
  const { birthDate: problem, ...others } = outcome.problems;
  return problem ? refuse({ ...others, birthYear: problem }) : outcome;
}
