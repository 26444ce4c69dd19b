import { z } from 'zod';

import { LIMITS } from '../limits';
import { day, id, label, money, notes, optional, quantity, unitPrice } from './values';

export const PRICE_BASES = ['head', 'lb', 'cwt', 'kg', 'total'] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

export const EXPENSE_CATEGORIES = ['labor', 'feed', 'vet', 'fuel', 'equipment', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const transaction = z.object({
  kind: z.enum(['purchase', 'sale']),
  date: day,
  head: z.int().min(1).max(100_000),
  /** The net: after shrink, less deductions on a sale and plus them on a purchase. */
  amount: money,
  animalIds: z.array(id).max(LIMITS.bulk),
  priceBasis: z.enum(PRICE_BASES),
  price: unitPrice,
  ...optional({
    counterparty: label,
    totalWeightKg: quantity,
    shrinkPercent: z.number().min(0).max(50),
    deductions: money,
    /** Why animals were sold in spite of a withdrawal hold. */
    holdReason: notes,
    /** The animals that the reason was given for. A hold that comes to light later is not covered. */
    heldIds: z.array(id).max(LIMITS.bulk),
    notes,
  }),
});

export const expense = z.object({
  category: z.enum(EXPENSE_CATEGORIES),
  date: day,
  amount: money,
  ...optional({ animalId: id, groupId: id, equipmentId: id, notes }),
});
