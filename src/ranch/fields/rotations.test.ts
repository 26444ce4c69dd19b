import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { problemsIn } from '@/dev/sample/outcomes';

import { deleteRecords } from '../core';
import { moveAnimals } from '../herd/groups';
import { deleteField } from './fields';
import { getGrazingStatus } from './grazing';
import { formatGrazingStatus } from './labels';
import { moveGroupIn, moveGroupOut } from './rotations';
import { getCurrentField, getGroupStays } from './stays';

const formatMayDate = (day: number) => `2027-05-${String(day).padStart(2, '0')}`;

function createFixture() {
  const draft = createDraft({ today: '2027-05-20' });
  const groupId = draft.add('groups', { name: 'Heifers' }).id;
  const animalIds = ['1', '2'].map((tag) => draft.addAnimal(tag, { groupId }));
  const addField = (name: string) => draft.add('fields', { name, areaHa: 10 }).id;
  const fieldIds = { A: addField('A'), B: addField('B'), C: addField('C') };
  type FieldName = keyof typeof fieldIds;
  const buildMove = (name: FieldName, day: number) => ({
    groupId,
    fieldId: fieldIds[name],
    date: formatMayDate(day),
  });
  return {
    draft,
    groupId,
    animalIds,
    fieldIds,
    buildMove,
    moveIn: (name: FieldName, day: number) => draft.run(moveGroupIn, buildMove(name, day)).writes[0]!.id,
    moveOut: (day: number) => draft.run(moveGroupOut, { groupId, date: formatMayDate(day) }).writes[0]!.id,
    formatStatus: (name: FieldName) =>
      formatGrazingStatus(draft.ranch, getGrazingStatus(draft.ranch, fieldIds[name])),
    /** Formats each stay as "field inDay-outDay". */
    listStays: () =>
      getGroupStays(draft.ranch, groupId).map(
        ({ fieldId, moveIn, moveOut }) =>
          `${draft.ranch.get('fields', fieldId)?.name} ${moveIn.date.slice(8)}-${moveOut?.date.slice(8) ?? 'open'}`,
      ),
  };
}

describe('moveGroupIn', () => {
  test('closes the previous stay on the date of the move', () => {
    const { moveIn, listStays } = createFixture();
    moveIn('A', 1);
    moveIn('B', 10);
    expect(listStays()).toEqual(['A 01-10', 'B 10-open']);
  });

  test('lets a hand close a stay that the owner opened', () => {
    const { draft, groupId, moveIn } = createFixture();
    moveIn('A', 1);
    draft.role = 'hand';
    moveIn('B', 10);
    expect(getCurrentField(draft.ranch, groupId)?.name).toBe('B');
  });

  test('inserts a back-dated move in date order', () => {
    const { moveIn, listStays } = createFixture();
    moveIn('A', 1);
    moveIn('B', 10);
    moveIn('C', 5);
    expect(listStays()).toEqual(['A 01-05', 'C 05-10', 'B 10-open']);
  });

  test('records the head count as of the date of the move', () => {
    const { draft, animalIds, moveIn } = createFixture();
    draft.run(moveAnimals, { animalIds: animalIds.slice(1), groupId: undefined, date: '2027-05-15' });
    expect(draft.ranch.get('rotations', moveIn('A', 10))?.headCount).toBe(2);
  });

  test('rejects the field that the group already occupies', () => {
    const { draft, moveIn, buildMove } = createFixture();
    moveIn('A', 1);
    expect(problemsIn(moveGroupIn(draft.ranch, buildMove('A', 5))).fieldId).toMatch(/already in this field/);
  });

  test('rejects a future date', () => {
    const { draft, buildMove } = createFixture();
    expect(problemsIn(moveGroupIn(draft.ranch, buildMove('A', 21))).date).toMatch(/today or an earlier/);
  });

  test('rejects an edit that dates the move after its move out', () => {
    const { draft, moveIn, moveOut, buildMove } = createFixture();
    const id = moveIn('A', 1);
    moveOut(5);
    expect(problemsIn(moveGroupIn(draft.ranch, { id, ...buildMove('A', 6) })).date).toMatch(/out on May 5/);
  });

  test('is reverted by deleting the move', () => {
    const { draft, moveIn, listStays } = createFixture();
    moveIn('A', 1);
    draft.run(deleteRecords, { kind: 'rotations', ids: [moveIn('B', 10)], what: 'Move' });
    expect(listStays()).toEqual(['A 01-open']);
  });
});

