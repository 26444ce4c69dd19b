import { groupMembers } from '@/src/ranch/herd/counts';
import { saveExpense, type ExpenseInput } from '@/src/ranch/money/expenses';

import type { Simulation } from './simulation';
import { simulatePrice } from './trades';

const HAY_MONTHS = ['12', '01', '02', '03', '04'];

/** `amount` is in minor units at `endDate`. */
export function addExpense(
  simulation: Simulation,
  amount: number,
  details: Omit<ExpenseInput, 'date'>,
): void {
  const { draft } = simulation;
  draft.run(saveExpense, { ...details, date: draft.today, amount: simulatePrice(simulation, amount) });
}

export function addMonthlyExpenses(simulation: Simulation): void {
  const { draft, cowCount, cowGroupIds, groupIds } = simulation;
  const isHayMonth = HAY_MONTHS.includes(draft.today.slice(5, 7));
  addExpense(simulation, cowCount * 1_500, { category: 'labor', notes: 'Wages' });
  addExpense(simulation, cowCount * 420, { category: 'fuel', notes: 'Diesel' });
  for (const groupId of [...cowGroupIds, groupIds.weaned, groupIds.stockers]) {
    const headCount = groupMembers(draft.ranch, groupId).length;
    if (headCount === 0) continue;
    addExpense(simulation, headCount * (isHayMonth ? 4_200 : 300), {
      category: 'feed',
      groupId,
      notes: isHayMonth ? 'Hay and cake' : 'Salt and mineral',
    });
  }
}
