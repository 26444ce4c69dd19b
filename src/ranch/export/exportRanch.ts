import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Saved, Stamp } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Kind } from '@/src/records/kinds';
import { sum, type NumberStyle } from '@/src/records/numbers';
import { compareText, fold } from '@/src/records/text';

import type { Ranch } from '../core';
import { splitIntoChunks } from '../core/chunks';
import { ignoreProgress, mapInSlices, scaleProgress, type ProgressCallback } from '../core/slices';
import { getMachineStatus } from '../equipment/status';
import { photoFileName } from '../herd/photos';
import { callName } from '../herd/words';
import { CSV_CHUNK_ROWS, formatCsvHeader, formatCsvRows } from '../reports/csv';
import { createTable, type ExportTable } from './exportTable';
import { createAnimalTables, createWeightTables } from './herdTables';
import { createRecordColumns } from './recordColumns';

export const ZIP_TYPE = 'application/zip';

/** Animals and weights have importable tables of their own. */
type GenericKind = Exclude<Kind, 'animals' | 'weights'>;

const FILE_NAMES: Record<GenericKind, string> = {
  events: 'events',
  groups: 'groups',
  merges: 'merged-animals',
  products: 'products',
  workings: 'chute-workings',
  photos: 'photos',
  transactions: 'sales-and-purchases',
  expenses: 'expenses',
  fields: 'fields',
  rotations: 'pasture-moves',
  fieldActivities: 'field-work',
  equipment: 'equipment',
  meterReadings: 'meter-readings',
  maintenance: 'maintenance',
  schedules: 'maintenance-schedules',
  rainReadings: 'rain',
};
const CHUNK_BYTES = 65_536;

export interface ExportIo {
  /** Resolves to undefined when this phone does not hold the photo. */
  readPhoto(fileName: string): Promise<Uint8Array | undefined>;
  /** Receives the zip file's bytes in order. */
  appendChunk(chunk: Uint8Array): void;
}

async function addEntry(
  zip: Zip,
  entry: ZipDeflate | ZipPassThrough,
  chunks: Iterable<Uint8Array>,
): Promise<void> {
  zip.add(entry);
  await mapInSlices(chunks, (chunk) => entry.push(chunk));
  entry.push(new Uint8Array(), true);
}

function getPhotoPath(ranch: Ranch, { id, animalId }: Saved<'photos'>): string {
  const animal = ranch.animal(animalId);
  const safeName = fold(animal ? callName(animal) : '')
    .replace(/[^a-z\d]+/g, '_')
    .toUpperCase();
  return `photos/${safeName}-${id}.jpg`;
}

/** Returns the path in the zip of each photo that this phone holds, by record id. */
async function addPhotos(
  zip: Zip,
  ranch: Ranch,
  io: ExportIo,
  onProgress: ProgressCallback,
): Promise<Map<Id, string>> {
  const paths = new Map<Id, string>();
  const photos = ranch.all('photos');
  for (const [index, photo] of photos.entries()) {
    onProgress(index / photos.length);
    const bytes = await io.readPhoto(photoFileName(photo.id));
    if (!bytes) continue;
    // JPEG data is already compressed.
    const entry = new ZipPassThrough(getPhotoPath(ranch, photo));
    await addEntry(zip, entry, splitIntoChunks(bytes, CHUNK_BYTES));
    paths.set(photo.id, entry.filename);
  }
  return paths;
}

/** Groups by date in time slices, because sorting all events at once would block the UI. */
async function sortByDate(records: readonly (Stamp & { date?: string })[]): Promise<Stamp[]> {
  const recordsByDate = new Map<string, Stamp[]>();
  await mapInSlices(records, (record) => {
    const { date = '' } = record;
    if (!recordsByDate.has(date)) recordsByDate.set(date, []);
    recordsByDate.get(date)?.push(record);
  });
  const sorted: Stamp[] = [];
  await mapInSlices(
    [...recordsByDate].sort(([a], [b]) => compareText(a, b)),
    ([, sameDayRecords]) => {
      for (const record of sameDayRecords.sort((a, b) => a.createdAt - b.createdAt)) sorted.push(record);
    },
  );
  return sorted;
}

async function createGenericTables(
  ranch: Ranch,
  photoPaths: ReadonlyMap<Id, string>,
): Promise<ExportTable[]> {
  const tables: ExportTable[] = [];
  for (const kind of Object.keys(FILE_NAMES) as GenericKind[]) {
    const columns = createRecordColumns(ranch, kind);
    if (kind === 'photos')
      columns.unshift({ title: 'File', getCell: ({ id }) => photoPaths.get(id) ?? 'Not on this phone' });
    if (kind === 'equipment') {
      const meterIndex = columns.findIndex(({ title }) => title === 'Meter unit');
      columns.splice(meterIndex, 0, {
        title: 'Current meter',
        getCell: (machine) => getMachineStatus(ranch, machine as Saved<'equipment'>).meter,
      });
    }
    tables.push(createTable(FILE_NAMES[kind], columns, await sortByDate(ranch.all(kind))));
  }
  return tables;
}

/** Yields the CSV in chunks of bounded size: a sale's row can list 500 animals. */
function* encodeTable(
  { columns, rowCount, getRow }: ExportTable,
  style: NumberStyle,
  onRowsWritten: (rowCount: number) => void,
): Generator<Uint8Array> {
  yield strToU8(formatCsvHeader(columns, style));
  for (let startIndex = 0; startIndex < rowCount; startIndex += CSV_CHUNK_ROWS) {
    const length = Math.min(CSV_CHUNK_ROWS, rowCount - startIndex);
    const rows = Array.from({ length }, (_, offset) => getRow(startIndex + offset));
    yield* splitIntoChunks(strToU8(formatCsvRows(columns, rows, style)), CHUNK_BYTES);
    onRowsWritten(length);
  }
}

/** Streams a zip with a CSV for each kind of record, and the photos on this phone, to `io.appendChunk`. */
export async function exportRanch(
  ranch: Ranch,
  io: ExportIo,
  onProgress = ignoreProgress,
): Promise<{ missingPhotoCount: number }> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    io.appendChunk(chunk);
  });
  const photoCount = ranch.all('photos').length;
  const photoFraction = photoCount > 0 ? 0.3 : 0;
  const photoPaths = await addPhotos(zip, ranch, io, scaleProgress(onProgress, 0, photoFraction));

  const onTableProgress = scaleProgress(onProgress, photoFraction, 1);
  const tables = [
    ...createAnimalTables(ranch),
    ...(await createWeightTables(ranch, scaleProgress(onTableProgress, 0, 0.05))),
    ...(await createGenericTables(ranch, photoPaths)),
  ];
  const onRowProgress = scaleProgress(onTableProgress, 0.05, 1);
  const totalRowCount = sum(tables.map(({ rowCount }) => rowCount));
  let writtenRowCount = 0;
  for (const table of tables) {
    const chunks = encodeTable(table, ranch.measures.style, (rowCount) => {
      writtenRowCount += rowCount;
      onRowProgress(writtenRowCount / totalRowCount);
    });
    await addEntry(zip, new ZipDeflate(`${table.name}.csv`, { level: 1 }), chunks);
  }
  zip.end();
  return { missingPhotoCount: photoCount - photoPaths.size };
}
