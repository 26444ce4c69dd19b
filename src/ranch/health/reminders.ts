import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import type { Ranch } from '../core';
import { productDetails, type ProductDetails } from './doses';
import { expectsRepeat, followUpName, followUpType } from './followUps';

type Event = Saved<'events'>;

/** The same product again, as it was given. A vet's longer withdrawal outlasts the label's. */
function repeatOf(ranch: Ranch, first: Event, all: readonly Event[]): ProductDetails {
  const { product, productId, doseUnit, doseCount, repeatDays } = first;
  const listed = ranch.get('products', productId);
  const label: ProductDetails = listed ? productDetails(ranch, listed) : { product, productId, doseUnit };
  const dose = all.every((event) => event.dose === first.dose) ? first.dose : undefined;
  const followsLabel = !!label.dosePerKg || doseUnit !== label.doseUnit;
  const periods = [label, ...all].flatMap(({ withdrawalDays }) => withdrawalDays ?? []);
  return {
    ...label,
    dose: followsLabel ? label.dose : (dose ?? label.dose),
    route: first.route ?? label.route,
    withdrawalDays: periods.length > 0 ? Math.max(...periods) : undefined,
    doseCount,
    repeatDays,
  };
}

/** What the form is filled in with when it is opened from one line of what is due. */
export function followUpDetails(
  ranch: Ranch,
  followUpIds: readonly Id[],
): ProductDetails & Pick<Event, 'subject'> {
  const all = followUpIds.flatMap((id) => ranch.get('events', id) ?? []);
  const [due] = all;
  if (!due) return {};
  const type = followUpType(due);
  if (type === due.type) return { ...repeatOf(ranch, due, all), subject: due.subject };
  if (expectsRepeat(due)) return repeatOf(ranch, due, all);
  return type === 'other' ? { subject: followUpName(due) } : {};
}
