import type { Id } from '@/src/records/ids';

import { propose, refuse, type Outcome, type Ranch, type Write } from '../core';
import type { Animal } from './animal';
import { animalsOf, selectionProblem } from './checks';
import type { AnimalFields } from './newAnimals';
import { currentFields, saveAnimal } from './saveAnimal';
import { callName, headLabel } from './words';

/** An undefined field keeps each animal's own value. */
export type BulkChanges = Partial<
  Pick<AnimalFields, 'species' | 'sex' | 'breed' | 'origin' | 'arrivalDate' | 'birthDate'>
>;

function applyChanges(animal: Animal, changes: BulkChanges): AnimalFields {
  const fields = currentFields(animal);
  const hasExactBirthDate = !!fields.birthDate && !fields.birthAccuracy;
  return {
    ...fields,
    species: changes.species ?? fields.species,
    sex: changes.sex ?? fields.sex,
    breed: changes.breed ?? fields.breed,
    origin: changes.origin ?? fields.origin,
    arrivalDate: changes.arrivalDate ?? fields.arrivalDate,
    ...(changes.birthDate &&
      !hasExactBirthDate && { birthDate: changes.birthDate, birthAccuracy: 'estimated' }),
  };
}

/** Edits several animals in one save. `changes.birthDate` is an estimate, and never replaces an exact date. */
export function editAnimals(
  ranch: Ranch,
  { animalIds, changes }: { animalIds: readonly Id[]; changes: BulkChanges },
): Outcome {
  const animals = animalsOf(ranch, animalIds);
  const selectionError = selectionProblem(animals);
  if (selectionError) return refuse({ form: selectionError });
  if (!Object.values(changes).some(Boolean)) return refuse({ form: 'Fill in what should change.' });

  const writes: Write[] = [];
  for (const animal of animals) {
    const outcome = saveAnimal(ranch, { ...applyChanges(animal, changes), id: animal.id });
    if (!outcome.ok) return refuse({ form: `${callName(animal)}: ${Object.values(outcome.problems)[0]}` });
    writes.push(...outcome.writes);
  }
  return propose(ranch, { label: `${headLabel(animals)} updated`, writes });
}
