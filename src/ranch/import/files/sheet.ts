import type { ProgressCallback } from '@/src/ranch/core/slices';
import { unguardText } from '@/src/ranch/reports/csv';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const IMPORT_LIMITS = { megabytes: 20, unpackedMegabytes: 200, rows: 50_000, columns: 500 } as const;
/** The header row must be among this many leading rows. */
export const HEADER_SEARCH_ROWS = 50;
/** Data rows plus any title and header rows. */
const MAX_SHEET_ROWS = IMPORT_LIMITS.rows + HEADER_SEARCH_ROWS;

export interface SheetRow {
  /** One-based, as an editor or a spreadsheet numbers it. */
  line: number;
  cells: string[];
  /** Set when the row could not be split into cells reliably. */
  syntaxError?: string;
}

export interface Sheet {
  /** Excludes empty rows. */
  rows: SheetRow[];
  /** Undefined for a workbook. */
  delimiter?: string;
}

export interface SheetSource {
  name: string;
  readSheet(onProgress: ProgressCallback): Promise<Sheet>;
}

const SPLIT_ADVICE = 'Split it, and import the parts one by one.';
const FILE_ERROR_MESSAGES = {
  tooLarge: `This is larger than ${IMPORT_LIMITS.megabytes} MB. ${SPLIT_ADVICE}`,
  zipTooLarge: `This is larger than ${IMPORT_LIMITS.megabytes} MB. Unzip it, then import animals.csv and weights.csv.`,
  unpackedTooLarge: `This unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB. Save the sheet you need as CSV, and import that.`,
  tooManyRows: `This has more than 50,000 rows. ${SPLIT_ADVICE}`,
  tooManyColumns: `This has more than ${IMPORT_LIMITS.columns} columns. Copy the ones you need into a new file.`,
  tooManyQuoteErrors: 'Quotation marks (") are out of place on many lines. Save the file again as CSV.',
  undecodable:
    'This is not UTF-8 text or an .xlsx workbook. Open it in your spreadsheet, and save it as “CSV UTF-8”, or as “Excel Workbook (.xlsx)” with no password.',
  unsupportedZip:
    'This is not an .xlsx workbook or a Headgate export. Unzip it, or export it from your spreadsheet as Excel or CSV.',
  corrupt: 'This file is damaged or cut short. Save or download it again.',
  empty: 'There is nothing in this file.',
  noDataRows: 'There are headings here, but no rows under them.',
};

/** The file as a whole cannot be imported. `message` is for the user. */
export class ImportFileError extends Error {
  constructor(
    readonly code: keyof typeof FILE_ERROR_MESSAGES,
    options?: ErrorOptions,
  ) {
    super(FILE_ERROR_MESSAGES[code], options);
  }
}

const NON_PRINTABLE_ASCII = /[^ -~]/;
const INVISIBLE_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff]/g;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;

function normalizeCell(cell: string): string {
  const text = unguardText(cell);
  if (!NON_PRINTABLE_ASCII.test(text)) return text.trim();
  return text.replace(INVISIBLE_CHARACTERS, '').replace(NO_BREAK_SPACES, ' ').normalize('NFC').trim();
}

/** Appends `row` to `rows` unless it is empty. Throws as soon as a size limit is exceeded. */
export function appendRow(rows: SheetRow[], row: SheetRow): void {
  if (row.cells.findLastIndex(Boolean) >= IMPORT_LIMITS.columns) throw new ImportFileError('tooManyColumns');
  const cells = row.cells.slice(0, IMPORT_LIMITS.columns).map((cell) => cell && normalizeCell(cell));
  if (cells.some(Boolean)) rows.push({ ...row, cells });
  if (rows.length > MAX_SHEET_ROWS) throw new ImportFileError('tooManyRows');
}
