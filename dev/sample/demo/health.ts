import { saveVisit, type VisitInput } from '@/src/ranch/chute/visit';
import { finishWorking, saveWorking, type Setup } from '@/src/ranch/chute/workings';
import { groupBy } from '@/src/ranch/core';
import { labelDetails } from '@/src/ranch/health/doses';
import { logEvent, type EventInput } from '@/src/ranch/health/logEvent';
import type { Animal } from '@/src/ranch/herd/animal';
import { daysBetween, yearOf, type Day } from '@/src/records/days';

import { getCreatedId } from '../outcomes';
import { PRODUCTS, type ProductKey } from './products';
import { getIds, runAsHand, simulateWeightKg, splitIntoBatches, type Simulation } from './simulation';

const AILMENTS = {
  Pneumonia: { product: 'tulathromycin', temperatureC: 40.5 },
  Pinkeye: { product: 'oxytetracycline', temperatureC: undefined },
  'Foot rot': { product: 'oxytetracycline', temperatureC: undefined },
} as const;

export type Ailment = keyof typeof AILMENTS;

function getLot({ draft }: Simulation, key: ProductKey): { lot: string; lotExpiry: Day } {
  const year = yearOf(draft.today);
  return {
    lot: `${key.charAt(0).toUpperCase()}${year % 100}${key.length * 7}`,
    lotExpiry: `${year + 1}-12-31`,
  };
}

/** Routine doses are skipped unless they clear by `endDate`, so the holds are the same in any season. */
function clearsByEndDate({ draft, endDate }: Simulation, key: ProductKey): boolean {
  const { withdrawalDays } = PRODUCTS[key];
  return withdrawalDays === 0 || daysBetween(draft.today, endDate) > withdrawalDays;
}

export function logEvents(
  { draft }: Simulation,
  animals: readonly Animal[],
  details: Omit<EventInput, 'animalIds' | 'date'>,
): void {
  for (const batch of splitIntoBatches(animals)) {
    draft.run(logEvent, { ...details, date: draft.today, animalIds: getIds(batch) });
  }
}

function giveProduct(
  simulation: Simulation,
  animals: readonly Animal[],
  key: ProductKey,
  details?: Partial<EventInput>,
): void {
  const product = simulation.draft.ranch.get('products', simulation.productIds[key]);
  if (!product) throw new Error(`The product "${key}" is missing from the draft.`);
  logEvents(simulation, animals, {
    type: product.use,
    site: 'Left neck',
    ...labelDetails(product),
    ...getLot(simulation, key),
    ...details,
  });
}

export function vaccinateAnimals(simulation: Simulation, animals: readonly Animal[], key: ProductKey): void {
  if (clearsByEndDate(simulation, key)) giveProduct(simulation, animals, key);
}

export function simulateTreatment(simulation: Simulation, animal: Animal, ailment: Ailment): void {
  const { product, temperatureC } = AILMENTS[ailment];
  const weightKg = simulateWeightKg(simulation, animal);
  runAsHand(simulation.draft, () =>
    giveProduct(simulation, [animal], product, { subject: ailment, temperatureC, weightKg }),
  );
}

/** Treats each of `animals` with the given probability. */
export function simulateIllness(
  simulation: Simulation,
  animals: readonly Animal[],
  ailment: Ailment,
  probability: number,
): void {
  if (!clearsByEndDate(simulation, AILMENTS[ailment].product)) return;
  for (const animal of animals) {
    if (simulation.random.chance(probability)) simulateTreatment(simulation, animal, ailment);
  }
}

interface WorkingOptions extends Partial<Pick<Setup, 'weigh' | 'pregCheck' | 'tasks'>> {
  name: string;
  products?: ProductKey[];
  describeVisit?(animal: Animal): Partial<VisitInput>;
}

/** Runs `animals` through the chute, as one finished working for each of their groups. */
export function runWorking(
  simulation: Simulation,
  animals: readonly Animal[],
  options: WorkingOptions,
): void {
  const { draft, productIds } = simulation;
  const { name, weigh = false, pregCheck = false, tasks = [], describeVisit } = options;
  const products = (options.products ?? [])
    .filter((key) => clearsByEndDate(simulation, key))
    .map((key) => ({ productId: productIds[key], ...getLot(simulation, key) }));
  for (const [groupId, members] of groupBy(animals, (animal) => animal.groupId)) {
    const workingId = getCreatedId(
      draft.run(saveWorking, { name, groupId, weigh, pregCheck, tasks, products }),
    );
    const visits = members.map((animal) => ({
      workingId,
      animalId: animal.id,
      weightKg: weigh ? simulateWeightKg(simulation, animal) : undefined,
      ...describeVisit?.(animal),
    }));
    draft.runForEach(saveVisit, visits);
    draft.run(finishWorking, { id: workingId });
  }
}
