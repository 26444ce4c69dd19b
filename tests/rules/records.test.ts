import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
} from 'firebase/firestore/lite';
import { describe, expect, test } from 'vitest';

import { CORRECTION_SUFFIX } from '@/src/records/documents';
import { KINDS, PARENT_KINDS, type Kind } from '@/src/records/kinds';

import { plainRecord } from './generated';
import { CLOSED_RANCH, RANCH, seed, setUpRanches, stamped, whoMay, writes } from './world';

setUpRanches('demo-rules-records');

// Spelled out here, so that a slip in the tables that the rules are generated from fails a test.
const MONEY: Kind[] = ['transactions', 'expenses'];
const OWNER_WRITES: Kind[] = [...MONEY, 'merges'];
const CREW = ['hand', 'author', 'owner'];

async function matrix(ranch: string, kind: Kind, author: string) {
  const path = `${ranch}/${kind}`;
  const content = plainRecord(kind);
  const edited = { ...content, updatedAt: 101 };
  await seed({
    [`${path}/kept`]: stamped('kept', author, content),
    [`${path}/old`]: stamped('old', 'removed', content),
  });
  return {
    get: await whoMay((db) => getDoc(doc(db, path, 'kept'))),
    list: await whoMay((db) => getDocs(collection(db, path))),
    create: await whoMay((db, actor) => setDoc(doc(db, path, actor), stamped(actor, actor, content))),
    update: await whoMay((db) => setDoc(doc(db, path, 'kept'), stamped('kept', author, edited))),
    takeOver: await whoMay((db, actor) => setDoc(doc(db, path, 'old'), stamped('old', actor, edited))),
    correct: await whoMay((db, actor) =>
      setDoc(
        doc(db, path, `kept${CORRECTION_SUFFIX}`),
        stamped('kept', actor, { ...content, corrects: 101 }),
      ),
    ),
    delete: await whoMay((db) => deleteDoc(doc(db, path, 'kept'))),
  };
}

describe.each(KINDS)('%s', (kind) => {
  const author = OWNER_WRITES.includes(kind) ? 'owner' : 'author';

  test('who may get, list, create, update and delete', async () => {
    expect(await matrix(RANCH, kind, author)).toEqual({
      get: MONEY.includes(kind) ? ['owner'] : CREW,
      list: MONEY.includes(kind) ? ['owner'] : CREW,
      create: OWNER_WRITES.includes(kind) ? ['owner'] : CREW,
      update: [author],
      takeOver: [],
      correct: ['owner'],
      delete: [],
    });
  });

  test('nobody may do anything after a deletion request', async () => {
    expect(Object.values(await matrix(CLOSED_RANCH, kind, author)).flat()).toEqual([]);
  });

  test('a deleted parent keeps its content, and any other record keeps none', async () => {
    const path = `${RANCH}/${kind}/gone`;
    const bare = stamped('gone', author, { deleted: true });
    const isParent = PARENT_KINDS.includes(kind);
    expect(await writes(author, path, { ...bare, ...plainRecord(kind) })).toBe(isParent);
    expect(await writes(author, path, bare)).toBe(!isParent);
  });
});

describe('a record’s stamp', () => {
  const weights = `${RANCH}/weights`;
  const weight = plainRecord('weights');

  test.each([
    ['a forged author', { createdBy: 'owner' }],
    ['another record’s id', { id: 'kept' }],
    ['a sync time of the phone’s choosing', { syncedAt: Timestamp.fromMillis(5) }],
    ['a time that is not whole milliseconds', { updatedAt: 100.5 }],
    ['a time as text', { createdAt: '100' }],
    ['a deletion flag as text', { deleted: 'no' }],
    ['a correction’s mark', { corrects: 100 }],
    ['a plan', { plan: 'pro' }],
    ['a role', { role: 'owner' }],
  ])('is refused with %s', async (_what, change) => {
    expect(await writes('hand', `${weights}/w1`, stamped('w1', 'hand', { ...weight, ...change }))).toBe(
      false,
    );
  });

  test('the owner can’t write in a hand’s name', async () => {
    expect(await writes('owner', `${weights}/w2`, stamped('w2', 'hand', weight))).toBe(false);
    expect(await writes('hand', `${weights}/w2`, stamped('w2', 'hand', weight))).toBe(true);
  });

  test('a replay is accepted, and an older version is not', async () => {
    const at = (updatedAt: number) =>
      writes('hand', `${weights}/w3`, stamped('w3', 'hand', { ...weight, updatedAt }));
    expect([await at(200), await at(200), await at(199), await at(201)]).toEqual([true, true, false, true]);
  });

  test('a correction’s name is its id and the suffix, and nothing else has that name', async () => {
    const name = `w4${CORRECTION_SUFFIX}`;
    const correction = { ...weight, corrects: 100 };
    expect(await writes('hand', `${weights}/${name}`, stamped(name, 'hand', weight))).toBe(false);
    expect(await writes('owner', `${weights}/${name}`, stamped('w4', 'owner', weight))).toBe(false);
    expect(await writes('owner', `${weights}/${name}`, stamped('w5', 'owner', correction))).toBe(false);
    expect(await writes('owner', `${weights}/w4`, stamped('w4', 'owner', correction))).toBe(false);
    expect(await writes('owner', `${weights}/${name}`, stamped('w4', 'owner', correction))).toBe(true);
    const deletion = stamped('w4', 'owner', { deleted: true, corrects: 100 });
    expect(await writes('owner', `${weights}/${name}`, deletion)).toBe(true);
  });
});

test.each(['events', 'animals'] as const)('only the owner’s %s can say "sold"', async (kind) => {
  const saying = (status: string) =>
    whoMay((db, actor) =>
      setDoc(
        doc(db, RANCH, kind, actor + status),
        stamped(actor + status, actor, { ...plainRecord(kind), status }),
      ),
    );
  expect(await saying('sold')).toEqual(['owner']);
  expect(await saying('dead')).toEqual(CREW);
});

test('no query reaches across ranches', async () => {
  expect(await whoMay((db) => getDocs(collectionGroup(db, 'animals')))).toEqual([]);
});
