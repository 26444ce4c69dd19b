import { seededRandom } from '@/dev/sample/random';
import { daysBetween, yearOf, type Day } from '@/src/records/days';
import { roundTo } from '@/src/records/numbers';

export interface SampleWeather {
  precipMm: number;
  tMaxC: number;
  tMinC: number;
}

const WETTEST_DAY_OF_YEAR = 155;
const HOTTEST_DAY_OF_YEAR = 200;

/** 1 on `peakDayOfYear`, falling to 0 half a year away. */
function calculateSeasonFactor(day: Day, peakDayOfYear: number): number {
  const dayOfYear = daysBetween(`${yearOf(day)}-01-01`, day);
  return (1 + Math.cos((2 * Math.PI * (dayOfYear - peakDayOfYear)) / 365)) / 2;
}

/** Synthetic northern-plains weather, about 400 mm a year. The result depends only on `day` and `seed`. */
export function generateWeather(day: Day, seed: number): SampleWeather {
  const epochDay = daysBetween('1970-01-01', day);
  const random = seededRandom(seed * 100_003 + epochDay);
  const wetness = calculateSeasonFactor(day, WETTEST_DAY_OF_YEAR);
  const isWet = random.chance(0.1 + 0.17 * wetness);
  const precipMm = isWet ? 0.5 - Math.log(1 - random.next()) * (2.5 + 5 * wetness) : 0;
  const frontOffsetC = 3 * Math.sin(epochDay / 1.7 + seed) + 3 * random.next();
  const tMaxC = 30 * calculateSeasonFactor(day, HOTTEST_DAY_OF_YEAR) + frontOffsetC - (isWet ? 3 : 0);
  const tMinC = tMaxC - (isWet ? 7 : 12) - 3 * random.next();
  return { precipMm: roundTo(precipMm, 1), tMaxC: roundTo(tMaxC, 1), tMinC: roundTo(tMinC, 1) };
}
