import { daysBetween, isWithin, type Day, type DayRange } from '@/src/records/days';

interface Weighing {
  date: Day;
  weightKg: number;
}

export interface Gain<Item extends Weighing = Weighing> {
  first: Item;
  last: Item;
  days: number;
  kgPerDay: number;
}

/** Of two weights on one day, the later entry counts. Takes and returns them oldest first. */
export function countedWeights<Item extends Weighing>(weights: readonly Item[], range?: DayRange): Item[] {
  return weights.filter(
    ({ date }, index) => weights[index + 1]?.date !== date && (!range || isWithin(date, range)),
  );
}

/** Average daily gain, which needs weights from two different days. */
export function dailyGain<Item extends Weighing>(
  weights: readonly Item[],
  range?: DayRange,
): Gain<Item> | undefined {
  const counted = countedWeights(weights, range);
  const first = counted[0];
  const last = counted.at(-1);
  if (!first || !last || first === last) return undefined;
  const days = daysBetween(first.date, last.date);
  return { first, last, days, kgPerDay: (last.weightKg - first.weightKg) / days };
}
