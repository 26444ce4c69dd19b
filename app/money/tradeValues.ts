import { inOrder, type Ranch } from '@/src/ranch/core';
import { animalsOf } from '@/src/ranch/herd/checks';
import type { NewTags } from '@/src/ranch/herd/retag';
import { averageWeightKg, isByWeight } from '@/src/ranch/money/price';
import type { TradeInput, TradeKind } from '@/src/ranch/money/trades';
import { arrivingOtherDays, suitsAverageWeight } from '@/src/ranch/money/tradeWrites';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { PriceBasis } from '@/src/records/schemas/money';

import type { Routes } from '../navigation/routes';

type Typed = 'head' | 'totalWeightKg' | 'averageWeight' | 'price' | 'shrinkPercent' | 'deductions';

export interface TradeValues extends Record<Typed | 'counterparty' | 'holdReason' | 'notes', string> {
  id: Id | undefined;
  kind: TradeKind;
  date: Day;
  animalIds: Id[];
  priceBasis: PriceBasis;
  /** Which of the two weights was typed last. The other follows from it. */
  typedWeight: 'total' | 'average';
  recordsWeights: boolean;
  setsArrival: boolean;
  newTags: NewTags;
}

export function startingTrade(ranch: Ranch, { id, kind, animalIds = [] }: Routes['TradeForm']): TradeValues {
  const { number, weight, money, unitPrice } = ranch.measures;
  const trade = ranch.get('transactions', id);
  const animals = animalsOf(ranch, trade?.animalIds ?? animalIds);
  const latest = inOrder(ranch.all('transactions')).findLast((other) => other.kind === kind);
  const arrival = kind === 'purchase' ? animals[0]?.record.arrivalDate : undefined;
  const date = trade?.date ?? arrival ?? ranch.today;
  return {
    id: trade?.id,
    kind: trade?.kind ?? kind,
    date,
    animalIds: animals.map((animal) => animal.id),
    counterparty: trade?.counterparty ?? '',
    head: number.typed(trade?.head ?? (animals.length || undefined)),
    totalWeightKg: weight.typed(trade?.totalWeightKg),
    averageWeight: typedAverage(ranch, trade && averageWeightKg(trade)),
    typedWeight: 'total',
    priceBasis: (trade ?? latest)?.priceBasis ?? 'head',
    price: unitPrice.typed(trade?.price),
    shrinkPercent: number.typed(trade?.shrinkPercent),
    deductions: money.typed(trade?.deductions),
    holdReason: trade?.holdReason ?? '',
    notes: trade?.notes ?? '',
    recordsWeights: trade
      ? ranch.where('weights', 'transactionId', trade.id).length > 0
      : suitsAverageWeight(ranch, animals),
    setsArrival: arrivingOtherDays(animals, date).length === 0,
    newTags: {},
  };
}

function typedAverage({ measures: { weight } }: Ranch, averageKg: number | undefined): string {
  return averageKg ? weight.typed(weight.parse(weight.figure(averageKg))) : '';
}

/** The weight that was not typed, worked out from the one that was. */
export function followingWeight(
  ranch: Ranch,
  values: TradeValues,
): ['totalWeightKg' | 'averageWeight', string] {
  const { weight } = ranch.measures;
  const terms = tradeInput(ranch, values);
  if (values.typedWeight === 'total') return ['averageWeight', typedAverage(ranch, averageWeightKg(terms))];
  return ['totalWeightKg', weight.typed((weight.parse(values.averageWeight) ?? NaN) * (terms.head ?? NaN))];
}

export function tradeInput({ measures }: Ranch, values: TradeValues): TradeInput {
  const { averageWeight, typedWeight, ...rest } = values;
  return {
    ...rest,
    head: measures.number.parse(values.head) ?? (values.animalIds.length || undefined),
    totalWeightKg: measures.weight.parse(values.totalWeightKg),
    price: measures.unitPrice.parse(values.price),
    shrinkPercent: isByWeight(values.priceBasis)
      ? measures.number.parse(values.shrinkPercent.replace('%', ''))
      : undefined,
    deductions: measures.money.parse(values.deductions),
  };
}
