import { addDays, isWithin, type Day, type DayRange } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Status } from '@/src/records/schemas/herd';

import { groupBy, memoOn, NONE, type Ranch } from '../core';
import { groupOn, statusOn, type Animal } from './animal';

const byStatus = memoOn((animals: readonly Animal[]) => groupBy(animals, (animal) => animal.status));
const byGroup = memoOn((animals: readonly Animal[]) => groupBy(animals, (animal) => animal.groupId));

/** In tag order. */
export function animalsWith(ranch: Ranch, status: Status): readonly Animal[] {
  return byStatus(ranch.animals()).get(status) ?? NONE;
}

/** The active animals of a group in tag order: now, or at the end of an earlier day. */
export function groupMembers(ranch: Ranch, groupId: Id, day?: Day): readonly Animal[] {
  if (!day || day >= ranch.today) return byGroup(animalsWith(ranch, 'active')).get(groupId) ?? NONE;
  return ranch
    .animals()
    .filter((animal) => statusOn(animal, day) === 'active' && groupOn(animal, day) === groupId);
}

export type Reconciliation = Record<
  'opening' | 'born' | 'purchased' | 'found' | 'sold' | 'dead' | 'culled' | 'missing' | 'closing',
  number
>;

/** Opening + born + purchased + found − sold − dead − culled − missing = closing. */
export function reconcile(animals: readonly Animal[], range: DayRange): Reconciliation {
  const count = {
    opening: 0,
    born: 0,
    purchased: 0,
    found: 0,
    sold: 0,
    dead: 0,
    culled: 0,
    missing: 0,
    closing: 0,
  };
  const eve = addDays(range.from, -1);
  for (const animal of animals) {
    const { enteredOn, record } = animal;
    if (statusOn(animal, eve) === 'active') count.opening++;
    if (statusOn(animal, range.to) === 'active') count.closing++;
    if (!record.status && enteredOn && isWithin(enteredOn, range)) count[record.origin]++;
    for (const { date, from, to } of animal.statusShifts) {
      if (!isWithin(date, range)) continue;
      if (to === 'active') count.found++;
      else if (from === 'active' && to !== 'reference') count[to]++;
    }
  }
  return count;
}
