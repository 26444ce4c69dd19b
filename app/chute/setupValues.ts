import type { Setup, Task, Working } from '@/src/ranch/chute/workings';
import type { Ranch } from '@/src/ranch/core';
import { productDetails } from '@/src/ranch/health/doses';
import type { Id } from '@/src/records/ids';

export interface SetupValues {
  name: string;
  groupId: Id;
  weigh: boolean;
  pregCheck: boolean;
  products: Required<Setup['products'][number]>[];
  tasks: Required<Task>[];
}

export const BLANK_SETUP: SetupValues = {
  name: '',
  groupId: '',
  weigh: true,
  pregCheck: false,
  products: [],
  tasks: [],
};

export function taskValues(task: Task): Required<Task> {
  return { subject: '', site: '', method: '', ...task };
}

/** With the lot of its latest use. Nothing for a product that is no longer used. */
export function openBottle(ranch: Ranch, productId: Id): SetupValues['products'] {
  const product = ranch.get('products', productId);
  if (!product || product.retired) return [];
  const { lot = '', lotExpiry = '' } = productDetails(ranch, product);
  return [{ productId, lot, lotExpiry }];
}

export function valuesOf({ name, groupId = '', weigh, pregCheck, products, tasks }: Working): SetupValues {
  const bottles = products.map((bottle) => ({ lot: '', lotExpiry: '', ...bottle }));
  return { name, groupId, weigh, pregCheck, products: bottles, tasks: tasks.map(taskValues) };
}

/** An earlier working's set-up with today's bottles. */
export function repeatOf(ranch: Ranch, working: Working): SetupValues {
  return {
    ...valuesOf(working),
    groupId: ranch.get('groups', working.groupId)?.id ?? '',
    products: working.products.flatMap(({ productId }) => openBottle(ranch, productId)),
  };
}
