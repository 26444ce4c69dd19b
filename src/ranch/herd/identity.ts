import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { LIMITS } from '@/src/records/limits';
import type { Problems } from '@/src/records/problems';
import { fold } from '@/src/records/text';

import { groupBy, memoOn, NONE, type Ranch } from '../core';
import { findOrderIndex, orderKey, type Animal } from './animal';
import { classWord, fullName } from './words';

const PLAIN_EID = /^\d{15}$/;
// Readers put a tag-type letter, an ISO header or padding zeros before the 15 digits.
const EID_SPELLING = /^(?:L?[AR])?(?:1000000|0*)(\d{15})$/i;
const EID_LENGTH = 15;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

/** The 15 digits of an electronic ID, however a reader spelled it. Undefined for any other text. */
export function readEid(text: string): string | undefined {
  if (text.length < EID_LENGTH) return undefined;
  if (PLAIN_EID.test(text)) return text;
  return EID_SPELLING.exec(text.replace(/[\s._-]/g, ''))?.[1];
}

/** An ID as it is stored: an EID's 15 digits, or a registration number as typed. */
export function cleanExternalId(text: string): string {
  return readEid(text) ?? text.trim();
}

/** Separates an EID's three-digit prefix, as printed on the tag. Any other ID is returned unchanged. */
export function formatExternalId(externalId: string): string {
  return readEid(externalId)?.replace(/^\d{3}/, '$& ') ?? externalId;
}

export function ruinedIdProblem(text: string): string | undefined {
  if (!SCIENTIFIC_NOTATION.test(text.trim())) return undefined;
  return `A spreadsheet shortened this ID to ${text.trim()} and its digits are lost. Enter all 15 digits.`;
}

/** Tags are compared without case or outer spaces. `007` and `7` stay different. */
export function tagKey(tag: string): string {
  return tag.trim().toLowerCase();
}

/** Whatever their status: a tag is taken only while one of these is active. */
export function animalsTagged(ranch: Ranch, tag: string): readonly Animal[] {
  const animals = ranch.animals();
  const start = orderKey({ tag }, '');
  const key = tagKey(tag);
  return animals
    .slice(findOrderIndex(animals, start), findOrderIndex(animals, `${start}~`))
    .filter((animal) => animal.tag && tagKey(animal.tag) === key);
}

const byExternalId = memoOn((animals: readonly Animal[]) => groupBy(animals, ({ keys }) => keys.externalId));

/** Whatever their status. */
function animalsWithId(ranch: Ranch, externalId: string): readonly Animal[] {
  const key = fold(cleanExternalId(externalId));
  return (key && byExternalId(ranch.animals()).get(key)) || NONE;
}

const activeBesides = (animals: readonly Animal[], id: Id | undefined): Animal | undefined =>
  animals.find((animal) => animal.status === 'active' && animal.id !== id);

/** The active animal that wears this tag, other than `ownId`. */
export function tagHolder(ranch: Ranch, tag: string | undefined, ownId?: Id): Animal | undefined {
  return tag ? activeBesides(animalsTagged(ranch, tag), ownId) : undefined;
}

/** The active animal that has this EID, other than `ownId`. Other kinds of ID may repeat. */
export function eidHolder(ranch: Ranch, externalId: string | undefined, ownId?: Id): Animal | undefined {
  const eid = externalId && readEid(externalId);
  return eid ? activeBesides(animalsWithId(ranch, eid), ownId) : undefined;
}

/** Why an active animal can't have this tag or ID. */
export function takenProblems(
  ranch: Ranch,
  { tag, externalId }: { tag?: string; externalId?: string },
  ownId?: Id,
): Problems {
  const problems: Problems = {};
  const tagged = tagHolder(ranch, tag, ownId);
  if (tagged) {
    const holder = tagged.name ?? `an active ${classWord(tagged).toLowerCase()}`;
    problems.tag = `Duplicate tag: ${holder} already has ${tagged.tag}. Use another.`;
  }
  const chipped = eidHolder(ranch, externalId, ownId);
  if (chipped) problems.externalId = `Duplicate EID: ${fullName(chipped)} already has it.`;
  return problems;
}

/** `41-27` for dam 41's calf of 2027, then `41-27B` for its twin. */
export function suggestCalfTag(
  ranch: Ranch,
  dam: Animal,
  birthDate: Day,
  alsoTaken: readonly string[] = [],
): string | undefined {
  if (!dam.tag) return undefined;
  const stem = `${dam.tag.slice(0, LIMITS.tagLength - 4)}-${birthDate.slice(2, 4)}`;
  const taken = alsoTaken.map(tagKey);
  return ['', ...'BCDEFGHJKLMNPQRSTUVWXYZ']
    .map((letter) => stem + letter)
    .find((tag) => !taken.includes(tagKey(tag)) && !tagHolder(ranch, tag));
}

/** The animal that a reader has just scanned: the active one, if the EID has been used again. */
export function scannedAnimal(ranch: Ranch, text: string): Animal | undefined {
  const eid = readEid(text);
  const holders = eid ? animalsWithId(ranch, eid) : NONE;
  const active = holders.filter((animal) => animal.status === 'active');
  const [only, other] = active.length > 0 ? active : holders;
  return other ? undefined : only;
}
