import { useState, type ReactNode } from 'react';

import { Text, TextLink } from '@/components';

interface Props<Item> {
  items: readonly Item[];
  emptyMessage: string;
  /** Must return an element with a `key`. */
  renderItem(item: Item, isLast: boolean): ReactNode;
}

const INITIAL_COUNT = 4;
const PAGE_SIZE = 40;

export function PagedEntries<Item>({ items, emptyMessage, renderItem }: Props<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (items.length === 0) return <Text tone="muted">{emptyMessage}</Text>;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => renderItem(item, index === items.length - 1))}
      {items.length > visibleCount && (
        <TextLink
          label={`Show earlier (${items.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
