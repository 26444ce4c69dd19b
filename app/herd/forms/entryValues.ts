import type { Ranch } from '@/src/ranch/core';
import type { Id } from '@/src/records/ids';

export interface EntryValues {
  animalIds: Id[];
  date: string;
  notes: string;
}

/** What every form for a dated entry starts with: the event `id`, or else these animals and today. */
export function entryValues(
  ranch: Ranch,
  { id, animalIds = [] }: { id?: Id; animalIds?: Id[] },
): EntryValues {
  const saved = ranch.get('events', id);
  return {
    animalIds: saved ? [saved.animalId] : animalIds,
    date: saved?.date ?? ranch.today,
    notes: saved?.notes ?? '',
  };
}
