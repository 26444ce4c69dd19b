import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';

import type { CallName, Invite, Membership } from '@/src/records/accounts';

const apps: FirebaseApp[] = [];
afterAll(() => Promise.all(apps.map(deleteApp)));
setLogLevel('silent');

export const NEW_RANCH = { name: 'Dry Creek', units: 'imperial', currency: 'USD', displayName: 'Owner' };

function emulator(variable: string) {
  const [host, port] = process.env[variable]!.split(':');
  return [host!, Number(port)] as const;
}

/** Someone newly signed up, calling and reading through the same SDK as the app. */
export async function newUser() {
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT, apiKey: 'none' }, randomUUID());
  apps.push(app);
  connectAuthEmulator(getAuth(app), `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(app), ...emulator('FIRESTORE_EMULATOR_HOST'));
  connectFunctionsEmulator(getFunctions(app), ...emulator('FUNCTIONS_EMULATOR_HOST'));
  const login = [getAuth(app), `${app.name}@example.com`, randomUUID()] as const;
  const { user } = await createUserWithEmailAndPassword(...login);
  return {
    id: user.uid,
    user,
    call: async (name: CallName, input: unknown = {}) =>
      (await httpsCallable<unknown, Membership & Invite>(getFunctions(app), name)(input)).data,
    read: async (path: string) => (await getDoc(doc(getFirestore(app), path))).data(),
    signInAgain: () => signInWithEmailAndPassword(...login),
    signOut: () => getAuth(app).signOut(),
  };
}

export async function ranchWithHand() {
  const [owner, hand] = await Promise.all([newUser(), newUser()]);
  const { ranchId, joinCode } = await owner.call('createRanch', NEW_RANCH);
  await hand.call('joinRanch', { code: joinCode, displayName: 'Hand' });
  return { owner, hand, ranchId, joinCode };
}

/** The code that a request fails with, less the service's prefix. */
export const failure = (request: Promise<unknown>) =>
  request.then(
    () => 'none',
    (error) => error.code.split('/').at(-1),
  );
