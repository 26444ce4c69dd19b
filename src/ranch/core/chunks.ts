import { sum } from '@/src/records/numbers';

/** Splits an array or a byte array into consecutive chunks of at most `chunkLength` elements. */
export function splitIntoChunks<Chunk>(
  sequence: { length: number; slice(start: number, end: number): Chunk },
  chunkLength: number,
): Chunk[] {
  return Array.from({ length: Math.ceil(sequence.length / chunkLength) }, (_, index) =>
    sequence.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
