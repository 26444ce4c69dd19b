import { daysBetween, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { mean } from '@/src/records/numbers';
import { compareText } from '@/src/records/text';

import type { Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { childrenBy } from '../herd/family';

/** How one pregnancy ended. */
export interface Calving {
  /** Undefined for a calf whose birth date is not known. */
  date: Day | undefined;
  /** Born alive, whatever became of them since. */
  calves: Animal[];
  /** Stillborn calves, or an abortion. */
  losses: Saved<'events'>[];
  /** Since her last calving. An abortion is not one, and a birth year alone gives no interval. */
  intervalDays: number | undefined;
}

/** Twins can be born, or found, on different days. */
export const SAME_CALVING_DAYS = 3;

export function isAbortion({ calves, losses }: Calving): boolean {
  return calves.length === 0 && losses.every((loss) => loss.result === 'abortion');
}

/** Oldest first. */
export function calvingsOf(ranch: Ranch, dam: Animal): Calving[] {
  const outcomes = [
    ...childrenBy(ranch, dam, 'damId')
      .sort((a, b) => compareText(a.keys.order, b.keys.order))
      .map((calf) => ({ date: calf.record.birthDate, calves: [calf], losses: [] })),
    ...ranch
      .events(dam)
      .filter((event) => event.type === 'calfLoss')
      .map((loss) => ({ date: loss.date, calves: [], losses: [loss] })),
  ].sort((a, b) => compareText(a.date ?? '', b.date ?? ''));

  const calvings: Calving[] = [];
  for (const outcome of outcomes) {
    const last = calvings.at(-1);
    if (last?.date && outcome.date && daysBetween(last.date, outcome.date) <= SAME_CALVING_DAYS) {
      last.calves.push(...outcome.calves);
      last.losses.push(...outcome.losses);
    } else calvings.push({ ...outcome, intervalDays: undefined });
  }

  let previous: Day | undefined;
  for (const calving of calvings) {
    if (isAbortion(calving)) continue;
    const date = calving.calves.some((calf) => calf.record.birthAccuracy === 'year')
      ? undefined
      : calving.date;
    if (previous && date) calving.intervalDays = daysBetween(previous, date);
    previous = date;
  }
  return calvings;
}

export function meanCalvingInterval(calvings: readonly Calving[]): number | undefined {
  return mean(calvings.flatMap(({ intervalDays }) => intervalDays ?? []));
}
