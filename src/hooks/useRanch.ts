import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useState } from 'react';

import type { Ranch } from '@/src/ranch/core';
import type { RanchStore } from '@/src/store/types';

export const RanchStoreContext = createContext<RanchStore | undefined>(undefined);

export function useRanchStore(): RanchStore {
  const store = use(RanchStoreContext);
  if (!store) throw new Error('useRanchStore needs RanchStoreContext above it.');
  return store;
}

/**
 * The ranch, as a new reference after each change. A covered screen catches up only when it is seen
 * again, so a save redraws one screen however many are open.
 */
export function useRanch(): Ranch {
  const source = useRanchStore().ranch;
  const screen = use(NavigationContext);
  const [ranch, setRanch] = useState(source.getState);
  useLayoutEffect(() => {
    const catchUp = (): void => {
      if (screen?.isFocused() ?? true) setRanch(source.getState());
    };
    catchUp();
    const stopChanges = source.subscribe(catchUp);
    const stopFocus = screen?.addListener('focus', catchUp);
    return () => {
      stopChanges();
      stopFocus?.();
    };
  }, [source, screen]);
  return ranch;
}
