import { z } from 'zod';

import { addMonths, type Day } from './days';
import { roundTo } from './numbers';
import type { Point } from './schemas/land';
import { latitude, longitude } from './schemas/values';

const MAX_HISTORY_YEARS = 10;
const ARCHIVE_START: Day = '1940-01-01';

const calendarDay = z.iso.date('Pick a date.');

/** The argument of `getWeatherHistory`. The app validates it too, before calling. */
export const weatherQuery = z
  .object({
    lat: latitude,
    lng: longitude,
    start: calendarDay.refine((start) => start >= ARCHIVE_START, 'Weather history starts in 1940.'),
    end: calendarDay,
  })
  .refine(({ start, end }) => start <= end, { path: ['end'], error: 'Pick an end on or after the start.' })
  .refine(({ start, end }) => end <= addMonths(start, 12 * MAX_HISTORY_YEARS), {
    path: ['start'],
    error: `Pick ${MAX_HISTORY_YEARS} years or less.`,
  });

export type WeatherQuery = z.infer<typeof weatherQuery>;

/** A null value is missing from the archive. It does not mean zero. */
export interface WeatherDay {
  date: Day;
  precipMm: number | null;
  tMaxC: number | null;
  tMinC: number | null;
}

/** The attribution that must be displayed with the data. */
export interface WeatherCredit {
  text: string;
  url?: string;
}

export interface WeatherHistory {
  days: WeatherDay[];
  credit: WeatherCredit;
}

/** Two decimals are about 1 km: finer than the archive's grid, and too coarse to locate a house. */
export function roundPosition({ lat, lng }: Point): Point {
  return { lat: roundTo(lat, 2), lng: roundTo(lng, 2) };
}
