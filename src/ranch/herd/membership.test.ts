import { expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { deleteRecords } from '../core';

const today = '2026-10-15';
const tomorrow = '2026-10-16';
const arrivalDate = '2026-03-01';

/** Two animals in one group. The index is read once, so each test exercises an incremental update. */
function createGroup() {
  const draft = createDraft({ today });
  const groupId = draft.add('groups', { name: 'Heifers' }).id;
  const firstId = draft.addAnimal('1', { groupId, arrivalDate });
  const secondId = draft.addAnimal('2', { groupId, arrivalDate });
  const getChange = (day: string) => draft.ranch.getMembershipChanges(groupId).get(day);
  getChange(arrivalDate);
  return { draft, groupId, firstId, secondId, getChange };
}

test('a new animal is inserted in id order on the day it joined', () => {
  const { draft, groupId, firstId, secondId, getChange } = createGroup();
  const thirdId = draft.addAnimal('3', { groupId, arrivalDate });
  expect(getChange(arrivalDate)?.joinedIds).toEqual([firstId, secondId, thirdId].sort());
});

test('a death is indexed as leaving the group on the next day', () => {
  const { draft, firstId, getChange } = createGroup();
  draft.add('events', { animalId: firstId, type: 'statusChange', status: 'dead', date: today });
  expect(getChange(tomorrow)).toEqual({ joinedIds: [], leftIds: [firstId] });
});

test('deleting a death removes it from the index', () => {
  const { draft, firstId, getChange } = createGroup();
  const death = draft.add('events', { animalId: firstId, type: 'statusChange', status: 'dead', date: today });
  getChange(tomorrow);
  draft.run(deleteRecords, { kind: 'events', ids: [death.id], what: 'Death' });
  expect(getChange(tomorrow)?.leftIds).toEqual([]);
});

test('merged records are indexed once, under the kept id', () => {
  const { draft, firstId, secondId, getChange } = createGroup();
  draft.add('merges', { animalId: secondId, intoId: firstId, date: today });
  expect(getChange(arrivalDate)?.joinedIds).toEqual([firstId]);
});
