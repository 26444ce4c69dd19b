import { httpsCallable, type Functions } from 'firebase/functions';

import type { WeatherResponse } from '@/src/auth/backend';
import type { Problems } from '@/src/records/problems';
import type { WeatherHistory, WeatherQuery } from '@/src/records/weather';

interface CallError {
  code?: string;
  details?: { problems?: Problems };
}

function convertCallError({ code, details }: CallError): WeatherResponse {
  // Every error that the function raises has `problems`. Without them, the call got no usable response.
  if (!details?.problems) return { status: 'unreachable' };
  if (code === 'functions/failed-precondition') return { status: 'notConfigured' };
  return { status: 'failed', message: Object.values(details.problems).join(' ') };
}

export function callWeatherHistory(
  functions: Functions,
  query: WeatherQuery,
  timeoutMs: number,
): Promise<WeatherResponse> {
  const call = httpsCallable<WeatherQuery, WeatherHistory>(functions, 'getWeatherHistory', {
    timeout: timeoutMs,
  });
  return call(query).then(({ data }) => ({ status: 'loaded', history: data }), convertCallError);
}
