import { fold } from '@/src/records/text';

import { parseDate } from './dates';
import { FIELD_NAMES, FIELDS, type Field } from './fields';
import { parseUnit, type WeightUnit } from './weights';

const MAX_HEADER_LENGTH = 200;
const STOP_WORDS = new Set(['animal', 'no', 'nr', 'num', 'number', 'of', 'the', 'at', 'in', 'on', 's']);
const DATE_FORMAT_TOKEN = /^(dd|mmm?|yy|yyyy)$/;
const ABBREVIATIONS = new Map([
  ['wt', 'weight'],
  ['wgt', 'weight'],
  ['wean', 'weaning'],
  ['weaned', 'weaning'],
]);

function splitWords(header: string): string[] {
  const spaced = header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2');
  return fold(spaced).match(/[a-z]+|\d+/g) ?? [];
}

/** "Date of Birth" and "birth_date" normalize to the same key, as do "Wt (lbs)" and "Weight". */
function normalizeHeader(header: string): string {
  if (header.trim() === '#') return 'no';
  const words = splitWords(header).filter((word) => !parseUnit(word) && !DATE_FORMAT_TOKEN.test(word));
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  if (keywords.length === 0) return words[0] ?? '';
  return keywords
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .sort()
    .join(' ');
}

const normalizeAliases = (aliases = ''): string[] => aliases.split(',').map(normalizeHeader).filter(Boolean);

const MATCHERS = FIELD_NAMES.map((field) => {
  const { label, aliases, weakAliases } = FIELDS[field];
  const strongKeys = [normalizeHeader(label), ...normalizeAliases(aliases)];
  return { field, strongKeys, keys: [...strongKeys, ...normalizeAliases(weakAliases)] };
});
const STRONG_KEYS = new Set(MATCHERS.flatMap(({ strongKeys }) => strongKeys));

export function countKnownHeaders(cells: readonly string[]): number {
  const keys = cells.filter((cell) => /^\D/.test(cell)).map(normalizeHeader);
  return new Set(keys.filter((key) => STRONG_KEYS.has(key))).size;
}

/** Returns the unit that `texts` name, unless they name both. */
export function findUnit(...texts: string[]): WeightUnit | undefined {
  const [unit, otherUnit] = new Set(texts.flatMap(splitWords).flatMap((word) => parseUnit(word) ?? []));
  return otherUnit ? undefined : unit;
}

/** Returns "4/15/26" for "Wt 4/15/26 (lb)", and undefined for a header without a full date. */
export function extractHeaderDate(header: string): string | undefined {
  const text = header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/[a-z]+\.?/gi, (word) => (parseUnit(word) || normalizeHeader(word) === 'weight' ? '' : word))
    .replace(/[()[\]]/g, '')
    .trim();
  const { dmy, mdy } = parseDate(text);
  return /\D/.test(text) && (dmy ?? mdy) ? text : undefined;
}

/** Returns the field that each header maps to. */
export function matchHeaders(headers: readonly string[]): (Field | undefined)[] {
  // A header that is only a unit denotes a weight.
  const unclaimedKeys = headers.map((header) => normalizeHeader(header) || (findUnit(header) && 'weight'));
  const fields = headers.map((header): Field | undefined =>
    extractHeaderDate(header) ? 'datedWeight' : undefined,
  );
  for (const { field, keys } of MATCHERS) {
    const index = keys.map((key) => unclaimedKeys.indexOf(key)).find((keyIndex) => keyIndex >= 0);
    if (index === undefined) continue;
    fields[index] = field;
    unclaimedKeys[index] = undefined;
  }
  return fields;
}
