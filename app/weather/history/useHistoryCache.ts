import { createStore, useStore } from 'zustand';

import { useRanchStore } from '@/src/hooks/useRanch';
import { memoOn } from '@/src/ranch/core';
import { addToCache, type CachedHistory, type HistoryCache } from '@/src/ranch/rain/historyCache';
import type { PhoneNotes } from '@/src/store/types';

const STORAGE_KEY = 'weatherCache';

interface CacheState {
  /** Undefined until it has been read from storage. */
  cache: HistoryCache | undefined;
  /** Writes to storage first, so that history on screen is still there after a restart with no signal. */
  addEntry(entry: CachedHistory): Promise<void>;
}

// Storage errors are ignored: everything in the cache can be fetched again.
const getCacheStore = memoOn((phoneNotes: PhoneNotes) =>
  createStore<CacheState>((setState) => {
    /** Includes entries whose write is in progress. */
    let latestCache: HistoryCache = [];
    void phoneNotes
      .get<HistoryCache>(STORAGE_KEY)
      .catch(() => undefined)
      .then((cache = []) => {
        latestCache = cache;
        setState({ cache });
      });
    return {
      cache: undefined,
      async addEntry(entry) {
        latestCache = addToCache(latestCache, entry);
        await phoneNotes.set(STORAGE_KEY, latestCache).catch(() => {});
        setState({ cache: latestCache });
      },
    };
  }),
);

/** The cache is a phone note, so it is scoped to this user and ranch, and is wiped with the ranch. */
export function useHistoryCache(): CacheState {
  return useStore(getCacheStore(useRanchStore().phoneNotes));
}
