import { isWithin } from '@/src/records/days';
import { sumKnown } from '@/src/records/numbers';

import type { Ranch } from '../core';
import { isFinal, type Animal } from '../herd/animal';
import { callName, STATUS_WORDS } from '../herd/words';
import { calculateCosts, type Cost } from '../money/cost';
import { listExpenseMembers } from '../money/shares';
import { moneyColumn, shown, type Figure, type ReportBody, type ReportScope } from './report';
import { isInScope } from './scope';

interface AnimalCost {
  animal: Animal;
  cost: Cost;
}

/** A culled or missing animal counts as owned, since it can still be sold. */
function wasOwnedDuring(animal: Animal, { range }: ReportScope): boolean {
  if ((animal.enteredOn ?? range.to) > range.to || animal.status === 'reference') return false;
  return !isFinal(animal.status) || (animal.statusShifts.at(-1)?.date ?? '') >= range.from;
}

function isDeathLoss({ animal, cost }: AnimalCost): boolean {
  return animal.status === 'dead' && !cost.sale;
}

/** Undefined while the animal is on hand, or when it was sold without a purchase price. */
function getMargin(row: AnimalCost): number | undefined {
  return isDeathLoss(row) ? 0 - (row.cost.total ?? 0) : row.cost.sale?.margin;
}

/** Column title to amount, in minor units. */
const AMOUNT_COLUMNS = {
  Cost: ({ cost }) => cost.total,
  Sold: ({ cost }) => cost.sale?.proceeds,
  Margin: getMargin,
  Purchase: ({ cost }) => cost.purchaseAmount,
  Health: ({ cost }) => cost.healthAmount,
  Expenses: ({ cost }) => cost.expenseAmount,
} satisfies Record<string, (row: AnimalCost) => number | undefined>;

/** The total of the group's expenses that are dated on a day when it was empty. */
function sumUnallocatedExpenses(ranch: Ranch, { groupId, range }: ReportScope): number | undefined {
  if (!groupId) return undefined;
  return sumKnown(
    ranch
      .where('expenses', 'groupId', groupId)
      .filter(({ date }) => isWithin(date, range) && listExpenseMembers(ranch, groupId, date).length === 0)
      .map(({ amount }) => amount),
  );
}

function getFacts(ranch: Ranch, scope: ReportScope, rows: readonly AnimalCost[]): Figure[] {
  const { money, number } = ranch.measures;
  const sold = rows.filter(({ cost }) => cost.sale?.margin !== undefined);
  const unpriced = rows.filter(({ cost }) => cost.sale && cost.sale.margin === undefined);
  const dead = rows.filter(isDeathLoss);
  const unsold = rows.filter(({ animal }) => !isFinal(animal.status));
  const margin = sumKnown(rows.map(getMargin)) ?? 0;
  const amounts = {
    [`Margin per head, ${number.figure(sold.length)} sold`]:
      sold.length > 0 ? margin / sold.length : undefined,
    [`Death loss, ${number.figure(dead.length)} head`]: sumKnown(dead.map(AMOUNT_COLUMNS.Cost)),
    [`Cost of ${number.figure(unsold.length)} head not yet sold`]: sumKnown(unsold.map(AMOUNT_COLUMNS.Cost)),
    [`Sales of ${number.figure(unpriced.length)} head with no purchase price`]: sumKnown(
      unpriced.map(AMOUNT_COLUMNS.Sold),
    ),
    'Left out: expenses while the group was empty': sumUnallocatedExpenses(ranch, scope),
  };
  return Object.entries(amounts).flatMap(([label, amount]) =>
    amount === undefined ? [] : { label, value: money.format(amount) },
  );
}

export function buildCloseoutReport(ranch: Ranch, scope: ReportScope): ReportBody {
  const { money } = ranch.measures;
  const animals = ranch
    .animals()
    .filter((animal) => wasOwnedDuring(animal, scope) && isInScope(animal, scope, scope.range));
  const rows = calculateCosts(ranch, animals).filter(({ cost }) => cost.total !== undefined || cost.sale);
  const amountGetters = Object.values(AMOUNT_COLUMNS);
  return {
    figures: (['Cost', 'Sold', 'Margin'] as const).map((label) => ({
      label,
      value: money.format(sumKnown(rows.map(AMOUNT_COLUMNS[label]))),
    })),
    facts: getFacts(ranch, scope, rows),
    columns: [
      { title: 'Tag' },
      ...Object.keys(AMOUNT_COLUMNS).map((title) => ({
        ...moneyColumn(ranch, title),
        leads: title === 'Margin',
      })),
      { title: 'Status' },
    ],
    rows: rows.map((row) => ({
      animalId: row.animal.id,
      cells: [
        callName(row.animal),
        ...amountGetters.map((getAmount) => shown(money, getAmount(row))),
        STATUS_WORDS[row.animal.status],
      ],
    })),
    totals: ['Total', ...amountGetters.map((getAmount) => shown(money, sumKnown(rows.map(getAmount))))],
    note: 'Lists the animals owned in these dates, each with the costs of its whole life. The margin counts those that were sold, less the cost of those that died. Expenses for the whole ranch are not included.',
  };
}
