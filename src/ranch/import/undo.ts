import type { Id } from '@/src/records/ids';
import type { Kind } from '@/src/records/kinds';
import { counted } from '@/src/records/text';

import { refuse, remove, type Outcome, type Ranch, type Write } from '../core';
import { forEachInSlices, ignoreProgress, mapInSlices, type ProgressCallback } from '../core/slices';
import { formatRecordCounts } from './counts';

/** Describes the import's records that still exist. Returns an empty string when none do. */
export function formatRemainingRecords(ranch: Ranch, batchId: Id): string {
  return formatRecordCounts({
    animals: ranch.where('animals', 'batchId', batchId).length,
    weights: ranch.where('weights', 'batchId', batchId).length,
  });
}

/** Returns the imported animals that records outside the batch refer to, with their imported ancestors. */
async function findReferencedAnimalIds(
  ranch: Ranch,
  batchId: Id,
  onProgress: ProgressCallback,
): Promise<Set<Id>> {
  // `ranch.dependents` does not cover these references.
  const otherReferences = new Set([
    ...ranch.all('merges').flatMap(({ animalId, intoId }) => [animalId, intoId]),
    ...ranch.where('events', 'type', 'breeding').map(({ sireId }) => sireId),
    ...ranch.where('events', 'type', 'graft').map(({ fosterDamId }) => fosterDamId),
  ]);
  const referencedIds = new Set<Id>();
  await forEachInSlices(ranch.where('animals', 'batchId', batchId), onProgress, ({ id }) => {
    const hasOtherDependent = ranch
      .dependents('animals', id)
      .some(({ record }) => !('batchId' in record) || record.batchId !== batchId);
    if (hasOtherDependent || otherReferences.has(id)) referencedIds.add(id);
  });
  for (const id of referencedIds) {
    const { damId, sireId } = ranch.get('animals', id) ?? {};
    for (const parentId of [damId, sireId]) {
      if (parentId && ranch.get('animals', parentId)?.batchId === batchId) referencedIds.add(parentId);
    }
  }
  return referencedIds;
}

function createRemovals(kind: Kind, records: readonly { id: Id }[]): Promise<Write[]> {
  return mapInSlices(records, (record) => remove(kind, record));
}

/**
 * Plans the removal of an import. Unlike the store's Undo it needs no receipt, so it works after a
 * restart. An animal that later records refer to is kept, with its imported events.
 */
export async function undoImport(ranch: Ranch, batchId: Id, onProgress = ignoreProgress): Promise<Outcome> {
  const keptIds = await findReferencedAnimalIds(ranch, batchId, onProgress);
  const animals = ranch.where('animals', 'batchId', batchId).filter(({ id }) => !keptIds.has(id));
  const events = ranch.where('events', 'batchId', batchId).filter(({ animalId }) => !keptIds.has(animalId));
  const weights = ranch.where('weights', 'batchId', batchId);
  const removedIds = new Set(animals.map(({ id }) => id));
  const groups = ranch
    .all('groups')
    .filter((group) => group.batchId === batchId)
    .filter(({ id }) => !ranch.all('workings').some(({ groupId }) => groupId === id))
    .filter(({ id }) => ranch.dependents('groups', id).every(({ record }) => removedIds.has(record.id)));

  const summary = formatRecordCounts({ animals: animals.length, weights: weights.length });
  if (!summary) {
    return refuse({
      form: 'The animals left from this import have later entries. Delete them from the herd instead.',
    });
  }
  const writes = (await createRemovals('weights', weights)).concat(
    await createRemovals('events', events),
    await createRemovals('animals', animals),
    await createRemovals('groups', groups),
  );
  const keptNotice =
    keptIds.size > 0 ? ` It leaves ${counted(keptIds.size, 'animal')} that later entries depend on.` : '';
  return {
    ok: true,
    label: `${summary} removed`,
    writes,
    questions: [
      {
        title: 'Undo this import?',
        message: `This removes ${summary}.${keptNotice}`,
        confirm: 'Undo import',
        danger: true,
      },
    ],
  };
}
