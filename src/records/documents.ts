import type { Id } from './ids';
import type { Fields, Kind } from './kinds';

/** On every record. Times are milliseconds by the phone's clock. */
export interface Stamp {
  id: Id;
  createdBy: Id;
  createdAt: number;
  updatedAt: number;
  deleted: boolean;
}

/** A record as phones and Firestore store it. Firestore adds `syncedAt`. */
export interface StoredDocument extends Stamp {
  /** On the owner's correction of someone else's record: the `updatedAt` of the version corrected. */
  corrects?: number;
  [field: string]: unknown;
}

export const CORRECTION_SUFFIX = '~correction';

export function documentName(document: StoredDocument): string {
  return document.corrects === undefined ? document.id : document.id + CORRECTION_SUFFIX;
}

interface Corrected<K extends Kind> {
  /** The owner, when this content is their correction. The stamp still says who logged it, and when. */
  correctedBy?: Id;
  /**
   * The author's own version, when they changed it without seeing the correction. The owner decides
   * between the two. If the correction was a deletion, the author's version is also the one shown.
   */
  rival?: Stamp & Partial<Fields<K>>;
}

/** A record as the app reads it, with any correction in place of the original. */
export type Saved<K extends Kind> = Fields<K> & Stamp & Corrected<K>;

/** Keeps fields that only a newer version of the app knows. */
export function contentOf<K extends Kind>(record: Saved<K>): Fields<K> {
  const { id, createdBy, createdAt, updatedAt, deleted, correctedBy, rival, ...content } = record;
  return content as unknown as Fields<K>;
}
