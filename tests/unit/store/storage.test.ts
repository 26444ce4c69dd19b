import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { SimulatedPhone, World } from '@/dev/soak/world';
import { pack, unpack } from '@/src/offline/packing';
import { update } from '@/src/ranch/core';
import { KINDS } from '@/src/records/kinds';

import formatOne from './fixtures/format-1.json';
import { crew, dose, doses, MINUTE } from './support';

const STAMP = { createdBy: 'owner', createdAt: 1, updatedAt: 1, deleted: false };

test('packed records read back as they were', () => {
  const fields = fc.dictionary(fc.stringMatching(/^x[a-c]{0,2}$/), fc.jsonValue({ maxDepth: 1 }));
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom('events', 'weights'), fields)), (drawn) => {
      const records = drawn.map(([kind, each], id) => ({
        kind,
        document: { ...each, ...STAMP, id: `${id}` },
      }));
      const stored = JSON.stringify(pack(records, 0, 100).packed);
      expect(JSON.stringify(unpack(JSON.parse(stored)))).toBe(JSON.stringify(records));
    }),
    { seed: 1 },
  );
});

// The fixture is a phone's storage as format 1 wrote it. Never regenerate it: add one for a new format.
test('a ranch stored in format 1 opens whole, and sends what it had not', async () => {
  const world = new World();
  const phone = new SimulatedPhone(world, 'owner', 'android');
  for (const [key, text] of Object.entries(formatOne.values)) phone.disk.values.set(key, text);
  for (const [name, text] of Object.entries(formatOne.files)) phone.disk.files.set(name, text);
  phone.line.set({ signal: 'cut' });
  await phone.restart();

  const { ranch, sync, store } = phone;
  const records = Object.fromEntries(KINDS.flatMap((kind) => ranch.all(kind).map((each) => [each.id, each])));
  expect(records).toEqual(formatOne.records);
  expect(ranch.settings).toEqual({ name: 'Format One', units: 'imperial', currency: 'USD' });
  expect(ranch.members).toHaveLength(2);
  expect(sync).toMatchObject({
    ...formatOne.sync,
    download: undefined,
    unreadable: { synced: 0, unsent: 0 },
  });
  expect(await world.timeline.wait(store.phoneNotes.get('working'))).toEqual({ id: 'fall' });

  phone.line.set({ signal: 'good' });
  await world.timeline.pass(MINUTE);
  expect(phone.line.writes).toBe(formatOne.sync.pending);
});

test('the herd list opens before the rest is read', async () => {
  const { owner, pass } = await crew({ journalRecords: 10 });
  await owner.save('Work', ...doses(30), dose('death', { type: 'statusChange', status: 'dead' }));
  await pass();
  await owner.launch();
  expect(owner.ranch.loaded).toBe(false);
  expect(owner.ranch.animal('cow')?.status).toBe('dead');
  expect(owner.ranch.all('events')).toHaveLength(1);
  await pass(1_000);
  expect(owner.ranch.loaded).toBe(true);
  expect(owner.ranch.all('events')).toHaveLength(31);
});

