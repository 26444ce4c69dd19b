import { setTimeout as sleep } from 'node:timers/promises';

import { disableNetwork } from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { expect, test } from 'vitest';

import { namedPorts } from '@/dev/emulators/forTests';
import { asServer } from '@/dev/emulators/seed';
import { seededRandom } from '@/dev/sample/random';
import { randomEntries } from '@/dev/soak/entries';
import { Ledger, SOAKED_KINDS } from '@/dev/soak/ledger';
import { Server } from '@/dev/soak/server';
import type { StoredDocument } from '@/src/records/documents';

import { cow, dose, doses, YEAR } from '../unit/store/support';
import { openRanch, waitUntil, type EmulatedPhone } from './support';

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
