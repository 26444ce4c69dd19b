import type { ExpenseCategory, PriceBasis } from '@/src/records/schemas/money';

export const CATEGORY_WORDS: Record<ExpenseCategory, string> = {
  labor: 'Labor',
  feed: 'Feed',
  vet: 'Vet',
  fuel: 'Fuel',
  equipment: 'Equipment',
  other: 'Other',
};

export const BASIS_WORDS: Record<PriceBasis, string> = {
  head: 'Per head',
  lb: 'Per lb',
  cwt: 'Per cwt',
  kg: 'Per kg',
  total: 'Total',
};

export const TRADE_WORDS = {
  sale: { one: 'Sale', many: 'Sales', party: 'Buyer', deductions: 'Deductions' },
  purchase: { one: 'Purchase', many: 'Purchases', party: 'Seller', deductions: 'Added costs' },
} as const;
