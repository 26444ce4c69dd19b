import Papa from 'papaparse';

import { formatNumber, POINT_STYLE, type NumberStyle } from '@/src/records/numbers';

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

/** A whole file. Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
export async function writeCsv(
  columns: readonly CsvColumn[],
  rows: Iterable<readonly Cell[]>,
  { decimal }: NumberStyle = POINT_STYLE,
): Promise<string> {
  const plain = { decimal, group: '' };
  const options = {
    delimiter: decimal === ',' ? ';' : ',',
    // Quoted whichever the delimiter, or a spreadsheet that splits on another would start a cell mid-text.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
  };
  const written = (cell: Cell, column?: CsvColumn): string => {
    if (cell === undefined) return '';
    if (typeof cell === 'string') return column?.isDay ? cell : guardText(cell);
    const [most, least] = column?.decimals ?? EVERY_STORED_DECIMAL;
    return formatNumber(cell, plain, most, least);
  };
  const header = Papa.unparse([columns.map(({ title }) => written(title))], options);
  const lines = await mapInSlices(rows, (cells) =>
    Papa.unparse([columns.map((column, index) => written(cells[index], column))], options),
  );
  return [BYTE_ORDER_MARK + header].concat(lines, '').join('\r\n');
}
