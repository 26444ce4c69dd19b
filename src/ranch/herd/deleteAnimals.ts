import type { Id } from '@/src/records/ids';
import type { Kind } from '@/src/records/kinds';
import { counted } from '@/src/records/text';

import { groupBy, mayEdit, propose, remove, type Outcome, type Ranch, type Write } from '../core';
import { releaseDependents } from '../core/dependents';
import { animalsOf, selectionProblem } from './checks';
import { headLabel } from './words';

function describeDeletion(dependentWrites: readonly Write[]): string {
  const writesByKind = groupBy(dependentWrites, ({ kind }) => kind);
  const formatCounts = (...nouns: [kind: Kind, singular: string, plural?: string][]): string =>
    nouns
      .flatMap(([kind, singular, plural]) => {
        const writes = writesByKind.get(kind);
        return writes ? counted(writes.length, singular, plural) : [];
      })
      .join(', ');
  const deleted = formatCounts(['events', 'event'], ['weights', 'weight'], ['photos', 'photo']);
  const unlinked = formatCounts(
    ['animals', 'offspring', 'offspring'],
    ['transactions', 'sale or purchase', 'sales and purchases'],
    ['expenses', 'expense'],
  );
  return [
    deleted && `This also deletes ${deleted}.`,
    unlinked && `Kept, but no longer linked: ${unlinked}.`,
    'For an animal that died or was sold, change its status instead.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Deletes animals with their records. If the user may not edit all of those, the owner decides. */
export function deleteAnimals(ranch: Ranch, { animalIds }: { animalIds: readonly Id[] }): Outcome {
  const animals = animalsOf(ranch, animalIds);
  const ids = new Set(animals.flatMap((animal) => animal.ids));
  const parents = Array.from(ids, (id) => ({ kind: 'animals' as const, id }));
  const dependents = parents
    .flatMap(({ kind, id }) => ranch.dependents(kind, id))
    .map(({ record }) => record);
  const merges = ranch.all('merges').filter(({ animalId }) => ids.has(animalId));
  const canDeleteAll = [...dependents, ...merges].every((record) => mayEdit(ranch, record));
  const dependentWrites = canDeleteAll
    ? [
        ...releaseDependents(ranch, parents).filter(({ id }) => !ids.has(id)),
        ...merges.map((merge) => remove('merges', merge)),
      ]
    : [];
  const message = canDeleteAll
    ? describeDeletion(dependentWrites)
    : 'Other people’s entries depend on this, so everything stays in view until the owner decides.';
  return propose(ranch, {
    label: `${headLabel(animals)} ${canDeleteAll ? 'deleted' : 'left for the owner to delete'}`,
    writes: [...dependentWrites, ...parents.map((parent) => remove('animals', parent))],
    problems: { form: selectionProblem(animals) },
    questions: [{ title: `Delete ${headLabel(animals)}?`, message, confirm: 'Delete', danger: true }],
  });
}
