import { beforeEach, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';

import { changeStatus } from '../herd/status';
import { usualSpecies } from '../herd/usual';
import { describeEvent } from './describe';
import { herdDue } from './due';
import { earlierAnswers } from './history';
import { logEvent, type EventInput } from './logEvent';

const date = '2026-10-15';
let draft: Draft;
let ramIn: EventInput;

beforeEach(() => {
  draft = createDraft({ today: date });
  const animalIds = [draft.addAnimal('R1', { species: 'sheep', sex: 'male' })];
  ramIn = { type: 'bullIn', date, animalIds, groupId: draft.add('groups', { name: 'Flock' }).id };
});

it('labels the save of a turnout by species', () => {
  expect(draft.run(logEvent, ramIn).label).toBe('Ram in, R1');
});

it('titles the history entry of a turnout by species', () => {
  draft.run(logEvent, ramIn);
  expect(describeEvent(draft.ranch, draft.ranch.all('events')[0]!).title).toBe('Ram in');
});

it('names the follow-up of a turnout by species', () => {
  draft.run(logEvent, { ...ramIn, dueDate: '2026-11-20' });
  expect(herdDue(draft.ranch)).toMatchObject([{ name: 'Ram out' }]);
});

it('suggests the tasks of the most common species', () => {
  expect(earlierAnswers(draft.ranch, 'other', 'subject', ['Dehorning'])[0]).toBe('Shearing');
});

it('keeps the default species after every animal has left', () => {
  draft.run(changeStatus, { animalIds: ramIn.animalIds, status: 'dead', date });
  expect(usualSpecies(draft.ranch)).toBe('sheep');
});
