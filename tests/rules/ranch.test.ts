import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { beforeAll, expect, test } from 'vitest';

import { PATHS } from '@/src/records/accounts';

import { ACTORS, allowed, as, CLOSED_RANCH, RANCH, seed, setUpRanches, stamped, whoMay } from './world';

setUpRanches('demo-rules-ranch');

beforeAll(() =>
  seed({
    [PATHS.pointer('hand')]: { ranchId: 'home', role: 'hand' },
    [PATHS.pointer('removed')]: { ranchId: 'home', role: 'hand', ended: 'removed' },
    [PATHS.deletionMarker('closed')]: {},
    'joinCodes/ACDEFH': { ranchId: 'home' },
    'rateLimits/hand': { count: 5, until: 9 },
    [`${RANCH}/plans/pro`]: stamped('pro', 'owner'),
  }),
);

const CREW = ['hand', 'author', 'owner'];
const RENAMED = { name: 'Wet Creek', updatedAt: 100 };

test.each([
  { path: RANCH, change: RENAMED, get: CREW, update: ['owner'] },
  { path: `${RANCH}/members/hand`, change: { role: 'owner' }, get: CREW, list: CREW },
  { path: `${RANCH}/members/removed`, change: { leftAt: deleteField() }, get: CREW, list: CREW },
  { path: PATHS.invite('home'), change: { joinCode: 'AAAAAA' }, get: ['owner'] },
  { path: PATHS.pointer('hand'), change: { role: 'owner' }, get: ['hand'] },
  { path: PATHS.pointer('removed'), change: { ended: deleteField() }, get: ['removed'] },
  { path: PATHS.deletionMarker('closed'), change: { note: 'x' }, get: [...ACTORS] },
  { path: 'joinCodes/ACDEFH', change: { ranchId: 'next-door' } },
  { path: 'rateLimits/hand', change: { count: 0 } },
  { path: `${RANCH}/plans/pro`, change: { updatedAt: 101 } },
  { path: CLOSED_RANCH, change: RENAMED },
  { path: CLOSED_RANCH, change: { deletionRequestedAt: null } },
  { path: `${CLOSED_RANCH}/members/hand`, change: { role: 'owner' } },
  { path: PATHS.invite('closed'), change: { joinCode: 'AAAAAA' } },
])('who may get, list, create, update and delete $path', async ({ path, change, ...expected }) => {
  expect({
    get: await whoMay((db) => getDoc(doc(db, path))),
    list: await whoMay((db) => getDocs(doc(db, path).parent)),
    create: await whoMay((db, actor) => setDoc(doc(doc(db, path).parent, actor), change, { merge: true })),
    update: await whoMay((db) => updateDoc(doc(db, path), change)),
    delete: await whoMay((db) => deleteDoc(doc(db, path))),
  }).toEqual({ get: [], list: [], create: [], update: [], delete: [], ...expected });
});

test.each([
  [{ units: 'metric' }, true],
  [{ currency: 'EUR' }, true],
  [{ name: 'Rancho Peñasco 🐄' }, true],
  [{ currency: 'JPY' }, false],
  [{ currency: 'XXX' }, false],
  [{ units: 'cubits' }, false],
  [{ name: '' }, false],
  [{ name: 'Stale', updatedAt: 99 }, false],
  [{ ownerId: 'hand' }, false],
  [{ deletionRequestedAt: 5 }, false],
  [{ joinCode: 'AAAAAA' }, false],
  [{ plan: 'pro' }, false],
])('the owner changes the ranch with %j: accepted is %s', async (change, accepted) => {
  expect(await allowed(updateDoc(doc(as('owner'), RANCH), { updatedAt: 100, ...change }))).toBe(accepted);
});

test('a member’s clock is theirs alone, and holds nothing but the server’s time', async () => {
  const now = { syncedAt: serverTimestamp() };
  const clock = `${RANCH}/clocks/hand`;
  expect(await whoMay((db, actor) => setDoc(doc(db, RANCH, 'clocks', actor), now))).toEqual(CREW);
  expect(await whoMay((db, actor) => setDoc(doc(db, CLOSED_RANCH, 'clocks', actor), now))).toEqual([]);
  expect(await whoMay((db) => setDoc(doc(db, clock), now))).toEqual(['hand']);
  expect(await whoMay((db) => getDoc(doc(db, clock)))).toEqual(['hand']);
  expect(await whoMay((db) => setDoc(doc(db, clock), { ...now, plan: 'pro' }))).toEqual([]);
  expect(await whoMay((db) => getDocs(doc(db, clock).parent))).toEqual([]);
  expect(await whoMay((db) => deleteDoc(doc(db, clock)))).toEqual([]);
});
