import { daysBetween, formatDay, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Fields } from '@/src/records/kinds';
import { roundTo } from '@/src/records/numbers';
import type { Route } from '@/src/records/schemas/health';
import { fold } from '@/src/records/text';

import { findLatest, memoOn, type Ranch } from '../core';
import type { Animal } from '../herd/animal';

/** A weight older than this is no ground for a dose. */
export const WEIGHT_KEEPS_DAYS = 30;

/** The commonest first. */
export const ROUTE_WORDS: Record<Route, string> = {
  sq: 'SQ',
  im: 'IM',
  oral: 'Oral',
  nasal: 'Nasal',
  pourOn: 'Pour-on',
  iv: 'IV',
  other: 'Other',
};

/** With `dosePerKg`, `dose` is given for each so many kilograms. */
export type Dosing = Pick<Fields<'products'>, 'dose' | 'doseUnit' | 'dosePerKg' | 'unitPrice'>;

type Named = Pick<Fields<'events'>, 'product' | 'productId'>;

/** What choosing a product fills in. */
export type ProductDetails = Dosing &
  Named &
  Pick<Fields<'events'>, 'route' | 'withdrawalDays' | 'doseCount' | 'repeatDays' | 'lot' | 'lotExpiry'>;

const findLatestEvent = memoOn((events: readonly Saved<'events'>[]) =>
  events.length === 0 ? undefined : findLatest(events),
);

export function latestUse(ranch: Ranch, product: Saved<'products'>): Saved<'events'> | undefined {
  return findLatestEvent(ranch.where('events', 'productId', product.id));
}

export function labelDetails(product: Saved<'products'>): ProductDetails {
  const { dose, doseUnit, dosePerKg, unitPrice, route, withdrawalDays, doseCount, repeatDays } = product;
  const label = { dose, doseUnit, dosePerKg, unitPrice, route, withdrawalDays, doseCount, repeatDays };
  return { product: product.name, productId: product.id, ...label };
}

/** The label's values, with the lot and expiry of its latest use. That reads every use, so ask once. */
export function productDetails(ranch: Ranch, product: Saved<'products'>): ProductDetails {
  const { lot, lotExpiry } = latestUse(ranch, product) ?? {};
  return { ...labelDetails(product), lot, lotExpiry };
}

/** By name too, since two phones can each add the same product, and an import names only that. */
export function isSameProduct(a: Named, b: Named): boolean {
  if (!a.product || !b.product) return false;
  return (!!a.productId && a.productId === b.productId) || fold(a.product) === fold(b.product);
}

/** Whether a date can be counted on from this. A form works its dates out from whatever is being typed. */
export function isDayCount(days: number | undefined): days is number {
  return days !== undefined && Number.isInteger(days) && days > 0 && days < 10_000;
}

export function isExpired({ lotExpiry }: { lotExpiry?: Day }, day: Day): boolean {
  return !!lotExpiry && lotExpiry < day;
}

export interface DosingWeight {
  weightKg: number;
  date: Day;
  estimated: boolean;
  /** Typed just now, and not yet on record. */
  isNew?: boolean;
}

/** The latest weight in the 30 days up to that day, or else an estimate made for a dose in them. */
function recentWeight(ranch: Ranch, animal: Animal, day: Day): DosingWeight | undefined {
  const isRecent = ({ date }: { date: Day }): boolean => daysBetween(date, day) <= WEIGHT_KEEPS_DAYS;
  const weighed = ranch.weights(animal).findLast(({ date }) => date <= day);
  if (weighed && isRecent(weighed)) {
    return { weightKg: weighed.weightKg, date: weighed.date, estimated: weighed.method === 'estimate' };
  }
  const dosed = ranch.events(animal).findLast(({ date, estimateKg }) => estimateKg && date <= day);
  if (!dosed?.estimateKg || !isRecent(dosed)) return undefined;
  return { weightKg: dosed.estimateKg, date: dosed.date, estimated: true };
}

export interface Dose {
  dose?: number;
  /** In minor units. */
  cost?: number;
  /** What a dose by weight was worked out from. */
  weight?: DosingWeight;
  /** The dose goes by weight, and there is no recent one. */
  needsWeight: boolean;
}

/** One animal's dose and its cost. `weightKg` is a weight taken or guessed just now. */
export function doseFor(ranch: Ranch, animal: Animal, dosing: Dosing, day: Day, weightKg?: number): Dose {
  const { dose, dosePerKg, unitPrice } = dosing;
  if (!dose || !dosePerKg) return { dose, cost: doseCost(dose, unitPrice), needsWeight: false };
  const weight = weightKg
    ? { weightKg, date: day, estimated: false, isNew: true }
    : recentWeight(ranch, animal, day);
  if (!weight) return { needsWeight: true };
  // Both weights were rounded for storage, which could tip a dose that falls exactly on a half.
  const exact = roundTo((dose * weight.weightKg) / dosePerKg, 5);
  const drawn = roundTo(exact, exact < 1 ? 2 : 1) || exact;
  return { dose: drawn, cost: doseCost(drawn, unitPrice), weight, needsWeight: false };
}

export function doseCost(dose: number | undefined, unitPrice: number | undefined): number | undefined {
  return dose && unitPrice !== undefined ? roundTo(dose * unitPrice) : undefined;
}

/** "2 mL", or "1 mL per 22 lb". */
export function doseText({ measures }: Ranch, { dose, doseUnit, dosePerKg }: Dosing): string | undefined {
  if (dose === undefined) return undefined;
  const amount = `${measures.number.figure(dose)} ${doseUnit ?? ''}`.trim();
  return dosePerKg ? `${amount} per ${measures.weight.format(dosePerKg)}` : amount;
}

/** "25.5 mL for 562 lb, weighed Oct 1". Undefined unless the dose goes by weight. */
export function doseWorking(
  ranch: Ranch,
  { dose, weight }: Dose,
  doseUnit: string | undefined,
): string | undefined {
  if (!weight) return undefined;
  const source = `, ${weight.estimated ? 'estimated' : 'weighed'} ${formatDay(weight.date, ranch.today)}`;
  return `${doseText(ranch, { dose, doseUnit })} for ${ranch.measures.weight.format(weight.weightKg)}${weight.isNew ? '' : source}`;
}
