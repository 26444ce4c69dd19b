import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK } from '@/dev/emulators/project';
import { listen } from '@/dev/ports';
import { addDays, dayOf, daysBetween } from '@/src/records/days';
import { weatherQuery, type WeatherQuery } from '@/src/records/weather';

import { generateWeather } from './climate';

interface WeatherStandIn {
  /** The environment variables that point the Cloud Functions at it. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

/** Like the real archive, the stand-in returns nulls for the most recent days. */
const ARCHIVE_DELAY_DAYS = 2;

function buildArchiveBody({ lat, lng, start, end }: WeatherQuery): object {
  const lastArchivedDay = addDays(dayOf(Date.now()), -ARCHIVE_DELAY_DAYS);
  const seed = Math.round(Math.abs(lat * 10) + Math.abs(lng * 10));
  const time = Array.from({ length: daysBetween(start, end) + 1 }, (_, index) => addDays(start, index));
  const days = time.map((day) => (day <= lastArchivedDay ? generateWeather(day, seed) : undefined));
  return {
    latitude: lat,
    longitude: lng,
    daily: {
      time,
      precipitation_sum: days.map((day) => day?.precipMm ?? null),
      temperature_2m_max: days.map((day) => day?.tMaxC ?? null),
      temperature_2m_min: days.map((day) => day?.tMinC ?? null),
    },
  };
}

function routeRequest({ pathname, searchParams }: URL): { status: number; body: object } {
  if (pathname !== '/v1/archive') return { status: 404, body: { error: true, reason: 'Not Found' } };
  const query = weatherQuery.safeParse({
    lat: parseFloat(searchParams.get('latitude') ?? ''),
    lng: parseFloat(searchParams.get('longitude') ?? ''),
    start: searchParams.get('start_date'),
    end: searchParams.get('end_date'),
  });
  return query.success
    ? { status: 200, body: buildArchiveBody(query.data) }
    : { status: 400, body: { error: true, reason: 'Invalid latitude, longitude, start_date or end_date' } };
}

/** Serves synthetic weather over Open-Meteo's archive protocol, credited as sample data. */
export async function startWeatherStandIn(): Promise<WeatherStandIn> {
  const server = createServer((request, response) => {
    const { status, body } = routeRequest(new URL(request.url ?? '/', `http://${LOOPBACK}`));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  const port = await listen(server);
  return {
    settings: {
      WEATHER_API_URL: `http://${LOOPBACK}:${port}`,
      WEATHER_CREDIT: 'Sample data, not real weather.',
    },
    async stop() {
      await once(server.close(), 'close');
    },
  };
}
