import { formatDay, isWithin, type DayRange } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';

import { inOrder, propose, upsert, type Outcome, type Ranch } from '../core';
import { groupName } from '../herd/groups';
import { fullName } from '../herd/words';
import { listExpenseMembers } from './shares';
import { CATEGORY_WORDS } from './words';

export type Expense = Saved<'expenses'>;

export type ExpenseInput = Partial<Fields<'expenses'>> & Pick<Expense, 'date'> & { id?: Id };

export function saveExpense(ranch: Ranch, { id, ...input }: ExpenseInput): Outcome {
  const { category, date, amount, animalId, groupId, equipmentId } = input;
  // The schema reports whatever is missing.
  const fields = { ...input, animalId, groupId, equipmentId } as Fields<'expenses'>;
  return propose(ranch, {
    label: `${CATEGORY_WORDS[category ?? 'other']} expense of ${ranch.measures.money.format(amount)}`,
    writes: [upsert(ranch, 'expenses', id, fields)],
    problems: {
      amount: amount !== undefined && amount <= 0 && 'Enter more than 0.',
      form:
        [animalId, groupId, equipmentId].filter(Boolean).length > 1 &&
        'An expense is for one animal, one group or one piece of equipment.',
    },
    questions: [
      !!groupId &&
        listExpenseMembers(ranch, groupId, date).length === 0 && {
          title: `${groupName(ranch, groupId)} was empty on ${formatDay(date, ranch.today)}`,
          message: 'This will count in the ranch’s total, but in no animal’s cost.',
          confirm: 'Save anyway',
        },
    ],
  });
}

export function expenseTargetId(ranch: Ranch, { animalId, groupId, equipmentId }: Expense): Id | undefined {
  return ranch.animal(animalId)?.id ?? groupId ?? equipmentId;
}

/** The animal, group or machine that it was for. */
export function expenseTargetName(
  ranch: Ranch,
  { animalId, groupId, equipmentId }: Expense,
): string | undefined {
  const animal = ranch.animal(animalId);
  return animal ? fullName(animal) : (groupName(ranch, groupId) ?? ranch.get('equipment', equipmentId)?.name);
}

/** Newest first. */
export function expensesMatching(ranch: Ranch, range: DayRange, targetId?: Id): Expense[] {
  return inOrder(ranch.all('expenses'))
    .filter((expense) => isWithin(expense.date, range))
    .filter((expense) => !targetId || expenseTargetId(ranch, expense) === targetId)
    .reverse();
}
