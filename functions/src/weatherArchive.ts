import { warn } from 'firebase-functions/logger';
import type { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { addDays, daysBetween } from '@/src/records/days';
import { roundTo } from '@/src/records/numbers';
import { roundPosition, type WeatherDay, type WeatherQuery } from '@/src/records/weather';

import { refusal } from './callable';
import type { WeatherSettings } from './weatherSettings';

/** Shorter than the app's 30 s callable timeout, so that the app receives this function's error. */
const REQUEST_TIMEOUT_MS = 20_000;
const MAX_REASON_LENGTH = 200;

function createSeriesSchema(min: number, max: number): z.ZodType<(number | null)[]> {
  const measurement = z.number().min(min).max(max);
  return z.array(measurement.overwrite((value) => roundTo(value, 2)).nullable());
}

// The bounds lie just beyond the world records, so a sentinel such as -9999 is rejected.
const archiveBody = z.object({
  daily: z.object({
    time: z.array(z.string()),
    precipitation_sum: createSeriesSchema(0, 2_000),
    temperature_2m_max: createSeriesSchema(-100, 70),
    temperature_2m_min: createSeriesSchema(-100, 70),
  }),
});

const errorBody = z.object({ reason: z.string() });

function buildRequestUrl({ archiveUrl, apiKey }: WeatherSettings, query: WeatherQuery): URL {
  const { lat, lng } = roundPosition(query);
  const url = new URL(archiveUrl);
  url.search = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lng),
    start_date: query.start,
    end_date: query.end,
    daily: 'precipitation_sum,temperature_2m_max,temperature_2m_min',
    timezone: 'auto',
    ...(apiKey && { apikey: apiKey }),
  }).toString();
  return url;
}

/** `body` is undefined when the response is not JSON. */
async function requestJson(url: URL, timeoutMs: number): Promise<{ status: number; body: unknown }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // A redirect could leave HTTPS or the configured host.
    const response = await fetch(url, { signal, redirect: 'error' });
    const body: unknown = await response.json().catch(() => signal.throwIfAborted());
    return { status: response.status, body };
  } catch (error) {
    // Only the cause is logged: the error's own message can contain the URL, and so the key.
    warn('Weather archive request failed', {
      timedOut: signal.aborted,
      cause: String((error as Error).cause),
    });
    throw signal.aborted
      ? refusal('deadline-exceeded', { form: 'The weather service took too long to answer.' })
      : refusal('unavailable', { form: 'The weather service can’t be reached right now.' });
  }
}

function createStatusError(status: number, reason: string | undefined): HttpsError {
  if (status === 429) {
    return refusal('resource-exhausted', { form: 'The weather service is busy. Try again later.' });
  }
  if (status === 400 && reason) {
    return refusal('out-of-range', { form: `The weather service turned this down: ${reason}` });
  }
  return refusal('unavailable', { form: 'The weather service isn’t working right now.' });
}

/** Returns undefined unless `body` holds parallel arrays with one element for each day of the query. */
function parseDays(body: unknown, { start, end }: WeatherQuery): WeatherDay[] | undefined {
  const daily = archiveBody.safeParse(body).data?.daily;
  const dayCount = daysBetween(start, end) + 1;
  if (!daily || Object.values(daily).some((series) => series.length !== dayCount)) return undefined;
  if (daily.time.some((date, index) => date !== addDays(start, index))) return undefined;
  return daily.time.map((date, index) => ({
    date,
    precipMm: daily.precipitation_sum[index] ?? null,
    tMaxC: daily.temperature_2m_max[index] ?? null,
    tMinC: daily.temperature_2m_min[index] ?? null,
  }));
}

/** Queries an Open-Meteo server's `/v1/archive`. Rejects with an `HttpsError` that the app can display. */
export async function fetchArchiveDays(
  settings: WeatherSettings,
  query: WeatherQuery,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<WeatherDay[]> {
  const { status, body } = await requestJson(buildRequestUrl(settings, query), timeoutMs);
  if (status !== 200) {
    const rawReason = errorBody.safeParse(body).data?.reason;
    const redactedReason = settings.apiKey ? rawReason?.replaceAll(settings.apiKey, '***') : rawReason;
    const reason = redactedReason?.slice(0, MAX_REASON_LENGTH);
    warn('Weather archive returned an error status', { status, reason });
    throw createStatusError(status, reason);
  }

  const days = parseDays(body, query);
  if (!days) {
    warn('Weather archive returned a malformed body');
    throw refusal('data-loss', { form: 'The weather service sent an answer that can’t be read.' });
  }
  return days;
}
