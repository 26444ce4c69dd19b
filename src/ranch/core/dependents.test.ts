import { expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import type { Fields } from '@/src/records/kinds';

import { deleteAnimals } from '../herd/deleteAnimals';
import { create, deleteRecords } from './action';
import { releaseDependents } from './dependents';

const today = '2027-06-01';

test('a dependent with an enum value from a newer app version is unlinked, not deleted', () => {
  const draft = createDraft({ today });
  const equipmentId = draft.add('equipment', { name: 'Tractor', meterUnit: 'hours' }).id;
  const content = { category: 'insurance' as Fields<'expenses'>['category'], date: today, amount: 900 };
  const write = create('expenses', 'expense', { ...content, equipmentId });
  draft.save({ ok: true, label: 'Expense', writes: [write], questions: [] });

  expect(releaseDependents(draft.ranch, [{ kind: 'equipment', id: equipmentId }])).toEqual([
    { kind: 'expenses', id: 'expense', fields: content },
  ]);
});

test('deleting a dam does not restore a deleted calf that a weight keeps visible', () => {
  const draft = createDraft({ today });
  const damId = draft.addAnimal('41');
  const calfId = draft.addAnimal('641', { damId });
  draft.add('weights', { animalId: calfId, date: today, weightKg: 100, method: 'scale' });
  draft.run(deleteRecords, { kind: 'animals', ids: [calfId], what: '641' });

  draft.run(deleteAnimals, { animalIds: [damId] });

  expect(draft.ranch.all('animals')).toMatchObject([{ id: calfId, deleted: true }]);
});

test('deleting a dam together with her calf writes each record once', () => {
  const draft = createDraft({ today });
  const damId = draft.addAnimal('41');
  const animalIds = [damId, draft.addAnimal('641', { damId })];

  const { writes } = draft.run(deleteAnimals, { animalIds });

  expect(writes).toEqual(animalIds.map((id) => ({ kind: 'animals', id, fields: null })));
});

test('deleting several animals of one sale unlinks each of them', () => {
  const draft = createDraft({ today });
  const animalIds = ['1', '2', '3'].map((tag) => draft.addAnimal(tag));
  const terms = { kind: 'sale', date: today, head: 3, priceBasis: 'total', price: 900, amount: 900 } as const;
  draft.add('transactions', { ...terms, animalIds });

  draft.run(deleteAnimals, { animalIds: animalIds.slice(1) });

  expect(draft.ranch.all('transactions')).toMatchObject([{ animalIds: animalIds.slice(0, 1) }]);
});
