import { SETTINGS } from '@/src/offline/server';
import type { Save } from '@/src/offline/types';
import { fieldsOf, saySame, shownVersion, WITHDRAWN, type Versions } from '@/src/offline/versions';
import type { StoredDocument } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { PARENT_KINDS, type Kind } from '@/src/records/kinds';

import type { Identity } from './types';

/** A `Write` of any kind, the settings included. */
export interface AnyWrite {
  kind: string;
  id: Id;
  fields: object | null;
  /** When a correction is put back as it was: the version that it had corrected. */
  corrects?: number;
}

/** Turns writes into the documents of one save. */
export class Stamper {
  readonly save: Save;
  private readonly places = new Map<Id, number>();

  constructor(
    private readonly identity: Identity,
    label: string,
    now: number,
    lastSaveId: number,
  ) {
    this.save = { id: Math.max(now - 1, lastSaveId), label, savedAt: now, records: [], replaced: [] };
  }

  add({ kind, id, fields, corrects }: AnyWrite, versions: Versions): void {
    const { userId, role } = this.identity;
    const { original, correction } = versions;
    const known = original ?? correction;
    if (!fields && !known) return;
    const isCorrection = original ? original.createdBy !== userId : !!correction;
    if (isCorrection && role !== 'owner')
      throw new Error('Only the owner, or whoever logged this, can change it.');

    const before = isCorrection ? correction : original;
    const entered = ++this.save.id;
    const shown = !fields && PARENT_KINDS.includes(kind as Kind) ? shownVersion(versions) : undefined;
    const document: StoredDocument = {
      ...(shown ? fieldsOf(shown) : fields),
      id,
      createdBy: userId,
      createdAt: kind === SETTINGS ? 0 : (known?.createdAt ?? entered),
      // Never behind the version that it replaces, so a wrong clock locks nothing.
      updatedAt: Math.max(this.save.savedAt, (before?.updatedAt ?? 0) + 1),
      deleted: !fields,
    };
    for (const field in document) if (document[field] === undefined) delete document[field];
    if (isCorrection) {
      // A deletion stays the owner's word, even of a record that its author deleted too.
      const agrees = !!original && !!fields && saySame(original, document);
      document.corrects = corrects ?? (agrees ? WITHDRAWN : (original?.updatedAt ?? correction?.corrects));
    }

    // Of two writes to one record, the later stands.
    const { records, replaced } = this.save;
    const place = this.places.get(id);
    if (place !== undefined && records[place]?.kind === kind)
      return void (records[place] = { kind, document });
    this.places.set(id, records.push({ kind, document }) - 1);
    if (before) replaced.push({ kind, document: before });
  }
}
