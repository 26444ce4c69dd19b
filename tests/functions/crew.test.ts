import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { auth, db, joinCodes, ranches } from '@/functions/src/admin';
import { deleteExpiredCounters } from '@/functions/src/rateLimits';
import { replaceJoinCode } from '@/functions/src/joinCodes';
import { PATHS } from '@/src/records/accounts';

import { failure, NEW_RANCH, newUser, ranchWithHand } from './users';

describe('creating a ranch', () => {
  test('makes the caller its owner, once however often it is asked', async () => {
    const owner = await newUser();
    const typed = { ...NEW_RANCH, name: '  Dry Creek ', role: 'admin', plan: 'pro' };
    const [first, second] = await Promise.all([
      owner.call('createRanch', typed),
      owner.call('createRanch', typed),
    ]);

    expect(second).toEqual(first);
    expect((await ranches.where('ownerId', '==', owner.id).get()).size).toBe(1);
    expect(first.joinCode).toMatch(/^[^0O1IL2Z5S8BUV]{6}$/);
    expect(await owner.read(PATHS.pointer(owner.id))).toEqual({ ranchId: first.ranchId, role: 'owner' });
    expect(await owner.read(PATHS.invite(first.ranchId))).toEqual({ joinCode: first.joinCode });
    expect(await owner.read(PATHS.ranch(first.ranchId))).toEqual({
      name: 'Dry Creek',
      units: 'imperial',
      currency: 'USD',
      ownerId: owner.id,
      createdAt: expect.any(Number),
      updatedAt: expect.any(Number),
      deletionRequestedAt: null,
    });
  });

  test('names each bad field, and needs a sign-in', async () => {
    const user = await newUser();
    await expect(
      user.call('createRanch', { ...NEW_RANCH, name: '  ', currency: 'XXX' }),
    ).rejects.toMatchObject({
      details: { problems: { name: 'Fill this in.', currency: 'Check this value.' } },
    });
    expect(await failure(user.call('createRanch', null))).toBe('invalid-argument');
    await user.signOut();
    expect(await failure(user.call('createRanch', NEW_RANCH))).toBe('unauthenticated');
  });

  test('draws again when a code is taken', async () => {
    const { joinCode, ranchId } = await ranchWithHand();
    const freeCode = randomUUID();
    const draws = [joinCode, freeCode];
    expect(await db.runTransaction((step) => replaceJoinCode(step, 'second', () => draws.shift()!))).toBe(
      freeCode,
    );
    expect((await joinCodes.doc(joinCode).get()).data()).toEqual({ ranchId });
  });
});

describe('joining', () => {
  test('forgives case and spaces, and changes nothing the second time', async () => {
    const { owner, hand, ranchId, joinCode } = await ranchWithHand();
    const member = `${PATHS.members(ranchId)}/${hand.id}`;
    const before = await hand.read(member);
    const code = ` ${joinCode.slice(0, 3)} ${joinCode.slice(3)}\n`.toLowerCase();

    expect(await hand.call('joinRanch', { code, displayName: 'Again', role: 'owner' })).toEqual({
      ranchId,
      role: 'hand',
    });
    expect(await hand.read(member)).toEqual(before);
    expect(await owner.call('joinRanch', { code, displayName: 'Owner' })).toEqual({ ranchId, role: 'owner' });
  });

  test('keeps an account to one ranch', async () => {
    const { owner, hand } = await ranchWithHand();
    const other = { code: (await ranchWithHand()).joinCode, displayName: 'Visitor' };
    expect(await failure(owner.call('joinRanch', other))).toBe('failed-precondition');
    expect(await failure(hand.call('joinRanch', other))).toBe('failed-precondition');
    expect(await failure(hand.call('createRanch', NEW_RANCH))).toBe('failed-precondition');
  });

  test('after five wrong guesses even the right code must wait', async () => {
    const { joinCode } = await ranchWithHand();
    const guesser = await newUser();
    const guess = (code: string) => failure(guesser.call('joinRanch', { code, displayName: 'Guesser' }));
    for (let count = 0; count < 5; count++) expect(await guess(`00000${count}`)).toBe('not-found');

    await deleteExpiredCounters(Date.now() + 10 * 60_000);
    expect(await guess(joinCode)).toBe('resource-exhausted');
    await deleteExpiredCounters(Date.now() + 15 * 60_000);
    expect(await guess(joinCode)).toBe('none');
  });

  test('new accounts don’t buy one address more than thirty guesses', async () => {
    const functionsUrl = `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${process.env.GCLOUD_PROJECT}/us-central1`;
    // Unique, because a running emulator keeps the counts of an earlier run.
    const address = randomUUID();
    const statuses: number[] = [];
    for (let account = 0; account < 8; account++) {
      const token = await (await newUser()).user.getIdToken();
      for (let guess = 0; guess < 4; guess++) {
        const reply = await fetch(`${functionsUrl}/joinRanch`, {
          method: 'POST',
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
            'x-forwarded-for': `claimed-${account}, ${address}`,
          },
          body: JSON.stringify({ data: { code: '000000', displayName: 'Guesser' } }),
        });
        statuses.push(reply.status);
      }
    }
    expect(statuses).toEqual([...Array(30).fill(404), 429, 429]);
  });
});

