import type { Saved } from '@/src/records/documents';

import { compareDated, type Ranch } from '../core';
import type { Animal } from '../herd/animal';

/** A sale or a purchase. */
export type Trade = Saved<'transactions'>;
export type TradeKind = Trade['kind'];

/** Oldest first. */
export function tradesOf(ranch: Ranch, animal: Animal, kind: TradeKind): Trade[] {
  const linked = new Set(animal.ids.flatMap((id) => ranch.where('transactions', 'animalIds', id)));
  return [...linked].filter((trade) => trade.kind === kind).sort(compareDated);
}
