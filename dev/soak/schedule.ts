import type { Write } from '@/src/ranch/core';
import { LIMITS } from '@/src/records/limits';
import type { Receipt } from '@/src/store/types';

import { randomEntries } from './entries';
import { Ledger, type Fault } from './ledger';
import { SimulatedPhone, World } from './world';

const YEAR_MS = 365 * 86_400_000;
const STEPS = 70;
/** These schedules run at the app's real sizes, with saves that would overflow one stored value. */
const FULL_SIZE_EVERY = 100;

export interface ScheduleResult {
  faults: Fault[];
  /** Records reported saved. */
  saved: number;
  /** How often each kind of step was taken. */
  steps: Record<string, number>;
}

/** Three phones work and suffer at random. Then every fault is mended, and the ledger is checked. */
export async function runSchedule(seed: number): Promise<ScheduleResult> {
  const isFullSize = seed % FULL_SIZE_EVERY === 0;
  const small = { valueRecords: 4, journalEntries: 12, journalRecords: 9, looseSaves: 3, batchRecords: 5 };
  const world = new World(seed, isFullSize ? {} : { ...small, batchesInFlight: 2, pageSize: 3 + (seed % 9) });
  const { random, timeline, server } = world;
  const ledger = new Ledger(server);
  const phones = (['owner', 'hand', random.pick(['owner', 'hand'] as const)] as const).map(
    (role) => new SimulatedPhone(world, role, random.pick(['android', 'ios'] as const)),
  );
  const receipts = new Map<object, Receipt[]>();
  const damaged = new Set<SimulatedPhone>();
  const entries = randomEntries(random, isFullSize ? LIMITS.notesLength : 8);

  /** Never awaited, so that the next step can fall in the middle of it. */
  function commit(phone: SimulatedPhone, writes: Write[]): void {
    const { store } = phone;
    void ledger.commit(phone, writes).then((receipt) => {
      if (receipt) receipts.set(store, [...(receipts.get(store) ?? []), receipt]);
    });
  }

  async function launch(phone: SimulatedPhone): Promise<void> {
    await phone.launch();
    if (random.chance(0.3)) return;
    await timeline.pass(2_000);
    if (phone.isRunning && !damaged.has(phone)) ledger.checkStillShown(phone);
  }

  const steps: Record<string, [weight: number, take: (phone: SimulatedPhone) => unknown]> = {
    adds: [12, (phone) => commit(phone, entries.adds(phone.ranch, 1))],
    'bulk adds': [
      4,
      (phone) => commit(phone, entries.adds(phone.ranch, random.between(2, isFullSize ? 300 : 12))),
    ],
    'edits and corrections': [18, (phone) => commit(phone, entries.edits(phone.ranch))],
    'edits in flight': [
      4,
      async (phone) => {
        commit(phone, entries.edits(phone.ranch));
        await timeline.pass(random.between(0, 300));
        if (phone.isRunning) commit(phone, entries.edits(phone.ranch));
      },
    ],
    deletes: [6, (phone) => commit(phone, entries.deletes(phone.ranch))],
    undos: [
      4,
      ({ store }) => {
        const receipt = receipts.get(store)?.pop();
        if (!receipt) return;
        ledger.undoing(receipt);
        store.undo(receipt).catch(() => {});
      },
    ],
    'changes of settings': [
      1,
      ({ store, ranch, role }) => {
        if (role === 'owner')
          store.changeSettings({ ...ranch.settings, name: ranch.newId() }).catch(() => {});
      },
    ],
    refusals: [
      3,
      (phone) => {
        const record = random.pick(phone.store.unsent().flatMap(({ records }) => records));
        if (record) server.forbidden.add(record.document.id);
      },
    ],
    'retries and discards': [
      4,
      (phone) => {
        const save = phone.sync.saves.find(({ rejected }) => rejected.length > 0);
        if (!save) return;
        if (random.chance(0.5)) server.forbidden.clear();
        if (save.pending > 0 || random.chance(0.4)) return void phone.store.retry(save.id);
        ledger.discarding(phone, save.rejected);
        phone.store.discard(save.id).catch(() => {});
      },
    ],
    'changes of signal': [
      8,
      ({ line }) => line.set({ signal: random.pick(['good', 'good', 'cut', 'hung']) }),
    ],
    'returns to the app': [2, (phone) => phone.returnToApp()],
    'expired sign-ins': [
      1,
      (phone) => {
        phone.line.set({ isSignedIn: false });
        timeline.after(random.between(0, 60_000), () => phone.line.set({ isSignedIn: true }));
      },
    ],
    'wrong clocks': [3, (phone) => (phone.clockError = random.pick([-YEAR_MS, 0, YEAR_MS]))],
    'kills at a write': [6, ({ disk }) => (disk.writesUntilKill = random.between(1, 14))],
    'kills at rest': [2, (phone) => phone.kill()],
    'full disks': [
      2,
      ({ disk }) => {
        const place = disk.platform === 'android' ? 'values' : random.pick(['values', 'files'] as const);
        disk.capacity[place] = disk.used(place) + random.between(0, 2_000);
        timeline.after(random.between(0, 90_000), () => (disk.capacity[place] = Infinity));
      },
    ],
    'emptied databases': [
      1,
      (phone) => {
        phone.kill();
        phone.disk.values.clear();
        damaged.add(phone);
      },
    ],
    'damaged values': [
      1,
      (phone) => {
        const { values, files } = phone.disk;
        // An unsent save with no spare was already sent; one that lost both copies could not be kept.
        const key = random.pick([...values.keys()].filter((each) => !/unsent/.test(each) || files.has(each)));
        if (key) values.set(key, (values.get(key) ?? '').slice(0, 20));
        damaged.add(phone);
      },
    ],
  };
  const names = Object.entries(steps).flatMap(([name, [weight]]) => Array<string>(weight).fill(name));
  const taken: Record<string, number> = {};

  for (const { line } of phones) line.unreliability = random.pick([0, 0.03, 0.15]);
  for (let step = 0; step < STEPS; step++) {
    const phone = random.pick(phones);
    if (!phone.isRunning) await launch(phone);
    if (!phone.isRunning) continue;
    const name = random.pick(names);
    taken[name] = (taken[name] ?? 0) + 1;
    await steps[name]?.[1](phone);
    await timeline.pass(random.between(0, random.pick([0, 30, 300, 300, 3_000, 3_000, 20_000, 150_000])));
  }

  server.forbidden.clear();
  for (const { line, disk } of phones) {
    line.unreliability = 0;
    line.set({ signal: 'good' });
    disk.writesUntilKill = Infinity;
  }
  for (const phone of phones) if (!phone.isRunning) await launch(phone);
  await timeline.pass(300_000);
  for (const { store, sync } of phones) for (const { id } of sync.saves) void store.retry(id);
  await timeline.pass(400_000);
  ledger.checkEnd(phones);

  // What each phone shows must also be what its disk holds. Damage comes to light only at a start.
  for (const phone of phones) {
    if (damaged.has(phone)) await phone.restart().then(() => timeline.pass(300_000));
    phone.line.set({ signal: 'cut' });
    await phone.restart();
  }
  ledger.checkShown(phones);
  return { faults: ledger.faults, saved: ledger.saved.length, steps: taken };
}
