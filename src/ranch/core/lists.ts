import type { Day } from '@/src/records/days';
import type { Stamp } from '@/src/records/documents';
import { compareText } from '@/src/records/text';

import { memoOn } from './memo';

type Dated = Stamp & { date: Day };

export const NONE: readonly never[] = [];

/** By date, then as entered. The id settles a tie, so that every phone agrees. */
export function compareDated(a: Dated, b: Dated): number {
  return compareText(a.date, b.date) || a.createdAt - b.createdAt || compareText(a.id, b.id);
}

const sorted = memoOn((records: readonly Dated[]) => [...records].sort(compareDated));

/** Oldest first, so the last one wins. The same list gives the same result. */
export function inOrder<Item extends Dated>(records: readonly Item[]): readonly Item[] {
  return records.length < 2 ? records : (sorted(records) as Item[]);
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
