import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { Animal } from '@/src/ranch/herd/animal';

const FOLLOW_THE_DATA = { disabled: true };
const idOf = (animal: Animal): string => animal.id;

/** A long list of animals. It keeps its place until `view`, which names the search and filters, changes. */
export function AnimalList({ view, ...list }: FlashListProps<Animal> & { view: string }): ReactNode {
  const ref = useRef<FlashListRef<Animal>>(null);
  useLayoutEffect(() => ref.current?.scrollToTop({ animated: false }), [view]);
  return (
    <FlashList
      ref={ref}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      drawDistance={100}
      {...list}
    />
  );
}
