import { describe, expect, test } from 'vitest';

import { unfinishedWorkings } from '@/src/ranch/chute/workings';
import { groupBy } from '@/src/ranch/core';
import { dueSoon, herdDue, isOverdue } from '@/src/ranch/health/due';
import { herdOnHold } from '@/src/ranch/health/withdrawal';
import { findClashes } from '@/src/ranch/herd/duplicates';
import { salesInWithdrawal, unpricedLots } from '@/src/ranch/money/looseEnds';
import { addDays, yearOf } from '@/src/records/days';

import { DEMO_SIZES, createDemoRanch } from './demo';
import { countOtherRecords } from './demo/padding';

const TODAY = '2027-01-09';
const DAYS_ACROSS_A_YEAR = Array.from({ length: 12 }, (_, index) => addDays(TODAY, index * 31));

describe.each(DAYS_ACROSS_A_YEAR)('a small demo ranch on %s', (today) => {
  const { ranch } = createDemoRanch({ today, animals: 60 });

  test('has three animals in withdrawal', () => {
    expect(herdOnHold(ranch).map(({ hold }) => hold.unrecorded.length)).toEqual([0, 0, 0]);
  });

  test('has one booster due this week', () => {
    expect(dueSoon(ranch).followUps.map(({ name }) => name)).toEqual(['Booster']);
  });

  test('has no other herd or money record that needs attention', () => {
    expect([
      ...herdDue(ranch).filter((item) => isOverdue(item, today)),
      ...unfinishedWorkings(ranch),
      ...findClashes(ranch),
      ...unpricedLots(ranch),
      ...salesInWithdrawal(ranch),
    ]).toEqual([]);
  });
});

test('the same seed generates the same documents', () => {
  const options = { today: TODAY, animals: 40, seed: 7 };
  expect(createDemoRanch(options).documents()).toEqual(createDemoRanch(options).documents());
});

describe('the usual ranch', () => {
  const { ranch } = createDemoRanch({ today: TODAY, ...DEMO_SIZES.usual });

  test('has 500 animals and 15,000 other records', () => {
    expect([ranch.animals().length, countOtherRecords(ranch)]).toEqual([500, 15_000]);
  });

  test('has ten calving seasons', () => {
    expect(groupBy(ranch.where('events', 'type', 'birth'), ({ date }) => yearOf(date)).size).toBe(10);
  });

  test('reuses tags', () => {
    expect(groupBy(ranch.animals(), ({ tag }) => tag).size).toBeLessThan(ranch.animals().length);
  });
});
