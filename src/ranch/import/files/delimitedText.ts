import Papa from 'papaparse';

import { splitIntoChunks } from '@/src/ranch/core/chunks';
import { mapInSlices, type ProgressCallback } from '@/src/ranch/core/slices';

import { countKnownHeaders } from '../parsing/headers';
import { appendRow, HEADER_SEARCH_ROWS, ImportFileError, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const DECODE_CHUNK_BYTES = 32_768;
const PARSE_CHUNK_LINES = 300;
const DELIMITER_SAMPLE_LENGTH = 2_000;
/** A spreadsheet can pad a CSV with empty lines up to its own row limit. */
const MAX_LINE_COUNT = 1_100_000;
const MAX_QUOTE_ERRORS = 200;
const QUOTE_ERROR = 'A quotation mark (") is out of place or never closed.';

export async function decodeText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks = splitIntoChunks(bytes, DECODE_CHUNK_BYTES);
  try {
    const parts = await mapInSlices(chunks, (chunk) => decoder.decode(chunk, { stream: true }));
    return parts.join('') + decoder.decode();
  } catch (cause) {
    throw new ImportFileError('undecodable', { cause });
  }
}

/** Prefers the delimiter that yields known headers: title lines and decimal commas mislead Papa's own guess. */
function detectDelimiter(lines: readonly string[]): string {
  const startIndex = Math.max(0, lines.findIndex(Boolean));
  const sample = lines
    .slice(startIndex, startIndex + HEADER_SEARCH_ROWS)
    .map((line) => line.slice(0, DELIMITER_SAMPLE_LENGTH));
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = sample.map((line) => line.split(delimiter)).filter((cells) => cells.length > 1);
    return { delimiter, rowCount: rows.length, headerCount: Math.max(0, ...rows.map(countKnownHeaders)) };
  });
  candidates.sort((a, b) => b.headerCount - a.headerCount || b.rowCount - a.rowCount);
  return candidates[0]?.delimiter ?? ',';
}

function parseLines(lines: readonly string[], delimiter: string): Papa.ParseResult<string[]> {
  // After a space, Papa would treat an opening quote as literal text.
  const spaceBeforeQuote = new RegExp(`[${delimiter}] +(?="[^"])`, 'g');
  return Papa.parse<string[]>(lines.join('\n').replace(spaceBeforeQuote, delimiter), {
    delimiter,
    newline: '\n',
  });
}

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

/** An unbalanced quote would consume the rows after it, so parsing restarts on the line after each error. */
function* parseRows(lines: readonly string[], delimiter: string): Generator<SheetRow> {
  let quoteErrorCount = 0;
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const { data, errors } = parseLines(lines.slice(lineIndex, lineIndex + PARSE_CHUNK_LINES), delimiter);
    const validRows = data.slice(0, errors[0]?.row);
    for (const cells of validRows) {
      yield { line: lineIndex + 1, cells };
      lineIndex += countLines(cells);
    }
    if (validRows.length > 0) continue;
    if (++quoteErrorCount > MAX_QUOTE_ERRORS) throw new ImportFileError('tooManyQuoteErrors');
    yield { line: lineIndex + 1, cells: lines[lineIndex]?.split(delimiter) ?? [], syntaxError: QUOTE_ERROR };
    lineIndex++;
  }
}

/** Parses CSV, tab-separated text or pasted cells. */
export async function parseDelimitedText(text: string, onProgress: ProgressCallback): Promise<Sheet> {
  const lines = text.split(/\r{0,2}\n|\r/, MAX_LINE_COUNT);
  if (lines.length === MAX_LINE_COUNT) throw new ImportFileError('tooManyRows');
  const delimiter = detectDelimiter(lines);
  const rows: SheetRow[] = [];
  await mapInSlices(
    parseRows(lines, delimiter),
    (row) => appendRow(rows, row),
    (rowCount) => onProgress(rowCount / lines.length),
  );
  return { rows, delimiter };
}
