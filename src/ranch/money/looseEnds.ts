import { addDays } from '@/src/records/days';

import { groupBy, inOrder, memoOn, memoOnInputs, type Ranch } from '../core';
import { holdStop, type HoldStop } from '../health/withdrawal';
import type { Animal } from '../herd/animal';
import { animalsOf } from '../herd/checks';
import { animalsWith } from '../herd/counts';
import { tradesOf, type Trade } from './trades';

/** The owner's own entries stop asking after this long, since an old herd's prices may never be entered. */
const OWN_REMINDER_DAYS = 30;
/** How far back sales are checked against doses that other phones sent late. */
const LATE_DOSE_DAYS = 365;

const purchased = memoOn((animals: readonly Animal[]) =>
  animals.filter(({ record }) => record.origin === 'purchased' && !record.status),
);

/** Purchased animals with no price on record, in lots by the day that they came. */
export const unpricedLots = memoOnInputs(
  (ranch: Ranch) => [ranch.animals(), ranch.all('transactions'), ranch.today],
  (ranch): Animal[][] => {
    const since = addDays(ranch.today, -OWN_REMINDER_DAYS);
    const unpriced = purchased(ranch.animals())
      .filter(({ record, enteredOn = '' }) => record.createdBy !== ranch.userId || enteredOn >= since)
      .filter((animal) => tradesOf(ranch, animal, 'purchase').length === 0);
    return [...groupBy(unpriced, ({ enteredOn, record }) => `${enteredOn} ${record.batchId}`).values()];
  },
);

export interface DoubleSale {
  /** The later of the sales. */
  sale: Trade;
  animals: Animal[];
}

/** Two phones can each sell an animal while apart. */
export const doubleSales = memoOnInputs(
  (ranch: Ranch) => [ranch.all('transactions'), ranch.all('merges')],
  (ranch): DoubleSale[] => {
    const sold = new Set<Animal>();
    return inOrder(ranch.all('transactions')).flatMap((sale) => {
      if (sale.kind !== 'sale') return [];
      const load = animalsOf(ranch, sale.animalIds);
      const animals = load.filter((animal) => sold.has(animal));
      for (const animal of load) sold.add(animal);
      return animals.length > 0 ? { sale, animals } : [];
    });
  },
);

/** Sales with an animal that was on hold that day, for which the owner has given no reason. */
export function salesInWithdrawal(ranch: Ranch): { sale: Trade; stop: HoldStop }[] {
  const since = addDays(ranch.today, -LATE_DOSE_DAYS);
  return ranch.all('transactions').flatMap((sale) => {
    if (sale.kind !== 'sale' || sale.date < since) return [];
    const excused = new Set(sale.heldIds);
    const unexcused = sale.animalIds.filter((id) => !excused.has(id));
    const stop = holdStop(ranch, animalsOf(ranch, unexcused), sale.date);
    return stop ? { sale, stop } : [];
  });
}

/** Sales that list an animal whose earlier death synced, or was entered, after the sale was saved. */
export const findSalesOfDeadAnimals = memoOnInputs(
  (ranch: Ranch) => [ranch.animals(), ranch.all('transactions')],
  (ranch): { sale: Trade; animals: Animal[] }[] => {
    const deadBySale = groupBy(animalsWith(ranch, 'dead'), (animal) => tradesOf(ranch, animal, 'sale')[0]);
    return [...deadBySale].flatMap(([sale, animals]) => (sale ? { sale, animals } : []));
  },
);
