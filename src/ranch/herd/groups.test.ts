import { beforeEach, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';

import { getCurrentField } from '../fields/stays';
import { groupMembers } from './counts';
import { unweanedCalves } from './family';
import { deleteGroup, groupsInUse, moveAnimals, saveGroup } from './groups';
import { ACTIVE_ANIMALS, filterHerd, NO_GROUP, sortHerd, type HerdFilter, type HerdOrder } from './listing';
import { deleteEntries } from './retag';

const today = '2027-06-01';
let draft: Draft;
let cows: string;
let heifers: string;
beforeEach(() => {
  draft = createDraft({ today });
  cows = draft.add('groups', { name: 'Cows' }).id;
  heifers = draft.add('groups', { name: 'Heifers' }).id;
});

test('a move is dated, lands in its place, and is undone by deleting it', () => {
  const animalIds = [draft.addAnimal('1', { groupId: heifers })];
  const { writes } = draft.run(moveAnimals, { animalIds, groupId: cows, date: '2027-05-01' });
  draft.run(moveAnimals, { animalIds, groupId: undefined, date: '2027-04-01' });
  const heads = (day: string) =>
    [heifers, cows].map((id) => groupMembers(draft.ranch, id, day).length).join();
  expect(['2027-03-31', '2027-04-01', '2027-05-01', today].map(heads)).toEqual(['1,0', '0,0', '0,1', '0,1']);
  draft.run(deleteEntries, { ids: writes.map(({ id }) => id) });
  expect(heads(today)).toBe('0,0');
});

test('a move writes nothing for those that are there already, and takes at most 500', () => {
  const there = draft.addAnimal('1', { groupId: cows });
  const move = (animalIds: string[]) => moveAnimals(draft.ranch, { animalIds, groupId: cows, date: today });
  expect(problemsIn(move([there])).groupId).toMatch(/Already in Cows/);
  expect(draft.save(move([there, draft.addAnimal('2')])).label).toBe('2 moved to Cows');
  const many = Array.from({ length: 501 }, (_, index) => draft.addAnimal(`M${index}`));
  expect(problemsIn(move(many)).animalIds).toMatch(/at most 500/);
});

test('a group’s name is its own, whatever the case', () => {
  expect(problemsIn(saveGroup(draft.ranch, { name: ' cows' })).name).toMatch(/already a group called Cows/);
  expect(problemsIn(saveGroup(draft.ranch, { name: ' ' }))).toHaveProperty('name');
  expect(saveGroup(draft.ranch, { id: cows, name: 'COWS' }).ok).toBe(true);
});

test('only an empty group retires, leaving its field, and only an unused one is deleted', () => {
  draft.addAnimal('1', { groupId: cows });
  expect(problemsIn(saveGroup(draft.ranch, { id: cows, name: 'Cows', retired: true }))).toHaveProperty(
    'retired',
  );
  expect([cows, heifers].map((id) => deleteGroup(draft.ranch, { id }).ok)).toEqual([false, true]);

  const fieldId = draft.add('fields', { name: 'Windmill', areaHa: 10 }).id;
  draft.add('rotations', { groupId: heifers, fieldId, date: '2027-05-01', headCount: 0 });
  expect(getCurrentField(draft.ranch, heifers)?.name).toBe('Windmill');
  draft.run(saveGroup, { id: heifers, name: 'Heifers', retired: true });
  expect(groupsInUse(draft.ranch)).toMatchObject([{ name: 'Cows' }]);
  expect(getCurrentField(draft.ranch, heifers)).toBeUndefined();
});

test('a cow’s unweaned calves are her own and those grafted onto her', () => {
  const [cow, other] = [draft.addAnimal('41'), draft.addAnimal('52')];
  const calf = (tag: string, damId: string, birthDate = '2027-03-01') =>
    draft.addAnimal(tag, { damId, birthDate, origin: 'born' });
  const own = calf('Own', cow);
  calf('Yearling', cow, '2026-03-01');
  draft.add('events', { animalId: calf('Weaned', cow), type: 'weaning', date: today });
  draft.add('events', { animalId: calf('Dead', cow), type: 'statusChange', status: 'dead', date: today });
  draft.add('events', { animalId: calf('Given', cow), type: 'graft', fosterDamId: other, date: today });
  draft.add('events', { animalId: calf('Taken', other), type: 'graft', fosterDamId: cow, date: today });
  const offered = (...ids: string[]) =>
    unweanedCalves(
      draft.ranch,
      ids.map((id) => draft.animal(id)),
    ).map(({ tag }) => tag);
  expect(offered(cow)).toEqual(['Own', 'Taken']);
  expect(offered(cow, own)).toEqual(['Taken']);
});

test.each([
  { sex: 'heifer', date: today, expectedCount: 1 },
  { sex: 'heifer', date: '2028-06-01', expectedCount: 0 },
  { sex: 'female', date: today, expectedCount: 0 },
] as const)(
  'a $sex with no birth date counts as $expectedCount unweaned on $date',
  ({ sex, date, expectedCount }) => {
    const damId = draft.addAnimal('41');
    draft.addAnimal('641', { damId, sex });
    expect(unweanedCalves(draft.ranch, [draft.animal(damId)], date)).toHaveLength(expectedCount);
  },
);

test('the list filters, and sorts with what is not known last', () => {
  const one = draft.addAnimal('1', { groupId: cows });
  const two = draft.addAnimal('2', { sex: 'steer', birthDate: '2026-03-01' });
  const three = draft.addAnimal('3', { species: 'sheep', birthDate: '2027-03-01' });
  draft.addAnimal('4', { status: 'sold' });
  draft.add('events', { animalId: one, type: 'pregCheck', result: 'bred', date: today });
  draft.add('events', { animalId: two, type: 'treatment', withdrawalDays: 5, date: today });
  draft.add('weights', { animalId: two, weightKg: 400, method: 'scale', date: today });
  draft.add('weights', { animalId: three, weightKg: 30, method: 'scale', date: today });
  const { ranch } = draft;
  const shown = (filter: Partial<HerdFilter>) =>
    filterHerd(ranch, ranch.animals(), { ...ACTIVE_ANIMALS, ...filter })
      .shown.map(({ tag }) => tag)
      .join('');
  const sorted = (order: HerdOrder) =>
    sortHerd(ranch, ranch.animals(), order)
      .map(({ tag }) => tag)
      .join('');
  expect([
    shown({}),
    shown({ status: 'sold' }),
    shown({ groupId: cows }),
    shown({ groupId: NO_GROUP }),
  ]).toEqual(['123', '4', '1', '23']);
  expect([
    shown({ sex: 'steer' }),
    shown({ species: 'sheep' }),
    shown({ flag: 'bred' }),
    shown({ flag: 'hold' }),
  ]).toEqual(['2', '3', '1', '2']);
  expect((['youngest', 'oldest', 'heaviest', 'lightest'] as const).map(sorted)).toEqual([
    '3214',
    '2314',
    '2314',
    '3214',
  ]);
});
