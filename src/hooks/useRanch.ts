import { createContext, use } from 'react';

import type { Ranch } from '@/src/ranch/core';
import type { RanchStore } from '@/src/store/types';

import { useStoreWhileFocused } from './useStoreWhileFocused';

export const RanchStoreContext = createContext<RanchStore | undefined>(undefined);

export function useRanchStore(): RanchStore {
  const store = use(RanchStoreContext);
  if (!store) throw new Error('useRanchStore needs RanchStoreContext above it.');
  return store;
}

/** The ranch, as a new reference after each change. */
export function useRanch(): Ranch {
  return useStoreWhileFocused(useRanchStore().ranch, (ranch) => ranch);
}
