import { Alarm, type Clock } from '@/src/scheduling/clock';

import type { Cursor } from './journal';
import type { LocalCopy } from './localCopy';
import { MEMBERS, SETTINGS, type Page, type Position, type RanchServer } from './server';
import type { DownloadCount, Reports } from './types';

/** A commit is stamped when its request starts, and may land up to this much later. */
const OVERLAP_MS = 120_000;
const RECHECK_MS = OVERLAP_MS + 10_000;

/** Pulls each kind from its cursor a page at a time, and stays on the last page for live changes. */
export class Receiver {
  private readonly watches = new Map<string, () => void>();
  /** Kinds with pages still to receive. */
  private readonly behind: Set<string>;
  /** Kinds with documents so recent that the cursor can't pass them yet. */
  private readonly unsettled = new Set<string>();
  private readonly totals = new Map<string, number | undefined>();
  private readonly recheck: Alarm;
  private isStopped = false;

  constructor(
    private readonly copy: LocalCopy,
    private readonly server: RanchServer,
    private readonly kinds: readonly string[],
    clock: Clock,
    private readonly reports: Reports,
  ) {
    this.behind = new Set([SETTINGS, MEMBERS, ...kinds]);
    this.recheck = new Alarm(clock, () => this.pull(this.unsettled));
  }

  get isCaughtUp(): boolean {
    return this.behind.size === 0;
  }

  get download(): DownloadCount | undefined {
    const isDownloaded = (kind: string): boolean => !!this.copy.cursor(kind)?.isDownloaded;
    if (this.kinds.every(isDownloaded)) return undefined;
    let [received, total] = [0, 0];
    for (const kind of this.kinds) {
      const count = this.copy.syncedCount(kind);
      received += count;
      total += isDownloaded(kind) ? count : Math.max(count, this.totals.get(kind) ?? NaN);
    }
    return { received, total: total || undefined };
  }

  start(): void {
    let hasAnswered = false;
    for (const kind of [SETTINGS, MEMBERS]) {
      this.watch(kind, undefined, ({ documents }) => {
        // Asking the time is a write, and those would pile up in the SDK while there is no signal.
        if (!hasAnswered) this.pull(this.kinds);
        hasAnswered = true;
        void this.copy.receive(kind, documents).then(() => this.report(kind));
      });
    }
  }

  stop(): void {
    this.isStopped = true;
    this.recheck.clear();
    for (const stop of this.watches.values()) stop();
  }

  private pull(kinds: Iterable<string>): void {
    this.server.time().then(
      (time) => {
        if (this.isStopped) return;
        for (const kind of [...kinds]) {
          const { after, rewindTo = Infinity } = this.copy.cursor(kind) ?? {};
          // A pull that was cut short may have passed a commit that had not landed yet.
          const hasPassed = !!after && after.time >= rewindTo;
          this.follow(kind, after, hasPassed ? rewindTo : time - OVERLAP_MS * 1000);
        }
        this.report();
      },
      (error: unknown) => this.isStopped || this.reports.onError(error),
    );
  }

  /** Every commit stamped before `settled` had landed when the pull began. */
  private follow(kind: string, after: Position | undefined, settled: number): void {
    this.unsettled.delete(kind);
    let isReplaced = false;
    this.watch(kind, after, ({ documents, last, isFull }) => {
      const before = this.copy.cursor(kind);
      const isDownloaded = !!before?.isDownloaded;
      if (isFull && last) {
        isReplaced = true;
        this.behind.add(kind);
        if (!isDownloaded) this.count(kind);
        this.follow(kind, last, settled);
        const cursor: Cursor = { after: last, rewindTo: settled, isDownloaded };
        return void this.copy.receive(kind, documents, cursor).then(() => this.report());
      }
      if (((last ?? after)?.time ?? -Infinity) >= settled) {
        this.unsettled.add(kind);
        this.recheck.set(RECHECK_MS);
      }
      const isAtRest = isDownloaded && before?.rewindTo === undefined;
      const canStay = isAtRest && (!last || before?.after.time === settled);
      const cursor = canStay ? undefined : { after: { time: settled }, isDownloaded: true };
      // A full page can arrive while this one is being stored.
      void this.copy.receive(kind, documents, cursor).then(() => this.report(isReplaced ? undefined : kind));
    });
  }

  /** Takes the place of the kind's last watch. */
  private watch(kind: string, after: Position | undefined, onPage: (page: Page) => void): void {
    const { onError } = this.reports;
    const onOffline = (): void => {
      // A write can be acknowledged before the watches have reconnected.
      this.behind.add(kind);
      this.reports.onOffline();
    };
    this.watches.get(kind)?.();
    this.watches.set(kind, this.server.watch(kind, after, { onPage, onOffline, onError }));
  }

  private count(kind: string): void {
    if (this.totals.has(kind)) return;
    this.totals.set(kind, undefined);
    this.server.count(kind).then(
      (total) => this.totals.set(kind, total),
      () => this.totals.delete(kind),
    );
  }

  private report(caughtUpKind?: string): void {
    if (this.isStopped) return;
    if (caughtUpKind) this.behind.delete(caughtUpKind);
    this.reports.onAnswer();
  }
}
