import type { Fields } from '@/src/records/kinds';
import { LB_PER_KG } from '@/src/records/measures';
import { roundTo } from '@/src/records/numbers';
import type { PriceBasis } from '@/src/records/schemas/money';

type Stored = Fields<'transactions'>;

/** What was agreed, as far as it is filled in. */
export type Terms = Pick<Stored, 'kind' | 'priceBasis'> &
  Partial<Pick<Stored, 'head' | 'totalWeightKg' | 'shrinkPercent' | 'price' | 'deductions'>>;

export interface Settlement {
  gross: number;
  net: number;
}

export function isByWeight(basis: PriceBasis): boolean {
  return basis !== 'head' && basis !== 'total';
}

function lessShrink(weight: number, { shrinkPercent = 0 }: Terms): number {
  return (weight * (100 - shrinkPercent)) / 100;
}

/** The weight that is paid for. */
export function payWeightKg(terms: Terms): number | undefined {
  return terms.totalWeightKg && lessShrink(terms.totalWeightKg, terms);
}

/** What the scale showed for each head, before shrink. */
export function averageWeightKg({ totalWeightKg, head }: Partial<Terms>): number | undefined {
  return totalWeightKg && head ? roundTo(totalWeightKg / head, 7) : undefined;
}

function unitsPaidFor(terms: Terms): number {
  const { priceBasis, head = NaN, totalWeightKg = NaN } = terms;
  // The pounds as they were typed: a stray digit from metric storage could tip a half cent.
  const pounds = lessShrink(roundTo(totalWeightKg * LB_PER_KG, 5), terms);
  return { total: 1, head, lb: pounds, cwt: pounds / 100, kg: lessShrink(totalWeightKg, terms) }[priceBasis];
}

/** In minor units, rounded once. Undefined until the terms say enough. */
export function settle(terms: Terms): Settlement | undefined {
  const { kind, price = NaN, deductions = 0 } = terms;
  const gross = roundTo(price * unitsPaidFor(terms));
  const net = kind === 'sale' ? gross - deductions : gross + deductions;
  return Number.isFinite(net) ? { gross, net } : undefined;
}
