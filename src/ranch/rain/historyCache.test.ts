import { describe, expect, test } from 'vitest';

import { addDays, daysBetween } from '@/src/records/days';
import type { WeatherQuery } from '@/src/records/weather';

import {
  addToCache,
  findInCache,
  MAX_CACHE_ENTRIES,
  type CachedHistory,
  type HistoryCache,
} from './historyCache';

const JUNE: WeatherQuery = { lat: 45.8, lng: -108.5, start: '2026-06-01', end: '2026-06-30' };

/** The values are the longest that `getWeatherHistory` can return. */
function createEntry(overrides: Partial<WeatherQuery> = {}): CachedHistory {
  const query = { ...JUNE, ...overrides };
  const days = Array.from({ length: daysBetween(query.start, query.end) + 1 }, (_, index) => ({
    date: addDays(query.start, index),
    precipMm: 1999.99,
    tMaxC: -99.99,
    tMinC: -99.99,
  }));
  return { query, days, fetchedAt: 0, credit: { text: 'Test' } };
}

const buildCache = (entries: CachedHistory[]) => entries.reduce<HistoryCache>(addToCache, []);

describe('findInCache', () => {
  test('returns an entry that covers only part of the range', () => {
    const entry = createEntry();
    expect(findInCache([entry], { ...JUNE, start: '2026-06-02', end: '2026-07-01' })).toBe(entry);
  });

  test('prefers more shared days over a newer entry', () => {
    const wholeYear = createEntry({ start: '2026-01-01', end: '2026-12-31' });
    expect(findInCache(buildCache([wholeYear, createEntry({ end: '2026-06-10' })]), JUNE)).toBe(wholeYear);
  });

  test('prefers the newer of two entries that cover the range', () => {
    const newer = createEntry();
    expect(findInCache(buildCache([createEntry({ start: '2026-01-01' }), newer]), JUNE)).toBe(newer);
  });

  test.each([{ lat: 45.9 }, { start: '2026-07-01', end: '2026-07-31' }])('misses with %o', (overrides) => {
    expect(findInCache([createEntry()], { ...JUNE, ...overrides })).toBeUndefined();
  });
});

describe('addToCache', () => {
  test('replaces an entry that the new one covers', () => {
    const wider = createEntry({ end: '2026-07-31' });
    expect(addToCache([createEntry()], wider)).toEqual([wider]);
  });

  test('evicts the oldest entry beyond the entry limit', () => {
    const entries = Array.from({ length: MAX_CACHE_ENTRIES + 1 }, (_, lat) => createEntry({ lat }));
    expect(buildCache(entries)).toEqual(entries.slice(1).reverse());
  });

  test('stays under 1 MB with ten-year entries', () => {
    const entries = Array.from({ length: 6 }, (_, lat) => createEntry({ lat, start: '2016-07-01' }));
    expect(JSON.stringify(buildCache(entries)).length).toBeLessThan(1_000_000);
  });
});
