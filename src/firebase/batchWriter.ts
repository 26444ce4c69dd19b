import {
  doc,
  serverTimestamp,
  waitForPendingWrites,
  writeBatch,
  type DocumentReference,
} from 'firebase/firestore';

import { SETTINGS, type Filed } from '@/src/offline/server';
import { documentName } from '@/src/records/documents';
import { createSerialQueue } from '@/src/scheduling/serialQueue';

import { commitDocuments } from './liteRequests';

/** Fewer records cost the full SDK's cache too little to need another path. */
const MIN_LITE_RECORD_COUNT = 50;

interface QueuedBatch {
  records: readonly Filed[];
  resolve(result?: Promise<void>): void;
}

/**
 * Combines the batches of a large upload into one Firestore Lite commit. Other batches, and those of a
 * failed Lite commit, go to the full SDK, which retries until the server responds.
 *
 * Commits never overlap. If they did, they could become visible out of `syncedAt` order, and another
 * phone would page past the earlier one and miss it until its next recheck.
 */
export class BatchWriter {
  /** The Lite commit in flight. Resolves to whether the server acknowledged it. */
  liteCommit: Promise<boolean> | undefined;
  private abortController: AbortController | undefined;
  private readonly queuedBatches: QueuedBatch[] = [];
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly ranch: DocumentReference,
    private readonly waitForOwnTask: () => Promise<void>,
  ) {}

  write(records: readonly Filed[]): Promise<void> {
    return new Promise((resolve) => {
      if (this.queuedBatches.length === 0) void this.enqueue(() => this.flushQueue());
      this.queuedBatches.push({ records, resolve });
    });
  }

  /** Stops waiting for the Lite commit in flight, so that the full SDK sends its batches. */
  abortLiteCommit(): void {
    this.abortController?.abort();
  }

  private async flushQueue(): Promise<void> {
    await this.waitForOwnTask();
    const isLargeUpload = getRecords(this.queuedBatches).length >= MIN_LITE_RECORD_COUNT;
    // A rejection means that the user changed, and the SDK then stops sending those writes.
    if (isLargeUpload) await waitForPendingWrites(this.ranch.firestore).catch(() => {});
    const batches = this.queuedBatches.splice(0);
    if (isLargeUpload && (await this.tryLiteCommit(getRecords(batches)))) {
      for (const { resolve } of batches) resolve();
      return;
    }
    for (const { records, resolve } of batches) {
      resolve(this.commitWithFullSdk(records));
      await this.waitForOwnTask();
    }
  }

  private async tryLiteCommit(records: readonly Filed[]): Promise<boolean> {
    if (records.some(({ kind }) => kind === SETTINGS)) return false;
    const documents = records.map(({ kind, document: stored }) => ({
      path: `${this.ranch.path}/${kind}/${documentName(stored)}`,
      data: stored,
    }));
    this.abortController = new AbortController();
    this.liteCommit = commitDocuments(this.ranch.firestore.app, documents, this.abortController.signal)
      .then(() => true)
      .catch(() => false)
      .finally(() => (this.liteCommit = undefined));
    return this.liteCommit;
  }

  private async commitWithFullSdk(records: readonly Filed[]): Promise<void> {
    const { ranch } = this;
    const batch = writeBatch(ranch.firestore);
    for (const { kind, document: stored } of records) {
      const { name, units, currency, updatedAt } = stored;
      if (kind === SETTINGS) batch.update(ranch, { name, units, currency, updatedAt });
      else batch.set(doc(ranch, kind, documentName(stored)), { ...stored, syncedAt: serverTimestamp() });
    }
    await batch.commit();
  }
}

function getRecords(batches: readonly QueuedBatch[]): Filed[] {
  return batches.flatMap(({ records }) => records);
}
