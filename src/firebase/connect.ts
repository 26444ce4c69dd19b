import { initializeApp, type FirebaseError, type FirebaseOptions } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  initializeAuth,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type Persistence,
  type User,
} from 'firebase/auth';
import {
  doc,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onSnapshot,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';

import type { Account, Backend } from '@/src/auth/backend';
import { PATHS, type Invite } from '@/src/records/accounts';
import type { RanchDocument } from '@/src/records/ranch';

import { createFirestoreRanchServer, reconnectFirestore } from './ranchServer';
import { throwInPlainWords } from './refusals';
import { callWeatherHistory } from './weather';

const CALL_TIMEOUT = 30_000;
/** The schemas accept an undefined optional field in a nested object, which both SDKs would reject. */
const WRITE_SETTINGS = { ignoreUndefinedProperties: true };

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connectFirebase(setup: {
  options: FirebaseOptions;
  persistence: Persistence;
}): FirebaseServices {
  const app = initializeApp(setup.options);
  firestoreLite.initializeFirestore(app, WRITE_SETTINGS);
  // Its warning for a failed request would copy the request's records to the device's log.
  firestoreLite.setLogLevel('error');
  return {
    auth: initializeAuth(app, { persistence: setup.persistence }),
    // The app keeps its own copy, and every query slows with what the SDK's cache still holds.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
      ...WRITE_SETTINGS,
    }),
    functions: getFunctions(app),
  };
}

function accountOf({ user }: { user: User }): Account {
  return { userId: user.uid, email: user.email ?? '' };
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseServices): Backend {
  let isListenerOffline = false;

  function watch<Data>(path: string, listener: (data: Data | undefined) => void): Unsubscribe {
    return onSnapshot(
      doc(firestore, path),
      { includeMetadataChanges: true },
      (snapshot) => {
        isListenerOffline = snapshot.metadata.fromCache;
        if (!isListenerOffline) listener(snapshot.data() as Data | undefined);
      },
      // Access ends with a sign-in, a membership or the ranch, and each of those has a watch of its own.
      () => {},
    );
  }

  return {
    signIn: ({ email, password }) =>
      signInWithEmailAndPassword(auth, email, password).then(accountOf, throwInPlainWords),
    signUp: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password).then(accountOf, throwInPlainWords),
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: FirebaseError) => {
        // Whether an address has an account is not for a stranger to learn.
        if (error.code !== 'auth/user-not-found') throwInPlainWords(error);
      }),
    signOut: () => signOut(auth),
    call: async (name, input) => {
      await httpsCallable(functions, name, { timeout: CALL_TIMEOUT })(input).catch(throwInPlainWords);
      // The network is available again, but the listeners may be in a retry backoff of up to a minute.
      if (isListenerOffline) await reconnectFirestore(firestore);
    },
    getWeatherHistory: (query) => callWeatherHistory(functions, query, CALL_TIMEOUT),
    ranchServer: (member) => createFirestoreRanchServer(firestore, member),

    watchAccount: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user ? accountOf({ user }) : undefined)),
    watchPointer: (userId, listener) => watch(PATHS.pointer(userId), listener),
    watchSettings: (ranchId, listener) =>
      watch<RanchDocument>(PATHS.ranch(ranchId), (ranch) => {
        if (ranch) listener({ name: ranch.name, units: ranch.units, currency: ranch.currency });
      }),
    watchJoinCode: (ranchId, listener) =>
      watch<Invite>(PATHS.invite(ranchId), (invite) => invite && listener(invite.joinCode)),
    watchDeletion: (ranchId, listener) =>
      watch(PATHS.deletionMarker(ranchId), (marker) => marker && listener()),
  };
}
