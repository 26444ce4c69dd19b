import type { StoredDocument } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Clock } from '@/src/scheduling/clock';
import { createSerialQueue } from '@/src/scheduling/serialQueue';
import { TimeSlicer } from '@/src/scheduling/timeSlicer';

import { Journal, type Cursor, type Cursors } from './journal';
import { Queue, type Entry, type Mark } from './queue';
import { SaveFiles } from './saveFiles';
import type { Filed } from './server';
import { Shards, type Tier } from './shards';
import type { Shelf } from './shelf';
import type { Sizes } from './sizes';
import type { Save, SaveOptions } from './types';
import { isSame, type Versions } from './versions';

/** One ranch on this phone: what the server last said, with this phone's unsent saves laid over it. */
export class LocalCopy {
  readonly queue = new Queue();
  isStorageFailing = false;
  private readonly shards: Shards;
  private readonly journal: Journal;
  private readonly files: SaveFiles;
  // Two queues, so that a save never waits for a fold.
  private readonly enqueueFileTask = createSerialQueue();
  private readonly enqueueJournalTask = createSerialQueue();
  /** Shared until it starts, so that batches acknowledged together are replaced by the sender together. */
  private nextJournalWrite: Promise<void> | undefined;
  /** Known from a reply and not yet from a watch, whose pages may lag behind. */
  private readonly aheadOfWatch = new Set<StoredDocument>();

  /** `onChange` hears of each document whose version in view is replaced. */
  constructor(
    private readonly shelf: Shelf,
    private readonly clock: Clock,
    sizes: Sizes,
    private readonly onChange: (record: Filed) => void,
  ) {
    this.shards = new Shards(shelf, sizes);
    this.journal = new Journal(shelf, this.shards, sizes);
    this.files = new SaveFiles(shelf, sizes);
  }

  /** Reads the journal and the queue. Writes nothing. */
  async open(): Promise<void> {
    const slicer = new TimeSlicer(this.clock);
    const names = await this.shelf.names();
    const marks = await this.journal.read(names, slicer, this.onChange);
    const saves = await this.files.read(names, slicer);
    const marksById = new Map(saves.map(({ id }): [number, Mark[]] => [id, []]));
    for (const mark of marks) if (!this.files.damaged.has(mark[0])) marksById.get(mark[0])?.push(mark);
    for (const save of saves) {
      await this.queue.add(save, marksById.get(save.id) ?? [], slicer, this.onChange);
      await slicer.yieldIfNeeded();
    }
    this.journal.lastSaveId = Math.max(this.journal.lastSaveId, this.files.lastId);
  }

  /** Both tiers must be in before anything but `save` changes the copy. */
  load(tier: Tier, slicer: TimeSlicer): Promise<void> {
    return this.journal.readShards(tier, this.onChange, slicer);
  }

  get lastSaveId(): number {
    return this.journal.lastSaveId;
  }

  get unreadable(): { synced: string[]; unsent: string[] } {
    return { synced: [...this.journal.setAside], unsent: this.files.unreadable };
  }

  cursor(kind: string): Cursor | undefined {
    return this.journal.cursors[kind];
  }

  syncedCount(kind: string): number {
    return this.shards.slots.of(kind, false).size + this.shards.slots.of(kind, true).size;
  }

  synced(record: Filed): StoredDocument | undefined {
    return this.shards.get(record);
  }

  versions(kind: string, id: Id): Versions {
    return { original: this.inView(kind, id, false), correction: this.inView(kind, id, true) };
  }

  /** Disk first, then memory. */
  async save(save: Save, options: SaveOptions): Promise<void> {
    const slicer = new TimeSlicer(this.clock);
    this.journal.lastSaveId = save.id;
    await this.enqueueFileTask(() => this.files.write(save, slicer, options));
    await this.queue.add(save, [], slicer, this.onChange);
    // The saves stay as they are if there is no room to bundle them.
    this.enqueueFileTask(() => this.files.bundle()).catch(() => {});
  }

  /** Takes in a page from a watch. */
  receive(kind: string, documents: readonly StoredDocument[], cursor?: Cursor): Promise<void> {
    const records = documents
      .map((document) => ({ kind, document }))
      .filter((record) => {
        const known = this.shards.get(record);
        if (known && this.aheadOfWatch.has(known)) {
          if (record.document.updatedAt < known.updatedAt) return false;
          this.aheadOfWatch.delete(known);
        }
        return this.learn(record);
      });
    return this.writeDown(records, cursor && { [kind]: cursor });
  }

  /** The server took these, or has `newer` in the place of one. */
  acknowledge(entries: readonly Entry[], newer?: StoredDocument): Promise<void> {
    const records: Filed[] = [];
    for (const entry of entries) {
      const record = { kind: entry.kind, document: newer ?? entry.document };
      const known = this.shards.get(record);
      this.changing(record, () => {
        this.queue.settle(entry);
        // On a tie, only the watch can tell which of the two the server took last.
        if (known && known.updatedAt >= record.document.updatedAt) return;
        if (known) this.aheadOfWatch.delete(known);
        this.aheadOfWatch.add(record.document);
        this.shards.put(record);
        records.push(record);
      });
    }
    return this.writeDown(records);
  }

  decide(verdict: 'reject' | 'retry' | 'discard', entries: readonly Entry[]): Promise<void> {
    for (const entry of entries) this.changing(entry, () => this.queue[verdict](entry));
    return this.writeDown();
  }

  /** Resolves once the news is on disk, or once that has failed and is left for the next call. */
  writeDown(records: readonly Filed[] = [], cursors: Cursors = {}): Promise<void> {
    this.journal.add({ records, marks: this.queue.takeMarks(), cursors });
    this.nextJournalWrite ??= new Promise((resolve) => {
      void this.enqueueJournalTask(async () => {
        this.nextJournalWrite = undefined;
        const slicer = new TimeSlicer(this.clock);
        const finished = this.queue.finished();
        try {
          await this.journal.write(slicer);
          this.isStorageFailing = false;
          resolve();
          this.queue.forget(await this.enqueueFileTask(() => this.files.release(finished)));
          await this.journal.tidy(slicer, () => this.queue.allMarks());
        } catch {
          this.isStorageFailing = true;
          resolve();
        }
      });
    });
    return this.nextJournalWrite;
  }

  /** Resolves when every write that has begun has ended. */
  async rest(): Promise<void> {
    await this.enqueueJournalTask(() => this.enqueueFileTask(async () => {}));
  }

  private inView(kind: string, id: Id, isCorrection: boolean): StoredDocument | undefined {
    return (
      this.queue.latest.of(kind, isCorrection).get(id) ?? this.shards.slots.of(kind, isCorrection).get(id)
    )?.document;
  }

  /** Returns whether the document is news. */
  private learn(record: Filed): boolean {
    const unsent = this.queue.latest.get(record);
    const isEcho = !!unsent && isSame(unsent.document, record.document);
    const isNews = !isSame(this.shards.get(record), record.document);
    this.changing(record, () => {
      if (isNews) this.shards.put(isEcho ? unsent : record);
      if (unsent && (isEcho || record.document.updatedAt > unsent.document.updatedAt))
        this.queue.settle(unsent);
    });
    return isNews;
  }

  private changing(record: Filed, change: () => void): void {
    const { id, corrects } = record.document;
    const before = this.inView(record.kind, id, corrects !== undefined);
    change();
    if (!isSame(before, this.inView(record.kind, id, corrects !== undefined))) this.onChange(record);
  }
}
