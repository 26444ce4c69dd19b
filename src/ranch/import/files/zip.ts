import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';

import { splitIntoChunks } from '@/src/ranch/core/chunks';
import { forEachInSlices, mapInSlices, type ProgressCallback } from '@/src/ranch/core/slices';
import { sum } from '@/src/records/numbers';

import { BYTES_PER_MEGABYTE, IMPORT_LIMITS, ImportFileError } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_ENTRY_COUNT = 20_000;
const CHUNK_BYTES = 8_192;
const DEFLATE_METHOD = 8;

export interface ZipEntry {
  /** As stored in the zip. */
  chunks: Uint8Array[];
  isDeflated: boolean;
  declaredSize: number;
}

export type ZipEntries = ReadonlyMap<string, ZipEntry>;

/** Leaves an entry compressed until it is read. */
class DeflatedPassThrough extends UnzipPassThrough {
  static override compression = DEFLATE_METHOD;
}

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function translateZipErrors(operation: () => void): void {
  try {
    operation();
  } catch (cause) {
    throw cause instanceof ImportFileError ? cause : new ImportFileError('corrupt', { cause });
  }
}

/** Returns the declared uncompressed size of each entry by name, without inflating any. */
function readEntrySizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let entryCount = 0;
  translateZipErrors(() =>
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (++entryCount > MAX_ENTRY_COUNT) throw new ImportFileError('unsupportedZip');
        sizes.set(name, originalSize);
        return false;
      },
    }),
  );
  if (sum(sizes.values()) > IMPORT_LIMITS.unpackedMegabytes * BYTES_PER_MEGABYTE) {
    throw new ImportFileError('unpackedTooLarge');
  }
  return sizes;
}

export async function readZipEntries(bytes: Uint8Array, onProgress: ProgressCallback): Promise<ZipEntries> {
  const sizes = readEntrySizes(bytes);
  const entries = new Map<string, ZipEntry>();
  const unzip = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    const isDeflated = file.compression === DEFLATE_METHOD;
    entries.set(file.name, { chunks, isDeflated, declaredSize: sizes.get(file.name) ?? 0 });
    file.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(DeflatedPassThrough);
  await forEachInSlices(splitIntoChunks(bytes, CHUNK_BYTES), onProgress, (chunk) =>
    translateZipErrors(() => unzip.push(chunk)),
  );
  if (entries.size < sizes.size) throw new ImportFileError('corrupt');
  return entries;
}

/** Uses fflate's synchronous class, because the asynchronous one needs a Worker, which Hermes lacks. */
function* inflateChunks({ chunks, isDeflated }: ZipEntry): Generator<Uint8Array> {
  if (!isDeflated) return yield* chunks;
  const output: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => output.push(...splitIntoChunks(bytes, CHUNK_BYTES)));
  for (const [index, chunk] of chunks.entries()) {
    translateZipErrors(() => inflate.push(chunk, index === chunks.length - 1));
    yield* output.splice(0);
  }
}

/** Streams the entry's content in time slices. Rejects if its size is not the declared one. */
export async function inflateEntry(
  entry: ZipEntry,
  consumeChunk: (chunk: Uint8Array, isLast: boolean) => void,
  onProgress: ProgressCallback,
): Promise<void> {
  let inflatedSize = 0;
  const handleChunk = (chunk: Uint8Array): void => {
    inflatedSize += chunk.length;
    if (inflatedSize > entry.declaredSize) throw new ImportFileError('corrupt');
    if (chunk.length > 0) translateZipErrors(() => consumeChunk(chunk, inflatedSize === entry.declaredSize));
  };
  await mapInSlices(inflateChunks(entry), handleChunk, () => onProgress(inflatedSize / entry.declaredSize));
  if (inflatedSize < entry.declaredSize) throw new ImportFileError('corrupt');
}
