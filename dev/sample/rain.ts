import { generateWeather } from '@/dev/weather/climate';
import { saveRainReading, type RainReadingInput } from '@/src/ranch/rain/saveReading';
import { addDays, addMonths, daysBetween, type Day } from '@/src/records/days';
import { roundTo } from '@/src/records/numbers';

import type { Draft } from './draft';
import { seededRandom } from './random';

export interface SampleRainOptions {
  gaugeCount: number;
  years: number;
  seed: number;
}

const GAUGE_NAMES = ['Headquarters', 'Windmill', 'Creek Bottom', 'North Flat', 'Hay Meadow', 'Summer Camp'];
const RANCH_CENTER = { lat: 45.8, lng: -108.5 };
/** Rain in mm by days before today, so that Home's chart has columns in any season. */
const RECENT_RAIN_MM: Record<number, number> = { 1: 3.8, 4: 14, 5: 5 };

function generateWetDays(today: Day, { years, seed }: SampleRainOptions): { date: Day; precipMm: number }[] {
  const dayCount = daysBetween(addMonths(today, -12 * years), today);
  return Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = dayCount - index;
    const date = addDays(today, -daysAgo);
    return { date, precipMm: RECENT_RAIN_MM[daysAgo] ?? generateWeather(date, seed).precipMm };
  }).filter(({ precipMm }) => precipMm > 0);
}

/** Adds about 70 readings a year for each gauge, ending yesterday. Gauges share storms but not amounts. */
export function addSampleRain(draft: Draft, options: SampleRainOptions): void {
  const random = seededRandom(options.seed);
  const { rain } = draft.ranch.measures;
  const gauges = Array.from({ length: options.gaugeCount }, (_, index) => ({
    location: GAUGE_NAMES[index] ?? `Gauge ${index + 1}`,
    position: {
      lat: roundTo(RANCH_CENTER.lat + (random.next() - 0.5) / 20, 5),
      lng: roundTo(RANCH_CENTER.lng + (random.next() - 0.5) / 20, 5),
    },
  }));
  const inputs = generateWetDays(draft.today, options).flatMap(({ date, precipMm }) =>
    gauges.map((gauge): RainReadingInput => {
      // Formatting and parsing rounds the amount to the precision that a user types.
      const amountMm = rain.parse(rain.figure(precipMm * (0.7 + 0.6 * random.next())));
      return { ...gauge, date, amountMm };
    }),
  );
  draft.runForEach(saveRainReading, inputs);
}
