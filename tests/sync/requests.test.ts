import { setTimeout as sleep } from 'node:timers/promises';

import { disableNetwork } from 'firebase/firestore';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { seededRandom } from '@/dev/sample/random';
import { createFirestoreRanchServer } from '@/src/firebase/ranchServer';
import type { Page } from '@/src/offline/server';

import { doses } from '../unit/store/support';
import { EmulatedPhone, openRanch, waitUntil } from './support';

const SYNCED = { isCaughtUp: true, pending: 0, rejected: 0 };
const realFetch = fetch;

afterEach(() => void vi.unstubAllGlobals());

/** Intercepts requests whose URL matches `pattern`. In Node, only Firestore Lite uses `fetch`. */
function interceptRequests(pattern: RegExp, respond: typeof fetch = realFetch) {
  const handler = vi.fn(respond);
  vi.stubGlobal('fetch', (url: string, init: RequestInit) =>
    (pattern.test(url) ? handler : realFetch)(url, init),
  );
  return handler;
}

async function sendDoses(phone: EmulatedPhone, count: number) {
  await phone.store.commit({ label: 'Doses', writes: doses(count) });
  await waitUntil(() => phone.sync, [phone]).toMatchObject(SYNCED);
}

/** A server that no store writes to, and 51 records that it accepts. */
async function openServer() {
  const [{ store, firestore, ranch }] = (await openRanch(seededRandom(1), 'owner')).phones;
  await store.close();
  const stamp = { createdBy: ranch.userId, createdAt: 1, updatedAt: 1, deleted: false };
  return {
    firestore,
    server: createFirestoreRanchServer(firestore, { ranchId: ranch.id, userId: ranch.userId }),
    records: doses(51).map(({ kind, id, fields }) => ({ kind, document: { ...fields, ...stamp, id } })),
  };
}

describe('sending', () => {
  test.each([
    [49, 0],
    [500, 2],
  ])('%i records take %i Lite commits', async (recordCount, commitCount) => {
    const [owner] = (await openRanch(seededRandom(1), 'owner')).phones;
    const handleCommit = interceptRequests(/:commit/);
    await sendDoses(owner, recordCount);
    expect(handleCommit).toHaveBeenCalledTimes(commitCount);
  });

  test('a small batch is committed after the Lite commit before it', async () => {
    const { server, records } = await openServer();
    interceptRequests(/:commit/, (url, init) => sleep(500).then(() => realFetch(url, init)));
    const acknowledgedBatches: string[] = [];
    const largeWrite = server.write(records.slice(1)).then(() => acknowledgedBatches.push('large'));
    await sleep(100);
    await server.write(records.slice(0, 1)).then(() => acknowledgedBatches.push('small'));
    await largeWrite;
    expect(acknowledgedBatches).toEqual(['large', 'small']);
  });

  test('a Lite commit waits for the pending writes of the full SDK', async () => {
    const { server, records, firestore } = await openServer();
    await disableNetwork(firestore);
    const handleCommit = interceptRequests(/:commit/);
    const smallWrite = server.write(records.slice(0, 1));
    await sleep(100);
    const largeWrite = server.write(records.slice(1));
    await sleep(100);
    expect(handleCommit).not.toHaveBeenCalled();
    await Promise.all([server.redial(), smallWrite, largeWrite]);
    expect(handleCommit).toHaveBeenCalledOnce();
  });

  test.each<[string, typeof fetch]>([
    ['request', () => Promise.reject(new TypeError('Network request failed'))],
    [
      'response',
      (url, init) => realFetch(url, init).then(() => Promise.reject(new TypeError('Network request failed'))),
    ],
  ])('a batch whose Lite %s is lost reaches another phone once', async (_, respond) => {
    const [owner, hand] = (await openRanch(seededRandom(1), 'owner', 'hand')).phones;
    interceptRequests(/:commit/, respond);
    await sendDoses(hand, 60);
    await waitUntil(() => owner.ranch.all('events').length, [owner]).toBe(60);
  });

  test('a reconnect resends a batch whose Lite request hangs', async () => {
    const [owner] = (await openRanch(seededRandom(1), 'owner')).phones;
    const handleCommit = interceptRequests(/:commit/, () => new Promise(() => {}));
    await owner.store.commit({ label: 'Doses', writes: doses(60) });
    await waitUntil(() => handleCommit.mock.calls.length).toBe(1);
    owner.store.syncNow();
    // Shorter than the request's own timeout, which would also resend it.
    await expect.poll(() => owner.sync, { timeout: 90_000 }).toMatchObject({ pending: 0, rejected: 0 });
  });
});

describe('receiving', () => {
  test('a backlog of 300 takes two queries, with no empty one after the short page', async () => {
    const { seeded, phones } = await openRanch(seededRandom(1), 'owner');
    await sendDoses(phones[0], 300);
    await phones[0].store.close();
    const handleQuery = interceptRequests(/:runQuery/);
    const hand = await new EmulatedPhone(seeded, 'hand', seededRandom(2)).restart();
    await waitUntil(() => hand.sync.download, [hand]).toBeUndefined();
    const eventQueries = handleQuery.mock.calls.filter(([, init]) => String(init?.body).includes('"events"'));
    expect(eventQueries).toHaveLength(2);
    await waitUntil(() => hand.ranch.all('events').length).toBe(300);
  });

  test('live changes arrive after a short page', async () => {
    const { server, records } = await openServer();
    await server.write(records.slice(1, 4));
    // Reconnecting later would hide a missing listener, so this uses a new stream with a single target.
    await server.redial();
    const receivedIds: string[][] = [];
    const onPage = ({ documents }: Page) => void receivedIds.push(documents.map(({ id }) => id));
    onTestFinished(server.watch('events', undefined, { onPage, onOffline: vi.fn(), onError: vi.fn() }));
    await waitUntil(() => receivedIds.map((ids) => ids.length)).toEqual([3, 0]);
    await server.write(records.slice(0, 1));
    await waitUntil(() => receivedIds.slice(2).flat()).toEqual([records[0]!.document.id]);
  });
});
