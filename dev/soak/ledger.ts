import { isDeepStrictEqual } from 'node:util';

import { SETTINGS, type Filed } from '@/src/offline/server';
import { groupBy, type Write } from '@/src/ranch/core';
import { contentOf, CORRECTION_SUFFIX, documentName, type Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { mayRead, SCHEMAS, type Kind } from '@/src/records/kinds';
import { compareText } from '@/src/records/text';
import type { Receipt } from '@/src/store/types';

import type { Server } from './server';
import type { SimulatedPhone } from './world';

export const SOAKED_KINDS = ['animals', 'events', 'expenses'] as const satisfies Kind[];
export type SoakedKind = (typeof SOAKED_KINDS)[number];

export type Witness = Pick<SimulatedPhone, 'role' | 'store' | 'ranch' | 'sync' | 'disk'>;

export interface Fault {
  type: 'lost' | 'doubled' | 'unlike' | 'crashed';
  detail: string;
}

const pathOf = ({ kind, document }: Filed): string => `${kind}/${documentName(document)}`;
const notesOf = (record: object | null | undefined): unknown =>
  record && 'notes' in record ? record.notes : undefined;

const STAMP_FIELDS = ['id', 'createdBy', 'createdAt', 'updatedAt', 'deleted', 'corrects'];

/** The security rules reject such a field, whereas the simulated server does not. */
function findUnknownField({ kind, document }: Filed): string | undefined {
  const { shape } = SCHEMAS[kind as Kind];
  return Object.keys(document).find((field) => !(field in shape) && !STAMP_FIELDS.includes(field));
}

/** What the users were told, kept apart from the code under test. Every write has notes of its own. */
export class Ledger {
  readonly faults: Fault[] = [];
  readonly saved: (Filed & { phone: Witness; isDiscarded?: true })[] = [];
  /** Saves that were begun and never answered, because the app was killed. They may or may not count. */
  private readonly unanswered = new Set<{ ids: Id[]; isAllNew: boolean }>();
  private readonly failedNotes = new Set<unknown>();
  private readonly discardedIds = new Set<unknown>();

  constructor(private readonly server: Server) {}

  fault(type: Fault['type'], detail: string): void {
    this.faults.push({ type, detail });
  }

  async commit(phone: Witness, writes: Write[]): Promise<Receipt | undefined> {
    const { store, ranch, role } = phone;
    const seen = writes.map(({ kind, id }) => ranch.get(kind, id));
    const attempt = { ids: writes.map(({ id }) => id), isAllNew: !seen.some(Boolean) };
    this.unanswered.add(attempt);
    const receipt = await store.commit({ label: 'Entry', writes }).catch(() => undefined);
    this.unanswered.delete(attempt);
    for (const [place, { kind, id, fields }] of writes.entries()) {
      if (!receipt) {
        if (fields) this.failedNotes.add(notesOf(fields));
        continue;
      }
      const document = receipt.records[place]?.document;
      const before = seen[place];
      const isOwn = (before?.rival ? undefined : (before?.correctedBy ?? before?.createdBy)) === role;
      if (document?.id !== id || (fields ? notesOf(document) !== notesOf(fields) : !document.deleted)) {
        this.fault('lost', `${id} was saved with other content.`);
      } else if (
        before &&
        isOwn &&
        document.updatedAt <= before.updatedAt &&
        !this.isDiscardedVersion(before)
      ) {
        this.fault('lost', `An edit of ${id} is stamped no later than what it replaced.`);
      } else this.saved.push({ kind, document, phone });
    }
    for (const record of receipt?.records ?? []) {
      const field = findUnknownField(record);
      if (field) this.fault('lost', `${pathOf(record)} has the unknown field ${field}.`);
    }
    return receipt;
  }

  /** The store chooses what an Undo writes, so any later version of these is allowed. */
  undoing(receipt: Receipt): void {
    this.unanswered.add({ ids: receipt.records.map(({ document }) => document.id), isAllNew: false });
  }

  discarding(phone: Witness, records: readonly Filed[]): void {
    const paths = new Set(records.map(pathOf));
    for (const entry of this.saved)
      if (entry.phone === phone && paths.has(pathOf(entry))) entry.isDiscarded = true;
    for (const { document } of records) this.discardedIds.add(document.id);
  }

  /** After a restart on an undamaged disk, whatever this phone added is still in view, signal or no. */
  checkStillShown(phone: Witness): void {
    const touched = new Set([...this.unanswered].flatMap(({ ids }) => ids));
    for (const [id, [entry, later]] of groupBy(this.saved, ({ document }) => document.id)) {
      if (!entry || later || entry.phone !== phone || touched.has(id) || this.isTakenBack(entry)) continue;
      const shown = phone.ranch.get(entry.kind as Kind, id);
      if (notesOf(shown) !== notesOf(entry.document)) this.fault('lost', `${id} is gone after a restart.`);
    }
  }

  checkEnd(phones: readonly Witness[]): void {
    this.checkNothingLost();
    this.checkNothingDoubled();
    for (const { sync, role, disk } of phones) {
      if (!sync.isCaughtUp || sync.pending + sync.rejected > 0)
        this.fault('unlike', `The ${role} is not synced.`);
      if (disk.files.size > 0) this.fault('unlike', `The ${role} keeps spares of what was sent.`);
    }
    this.checkShown(phones);
  }

  checkShown(phones: readonly Witness[]): void {
    for (const phone of phones) this.checkAgainstServer(phone);
    for (const kind of SOAKED_KINDS) {
      const [first, ...others] = phones
        .filter(({ role }) => mayRead(role, kind))
        .map(({ ranch }) => [...ranch.all(kind)].sort((a, b) => compareText(a.id, b.id)));
      if (others.some((other) => !isDeepStrictEqual(other, first)))
        this.fault('unlike', `The ${kind} differ.`);
    }
  }

  /** A phone shows a discarded version until the discard is stored, but no edit replaces that version. */
  private isDiscardedVersion({ id, updatedAt }: { id: Id; updatedAt: number }): boolean {
    return this.saved.some(
      ({ document, isDiscarded }) => isDiscarded && document.id === id && document.updatedAt === updatedAt,
    );
  }

  private isTakenBack({ document }: Filed): boolean {
    return this.discardedIds.has(document.id) || this.discardedIds.has(document.animalId);
  }

  /** The server holds each document's last writer's version. */
  private checkNothingLost(): void {
    const uncertain = new Set([...this.unanswered].flatMap(({ ids }) => ids));
    for (const [path, entries] of groupBy(this.saved, pathOf)) {
      const kept = entries.filter((entry) => !entry.isDiscarded);
      if (!kept[0]) continue;
      const final = this.server.get(kept[0].kind, documentName(kept[0].document));
      if (!final || kept.some(({ document }) => document.updatedAt > final.updatedAt)) {
        this.fault('lost', `The last version of ${path} never reached the server.`);
      } else if (!uncertain.has(final.id) && !entries.some((entry) => this.isTakenBack(entry))) {
        const isKnown = entries.some(({ document }) => isDeepStrictEqual(document, final));
        if (!isKnown) this.fault('lost', `${path} ended as nobody saved it.`);
      }
    }
    for (const { ids, isAllNew } of this.unanswered) {
      const wanted = ids.filter((id) => !this.discardedIds.has(id));
      const landed = wanted.filter((id) => SOAKED_KINDS.some((kind) => this.server.get(kind, id))).length;
      if (isAllNew && landed > 0 && landed < wanted.length) this.fault('lost', 'Only part of a save landed.');
    }
  }

  /** A save that failed and still landed counts too, since the user has entered it again. */
  private checkNothingDoubled(): void {
    const owners = new Map<unknown, Id>();
    for (const { document } of SOAKED_KINDS.flatMap((kind) => [...this.server.rows(kind).values()])) {
      const notes = notesOf(document);
      if (notes === undefined) continue;
      if (this.failedNotes.has(notes)) this.fault('doubled', `${document.id} landed though its save failed.`);
      if ((owners.get(notes) ?? document.id) !== document.id)
        this.fault('doubled', `${document.id} is a copy.`);
      owners.set(notes, document.id);
    }
  }

  private checkAgainstServer({ ranch, role }: Witness): void {
    if (ranch.settings.name !== this.server.get(SETTINGS, SETTINGS)?.name)
      this.fault('unlike', 'The name differs.');
    for (const kind of SOAKED_KINDS) {
      const expected = new Map<Id, unknown>();
      for (const { document: original } of mayRead(role, kind) ? this.server.rows(kind).values() : []) {
        if (original.corrects !== undefined) continue;
        const correction = this.server.get(kind, original.id + CORRECTION_SUFFIX);
        const stands =
          correction?.corrects && (!correction.deleted || original.updatedAt <= correction.corrects);
        const { corrects, ...shown } = stands ? correction : original;
        if (!shown.deleted) expected.set(shown.id, contentOf(shown as unknown as Saved<SoakedKind>));
      }
      const live = ranch.all(kind).filter(({ deleted }) => !deleted);
      const actual = new Map(live.map((record) => [record.id, contentOf(record)]));
      if (!isDeepStrictEqual(actual, expected))
        this.fault('unlike', `The ${role}'s ${kind} are not the server's.`);
    }
  }
}
