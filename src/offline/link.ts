import { Alarm, type Clock } from '@/src/scheduling/clock';

import type { LocalCopy } from './localCopy';
import { Receiver } from './receiver';
import { Sender } from './sender';
import { Denied, type RanchServer } from './server';
import type { Sizes } from './sizes';
import type { Connection, DownloadCount, Reports } from './types';

/** On one dead bar nothing fails; it just never answers. */
const SILENCE_MS = 8_000;
const RETRY_MS = 15_000;

interface LinkSetup {
  copy: LocalCopy;
  server: RanchServer;
  /** Those that this member may read. */
  kinds: readonly string[];
  clock: Clock;
  sizes: Sizes;
  onChange(): void;
}

/** Runs sending and receiving, and judges the connection by whether the server answers. */
export class Link {
  connection: Connection = 'connecting';
  /** When the server last answered with nothing left to pull. */
  caughtUpAt: number | undefined;
  private readonly sender: Sender;
  private receiver: Receiver;
  /** The first download's total before a reconnect, reported until the new receiver has its own. */
  private previousTotal: number | undefined;
  private readonly silence: Alarm;
  private readonly retry: Alarm;
  private state: 'new' | 'dialling' | 'running' | 'halted' | 'closed' = 'new';

  private readonly reports: Reports = {
    onAnswer: () => {
      if (this.state !== 'running') return this.setup.onChange();
      this.connection = 'online';
      if (this.receiver.isCaughtUp) this.caughtUpAt = this.setup.clock.now();
      this.silence.clear();
      this.send();
    },
    onOffline: () => this.become('offline'),
    onError: (error) => {
      if (this.state !== 'running') return;
      this.halt('halted');
      this.retry.set(RETRY_MS);
      if (error instanceof Denied) this.sender.abandon();
      this.become(error instanceof Denied ? 'refused' : 'offline');
    },
  };

  constructor(private readonly setup: LinkSetup) {
    const { copy, server, clock, sizes } = setup;
    this.sender = new Sender(copy, server, sizes, this.reports);
    this.receiver = this.newReceiver();
    this.silence = new Alarm(clock, this.reports.onOffline);
    this.retry = new Alarm(clock, () => this.start());
  }

  get isCaughtUp(): boolean {
    return this.connection === 'online' && this.receiver.isCaughtUp;
  }

  get download(): DownloadCount | undefined {
    const { download } = this.receiver;
    return download && { ...download, total: download.total ?? this.previousTotal };
  }

  start(): void {
    if (this.state === 'closed') return;
    this.state = 'running';
    this.receiver.start();
    this.send();
  }

  send(): void {
    if (this.state === 'running') {
      this.sender.send();
      if (this.sender.isWaiting || !this.receiver.isCaughtUp) this.silence.set(SILENCE_MS);
    }
    this.setup.onChange();
  }

  /** Tries at once, where the SDK might wait out a minute's backoff or trust a dead socket. */
  redial(): void {
    if (this.state !== 'running' && this.state !== 'halted') return;
    this.halt('dialling');
    this.become('connecting');
    this.silence.set(SILENCE_MS);
    const start = (): void => this.start();
    this.setup.server.redial().then(start, start);
  }

  close(): void {
    this.halt('closed');
    this.sender.abandon();
  }

  private halt(state: typeof this.state): void {
    this.state = state;
    this.silence.clear();
    this.retry.clear();
    this.previousTotal = this.download?.total;
    this.receiver.stop();
    this.receiver = this.newReceiver();
  }

  private become(connection: Connection): void {
    this.connection = connection;
    this.setup.onChange();
  }

  private newReceiver(): Receiver {
    const { copy, server, kinds, clock } = this.setup;
    return new Receiver(copy, server, kinds, clock, this.reports);
  }
}
