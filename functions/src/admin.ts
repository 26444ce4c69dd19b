import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type CollectionReference, type DocumentReference } from 'firebase-admin/firestore';

import { PATHS, type Invite, type Pointer } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';
import type { Member, RanchDocument } from '@/src/records/ranch';

const app = initializeApp();
export const auth = getAuth(app);
export const db = getFirestore(app);

export const ranches = db.collection('ranches') as CollectionReference<RanchDocument>;
export const pointers = db.collection('users') as CollectionReference<Pointer>;
/** By code, so that no two ranches can hold the same one. */
export const joinCodes = db.collection('joinCodes') as CollectionReference<{ ranchId: Id }>;

export function membersOf(ranchId: Id): CollectionReference<Member> {
  return db.collection(PATHS.members(ranchId)) as CollectionReference<Member>;
}

export function inviteOf(ranchId: Id): DocumentReference<Invite> {
  return db.doc(PATHS.invite(ranchId)) as DocumentReference<Invite>;
}

/** For `catch`: a step that is run again may find the account already gone. */
export function unlessAccountGone(error: { code?: string }): void {
  if (error.code !== 'auth/user-not-found') throw error;
}
