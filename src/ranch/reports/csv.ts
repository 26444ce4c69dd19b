import Papa from 'papaparse';

import { formatNumber, POINT_STYLE, type NumberStyle } from '@/src/records/numbers';

import { splitIntoChunks } from '../core/chunks';
import { mapInSlices } from '../core/slices';

export const CSV_TYPE = 'text/csv';

/** Undefined is a value that is not known, and is left blank. */
export type Cell = string | number | undefined;

export interface CsvColumn {
  title: string;
  /** Its cells are days, which a spreadsheet should read as dates. Any other text is guarded. */
  isDay?: boolean;
  decimals?: readonly [most: number, least?: number];
}

const FORMULA_START = /^'*(\s*[=+\-@]|[\t\r])/;
const SAFE_WHOLE_NUMBER = /^(0|[1-9]\d{0,10})$/;
// Digits among nothing but the marks and words of numbers, dates and times: 007, 1-2, 12E3, MAR1, 4 P.
const NUMBER_LIKE =
  /^(true|false|(?=.*\d)([\d ,.:/%$€£¥()+-]|\d[et]|\d ?[ap]m?$|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*(?![a-z]))+)$/i;
const LONGEST_NUMBER_LIKE = 250;
const QUOTED_AS_TEXT = /^="([^"]*)"$/;

/**
 * Keeps text as text in a spreadsheet. What would run as a formula gets an apostrophe. What would turn
 * into a number or a date is written `="007"`, which shows as typed and can hold no quote of its own.
 */
export function guardText(text: string): string {
  if (FORMULA_START.test(text)) return `'${text}`;
  if (text.length > LONGEST_NUMBER_LIKE || SAFE_WHOLE_NUMBER.test(text)) return text;
  return NUMBER_LIKE.test(text) ? `="${text}"` : text;
}

/** The exact inverse of `guardText`. */
export function unguardText(cell: string): string {
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1);
  return QUOTED_AS_TEXT.exec(cell)?.[1] ?? cell;
}

// Without this mark, Excel reads the file in the computer's own code page and ruins accents.
const BYTE_ORDER_MARK = '\ufeff';
const EVERY_STORED_DECIMAL = [7] as const;
const LINE_ENDING = '\r\n';
// Quoted whichever the delimiter, or a spreadsheet that splits on another would start a cell mid-text.
const POSSIBLE_DELIMITER = /[;\t]|,\D/;

/** Few enough rows to format within one time slice. */
export const CSV_CHUNK_ROWS = 100;

/** Where the decimal mark is a comma, spreadsheets expect semicolons between cells. `rows` must not be empty. */
export function formatCsvRows(
  columns: readonly CsvColumn[],
  rows: readonly (readonly Cell[])[],
  { decimal }: NumberStyle,
): string {
  const ungroupedStyle = { decimal, group: '' };
  // Blank cells stay undefined, which Papa skips far faster than an empty string.
  const formatCell = (cell: Cell, { isDay, decimals = EVERY_STORED_DECIMAL }: CsvColumn): Cell => {
    if (typeof cell === 'number') return formatNumber(cell, ungroupedStyle, decimals[0], decimals[1]);
    return !cell || isDay ? cell : guardText(cell);
  };
  const formattedRows = rows.map((cells) => columns.map((column, index) => formatCell(cells[index], column)));
  const text = Papa.unparse(formattedRows, {
    delimiter: decimal === ',' ? ';' : ',',
    newline: LINE_ENDING,
    quotes: (cell: string) => POSSIBLE_DELIMITER.test(cell),
  });
  return text + LINE_ENDING;
}

export function formatCsvHeader(columns: readonly CsvColumn[], style: NumberStyle): string {
  const titles = columns.map(({ title }) => title);
  const textColumns = titles.map((title) => ({ title }));
  return BYTE_ORDER_MARK + formatCsvRows(textColumns, [titles], style);
}

/** Returns a whole file. */
export async function writeCsv(
  columns: readonly CsvColumn[],
  rows: readonly (readonly Cell[])[],
  style: NumberStyle = POINT_STYLE,
): Promise<string> {
  const chunks = await mapInSlices(splitIntoChunks(rows, CSV_CHUNK_ROWS), (chunk) =>
    formatCsvRows(columns, chunk, style),
  );
  return formatCsvHeader(columns, style) + chunks.join('');
}
