import { isWithin } from '@/src/records/days';
import { LB_PER_KG } from '@/src/records/measures';
import { sum, sumKnown } from '@/src/records/numbers';
import { dotted } from '@/src/records/text';

import { inOrder, type Ranch } from '../core';
import { animalsOf } from '../herd/checks';
import { nameList } from '../herd/words';
import { averageWeightKg, payWeightKg, settle } from '../money/price';
import type { Trade, TradeKind } from '../money/trades';
import { BASIS_WORDS, TRADE_WORDS } from '../money/words';
import { periodChart } from './charts';
import {
  countColumn,
  measured,
  moneyColumn,
  shown,
  weightColumn,
  type Figure,
  type ReportBody,
  type ReportScope,
} from './report';

/** Averages over the transactions that have a weight. The price is gross, per unit of pay weight. */
function getAverageFacts({ measures, settings }: Ranch, trades: readonly Trade[]): Figure[] {
  const weighed = trades.filter(({ totalWeightKg }) => totalWeightKg !== undefined);
  if (weighed.length === 0) return [];
  const sumBy = (getValue: (trade: Trade) => number | undefined): number =>
    sum(weighed.map((trade) => getValue(trade) ?? 0));
  const averageKg = sumBy((trade) => trade.totalWeightKg) / sumBy((trade) => trade.head);
  const pricePerKg = sumBy((trade) => settle(trade)?.gross) / sumBy(payWeightKg);
  const [unit, kgPerUnit] = settings.units === 'imperial' ? ['cwt', 100 / LB_PER_KG] : ['kg', 1];
  return [
    { label: 'Average weight', value: measures.weight.format(averageKg) },
    { label: `Average price per ${unit}`, value: measures.money.format(pricePerKg * kgPerUnit) },
  ];
}

export function buildTradesReport(ranch: Ranch, { range }: ReportScope, kind: TradeKind): ReportBody {
  const { money, weight, number } = ranch.measures;
  const trades = inOrder(ranch.all('transactions')).filter(
    (trade) => trade.kind === kind && isWithin(trade.date, range),
  );
  const total = (pick: (trade: Trade) => number | undefined): number | undefined =>
    sumKnown(trades.map(pick));
  const head = sum(trades.map((trade) => trade.head));
  const net = sum(trades.map(({ amount }) => amount));
  const weighed = {
    totalWeightKg: total(({ totalWeightKg }) => totalWeightKg),
    head: total((trade) => trade.totalWeightKg && trade.head),
  };

  return {
    figures: [measured('Head', number, head), { label: 'Net', value: money.format(net) }],
    facts: getAverageFacts(ranch, trades),
    chart: periodChart(
      'Head',
      trades.map(({ date, head: value }) => ({ date, value })),
    ),
    columns: [
      { title: 'Date', isDay: true },
      countColumn('Head'),
      { ...moneyColumn(ranch, 'Net'), leads: true },
      { title: TRADE_WORDS[kind].party },
      weightColumn(ranch, 'Total weight', 'Total'),
      weightColumn(ranch, 'Average weight', 'Average'),
      { title: 'Shrink (%)', short: 'Shrink %', decimals: [2] },
      { ...moneyColumn(ranch, 'Price'), decimals: [money.digits + 3, money.digits] },
      { title: 'Priced' },
      moneyColumn(ranch, 'Gross'),
      moneyColumn(ranch, TRADE_WORDS[kind].deductions),
      moneyColumn(ranch, 'Net per head'),
      { title: 'Animals', isLongText: true },
      { title: 'Notes', isLongText: true },
    ],
    rows: trades.map((trade) => ({
      tradeId: trade.id,
      cells: [
        trade.date,
        trade.head,
        money.toShown(trade.amount),
        trade.counterparty,
        shown(weight, trade.totalWeightKg),
        shown(weight, averageWeightKg(trade)),
        trade.shrinkPercent,
        money.toShown(trade.price),
        BASIS_WORDS[trade.priceBasis],
        shown(money, settle(trade)?.gross),
        shown(money, trade.deductions),
        money.toShown(trade.amount / trade.head),
        nameList(animalsOf(ranch, trade.animalIds), Infinity),
        dotted(trade.notes, trade.holdReason && `Sold on hold: ${trade.holdReason}`),
      ],
    })),
    totals: [
      'Total',
      head,
      money.toShown(net),
      undefined,
      shown(weight, weighed.totalWeightKg),
      shown(weight, averageWeightKg(weighed)),
      undefined,
      undefined,
      undefined,
      shown(
        money,
        total((trade) => settle(trade)?.gross),
      ),
      shown(
        money,
        total(({ deductions }) => deductions),
      ),
      head > 0 ? money.toShown(net / head) : undefined,
    ],
    note: `Weights are before shrink. The net is the gross ${kind === 'sale' ? 'less' : 'plus'} commission and freight.`,
  };
}
