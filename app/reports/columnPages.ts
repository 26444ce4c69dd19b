import type { Column, Report } from '@/src/ranch/reports/report';
import { sum } from '@/src/records/numbers';
import { counted } from '@/src/records/text';

export interface PlacedColumn {
  column: Column;
  index: number;
  /** Includes `indent` and `COLUMN_GAP`. */
  width: number;
  indent: number;
}

export const COLUMN_GAP = 14;
/** Separates left-aligned text from a right-aligned number before it. */
const TEXT_INDENT = 16;

// Poppins at 16 for cells and 14 for headings.
const CELL_LETTER = 10;
const HEADING_LETTER = 7.6;
/** Wider than `HEADING_LETTER`, whose average includes spaces. Too low a value breaks a word in two. */
const HEADING_WORD_LETTER = 8.8;
const MIN_HEADING_WIDTH = 40;
const WRAP_BEYOND = 11;

function getLongestWordLength(text: string): number {
  return Math.max(...text.split(' ').map(({ length }) => length));
}

function estimateHeadingWidth(heading: string): number {
  const wordWidth = getLongestWordLength(heading) * HEADING_WORD_LETTER;
  return Math.max(heading.length * HEADING_LETTER, wordWidth, MIN_HEADING_WIDTH);
}

/**
 * Splits a wide table into pages that each fit the screen, every one led by the columns that name a row.
 * `longest` is each column's longest cell.
 */
export function paginateColumns(
  report: Report,
  longest: readonly string[],
  room: number,
  fontScale: number,
): PlacedColumn[][] {
  const { columns, keyColumns = 1 } = report;
  const placed = columns.map((column, index) => {
    const text = longest[index] ?? '';
    // Several key columns wrap at every space, to leave room for the figures.
    const unwrappedLength = index < keyColumns && keyColumns > 1 ? 0 : Math.min(text.length, WRAP_BEYOND);
    const letters = Math.max(unwrappedLength, getLongestWordLength(text));
    const heading = estimateHeadingWidth(column.short ?? column.title);
    const followsNumber = columns.slice(0, index).some(({ decimals }) => decimals);
    const indent = followsNumber && !column.decimals ? TEXT_INDENT : 0;
    const needed = Math.max(letters * CELL_LETTER, heading) * fontScale + COLUMN_GAP + indent;
    return {
      column,
      index,
      indent,
      width: index < keyColumns ? Math.min(needed, room / (keyColumns + 0.75)) : needed,
    };
  });
  const widthOf = (page: PlacedColumn[]): number => sum(page.map(({ width }) => width));
  const pages: PlacedColumn[][] = [];
  const rest = placed.slice(keyColumns);
  for (const next of [
    ...rest.filter(({ column }) => column.leads),
    ...rest.filter(({ column }) => !column.leads),
  ]) {
    const page = pages.at(-1);
    if (page && widthOf(page) + next.width <= room + COLUMN_GAP) page.push(next);
    else pages.push([...placed.slice(0, keyColumns), next]);
  }
  return pages.map((page) => page.sort((a, b) => a.index - b.index));
}

/** "5 more columns": those on the pages after `pageIndex`, excluding the key columns that every page repeats. */
export function formatRemainingColumns(pages: readonly PlacedColumn[][], pageIndex: number): string {
  const laterColumns = pages.slice(pageIndex + 1).flat();
  const remainingCount = laterColumns.filter((column) => !pages[pageIndex]?.includes(column)).length;
  return remainingCount > 0 ? counted(remainingCount, 'more column') : 'Last columns';
}
