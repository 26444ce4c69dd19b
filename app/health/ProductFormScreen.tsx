import type { ReactNode } from 'react';

import { Notice, Text } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { mayEdit, memberName } from '@/src/ranch/core';
import { deleteProduct, describeProduct, saveProduct } from '@/src/ranch/health/products';

import type { ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { StackPage } from '../shared/StackPage';
import { useRecordForm } from '../shared/useRecordForm';
import { ProductFields, productValues, readProduct } from './ProductFields';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactNode {
  const { id } = route.params;
  const ranch = useRanch();
  const product = ranch.get('products', id);
  const form = useRecordForm(() => productValues(ranch, product));
  if (product && !mayEdit(ranch, product)) {
    return (
      <StackPage title={product.name}>
        <Text>{describeProduct(ranch, product)}</Text>
        {product.notes ? <Text tone="muted">{product.notes}</Text> : null}
        <Notice
          message={`${memberName(ranch, product.createdBy)} keeps this product. You can still change the dose, lot or withdrawal each time you give it.`}
        />
      </StackPage>
    );
  }
  return (
    <FormPage
      form={form}
      title={id ? 'Edit product' : 'New product'}
      saveLabel={id ? 'Save product' : 'Add product'}
      action={(current, values) => saveProduct(current, { id, ...readProduct(current, values) })}
      deletion={
        id ? { label: 'Delete product', action: (current) => deleteProduct(current, { id }) } : undefined
      }
    >
      <ProductFields form={form} ranch={ranch} />
      <form.Text name="notes" label="Notes" multiline />
      {id ? <form.Switch name="retired" label="No longer used" /> : null}
      {id ? <Notice message="Doses already logged keep the values that they were given with." /> : null}
    </FormPage>
  );
}
