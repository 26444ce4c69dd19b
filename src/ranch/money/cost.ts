import { sumKnown } from '@/src/records/numbers';
import { EXPENSE_CATEGORIES } from '@/src/records/schemas/money';

import type { Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { calculateGroupShares, getGroupShares, tradeShare, type CategoryAmounts } from './shares';
import { tradesOf, type Trade } from './trades';
import { CATEGORY_WORDS } from './words';

/** Amounts are in minor units. */
export interface Cost {
  /** Undefined while no cost is on record. */
  total: number | undefined;
  /** The sources that have a record, which add up to the total. */
  parts: { label: string; amount: number }[];
  purchase: Trade | undefined;
  purchaseAmount: number | undefined;
  healthAmount: number | undefined;
  expenseAmount: number | undefined;
  /** The margin is unknown for a purchased animal whose price is not on record. */
  sale: { trade: Trade; proceeds: number; margin: number | undefined } | undefined;
}

function calculateCost(ranch: Ranch, animal: Animal, groupShares: CategoryAmounts = {}): Cost {
  const purchases = tradesOf(ranch, animal, 'purchase');
  const purchaseAmount = sumKnown(purchases.map((trade) => tradeShare(trade, animal)));
  const healthAmount = sumKnown(ranch.events(animal).map(({ cost }) => cost));
  const expenseAmounts = { ...groupShares };
  for (const { category, amount } of animal.ids.flatMap((id) => ranch.where('expenses', 'animalId', id))) {
    expenseAmounts[category] = (expenseAmounts[category] ?? 0) + amount;
  }
  const expenseAmount = sumKnown(Object.values(expenseAmounts));
  const total = sumKnown([purchaseAmount, healthAmount, expenseAmount]);
  const parts = [
    { label: 'Purchase', amount: purchaseAmount },
    { label: 'Health events', amount: healthAmount },
    ...EXPENSE_CATEGORIES.map((category) => ({
      label: CATEGORY_WORDS[category],
      amount: expenseAmounts[category],
    })),
  ].flatMap(({ label, amount }) => (amount === undefined ? [] : { label, amount }));

  const [purchase] = purchases;
  const [trade] = tradesOf(ranch, animal, 'sale');
  const proceeds = trade ? tradeShare(trade, animal) : 0;
  const margin = purchase || animal.record.origin === 'born' ? proceeds - (total ?? 0) : undefined;
  return {
    total,
    parts,
    purchase,
    purchaseAmount,
    healthAmount,
    expenseAmount,
    sale: trade && { trade, proceeds, margin },
  };
}

/** Its share of its purchase, its events' costs, its own expenses and its share of its groups'. */
export function calculateAnimalCost(ranch: Ranch, animal: Animal): Cost {
  return calculateCost(ranch, animal, getGroupShares(ranch, animal));
}

/** `calculateAnimalCost` for each of `animals`, with one pass over the herd for each group instead of each animal. */
export function calculateCosts(ranch: Ranch, animals: readonly Animal[]): { animal: Animal; cost: Cost }[] {
  const shares = calculateGroupShares(ranch, animals);
  return animals.map((animal) => ({ animal, cost: calculateCost(ranch, animal, shares.get(animal)) }));
}
