import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { sum } from '@/src/records/numbers';

import { inOrder, memoOn, type Ranch } from '../core';
import { groupOn, statusOn, type Animal } from '../herd/animal';
import type { Expense } from './expenses';
import type { Trade } from './trades';

/** One of `count` even shares. The first places take the odd cents, so that the shares add up. */
export function shareOf(amount: number, count: number, place: number): number {
  const odd = amount % count;
  return (amount - odd) / count + (place < odd ? 1 : 0);
}

/** Amount ÷ head. With more animals linked than head, it is split over those, to stay within the whole. */
export function tradeShare({ amount, head, animalIds }: Trade, animal: Animal): number {
  const places = animal.ids.map((id) => animalIds.indexOf(id)).filter((place) => place >= 0);
  return sum(places.map((place) => shareOf(amount, Math.max(head, animalIds.length), place)));
}

/** A spell as an active member of a group, up to but not including `until`. */
interface Stay {
  groupId: Id;
  from: Day;
  until: Day;
}

const BEFORE_ANY_DAY = '0';
const AFTER_ANY_DAY = '9';

const staysOf = memoOn((animal: Animal): Stay[] => {
  const turns = [animal.enteredOn ?? BEFORE_ANY_DAY];
  for (const { date } of animal.groupShifts) turns.push(date);
  for (const { date } of animal.statusShifts) turns.push(date);
  const stays: Stay[] = [];
  turns.sort().forEach((from, index) => {
    const groupId = statusOn(animal, from) === 'active' && groupOn(animal, from);
    if (groupId) stays.push({ groupId, from, until: turns[index + 1] ?? AFTER_ANY_DAY });
  });
  return stays;
});

function wasEverIn(animal: Animal, groupId: Id): boolean {
  return animal.groupId === groupId || animal.groupShifts.some(({ from }) => from === groupId);
}

/** The index of the first expense on or after that day. */
function firstFrom(expenses: readonly Expense[], day: Day): number {
  let low = 0;
  for (let high = expenses.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((expenses[middle] as Expense).date < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface GroupShare {
  expense: Expense;
  amount: number;
}

/** One pass over the herd serves every expense: a count for each would take seconds on an old cow. */
function sharesIn(ranch: Ranch, animal: Animal, groupId: Id): GroupShare[] {
  const expenses = inOrder(ranch.where('expenses', 'groupId', groupId)).filter(
    ({ date }) => statusOn(animal, date) === 'active' && groupOn(animal, date) === groupId,
  );
  if (expenses.length === 0) return [];
  // By how many the group, and those placed ahead of this animal, changed since the expense before.
  const steps = expenses.map((expense) => ({ expense, head: 0, ahead: 0 }));
  const count = (day: Day, change: number, isAhead: boolean): void => {
    const step = steps[firstFrom(expenses, day)];
    if (!step) return;
    step.head += change;
    if (isAhead) step.ahead += change;
  };
  for (const other of ranch.animals()) {
    if (!wasEverIn(other, groupId)) continue;
    for (const stay of staysOf(other)) {
      if (stay.groupId !== groupId) continue;
      count(stay.from, 1, other.id < animal.id);
      count(stay.until, -1, other.id < animal.id);
    }
  }
  let head = 0;
  let place = 0;
  return steps.map((step) => {
    head += step.head;
    place += step.ahead;
    return { expense: step.expense, amount: shareOf(step.expense.amount, head, place) };
  });
}

/** The animal's part of each expense for a group that it was active in on the expense's date. */
export function groupShares(ranch: Ranch, animal: Animal): GroupShare[] {
  const groupIds = new Set(staysOf(animal).map((stay) => stay.groupId));
  return [...groupIds].flatMap((groupId) => sharesIn(ranch, animal, groupId));
}
