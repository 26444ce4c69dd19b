import type { DocumentReference } from 'firebase-admin/firestore';
import { beforeAll, expect, test, vi } from 'vitest';

import { auth, db, joinCodes, pointers, ranches } from '@/functions/src/admin';
import { purgeDueRanches } from '@/functions/src/deletion';
import { getCounterReference } from '@/functions/src/rateLimits';
import { PATHS } from '@/src/records/accounts';
import { KINDS } from '@/src/records/kinds';

import { failure, NEW_RANCH, newUser, ranchWithHand } from './users';

const inDays = (days: number) => Date.now() + days * 86_400_000;

async function stockedRanch() {
  const ranch = await ranchWithHand();
  const home = ranches.doc(ranch.ranchId);
  const batch = db.batch();
  for (const kind of KINDS) batch.set(home.collection(kind).doc('one'), { id: 'one' });
  for (const id of ['a', 'b', 'c'])
    batch.set(home.collection('photos').doc(id), { storageKey: `${home.id}/${id}` });
  await batch.commit();
  return ranch;
}

async function remains(ranchId: string) {
  return {
    ranch: (await ranches.doc(ranchId).get()).exists,
    collections: (await ranches.doc(ranchId).listCollections()).length,
    codes: (await joinCodes.where('ranchId', '==', ranchId).get()).size,
    pointers: (await pointers.where('ranchId', '==', ranchId).get()).size,
  };
}

async function createRateLimitCounters(userId: string) {
  const references = [
    getCounterReference('weatherYears', userId),
    getCounterReference('wrongJoinCodes', userId),
  ];
  await Promise.all(references.map((reference) => reference.set({ count: 1, until: inDays(1) })));
  return references;
}

async function countExistingDocuments(references: DocumentReference[]) {
  return (await db.getAll(...references)).filter(({ exists }) => exists).length;
}

const NOTHING = { ranch: false, collections: 0, codes: 0, pointers: 0 };

// A running emulator can hold deletion requests from an earlier run, with photos of their own.
beforeAll(() => purgeDueRanches(inDays(2)));

test('a deletion request is the owner’s alone, shuts access and revokes every sign-in', async () => {
  const { owner, hand, ranchId, joinCode } = await ranchWithHand();
  const stranger = await newUser();
  const validAfter = async (id: string) => Date.parse((await auth.getUser(id)).tokensValidAfterTime!);
  expect(await failure(hand.call('requestDeletion', { ranchId }))).toBe('permission-denied');
  expect(await failure(stranger.call('requestDeletion', { ranchId }))).toBe('permission-denied');
  expect(await stranger.read(PATHS.deletionMarker(ranchId))).toBeUndefined();

  // Revocations are timed in whole seconds.
  const signedUp = Math.max(await validAfter(owner.id), await validAfter(hand.id));
  await vi.waitUntil(() => Date.now() >= signedUp + 1_000, 5_000);
  await owner.call('requestDeletion', { ranchId });

  for (const member of [owner, hand]) {
    expect(await failure(member.read(PATHS.ranch(ranchId)))).toBe('permission-denied');
    expect(await member.read(PATHS.pointer(member.id))).toMatchObject({ ended: 'deleted' });
    expect(await validAfter(member.id)).toBeGreaterThan(signedUp);
  }
  expect(await failure(stranger.call('joinRanch', { code: joinCode, displayName: 'Late' }))).toBe(
    'not-found',
  );
  await stranger.signOut();
  expect(await stranger.read(PATHS.deletionMarker(ranchId))).toEqual({});
});

test('the purge takes every document, photo and the owner’s account, and nothing of another ranch', async () => {
  const { owner, hand, ranchId } = await stockedRanch();
  const neighbour = await stockedRanch();
  const untouched = await remains(neighbour.ranchId);
  const remove = vi.fn(async (_key: string) => {});
  await owner.call('requestDeletion', { ranchId });

  await purgeDueRanches(inDays(0), { remove });
  expect(await remains(ranchId)).toMatchObject({ ranch: true });
  await purgeDueRanches(inDays(2), { remove });

  expect(await remains(ranchId)).toEqual(NOTHING);
  expect(remove.mock.calls.flat()).toEqual(['a', 'b', 'c'].map((id) => `${ranchId}/${id}`));
  expect(await failure(auth.getUser(owner.id))).toBe('user-not-found');
  expect(await failure(auth.getUser(hand.id))).toBe('none');
  expect((await db.doc(PATHS.deletionMarker(ranchId)).get()).data()).toEqual({});
  expect(await remains(neighbour.ranchId)).toEqual(untouched);
});

test('an interrupted purge holds up no other ranch, and the next run finishes it', async () => {
  const stuck = await stockedRanch();
  const other = await stockedRanch();
  for (const { owner, ranchId } of [stuck, other]) await owner.call('requestDeletion', { ranchId });

  const failing = async (key: string) => {
    if (key === `${stuck.ranchId}/b`) throw new Error('The media store is down.');
  };
  await expect(purgeDueRanches(inDays(2), { remove: failing })).rejects.toThrow('unfinished');
  expect(await remains(other.ranchId)).toEqual(NOTHING);
  expect(await remains(stuck.ranchId)).toMatchObject({ ranch: true });

  const remove = vi.fn(async (_key: string) => {});
  await purgeDueRanches(inDays(3), { remove });
  expect(remove.mock.calls.flat()).toEqual([`${stuck.ranchId}/b`, `${stuck.ranchId}/c`]);
  expect(await remains(stuck.ranchId)).toEqual(NOTHING);
});

test('an owner who has started again keeps their account and their new ranch', async () => {
  const { owner, ranchId } = await stockedRanch();
  await owner.call('requestDeletion', { ranchId });
  await owner.signInAgain();
  await owner.call('requestDeletion', { ranchId });
  const fresh = await owner.call('createRanch', NEW_RANCH);

  await purgeDueRanches(inDays(2));
  expect(await remains(ranchId)).toEqual(NOTHING);
  expect(await failure(auth.getUser(owner.id))).toBe('none');
  expect(await owner.read(PATHS.pointer(owner.id))).toEqual({ ranchId: fresh.ranchId, role: 'owner' });
});

test('the purge deletes the rate limit counters of every member', async () => {
  const { owner, hand, ranchId } = await ranchWithHand();
  const counters = [
    ...(await createRateLimitCounters(owner.id)),
    ...(await createRateLimitCounters(hand.id)),
  ];
  await owner.call('requestDeletion', { ranchId });
  await purgeDueRanches(inDays(2));
  expect(await countExistingDocuments(counters)).toBe(0);
});

test('deleting an account deletes its rate limit counters', async () => {
  const { hand } = await ranchWithHand();
  const counters = await createRateLimitCounters(hand.id);
  await hand.call('deleteAccount');
  expect(await countExistingDocuments(counters)).toBe(0);
});
