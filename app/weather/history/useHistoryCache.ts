import { createStore, useStore } from 'zustand';

import { useRanchStore } from '@/src/hooks/useRanch';
import { memoOn } from '@/src/ranch/core';
import { addToCache, type CachedHistory, type HistoryCache } from '@/src/ranch/rain/historyCache';
import type { PhoneNotes } from '@/src/store/types';

const STORAGE_KEY = 'weatherCache';

interface CacheState {
  /** Undefined until it has been read from storage. */
  cache: HistoryCache | undefined;
  addEntry(entry: CachedHistory): void;
}

// Storage errors are ignored: everything in the cache can be fetched again.
const getCacheStore = memoOn((phoneNotes: PhoneNotes) =>
  createStore<CacheState>((setState, getState) => {
    void phoneNotes
      .get<HistoryCache>(STORAGE_KEY)
      .catch(() => undefined)
      .then((cache = []) => setState({ cache }));
    return {
      cache: undefined,
      addEntry(entry) {
        const cache = addToCache(getState().cache ?? [], entry);
        setState({ cache });
        phoneNotes.set(STORAGE_KEY, cache).catch(() => {});
      },
    };
  }),
);

/** The cache is a phone note, so it is scoped to this user and ranch, and is wiped with the ranch. */
export function useHistoryCache(): CacheState {
  return useStore(getCacheStore(useRanchStore().phoneNotes));
}
