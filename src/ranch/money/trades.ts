import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import { compareDated, inOrder, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import type { NewTags } from '../herd/retag';
import { callName, classWord } from '../herd/words';
import type { Terms } from './price';
import { TRADE_WORDS } from './words';

/** A sale or a purchase. */
export type Trade = Saved<'transactions'>;
export type TradeKind = Trade['kind'];

/** Without `head`, the animals are counted. */
export interface TradeInput extends Terms, Pick<Trade, 'counterparty' | 'holdReason' | 'notes'> {
  id?: Id;
  date: Day;
  animalIds: readonly Id[];
  /** Gives each animal the load's average as an estimated weight. */
  recordsWeights?: boolean;
  /** Makes a purchase's date its animals' arrival date. */
  setsArrival?: boolean;
  /** For animals taken off a sale whose tags have gone to others. */
  newTags?: NewTags;
}

/** Oldest first. */
export function tradesOf(ranch: Ranch, animal: Animal, kind: TradeKind): Trade[] {
  const linked = new Set(animal.ids.flatMap((id) => ranch.where('transactions', 'animalIds', id)));
  return [...linked].filter((trade) => trade.kind === kind).sort(compareDated);
}

/** Buyers or sellers, the latest first. */
export function recentParties(ranch: Ranch, kind: TradeKind): string[] {
  const trades = inOrder(ranch.all('transactions')).filter((trade) => trade.kind === kind);
  return [...new Set(trades.flatMap(({ counterparty }) => counterparty ?? []).reverse())];
}

/** "Sale of steer 641", "Purchase of 84 head". A bare tag would read as a head count. */
export function tradeTitle(
  ranch: Ranch,
  { kind, head, animalIds }: Pick<Trade, 'kind' | 'head' | 'animalIds'>,
): string {
  const only = head === 1 && ranch.animal(animalIds[0]);
  const subject = only ? `${classWord(only).toLowerCase()} ${callName(only)}` : `${head} head`;
  return `${TRADE_WORDS[kind].one} of ${subject}`;
}
