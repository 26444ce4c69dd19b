import { seededRandom, type Random } from '@/dev/sample/random';
import { SIZES, type Sizes } from '@/src/offline/sizes';
import type { Ranch, Write } from '@/src/ranch/core';
import { POINT_STYLE } from '@/src/records/numbers';
import type { Role } from '@/src/records/ranch';
import { openRanchStore, type RanchStore, type Receipt, type SyncStatus } from '@/src/store/ranchStore';

import { Line, simulatedClient } from './client';
import { Disk, type Platform, type Process } from './disk';
import { FIRST_SETTINGS, Server } from './server';
import { SimulatedClock } from './simulatedClock';

/** The real store and sync code on simulated phones, for the soak and for tests. */
export class World {
  readonly timeline = new SimulatedClock();
  readonly random: Random;
  readonly server: Server;
  readonly sizes: Sizes;

  constructor(seed = 1, { pageSize = 250, ...sizes }: Partial<Sizes & { pageSize: number }> = {}) {
    this.random = seededRandom(seed);
    this.server = new Server(pageSize);
    this.sizes = { ...SIZES, ...sizes };
  }

  /** A phone that has been opened and has had a minute to sync. */
  async addPhone(role: Role, platform: Platform = 'android'): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(this, role, platform);
    await phone.restart();
    await this.timeline.pass(60_000);
    return phone;
  }
}

export class SimulatedPhone {
  readonly disk: Disk;
  readonly line = new Line();
  clockError = 0;
  private running: { store?: RanchStore; isAlive: boolean; nudge?(): void } = { isAlive: false };

  constructor(
    private readonly world: World,
    readonly role: Role,
    platform: Platform,
  ) {
    this.disk = new Disk(platform, world.random);
  }

  get isRunning(): boolean {
    return this.running.isAlive && !!this.running.store;
  }

  get store(): RanchStore {
    if (!this.running.store) throw new Error('The app is not running.');
    return this.running.store;
  }

  get ranch(): Ranch {
    return this.store.ranch.getState();
  }

  get sync(): SyncStatus {
    return this.store.sync.getState();
  }

  kill(): void {
    this.running.isAlive = false;
    this.line.listeners.clear();
  }

  /** Kills the app and opens it as far as the herd list. */
  async launch(): Promise<void> {
    const { timeline, random, server, sizes } = this.world;
    const { role, line } = this;
    this.kill();
    const running: typeof this.running = (this.running = { isAlive: true });
    const process: Process = {
      after: (milliseconds, call) => timeline.after(milliseconds, () => running.isAlive && call()),
      kill: () => this.kill(),
    };
    const opening = openRanchStore({
      identity: { ranchId: 'ranch', userId: role, role },
      initialSettings: FIRST_SETTINGS,
      server: simulatedClient({ role, line, server, timeline, process, random }),
      clock: { now: () => timeline.now + this.clockError, after: process.after },
      sizes,
      devices: {
        ...this.disk.mount(process),
        randomBytes: random.bytes,
        numberStyle: POINT_STYLE,
        network: { subscribe: () => () => {} },
        foreground: {
          subscribe(listener) {
            running.nudge = listener;
            return () => {};
          },
        },
      },
    });
    running.store = await timeline.wait(opening);
  }

  async restart(): Promise<void> {
    await this.launch();
    await this.world.timeline.pass(60_000, () => !this.isRunning || this.ranch.loaded);
  }

  returnToApp(): void {
    this.running.nudge?.();
  }

  save(label: string, ...writes: Write[]): Promise<Receipt> {
    return this.world.timeline.wait(this.store.commit({ label, writes }));
  }
}
