import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';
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
const databases = new Map<Actor, Firestore>();

export const as = (actor: Actor) => databases.get(actor)!;

export function seed(documents: Record<string, Content>) {
  return environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore() as unknown as Firestore;
    const batch = writeBatch(database);
    for (const [path, data] of Object.entries(documents)) batch.set(doc(database, path), data);
    return batch.commit();
  });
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
    for (const actor of ACTORS) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      databases.set(actor, context.firestore() as unknown as Firestore);
    }
    const hand = { role: 'hand' };
    const crew = { owner: { role: 'owner' }, author: hand, hand, removed: { ...hand, leftAt: 2 } };
    await seed({
      ...ranchWith('home', crew),
      ...ranchWith('closed', crew, 3),
      ...ranchWith('next-door', { neighbour: { role: 'owner' } }),
    });
  });
  afterAll(() => environment.cleanup());
}
