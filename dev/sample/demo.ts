import { daysBetween, yearOf, type Day } from '@/src/records/days';
import { clamp } from '@/src/records/numbers';

import { runCalendar, SEASON_START, STOCKERS_PER_COW } from './demo/calendar';
import { COWS_PER_BULL, startSimulation } from './demo/openingStock';
import { padWithWeights } from './demo/padding';
import { createDraft, type Draft, type DraftOptions } from './draft';
import { addSampleEquipment } from './equipment';
import { addSampleFields } from './fields';
import { addSampleRain } from './rain';
import { seededRandom } from './random';

export interface DemoSize {
  /** Past and present. Twins and stillbirths of the last 25 days can shift the total by a few. */
  animals: number;
  /** Completed calving seasons, and years of rain. */
  seasons: number;
  /** The minimum number of records other than animals. */
  otherRecords: number;
  fieldCount: number;
  machineCount: number;
  gaugeCount: number;
}

export type DemoOptions = DraftOptions & Partial<DemoSize>;

export const DEMO_SIZES = {
  /** About 400 active head. */
  demo: { animals: 690, seasons: 2, otherRecords: 0, fieldCount: 9, machineCount: 6, gaugeCount: 2 },
  usual: { animals: 500, seasons: 10, otherRecords: 15_000, fieldCount: 12, machineCount: 6, gaugeCount: 2 },
  large: {
    animals: 10_000,
    seasons: 10,
    otherRecords: 250_000,
    fieldCount: 200,
    machineCount: 100,
    gaugeCount: 6,
  },
} satisfies Record<string, DemoSize>;

const CALVES_PER_COW = 0.87;
/** The share of `animals` that is left for the current stocker lot. */
const CURRENT_LOT_SHARE = 0.08;
const MIN_COW_COUNT = 6;

function getLastSeasonYear(today: Day): number {
  return yearOf(today) - (today.slice(5) < SEASON_START ? 1 : 0);
}

function estimateCowCount(today: Day, { animals, seasons }: DemoSize): number {
  const calvingDays = daysBetween(`${getLastSeasonYear(today) + 1}-03-01`, today);
  const calfCrops = seasons + clamp(calvingDays / 45, 0, 1);
  const animalsPerCow = 1 + 2 / COWS_PER_BULL + calfCrops * CALVES_PER_COW + seasons * STOCKERS_PER_COW;
  return Math.max(MIN_COW_COUNT, Math.floor((animals * (1 - CURRENT_LOT_SHARE)) / animalsPerCow));
}

/** A cow-calf and stocker ranch, simulated day by day up to `today` through the app's own actions. */
export function createDemoRanch(options: DemoOptions): Draft {
  const settings = { ...DEMO_SIZES.demo, ...options };
  const { animals, seasons, otherRecords, fieldCount, machineCount, gaugeCount, ...draftOptions } = settings;
  const { today, seed = 1 } = draftOptions;
  const startDate = `${getLastSeasonYear(today) - seasons}-${SEASON_START}`;
  const draft = createDraft({ ...draftOptions, today: startDate });
  const cowCount = estimateCowCount(today, settings);
  const simulation = startSimulation(draft, seededRandom(seed), cowCount, today);
  runCalendar(simulation, animals);
  addSampleFields(draft, { fieldCount, years: seasons, seed });
  addSampleEquipment(draft, { machineCount, years: seasons, seed });
  addSampleRain(draft, { gaugeCount, years: seasons, seed });
  padWithWeights(simulation, otherRecords);
  return draft;
}
