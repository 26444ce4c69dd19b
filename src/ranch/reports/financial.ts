import { isWithin, type Day } from '@/src/records/days';
import { sum } from '@/src/records/numbers';
import { EXPENSE_CATEGORIES } from '@/src/records/schemas/money';

import { groupBy, NONE, type Ranch } from '../core';
import { CATEGORY_WORDS } from '../money/words';
import { periodChart } from './charts';
import { countColumn, moneyColumn, type ReportBody, type ReportScope } from './report';

/** `amount` is in minor units. */
interface Entry {
  date: Day;
  amount: number;
}

function sumAmounts(entries: readonly Entry[]): number {
  return sum(entries.map(({ amount }) => amount));
}

export function buildFinancialReport(ranch: Ranch, { range }: ReportScope): ReportBody {
  const { money } = ranch.measures;
  const filterByRange = <Item extends { date: Day }>(records: readonly Item[]): Item[] =>
    records.filter(({ date }) => isWithin(date, range));
  const getCostEntries = (records: readonly { date: Day; cost?: number }[]): Entry[] =>
    filterByRange(records).flatMap(({ date, cost }) => (cost === undefined ? [] : { date, amount: cost }));
  const trades = groupBy(filterByRange(ranch.all('transactions')), ({ kind }) => kind);
  const expenses = groupBy(filterByRange(ranch.all('expenses')), ({ category }) => category);

  const sales = trades.get('sale') ?? NONE;
  const costSources: { label: string; entries: readonly Entry[] }[] = [
    { label: 'Purchases', entries: trades.get('purchase') ?? NONE },
    { label: 'Health events', entries: getCostEntries(ranch.all('events')) },
    ...EXPENSE_CATEGORIES.map((category) => ({
      label: CATEGORY_WORDS[category],
      entries: expenses.get(category) ?? NONE,
    })),
    { label: 'Field work', entries: getCostEntries(ranch.all('fieldActivities')) },
    { label: 'Maintenance', entries: getCostEntries(ranch.all('maintenance')) },
  ];
  const costs = costSources.flatMap(({ entries }) => entries);
  const net = sumAmounts(sales) - sumAmounts(costs);
  const lines = [
    { label: 'Sales', count: sales.length, amount: sumAmounts(sales) },
    // `0 - x` avoids the negative zero that `-x` gives.
    ...costSources.map(({ label, entries }) => ({
      label,
      count: entries.length,
      amount: 0 - sumAmounts(entries),
    })),
  ].filter(({ count }) => count > 0);

  return {
    figures: [
      { label: 'Sales', value: money.format(sumAmounts(sales)) },
      { label: 'Costs', value: money.format(sumAmounts(costs)) },
      { label: 'Net', value: money.format(net) },
    ],
    chart: periodChart(
      `Costs (${money.unit})`,
      costs.map(({ date, amount }) => ({ date, value: money.toShown(amount) })),
    ),
    columns: [{ title: 'Source' }, countColumn('Records'), { ...moneyColumn(ranch, 'Amount'), leads: true }],
    rows: lines.map(({ label, count, amount }) => ({ cells: [label, count, money.toShown(amount)] })),
    totals: ['Net', sales.length + costs.length, money.toShown(net)],
    note: 'Each amount counts once, on its date, under the kind of record that holds it. Sales and purchases include their deductions. The value of animals on hand is not counted.',
  };
}
