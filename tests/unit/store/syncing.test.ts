import { describe, expect, test, vi } from 'vitest';

import { SimulatedPhone } from '@/dev/soak/world';
import { create, remove } from '@/src/ranch/core';

import { cow, crew, DATE, dose, doses, MINUTE } from './support';

const sale = (...animalIds: string[]) =>
  create('transactions', 'sale', {
    kind: 'sale',
    date: DATE,
    head: animalIds.length,
    amount: 100,
    price: 100,
    priceBasis: 'total',
    animalIds,
  });
const sold = (animalId: string) =>
  dose(`sold-${animalId}`, { animalId, type: 'statusChange', status: 'sold', transactionId: 'sale' });

describe('sending', () => {
  test('one refused record among 500 blocks nothing, and is kept until it is retried', async () => {
    const { owner, hand, server, pass, wait } = await crew();
    server.forbidden.add('dose250');
    await hand.save('Treatment, 500 head', ...doses(500));
    await pass();
    expect(owner.ranch.all('events')).toHaveLength(499);
    server.forbidden.clear();
    await hand.restart();
    await pass();
    expect(hand.sync).toMatchObject({ pending: 0, rejected: 1 });
    expect(hand.ranch.all('events')).toHaveLength(500);
    await wait(hand.store.retry(hand.sync.saves[0]!.id));
    await pass();
    expect(owner.ranch.all('events')).toHaveLength(500);
  });

  test('a stale write gives way to the server’s newer copy, and is not rejected', async () => {
    const { world, owner, pass } = await crew();
    const second = await world.addPhone('owner');
    owner.line.set({ signal: 'cut' });
    await owner.save('Named', cow('cow', { name: 'Early' }));
    await pass();
    await second.save('Named', cow('cow', { name: 'Late' }));
    await pass();
    owner.line.set({ signal: 'good' });
    await pass();
    expect(owner.ranch.animal('cow')?.name).toBe('Late');
    expect(owner.sync).toMatchObject({ pending: 0, rejected: 0 });
  });

  test('a hung connection reads as offline, and nothing is sent twice', async () => {
    const { hand, pass } = await crew();
    hand.line.set({ signal: 'hung' });
    await hand.save('Dose', dose('a'));
    await pass();
    hand.returnToApp();
    await pass(60 * MINUTE);
    expect(hand.sync).toMatchObject({ connection: 'offline', isCaughtUp: false, pending: 1 });
    hand.line.set({ signal: 'good' });
    await pass();
    expect(hand.sync).toMatchObject({ isCaughtUp: true, pending: 0 });
    expect(hand.line.writes).toBe(1);
  });

  test('an expired sign-in rejects nothing', async () => {
    const { hand, owner, pass } = await crew();
    hand.line.isSignedIn = false;
    await hand.save('Doses', ...doses(200));
    await pass(10 * MINUTE);
    expect(hand.sync).toMatchObject({ connection: 'refused', pending: 200, rejected: 0 });
    hand.line.set({ isSignedIn: true });
    await hand.restart();
    await pass();
    expect(owner.ranch.all('events')).toHaveLength(200);
  });
});

