import { daysBetween } from '@/src/records/days';
import type { Point } from '@/src/records/schemas/land';
import { roundPosition, type WeatherHistory, type WeatherQuery } from '@/src/records/weather';

export interface CachedHistory extends WeatherHistory {
  query: WeatherQuery;
  fetchedAt: number;
}

/** Newest first. */
export type HistoryCache = readonly CachedHistory[];

export const MAX_CACHE_ENTRIES = 20;
/** Three ten-year responses. The cache is one stored value, and this keeps it under 1 MB. */
const MAX_CACHE_DAYS = 11_000;

export function isSameLocation(a: Point, b: Point): boolean {
  const roundedA = roundPosition(a);
  const roundedB = roundPosition(b);
  return roundedA.lat === roundedB.lat && roundedA.lng === roundedB.lng;
}

function countSharedDays(a: WeatherQuery, b: WeatherQuery): number {
  if (!isSameLocation(a, b)) return 0;
  const start = a.start > b.start ? a.start : b.start;
  const end = a.end < b.end ? a.end : b.end;
  return Math.max(0, daysBetween(start, end) + 1);
}

export function coversQuery(outer: WeatherQuery, inner: WeatherQuery): boolean {
  return isSameLocation(outer, inner) && outer.start <= inner.start && outer.end >= inner.end;
}

/** Drops the entries that `added` covers, then evicts the oldest until the cache is within its limits. */
export function addToCache(cache: HistoryCache, added: CachedHistory): HistoryCache {
  const candidates = [added, ...cache.filter(({ query }) => !coversQuery(added.query, query))];
  let dayCount = 0;
  return candidates.slice(0, MAX_CACHE_ENTRIES).filter(({ days }) => {
    dayCount += days.length;
    return dayCount <= MAX_CACHE_DAYS;
  });
}

/**
 * The entry that shares the most days with `query`; the newest wins a tie. A partial match counts, so
 * that yesterday's "last 30 days" is still available offline today.
 */
export function findInCache(cache: HistoryCache, query: WeatherQuery): CachedHistory | undefined {
  const sharedDayCounts = cache.map((entry) => countSharedDays(entry.query, query));
  const maxSharedDays = Math.max(0, ...sharedDayCounts);
  return maxSharedDays > 0 ? cache[sharedDayCounts.indexOf(maxSharedDays)] : undefined;
}
