import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { addDays, addMonths, dayOf, daysBetween, formatDay, formatNearDay, wholeMonthsBetween } from './days';

describe.each([
  ['Pacific/Honolulu', '2026-12-31'],
  ['Pacific/Tongatapu', '2027-01-01'],
  ['America/Denver', '2026-12-31'],
])('in %s', (zone, dayAtNewYearUtc) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  test('today is the day on the phone', () => {
    expect(dayOf(Date.UTC(2027, 0, 1))).toBe(dayAtNewYearUtc);
  });

  test('a calf born on 1 January is born on 1 January', () => {
    expect(formatDay('2027-01-01')).toBe('Jan 1, 2027');
    expect(formatNearDay('2027-01-01', '2027-03-01')).toBe('Jan 1');
    expect(formatNearDay('2026-12-31', '2027-01-01')).toBe('Yesterday');
  });

  test('day counts ignore daylight saving', () => {
    expect(daysBetween('2026-03-01', '2026-03-31')).toBe(30);
    expect(addDays('2026-10-31', 2)).toBe('2026-11-02');
    expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
    expect(wholeMonthsBetween('2026-03-15', '2026-10-14')).toBe(6);
  });
});
