import { isWithin, type Day } from '@/src/records/days';
import { sum } from '@/src/records/numbers';
import { EXPENSE_CATEGORIES } from '@/src/records/schemas/money';

import { groupBy, type Ranch } from '../core';
import { CATEGORY_WORDS } from '../money/words';
import { countColumn, moneyColumn, type ReportBody, type ReportScope } from './report';

interface Source {
  label: string;
  records: number;
  amount: number;
}

function paid(label: string, records: readonly { amount: number }[] = []): Source {
  return { label, records: records.length, amount: sum(records.map(({ amount }) => amount)) };
}

function costed(label: string, work: readonly { cost?: number }[]): Source {
  const costs = work.map(({ cost }) => cost).filter((cost) => cost !== undefined);
  return { label, records: costs.length, amount: sum(costs) };
}

export function financialReport(ranch: Ranch, { range }: ReportScope): ReportBody {
  const { money } = ranch.measures;
  const within = <Item extends { date: Day }>(records: readonly Item[]): Item[] =>
    records.filter(({ date }) => isWithin(date, range));
  const trades = groupBy(within(ranch.all('transactions')), ({ kind }) => kind);
  const expenses = groupBy(within(ranch.all('expenses')), ({ category }) => category);

  const sales = paid('Sales', trades.get('sale'));
  const costs = [
    paid('Purchases', trades.get('purchase')),
    costed('Health events', within(ranch.all('events'))),
    ...EXPENSE_CATEGORIES.map((category) => paid(CATEGORY_WORDS[category], expenses.get(category))),
    costed('Field work', within(ranch.all('fieldActivities'))),
    costed('Maintenance', within(ranch.all('maintenance'))),
  ];
  const spent = sum(costs.map(({ amount }) => amount));
  const lines = [sales, ...costs.map((cost) => ({ ...cost, amount: 0 - cost.amount }))].filter(
    ({ records }) => records > 0,
  );

  return {
    figures: [
      { label: 'Sales', value: money.format(sales.amount) },
      { label: 'Costs', value: money.format(spent) },
    ],
    facts: [{ label: 'Net', value: money.format(sales.amount - spent) }],
    columns: [{ title: 'Source' }, countColumn('Records'), moneyColumn(ranch, 'Amount')],
    rows: lines.map(({ label, records, amount }) => ({ cells: [label, records, money.toShown(amount)] })),
    totals: ['Net', sum(lines.map(({ records }) => records)), money.toShown(sales.amount - spent)],
    note: 'Each amount counts once, on its date, under the kind of record that holds it. Sales and purchases include their deductions. The value of animals on hand is not counted.',
  };
}
