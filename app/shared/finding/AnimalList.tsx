import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';

import { RecyclingList } from '@/components';
import type { Animal } from '@/src/ranch/herd/animal';

const idOf = (animal: Animal): string => animal.id;

/** A long list of animals. It keeps its place until `view`, which names the search and filters, changes. */
export function AnimalList({ view, ...list }: FlashListProps<Animal> & { view: string }): ReactNode {
  const ref = useRef<FlashListRef<Animal>>(null);
  useLayoutEffect(() => ref.current?.scrollToTop({ animated: false }), [view]);
  return <RecyclingList ref={ref} keyExtractor={idOf} {...list} />;
}
