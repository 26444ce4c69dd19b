import { warn } from 'firebase-functions/logger';

import { addDays, daysBetween } from '@/src/records/days';
import { weatherQuery, type WeatherHistory, type WeatherQuery } from '@/src/records/weather';

import { db } from './admin';
import { callable, refusal, requireMember } from './callable';
import { checkRateLimit } from './rateLimits';
import { fetchArchiveDays } from './weatherArchive';
import { readWeatherSettings } from './weatherSettings';

const MAX_DAYS_PER_YEAR = 366;

/** The archive rejects dates after the current UTC day, and a phone east of UTC can be one day ahead. */
function clampToUtcToday(query: WeatherQuery): WeatherQuery {
  const utcToday = new Date().toISOString().slice(0, 10);
  if (query.end > addDays(utcToday, 1)) {
    throw refusal('invalid-argument', { end: 'Pick today or an earlier day.' });
  }
  return query.end > utcToday ? { ...query, end: utcToday } : query;
}

/** Rounds up. The provider weights a request by its date range, so the rate limit does too. */
function countYears({ start, end }: WeatherQuery): number {
  return Math.ceil((daysBetween(start, end) + 1) / MAX_DAYS_PER_YEAR);
}

export const getWeatherHistory = callable(
  weatherQuery,
  async (userId, input, request): Promise<WeatherHistory> => {
    await requireMember(userId);
    const query = clampToUtcToday(input);
    const settings = readWeatherSettings(process.env);
    if (!settings) {
      warn('WEATHER_API_URL is unset, or is neither an HTTPS nor a loopback URL');
      throw refusal('failed-precondition', { form: 'Weather history isn’t set up.' });
    }
    if (query.start > query.end) return { days: [], credit: settings.credit };

    // Usage is recorded before the request, so that concurrent calls cannot exceed the limit.
    await db.runTransaction(async (transaction) => {
      const recordUsage = await checkRateLimit(transaction, {
        limitName: 'weatherYears',
        userId,
        request,
        amount: countYears(query),
      });
      recordUsage();
    });
    return { days: await fetchArchiveDays(settings, query), credit: settings.credit };
  },
);
