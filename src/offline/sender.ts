import { documentName } from '@/src/records/documents';

import type { LocalCopy } from './localCopy';
import type { Entry } from './queue';
import { Denied, SETTINGS, type RanchServer } from './server';
import type { Sizes } from './sizes';
import type { Reports } from './types';

/** Sends the queue in batches. Nothing is sent again while the SDK is still trying it. */
export class Sender {
  private readonly inFlight = new Set<readonly Entry[]>();

  constructor(
    private readonly copy: LocalCopy,
    private readonly server: RanchServer,
    private readonly sizes: Sizes,
    private readonly reports: Reports,
  ) {}

  get isWaiting(): boolean {
    return this.inFlight.size > 0;
  }

  send(): void {
    while (this.inFlight.size < this.sizes.batchesInFlight) {
      const batch = this.copy.queue.take(this.sizes.batchRecords);
      if (batch.length === 0) return;
      this.inFlight.add(batch);
      this.deliver(batch, () => this.inFlight.has(batch)).then(
        () => this.inFlight.delete(batch) && this.reports.onAnswer(),
        (error: unknown) => {
          if (!this.inFlight.delete(batch)) return;
          this.copy.queue.putBack(batch);
          this.reports.onError(error);
        },
      );
    }
  }

  /** Stops waiting for what is in flight. The SDK never settles the writes of a sign-in that has ended. */
  abandon(): void {
    for (const batch of this.inFlight) this.copy.queue.putBack(batch);
    this.inFlight.clear();
  }

  private async deliver(entries: readonly Entry[], isWanted: () => boolean): Promise<void> {
    const answer = await orDenied(this.server.write(entries));
    if (!isWanted()) return;
    if (!(answer instanceof Denied)) return this.copy.acknowledge(entries);

    // If the ranch itself is closed to this user, this throws: the fault lies with no record.
    const checkAccess = (): Promise<unknown> => this.server.read(SETTINGS, SETTINGS);
    const [entry] = entries;
    if (!entry || entries.length > 1) {
      await checkAccess();
      if (!isWanted()) return;
      this.reports.onAnswer();
      const sendAlone = async (each: Entry): Promise<void> => {
        await this.deliver([each], isWanted);
        if (isWanted()) this.reports.onAnswer();
      };
      await Promise.all(entries.filter(({ state }) => state === 'pending').map(sendAlone));
      return;
    }

    // A stale write and a forbidden one get the same answer. The server's copy tells them apart.
    const theirs = await orDenied(this.server.read(entry.kind, documentName(entry.document)));
    if (theirs instanceof Denied) await checkAccess();
    if (!isWanted()) return;
    const isStale = theirs && !(theirs instanceof Denied) && theirs.updatedAt > entry.document.updatedAt;
    return isStale ? this.copy.acknowledge(entries, theirs) : this.copy.decide('reject', entries);
  }
}

function orDenied<Value>(request: Promise<Value>): Promise<Value | Denied> {
  return request.catch((error: unknown) => {
    if (error instanceof Denied) return error;
    throw error;
  });
}
