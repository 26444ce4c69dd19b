import { formatTruncatedList } from '@/src/records/text';

const MAX_QUOTED_LENGTH = 40;

export function truncateCell(text: string): string {
  const line = text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_QUOTED_LENGTH ? `${line}…` : line;
}

/** Formats a cell's text for use in a message. */
export function quoteCell(text: string): string {
  return `“${truncateCell(text)}”`;
}

const MAX_LISTED_NAMES = 3;

/** Returns "41, 52, 60 and 3 more". */
export function formatNameList(names: readonly string[]): string {
  return formatTruncatedList(names, MAX_LISTED_NAMES, truncateCell);
}
