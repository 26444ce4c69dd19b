const BEYOND_ASCII = /[^ -~]/;

/** For matching: ignores case, accents, outer spaces and the curl that iOS adds to quotes. */
export function fold(text: string): string {
  const lower = text.trim().toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Sorts as people count (2, 10, R2, R10) when compared as plain text, the same on every phone. */
export function naturalKey(text: string): string {
  return fold(text).replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function sortedByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: naturalKey(item.name) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);
}

/** "Angus · 4 yr · Main herd", leaving out what is not known. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1 day", "3 days". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "41, 52, 60 and 3 more". Calls `formatItem` only for the first `maxCount` items. */
export function formatTruncatedList<Item>(
  items: readonly Item[],
  maxCount: number,
  formatItem: (item: Item) => string,
): string {
  const listed = items.slice(0, maxCount).map(formatItem).join(', ');
  return items.length > maxCount ? `${listed} and ${items.length - maxCount} more` : listed;
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
