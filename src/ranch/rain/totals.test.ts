import { existsSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { addSampleRain } from '@/dev/sample/rain';

import { listGauges } from './gauges';
import {
  calculateLastYearToDate,
  calculateMonthlyRain,
  calculateRecentRain,
  calculateYearlyRain,
  findFirstYear,
} from './totals';

const TODAY = '2026-10-15';
const SEATTLE_CSV = '../shared/data/seattle-weather.csv';

type ReadingRow = [location: string, date: string, amountMm: number];

function createGauges(...rows: ReadingRow[]) {
  const draft = createDraft({ today: TODAY });
  for (const [location, date, amountMm] of rows) draft.add('rainReadings', { location, date, amountMm });
  return listGauges(draft.ranch);
}

describe('yearly and monthly rain', () => {
  test('1.0 in at one gauge and 0.6 in at another average to 0.8 in', () => {
    const gauges = createGauges(['A', TODAY, 25.4], ['B', TODAY, 15.24]);
    expect(calculateYearlyRain(gauges, 2026)).toBeCloseTo(0.8 * 25.4);
  });

  test('averages monthly totals when gauges are read on different days', () => {
    const gauges = createGauges(['A', '2026-05-01', 10], ['A', '2026-05-02', 20], ['B', '2026-05-20', 20]);
    expect(calculateYearlyRain(gauges, 2026)).toBe(25);
  });

  test('a gauge added mid-year does not lower earlier months', () => {
    const gauges = createGauges(['A', '2026-01-10', 40], ['A', '2026-06-10', 10], ['B', '2026-06-10', 20]);
    expect(calculateYearlyRain(gauges, 2026)).toBe(55);
  });

  test('a zero reading counts toward the mean', () => {
    expect(calculateYearlyRain(createGauges(['A', TODAY, 10], ['B', TODAY, 0]), 2026)).toBe(5);
  });

  test('distinguishes an unread month from a dry one', () => {
    const [january, february] = calculateMonthlyRain(createGauges(['A', '2026-02-28', 0]), 2026);
    expect([january?.amountMm, february?.amountMm]).toEqual([undefined, 0]);
  });

  test('a year without readings is undefined', () => {
    expect(calculateYearlyRain(createGauges(['A', TODAY, 5]), 2025)).toBeUndefined();
  });

  test('location names that differ in case are one gauge', () => {
    const gauges = createGauges(['Windmill', '2026-05-01', 10], ['WINDMILL', '2026-05-02', 20]);
    expect(calculateYearlyRain(gauges, 2026)).toBe(30);
  });

  test('finds the first year across gauges', () => {
    expect(findFirstYear(createGauges(['A', TODAY, 1], ['B', '2019-12-31', 1]), TODAY)).toBe(2019);
  });
});

describe('last year to date', () => {
  test('ends on the same calendar day', () => {
    const gauges = createGauges(['A', '2025-10-15', 7], ['A', '2025-10-16', 100]);
    expect(calculateLastYearToDate(gauges, TODAY)).toBe(7);
  });

  test('ends on 28 February when today is a leap day', () => {
    const gauges = createGauges(['A', '2023-02-28', 7], ['A', '2023-03-01', 100]);
    expect(calculateLastYearToDate(gauges, '2024-02-29')).toBe(7);
  });
});

describe('recent rain', () => {
  test('covers today and the six days before it', () => {
    const gauges = createGauges(['A', '2026-10-08', 100], ['A', '2026-10-09', 2], ['A', TODAY, 3]);
    expect(calculateRecentRain(gauges, TODAY).totalMm).toBe(5);
  });

  test('averages one period across a month boundary', () => {
    const gauges = createGauges(['A', '2026-09-30', 10], ['B', '2026-10-01', 6]);
    expect(calculateRecentRain(gauges, '2026-10-02').totalMm).toBe(8);
  });

  test('excludes gauges that were not read in the period', () => {
    const gauges = createGauges(['A', TODAY, 10], ['B', '2026-10-01', 6]);
    expect(calculateRecentRain(gauges, TODAY)).toMatchObject({ totalMm: 10, gaugeCount: 1 });
  });

  test('daily amounts add up to the total', () => {
    const { days } = calculateRecentRain(createGauges(['A', '2026-10-14', 10], ['B', TODAY, 6]), TODAY);
    expect(days.slice(-3).map(({ amountMm }) => amountMm)).toEqual([undefined, 5, 3]);
  });
});

describe.skipIf(!existsSync(SEATTLE_CSV))('NOAA observations for Seattle', () => {
  function loadSeattleGauges() {
    const { data } = Papa.parse<{ date: string; precipitation: string }>(readFileSync(SEATTLE_CSV, 'utf8'), {
      header: true,
      skipEmptyLines: true,
    });
    return createGauges(...data.map((row): ReadingRow => ['Seattle', row.date, Number(row.precipitation)]));
  }

  test('January 2012 totals 173.3 mm', () => {
    expect(calculateMonthlyRain(loadSeattleGauges(), 2012)[0]?.amountMm).toBeCloseTo(173.3, 6);
  });

  test.each([
    [2012, 1_226.0],
    [2013, 828.0],
    [2014, 1_232.8],
    [2015, 1_139.2],
  ])('%i totals %d mm', (year, expectedMm) => {
    expect(calculateYearlyRain(loadSeattleGauges(), year)).toBeCloseTo(expectedMm, 6);
  });
});

test.each([1, 2, 3])('sample rain with seed %i has a semi-arid yearly total', (seed) => {
  const draft = createDraft({ today: TODAY });
  addSampleRain(draft, { gaugeCount: 3, years: 2, seed });
  const totalMm = calculateYearlyRain(listGauges(draft.ranch), 2025);
  expect(totalMm).toBeGreaterThan(250);
  expect(totalMm).toBeLessThan(650);
});
