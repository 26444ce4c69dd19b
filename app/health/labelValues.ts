import type { Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { ROUTE_WORDS, type ProductDetails } from '@/src/ranch/health/doses';
import type { Route } from '@/src/records/schemas/health';

/** What is typed from a label, in a product's form and in an event's. */
export interface LabelValues {
  dose: string;
  doseUnit: string;
  dosePerKg: string;
  route: Route | '';
  withdrawalDays: string;
  doseCount: string;
  repeatDays: string;
}

type Label = Pick<ProductDetails, keyof LabelValues>;

export const ROUTE_OPTIONS = Object.entries(ROUTE_WORDS).map(
  ([value, label]) => ({ value, label }) as Option<Route>,
);

export function labelValues({ measures: { number, weight } }: Ranch, label: Label = {}): LabelValues {
  return {
    dose: number.typed(label.dose),
    doseUnit: label.doseUnit ?? (label.dose ? '' : 'mL'),
    dosePerKg: weight.typed(label.dosePerKg),
    route: label.route ?? '',
    withdrawalDays: number.typed(label.withdrawalDays),
    doseCount: number.typed(label.doseCount),
    repeatDays: number.typed(label.repeatDays),
  };
}

export function readLabel({ measures: { number, weight } }: Ranch, values: LabelValues): Label {
  return {
    dose: number.parse(values.dose),
    doseUnit: values.doseUnit,
    dosePerKg: weight.parse(values.dosePerKg),
    route: values.route || undefined,
    withdrawalDays: number.parse(values.withdrawalDays),
    doseCount: number.parse(values.doseCount),
    repeatDays: number.parse(values.repeatDays),
  };
}
