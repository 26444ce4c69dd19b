import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { splitIntoChunks } from '@/src/ranch/core/chunks';
import { forEachInSlices, type ProgressCallback } from '@/src/ranch/core/slices';
import { sum } from '@/src/records/numbers';

import { BYTES_PER_MEGABYTE, IMPORT_LIMITS, ImportFileError } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_ENTRY_COUNT = 20_000;
/** Small, because XML inflates to about twenty times its compressed size. */
const COMPRESSED_CHUNK_BYTES = 4_096;

export type ChunkConsumer = (chunk: Uint8Array, isLast: boolean) => void;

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
export function readEntrySizes(bytes: Uint8Array): Map<string, number> {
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

/**
 * Streams each entry for which `openEntry` returns a consumer. An entry may not exceed its declared size.
 * Uses fflate's synchronous classes, because the asynchronous ones need a Worker, which Hermes lacks.
 */
export async function inflateEntries(
  bytes: Uint8Array,
  openEntry: (name: string) => ChunkConsumer | undefined,
  onProgress: ProgressCallback,
): Promise<void> {
  const sizes = readEntrySizes(bytes);
  let remainingBytes = 0;
  const unzip = new Unzip((entry) => {
    const consumeChunk = openEntry(entry.name);
    if (!consumeChunk) return;
    remainingBytes += sizes.get(entry.name) ?? 0;
    sizes.delete(entry.name);
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) throw new ImportFileError('corrupt');
      consumeChunk(chunk, isLast);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  await forEachInSlices(splitIntoChunks(bytes, COMPRESSED_CHUNK_BYTES), onProgress, (chunk) =>
    translateZipErrors(() => unzip.push(chunk)),
  );
  if (remainingBytes > 0) throw new ImportFileError('corrupt');
}
