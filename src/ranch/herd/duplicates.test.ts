import { beforeEach, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';

import { deleteRecords } from '../core';
import { deleteAnimals } from './deleteAnimals';
import { findClashes, mergeAnimals } from './duplicates';
import { offspringOf } from './family';
import { retagAnimal } from './retag';
import { currentFields, saveAnimal } from './saveAnimal';
import { searchAnimals } from './search';
import { timelineOf } from './timeline';

const today = '2027-06-01';
let draft: Draft;
let kept: string;
let other: string;
beforeEach(() => {
  draft = createDraft({ today });
  kept = draft.addAnimal('A7', { breed: 'Angus', birthDate: '2020-03-01' });
  draft.role = 'hand';
  other = draft.addAnimal('a7', { breed: 'Baldy', name: 'Seven', birthDate: '2020-03-02' });
  draft.role = 'owner';
});
const merge = (...ids: string[]) => mergeAnimals(draft.ranch, { sets: [ids] });
const clashes = () => findClashes(draft.ranch).map(({ over }) => over);

test('active animals that share a tag or an EID are listed until one is retagged', () => {
  draft.addAnimal('A07');
  draft.addAnimal('A07', { status: 'sold' });
  for (const tag of ['1', '2']) draft.addAnimal(tag, { externalId: '982000123456789' });
  expect(clashes()).toEqual(['tag A7', 'EID 982000123456789']);
  draft.run(retagAnimal, { animalId: other, tag: 'A8', date: today });
  expect(clashes()).toEqual(['EID 982000123456789']);
});

test('a merge gives one animal with both histories, and later records for either land on it', () => {
  draft.add('events', { animalId: kept, type: 'birth', date: '2020-03-01' });
  draft.add('events', { animalId: other, type: 'birth', date: '2020-03-02' });
  draft.save(merge(kept, other));
  draft.add('weights', { animalId: other, date: '2027-05-01', weightKg: 500, method: 'scale' });
  draft.add('events', { animalId: other, type: 'statusChange', status: 'missing', date: today });
  draft.addAnimal('Calf', { damId: other });

  const cow = draft.animal(other);
  expect(cow).toMatchObject({ id: kept, name: 'Seven', status: 'missing', record: { breed: 'Angus' } });
  expect(timelineOf(draft.ranch, cow).map(({ source, date }) => `${source} ${date}`)).toEqual([
    'event 2027-06-01',
    'merge 2027-06-01',
    'weight 2027-05-01',
    'event 2020-03-01',
  ]);
  expect(offspringOf(draft.ranch, cow)).toMatchObject([{ tag: 'Calf' }]);
  expect(draft.ranch.animals()).toHaveLength(2);
});

test('the tag of a merged record still finds the animal', () => {
  draft.save(merge(kept, draft.addAnimal('B9')));
  expect(searchAnimals(draft.ranch.animals(), 'b9')).toMatchObject([{ id: kept }]);
});

test('a detail that came from the merged record can be cleared', () => {
  draft.save(merge(kept, other));
  draft.run(saveAnimal, { ...currentFields(draft.animal(kept)), id: kept, name: '' });
  expect(draft.animal(kept).name).toBeUndefined();
});

test('deleting the merge parts them again, and deleting the animal takes both', () => {
  const ids = draft.save(merge(kept, other)).writes.map(({ id }) => id);
  draft.run(deleteRecords, { kind: 'merges', ids, what: 'Merge' });
  expect(clashes()).toEqual(['tag A7']);
  draft.save(merge(other, kept));
  draft.run(deleteAnimals, { animalIds: [kept] });
  expect(draft.documents()).toEqual([]);
});

test('opposite merges from two phones still give one animal', () => {
  draft.add('merges', { animalId: kept, intoId: other, date: today });
  draft.add('merges', { animalId: other, intoId: kept, date: today });
  expect(draft.ranch.animals()).toMatchObject([{ id: other }]);
});

test('a merge is the owner’s, and never of a cow with her calf or with a bull', () => {
  expect(problemsIn(merge(kept, draft.addAnimal('A7', { damId: kept }))).form).toMatch(/descends/);
  expect(problemsIn(merge(kept, draft.addAnimal('A7', { sex: 'male' }))).form).toMatch(/male/);
  draft.role = 'hand';
  expect(problemsIn(merge(kept, other)).form).toMatch(/Only the owner/);
});
