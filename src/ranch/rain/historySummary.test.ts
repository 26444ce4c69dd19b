import { expect, test } from 'vitest';

import type { WeatherDay } from '@/src/records/weather';

import { summarizeHistory, type SeriesPoint } from './historySummary';

const DAYS: WeatherDay[] = [
  { date: '2026-01-01', precipMm: 4, tMaxC: -2, tMinC: -10 },
  { date: '2026-01-02', precipMm: null, tMaxC: null, tMinC: null },
  { date: '2026-01-03', precipMm: 0, tMaxC: -4, tMinC: -20 },
];

const summarizeThrough = (to: string) => summarizeHistory(DAYS, { from: '2026-01-01', to });
const getValues = (series: SeriesPoint[]) => series.map(({ value }) => value);

test('null and absent days are gaps, distinct from dry days', () => {
  expect(getValues(summarizeThrough('2026-01-04').rain.totals)).toEqual([4, null, 0, null]);
});

test('counts null and absent days as incomplete', () => {
  expect(summarizeThrough('2026-01-04').incompleteDayCount).toBe(2);
});

test('a null temperature is excluded from the extremes', () => {
  expect(summarizeThrough('2026-01-03')).toMatchObject({ highestC: -2, lowestC: -20 });
});

test('a null temperature is excluded from the monthly mean', () => {
  expect(getValues(summarizeThrough('2026-03-31').temperature.lows)).toEqual([-15, null, null]);
});

test('the total is undefined when the range has no data', () => {
  expect(summarizeHistory(DAYS, { from: '2026-01-02', to: '2026-01-02' }).totalMm).toBeUndefined();
});

test.each([
  ['2026-01-30', 'day', 30],
  ['2026-12-31', 'month', 12],
  ['2035-12-31', 'year', 10],
])('rain through %s is totalled by %s', (to, resolution, columnCount) => {
  const { rain } = summarizeThrough(to);
  expect([rain.resolution, rain.totals.length]).toEqual([resolution, columnCount]);
});
