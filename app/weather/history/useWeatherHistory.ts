import { useEffect, useState } from 'react';

import type { WeatherFailure } from '@/src/auth/backend';
import { useSession } from '@/src/hooks/useSession';
import { useSync } from '@/src/hooks/useSync';
import { coversQuery, findInCache, type CachedHistory } from '@/src/ranch/rain/historyCache';
import { dayOf, type Day } from '@/src/records/days';
import type { WeatherQuery } from '@/src/records/weather';

import { useHistoryCache } from './useHistoryCache';

export type RequestState =
  { status: 'fresh' } | { status: 'loading' } | { status: 'offline' } | WeatherFailure;

interface HistoryResult {
  /** The best cache entry for the query. Unless `request` is fresh, it can be old or cover only some days. */
  history: CachedHistory | undefined;
  request: RequestState;
  retry(): void;
}

export function useIsOffline(): boolean {
  return useSync(({ connection }) => connection === 'offline');
}

/** Fetches `query` at most once a day, since the archive fills in its latest days as it receives them. */
export function useWeatherHistory(query: WeatherQuery, today: Day): HistoryResult {
  const { backend } = useSession();
  const { cache = [], addEntry } = useHistoryCache();
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<WeatherFailure>();
  const [retryCount, setRetryCount] = useState(0);

  const { lat, lng, start, end } = query;
  const history = findInCache(cache, query);
  const isFresh = !!history && coversQuery(history.query, query) && dayOf(history.fetchedAt) === today;

  useEffect(() => {
    if (isFresh || isOffline) return undefined;
    let isCancelled = false;
    const sentQuery = { lat, lng, start, end };
    void backend.getWeatherHistory(sentQuery).then((response) => {
      if (response.status === 'loaded')
        void addEntry({ ...response.history, query: sentQuery, fetchedAt: Date.now() });
      else if (!isCancelled) setFailure(response);
    });
    return () => {
      isCancelled = true;
      setFailure(undefined);
    };
  }, [backend, addEntry, lat, lng, start, end, isFresh, isOffline, retryCount]);

  function getRequestState(): RequestState {
    if (isOffline) return { status: 'offline' };
    if (isFresh) return { status: 'fresh' };
    return failure ?? { status: 'loading' };
  }

  return { history, request: getRequestState(), retry: () => setRetryCount(retryCount + 1) };
}
