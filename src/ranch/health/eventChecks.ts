import { addDays, formatDay, formatNearDay, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { event as eventSchema } from '@/src/records/schemas/health';

import { GESTATION_DAYS } from '../breeding/gestation';
import { groupBy, type Question, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { canBeSire } from '../herd/family';
import { callName, nameList } from '../herd/words';
import { weightProblem } from '../herd/weights';
import type { EventDetails } from './buildEvent';
import { isExpired, isSameProduct } from './doses';
import { EVENT_KINDS, leftOutBecause } from './eventTypes';
import { expectsRepeat } from './followUps';
import { isAdult, isUndatedAdult } from './maturity';
import { labelProblems } from './products';
import { clearDay } from './withdrawal';

export type Findings = Record<string, string | false | undefined>;

/** How far past her term a female can be. */
export const OVERDUE_DAYS = 30;

export interface EligibilityPartition {
  animals: Animal[];
  /** "641, 652 (steer); 7 (bull)". */
  leftOut: string | undefined;
}

/** Separates the animals that an event applies to from those it can't. */
export function partitionByEligibility(
  ranch: Ranch,
  chosen: readonly Animal[],
  { type, date }: EventDetails,
): EligibilityPartition {
  // Sex alone implies an adult only beside young stock: calves are often bulk-added with the default sex.
  const hasYoungToWean =
    type === 'weaning' &&
    chosen.some((animal) => !isUndatedAdult(ranch, animal) && !leftOutBecause(type, animal, date));
  const byReason = groupBy(
    chosen,
    (animal) =>
      leftOutBecause(type, animal, date) ??
      (hasYoungToWean && isUndatedAdult(ranch, animal) ? 'grown' : undefined),
  );
  const named = [...byReason].flatMap(([reason, some]) =>
    reason ? `${nameList(some, 12)} (${reason})` : [],
  );
  return { animals: byReason.get(undefined) ?? [], leftOut: named.join('; ') || undefined };
}

function daysBredProblem(animals: readonly Animal[], daysBred: number | undefined): string | false {
  const term = Math.min(...animals.map(({ species }) => GESTATION_DAYS[species] ?? Infinity));
  return !!daysBred && daysBred > term + OVERDUE_DAYS && `A full term is ${term} days. Check the number.`;
}

function sireProblem(
  ranch: Ranch,
  animals: readonly Animal[],
  { sireId, date }: EventDetails,
): string | false {
  const sire = ranch.animal(sireId);
  if (!sire) return false;
  if (!canBeSire(sire)) return `${callName(sire)} can't be a sire. Choose a male.`;
  if ((sire.record.birthDate ?? '') > date) return `${callName(sire)} was not born yet.`;
  return animals.some(({ species }) => species !== sire.species) && `${callName(sire)} is another species.`;
}

function temperatureProblem({ measures }: Ranch, temperatureC: number | undefined): string | false {
  const { minValue, maxValue } = eventSchema.shape.temperatureC.unwrap();
  if (temperatureC === undefined || minValue === null || maxValue === null) return false;
  const { figure, format } = measures.temperature;
  const isOutside = temperatureC < minValue || temperatureC > maxValue;
  return isOutside && `Enter ${figure(minValue)} to ${format(maxValue)}.`;
}

/** What is wrong with the values that every animal of a save shares. */
export function detailProblems(ranch: Ranch, animals: readonly Animal[], details: EventDetails): Findings {
  const { type, date, dueDate, dosePerKg } = details;
  const problems: Findings = {
    ...labelProblems(details),
    dosePerKg: dosePerKg !== undefined && weightProblem(ranch, dosePerKg),
    dueDate: !!dueDate && dueDate < date && `Pick ${formatDay(date, ranch.today)} or later.`,
    daysBred: daysBredProblem(animals, details.daysBred),
    sireId: sireProblem(ranch, animals, details),
    temperatureC: temperatureProblem(ranch, details.temperatureC),
  };
  for (const { name, required } of EVENT_KINDS[type].fields ?? []) {
    if (required && !String(details[name] ?? '').trim()) problems[name] = required;
  }
  return problems;
}

/** The animal's last dose of the same product, if this one comes before the next is due. */
function doseTooRecent(ranch: Ranch, animal: Animal, details: EventDetails): Saved<'events'> | undefined {
  const { date } = details;
  const last = ranch.events(animal).findLast((event) => event.date <= date && isSameProduct(event, details));
  return last && date < nextAllowed(last) ? last : undefined;
}

function nextAllowed(dose: Saved<'events'>): Day {
  return (
    (expectsRepeat(dose) || !dose.repeatDays ? dose.dueDate : undefined) ??
    addDays(dose.date, dose.repeatDays ?? 1)
  );
}

/** "641 had Oxytetracycline on Mar 1. The next dose is due Mar 4." */
export function earlyRepeat(
  ranch: Ranch,
  animals: readonly Animal[],
  details: EventDetails,
): string | undefined {
  if (!details.product) return undefined;
  const early = animals.filter((animal) => doseTooRecent(ranch, animal, details));
  const last = early[0] && doseTooRecent(ranch, early[0], details);
  if (!last) return undefined;
  const { today } = ranch;
  const when =
    last.date >= addDays(today, -1)
      ? formatNearDay(last.date, today).toLowerCase()
      : `on ${formatDay(last.date, today)}`;
  const next = last.dueDate ? ` The next dose is due ${formatDay(last.dueDate, today)}.` : '';
  return `${nameList(early)} already had ${last.product} ${when}.${next}`;
}

export function expiredLot({ today }: Ranch, details: EventDetails): string | undefined {
  const { lot, lotExpiry, date } = details;
  if (!lotExpiry || !isExpired(details, date)) return undefined;
  return `${lot ? `Lot ${lot}` : 'This lot'} expired on ${formatDay(lotExpiry, today)}.`;
}

/** A dose entered late can reach past a sale that is already made. */
export function shippedTooSoon(animals: readonly Animal[], details: EventDetails): Question | false {
  const { date, withdrawalDays } = details;
  const clearOn = clearDay({ date, withdrawalDays }) ?? date;
  const shipped = animals.filter(({ statusShifts }) =>
    statusShifts.some(
      (shift) => ['sold', 'culled'].includes(shift.to) && shift.date >= date && shift.date < clearOn,
    ),
  );
  return (
    shipped.length > 0 && {
      title: 'Shipped inside this withdrawal',
      message: `${nameList(shipped)} left before ${formatDay(clearOn)}, when this dose clears. Tell the buyer.`,
      confirm: 'Save',
      danger: true,
    }
  );
}

/** Selecting a group for castration also selects any herd bull that runs with it. */
export function getCastrationQuestion(
  ranch: Ranch,
  animals: readonly Animal[],
  { type, date }: EventDetails,
): Question | false {
  const adults =
    type === 'castration'
      ? animals.filter((animal) => isAdult(animal, date) || isUndatedAdult(ranch, animal))
      : [];
  return (
    adults.length > 0 && {
      title: `Castrate ${nameList(adults)}?`,
      message: `${adults.length === 1 ? 'He is' : 'They are'} full grown.`,
      confirm: 'Save anyway',
    }
  );
}

export function doseQuestions(
  ranch: Ranch,
  animals: readonly Animal[],
  details: EventDetails,
): (Question | false)[] {
  const early = earlyRepeat(ranch, animals, details);
  const expired = expiredLot(ranch, details);
  return [
    !!early && { title: 'Repeat it early?', message: early, confirm: 'Save anyway' },
    !!expired && { title: 'Expired lot', message: expired, confirm: 'Save anyway' },
    shippedTooSoon(animals, details),
  ];
}
