import type { StoredDocument } from '@/src/records/documents';

/** As a correction's `corrects`: the owner took it back, and the original stands. */
export const WITHDRAWN = 0;

export interface Versions {
  original: StoredDocument | undefined;
  correction: StoredDocument | undefined;
}

export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const fields = Object.keys(a) as (keyof object)[];
  return fields.length === Object.keys(b).length && fields.every((field) => isSame(a[field], b[field]));
}

/** Omits the stamp and the fields that `shownVersion` adds, which the security rules reject. */
export function fieldsOf(document: StoredDocument): Record<string, unknown> {
  const { id, createdBy, createdAt, updatedAt, deleted, corrects, correctedBy, rival, ...fields } = document;
  return fields;
}

/** Whoever wrote them, and whenever. */
export function saySame(a: StoredDocument, b: StoredDocument): boolean {
  return a.deleted === b.deleted && (a.deleted || isSame(fieldsOf(a), fieldsOf(b)));
}

/** The record as the app reads it: see `Saved`. */
export function shownVersion({ original, correction }: Versions): StoredDocument | undefined {
  if (!correction || correction.corrects === WITHDRAWN) return original;
  const { corrects = 0, ...content } = correction;
  const { createdBy, createdAt } = original ?? correction;
  const corrected = { ...content, createdBy, createdAt, correctedBy: correction.createdBy };
  if (!original || original.updatedAt <= corrects || saySame(original, correction)) return corrected;
  return correction.deleted
    ? { ...original, correctedBy: correction.createdBy, rival: original }
    : { ...corrected, rival: original };
}
