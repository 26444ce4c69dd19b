import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Point } from '@/src/records/schemas/land';
import { fold, sortedByName } from '@/src/records/text';

import { findLatest, groupBy, mayEdit, memoOn, type Ranch } from '../core';

export type RainReading = Saved<'rainReadings'>;

/** `YYYY-MM`. */
export type Month = string;

/** Not a stored record: a gauge is the set of readings that share a location name. */
export interface Gauge {
  /** The name, normalized with `fold`. */
  key: string;
  name: string;
  position: Point | undefined;
  /** Unordered. */
  readings: readonly RainReading[];
  readingsByMonth: ReadonlyMap<Month, readonly RainReading[]>;
  latestReading: RainReading;
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

function findPosition(readings: readonly RainReading[]): Point | undefined {
  const positioned = readings.filter(({ lat }) => lat !== undefined);
  if (positioned.length === 0) return undefined;
  const { lat, lng } = findLatest(positioned);
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function buildGauge(key: string, readings: readonly RainReading[]): Gauge {
  const latestReading = findLatest(readings);
  return {
    key,
    name: latestReading.location,
    position: findPosition(readings),
    readings,
    readingsByMonth: groupBy(readings, ({ date }) => getMonth(date)),
    latestReading,
  };
}

// Runs after every saved reading, so it never sorts the readings and folds each spelling only once.
const buildGauges = memoOn((readings: readonly RainReading[]): readonly Gauge[] => {
  const readingsBySpelling = groupBy(readings, ({ location }) => location);
  const spellingsByKey = groupBy(readingsBySpelling.keys(), fold);
  const gauges = Array.from(spellingsByKey, ([key, spellings]) => {
    const gaugeReadings = spellings.flatMap((spelling) => readingsBySpelling.get(spelling) ?? []);
    return buildGauge(key, gaugeReadings);
  });
  return sortedByName(gauges);
});

/** Sorted by name. */
export function listGauges(ranch: Ranch): readonly Gauge[] {
  return buildGauges(ranch.all('rainReadings'));
}

/** `location` is a gauge's key or any spelling of its name. */
export function findGauge(ranch: Ranch, location: string): Gauge | undefined {
  const key = fold(location);
  return listGauges(ranch).find((gauge) => gauge.key === key);
}

/** The gauge of the reading that the current user entered last, or else the first gauge. */
export function getDefaultGauge(ranch: Ranch): Gauge | undefined {
  let lastEntered: RainReading | undefined;
  for (const reading of ranch.all('rainReadings')) {
    const isNewer = !lastEntered || reading.createdAt > lastEntered.createdAt;
    if (reading.createdBy === ranch.userId && isNewer) lastEntered = reading;
  }
  return lastEntered ? findGauge(ranch, lastEntered.location) : listGauges(ranch)[0];
}

export function getReadingsOnDay(gauge: Gauge, day: Day): RainReading[] {
  return (gauge.readingsByMonth.get(getMonth(day)) ?? []).filter(({ date }) => date === day);
}

/** Editing a gauge rewrites its readings, so the user must be allowed to edit all of them. */
export function mayEditGauge(ranch: Ranch, gauge: Gauge): boolean {
  return gauge.readings.every((reading) => mayEdit(ranch, reading));
}
