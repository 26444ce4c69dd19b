import { addDays, findLatestDay, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { sum } from '@/src/records/numbers';
import type { ExpenseCategory } from '@/src/records/schemas/money';
import { compareText } from '@/src/records/text';

import { countPrefix, inOrder, memoOn, memoOnInputs, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { getExpenseGroupId, getMembershipStays, type MembershipStay } from '../herd/membership';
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

/** The animals that share a group's expense dated `day`. */
export function listExpenseMembers(ranch: Ranch, groupId: Id, day: Day): Animal[] {
  return ranch.animals().filter((animal) => getExpenseGroupId(animal, day) === groupId);
}

/** For a group that is empty on `day`, the latest earlier day on which an animal shared its expenses. */
export function findLastOccupiedDay(ranch: Ranch, groupId: Id, day: Day): Day | undefined {
  const exitDays = [...ranch.getMembershipChanges(groupId)]
    .filter(([date, { leftIds }]) => date <= day && leftIds.length > 0)
    .map(([date]) => date);
  const lastExitDay = findLatestDay(exitDays);
  return lastExitDay && addDays(lastExitDay, -1);
}

/** A change in a count of members, from this index of a group's date-sorted expenses onward. */
interface CountDelta {
  expenseIndex: number;
  delta: number;
}

function applyDelta(differences: Int32Array, { expenseIndex, delta }: CountDelta): void {
  differences[expenseIndex] = (differences[expenseIndex] ?? 0) + delta;
}

/** Amounts in minor units. A category with no expense is absent. */
export type CategoryAmounts = Partial<Record<ExpenseCategory, number>>;

/** An animal whose shares are being calculated. */
interface Target {
  id: Id;
  stays: MembershipStay[];
  amounts: CategoryAmounts;
  /** Counts the members with an id from the previous target's up to, but not including, this one's. */
  precedingDeltas: CountDelta[];
}

/** Counts each of `sortedIds` toward the first target that has a higher id. */
function distributeDelta(
  sortedIds: readonly Id[],
  targets: readonly Target[],
  { expenseIndex, delta }: CountDelta,
): void {
  let start = 0;
  while (start < sortedIds.length) {
    const firstId = sortedIds[start] as Id;
    const target = targets[countPrefix(targets, ({ id }) => id <= firstId)];
    if (!target) return;
    const end = countPrefix(sortedIds, (id) => id < target.id);
    target.precedingDeltas.push({ expenseIndex, delta: delta * (end - start) });
    start = end;
  }
}

/** Adds one group's expenses to `shares`. Odd cents go to the lowest ids. */
function addGroupShares(ranch: Ranch, groupId: Id, shares: Map<Animal, CategoryAmounts>): void {
  const expenses = inOrder(ranch.where('expenses', 'groupId', groupId));
  if (expenses.length === 0) return;
  const targets = Array.from(shares, ([animal, amounts]): Target => {
    const stays = getMembershipStays(animal).filter((stay) => stay.groupId === groupId);
    return { id: animal.id, stays, amounts, precedingDeltas: [] };
  })
    .filter(({ stays }) => stays.length > 0)
    .sort((a, b) => compareText(a.id, b.id));

  const headCountDifferences = new Int32Array(expenses.length + 1);
  ranch.getMembershipChanges(groupId).forEach(({ joinedIds, leftIds }, day) => {
    const expenseIndex = countPrefix(expenses, ({ date }) => date < day);
    applyDelta(headCountDifferences, { expenseIndex, delta: joinedIds.length - leftIds.length });
    distributeDelta(joinedIds, targets, { expenseIndex, delta: 1 });
    distributeDelta(leftIds, targets, { expenseIndex, delta: -1 });
  });

  const shareIndexDifferences = new Int32Array(expenses.length + 1);
  for (const { stays, amounts, precedingDeltas } of targets) {
    for (const delta of precedingDeltas) applyDelta(shareIndexDifferences, delta);
    let headCount = 0;
    let shareIndex = 0;
    expenses.forEach(({ category, amount, date }, index) => {
      headCount += headCountDifferences[index] ?? 0;
      shareIndex += shareIndexDifferences[index] ?? 0;
      if (stays.some(({ from, until }) => from <= date && date < until)) {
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
