import { addDays, addMonths, yearOf, type Day } from '@/src/records/days';
import { mean, sum, sumKnown } from '@/src/records/numbers';

import { getReadingsOnDay, type Gauge, type Month, type RainReading } from './gauges';

// Each total is the mean of the gauges that were read in its period, and undefined when none was.
// Passing a single gauge gives that gauge's own totals.

export const RECENT_DAY_COUNT = 7;

export interface MonthlyRain {
  month: Month;
  amountMm: number | undefined;
}

export interface RecentRainTotals {
  totalMm: number | undefined;
  /** How many gauges were read in the period. */
  gaugeCount: number;
  /** Oldest first. The amounts add up to `totalMm`. */
  days: { day: Day; amountMm: number | undefined }[];
}

export function sumReadings(readings: readonly RainReading[]): number {
  return sum(readings.map(({ amountMm }) => amountMm));
}

function averageGaugeTotals(readingsByGauge: readonly (readonly RainReading[])[]): number | undefined {
  return mean(readingsByGauge.filter((readings) => readings.length > 0).map(sumReadings));
}

/** January to December of `year`, ignoring readings after `lastDay`. */
export function calculateMonthlyRain(
  gauges: readonly Gauge[],
  year: number,
  lastDay: Day = `${year}-12-31`,
): MonthlyRain[] {
  return Array.from({ length: 12 }, (_, monthIndex) => {
    const month = `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
    const readingsByGauge = gauges.map((gauge) =>
      (gauge.readingsByMonth.get(month) ?? []).filter(({ date }) => date <= lastDay),
    );
    return { month, amountMm: averageGaugeTotals(readingsByGauge) };
  });
}

/** The sum of the monthly means, so that a gauge added mid-year does not lower the total. */
export function calculateYearlyRain(
  gauges: readonly Gauge[],
  year: number,
  lastDay?: Day,
): number | undefined {
  return sumKnown(calculateMonthlyRain(gauges, year, lastDay).map(({ amountMm }) => amountMm));
}

export function calculateLastYearToDate(gauges: readonly Gauge[], today: Day): number | undefined {
  return calculateYearlyRain(gauges, yearOf(today) - 1, addMonths(today, -12));
}

/** The year of the earliest reading, and at most the year of `today`. */
export function findFirstYear(gauges: readonly Gauge[], today: Day): number {
  const months = gauges.flatMap(({ readingsByMonth }) => [...readingsByMonth.keys()]);
  return months.reduce((firstYear, month) => Math.min(firstYear, yearOf(month)), yearOf(today));
}

export function calculateRecentRain(gauges: readonly Gauge[], today: Day): RecentRainTotals {
  const days = Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - RECENT_DAY_COUNT),
  );
  const readingsByGauge = gauges.map((gauge) => days.flatMap((day) => getReadingsOnDay(gauge, day)));
  const gaugeCount = readingsByGauge.filter((readings) => readings.length > 0).length;
  return {
    totalMm: averageGaugeTotals(readingsByGauge),
    gaugeCount,
    days: days.map((day) => {
      const readings = readingsByGauge.flat().filter(({ date }) => date === day);
      // Dividing by the period's gauge count keeps one storm, read on two days, from counting twice.
      return { day, amountMm: readings.length > 0 ? sumReadings(readings) / gaugeCount : undefined };
    }),
  };
}
