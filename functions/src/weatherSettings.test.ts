import { expect, test } from 'vitest';

import { readWeatherSettings } from './weatherSettings';

test.each([
  ['https://weather.example', 'https://weather.example/v1/archive'],
  ['https://weather.example/v1/archive/', 'https://weather.example/v1/archive'],
  ['https://weather.example/meteo/', 'https://weather.example/meteo/v1/archive'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080/v1/archive'],
  ['http://[::1]:8080', 'http://[::1]:8080/v1/archive'],
])('resolves %s to its archive endpoint', (url, expected) => {
  expect(readWeatherSettings({ WEATHER_API_URL: url })?.archiveUrl.href).toBe(expected);
});

test.each([
  undefined,
  '',
  'weather.example',
  'http://weather.example',
  'http://localhost.example',
  'ftp://localhost',
])('returns no settings when WEATHER_API_URL is %s', (url) => {
  expect(readWeatherSettings({ WEATHER_API_URL: url })).toBeUndefined();
});

test('credits Open-Meteo by default', () => {
  expect(readWeatherSettings({ WEATHER_API_URL: 'https://weather.example' })?.credit).toEqual({
    text: 'Weather data by Open-Meteo.com',
    url: 'https://open-meteo.com/',
  });
});
