import { Query } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/v2/https';
import { randomUUID } from 'node:crypto';
import { createServer, type ServerResponse } from 'node:http';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { LOOPBACK } from '@/dev/emulators/project';
import { listen } from '@/dev/ports';
import { deleteExpiredCounters, getCounterReference } from '@/functions/src/rateLimits';
import { getWeatherHistory } from '@/functions/src/weather';
import { fetchArchiveDays } from '@/functions/src/weatherArchive';
import { readWeatherSettings } from '@/functions/src/weatherSettings';
import { addDays } from '@/src/records/days';

import { newUser, ranchWithHand } from './users';

vi.mock('firebase-functions/logger');

const API_KEY = 'test-api-key';
const QUERY = { lat: 45.80432, lng: -108.49871, start: '2024-02-28', end: '2024-02-29' };
const DAILY = {
  time: ['2024-02-28', '2024-02-29'],
  precipitation_sum: [0, 3.4],
  temperature_2m_max: [5.5, 1],
  temperature_2m_min: [-7, -12.5],
};

let memberId: string;
let ownerId: string;
let archiveOrigin: string;
let requestUrls: URL[];
let handleRequest: (response: ServerResponse) => void;

const archiveServer = createServer((request, response) => {
  requestUrls.push(new URL(request.url!, archiveOrigin));
  handleRequest(response);
});

