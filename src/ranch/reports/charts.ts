import dayjs from 'dayjs';

import { addMonths, wholeMonthsBetween, yearOf, type Day } from '@/src/records/days';
import { formatNumber, roundTo, type NumberStyle } from '@/src/records/numbers';

import type { Chart } from './report';

const MOST_PERIODS = 13;

/** By month from the first entry to the last, or by year when that is longer than a year. */
export function periodChart(
  what: string,
  entries: readonly { date: Day; value: number }[],
): Chart | undefined {
  const months = new Map<string, number>();
  for (const { date, value } of entries) {
    const month = date.slice(0, 7);
    months.set(month, (months.get(month) ?? 0) + value);
  }
  if (months.size < 3) return undefined;
  const starts = [...months.keys()].sort().map((month) => `${month}-01`);
  const [first, last] = [starts[0], starts.at(-1)] as [Day, Day];
  const totalOf = (period: string): number =>
    [...months].reduce((total, [month, value]) => (month.startsWith(period) ? total + value : total), 0);

  const span = wholeMonthsBetween(first, last) + 1;
  if (span <= MOST_PERIODS) {
    const columns = Array.from({ length: span }, (_, index) => {
      const month = addMonths(first, index);
      const spoken = dayjs(month).format('MMMM YYYY');
      return { label: spoken.slice(0, span > 7 ? 1 : 3), spoken, value: totalOf(month.slice(0, 7)) };
    });
    return { title: `${what} by month`, columns };
  }
  const length = Math.min(yearOf(last) - yearOf(first) + 1, MOST_PERIODS);
  const columns = Array.from({ length }, (_, index) => {
    const year = String(yearOf(last) - length + 1 + index);
    return { label: length > 7 ? `’${year.slice(2)}` : year, spoken: year, value: totalOf(year) };
  });
  return { title: `${what} by year`, columns };
}

const MOST_BANDS = 8;
// In hundredths, which is how reports round, so that a value lands in the band that it reads as.
const BAND_WIDTHS = [5, 10, 20, 50, 100, 200, 500];

/** How many values fall in each band. A band is labelled with its lower edge. */
export function spreadChart(title: string, values: readonly number[], style: NumberStyle): Chart | undefined {
  const hundredths = values.map((value) => roundTo(value * 100));
  const least = hundredths.reduce((a, b) => Math.min(a, b), Infinity);
  const most = hundredths.reduce((a, b) => Math.max(a, b), -Infinity);
  const bandsAt = (width: number): number => Math.floor(most / width) - Math.floor(least / width) + 1;
  const width = BAND_WIDTHS.find((each) => bandsAt(each) <= MOST_BANDS);
  if (!width || bandsAt(width) < 2) return undefined;
  const decimals = width % 10 ? 2 : 1;
  const edge = (at: number): string => formatNumber(at / 100, style, decimals, decimals);
  const columns = Array.from({ length: bandsAt(width) }, (_, index) => {
    const from = (Math.floor(least / width) + index) * width;
    const value = hundredths.filter((each) => each >= from && each < from + width).length;
    return { label: edge(from), spoken: `${edge(from)} to ${edge(from + width)}`, value };
  });
  return { title, columns };
}
