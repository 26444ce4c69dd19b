import { Fragment, useState, type ReactNode } from 'react';

import { ActionButton, IconAction, Inline, ListLine, SectionHeading, useFormValues } from '@/components';
import { isExpired } from '@/src/ranch/health/doses';
import { describeProduct } from '@/src/ranch/health/products';
import type { Id } from '@/src/records/ids';

import { ProductPicker } from '../health/ProductPicker';
import { useLotExpiry } from '../health/useLotExpiry';
import type { SetupPartProps } from './SetupTasks';
import { openBottle, type SetupValues } from './setupValues';

export function SetupProducts({ ranch, form }: SetupPartProps): ReactNode {
  const { products } = useFormValues(form);
  const [isChoosing, setChoosing] = useState(false);
  const without = (id: Id): typeof products => products.filter(({ productId }) => productId !== id);
  return (
    <>
      <SectionHeading title="Given to every head" />
      {products.map((bottle, index) => {
        const product = ranch.get('products', bottle.productId);
        return (
          product && (
            <Fragment key={`${index}${product.id}`}>
              <ListLine
                title={product.name}
                detail={describeProduct(ranch, product)}
                action={
                  <IconAction
                    icon="close"
                    label={`Remove ${product.name}`}
                    onPress={() => form.setFieldValue('products', without(product.id))}
                  />
                }
              />
              <LotFields {...{ ranch, form, bottle, index }} productName={product.name} />
            </Fragment>
          )
        );
      })}
      <ActionButton look="outline" icon="plus" label="Add a product" onPress={() => setChoosing(true)} />
      {isChoosing && (
        <ProductPicker
          ranch={ranch}
          use="vaccination"
          onPick={(id, current) =>
            form.setFieldValue('products', [...without(id), ...openBottle(current, id)])
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

interface LotFieldsProps extends SetupPartProps {
  bottle: SetupValues['products'][number];
  index: number;
  productName: string;
}

function LotFields({ ranch, form, bottle, index, productName }: LotFieldsProps): ReactNode {
  const { handleLotChange, handleExpiryChange } = useLotExpiry(bottle, (day) =>
    form.setFieldValue(`products[${index}].lotExpiry`, day),
  );
  return (
    <Inline>
      <form.Text
        name={`products[${index}].lot`}
        label="Lot"
        aria-label={`Lot of ${productName}`}
        autoCapitalize="characters"
        onChange={handleLotChange}
      />
      <form.Day
        name={`products[${index}].lotExpiry`}
        label={isExpired(bottle, ranch.today) ? 'Expired' : 'Expires'}
        look="box"
        future
        clearable
        onChange={handleExpiryChange}
      />
    </Inline>
  );
}
