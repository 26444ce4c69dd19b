import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createDraft } from '@/dev/sample/draft';
import { deleteRecords, type Plan } from '@/src/ranch/core';
import { addPhoto } from '@/src/ranch/herd/photos';

import { PhotoQueue } from './photoQueue';
import type { SyncStatus } from './types';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const settle = () => vi.advanceTimersByTimeAsync(60_000);

function phone({ hasStore = true } = {}) {
  const draft = createDraft({ today: '2027-06-01' });
  const animalId = draft.addAnimal('41');
  const files = new Map<string, string>();
  const notes = new Map<string, unknown>();
  const ranch = createStore(() => draft.ranch);
  const sync = createStore(() => ({ connection: 'online', isCaughtUp: true }) as SyncStatus);
  const commit = async (plan: Pick<Plan, 'label' | 'writes'>) => {
    draft.save({ ok: true, questions: [], ...plan });
    ranch.setState(draft.ranch);
    return undefined as never;
  };
  const phoneNotes = {
    get: async (name: string) => notes.get(name) as never,
    set: async (name: string, value: unknown) => void notes.set(name, value),
  };
  const photoFiles = {
    keep: async (name: string, uri: string) => void files.set(name, uri),
    uri: async (name: string) => files.get(name),
    bytes: async () => undefined,
    remove: async (name: string) => void files.delete(name),
  };
  const media = { put: vi.fn(async () => 'key'), getUrl: async () => '', remove: vi.fn(async () => {}) };
  const syncNow = vi.fn();
  let queue: PhotoQueue;
  let stop = () => {};
  const restart = () => {
    stop();
    const store = { ranch, sync, commit, phoneNotes, whenLoaded: async () => {}, syncNow };
    queue = new PhotoQueue(store, { photoFiles, mediaStore: hasStore ? media : undefined });
    stop = queue.start();
    return settle();
  };
  return {
    files,
    media,
    sync,
    syncNow,
    restart,
    retry: () => Promise.all([queue.retry(['p']), settle()]),
    state: () => queue.stateOf(draft.ranch.get('photos', 'p')!),
    remove: () => commit(deleteRecords(draft.ranch, { kind: 'photos', ids: ['p'], what: 'Photo' }) as Plan),
    async photograph() {
      await restart();
      await queue.keep('p', 'picked');
      await commit(addPhoto(draft.ranch, { id: 'p', animalId, takenAt: 1 }) as Plan);
      await settle();
    },
  };
}

test('a photo waits while offline, and uploads once there is signal', async () => {
  const { photograph, state, sync, media } = phone();
  sync.setState({ connection: 'offline' });
  await photograph();
  expect([state(), media.put.mock.calls.length]).toEqual(['pending', 0]);
  sync.setState({ connection: 'online' });
  await settle();
  expect([state(), media.put.mock.calls.length]).toEqual(['uploaded', 1]);
});

test('three failures mark it failed, through a restart, until Retry', async () => {
  const { photograph, state, media, restart, retry } = phone();
  media.put.mockRejectedValue(new Error('refused'));
  await photograph();
  await restart();
  expect([state(), media.put.mock.calls.length]).toEqual(['failed', 3]);
  media.put.mockResolvedValue('key');
  await retry();
  expect(state()).toBe('uploaded');
});

test('a failure is counted even if the reconnect outlasts the retry delay', async () => {
  const { photograph, state, media, sync, syncNow } = phone();
  media.put.mockRejectedValue(new Error('refused'));
  syncNow.mockImplementation(() => {
    sync.setState({ connection: 'connecting' });
    setTimeout(() => sync.setState({ connection: 'online' }), 5_000);
  });
  await photograph();
  expect([state(), media.put.mock.calls.length]).toEqual(['failed', 3]);
});

test('losing signal during an upload is no failure', async () => {
  const { photograph, state, media, sync } = phone();
  media.put.mockImplementation(async () => {
    setTimeout(() => sync.setState({ connection: 'offline' }), 100);
    throw new Error('no signal');
  });
  await photograph();
  for (let tries = 0; tries < 4; tries++) {
    sync.setState({ connection: 'online' });
    await settle();
  }
  expect([state(), media.put.mock.calls.length]).toEqual(['pending', 5]);
});

test('with no store, a photo stays on this phone', async () => {
  const { photograph, state, files, restart } = phone({ hasStore: false });
  await photograph();
  await restart();
  expect([state(), [...files.keys()]]).toEqual(['phoneOnly', ['p.jpg']]);
});

test('a deleted photo’s file outlasts Undo, and goes only once the phone has the whole ranch', async () => {
  const { photograph, remove, files, media, restart, sync } = phone();
  await photograph();
  await remove();
  await settle();
  sync.setState({ isCaughtUp: false });
  await restart();
  expect(files.size).toBe(1);
  sync.setState({ isCaughtUp: true });
  await settle();
  expect(files.size).toBe(0);
  expect(media.remove).toHaveBeenCalledExactlyOnceWith('key');
});