test('one record hands storage under 4 KB, and a fold rewrites only the shards that changed', async () => {
  const { owner, pass } = await crew({ journalRecords: 1 });
  await owner.save('History', ...doses(5_000));
  await pass(10 * MINUTE);
  const { written } = owner.disk;
  written.length = 0;
  await owner.save('Dose', dose('dose7', { lot: 'B' }));
  expect(written.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(4_096);
  await pass();
  expect(written.filter(({ key }) => key.includes('/later/')).length).toBeLessThanOrEqual(3);
  expect([...owner.disk.values.keys()].filter((key) => key.includes('/later/')).length).toBeGreaterThan(4);
});

test('no value passes 1 MB or is written twice, whatever the notes hold', async () => {
  const { owner, pass } = await crew({ journalRecords: 100 });
  const noted = (filler: string) =>
    doses(300).map(({ id }) => dose(id, { notes: `${id.padEnd(3_999, filler)}.` }));
  await owner.save('Notes', ...noted('\u0001'));
  await owner.save('Notes', ...noted('\u0002'));
  await pass();
  const written = owner.disk.written.filter(({ key }) => !key.includes('/note/'));
  expect(Math.max(...written.map(({ bytes }) => bytes))).toBeLessThan(1_000_000);
  const keys = written.map(({ key }) => key).filter((key) => !key.includes('/unsent/'));
  expect(new Set(keys).size).toBe(keys.length);
});

test('weeks of single saves take few keys, and survive the loss of the database', async () => {
  const { hand, owner, pass } = await crew();
  hand.line.set({ signal: 'cut' });
  for (const write of doses(410)) await hand.save('Dose', write);
  await pass();
  expect(hand.disk.files.size).toBe(20);
  hand.disk.values.clear();
  await hand.restart();
  expect(hand.sync.saves).toHaveLength(410);
  hand.line.set({ signal: 'good' });
  await pass();
  expect(owner.ranch.all('events')).toHaveLength(410);
  expect(hand.ranch.animals()).toHaveLength(1);
  expect(hand.disk.files.size).toBe(0);
});

test.each(['later', 'first', 'journal', 'index'])('an unreadable %s value is set aside', async (folder) => {
  const { hand, pass } = await crew({ journalRecords: 10 });
  await hand.save('Work', ...doses(20));
  await pass(10 * MINUTE);
  const { values } = hand.disk;
  const key = [...values.keys()].find((each) => each.includes(`/${folder}/`))!;
  values.set(key, '{"format":1,"rec');
  await hand.restart();
  await pass();
  expect(hand.sync.unreadable).toEqual({ synced: 1, unsent: 0 });
  hand.store.dismissUnreadable();
  await pass();
  hand.line.set({ signal: 'cut' });
  await hand.restart();
  expect(hand.sync.unreadable.synced).toBe(0);
  expect([hand.ranch.animals().length, hand.ranch.all('events').length]).toEqual([1, 20]);
  expect(values.get(key)).toBe('{"format":1,"rec');
});

test('a save that lost both copies of one part keeps its other parts, and says so', async () => {
  const { hand, owner, pass } = await crew({ valueRecords: 10 });
  hand.line.set({ signal: 'cut' });
  await hand.save('Work', ...doses(30));
  const key = [...hand.disk.files.keys()][1]!;
  for (const place of [hand.disk.files, hand.disk.values]) place.set(key, '{"format":2}');
  hand.kill();
  hand.line.set({ signal: 'good' });
  await hand.restart();
  await pass();
  expect(hand.sync.unreadable.unsent).toBe(1);
  expect(owner.ranch.all('events')).toHaveLength(20);
  expect(hand.disk.values.get(key)).toBe('{"format":2}');
});

test('a spare that fails to read once is kept, and sent after the next launch', async () => {
  const { hand, owner, pass } = await crew();
  hand.line.set({ signal: 'cut' });
  await hand.save('Dose', dose('a'));
  hand.disk.values.clear();
  vi.spyOn(hand.disk.files, 'get').mockImplementationOnce(() => {
    throw new Error('Simulated read error.');
  });
  await hand.restart();
  await pass();
  expect(hand.sync.unreadable.unsent).toBe(1);
  hand.line.set({ signal: 'good' });
  await hand.restart();
  await pass();
  expect(owner.ranch.all('events')).toHaveLength(1);
});

test('a full phone keeps syncing, and writes it all down once there is room', async () => {
  const { hand, owner, pass } = await crew();
  hand.disk.capacity.values = 0;
  await owner.save('Dose', dose('a'));
  // Outlasts the receiver's recheck, which would also retry the write.
  await pass(10 * MINUTE);
  expect(hand.sync.isStorageFailing).toBe(true);
  expect(hand.ranch.all('events')).toHaveLength(1);
  hand.disk.capacity.values = Infinity;
  await pass();
  expect(hand.sync.isStorageFailing).toBe(false);
  hand.line.set({ signal: 'cut' });
  await hand.restart();
  expect(hand.ranch.all('events')).toHaveLength(1);
});

test('a closed store does not retry a failed write', async () => {
  const { hand, owner, pass, wait } = await crew();
  hand.disk.capacity.values = 0;
  await owner.save('Dose', dose('a'));
  await pass();
  await wait(hand.store.close());
  const writeCount = hand.disk.written.length;
  hand.disk.capacity.values = Infinity;
  await pass();
  expect(hand.disk.written).toHaveLength(writeCount);
});

test('fields and kinds from a newer version are kept intact', async () => {
  const { owner, server, world, pass } = await crew({ journalRecords: 1 });
  const document = { ...dose('a').fields, ...STAMP, id: 'a', needleGauge: 16 };
  server.put([{ kind: 'events', document }], world.timeline.now * 1000);
  await pass();
  owner.line.set({ signal: 'cut' });
  await owner.save('Hive', { kind: 'hives', id: 'hive', fields: { frames: 10 } } as never);
  await owner.restart();
  await owner.save('Edit', update('events', owner.ranch.get('events', 'a')!, { lot: 'B' }));
  owner.line.set({ signal: 'good' });
  await pass();
  expect(server.get('events', 'a')).toMatchObject({ lot: 'B', needleGauge: 16 });
  expect(server.get('hives', 'hive')?.frames).toBe(10);
  expect(
    [...owner.disk.values].some(([key, text]) => key.includes('/later/') && text.includes('hives')),
  ).toBe(true);
});
