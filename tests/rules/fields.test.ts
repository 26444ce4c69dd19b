import { doc, writeBatch } from 'firebase/firestore/lite';
import { describe, expect, test } from 'vitest';

import { CORRECTION_SUFFIX } from '@/src/records/documents';
import { KINDS, SCHEMAS } from '@/src/records/kinds';
import { problemsOf } from '@/src/records/problems';

import { brokenRecords, fullestRecord, generatedRecords, plainRecord } from './generated';
import { allowed, as, RANCH, setUpRanches, stamped, writes } from './world';

setUpRanches('demo-rules-fields');

describe.each(KINDS)('%s', (kind) => {
  const path = `${RANCH}/${kind}`;

  test('the rules accept generated records that the app accepts', async () => {
    const batch = writeBatch(as('owner'));
    generatedRecords(kind, 25).forEach((content, index) => {
      expect(problemsOf(SCHEMAS[kind], content)).toEqual({});
      batch.set(doc(as('owner'), path, `g${index}`), stamped(`g${index}`, 'owner', content));
    });
    expect(await allowed(batch.commit())).toBe(true);
  });

  // Rewriting a correction is the longest way through the rules, which stop at 1,000 expressions.
  test('every field can be at its limit at once', async () => {
    const content = fullestRecord(kind);
    const correction = stamped('full', 'owner', { ...content, corrects: 1 });
    expect(problemsOf(SCHEMAS[kind], content)).toEqual({});
    expect(await writes('owner', `${path}/full${CORRECTION_SUFFIX}`, correction)).toBe(true);
    expect(await writes('owner', `${path}/full${CORRECTION_SUFFIX}`, correction)).toBe(true);
  });

  test('the rules refuse each wrong type, size and range that the app refuses', async () => {
    for (const { fault, content } of brokenRecords(kind)) {
      expect(SCHEMAS[kind].safeParse(content).success, fault).toBe(false);
      expect.soft(await writes('owner', `${path}/bad`, stamped('bad', 'owner', content)), fault).toBe(false);
    }
  });

  test('an unknown field is refused', async () => {
    const record = stamped('plain', 'owner', plainRecord(kind));
    expect(await writes('owner', `${path}/plain`, { ...record, plan: 'pro' })).toBe(false);
    expect(await writes('owner', `${path}/plain`, record)).toBe(true);
  });
});

test('a hand can rewrite an event with every field set', async () => {
  const event = stamped('by-hand', 'hand', fullestRecord('events'));
  expect(await writes('hand', `${RANCH}/events/by-hand`, event)).toBe(true);
  expect(await writes('hand', `${RANCH}/events/by-hand`, event)).toBe(true);
});

test.each([
  ['weights', { weightKg: 2_000 }, true],
  ['weights', { weightKg: 2_000.1 }, false],
  ['weights', { weightKg: 0 }, false],
  ['rainReadings', { amountMm: 0 }, true],
  ['rainReadings', { amountMm: 500.1 }, false],
  ['animals', { notes: null }, false],
  ['animals', { notes: ['a list'] }, false],
  ['workings', { productIds: ['two ids'] }, false],
  ['workings', { productIds: [7] }, false],
] as const)('%s with %j: accepted is %s', async (kind, change, accepted) => {
  const record = stamped('edge', 'owner', { ...plainRecord(kind), ...change });
  expect(await writes('owner', `${RANCH}/${kind}/edge`, record)).toBe(accepted);
});
