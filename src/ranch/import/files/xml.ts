import { decode, Parser } from 'saxen';

import { ignoreProgress } from '@/src/ranch/core/slices';

import { ImportFileError } from './sheet';
import { inflateEntry, type ZipEntry } from './zip';

/** saxen rescans an unfinished tag or text with every chunk, which is quadratic in its length. */
const MAX_TOKEN_BYTES = 1_000_000;
const FIVE_DIGIT_REFERENCE = /&#([1-9]\d{4,6}|x[1-9a-f][\da-f]{4,5});/gi;

/** Element names have no namespace prefix. Attribute values are not decoded. */
export interface XmlHandler {
  onOpenTag(name: string, getAttributes: () => Record<string, string>): void;
  onCloseTag?(name: string): void;
  onText?(text: string): void;
}

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  // saxen truncates a character reference to 16 bits, which would corrupt an emoji.
  return decode(text.replace(FIVE_DIGIT_REFERENCE, (_, code) => String.fromCodePoint(Number(`0${code}`))));
}

/** Streams `entry` to `handler` in time slices. Does nothing if `entry` is undefined. */
export async function parseXmlEntry(
  entry: ZipEntry | undefined,
  handler: XmlHandler,
  onProgress = ignoreProgress,
): Promise<void> {
  const decoder = new TextDecoder();
  let tokenBytes = 0;
  const parser = new Parser()
    .on('openTag', (name, getAttributes) => {
      tokenBytes = 0;
      handler.onOpenTag(getLocalName(name), getAttributes);
    })
    .on('closeTag', (name) => handler.onCloseTag?.(getLocalName(name)))
    .on('text', (text) => handler.onText?.(decodeEntities(text)))
    .on('cdata', (text) => handler.onText?.(text));
  const parseChunk = (chunk: Uint8Array, isLast: boolean): void => {
    tokenBytes += chunk.length;
    if (tokenBytes > MAX_TOKEN_BYTES) throw new ImportFileError('corrupt');
    parser.write(decoder.decode(chunk, { stream: !isLast }));
    if (isLast) parser.end();
  };
  if (entry) await inflateEntry(entry, parseChunk, onProgress);
}
