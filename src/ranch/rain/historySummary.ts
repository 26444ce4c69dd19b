import { addDays, daysBetween, type Day, type DayRange } from '@/src/records/days';
import { mean, sum } from '@/src/records/numbers';
import type { WeatherDay } from '@/src/records/weather';

import { groupBy } from '../core';

export type Resolution = 'day' | 'month' | 'year';

/** `day` is the period's first day within the range. `value` is null when the whole period is missing. */
export interface SeriesPoint {
  day: Day;
  value: number | null;
}

export interface HistorySummary {
  totalMm: number | undefined;
  highestC: number | undefined;
  lowestC: number | undefined;
  /** Days of the range that lack at least one value. */
  incompleteDayCount: number;
  rain: { resolution: Resolution; totals: SeriesPoint[] };
  temperature: { resolution: Resolution; highs: SeriesPoint[]; lows: SeriesPoint[] };
}

type Variable = Exclude<keyof WeatherDay, 'date'>;

const DATE_PREFIX_LENGTH: Record<Resolution, number> = { day: 10, month: 7, year: 4 };
const MAX_DAYS_AT_DAY_RESOLUTION = 62;
const MAX_DAYS_AT_MONTH_RESOLUTION = 1_096;

function selectResolution(dayCount: number): Resolution {
  if (dayCount <= MAX_DAYS_AT_DAY_RESOLUTION) return 'day';
  return dayCount <= MAX_DAYS_AT_MONTH_RESOLUTION ? 'month' : 'year';
}

/** One element for each day of `range`, with nulls for the days that `days` lacks. */
function alignToRange(days: readonly WeatherDay[], { from, to }: DayRange): WeatherDay[] {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => {
    const date = addDays(from, index);
    return daysByDate.get(date) ?? { date, precipMm: null, tMaxC: null, tMinC: null };
  });
}

function getKnownValues(days: readonly WeatherDay[], variable: Variable): number[] {
  return days.map((day) => day[variable]).filter((value) => value !== null);
}

function aggregateKnown(
  days: readonly WeatherDay[],
  variable: Variable,
  aggregate: (values: number[]) => number | undefined,
): number | undefined {
  const values = getKnownValues(days, variable);
  return values.length > 0 ? aggregate(values) : undefined;
}

function buildSeries(
  days: readonly WeatherDay[],
  resolution: Resolution,
  variable: Variable,
  aggregate: (values: number[]) => number | undefined,
): SeriesPoint[] {
  const periods = groupBy(days, ({ date }) => date.slice(0, DATE_PREFIX_LENGTH[resolution]));
  return Array.from(periods, ([prefix, periodDays]) => ({
    day: periodDays[0]?.date ?? prefix,
    value: aggregateKnown(periodDays, variable, aggregate) ?? null,
  }));
}

export function summarizeHistory(availableDays: readonly WeatherDay[], range: DayRange): HistorySummary {
  const days = alignToRange(availableDays, range);
  const rainResolution = selectResolution(days.length);
  // Yearly means would hide the seasons.
  const temperatureResolution = rainResolution === 'day' ? 'day' : 'month';
  return {
    totalMm: aggregateKnown(days, 'precipMm', sum),
    highestC: aggregateKnown(days, 'tMaxC', (values) => Math.max(...values)),
    lowestC: aggregateKnown(days, 'tMinC', (values) => Math.min(...values)),
    incompleteDayCount: days.filter((day) => Object.values(day).includes(null)).length,
    rain: { resolution: rainResolution, totals: buildSeries(days, rainResolution, 'precipMm', sum) },
    temperature: {
      resolution: temperatureResolution,
      highs: buildSeries(days, temperatureResolution, 'tMaxC', mean),
      lows: buildSeries(days, temperatureResolution, 'tMinC', mean),
    },
  };
}