describe('the crew', () => {
  test('only the owner renews the code, and the old one stops working', async () => {
    const { owner, hand, ranchId, joinCode } = await ranchWithHand();
    expect(await failure(hand.call('renewJoinCode'))).toBe('permission-denied');
    await owner.call('renewJoinCode');

    const newcomer = await newUser();
    const join = (code: string) => failure(newcomer.call('joinRanch', { code, displayName: 'New' }));
    expect(await join(joinCode)).toBe('not-found');
    expect(await join((await owner.read(PATHS.invite(ranchId)))!.joinCode)).toBe('none');
  });

  test('a removed hand is shut out, keeps their name, and returns only with a new code', async () => {
    const { owner, hand, ranchId, joinCode } = await ranchWithHand();
    await hand.call('renameMember', { displayName: ' Night calver ' });
    await owner.call('removeMember', { userId: hand.id });

    expect(await failure(hand.read(PATHS.ranch(ranchId)))).toBe('permission-denied');
    expect(await failure(hand.call('renameMember', { displayName: 'Back' }))).toBe('permission-denied');
    expect(await hand.read(PATHS.pointer(hand.id))).toMatchObject({ ranchId, ended: 'removed' });
    expect(await owner.read(`${PATHS.members(ranchId)}/${hand.id}`)).toMatchObject({
      displayName: 'Night calver',
      leftAt: expect.any(Number),
    });
    expect(await failure(hand.call('joinRanch', { code: joinCode, displayName: 'Back' }))).toBe('not-found');

    await hand.call('joinRanch', {
      code: (await owner.read(PATHS.invite(ranchId)))!.joinCode,
      displayName: 'Back',
    });
    expect(await hand.read(PATHS.ranch(ranchId))).toMatchObject({ name: 'Dry Creek' });
  });

  test('nobody removes the owner, or another ranch’s hand', async () => {
    const { owner, hand, ranchId } = await ranchWithHand();
    const neighbour = (await ranchWithHand()).owner;
    expect(await failure(hand.call('removeMember', { userId: owner.id }))).toBe('permission-denied');
    expect(await failure(owner.call('removeMember', { userId: owner.id }))).toBe('failed-precondition');
    expect(await failure(owner.call('removeMember', { userId: 'a/b/c' }))).toBe('invalid-argument');
    expect(await failure(owner.call('leaveRanch'))).toBe('failed-precondition');
    expect(await failure(owner.call('deleteAccount'))).toBe('failed-precondition');
    await neighbour.call('removeMember', { userId: hand.id });
    expect(await hand.read(PATHS.pointer(hand.id))).toEqual({ ranchId, role: 'hand' });
  });

  test('a hand can leave, twice over, and start a ranch of their own', async () => {
    const { hand, ranchId } = await ranchWithHand();
    await hand.call('leaveRanch');
    await hand.call('leaveRanch');
    expect(await hand.read(PATHS.pointer(hand.id))).toMatchObject({ ended: 'left' });
    expect(await hand.call('createRanch', NEW_RANCH)).toMatchObject({ role: 'owner' });
    expect(await failure(hand.read(PATHS.ranch(ranchId)))).toBe('permission-denied');
  });

  test('a hand can delete their account', async () => {
    const { hand, ranchId } = await ranchWithHand();
    await hand.call('deleteAccount');
    expect(await failure(auth.getUser(hand.id))).toBe('user-not-found');
    expect(await hand.read(PATHS.pointer(hand.id))).toBeUndefined();
    expect(await failure(hand.read(PATHS.ranch(ranchId)))).toBe('permission-denied');
  });
});
