import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { fold } from '@/src/records/text';

import { groupBy, mayEdit, propose, refuse, update, type Outcome, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { headLabel } from '../herd/words';
import { animalsIn } from './corrections';
import { withdrawalText } from './products';
import { holdOn } from './withdrawal';

/** Doses that one figure from one label will settle. */
export interface BlankWithdrawal {
  key: string;
  first: Saved<'events'>;
  events: readonly Saved<'events'>[];
  /** False for a hand, when someone else logged them. */
  mayFill: boolean;
}

/** By product. Doses that name none are kept apart by the save that they came from. */
export function blankWithdrawals(ranch: Ranch, animals: readonly Animal[]): BlankWithdrawal[] {
  const blanks = animals.flatMap((animal) => holdOn(ranch, animal)?.unrecorded ?? []);
  const alike = groupBy(blanks, (event) =>
    [
      event.product ? fold(event.product) : (event.batchId ?? event.id),
      mayEdit(ranch, event) || event.createdBy,
    ].join(),
  );
  return [...alike]
    .flatMap(([key, events]) => {
      const [first] = events;
      return first ? { key, first, events, mayFill: mayEdit(ranch, first) } : [];
    })
    .sort((a, b) => Number(b.mayFill) - Number(a.mayFill));
}

/** The product learns the days too if it has none, so that its next dose is not blank. */
export function fillWithdrawal(
  ranch: Ranch,
  { eventIds, withdrawalDays }: { eventIds: readonly Id[]; withdrawalDays: number | undefined },
): Outcome {
  if (withdrawalDays === undefined)
    return refuse({ withdrawalDays: 'Enter the days from the label, or 0 for none.' });
  const events = eventIds.flatMap((id) => ranch.get('events', id) ?? []);
  const products = [...new Set(events.flatMap(({ productId }) => ranch.get('products', productId) ?? []))];
  return propose(ranch, {
    label: `${withdrawalText(withdrawalDays)}, ${headLabel(animalsIn(ranch, events))}`,
    writes: [
      ...events.map((event) => update('events', event, { withdrawalDays })),
      ...products
        .filter((product) => product.withdrawalDays === undefined && mayEdit(ranch, product))
        .map((product) => update('products', product, { withdrawalDays })),
    ],
  });
}
