import type { MediaStore } from '@/src/devices/photos';
import { CALL_INPUTS, PATHS } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';
import type { Fields, Kind } from '@/src/records/kinds';

import { auth, db, inviteOf, joinCodes, pointers, ranches, unlessAccountGone } from './admin';
import { callable, refusal } from './callable';
import { deleteAccountCounters } from './rateLimits';

/** Long past the life of any sign-in token, and it leaves four weeks of daily runs to finish in. */
const PURGE_AFTER = 24 * 3_600_000;

type PhotoRemover = Pick<MediaStore, 'remove'>;

export const requestDeletion = callable(CALL_INPUTS.requestDeletion, async (userId, { ranchId }) => {
  const crew = await db.runTransaction(async (transaction) => {
    const ranch = (await transaction.get(ranches.doc(ranchId))).data();
    if (ranch?.ownerId !== userId) {
      throw refusal('permission-denied', { form: 'Only the owner can delete the ranch.' });
    }
    const invite = (await transaction.get(inviteOf(ranchId))).data();
    const pointing = await transaction.get(pointers.where('ranchId', '==', ranchId));
    // Those already marked are included, so that asking again finishes an interrupted revocation.
    const onCrew = pointing.docs.filter((pointer) => (pointer.data().ended ?? 'deleted') === 'deleted');

    transaction.update(ranches.doc(ranchId), {
      deletionRequestedAt: ranch.deletionRequestedAt ?? Date.now(),
    });
    transaction.set(db.doc(PATHS.deletionMarker(ranchId)), {});
    if (invite) transaction.delete(joinCodes.doc(invite.joinCode)).delete(inviteOf(ranchId));
    for (const pointer of onCrew) transaction.update(pointer.ref, { ended: 'deleted' });
    return onCrew.map((pointer) => pointer.id);
  });
  await Promise.all(crew.map((memberId) => auth.revokeRefreshTokens(memberId).catch(unlessAccountGone)));
});

async function purgePhotos(ranchId: Id, mediaStore: PhotoRemover): Promise<void> {
  const photos = await ranches
    .doc(ranchId)
    .collection('photos' satisfies Kind)
    .get();
  for (const photo of photos.docs) {
    const { storageKey } = photo.data() as Partial<Fields<'photos'>>;
    if (storageKey) await mediaStore.remove(storageKey);
    await photo.ref.delete();
  }
}

async function purgeAccounts(ranchId: Id, ownerId: Id): Promise<void> {
  const pointing = await pointers.where('ranchId', '==', ranchId).get();
  for (const pointer of pointing.docs) {
    // An owner who has since started or joined another ranch points elsewhere, and keeps the account.
    if (pointer.id === ownerId) await auth.deleteUser(ownerId).catch(unlessAccountGone);
    await deleteAccountCounters(pointer.id);
    await pointer.ref.delete({ lastUpdateTime: pointer.updateTime });
  }
}

/** The ranch's own document goes last: while it is there, the next run takes the work up again. */
async function purgeRanch(ranchId: Id, ownerId: Id, mediaStore?: PhotoRemover): Promise<void> {
  const ranch = ranches.doc(ranchId);
  if (mediaStore) await purgePhotos(ranchId, mediaStore);
  await purgeAccounts(ranchId, ownerId);
  for (const collection of await ranch.listCollections()) await db.recursiveDelete(collection);
  await ranch.delete();
}

/** One ranch's failure holds up no other, and is thrown at the end. */
export async function purgeDueRanches(now: number, mediaStore?: PhotoRemover): Promise<void> {
  const due = await ranches.where('deletionRequestedAt', '<=', now - PURGE_AFTER).get();
  const failures: unknown[] = [];
  for (const ranch of due.docs) {
    await purgeRanch(ranch.id, ranch.data().ownerId, mediaStore).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw new AggregateError(failures, 'The purge is unfinished.');
}
