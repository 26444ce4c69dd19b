import { moveAnimals } from '@/src/ranch/herd/groups';
import { tagHolder } from '@/src/ranch/herd/identity';
import { retagAnimal } from '@/src/ranch/herd/retag';

import { runWorking } from './health';
import {
  createEid,
  getCows,
  getIds,
  getMembers,
  getNursingCalves,
  runAsHand,
  sampleItems,
  splitIntoBatches,
  type Simulation,
} from './simulation';

export function brandCalves(simulation: Simulation): void {
  runWorking(simulation, getNursingCalves(simulation), {
    name: 'Branding',
    products: ['clostridial'],
    tasks: [
      { type: 'branding', subject: 'Bar DC', site: 'Left hip', method: 'Hot iron' },
      { type: 'castration', method: 'Band' },
    ],
    describeVisit: () => ({ externalId: createEid(simulation) }),
  });
}

export function preconditionCalves(simulation: Simulation): void {
  runWorking(simulation, getNursingCalves(simulation), {
    name: 'Preconditioning',
    weigh: true,
    products: ['clostridial', 'viral'],
  });
}

export function weanCalves(simulation: Simulation): void {
  runWorking(simulation, getNursingCalves(simulation), {
    name: 'Weaning',
    weigh: true,
    products: ['viral', 'pourOn'],
    tasks: [{ type: 'weaning' }],
    describeVisit: () => ({ groupId: simulation.groupIds.weaned }),
  });
}

export function weighWeanedCalves(simulation: Simulation): void {
  const calves = [...getMembers(simulation, 'weaned'), ...getMembers(simulation, 'heifers')];
  runAsHand(simulation.draft, () => runWorking(simulation, calves, { name: 'Check weights', weigh: true }));
}

/** Keeps enough heifers to restore `cowCount`, and retags each with the lowest free cow number. */
export function selectReplacements(simulation: Simulation): void {
  const { draft, random, cowCount, groupIds } = simulation;
  const { ranch, today: date } = draft;
  const candidates = getMembers(simulation, 'weaned').filter(({ sex }) => sex === 'heifer');
  const heifers = sampleItems(random, candidates, Math.max(1, cowCount - getCows(simulation).length));
  let tagNumber = 0;
  const retags = heifers.map(({ id }) => {
    do tagNumber++;
    while (tagHolder(ranch, String(tagNumber)));
    return { animalId: id, date, tag: String(tagNumber) };
  });
  draft.runForEach(retagAnimal, retags);
  for (const batch of splitIntoBatches(heifers)) {
    draft.run(moveAnimals, { animalIds: getIds(batch), date, groupId: groupIds.heifers });
  }
}
