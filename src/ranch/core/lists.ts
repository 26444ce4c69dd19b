import type { Day } from '@/src/records/days';
import type { Stamp } from '@/src/records/documents';
import { compareText, fold } from '@/src/records/text';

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

/** The last of `records` by `compareDated`, without sorting them. `records` must not be empty. */
export function findLatest<Item extends Dated>(records: readonly Item[]): Item {
  return records.reduce((latest, record) => (compareDated(record, latest) > 0 ? record : latest));
}

/** Returns the record that has `name`. An unchanged name is accepted, since two offline phones can each add it. */
export function findNameConflict<Item extends { name: string }>(
  records: readonly Item[],
  name: string,
  existing: Item | undefined,
): Item | undefined {
  const key = fold(name);
  if (existing && fold(existing.name) === key) return undefined;
  return records.find((record) => fold(record.name) === key);
}

/** Binary search for the length of the prefix of `items` that satisfies `predicate`. */
export function countPrefix<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let low = 0;
  for (let high = items.length; low < high;) {
    const middle = (low + high) >> 1;
    if (predicate(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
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
