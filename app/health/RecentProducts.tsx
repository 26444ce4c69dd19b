import type { ReactNode } from 'react';

import { ChipButton, ChipBar } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { productsByLastUse } from '@/src/ranch/health/products';
import type { Id } from '@/src/records/ids';
import type { EventType } from '@/src/records/schemas/health';

interface Props {
  ranch: Ranch;
  type: EventType;
  onSelect(id: Id): void;
}

const MAX_PRODUCT_COUNT = 6;

/** One-tap shortcuts to the products for this event type, most recently used first. */
export function RecentProducts({ ranch, type, onSelect }: Props): ReactNode {
  const products = productsByLastUse(ranch).filter(({ use }) => use === type);
  if (products.length === 0) return null;
  return (
    <ChipBar>
      {products.slice(0, MAX_PRODUCT_COUNT).map(({ id, name }) => (
        <ChipButton key={id} label={name} onPress={() => onSelect(id)} />
      ))}
    </ChipBar>
  );
}
