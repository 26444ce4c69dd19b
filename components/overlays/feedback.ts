import { createContext, useContext, useId, useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { createFeedbackStore, type Feedback } from './feedbackStore';

/** The default lets a page draw outside `FeedbackHost`, as the root's crash screen must. */
export const FeedbackContext = createContext(createFeedbackStore());

/** Gives `ask` and `toast`. Both are stable, and neither re-renders the caller. */
export function useFeedback(): Feedback {
  return useContext(FeedbackContext).getState().feedback;
}

/** Keeps toasts `clearance` above the bottom of a page's body. Returns that body's `onLayout`. */
export function useToastFloor(clearance: number): (event: LayoutChangeEvent) => void {
  const store = useContext(FeedbackContext);
  const page = useId();
  // A screen that was frozen while hidden runs its effects again, but is not laid out again.
  const measured = useRef<number>(undefined);
  useLayoutEffect(() => {
    store.setState(({ floors }) => ({ floors: [...floors, { page, y: measured.current }] }));
    return () => store.setState(({ floors }) => ({ floors: floors.filter((floor) => floor.page !== page) }));
  }, [store, page]);
  return ({ nativeEvent: { layout } }) => {
    const hidden = layout.width === 0;
    if (hidden) return;
    const y = layout.y + layout.height - clearance;
    measured.current = y;
    store.setState(({ floors }) => ({
      floors: floors.map((floor) => (floor.page === page ? { page, y } : floor)),
    }));
  };
}

/** Counts a sheet as open while it is mounted, and returns its id. */
export function useSheetLayer(): string {
  const store = useContext(FeedbackContext);
  const sheet = useId();
  useLayoutEffect(() => {
    store.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () => store.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== sheet) }));
  }, [store, sheet]);
  return sheet;
}
