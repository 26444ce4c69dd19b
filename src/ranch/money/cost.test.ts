import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { addDays } from '@/src/records/days';
import { sum } from '@/src/records/numbers';

import { calculateCosts, calculateAnimalCost } from './cost';
import { saveExpense } from './expenses';
import { saveTrade } from './saveTrade';
import { findLastOccupiedDay, listExpenseMembers, shareOf } from './shares';

const today = '2026-10-15';
const sharesOf = (amount: number, length: number) =>
  Array.from({ length }, (_, place) => shareOf(amount, length, place));

it('splits 100.00 over three head as 33.34, 33.33 and 33.33', () => {
  expect(sharesOf(100_00, 3)).toEqual([33_34, 33_33, 33_33]);
});

it('gives shares that add up to the cent, and differ by one at most', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), fc.integer({ min: 1, max: 500 }), (amount, head) => {
      const shares = sharesOf(amount, head);
      expect(sum(shares)).toBe(amount);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

it('adds an animal’s purchase, events, expenses and group shares, and gives its margin once sold', () => {
  const draft = createDraft({ today });
  const groupId = draft.add('groups', { name: 'Stockers' }).id;
  const animalIds = ['1', '2'].map((tag) => draft.addAnimal(tag, { groupId }));
  const animalId = animalIds[0]!;
  const cost = () => calculateAnimalCost(draft.ranch, draft.animal(animalId));
  const load = { animalIds, priceBasis: 'total' } as const;
  const date = '2026-05-01';

  draft.run(saveTrade, { ...load, kind: 'sale', date: today, price: 3_000_00 });
  expect(cost()).toMatchObject({ total: undefined, sale: { proceeds: 1_500_00, margin: undefined } });

  draft.run(saveTrade, { ...load, kind: 'purchase', date, price: 2_000_00 });
  draft.add('events', { animalId, type: 'vaccination', date, cost: 5_00 });
  draft.run(saveExpense, { category: 'vet', date, amount: 80_00, animalId });
  draft.run(saveExpense, { category: 'feed', date, amount: 300_00, groupId });
  draft.run(saveExpense, { category: 'labor', date, amount: 900_00 });
  expect(cost().parts.map(({ label, amount }) => [label, amount])).toEqual([
    ['Purchase', 1_000_00],
    ['Health events', 5_00],
    ['Feed', 150_00],
    ['Vet', 80_00],
  ]);
  expect(cost()).toMatchObject({ total: 1_235_00, sale: { margin: 265_00 } });
});

it('splits a group expense over those active in the group on its date, whatever moves came later', () => {
  const day = fc.nat(12);
  const group = fc.nat(1);
  const lives = fc.array(
    fc.record({
      came: day,
      group,
      moves: fc.array(fc.record({ day, group }), { maxLength: 4 }),
      lived: fc.nat(20),
    }),
    { maxLength: 8 },
  );
  const bills = fc.array(fc.record({ day, group, amount: fc.integer({ min: 1, max: 100_00 }) }), {
    maxLength: 6,
  });
  fc.assert(
    fc.property(lives, bills, (lives, bills) => {
      const draft = createDraft({ today });
      const on = (day: number) => addDays('2026-01-01', day);
      const groupIds = ['East', 'West'].map((name) => draft.add('groups', { name }).id);
      for (const { day, group, amount } of bills) {
        draft.run(saveExpense, { category: 'feed', date: on(day), groupId: groupIds[group], amount });
      }
      const herd = lives.map((life, tag) => {
        const animalId = draft.addAnimal(`${tag}`, {
          arrivalDate: on(life.came),
          groupId: groupIds[life.group],
        });
        for (const { day, group } of life.moves) {
          draft.add('events', { animalId, type: 'move', date: on(day), groupId: groupIds[group] });
        }
        draft.add('events', {
          animalId,
          type: 'statusChange',
          status: 'dead',
          date: on(life.came + life.lived),
        });
        return { ...life, animalId, owed: 0 };
      });

      // Deals each bill out a cent at a time.
      for (const bill of bills) {
        const members = herd
          .filter(({ came, lived }) => came <= bill.day && bill.day <= came + lived)
          .filter(({ group, moves }) => {
            const made = moves.filter(({ day }) => day <= bill.day).sort((x, y) => x.day - y.day);
            return (made.at(-1)?.group ?? group) === bill.group;
          })
          .sort((x, y) => (x.animalId < y.animalId ? -1 : 1));
        expect(listExpenseMembers(draft.ranch, groupIds[bill.group]!, on(bill.day))).toHaveLength(
          members.length,
        );
        for (let cent = 0; members.length > 0 && cent < bill.amount; cent++)
          members[cent % members.length]!.owed++;
      }
      const costs = herd.map(
        ({ animalId }) => calculateAnimalCost(draft.ranch, draft.animal(animalId)).total ?? 0,
      );
      expect(costs).toEqual(herd.map(({ owed }) => owed));
      const subset = herd.filter(({ lived }) => lived % 3 > 0);
      const batch = calculateCosts(
        draft.ranch,
        subset.map(({ animalId }) => draft.animal(animalId)),
      );
      expect(batch.map(({ cost }) => cost.total ?? 0)).toEqual(subset.map(({ owed }) => owed));
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('asks before an expense for an empty group, and refuses one for two things at once', () => {
  const draft = createDraft({ today });
  const expense = {
    category: 'feed',
    date: today,
    amount: 1,
    groupId: draft.add('groups', { name: 'Bulls' }).id,
  } as const;
  expect(draft.run(saveExpense, expense).questions).toMatchObject([{ title: 'Bulls was empty on Oct 15' }]);
  expect(saveExpense(draft.ranch, { ...expense, animalId: draft.addAnimal('1') }).ok).toBe(false);
});

it('finds shipping day as the last occupied day of a sold group', () => {
  const draft = createDraft({ today });
  const groupId = draft.add('groups', { name: 'Stockers' }).id;
  const animalIds = [draft.addAnimal('1', { groupId })];
  draft.run(saveTrade, { kind: 'sale', date: '2026-09-30', animalIds, priceBasis: 'head', price: 1_00 });
  expect(findLastOccupiedDay(draft.ranch, groupId, today)).toBe('2026-09-30');
});

describe('a group expense on shipping day', () => {
  const date = '2026-09-30';

  /** Three stockers, of which the first `soldCount` are sold on `date`. */
  function createSoldGroup(soldCount: number) {
    const draft = createDraft({ today });
    const groupId = draft.add('groups', { name: 'Stockers' }).id;
    const animalIds = ['1', '2', '3'].map((tag) => draft.addAnimal(tag, { groupId })).sort();
    const soldIds = animalIds.slice(0, soldCount);
    draft.run(saveTrade, { kind: 'sale', date, animalIds: soldIds, priceBasis: 'head', price: 1_00 });
    const expense = { category: 'other', date, groupId, amount: 100_00 } as const;
    const getCosts = () => animalIds.map((id) => calculateAnimalCost(draft.ranch, draft.animal(id)).total);
    return { draft, soldIds, expense, getCosts };
  }

  it.each([2, 3])('is shared by all three head when %i are sold', (soldCount) => {
    const { draft, expense, getCosts } = createSoldGroup(soldCount);
    draft.run(saveExpense, expense);
    expect(getCosts()).toEqual([33_34, 33_33, 33_33]);
  });

  it('does not report the sold group as empty', () => {
    const { draft, expense } = createSoldGroup(3);
    expect(draft.run(saveExpense, expense).questions).toEqual([]);
  });

  it('excludes the sold animals when it is dated one day later', () => {
    const { draft, expense, getCosts } = createSoldGroup(2);
    draft.run(saveExpense, { ...expense, date: addDays(date, 1) });
    expect(getCosts()).toEqual([undefined, undefined, 100_00]);
  });

  it('counts an animal that was moved and sold that day in its new group only', () => {
    const { draft, soldIds, expense, getCosts } = createSoldGroup(1);
    const groupId = draft.add('groups', { name: 'Sale pen' }).id;
    draft.add('events', { animalId: soldIds[0]!, type: 'move', date, groupId });
    draft.run(saveExpense, expense);
    draft.run(saveExpense, { ...expense, groupId, amount: 7_00 });
    expect(getCosts()).toEqual([7_00, 50_00, 50_00]);
  });
});
