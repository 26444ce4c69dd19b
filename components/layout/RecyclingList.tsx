import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';

/**
 * Applies until the first scroll, so that a keystroke in a search renders little more than the visible rows.
 * FlashList's default applies after that: a native fling outruns a smaller buffer and shows blank rows.
 */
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
      drawDistance={hasScrolled ? undefined : INITIAL_DRAW_DISTANCE}
      onScroll={() => setHasScrolled(true)}
      overrideProps={SCREENFUL_BATCH}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
