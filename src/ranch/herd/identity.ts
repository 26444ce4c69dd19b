import { groupBy, memoOn, NONE, type Ranch } from '../core';
import type { Animal } from './animal';

// Readers put a tag-type letter, an ISO header or padding zeros before the 15 digits.
const EID_SPELLING = /^(?:L?[AR])?(?:1000000|0*)(\d{15})$/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

/** The 15 digits of an electronic ID, however a reader spelled it. Undefined for any other text. */
export function readEid(text: string): string | undefined {
  return EID_SPELLING.exec(text.replace(/[\s._-]/g, ''))?.[1];
}

/** An ID as it is stored: an EID's 15 digits, or a registration number as typed. */
export function cleanExternalId(text: string): string {
  return readEid(text) ?? text.trim();
}

export function ruinedIdProblem(text: string): string | undefined {
  if (!SCIENTIFIC_NOTATION.test(text.trim())) return undefined;
  return `A spreadsheet shortened this ID to ${text.trim()} and its digits are lost. Enter all 15 digits.`;
}

/** Tags are compared without case or outer spaces. `007` and `7` stay different. */
export function tagKey(tag: string): string {
  return tag.trim().toLowerCase();
}

function lookUpBy(name: 'tag' | 'externalId'): (ranch: Ranch, text: string) => readonly Animal[] {
  const indexOf = memoOn((animals: readonly Animal[]) =>
    groupBy(animals, (animal) => animal[name] && tagKey(animal[name])),
  );
  return (ranch, text) => indexOf(ranch.animals()).get(tagKey(text)) ?? NONE;
}

/** Whatever their status: a tag is taken only while one of these is active. */
export const animalsTagged = lookUpBy('tag');

const byExternalId = lookUpBy('externalId');

/** Whatever their status. */
export function animalsWithId(ranch: Ranch, externalId: string): readonly Animal[] {
  return byExternalId(ranch, cleanExternalId(externalId));
}
