import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  writeBatch,
  type EmulatorMockTokenOptions,
  type Firestore,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll } from 'vitest';

import { RULES_FILE } from '@/dev/rules/render';
import { PATHS } from '@/src/records/accounts';

import type { Content } from './generated';

export const ACTORS = ['signedOut', 'neighbour', 'removed', 'hand', 'author', 'owner'] as const;
export type Actor = (typeof ACTORS)[number];

export const RANCH = PATHS.ranch('home');
/** The same crew as `RANCH`, after a deletion request. */
export const CLOSED_RANCH = PATHS.ranch('closed');

let environment: RulesTestEnvironment;
let adminDatabase: Firestore;
const databases = new Map<Actor, Firestore>();
const apps: FirebaseApp[] = [];

export const as = (actor: Actor) => databases.get(actor)!;

/**
 * Uses Firestore Lite, where every result comes from the server. The full SDK reads through a Listen stream,
 * and falls back to its cache when the emulator is slow or corrupts that stream.
 */
function connectDatabase(mockUserToken: EmulatorMockTokenOptions | string | undefined) {
  const app = initializeApp({ projectId: environment.projectId }, randomUUID());
  apps.push(app);
  const database = getFirestore(app);
  const { host, port } = environment.emulators.firestore!;
  connectFirestoreEmulator(database, host, port, { mockUserToken });
  return database;
}

export function seed(documents: Record<string, Content>) {
  const batch = writeBatch(adminDatabase);
  for (const [path, data] of Object.entries(documents)) batch.set(doc(adminDatabase, path), data);
  return batch.commit();
}

export function stamped(id: string, createdBy: string, content: Content = {}): Content {
  return {
    id,
    createdBy,
    createdAt: 100,
    updatedAt: 100,
    deleted: false,
    syncedAt: serverTimestamp(),
    ...content,
  };
}

/** Only the rules' own refusal counts as "no". Any other failure fails the test. */
export function allowed(request: Promise<unknown>) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export const writes = (actor: Actor, path: string, data: Content) =>
  allowed(setDoc(doc(as(actor), path), data));

export async function whoMay(request: (database: Firestore, actor: Actor) => Promise<unknown>) {
  const answers = await Promise.all(ACTORS.map((actor) => allowed(request(as(actor), actor))));
  return ACTORS.filter((_actor, index) => answers[index]);
}

function ranchWith(id: string, crew: Record<string, Content>, deletionRequestedAt: number | null = null) {
  const settings = { name: 'Dry Creek', units: 'imperial', currency: 'USD' };
  const [ownerId] = Object.keys(crew);
  const members = Object.entries(crew).map(([userId, member]) => [
    `${PATHS.members(id)}/${userId}`,
    { userId, displayName: userId, joinedAt: 1, ...member },
  ]);
  return {
    [PATHS.ranch(id)]: { ...settings, ownerId, createdAt: 1, updatedAt: 100, deletionRequestedAt },
    [PATHS.invite(id)]: { joinCode: 'ACDEFH' },
    ...Object.fromEntries(members),
  };
}

/** Each call uses a unique project id, so concurrent files and runs can share one emulator. */
export function setUpRanches(projectPrefix: string) {
  const projectId = `${projectPrefix}-${randomUUID().slice(0, 8)}`;
  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(RULES_FILE, 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    // The emulator applies no rules to this token.
    adminDatabase = connectDatabase('owner');
    for (const actor of ACTORS) {
      databases.set(actor, connectDatabase(actor === 'signedOut' ? undefined : { user_id: actor }));
    }
    const hand = { role: 'hand' };
    const crew = { owner: { role: 'owner' }, author: hand, hand, removed: { ...hand, leftAt: 2 } };
    await seed({
      ...ranchWith('home', crew),
      ...ranchWith('closed', crew, 3),
      ...ranchWith('next-door', { neighbour: { role: 'owner' } }),
    });
  });
  afterAll(() => Promise.all([...apps.map(deleteApp), environment.cleanup()]));
}
