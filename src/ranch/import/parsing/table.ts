import { forEachInSlices, type ProgressCallback } from '@/src/ranch/core/slices';

import { quoteCell } from '../cellText';
import {
  HEADER_SEARCH_ROWS,
  IMPORT_LIMITS,
  ImportFileError,
  type Sheet,
  type SheetRow,
} from '../files/sheet';
import { createChoices, type QuestionCollector } from '../questions';
import { collectSamples, createColumns, mapUnmatchedToNotes, type Column } from './columns';
import { IDENTITY_FIELDS } from './fields';
import { countKnownHeaders, findUnit } from './headers';
import type { WeightUnit } from './weights';

/** A sheet reduced to its data rows: no titles, headers or totals. */
export interface Table extends Sheet {
  /** Excludes columns without any value. */
  columns: Column[];
  /** The unit that the lines above the header row name. */
  titleUnit: WeightUnit | undefined;
}

const SUMMARY_LABEL =
  /^((grand |sub-? ?)?totals?|average|avg|mean|sum)( head| animals| weight)?([\s:.][\d\s:.,]*(head)?)?$/i;
const PUNCTUATION_ONLY = /^[-–—=_:+*`~|. ]*$/;

/** Returns -1 when the sheet has no header row. */
function findHeaderIndex(rows: readonly SheetRow[], questions: QuestionCollector): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, index) => ({
    index,
    width: cells.filter(Boolean).length,
    knownCount: countKnownHeaders(cells),
  }));
  const [best] = [...candidates].sort(
    (a, b) => b.knownCount - a.knownCount || b.width - a.width || a.index - b.index,
  );
  if (best?.knownCount) return best.index;

  const maxWidth = Math.max(...candidates.map(({ width }) => width));
  const index = candidates.findIndex(({ width }) => width * 2 > maxWidth);
  const { line, cells } = rows[index] as SheetRow;
  const answer = questions.getAnswer('header', () => ({
    message: `Line ${line} reads ${quoteCell(cells.filter(Boolean).join(', '))}. What is it?`,
    choices: createChoices({ header: 'Column headings', data: 'An animal' }),
  }));
  return answer === 'header' ? index : -1;
}

/** Prefixes repeated headers ("Date", "Weight", "Date", "Weight") with the merged cell above them. */
function qualifyHeaders(headers: readonly string[], cellsAbove: readonly string[]): string[] {
  let prefix = '';
  return headers.map((header, index) => {
    prefix = cellsAbove[index] || prefix;
    const isRepeated = !!header && headers.indexOf(header) !== headers.lastIndexOf(header);
    return isRepeated ? `${prefix} ${header}`.trim() : header;
  });
}

/** Whether the row under the header holds units. An animal named Kilo does not make it one. */
function isUnitsRow({ cells }: SheetRow): boolean {
  return (
    !/\d/.test(cells.join('')) &&
    cells.some((cell) => /^[([]?(kgs?|lbs?|pounds|kilograms)[)\]]?$/i.test(cell))
  );
}

function isDataRow(
  { cells }: SheetRow,
  headers: readonly string[],
  identityColumns: readonly Column[],
): boolean {
  if (headers.length > 0 && headers.every((header, index) => header === cells[index])) return false;
  const identityColumn = identityColumns.find(({ index }) => cells[index]);
  if (identityColumn?.field === 'key') return true;
  const label = (identityColumn?.field === 'tag' ? cells[identityColumn.index] : cells.find(Boolean)) ?? '';
  return !SUMMARY_LABEL.test(label) && !cells.every((cell) => PUNCTUATION_ONLY.test(cell));
}

/** An unquoted delimiter in a cell shifts every later cell into the wrong column. */
function markOverflow(row: SheetRow, headerCount: number, delimiter: string | undefined): SheetRow {
  const canOverflow = headerCount > 0 && !!delimiter && delimiter !== '\t';
  if (!canOverflow || row.syntaxError || row.cells.findLastIndex(Boolean) < headerCount) return row;
  const syntaxError = `It has more cells than there are headings. Put quotation marks around any text with “${delimiter}” in it.`;
  return { ...row, syntaxError };
}

export async function parseTable(
  sheet: Sheet,
  questions: QuestionCollector,
  onProgress: ProgressCallback,
): Promise<Table> {
  if (sheet.rows.length === 0) throw new ImportFileError('empty');
  const headerIndex = findHeaderIndex(sheet.rows, questions);
  const headers = sheet.rows[headerIndex]?.cells ?? [];
  const titleRows = sheet.rows.slice(0, Math.max(0, headerIndex));
  const bodyRows = sheet.rows.slice(headerIndex + 1);
  const unitsRow = bodyRows[0] && isUnitsRow(bodyRows[0]) ? bodyRows.shift() : undefined;
  const columns = createColumns({
    headers: qualifyHeaders(headers, titleRows.at(-1)?.cells ?? []),
    unitCells: unitsRow?.cells ?? [],
    columnCount: bodyRows.reduce((count, { cells }) => Math.max(count, cells.length), 0),
    answers: questions.answers,
  });
  const identityColumns = ['key', ...IDENTITY_FIELDS].flatMap((name) =>
    columns.filter(({ field }) => field === name),
  );

  const rows: SheetRow[] = [];
  await forEachInSlices(bodyRows, onProgress, (row) => {
    if (!isDataRow(row, headers, identityColumns)) return;
    rows.push(markOverflow(row, headers.length, sheet.delimiter));
    collectSamples(columns, row);
  });
  if (rows.length > IMPORT_LIMITS.rows) throw new ImportFileError('tooManyRows');
  if (rows.length === 0) throw new ImportFileError('noDataRows');
  const populatedColumns = columns.filter(({ samples }) => samples.length > 0);
  return {
    ...sheet,
    rows,
    columns: mapUnmatchedToNotes(populatedColumns, questions),
    titleUnit: findUnit(...titleRows.map(({ cells }) => cells.join(' '))),
  };
}