function stubResponse(status: number, body: unknown) {
  handleRequest = (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Runs the handler in this process, so that it reads the stubbed settings. */
async function callAs(userId: string | undefined, data: unknown, address?: string) {
  const rawRequest = { get: (header: string) => (header === 'x-forwarded-for' ? address : undefined) };
  return getWeatherHistory.run({ data, rawRequest, auth: userId && { uid: userId } } as CallableRequest);
}

const callAsMember = (overrides: object = {}) => callAs(memberId, { ...QUERY, ...overrides });

beforeAll(async () => {
  archiveOrigin = `http://${LOOPBACK}:${await listen(archiveServer)}`;
  const { owner, hand } = await ranchWithHand();
  ownerId = owner.id;
  memberId = hand.id;
});

beforeEach(async () => {
  await getCounterReference('weatherYears', memberId).delete();
  requestUrls = [];
  stubResponse(200, { daily: DAILY });
  vi.stubEnv('WEATHER_API_URL', archiveOrigin);
  vi.stubEnv('WEATHER_API_KEY', API_KEY);
});

afterEach(() => void vi.unstubAllEnvs());
afterAll(() => archiveServer.close().closeAllConnections());

describe('access', () => {
  test('rejects a signed-out caller', async () => {
    await expect(callAs(undefined, QUERY)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(requestUrls).toEqual([]);
  });

  test('rejects a user who has no ranch', async () => {
    await expect(callAs((await newUser()).id, QUERY)).rejects.toMatchObject({ code: 'permission-denied' });
    expect(requestUrls).toEqual([]);
  });

  test('rejects a removed member', async () => {
    const { owner, hand } = await ranchWithHand();
    await owner.call('removeMember', { userId: hand.id });
    await expect(callAs(hand.id, QUERY)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('the rate limit', () => {
  const HOUR_MS = 3_600_000;
  const LIMIT_ERROR = { code: 'resource-exhausted' };

  function setUsedYears(caller: string, count: number, remainingMs = 5 * HOUR_MS) {
    return getCounterReference('weatherYears', caller).set({ count, until: Date.now() + remainingMs });
  }

  async function getUsedYears(caller: string) {
    return (await getCounterReference('weatherYears', caller).get()).data()?.count;
  }

  test('allows an account its 100th year in a day', async () => {
    await setUsedYears(memberId, 99);
    await callAsMember();
    expect(await getUsedYears(memberId)).toBe(100);
  });

  test('rejects the 101st year without a request, and states the delay', async () => {
    await setUsedYears(memberId, 100);
    const form = 'That’s more weather history than you can look up in one day. Try again in 5 hours.';
    await expect(callAsMember()).rejects.toMatchObject({ ...LIMIT_ERROR, details: { problems: { form } } });
    expect(requestUrls).toEqual([]);
  });

  test.each([
    ['2024-01-01', 1],
    ['2023-12-31', 2],
    ['2014-12-31', 10],
  ])('counts a request from %s to the end of 2024 as %i, even if it fails', async (start, expected) => {
    stubResponse(503, '');
    await expect(callAsMember({ start, end: '2024-12-31' })).rejects.toMatchObject({ code: 'unavailable' });
    expect(await getUsedYears(memberId)).toBe(expected);
  });

  test('allows only one of two concurrent calls for the last year', async () => {
    await setUsedYears(memberId, 99);
    await Promise.allSettled([callAsMember(), callAsMember()]);
    expect(requestUrls).toHaveLength(1);
  });

  test('does not limit another member of the ranch', async () => {
    await setUsedYears(memberId, 100);
    expect((await callAs(ownerId, QUERY)).days).toHaveLength(2);
  });

  test('rejects an unused account at an address that has used 200 years', async () => {
    const address = randomUUID();
    await setUsedYears(address, 199);
    await callAs(ownerId, QUERY, address);
    await expect(callAs(memberId, QUERY, address)).rejects.toMatchObject(LIMIT_ERROR);
  });

  test('restarts the count after the window ends', async () => {
    await setUsedYears(memberId, 100, -1);
    await callAsMember();
    expect(await getUsedYears(memberId)).toBe(1);
  });

  test('has its expired counter deleted by the daily purge', async () => {
    await setUsedYears(memberId, 100, -1);
    await deleteExpiredCounters(Date.now());
    expect(await getUsedYears(memberId)).toBeUndefined();
  });

  test.each([
    { change: 'renewed', changeCounter: () => setUsedYears(memberId, 1), expected: 1 },
    { change: 'deleted', changeCounter: () => deleteExpiredCounters(Date.now()), expected: undefined },
  ])('has a counter that is $change during the purge skipped by it', async ({ changeCounter, expected }) => {
    await setUsedYears(memberId, 100, -1);
    const querySpy = vi.spyOn(Query.prototype, 'get').mockImplementation(async function (this: Query) {
      querySpy.mockRestore();
      const snapshot = await this.get();
      await changeCounter();
      return snapshot;
    });
    await deleteExpiredCounters(Date.now());
    expect(await getUsedYears(memberId)).toBe(expected);
  });
});

describe('arguments', () => {
  test.each([
    { lat: 90.1 },
    { lng: -181 },
    { lat: '45.8' },
    { lng: undefined },
    { start: '2023-02-29' },
    { start: 'yesterday' },
    { end: '2024-02-27' },
    { start: '2014-02-27' },
    { start: '1939-12-31', end: '1940-01-01' },
    { start: '2100-01-01', end: '2100-01-02' },
  ])('rejects %o without a request', async (overrides) => {
    await expect(callAsMember(overrides)).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(requestUrls).toEqual([]);
  });

  test('rejects a null argument', async () => {
    await expect(callAs(memberId, null)).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('the archive request', () => {
  test('is not configured by default', async () => {
    vi.stubEnv('WEATHER_API_URL', undefined);
    await expect(callAsMember()).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test('uses Open-Meteo’s path and parameters, with a rounded position', async () => {
    await callAsMember();
    expect(requestUrls[0]?.pathname).toBe('/v1/archive');
    expect(Object.fromEntries(requestUrls[0]!.searchParams)).toEqual({
      latitude: '45.8',
      longitude: '-108.5',
      start_date: '2024-02-28',
      end_date: '2024-02-29',
      daily: 'precipitation_sum,temperature_2m_max,temperature_2m_min',
      timezone: 'auto',
      apikey: API_KEY,
    });
  });

  test('omits apikey when no key is set', async () => {
    vi.stubEnv('WEATHER_API_KEY', '');
    await callAsMember();
    expect(requestUrls[0]?.searchParams.has('apikey')).toBe(false);
  });

  test('ends on the UTC day when the phone is a day ahead', async () => {
    vi.setSystemTime(`${QUERY.end}T22:00Z`);
    await callAsMember({ end: addDays(QUERY.end, 1) }).finally(vi.useRealTimers);
    expect(requestUrls[0]?.searchParams.get('end_date')).toBe(QUERY.end);
  });
});

describe('the archive response', () => {
  test('maps parallel arrays to days', async () => {
    expect((await callAsMember()).days).toEqual([
      { date: '2024-02-28', precipMm: 0, tMaxC: 5.5, tMinC: -7 },
      { date: '2024-02-29', precipMm: 3.4, tMaxC: 1, tMinC: -12.5 },
    ]);
  });

  test('preserves nulls', async () => {
    stubResponse(200, { daily: { ...DAILY, precipitation_sum: [0, null], temperature_2m_min: [-7, null] } });
    expect((await callAsMember()).days[1]).toEqual({
      date: '2024-02-29',
      precipMm: null,
      tMaxC: 1,
      tMinC: null,
    });
  });

  test.each([
    [400, { error: true, reason: 'No data' }, 'The weather service turned this down: No data'],
    [429, { error: true, reason: 'Limit exceeded' }, 'The weather service is busy. Try again later.'],
    [503, '<h1>Service Unavailable</h1>', 'The weather service isn’t working right now.'],
  ])('maps status %i to a displayable error', async (status, body, expected) => {
    stubResponse(status, body);
    await expect(callAsMember()).rejects.toMatchObject({ details: { problems: { form: expected } } });
  });

  test('redacts the key from a reason', async () => {
    stubResponse(400, { error: true, reason: `Key ${API_KEY} is invalid` });
    await expect(callAsMember()).rejects.toThrow('Key *** is invalid');
  });

  test.each([
    ['HTML', '<html></html>'],
    ['an empty body', ''],
    ['JSON null', null],
    ['a missing series', { daily: { time: DAILY.time } }],
    ['a short series', { daily: { ...DAILY, precipitation_sum: [1] } }],
    ['numbers as strings', { daily: { ...DAILY, precipitation_sum: ['1', '2'] } }],
    ['a sentinel value', { daily: { ...DAILY, temperature_2m_min: [-9999, 0] } }],
    ['other dates', { daily: { ...DAILY, time: ['2024-03-01', '2024-03-02'] } }],
  ])('rejects %s', async (_, body) => {
    stubResponse(200, body);
    await expect(callAsMember()).rejects.toMatchObject({ code: 'data-loss' });
  });

  test('does not follow a redirect', async () => {
    handleRequest = (response) => response.writeHead(302, { location: `${archiveOrigin}/moved` }).end();
    await expect(callAsMember()).rejects.toMatchObject({ code: 'unavailable' });
    expect(requestUrls).toHaveLength(1);
  });

  test('reports a dropped connection', async () => {
    handleRequest = (response) => response.destroy();
    await expect(callAsMember()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test.each<[string, typeof handleRequest]>([
    ['never responds', () => {}],
    ['stalls in the body', (response) => response.write('{"daily":')],
  ])('times out when the server %s', async (_, handler) => {
    handleRequest = handler;
    const timeoutMs = 200;
    await expect(fetchArchiveDays(readWeatherSettings(process.env)!, QUERY, timeoutMs)).rejects.toMatchObject(
      {
        code: 'deadline-exceeded',
      },
    );
  });
});