describe('discard', () => {
  async function refuse(
    id: string,
    prepare: Parameters<SimulatedPhone['save']>[1][],
    writes: typeof prepare,
  ) {
    const { owner, hand, server, pass, wait } = await crew();
    await owner.save('Before', ...prepare);
    await pass();
    server.forbidden.add(id);
    await owner.save('Refused', ...writes);
    await pass();
    await owner.restart();
    await wait(owner.store.discard(owner.sync.saves[0]!.id));
    await pass();
    expect(owner.sync).toMatchObject({ pending: 0, rejected: 0 });
    return { owner: owner.ranch, hand: hand.ranch };
  }

  test('of one record leaves the rest of its save', async () => {
    const { owner } = await refuse('dose1', [], doses(3));
    expect(
      owner
        .all('events')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(['dose0', 'dose2']);
  });

  test('of a sale leaves no animal sold', async () => {
    const { owner, hand } = await refuse('sale', [], [sale('cow'), sold('cow')]);
    expect(owner.all('transactions')).toEqual([]);
    expect(hand.animal('cow')?.status).toBe('active');
  });

  test('of a sale’s edit puts the sale and its animals back as they were', async () => {
    const { owner, hand } = await refuse(
      'sale',
      [cow('calf'), sale('cow'), sold('cow')],
      [sale('calf'), sold('calf'), remove('events', { id: 'sold-cow' })],
    );
    expect(owner.get('transactions', 'sale')?.animalIds).toEqual(['cow']);
    expect([hand.animal('cow')?.status, hand.animal('calf')?.status]).toEqual(['sold', 'active']);
  });

  test('of an animal deletes her events, and keeps her calf', async () => {
    const { hand } = await refuse(
      'dam',
      [],
      [cow('dam'), dose('a', { animalId: 'dam' }), cow('calf', { damId: 'dam' })],
    );
    expect(hand.all('events')).toEqual([]);
    expect(hand.get('animals', 'calf')).not.toHaveProperty('damId');
  });

  test('of an edit keeps the entry that was saved before it and never tried', async () => {
    const { hand, server, pass, wait } = await crew({ batchesInFlight: 1 });
    hand.line.set({ signal: 'cut' });
    await hand.save('In the way', dose('first'));
    await hand.save('Dose', dose('a'));
    await hand.save('Edit', dose('a', { status: 'sold' }));
    hand.line.set({ signal: 'good' });
    await pass();
    await wait(hand.store.discard(hand.sync.saves[0]!.id));
    await pass();
    expect(server.get('events', 'a')).toMatchObject({ withdrawalDays: 21 });
  });
});

describe('receiving', () => {
  test('a first download shows progress, makes few views, and resumes where it stopped', async () => {
    const { world, owner, pass } = await crew({ pageSize: 20 });
    await owner.save('History', ...doses(1_000));
    await pass(60 * MINUTE);
    const phone = new SimulatedPhone(world, 'hand', 'android');
    await phone.launch();
    await pass(MINUTE, () => (phone.sync.download?.received ?? 0) > 400);
    expect(phone.sync.download?.total).toBe(1_001);
    expect(phone.ranch.loaded).toBe(false);
    await phone.launch();
    const heard = vi.fn();
    phone.store.ranch.subscribe(heard);
    await pass();
    expect(phone.ranch.all('events')).toHaveLength(1_000);
    expect(phone.sync.download).toBeUndefined();
    expect(phone.line.reads).toBeLessThan(1_100);
    expect(heard.mock.calls.length).toBeLessThan(6);
  });

  test('a first download keeps its total when the connection drops', async () => {
    const { world, owner, pass } = await crew({ pageSize: 20 });
    await owner.save('History', ...doses(999));
    await pass();
    const phone = new SimulatedPhone(world, 'hand', 'android');
    await phone.launch();
    await pass(MINUTE, () => phone.sync.download?.total !== undefined);
    phone.line.set({ signal: 'cut' });
    phone.store.syncNow();
    await pass();
    expect(phone.sync.download?.total).toBe(1_000);
  });

  test('isCaughtUp is false while a live listener pages through a large backlog', async () => {
    const { hand, owner, pass } = await crew({ pageSize: 20 });
    await pass(10 * MINUTE);
    hand.line.set({ signal: 'cut' });
    await owner.save('Import', ...doses(1_000));
    await pass();
    hand.line.set({ signal: 'good' });
    await pass(1_000);
    expect(hand.sync.isCaughtUp).toBe(false);
    await pass(MINUTE, () => hand.sync.isCaughtUp);
    expect(hand.ranch.all('events')).toHaveLength(1_000);
  });

  test('a new phone that can’t reach the server counts as loaded, and as never synced', async () => {
    const { world, pass } = await crew();
    const phone = new SimulatedPhone(world, 'hand', 'android');
    phone.line.set({ signal: 'hung' });
    await phone.launch();
    await pass(10_000);
    expect(phone.ranch.loaded).toBe(true);
    expect(phone.sync).toMatchObject({ download: { received: 0 }, lastSyncedAt: undefined });
  });

  test('reopening a quiet ranch reads under 40 documents', async () => {
    const { owner, pass } = await crew();
    await owner.save('History', ...doses(600));
    await pass(60 * MINUTE);
    owner.line.reads = 0;
    await owner.restart();
    await pass(10 * MINUTE);
    expect(owner.sync.isCaughtUp).toBe(true);
    expect(owner.line.reads).toBeLessThan(40);
  });

  test.each([false, true])('a commit that lands late is not missed (restarted: %s)', async (isRestarted) => {
    const { world, owner, hand, server, pass } = await crew({ pageSize: 5 });
    const began = world.timeline.now;
    await pass(1_000);
    const { records } = await owner.save('Doses', ...doses(12));
    await pass(30_000);
    if (isRestarted) hand.kill();
    server.put([{ kind: 'events', document: { ...records[0]!.document, id: 'late' } }], began * 1000);
    if (isRestarted) await hand.restart();
    await pass(5 * MINUTE);
    expect(hand.ranch.all('events')).toHaveLength(13);
  });

  test('the server’s copy replaces one that is not pending, whatever its time', async () => {
    const { world, owner, server, pass } = await crew();
    const restored = { ...server.get('animals', 'cow')!, name: 'Restored', updatedAt: 1 };
    server.put([{ kind: 'animals', document: restored }], world.timeline.now * 1000);
    await pass();
    expect(owner.ranch.animal('cow')?.name).toBe('Restored');
  });
});
