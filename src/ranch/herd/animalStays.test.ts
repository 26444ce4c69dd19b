import { beforeEach, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';

import { getAnimalStays } from './animalStays';
import { moveAnimals } from './groups';
import { changeStatus } from './status';

const polygon = [
  { lat: 45, lng: -108 },
  { lat: 45.01, lng: -108 },
  { lat: 45.01, lng: -108.01 },
];
let draft: Draft;
let groupId: string;

function rotateIntoNewField(name: string, date: string, rotatedGroupId = groupId) {
  const fieldId = draft.add('fields', { name, polygon, areaHa: 40 }).id;
  draft.add('rotations', { groupId: rotatedGroupId, fieldId, date, headCount: 1 });
}

function summarizeStays(animalId: string) {
  const stays = getAnimalStays(draft.ranch, draft.animal(animalId));
  return stays.map(({ field, inDate, outDate }) => [field.name, inDate, outDate]);
}

beforeEach(() => {
  draft = createDraft({ today: '2027-06-01' });
  groupId = draft.add('groups', { name: 'Cows' }).id;
  rotateIntoNewField('North', '2027-03-01');
});

test('stays follow the group’s rotations, newest first', () => {
  rotateIntoNewField('Creek', '2027-05-10');
  expect(summarizeStays(draft.addAnimal('41', { groupId }))).toEqual([
    ['Creek', '2027-05-10', undefined],
    ['North', '2027-03-01', '2027-05-10'],
  ]);
});

test('a calf’s first stay starts on its birth date', () => {
  const calfId = draft.addAnimal('641', { groupId, origin: 'born', birthDate: '2027-03-20' });
  expect(summarizeStays(calfId)).toEqual([['North', '2027-03-20', undefined]]);
});

test('a group change moves the animal to the new group’s field', () => {
  const animalId = draft.addAnimal('41', { groupId });
  const cullGroupId = draft.add('groups', { name: 'Culls' }).id;
  rotateIntoNewField('Trap', '2027-01-01', cullGroupId);
  draft.run(moveAnimals, { animalIds: [animalId], groupId: cullGroupId, date: '2027-04-01' });
  expect(summarizeStays(animalId)).toEqual([
    ['Trap', '2027-04-01', undefined],
    ['North', '2027-03-01', '2027-04-01'],
  ]);
});

test('leaving the herd closes the last stay', () => {
  const animalId = draft.addAnimal('41', { groupId });
  draft.run(changeStatus, { animalIds: [animalId], status: 'dead', date: '2027-04-01' });
  rotateIntoNewField('Creek', '2027-05-10');
  expect(summarizeStays(animalId)).toEqual([['North', '2027-03-01', '2027-04-01']]);
});

test('an animal with no group has no stays', () => {
  expect(summarizeStays(draft.addAnimal('41'))).toEqual([]);
});
