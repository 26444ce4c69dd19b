import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { counted } from '@/src/records/text';

import { mayEdit, propose, remove, update, type Outcome, type Ranch, type Write } from '../core';
import { animalsOf, selectionProblem } from './checks';
import { headLabel } from './words';

interface Fallout {
  writes: Write[];
  message: string;
}

const tally = (...counts: [items: readonly unknown[], one: string, many?: string][]): string =>
  counts
    .flatMap(([items, one, many]) => (items.length > 0 ? counted(items.length, one, many) : []))
    .join(', ');

function falloutOf(ranch: Ranch, ids: readonly Id[]): Fallout {
  const gone = new Set<Id | undefined>(ids);
  const linked = <Row>(rowsOf: (id: Id) => readonly Row[]): Row[] => [...new Set(ids.flatMap(rowsOf))];
  const unlessGone = (id: Id | undefined): Id | undefined => (gone.has(id) ? undefined : id);

  const events = linked((id) => ranch.where('events', 'animalId', id));
  const weights = linked((id) => ranch.where('weights', 'animalId', id));
  const photos = linked((id) => ranch.where('photos', 'animalId', id));
  const trades = linked((id) => ranch.where('transactions', 'animalIds', id));
  const expenses = linked((id) => ranch.where('expenses', 'animalId', id));
  const offspring = linked((id): Saved<'animals'>[] => [
    ...ranch.where('animals', 'damId', id),
    ...ranch.where('animals', 'sireId', id),
  ]).filter(({ id }) => !gone.has(id));

  const lost = tally([events, 'event'], [weights, 'weight'], [photos, 'photo']);
  const kept = tally(
    [offspring, 'offspring', 'offspring'],
    [trades, 'sale or purchase', 'sales and purchases'],
    [expenses, 'expense'],
  );
  return {
    writes: [
      ...events.map((event) => remove('events', event)),
      ...weights.map((weight) => remove('weights', weight)),
      ...photos.map((photo) => remove('photos', photo)),
      ...ranch.all('merges').flatMap((merge) => (gone.has(merge.animalId) ? remove('merges', merge) : [])),
      ...offspring.map((child) =>
        update('animals', child, { damId: unlessGone(child.damId), sireId: unlessGone(child.sireId) }),
      ),
      ...trades.map((trade) =>
        update('transactions', trade, { animalIds: trade.animalIds.filter(unlessGone) }),
      ),
      ...expenses.map((expense) => update('expenses', expense, { animalId: undefined })),
    ],
    message: [
      lost && `This also deletes ${lost}.`,
      kept && `Kept, but no longer linked: ${kept}.`,
      'For an animal that died or was sold, change its status instead.',
    ]
      .filter(Boolean)
      .join(' '),
  };
}

const LEFT_TO_OWNER: Fallout = {
  writes: [],
  message: 'Other people’s entries depend on this, so everything stays in view until the owner decides.',
};

/** For animals entered by mistake. It says first what goes with them. */
export function deleteAnimals(ranch: Ranch, { animalIds }: { animalIds: readonly Id[] }): Outcome {
  const animals = animalsOf(ranch, animalIds);
  const ids = animals.flatMap((animal) => animal.ids);
  const fallout = falloutOf(ranch, ids);
  const isAllOwn = fallout.writes.every(({ kind, id }) => {
    const record = ranch.get(kind, id);
    return !record || mayEdit(ranch, record);
  });
  const { writes, message } = isAllOwn ? fallout : LEFT_TO_OWNER;
  return propose(ranch, {
    label: `${headLabel(animals)} ${isAllOwn ? 'deleted' : 'left for the owner to delete'}`,
    writes: [...writes, ...ids.map((id) => remove('animals', { id }))],
    problems: { form: selectionProblem(animals) },
    questions: [{ title: `Delete ${headLabel(animals)}?`, message, confirm: 'Delete', danger: true }],
  });
}
