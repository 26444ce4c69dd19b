import { concatenateBytes } from '@/src/ranch/core/chunks';
import { ignoreProgress, scaleProgress, type ProgressCallback } from '@/src/ranch/core/slices';

import { countKnownHeaders } from '../parsing/headers';
import { decodeText, parseDelimitedText } from './delimitedText';
import {
  BYTES_PER_MEGABYTE,
  HEADER_SEARCH_ROWS,
  IMPORT_LIMITS,
  ImportFileError,
  type Sheet,
  type SheetSource,
} from './sheet';
import { readWorkbook, WORKBOOK_ENTRY_NAME } from './workbook';
import { inflateEntry, isZip, readZipEntries, type ZipEntry } from './zip';

const MAX_FILE_BYTES = IMPORT_LIMITS.megabytes * BYTES_PER_MEGABYTE;
const IMPORTABLE_EXPORT_ENTRY = /^(animals|weights)(-\d+)?\.csv$/;

export interface FileInput {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** An open file, with one of its sheets selected and read. */
export interface ImportFile {
  name: string;
  sources: readonly SheetSource[];
  sheetIndex: number;
  sheet: Sheet;
}

function createZipEntrySource(name: string, entry: ZipEntry): SheetSource {
  return {
    name,
    async readSheet(onProgress) {
      const chunks: Uint8Array[] = [];
      await inflateEntry(entry, (chunk) => chunks.push(chunk), scaleProgress(onProgress, 0, 0.3));
      return parseDelimitedText(
        await decodeText(concatenateBytes(chunks)),
        scaleProgress(onProgress, 0.3, 1),
      );
    },
  };
}

async function listZipSources(bytes: Uint8Array, onProgress: ProgressCallback): Promise<SheetSource[]> {
  const entries = await readZipEntries(bytes, scaleProgress(onProgress, 0, 0.2));
  if (entries.has(WORKBOOK_ENTRY_NAME)) return readWorkbook(entries, scaleProgress(onProgress, 0.2, 1));
  const csvEntries = [...entries].filter(([name]) => IMPORTABLE_EXPORT_ENTRY.test(name));
  if (csvEntries.length === 0) throw new ImportFileError('unsupportedZip');
  return csvEntries.map(([name, entry]) => createZipEntrySource(name, entry));
}

/** Selects the first sheet with known headers, or else the longest: workbooks often start with a cover sheet. */
async function selectDefaultSheet(
  name: string,
  sources: readonly SheetSource[],
  onProgress: ProgressCallback,
): Promise<ImportFile> {
  let longest: ImportFile = { name, sources, sheetIndex: 0, sheet: { rows: [] } };
  for (const [sheetIndex, source] of sources.entries()) {
    const sheet = await source.readSheet(onProgress);
    const file = { name, sources, sheetIndex, sheet };
    const headerCandidates = sheet.rows.slice(0, Math.min(HEADER_SEARCH_ROWS, sheet.rows.length - 1));
    if (headerCandidates.some(({ cells }) => countKnownHeaders(cells) > 1)) return file;
    if (sheet.rows.length > longest.sheet.rows.length) longest = file;
  }
  return longest;
}

export async function openText(name: string, text: string, onProgress = ignoreProgress): Promise<ImportFile> {
  if (text.length > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
  const source: SheetSource = {
    name,
    readSheet: (onSheetProgress) => parseDelimitedText(text, onSheetProgress),
  };
  return selectDefaultSheet(name, [source], onProgress);
}

/** The content decides the format, not the extension. An oversized file is rejected before it is read. */
export async function openFile(input: FileInput, onProgress = ignoreProgress): Promise<ImportFile> {
  const { name, size } = input;
  if (size > MAX_FILE_BYTES) throw new ImportFileError(/\.zip$/i.test(name) ? 'zipTooLarge' : 'tooLarge');
  const bytes = await input.bytes();
  if (!isZip(bytes)) return openText(name, await decodeText(bytes), onProgress);
  const sources = await listZipSources(bytes, scaleProgress(onProgress, 0, 0.2));
  return selectDefaultSheet(name, sources, scaleProgress(onProgress, 0.2, 1));
}

export async function selectSheet(
  file: ImportFile,
  sheetIndex: number,
  onProgress = ignoreProgress,
): Promise<ImportFile> {
  const source = file.sources[sheetIndex];
  if (!source)
    throw new RangeError(`sheetIndex ${sheetIndex} is out of range for ${file.sources.length} sheets.`);
  return { ...file, sheetIndex, sheet: await source.readSheet(onProgress) };
}
