import dayjs from 'dayjs';

import type { Column } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { RainReading } from '@/src/ranch/rain/gauges';
import { daysBetween, formatDay, type Day } from '@/src/records/days';
import { formatNumber } from '@/src/records/numbers';

/** The dayjs patterns of a column's visible label and of its accessible name. */
const COLUMN_PATTERNS = {
  weekday: ['ddd', 'dddd'],
  day: ['MMM D', 'MMMM D'],
  month: ['MMM [’]YY', 'MMMM YYYY'],
  year: ['[’]YY', 'YYYY'],
} as const;

export function formatColumnLabels(
  day: Day,
  period: keyof typeof COLUMN_PATTERNS,
): Pick<Column, 'label' | 'spoken'> {
  const [labelPattern, spokenPattern] = COLUMN_PATTERNS[period];
  return { label: dayjs(day).format(labelPattern), spoken: dayjs(day).format(spokenPattern) };
}

export function getRainUnitName({ settings }: Ranch): string {
  return settings.units === 'imperial' ? 'inches' : 'mm';
}

/** One decimal fewer than a reading, so that twelve totals fit across a chart. */
export function formatRainTotal({ measures, settings }: Ranch, amountMm: number): string {
  const decimals = settings.units === 'imperial' ? 1 : 0;
  const amount = measures.rain.toShown(amountMm);
  const wouldRoundToZero = amount > 0 && amount < 0.5 / 10 ** decimals;
  return wouldRoundToZero
    ? measures.rain.figure(amountMm)
    : formatNumber(amount, measures.style, decimals, decimals);
}

/** "0.15 in yesterday", "0.65 in on Oct 11". */
export function formatReading({ measures, today }: Ranch, { amountMm, date }: RainReading): string {
  const relativeDay = ['today', 'yesterday'][daysBetween(date, today)];
  return `${measures.rain.format(amountMm)} ${relativeDay ?? `on ${formatDay(date, today)}`}`;
}
