import { useState, type ReactNode } from 'react';

import { ActionButton, OptionSheet } from '@/components';
import { useRanchStore } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { describeProduct, productsByLastUse } from '@/src/ranch/health/products';
import type { Id } from '@/src/records/ids';

import type { ProductUse } from './ProductFields';
import { ProductSheet } from './ProductSheet';

interface Props {
  ranch: Ranch;
  /** Products of this use come first, and a new one starts with it. */
  use: ProductUse;
  value?: Id;
  /** Gets the ranch as it is now, which has a product that was added a moment ago. */
  onPick(id: Id, ranch: Ranch): void;
  onClose(): void;
}

/** Chooses one of the ranch's products, or adds one. Mount it to open it. */
export function ProductPicker({ ranch, use, value, onPick, onClose }: Props): ReactNode {
  const store = useRanchStore();
  const products = productsByLastUse(ranch);
  const [isFirst] = useState(products.length === 0);
  const [isAdding, setAdding] = useState(false);

  function pick(id: Id): void {
    onClose();
    onPick(id, store.ranch.getState());
  }

  if (isFirst) return <ProductSheet {...{ ranch, use, onClose }} onAdded={pick} />;
  return (
    <OptionSheet
      visible
      title="Product"
      options={[...new Set([...products.filter((product) => product.use === use), ...products])].map(
        (product) => ({
          value: product.id,
          label: product.name,
          detail: describeProduct(ranch, product),
        }),
      )}
      value={value}
      onChange={pick}
      onClose={onClose}
      footer={
        <>
          <ActionButton look="outline" icon="plus" label="New product" onPress={() => setAdding(true)} />
          {isAdding && <ProductSheet {...{ ranch, use }} onAdded={pick} onClose={() => setAdding(false)} />}
        </>
      }
    />
  );
}
