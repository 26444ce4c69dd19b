import type { WeatherCredit } from '@/src/records/weather';

export interface WeatherSettings {
  archiveUrl: URL;
  apiKey: string | undefined;
  credit: WeatherCredit;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** The wording and link that Open-Meteo's data licence (CC BY 4.0) requires. */
const DEFAULT_CREDIT: WeatherCredit = {
  text: 'Weather data by Open-Meteo.com',
  url: 'https://open-meteo.com/',
};

/** Returns undefined unless WEATHER_API_URL is an HTTPS URL, or an HTTP URL on a loopback host. */
export function readWeatherSettings(env: Record<string, string | undefined>): WeatherSettings | undefined {
  const serverUrl = env.WEATHER_API_URL ?? '';
  if (!URL.canParse(serverUrl)) return undefined;

  const archiveUrl = new URL(serverUrl);
  const isLoopbackHttp = archiveUrl.protocol === 'http:' && LOOPBACK_HOSTS.includes(archiveUrl.hostname);
  if (archiveUrl.protocol !== 'https:' && !isLoopbackHttp) return undefined;

  archiveUrl.pathname = archiveUrl.pathname.replace(/(\/v1\/archive)?\/?$/, '/v1/archive');
  return {
    archiveUrl,
    apiKey: env.WEATHER_API_KEY || undefined,
    credit: env.WEATHER_CREDIT ? { text: env.WEATHER_CREDIT } : DEFAULT_CREDIT,
  };
}
