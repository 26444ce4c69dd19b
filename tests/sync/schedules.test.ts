import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { expect, onTestFinished, test } from 'vitest';

import { namedPorts } from '@/dev/emulators/forTests';
import { DEMO_PROJECT, LOOPBACK } from '@/dev/emulators/project';
import { asServer, seedRanch, type SeededRanch } from '@/dev/emulators/seed';
import { createDraft } from '@/dev/sample/draft';
import { seededRandom, type Random } from '@/dev/sample/random';
import { Disk } from '@/dev/soak/disk';
import { randomEntries } from '@/dev/soak/entries';
import { Ledger, SOAKED_KINDS } from '@/dev/soak/ledger';
import { Server } from '@/dev/soak/server';
import { createFirestoreRanchServer } from '@/src/firebase/ranchServer';
import type { StoredDocument } from '@/src/records/documents';
import { POINT_STYLE } from '@/src/records/numbers';
import type { Role } from '@/src/records/ranch';
import { phoneClock } from '@/src/scheduling/clock';
import { openRanchStore, type RanchStore } from '@/src/store/ranchStore';

import { cow, dose, doses, YEAR } from '../unit/store/support';

setLogLevel('silent');

/** The real store on the real SDK and rules, with a simulated disk. */
class EmulatedPhone {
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

async function openRanch(random: Random, ...roles: Role[]) {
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
function waitUntil<Value>(read: () => Value, phones: EmulatedPhone[] = []) {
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

test.each([1, 2, 3])('schedule %i ends alike on three phones, with nothing lost or doubled', async (seed) => {
  const { seeded, phones } = await openRanch(
    seededRandom(-seed),
    'owner',
    'hand',
    seed % 2 ? 'owner' : 'hand',
  );
  const random = seededRandom(seed);
  const entries = randomEntries(random, 8);
  const server = new Server(Infinity);
  const ledger = new Ledger(server);
  const steps: ((phone: EmulatedPhone) => unknown)[] = [
    (phone) => ledger.commit(phone, entries.adds(phone.ranch, random.between(1, 8))),
    (phone) => ledger.commit(phone, entries.adds(phone.ranch, 1)),
    (phone) => ledger.commit(phone, entries.edits(phone.ranch)),
    (phone) => ledger.commit(phone, entries.edits(phone.ranch)),
    (phone) => ledger.commit(phone, entries.deletes(phone.ranch)),
    async (phone) => {
      const receipt = await ledger.commit(phone, random.pick([entries.edits, entries.deletes])(phone.ranch));
      if (!receipt) return;
      ledger.undoing(receipt);
      // `undo` rejects if another phone has changed one of the records since.
      await phone.store.undo(receipt).catch(() => {});
    },
    (phone) => (random.chance(0.5) ? disableNetwork(phone.firestore) : phone.store.syncNow()),
    (phone) => (random.chance(0.5) ? phone.restart() : (phone.clockError = random.pick([-YEAR, YEAR]))),
  ];
  for (let step = 0; step < 50; step++) {
    await random.pick(steps)(random.pick(phones));
    await sleep(random.between(0, 40));
  }

  for (const phone of phones) phone.store.syncNow();
  expect(ledger.faults).toEqual([]);
  expect(ledger.saved.length).toBeGreaterThan(20);
  await waitUntil(async () => {
    await asServer(namedPorts(), async (firestore) => {
      for (const kind of SOAKED_KINDS) {
        for (const each of (
          await firestoreLite.getDocs(firestoreLite.collection(firestore, 'ranches', seeded.id, kind))
        ).docs) {
          const { syncedAt, ...document } = each.data() as StoredDocument;
          server.put([{ kind, document }], 0);
        }
      }
    });
    ledger.checkEnd(phones);
    return ledger.faults.splice(0);
  }, phones).toEqual([]);
});

test('the rules’ refusal of one record among 600 leaves 599, which page past shared timestamps', async () => {
  const [owner, hand] = (await openRanch(seededRandom(1), 'owner', 'hand')).phones;
  await hand.store.commit({ label: 'Doses', writes: [...doses(599), dose('sold', { status: 'sold' })] });
  await waitUntil(() => hand.sync).toMatchObject({ pending: 0, rejected: 1 });
  await waitUntil(() => owner.ranch.all('events').length, [owner]).toBe(599);
});

test('stale writes give way, even with a later edit of their own behind them', async () => {
  const [early, late] = (await openRanch(seededRandom(1), 'owner', 'owner')).phones;
  await disableNetwork(early.firestore);
  for (const [phone, name] of [
    [early, 'First'],
    [early, 'Second'],
    [late, 'Last'],
  ] as const) {
    await phone.store.commit({ label: 'Named', writes: [cow('cow', { name })] });
    await phone.store.changeSettings({ ...phone.ranch.settings, name });
  }
  await waitUntil(() => late.sync.pending).toBe(0);
  await waitUntil(() => early.sync).toMatchObject({ connection: 'offline', pending: 2 });
  early.store.syncNow();
  await waitUntil(() => early.sync, [early]).toMatchObject({ isCaughtUp: true, pending: 0, rejected: 0 });
  await waitUntil(() => [early.ranch.animal('cow')?.name, early.ranch.settings.name], [early]).toEqual([
    'Last',
    'Last',
  ]);
});
