import { warn } from 'firebase-functions/logger';

import { addDays } from '@/src/records/days';
import { weatherQuery, type WeatherHistory, type WeatherQuery } from '@/src/records/weather';

import { callable, refusal, requireMember } from './callable';
import { fetchArchiveDays } from './weatherArchive';
import { readWeatherSettings } from './weatherSettings';

/** The archive rejects dates after the current UTC day, and a phone east of UTC can be one day ahead. */
function clampToUtcToday(query: WeatherQuery): WeatherQuery {
  const utcToday = new Date().toISOString().slice(0, 10);
  if (query.end > addDays(utcToday, 1)) {
    throw refusal('invalid-argument', { end: 'Pick today or an earlier day.' });
  }
  return query.end > utcToday ? { ...query, end: utcToday } : query;
}

export const getWeatherHistory = callable(weatherQuery, async (userId, input): Promise<WeatherHistory> => {
  await requireMember(userId);
  const query = clampToUtcToday(input);
  const settings = readWeatherSettings(process.env);
  if (!settings) {
    warn('WEATHER_API_URL is unset, or is neither an HTTPS nor a loopback URL');
    throw refusal('failed-precondition', { form: 'Weather history isn’t set up.' });
  }
  const days = query.start <= query.end ? await fetchArchiveDays(settings, query) : [];
  return { days, credit: settings.credit };
});
