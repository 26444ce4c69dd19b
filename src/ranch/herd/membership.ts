import { addDays, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { countPrefix } from '../core/lists';
import { memoOn } from '../core/memo';
import { groupOn, statusOn, type Animal } from './animal';
import type { HerdReader } from './herdIndex';

/** A period in which an animal shares a group's expenses, up to but not including `until`. */
export interface MembershipStay {
  groupId: Id;
  from: Day;
  until: Day;
}

const BEFORE_ANY_DAY = '0';
const AFTER_ANY_DAY = '9';

/**
 * The one group whose expenses the animal shares on `day`: its last group that day, if it was active for any
 * part of the day. So the day of a sale or a death counts, and the day of a move counts for the new group only.
 */
export function getExpenseGroupId(animal: Animal, day: Day): Id | undefined {
  const wasActive =
    statusOn(animal, day) === 'active' ||
    animal.statusShifts.some(({ date, from }) => date === day && from === 'active');
  return wasActive ? groupOn(animal, day) : undefined;
}

export const getMembershipStays = memoOn((animal: Animal): MembershipStay[] => {
  const changeDays = [animal.enteredOn ?? BEFORE_ANY_DAY];
  for (const { date } of animal.groupShifts) changeDays.push(date);
  for (const { date, from } of animal.statusShifts) {
    changeDays.push(from === 'active' ? addDays(date, 1) : date);
  }
  const stays: MembershipStay[] = [];
  changeDays.sort().forEach((from, index) => {
    const groupId = getExpenseGroupId(animal, from);
    if (groupId) stays.push({ groupId, from, until: changeDays[index + 1] ?? AFTER_ANY_DAY });
  });
  return stays;
});

/** The animals whose stay in a group has one day as its `from` or its `until`. Both lists are sorted. */
export interface MembershipChange {
  joinedIds: Id[];
  leftIds: Id[];
}

function insertId(sortedIds: Id[], id: Id): void {
  const index = countPrefix(sortedIds, (otherId) => otherId < id);
  sortedIds.splice(index, 0, id);
}

function removeId(sortedIds: Id[], id: Id): void {
  const index = countPrefix(sortedIds, (otherId) => otherId < id);
  sortedIds.splice(index, 1);
}

/** Indexes stays by group and day, so that a past head count needs no pass over the herd. */
export class MembershipIndex {
  private readonly changesByGroup = new Map<Id, Map<Day, MembershipChange>>();
  private readonly indexedAnimals = new Map<Id, Animal>();
  private readonly staleIds = new Set<Id>();

  constructor(private readonly herd: HerdReader) {}

  invalidate(animalId: Id): void {
    this.staleIds.add(animalId);
  }

  /** Reindexes up to `limit` invalidated animals. Returns whether any are left. */
  refresh(limit = Infinity): boolean {
    // The herd derives changed animals lazily, and invalidates them only then.
    this.herd.animals();
    let refreshedCount = 0;
    for (const id of this.staleIds) {
      if (refreshedCount++ === limit) break;
      this.staleIds.delete(id);
      const previousAnimal = this.indexedAnimals.get(id);
      if (previousAnimal) this.updateChanges(previousAnimal, removeId);
      this.indexedAnimals.delete(id);
      const animal = this.herd.animal(id);
      // A merged id resolves to the kept animal, which is indexed under its own id.
      if (animal?.id !== id) continue;
      this.updateChanges(animal, insertId);
      this.indexedAnimals.set(id, animal);
    }
    return this.staleIds.size > 0;
  }

  getChanges(groupId: Id): ReadonlyMap<Day, MembershipChange> {
    this.refresh();
    return this.changesByGroup.get(groupId) ?? new Map();
  }

  private updateChanges(animal: Animal, updateIds: typeof insertId): void {
    for (const { groupId, from, until } of getMembershipStays(animal)) {
      if (from === until) continue;
      updateIds(this.getOrCreateChange(groupId, from).joinedIds, animal.id);
      if (until !== AFTER_ANY_DAY) updateIds(this.getOrCreateChange(groupId, until).leftIds, animal.id);
    }
  }

  private getOrCreateChange(groupId: Id, day: Day): MembershipChange {
    const changes = this.changesByGroup.get(groupId) ?? new Map<Day, MembershipChange>();
    const change = changes.get(day) ?? { joinedIds: [], leftIds: [] };
    this.changesByGroup.set(groupId, changes.set(day, change));
    return change;
  }
}
