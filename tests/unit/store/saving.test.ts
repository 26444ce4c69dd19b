import { describe, expect, test, vi } from 'vitest';

import { remove, update } from '@/src/ranch/core';
import { addDays } from '@/src/records/days';
import { SaveCancelled } from '@/src/store/ranchStore';

import { cow, crew, dose, doses, MINUTE, YEAR } from './support';

describe('a commit', () => {
  test('survives a kill with no signal, and reaches the other phone later', async () => {
    const { owner, hand, pass } = await crew();
    hand.line.set({ signal: 'cut' });
    await hand.save('Treatment, 2 head', ...doses(2));
    await hand.restart();
    await pass();
    expect(hand.ranch.all('events')).toHaveLength(2);
    expect(hand.sync).toMatchObject({
      connection: 'offline',
      pending: 2,
      saves: [{ label: 'Treatment, 2 head', pending: 2 }],
    });
    hand.line.set({ signal: 'good' });
    await pass();
    expect(hand.sync).toMatchObject({ isCaughtUp: true, pending: 0, saves: [] });
    expect(owner.ranch.all('events')).toEqual(hand.ranch.all('events'));
  });

  test('orders entries as they were made, whatever the clock does', async () => {
    const { owner, pass } = await crew();
    await owner.save('First', dose('a'), dose('b'));
    await pass();
    owner.clockError = -YEAR;
    await owner.restart();
    await owner.save('Second', dose('c'));
    await owner.save('Third', dose('d'));
    const times = ['a', 'b', 'c', 'd'].map((id) => owner.ranch.get('events', id)!.createdAt);
    expect(times.map((time) => time - times[0]!)).toEqual([0, 1, 2, 3]);
  });

  test('can edit a record that was stamped a year ahead', async () => {
    const { world, owner, server, pass } = await crew();
    owner.clockError = YEAR;
    await owner.save('Dose', dose('a'));
    const second = await world.addPhone('owner');
    await second.save('Edit', dose('a', { lot: 'B' }));
    await pass();
    expect(server.get('events', 'a')?.lot).toBe('B');
    expect(owner.ranch.get('events', 'a')?.lot).toBe('B');
  });

  test('says so when the disk is full, and leaves no trace', async () => {
    const { owner } = await crew({ valueRecords: 10 });
    owner.disk.capacity.values = owner.disk.used('values') + 2_000;
    await expect(owner.save('Doses', ...doses(100))).rejects.toThrow(/Free up some space/);
    expect(owner.ranch.all('events')).toEqual([]);
    await owner.restart();
    expect(owner.ranch.all('events')).toEqual([]);
    expect(owner.disk.files.size).toBe(0);
  });

  test('reports progress, and saves nothing when cancelled', async () => {
    const { owner, wait } = await crew({ valueRecords: 10 });
    const cancel = new AbortController();
    const onProgress = vi.fn((fraction: number) => fraction >= 0.5 && cancel.abort());
    const saving = owner.store.commit(
      { label: 'Import', writes: doses(40) },
      { onProgress, signal: cancel.signal },
    );
    await expect(wait(saving)).rejects.toThrow(SaveCancelled);
    expect(onProgress.mock.calls).toEqual([[0.25], [0.5]]);
    await owner.restart();
    expect(owner.ranch.all('events')).toEqual([]);
  });

  test.each([1, 2, 3, 4, 5, 6])('is whole or absent after a kill at write %i', async (write) => {
    const { hand, pass } = await crew({ valueRecords: 10 });
    hand.line.set({ signal: 'cut' });
    hand.disk.writesUntilKill = write;
    void hand.store.commit({ label: 'Import', writes: doses(30) });
    await pass(1_000);
    expect(hand.isRunning).toBe(false);
    await hand.restart();
    expect([0, 30]).toContain(hand.ranch.all('events').length);
  });

  test('is refused once the store is closed, but one under way is finished', async () => {
    const { owner, wait } = await crew();
    void owner.store.commit({ label: 'Dose', writes: [dose('a')] });
    await wait(owner.store.close());
    await expect(owner.save('Dose', dose('b'))).rejects.toThrow(/signed out/);
    await owner.restart();
    expect(owner.ranch.all('events').map(({ id }) => id)).toEqual(['a']);
  });

  test('leaves a stub of a deleted record, and the content of a deleted parent', async () => {
    const { owner, server, pass } = await crew();
    await owner.save('Dose', dose('a'));
    await owner.save('Deleted', remove('events', { id: 'a' }), remove('animals', { id: 'cow' }));
    await pass();
    expect(Object.keys(server.get('events', 'a')!)).toEqual([
      'id',
      'createdBy',
      'createdAt',
      'updatedAt',
      'deleted',
    ]);
    expect(server.get('animals', 'cow')).toMatchObject({ tag: 'cow', deleted: true });
    expect(owner.ranch.animals()).toEqual([]);
  });
});

