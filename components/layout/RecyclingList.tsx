import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';

/** FlashList renders twice this distance beyond the viewport, and again at each change of its data. */
const DRAW_DISTANCE = 100;
/** Until the first scroll, so that a keystroke in a search renders little more than the visible rows. */
const INITIAL_DRAW_DISTANCE = 16;
/** By default, the first screenful is mounted two rows at a time, with a layout pass after each pair. */
const SCREENFUL_BATCH = { initialDrawBatchSize: 12 };
/** By default, FlashList scrolls to keep the former first row in view, which hides a new one. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** A vertical list of any length that mounts only the rows in or near the viewport. */
export function RecyclingList<Item>(
  props: Omit<FlashListProps<Item>, 'onScroll'> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={hasScrolled ? DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      overrideProps={SCREENFUL_BATCH}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
