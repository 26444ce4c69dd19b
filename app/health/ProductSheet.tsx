import type { ReactNode } from 'react';

import { ActionButton, Sheet, showProblems, useFeedback, useFormChanged } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { saveProduct } from '@/src/ranch/health/products';
import type { Id } from '@/src/records/ids';

import { LEAVE_QUESTION } from '../shared/useLeaveGuard';
import { useRecordForm } from '../shared/useRecordForm';
import { useSave } from '../shared/useSave';
import { ProductFields, productValues, readProduct, type ProductUse } from './ProductFields';

interface Props {
  ranch: Ranch;
  use?: ProductUse;
  onAdded(id: Id): void;
  onClose(): void;
}

/** Adds a product without leaving the form that needs it. Mount it to open it. */
export function ProductSheet({ ranch, use, onAdded, onClose }: Props): ReactNode {
  const save = useSave();
  const { ask } = useFeedback();
  const form = useRecordForm(() => productValues(ranch, { use }));
  const hasChanged = useFormChanged(form);

  async function add(): Promise<void> {
    const saved = await save((current) => saveProduct(current, readProduct(current, form.state.values)), {
      quiet: true,
      onProblems: (problems) => showProblems(form, problems),
    });
    const product = saved?.plan.writes[0];
    if (!product) return;
    onClose();
    onAdded(product.id);
  }

  async function close(): Promise<void> {
    if (!hasChanged || (await ask(LEAVE_QUESTION))) onClose();
  }

  return (
    <Sheet
      visible
      title="New product"
      onClose={close}
      footer={<ActionButton label="Add product" onPress={add} />}
    >
      <ProductFields form={form} ranch={ranch} />
    </Sheet>
  );
}
