import { beforeEach, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { editEntryBatch } from './entryBatch';
import { moveAnimals } from './groups';

const date = '2026-05-01';
let draft: Draft;
let groupId: Id;
let animalIds: Id[];
let eventIds: Id[];

beforeEach(() => {
  draft = createDraft({ today: '2026-10-15' });
  groupId = draft.add('groups', { name: 'East' }).id;
  animalIds = ['1', '2', '3'].map((tag) => draft.addAnimal(tag, { birthDate: `2026-0${tag}-01` }));
  eventIds = draft.run(moveAnimals, { animalIds, groupId, date }).writes.map(({ id }) => id);
});

function redateBatch(newDate: Day) {
  return editEntryBatch(draft.ranch, eventIds[0], (target) =>
    moveAnimals(draft.ranch, { ...target, groupId, date: newDate }),
  );
}

function getEventDates() {
  return eventIds.map((id) => draft.ranch.get('events', id)?.date);
}

it('corrects the date of every move in the batch', () => {
  draft.save(redateBatch('2026-06-01'));
  expect(getEventDates()).toEqual(['2026-06-01', '2026-06-01', '2026-06-01']);
});

it('skips an event that was edited individually', () => {
  draft.run(moveAnimals, { id: eventIds[2], animalIds: animalIds.slice(2), groupId, date, notes: 'Lame' });
  draft.save(redateBatch('2026-06-01'));
  expect(getEventDates()).toEqual(['2026-06-01', '2026-06-01', date]);
});

it('refuses a date that precedes the birth of any one animal', () => {
  expect(problemsIn(redateBatch('2026-02-15')).date).toContain('3 was born on Mar 1, 2026');
});
