import { beforeEach, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { changeSelectionDate, createEmptyEdits, listRemainingChoices } from './datedSelection';

const MONDAY = '2026-10-12';
const FRIDAY = '2026-10-16';
let draft: Draft;
let groupId: Id;

/** The group is 1, 2, 3 and "left" on Monday, and 1, 2, 3 and "joined" on Friday. */
beforeEach(() => {
  draft = createDraft({ today: FRIDAY });
  groupId = draft.add('groups', { name: 'Heifers' }).id;
  for (const tag of ['1', '2', '3']) draft.addAnimal(tag, { groupId });
  const move = { type: 'move', date: '2026-10-14' } as const;
  draft.add('events', { ...move, animalId: draft.addAnimal('left', { groupId }) });
  draft.add('events', { ...move, animalId: draft.addAnimal('joined'), groupId });
});

function getIds(tags: string[]) {
  return draft.ranch
    .animals()
    .filter(({ tag }) => tags.includes(tag!))
    .map(({ id }) => id);
}

/** Starts on Friday with the group chosen and `tags` selected, applies `dates`, and returns the selected tags. */
function applyDates(tags: string[], dates: Day[]) {
  let selection = { animalIds: getIds(tags), edits: createEmptyEdits(FRIDAY) };
  for (const date of dates)
    selection = changeSelectionDate({ ranch: draft.ranch, date }, [{ groupId }], selection);
  return selection.animalIds.map((id) => draft.animal(id).tag).sort();
}

it('replaces a group’s members with those of the new date', () => {
  expect(applyDates(['1', '2', '3', 'joined'], [MONDAY])).toEqual(['1', '2', '3', 'left']);
});

it('restores today’s members when the date is changed back', () => {
  expect(applyDates(['1', '2', '3', 'joined'], [MONDAY, FRIDAY])).toEqual(['1', '2', '3', 'joined']);
});

it('keeps a deselected member out', () => {
  expect(applyDates(['1', '2', 'joined'], [MONDAY])).toEqual(['1', '2', 'left']);
});

it('keeps a deselected member out after a date on which it was not a member', () => {
  expect(applyDates(['1', '2', '3'], [MONDAY, FRIDAY])).toEqual(['1', '2', '3']);
});

it('keeps an individually added animal after a date on which it was a member', () => {
  const tags = ['1', '2', '3', 'joined', 'left'];
  expect(applyDates(tags, [MONDAY, FRIDAY])).toEqual(tags);
});

it.each([
  [['1', '2'], 1],
  [['1'], 0],
])('with %j of four members selected, keeps %i group choices', (tags, expected) => {
  const scope = { ranch: draft.ranch, date: FRIDAY };
  expect(listRemainingChoices(scope, [{ groupId }], getIds(tags))).toHaveLength(expected);
});
