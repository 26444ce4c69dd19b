import type { Transaction } from 'firebase-admin/firestore';

import { CALL_INPUTS, type Ending, type Membership } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';

import { auth, db, inviteOf, joinCodes, membersOf, pointers, ranches, unlessAccountGone } from './admin';
import { callable, membershipOf, refusal, requireMember, requireOwner } from './callable';
import { replaceJoinCode } from './joinCodes';
import { checkRateLimit, deleteAccountCounters } from './rateLimits';

const ON_ANOTHER_RANCH = { form: 'This account is already on another ranch.' };
const OWNER_STAYS = { form: 'The owner stays with the ranch. To close it, request its deletion.' };

function enrol(
  transaction: Transaction,
  userId: Id,
  displayName: string,
  membership: Membership,
): Membership {
  const { ranchId, role } = membership;
  transaction.set(membersOf(ranchId).doc(userId), { userId, role, displayName, joinedAt: Date.now() });
  transaction.set(pointers.doc(userId), membership);
  return membership;
}

/** The member's document stays, so that their records keep a name. */
function dismiss(transaction: Transaction, ranchId: Id, userId: Id, ended: Ending): void {
  transaction.update(membersOf(ranchId).doc(userId), { leftAt: Date.now() });
  transaction.set(pointers.doc(userId), { ranchId, role: 'hand', ended });
}

function leave(userId: Id): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const membership = await membershipOf(userId, transaction);
    if (membership?.role === 'owner') throw refusal('failed-precondition', OWNER_STAYS);
    if (membership) dismiss(transaction, membership.ranchId, userId, 'left');
  });
}

export const createRanch = callable(CALL_INPUTS.createRanch, (userId, { displayName, ...settings }) =>
  db.runTransaction(async (transaction) => {
    const current = await membershipOf(userId, transaction);
    if (current?.role === 'owner')
      return { ...current, ...(await transaction.get(inviteOf(current.ranchId))).data() };
    if (current) throw refusal('failed-precondition', ON_ANOTHER_RANCH);

    const ranch = ranches.doc();
    const now = Date.now();
    const joinCode = await replaceJoinCode(transaction, ranch.id);
    transaction.create(ranch, {
      ...settings,
      ownerId: userId,
      createdAt: now,
      updatedAt: now,
      deletionRequestedAt: null,
    });
    return { ...enrol(transaction, userId, displayName, { ranchId: ranch.id, role: 'owner' }), joinCode };
  }),
);

export const joinRanch = callable(CALL_INPUTS.joinRanch, async (userId, { code, displayName }, request) => {
  const membership = await db.runTransaction(async (transaction) => {
    const countWrongGuess = await checkRateLimit(transaction, {
      limitName: 'wrongJoinCodes',
      userId,
      request,
    });
    const current = await membershipOf(userId, transaction);
    const ranchId = (await transaction.get(joinCodes.doc(code))).data()?.ranchId;
    // Throwing here would roll the count back.
    if (!ranchId) return countWrongGuess();
    if (current && current.ranchId !== ranchId) throw refusal('failed-precondition', ON_ANOTHER_RANCH);
    return current ?? enrol(transaction, userId, displayName, { ranchId, role: 'hand' });
  });
  if (!membership) throw refusal('not-found', { code: 'No ranch has this code. Check it with the owner.' });
  return membership;
});

export const renewJoinCode = callable(CALL_INPUTS.renewJoinCode, (userId) =>
  db.runTransaction(async (transaction) => {
    const { ranchId } = await requireOwner(userId, transaction);
    await replaceJoinCode(transaction, ranchId);
  }),
);

export const removeMember = callable(CALL_INPUTS.removeMember, (ownerId, { userId }) =>
  db.runTransaction(async (transaction) => {
    const { ranchId } = await requireOwner(ownerId, transaction);
    if (userId === ownerId) throw refusal('failed-precondition', OWNER_STAYS);
    if ((await membershipOf(userId, transaction))?.ranchId !== ranchId) return;
    // They know the code, and could walk straight back in with it.
    await replaceJoinCode(transaction, ranchId);
    dismiss(transaction, ranchId, userId, 'removed');
  }),
);

export const leaveRanch = callable(CALL_INPUTS.leaveRanch, leave);

export const renameMember = callable(CALL_INPUTS.renameMember, async (userId, { displayName }) => {
  const { ranchId } = await requireMember(userId);
  await membersOf(ranchId).doc(userId).update({ displayName });
});

export const deleteAccount = callable(CALL_INPUTS.deleteAccount, async (userId) => {
  await leave(userId);
  await deleteAccountCounters(userId);
  await pointers.doc(userId).delete();
  await auth.deleteUser(userId).catch(unlessAccountGone);
});
