import { useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';

import { SelectBox } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { productDetails } from '@/src/ranch/health/doses';
import { EVENT_KINDS } from '@/src/ranch/health/eventTypes';
import type { Id } from '@/src/records/ids';

import { ProductPicker } from '../ProductPicker';
import { RecentProducts } from '../RecentProducts';
import { chosenProductValues, type FieldGroupProps } from './values';

/** Fills in everything that the product knows, or with no product empties it. */
export function fillFromProduct(form: FieldGroupProps['form'], ranch: Ranch, id?: Id): void {
  const product = ranch.get('products', id);
  const { lot, lotExpiry, ...filled } = chosenProductValues(ranch, product && productDetails(ranch, product));
  // What was typed before any product was chosen stays, where the product has nothing to say.
  const keepsTyped = !!product && !form.state.values.product;
  for (const name of Object.keys(filled) as (keyof typeof filled)[]) {
    if (filled[name] || !keepsTyped) form.setFieldValue(name, filled[name]);
  }
  // A lot and its expiry date are replaced or kept as a pair.
  const hasTypedLot = !!(form.state.values.lot || form.state.values.lotExpiry);
  if (!keepsTyped || !hasTypedLot) {
    form.setFieldValue('lot', lot);
    form.setFieldValue('lotExpiry', lotExpiry);
  }
  if (product?.unitPrice !== undefined) form.setFieldValue('cost', null);
}

export function ProductField({ form, ranch }: FieldGroupProps): ReactNode {
  const type = useSelector(form.store, ({ values }) => values.type);
  const name = useSelector(form.store, ({ values }) => values.product);
  const productId = useSelector(form.store, ({ values }) => values.productId);
  const [isChoosing, setChoosing] = useState(false);

  const choose = (id?: Id, current = ranch): void => fillFromProduct(form, current, id);
  return (
    <>
      <SelectBox
        label="Product"
        value={name}
        placeholder={EVENT_KINDS[type].doses ? 'Choose or add' : 'None given'}
        onPress={() => setChoosing(true)}
        onClear={() => choose()}
      />
      {!name && <RecentProducts ranch={ranch} type={type} onSelect={choose} />}
      {isChoosing && (
        <ProductPicker
          ranch={ranch}
          use={type === 'vaccination' ? type : 'treatment'}
          value={productId}
          onPick={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