describe('undo', () => {
  test('takes back adds, edits and deletes, one save after another', async () => {
    const { owner, hand, pass, wait } = await crew();
    await owner.save('Dose', dose('a'));
    const first = await owner.save('Mixed', cow('calf'), cow('cow', { name: 'Fern' }));
    const second = await owner.save('More', cow('cow', { name: 'Ivy' }), remove('events', { id: 'a' }));
    await pass();
    await wait(owner.store.undo(second));
    await wait(owner.store.undo(first));
    await pass();
    expect(hand.ranch.animals().map(({ id, name }) => [id, name])).toEqual([['cow', undefined]]);
    expect(hand.ranch.get('events', 'a')?.withdrawalDays).toBe(21);
  });

  test('leaves what another phone changed, and what points to that', async () => {
    const { world, owner, pass, wait } = await crew();
    const receipt = await owner.save('Calves', cow('a'), dose('a-dose', { animalId: 'a' }), cow('b'));
    const second = await world.addPhone('owner');
    await second.save('Named', cow('a', { name: 'Fern' }));
    await pass();
    await expect(wait(owner.store.undo(receipt))).rejects.toThrow(
      'Undone, except for 2 records changed since.',
    );
    expect(owner.ranch.animals().map(({ id }) => id)).toEqual(['a', 'cow']);
    expect(owner.ranch.all('events')).toHaveLength(1);
  });

  test('leaves a hand’s entry that the owner has corrected', async () => {
    const { owner, hand, pass, wait } = await crew();
    const receipt = await hand.save('Dose', dose('a'));
    await pass();
    await owner.save('Fix', update('events', owner.ranch.get('events', 'a')!, { lot: 'B' }));
    await pass();
    await expect(wait(hand.store.undo(receipt))).rejects.toThrow('Not undone');
  });
});

describe('views', () => {
  test('a save makes one, and its acknowledgement and echo make none', async () => {
    const { owner, pass } = await crew();
    const heard = vi.fn();
    owner.store.ranch.subscribe(heard);
    await owner.save('Doses', ...doses(300));
    await pass(10 * MINUTE);
    owner.returnToApp();
    await pass();
    expect(heard).toHaveBeenCalledTimes(1);
  });

  test('today moves at midnight, and on return to the app', async () => {
    const { owner, pass } = await crew();
    const { today } = owner.ranch;
    await pass(24 * 60 * MINUTE);
    expect(owner.ranch.today).toBe(addDays(today, 1));
    owner.clockError = 48 * 60 * MINUTE;
    owner.returnToApp();
    expect(owner.ranch.today).toBe(addDays(today, 3));
  });

  test('settings change with no signal, and reach the crew', async () => {
    const { owner, hand, pass, wait } = await crew();
    owner.line.set({ signal: 'cut' });
    await wait(owner.store.changeSettings({ ...owner.ranch.settings, units: 'imperial' }));
    await owner.restart();
    expect(owner.ranch.measures.weight.unit).toBe('lb');
    expect(owner.ranch.members.map(({ role }) => role)).toEqual(['owner', 'hand']);
    owner.line.set({ signal: 'good' });
    await pass();
    expect(hand.ranch.settings.units).toBe('imperial');
  });
});
