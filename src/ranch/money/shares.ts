import { addDays, findLatestDay, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { sum } from '@/src/records/numbers';
import type { ExpenseCategory } from '@/src/records/schemas/money';
import { compareText } from '@/src/records/text';

import { countPrefix, inOrder, memoizeByValue, memoOn, memoOnInputs, type Ranch } from '../core';
import { groupOn, statusOn, type Animal } from '../herd/animal';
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

export const getMembershipStays = memoOn((animal: Animal): Stay[] => {
  const changeDays = [animal.enteredOn ?? BEFORE_ANY_DAY];
  for (const { date } of animal.groupShifts) changeDays.push(date);
  for (const { date } of animal.statusShifts) changeDays.push(date);
  const stays: Stay[] = [];
  changeDays.sort().forEach((from, index) => {
    const groupId = statusOn(animal, from) === 'active' && groupOn(animal, from);
    if (groupId) stays.push({ groupId, from, until: changeDays[index + 1] ?? AFTER_ANY_DAY });
  });
  return stays;
});

function wasEverIn(animal: Animal, groupId: Id): boolean {
  return animal.groupId === groupId || animal.groupShifts.some(({ from }) => from === groupId);
}

/** The last day before `day` that ended with an active animal in the group. */
export function findLastOccupiedDay(ranch: Ranch, groupId: Id, day: Day): Day | undefined {
  const exitDays = ranch
    .animals()
    .filter((animal) => wasEverIn(animal, groupId))
    .flatMap(getMembershipStays)
    .filter((stay) => stay.groupId === groupId && stay.from < stay.until && stay.until <= day)
    .map(({ until }) => until);
  const lastExitDay = findLatestDay(exitDays);
  return lastExitDay && addDays(lastExitDay, -1);
}

/** A half-open range of indexes into a group's expenses, which are sorted by date. */
interface ExpenseSpan {
  start: number;
  end: number;
}

/** Adds 1 over `span` to a difference array. */
function addSpan(differences: Int32Array, { start, end }: ExpenseSpan): void {
  differences[start] = (differences[start] ?? 0) + 1;
  differences[end] = (differences[end] ?? 0) - 1;
}

/** Amounts in minor units. A category with no expense is absent. */
export type CategoryAmounts = Partial<Record<ExpenseCategory, number>>;

/** Adds one group's expenses to `shares` in one pass over the herd. Odd cents go to the lowest ids. */
function addGroupShares(ranch: Ranch, groupId: Id, shares: Map<Animal, CategoryAmounts>): void {
  const expenses = inOrder(ranch.where('expenses', 'groupId', groupId));
  if (expenses.length === 0) return;
  // Thousands of stays begin and end on the same few days.
  const getExpenseIndex = memoizeByValue((day: Day) => countPrefix(expenses, ({ date }) => date < day));
  const getSpan = ({ from, until }: Stay): ExpenseSpan => ({
    start: getExpenseIndex(from),
    end: getExpenseIndex(until),
  });
  // `precedingSpans` holds the spans of the members from the previous target's id up to this one's.
  const targets = [...shares]
    .filter(([animal]) => wasEverIn(animal, groupId))
    .map(([animal, amounts]) => ({ animal, amounts, precedingSpans: [] as ExpenseSpan[] }))
    .sort((a, b) => compareText(a.animal.id, b.animal.id));

  const headCountDifferences = new Int32Array(expenses.length + 1);
  for (const member of ranch.animals()) {
    if (!wasEverIn(member, groupId)) continue;
    const nextTarget = targets[countPrefix(targets, ({ animal }) => animal.id <= member.id)];
    for (const stay of getMembershipStays(member)) {
      if (stay.groupId !== groupId) continue;
      const span = getSpan(stay);
      addSpan(headCountDifferences, span);
      nextTarget?.precedingSpans.push(span);
    }
  }

  const shareIndexDifferences = new Int32Array(expenses.length + 1);
  for (const { animal, amounts, precedingSpans } of targets) {
    for (const span of precedingSpans) addSpan(shareIndexDifferences, span);
    const spans = getMembershipStays(animal)
      .filter((stay) => stay.groupId === groupId)
      .map(getSpan);
    let headCount = 0;
    let shareIndex = 0;
    expenses.forEach(({ category, amount }, index) => {
      headCount += headCountDifferences[index] ?? 0;
      shareIndex += shareIndexDifferences[index] ?? 0;
      if (spans.some(({ start, end }) => start <= index && index < end)) {
        amounts[category] = (amounts[category] ?? 0) + shareOf(amount, headCount, shareIndex);
      }
    });
  }
}

/** Each animal's share of the expenses of the groups that it was active in on the expense's date. */
export function calculateGroupShares(ranch: Ranch, animals: readonly Animal[]): Map<Animal, CategoryAmounts> {
  const shares = new Map<Animal, CategoryAmounts>(animals.map((animal) => [animal, {}]));
  const groupIds = new Set(animals.flatMap(getMembershipStays).map((stay) => stay.groupId));
  for (const groupId of groupIds) addGroupShares(ranch, groupId, shares);
  return shares;
}

const getShareCache = memoOnInputs(
  (ranch: Ranch) => [ranch.animals(), ranch.all('expenses')],
  (ranch) => memoOn((animal: Animal) => calculateGroupShares(ranch, [animal]).get(animal)),
);

/** `calculateGroupShares` for one animal, cached until an animal or an expense changes. */
export function getGroupShares(ranch: Ranch, animal: Animal): CategoryAmounts | undefined {
  return getShareCache(ranch)(animal);
}