describe('moveGroupOut', () => {
  test('accepts the date of the move in', () => {
    const { moveIn, moveOut, listStays } = createFixture();
    moveIn('A', 10);
    moveOut(10);
    expect(listStays()).toEqual(['A 10-10']);
  });

  test('rejects a date before the move in', () => {
    const { draft, groupId, moveIn } = createFixture();
    moveIn('A', 1);
    moveIn('B', 10);
    expect(problemsIn(moveGroupOut(draft.ranch, { groupId, date: '2027-05-09' })).date).toMatch(
      /in on May 10/,
    );
  });

  test('rejects a group that is in no field', () => {
    const { draft, groupId } = createFixture();
    expect(problemsIn(moveGroupOut(draft.ranch, { groupId, date: draft.today })).groupId).toMatch(
      /isn’t in a field/,
    );
  });

  test('shortens the closed stay identified by moveInId', () => {
    const { draft, groupId, moveIn, listStays } = createFixture();
    const moveInId = moveIn('A', 1);
    moveIn('B', 10);
    draft.run(moveGroupOut, { groupId, moveInId, date: '2027-05-07' });
    expect(listStays()).toEqual(['A 01-07', 'B 10-open']);
  });

  test('rejects an edit that would close a later stay instead', () => {
    const { draft, groupId, moveIn, moveOut } = createFixture();
    moveIn('A', 1);
    const id = moveOut(5);
    moveIn('B', 10);
    expect(problemsIn(moveGroupOut(draft.ranch, { id, groupId, date: '2027-05-12' })).date).toMatch(
      /again on May 10/,
    );
  });
});

describe('concurrent moves', () => {
  test('the same move planned twice yields one stay', () => {
    const { draft, buildMove, listStays } = createFixture();
    const plans = [10, 11].map((day) => moveGroupIn(draft.ranch, buildMove('B', day)));
    plans.forEach((plan) => draft.save(plan));
    expect(listStays()).toEqual(['B 10-open']);
  });

  test('any set of moves leaves one open stay, in the field of the latest move', () => {
    const move = fc.record({ name: fc.constantFrom('A', 'B', 'C'), day: fc.integer({ min: 1, max: 5 }) });
    fc.assert(
      fc.property(fc.array(move, { minLength: 1 }), (moves) => {
        const { draft, buildMove, listStays } = createFixture();
        const plans = moves.map(({ name, day }) => moveGroupIn(draft.ranch, buildMove(name, day)));
        plans.forEach((plan) => draft.save(plan));
        const expectedName = moves.toSorted((a, b) => a.day - b.day).at(-1)!.name;
        const openStays = listStays().filter((stay) => stay.endsWith('open'));
        expect(openStays.map((stay) => stay[0])).toEqual([expectedName]);
      }),
      { seed: 7, numRuns: 50 },
    );
  });
});

describe('grazing status', () => {
  test('an occupied field shows its group, head count and day', () => {
    const { moveIn, formatStatus } = createFixture();
    moveIn('A', 9);
    expect(formatStatus('A')).toBe('Heifers, 2 head · day 12');
  });

  test('a field with no stays has no rest days', () => {
    expect(createFixture().formatStatus('A')).toBe('Not grazed yet');
  });

  test('a shared field sums the head counts of its groups', () => {
    const { draft, moveIn, buildMove, formatStatus } = createFixture();
    const groupId = draft.add('groups', { name: 'Bulls' }).id;
    moveIn('A', 1);
    draft.run(moveGroupIn, { ...buildMove('A', 2), groupId, headCount: 3 });
    expect(formatStatus('A')).toBe('Bulls and Heifers, 5 head');
  });

  test('rest days count from the day that the last group left', () => {
    const { draft, moveIn, buildMove, formatStatus } = createFixture();
    const groupId = draft.add('groups', { name: 'Bulls' }).id;
    moveIn('A', 1);
    moveIn('B', 12);
    draft.run(moveGroupIn, { ...buildMove('A', 2), groupId });
    draft.run(moveGroupOut, { groupId, date: '2027-05-04' });
    expect(formatStatus('A')).toBe('Rested 8 days');
  });

  test('the head count follows animals that leave the group during the stay', () => {
    const { draft, animalIds, moveIn, formatStatus } = createFixture();
    moveIn('A', 9);
    draft.run(moveAnimals, { animalIds, groupId: undefined, date: '2027-05-15' });
    expect(formatStatus('A')).toBe('Heifers, 0 head · day 12');
  });
});

test('deleting a field leaves the stays in other fields unchanged', () => {
  const { draft, fieldIds, moveIn, listStays } = createFixture();
  moveIn('A', 1);
  moveIn('B', 10);
  draft.run(deleteField, { id: fieldIds.B });
  expect(listStays()).toEqual(['A 01-10']);
});
