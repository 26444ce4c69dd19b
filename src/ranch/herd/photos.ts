import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import { create, propose, refuse, type Outcome, type Ranch } from '../core';
import type { Animal } from './animal';
import { callName } from './words';

export type Photo = Saved<'photos'>;

export function photoFileName(id: Id): string {
  return `${id}.jpg`;
}

/** Newest first. */
export function photosOf(ranch: Ranch, animal: Animal): Photo[] {
  return animal.ids
    .flatMap((id) => ranch.where('photos', 'animalId', id))
    .sort((a, b) => b.takenAt - a.takenAt);
}

/** Its file is kept first, under the name that `id` gives. */
export function addPhoto(ranch: Ranch, { id, ...photo }: { id: Id; animalId: Id; takenAt: number }): Outcome {
  const animal = ranch.animal(photo.animalId);
  if (!animal) return refuse({ form: 'This animal has been deleted.' });
  return propose(ranch, { label: `Photo of ${callName(animal)}`, writes: [create('photos', id, photo)] });
}
