import { Zip, ZipPassThrough } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';

import { concatenateBytes } from '@/src/ranch/core/chunks';
import { mapInSlices, type ProgressCallback } from '@/src/ranch/core/slices';

import { convertDateToSerial, convertSerialToDay } from '../parsing/dates';
import { appendRow, ImportFileError, MAX_SHEET_ROWS, type SheetRow, type SheetSource } from './sheet';
import { inflateEntries } from './zip';

export const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml';

const REQUIRED_ENTRY = /^xl\/(worksheets\/|_rels\/)?[^/]+\.(xml|rels)$/;
/** A cell with content, at or past column AAA or row 10,000. */
const DISTANT_CELL = /c\s[^<>]{0,80}?\br=["']([A-Z]{3,}\d+|[A-Z]+\d{5,})["'][^<>/]{0,80}><(?!\/)/g;
/** A row number beyond what any spreadsheet writes. */
const INVALID_ROW = /row\s[^<>]{0,80}?\br=["'](?!1?\d{1,6}["'])[^"']{1,80}["']/;
const ZERO_PADDING_FORMAT = /formatCode="(0{2,10})"/g;
/** Longer than any match of the patterns above, so that none is missed at a chunk boundary. */
const CHUNK_OVERLAP = 256;
const SPREADSHEET_PRECISION = 15;

/** read-excel-file allocates every row and column up to the last cell, so the limits are checked first. */
function validateDimensions(xml: string): void {
  if (INVALID_ROW.test(xml)) throw new ImportFileError('corrupt');
  for (const [, address = ''] of xml.matchAll(DISTANT_CELL)) {
    if (Number(address.replace(/\D+/, '')) > MAX_SHEET_ROWS) throw new ImportFileError('tooManyRows');
    if (/^[A-Z]{3}/.test(address)) throw new ImportFileError('tooManyColumns');
  }
}

/** read-excel-file inflates entries over 512 KB in a Worker, which Hermes lacks. Stored entries need none. */
async function repackUncompressed(
  bytes: Uint8Array,
  inspectXml: (xml: string) => void,
  onProgress: ProgressCallback,
): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw new ImportFileError('corrupt', { cause: error });
    outputChunks.push(chunk);
  });
  await inflateEntries(
    bytes,
    (name) => {
      if (!REQUIRED_ENTRY.test(name)) return undefined;
      const entry = new ZipPassThrough(name);
      const decoder = new TextDecoder();
      let xml = '';
      zip.add(entry);
      return (chunk, isLast) => {
        xml = xml.slice(-CHUNK_OVERLAP) + decoder.decode(chunk, { stream: true });
        inspectXml(xml);
        entry.push(chunk, isLast);
      };
    },
    onProgress,
  );
  zip.end();
  return concatenateBytes(outputChunks);
}

function formatCellValue(value: SheetData[number][number]): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(Number(value.toPrecision(SPREADSHEET_PRECISION)));
  if (!(value instanceof Date)) return value ?? '';
  // A year typed into a date column arrives as a day in 1905, and is converted back to the year.
  const serial = convertDateToSerial(value);
  return convertSerialToDay(serial) ?? String(serial);
}

async function convertRows(data: SheetData, onProgress: ProgressCallback): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  await mapInSlices(
    data,
    (values, index) => appendRow(rows, { line: index + 1, cells: values.map(formatCellValue) }),
    (rowCount) => onProgress(rowCount / data.length),
  );
  return rows;
}

export async function readWorkbook(bytes: Uint8Array, onProgress: ProgressCallback): Promise<SheetSource[]> {
  const paddingWidths = new Set<number>();
  const inspectXml = (xml: string): void => {
    validateDimensions(xml);
    for (const [, zeros = ''] of xml.matchAll(ZERO_PADDING_FORMAT)) paddingWidths.add(zeros.length);
  };
  const uncompressed = await repackUncompressed(bytes, inspectXml, onProgress);
  const sheets = await readXlsxFile(uncompressed).catch((cause: unknown) => {
    throw new ImportFileError('corrupt', { cause });
  });
  return sheets.map(({ sheet: name, data }) => ({
    name,
    readSheet: async (onSheetProgress) => ({
      rows: await convertRows(data, onSheetProgress),
      paddingWidths: [...paddingWidths],
    }),
  }));
}
