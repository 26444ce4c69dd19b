import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel, type Firestore } from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { expect, onTestFinished } from 'vitest';

import { namedPorts } from '@/dev/emulators/forTests';
import { DEMO_PROJECT, LOOPBACK } from '@/dev/emulators/project';
import { seedRanch, type SeededRanch } from '@/dev/emulators/seed';
import { createDraft } from '@/dev/sample/draft';
import type { Random } from '@/dev/sample/random';
import { Disk } from '@/dev/soak/disk';
import { createFirestoreRanchServer } from '@/src/firebase/ranchServer';
import { POINT_STYLE } from '@/src/records/numbers';
import type { Role } from '@/src/records/ranch';
import { phoneClock } from '@/src/scheduling/clock';
import { openRanchStore, type RanchStore } from '@/src/store/ranchStore';

setLogLevel('silent');
firestoreLite.setLogLevel('silent');

/** The real store on the real SDK and rules, with a simulated disk. */
export class EmulatedPhone {
  readonly disk: Disk;
  store!: RanchStore;
  firestore!: Firestore;
  clockError = 0;
  private kill = async () => {};

  constructor(
    private readonly seeded: SeededRanch,
    readonly role: Role,
    private readonly random: Random,
  ) {
    this.disk = new Disk('android', random);
    onTestFinished(() => this.kill());
  }

  get ranch() {
    return this.store.ranch.getState();
  }

  get sync() {
    return this.store.sync.getState();
  }

  async restart() {
    await this.kill();
    const { seeded, role } = this;
    const identity = { ranchId: seeded.id, userId: seeded.draft.userIds[role], role };
    const app = initializeApp(DEMO_PROJECT, randomUUID());
    this.firestore = getFirestore(app);
    const emulator = [
      LOOPBACK,
      namedPorts().firestore,
      { mockUserToken: { user_id: identity.userId } },
    ] as const;
    connectFirestoreEmulator(this.firestore, ...emulator);
    firestoreLite.connectFirestoreEmulator(firestoreLite.getFirestore(app), ...emulator);
    let isAlive = true;
    this.kill = () => {
      isAlive = false;
      void this.store.close();
      return deleteApp(app);
    };
    const after = (delay: number, call: () => void) => phoneClock.after(delay, () => isAlive && call());
    const silent = { subscribe: () => () => {} };
    this.store = await openRanchStore({
      identity,
      initialSettings: seeded.draft.settings,
      server: createFirestoreRanchServer(this.firestore, identity),
      clock: { now: () => Date.now() + this.clockError, after },
      devices: {
        ...this.disk.mount({ after, kill: this.kill }),
        network: silent,
        foreground: silent,
        randomBytes: this.random.bytes,
        numberStyle: POINT_STYLE,
      },
    });
    await this.store.whenLoaded();
    return this;
  }
}

export async function openRanch(random: Random, ...roles: Role[]) {
  const seeded = await seedRanch(namedPorts(), (crew) => createDraft({ today: '2027-01-10', ...crew }));
  const phones = await Promise.all(roles.map((role) => new EmulatedPhone(seeded, role, random).restart()));
  return { seeded, phones: phones as [EmulatedPhone, EmulatedPhone, ...EmulatedPhone[]] };
}

const RECONNECT_INTERVAL_MS = 20_000;

/**
 * Polls `read`, and reconnects `phones` if the wait is long. The emulator sometimes corrupts a gRPC Listen
 * stream, after which the SDK backs off for a minute or waits for the rest of a frame that never arrives.
 * See https://github.com/firebase/firebase-tools/issues/8654.
 */
export function waitUntil<Value>(read: () => Value, phones: EmulatedPhone[] = []) {
  let reconnectTime = Date.now() + RECONNECT_INTERVAL_MS;
  const readWithReconnect = () => {
    if (Date.now() > reconnectTime) {
      reconnectTime = Date.now() + RECONNECT_INTERVAL_MS;
      for (const phone of phones) phone.store.syncNow();
    }
    return read();
  };
  return expect.poll(readWithReconnect, { timeout: 180_000, interval: 500 });
}
