import { useState, type ReactNode } from 'react';

import { Text, TextLink } from '@/components';

interface Props<Item> {
  /** Newest first. */
  items: readonly Item[];
  initialCount?: number;
  emptyMessage?: string;
  /** Replaces "Show earlier (12)", on a screen that has another such link. */
  linkLabel?: string;
  /** Must return an element with a `key`. */
  renderItem(item: Item, isLast: boolean): ReactNode;
}

const PAGE_SIZE = 40;

/** A list inside a scrolling page: its first `initialCount` items, and a link that adds a page of others. */
export function PagedList<Item>({
  items,
  initialCount = 4,
  emptyMessage,
  linkLabel,
  renderItem,
}: Props<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return <Text tone="muted">{emptyMessage}</Text>;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => renderItem(item, index === items.length - 1))}
      {items.length > visibleCount && (
        <TextLink
          label={linkLabel ?? `Show earlier (${items.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
