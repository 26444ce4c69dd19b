import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  initializeFirestore,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import type { Draft } from '@/dev/sample/draft';
import type { Role } from '@/src/records/ranch';
import { DEMO_PROJECT, LOOPBACK, type EmulatorPorts } from './project';

const BATCH_SIZE = 500;
/** Seeded records look as if they had been there a while, so a phone reads them only once. */
const SEEDED_AGO_MS = 2 * 60 * 60 * 1000;

export interface Login {
  email: string;
  password: string;
}

export interface SeededRanch extends Record<Role, Login> {
  id: string;
  joinCode: string;
  draft: Draft;
}

interface Account {
  id: string;
  call<Result>(name: string, input: object): Promise<Result>;
  close(): Promise<void>;
}

/** One that nobody has signed up with. */
export function freshLogin(): Login {
  return { email: `${randomUUID().slice(0, 13)}@example.com`, password: 'headgate-test' };
}

async function signUp(ports: EmulatorPorts, { email, password }: Login): Promise<Account> {
  const app = initializeApp(DEMO_PROJECT, randomUUID());
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, LOOPBACK, ports.functions);
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  return {
    id: user.uid,
    call: async <Result>(name: string, input: object) =>
      (await httpsCallable<object, Result>(functions, name)(input)).data,
    close: () => deleteApp(app),
  };
}

/** Firestore as the server sees it, with no rules in the way. Use it with `firebase/firestore/lite`. */
export async function asServer<Result>(
  ports: EmulatorPorts,
  work: (firestore: Firestore) => Promise<Result>,
): Promise<Result> {
  const app = initializeApp(DEMO_PROJECT, randomUUID());
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
  connectFirestoreEmulator(firestore, LOOPBACK, ports.firestore, { mockUserToken: 'owner' });
  return work(firestore).finally(() => deleteApp(app));
}

export async function writeRecords(firestore: Firestore, ranchId: string, draft: Draft): Promise<void> {
  const records = draft.documents();
  const syncedAt = new Date(Date.now() - SEEDED_AGO_MS);
  for (let at = 0; at < records.length; at += BATCH_SIZE) {
    const batch = writeBatch(firestore);
    for (const { kind, document } of records.slice(at, at + BATCH_SIZE)) {
      batch.set(doc(firestore, 'ranches', ranchId, kind, document.id), { ...document, syncedAt });
    }
    await batch.commit();
  }
}

/** Signs up an owner and a hand, founds a ranch through the real functions, and stores a draft in it. */
export async function seedRanch(
  ports: EmulatorPorts,
  build: (crew: { ownerId: string; handId: string }) => Draft,
  logins: Record<Role, Login> = { owner: freshLogin(), hand: freshLogin() },
): Promise<SeededRanch> {
  const [owner, hand] = await Promise.all([signUp(ports, logins.owner), signUp(ports, logins.hand)]);
  try {
    const draft = build({ ownerId: owner.id, handId: hand.id });
    const { ranchId, joinCode } = await owner.call<{ ranchId: string; joinCode: string }>('createRanch', {
      ...draft.settings,
      displayName: 'Owner',
    });
    await Promise.all([
      hand.call('joinRanch', { code: joinCode, displayName: 'Hand' }),
      asServer(ports, (firestore) => writeRecords(firestore, ranchId, draft)),
    ]);
    return { ...logins, id: ranchId, joinCode, draft };
  } finally {
    await Promise.all([owner.close(), hand.close()]);
  }
}
