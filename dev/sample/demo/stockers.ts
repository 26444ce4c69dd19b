import { bulkAdd } from '@/src/ranch/herd/bulkAdd';
import { addDays } from '@/src/records/days';

import { runWorking } from './health';
import { getMembers, splitIntoBatches, type Simulation } from './simulation';
import { tradeByWeight } from './trades';

const ARRIVAL_AGE_DAYS = 190;

/** Buys and processes a lot. Every lot is tagged from S1, so the previous one must have been sold. */
export function buyStockers(simulation: Simulation, headCount: number): void {
  const { draft, groupIds } = simulation;
  const tags = Array.from({ length: headCount }, (_, index) => `S${index + 1}`);
  for (const batch of splitIntoBatches(tags)) {
    draft.run(bulkAdd, {
      tags: { list: batch.join('\n') },
      template: {
        species: 'cattle',
        sex: 'steer',
        breed: 'Charolais cross',
        origin: 'purchased',
        birthDate: addDays(draft.today, -ARRIVAL_AGE_DAYS),
        arrivalDate: draft.today,
        groupId: groupIds.stockers,
      },
    });
  }
  const stockers = getMembers(simulation, 'stockers');
  tradeByWeight(simulation, stockers, { kind: 'purchase', price: 30_500 });
  runWorking(simulation, stockers, { name: 'Receiving', weigh: true, products: ['pasteurella', 'pourOn'] });
}

export function boostStockers(simulation: Simulation): void {
  runWorking(simulation, getMembers(simulation, 'stockers'), {
    name: 'Boosters',
    weigh: true,
    products: ['pasteurella'],
  });
}

export function sellStockers(simulation: Simulation): void {
  tradeByWeight(simulation, getMembers(simulation, 'stockers'), {
    kind: 'sale',
    price: 27_000,
    counterparty: 'High Plains Feeders',
    shrinkPercent: 3,
    recordsWeights: true,
  });
}
