import { sum } from '@/src/records/numbers';
import { EXPENSE_CATEGORIES } from '@/src/records/schemas/money';

import type { Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { groupShares, tradeShare } from './shares';
import { tradesOf, type Trade } from './trades';
import { CATEGORY_WORDS } from './words';

/** Amounts are in minor units. */
export interface Cost {
  /** Undefined while no cost is on record. */
  total: number | undefined;
  /** The sources that have a record, which add up to the total. */
  parts: { label: string; amount: number }[];
  purchase: Trade | undefined;
  /** The margin is unknown for a purchased animal whose price is not on record. */
  sale: { trade: Trade; proceeds: number; margin: number | undefined } | undefined;
}

/** Its share of its purchase, its events' costs, its own expenses and its share of its groups'. */
export function costOf(ranch: Ranch, animal: Animal): Cost {
  const purchases = tradesOf(ranch, animal, 'purchase');
  const expenses = [
    ...animal.ids.flatMap((id) => ranch.where('expenses', 'animalId', id)),
    ...groupShares(ranch, animal).map(({ expense, amount }) => ({ category: expense.category, amount })),
  ];
  const parts = [
    { label: 'Purchase', amounts: purchases.map((trade) => tradeShare(trade, animal)) },
    { label: 'Health events', amounts: ranch.events(animal).flatMap(({ cost }) => cost ?? []) },
    ...EXPENSE_CATEGORIES.map((category) => ({
      label: CATEGORY_WORDS[category],
      amounts: expenses.filter((expense) => expense.category === category).map(({ amount }) => amount),
    })),
  ]
    .filter(({ amounts }) => amounts.length > 0)
    .map(({ label, amounts }) => ({ label, amount: sum(amounts) }));
  const total = sum(parts.map(({ amount }) => amount));

  const [purchase] = purchases;
  const [trade] = tradesOf(ranch, animal, 'sale');
  const proceeds = trade ? tradeShare(trade, animal) : 0;
  const margin = purchase || animal.record.origin === 'born' ? proceeds - total : undefined;
  return {
    total: parts.length > 0 ? total : undefined,
    parts,
    purchase,
    sale: trade && { trade, proceeds, margin },
  };
}
