import type { Link } from '@/src/offline/link';
import type { LocalCopy } from '@/src/offline/localCopy';
import type { Shelf } from '@/src/offline/shelf';
import type { Dispute } from '@/src/ranch/disputes/disputes';

import type { SyncStatus } from './types';

const NOTE = 'sync';
const NOTE_EVERY_MS = 60_000;

interface SyncNote {
  lastSyncedAt?: number;
  /** The unreadable values that the user has been told of. */
  seen?: string[];
}

/** Puts the state of the queue and the link into words for the screens. */
export class SyncReport {
  private note: SyncNote = {};

  constructor(
    private readonly shelf: Shelf,
    private readonly copy: LocalCopy,
    private readonly link: Link,
  ) {}

  async open(): Promise<void> {
    this.note = (await this.shelf.readNote<SyncNote>(NOTE)) ?? {};
  }

  status(disputes: readonly Dispute[]): SyncStatus {
    const { connection, isCaughtUp, download, caughtUpAt } = this.link;
    const { queue, unreadable, isStorageFailing } = this.copy;
    const saves = queue.summaries();
    const unseen = (names: string[]): number =>
      names.filter((name) => !this.note.seen?.includes(name)).length;
    return {
      connection,
      isCaughtUp,
      pending: saves.reduce((count, save) => count + save.pending, 0),
      rejected: saves.reduce((count, save) => count + save.rejected.length, 0),
      saves,
      lastSyncedAt: caughtUpAt ?? this.note.lastSyncedAt,
      download,
      unreadable: { synced: unseen(unreadable.synced), unsent: unseen(unreadable.unsent) },
      isStorageFailing,
      disputes,
    };
  }

  noteLastSync(): void {
    const { caughtUpAt } = this.link;
    if (!caughtUpAt || Math.abs(caughtUpAt - (this.note.lastSyncedAt ?? 0)) < NOTE_EVERY_MS) return;
    this.change({ lastSyncedAt: caughtUpAt });
  }

  dismissUnreadable(): void {
    this.change({ seen: Object.values(this.copy.unreadable).flat() });
  }

  private change(changes: SyncNote): void {
    this.note = { ...this.note, ...changes };
    // On a full phone the next start shows an older time or an old notice, which errs on the safe side.
    this.shelf.writeNote(NOTE, this.note).catch(() => {});
  }
}
