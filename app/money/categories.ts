import type { IconName } from '@/components';
import { CATEGORY_WORDS } from '@/src/ranch/money/words';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@/src/records/schemas/money';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  labor: 'account-hard-hat-outline',
  feed: 'barley',
  vet: 'stethoscope',
  fuel: 'gas-station-outline',
  equipment: 'tractor',
  other: 'receipt-text-outline',
};

export const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({ value, label: CATEGORY_WORDS[value] }));
