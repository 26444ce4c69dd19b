import type { Animal } from '@/src/ranch/herd/animal';
import { saveAnimal } from '@/src/ranch/herd/saveAnimal';
import { saveTrade } from '@/src/ranch/money/saveTrade';
import type { TradeInput } from '@/src/ranch/money/trades';
import { daysBetween } from '@/src/records/days';

import { getCreatedId } from '../outcomes';
import { describeBull } from './openingStock';
import {
  getAgeYears,
  getCows,
  getIds,
  getMembers,
  simulateWeightKg,
  splitIntoBatches,
  type Simulation,
} from './simulation';

const ANNUAL_INFLATION = 1.05;
const DEDUCTIONS_PER_HEAD = 1_800;
const BULL_SALE_AGE_YEARS = 7;

/** A price in minor units at `endDate`, deflated to the simulated day, varied by 4% and rounded to 100. */
export function simulatePrice({ draft, random, endDate }: Simulation, currentPrice: number): number {
  const deflator = ANNUAL_INFLATION ** (daysBetween(draft.today, endDate) / 365);
  return Math.ceil(((currentPrice / deflator) * (0.96 + random.next() * 0.08)) / 100) * 100;
}

/** `terms.price` is per hundredweight at `endDate`. */
export function tradeByWeight(
  simulation: Simulation,
  animals: readonly Animal[],
  terms: Partial<TradeInput> & Required<Pick<TradeInput, 'kind' | 'price'>>,
): void {
  const { draft } = simulation;
  for (const load of splitIntoBatches(animals)) {
    draft.run(saveTrade, {
      counterparty: 'County Livestock Auction',
      ...terms,
      date: draft.today,
      animalIds: getIds(load),
      priceBasis: 'cwt',
      price: simulatePrice(simulation, terms.price),
      totalWeightKg: load.reduce((total, animal) => total + simulateWeightKg(simulation, animal), 0),
      deductions: load.length * DEDUCTIONS_PER_HEAD,
    });
  }
}

export function sellYearlings(simulation: Simulation, sex: 'steer' | 'heifer'): void {
  const yearlings = getMembers(simulation, 'weaned').filter((animal) => animal.sex === sex);
  tradeByWeight(simulation, yearlings, {
    kind: 'sale',
    price: sex === 'steer' ? 27_500 : 25_500,
    counterparty: 'High Plains Feeders',
    shrinkPercent: 2,
  });
}

export function sellCullCows(simulation: Simulation): void {
  const culls = getCows(simulation).filter(({ toCull }) => toCull);
  tradeByWeight(simulation, culls, { kind: 'sale', price: 12_500 });
}

/** Each new bull reuses the tag of the one that he replaces. */
export function replaceAgedBulls(simulation: Simulation): void {
  const { draft } = simulation;
  for (const [index, bull] of getMembers(simulation, 'bulls').entries()) {
    if (getAgeYears(simulation, bull) < BULL_SALE_AGE_YEARS) continue;
    const terms = { date: draft.today, priceBasis: 'head' } as const;
    draft.run(saveTrade, {
      ...terms,
      kind: 'sale',
      counterparty: 'County Livestock Auction',
      animalIds: [bull.id],
      price: simulatePrice(simulation, 280_000),
    });
    const plan = draft.run(saveAnimal, { ...describeBull(simulation, index, 2), arrivalDate: draft.today });
    draft.run(saveTrade, {
      ...terms,
      kind: 'purchase',
      counterparty: 'Spring bull sale',
      animalIds: [getCreatedId(plan)],
      price: simulatePrice(simulation, 650_000),
    });
  }
}
