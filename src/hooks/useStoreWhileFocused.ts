import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Subscribes to a shallowly compared selection from `store`. A covered screen catches up when it regains
 * focus, so a save renders one screen however many are mounted. Unlike those of zustand's `useStore`,
 * updates are not synchronous, so React batches them with the toast and the navigation that follow a save.
 */
export function useStoreWhileFocused<State, Selection>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Selection,
): Selection {
  const screen = use(NavigationContext);
  const [selection, setSelection] = useState(() => select(store.getState()));
  const latestSelection = useRef(selection);
  useLayoutEffect(() => {
    function refreshSelection(): void {
      if (screen && !screen.isFocused()) return;
      const nextSelection = select(store.getState());
      if (shallow(latestSelection.current, nextSelection)) return;
      latestSelection.current = nextSelection;
      setSelection(nextSelection);
    }
    refreshSelection();
    const unsubscribeFromStore = store.subscribe(refreshSelection);
    const unsubscribeFromFocus = screen?.addListener('focus', refreshSelection);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus?.();
    };
  }, [store, screen, select]);
  return selection;
}
