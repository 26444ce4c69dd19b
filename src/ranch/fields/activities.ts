import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { sumKnown } from '@/src/records/numbers';
import type { FieldActivityType } from '@/src/records/schemas/land';
import { capitalized, fold } from '@/src/records/text';

import { inOrder, propose, upsert, type Outcome, type Ranch } from '../core';

export type FieldActivity = Saved<'fieldActivities'>;
export type FieldActivityInput = Fields<'fieldActivities'> & { id?: Id };

export function saveFieldActivity(ranch: Ranch, { id, ...input }: FieldActivityInput): Outcome {
  const field = ranch.get('fields', input.fieldId);
  const hasQuantity = input.rate !== undefined || input.amount !== undefined;
  const content = { ...input, rateUnit: hasQuantity ? input.rateUnit : undefined };
  return propose(ranch, {
    label: `${capitalized(input.type)} on ${field?.name}`,
    writes: [upsert(ranch, 'fieldActivities', id, content)],
    problems: {
      fieldId: !field && 'Choose a field.',
      product: input.type !== 'irrigation' && !input.product?.trim() && 'Name what was put on the field.',
      rateUnit: hasQuantity && !input.rateUnit && 'Choose a unit.',
    },
  });
}

/** Newest first. */
export function listFieldActivities(ranch: Ranch, fieldId: Id): FieldActivity[] {
  return [...inOrder(ranch.where('fieldActivities', 'fieldId', fieldId))].reverse();
}

/** Returns undefined if no activity has a recorded cost. */
export function sumActivityCosts(activities: readonly FieldActivity[]): number | undefined {
  return sumKnown(activities.map(({ cost }) => cost));
}

/** Maps each folded product name to its latest activity of `type`, most recent first. */
export function indexLatestByProduct(ranch: Ranch, type: FieldActivityType): Map<string, FieldActivity> {
  const latestByProduct = new Map<string, FieldActivity>();
  const activities = inOrder(ranch.all('fieldActivities')).filter((activity) => activity.type === type);
  for (const activity of activities.reverse()) {
    const key = fold(activity.product ?? '');
    if (key && !latestByProduct.has(key)) latestByProduct.set(key, activity);
  }
  return latestByProduct;
}
