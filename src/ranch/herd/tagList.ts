import { LIMITS } from '@/src/records/limits';
import type { Problems } from '@/src/records/problems';

import { readEid, ruinedIdProblem } from './identity';

export type TagSource = { list: string } | { prefix?: string; start: string; end: string };

export interface ListedTag {
  tag?: string;
  externalId?: string;
  /** Why the line itself could not be read. */
  problem?: string;
}

export interface TagList {
  tags: ListedTag[];
  /** What is wrong with the list or range as a whole. There are then no tags. */
  problems: Problems;
}

const MOST_DIGITS = 15;
const TOO_MANY = `Add at most ${LIMITS.bulk} at a time.`;
const refused = (problems: Problems): TagList => ({ tags: [], problems });

function readRange(prefix: string, start: string, end: string): TagList {
  if (!/^\d+$/.test(start)) return refused({ start: 'Enter a whole number.' });
  if (!/^\d+$/.test(end)) return refused({ end: 'Enter a whole number.' });
  const length = Number(end) - Number(start) + 1;
  if (length < 1) return refused({ end: 'The range runs backwards. End on the higher number.' });
  if (length > LIMITS.bulk) return refused({ end: TOO_MANY });
  if (Math.max(start.length, end.length) > MOST_DIGITS)
    return refused({ end: `Use at most ${MOST_DIGITS} digits.` });
  const tagAt = (index: number): string => prefix + String(Number(start) + index).padStart(start.length, '0');
  return { tags: Array.from({ length }, (_, index) => ({ tag: tagAt(index) })), problems: {} };
}

const isId = (cell: string): boolean => !!(readEid(cell) ?? ruinedIdProblem(cell));

/** A tag, an EID, a tag with its EID, or several tags with commas between. */
function readLine(line: string): ListedTag[] {
  const cells = line
    .split(/[,;\t][,;\s]*/, LIMITS.bulk * 2)
    .map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'))
    .filter(Boolean);
  const ids = cells.filter(isId);
  const tags = cells.filter((cell) => !isId(cell));
  if (ids.length === 1 && tags.length === 1) return [{ tag: tags[0], externalId: ids[0] }];
  if (cells.length > 1 && line.trim().includes('\t')) {
    return [{ tag: cells[0], problem: 'This line has several columns. Paste only the tags.' }];
  }
  return cells.map((cell) => (isId(cell) ? { externalId: cell } : { tag: cell }));
}

function readList(list: string): TagList {
  const tags: ListedTag[] = [];
  for (const [line] of list.matchAll(/[^\r\n]+/g)) {
    tags.push(...readLine(line));
    if (tags.length > LIMITS.bulk) return refused({ list: TOO_MANY });
  }
  return tags.length > 0 ? { tags, problems: {} } : refused({ list: 'Enter the tags, one on each line.' });
}

export function readTags(source: TagSource): TagList {
  if ('list' in source) return readList(source.list);
  return readRange(source.prefix?.trimStart() ?? '', source.start.trim(), source.end.trim());
}
