import {
  calfBreed,
  recordCalving,
  type CalvingInput,
  type Newborn,
} from '@/src/ranch/breeding/recordCalving';
import type { Animal } from '@/src/ranch/herd/animal';
import { suggestCalfTag } from '@/src/ranch/herd/identity';
import { addDays, daysBetween } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { logEvents, runWorking } from './health';
import {
  convertPoundsToKg,
  getAgeYears,
  getCows,
  getMembers,
  runAsHand,
  type Simulation,
} from './simulation';

const CONCEPTION_RATE = 0.93;
const CULL_AGE_YEARS = 12;
const TWIN_RATE = 0.02;
const STILLBIRTH_RATE = 0.02;

function simulateConception(simulation: Simulation, dam: Animal, delayDays: number, sireId?: Id): void {
  const { draft, random, conceptions } = simulation;
  if (!random.chance(CONCEPTION_RATE)) return;
  const date = addDays(draft.today, delayDays);
  conceptions.set(dam.id, { date, sireId, calvingDate: addDays(date, random.between(276, 283)) });
}

export function inseminateHeifers(simulation: Simulation): void {
  const heifers = getMembers(simulation, 'heifers');
  logEvents(simulation, heifers, { type: 'breeding', method: 'AI', subject: 'Calving-ease Angus' });
  for (const heifer of heifers) simulateConception(simulation, heifer, 0);
}

function getBullsForGroup(simulation: Simulation, groupId: Id): Animal[] {
  const { cowGroupIds } = simulation;
  return getMembers(simulation, 'bulls').filter(
    (_, index) => cowGroupIds[index % cowGroupIds.length] === groupId,
  );
}

export function turnBullsIn(simulation: Simulation): void {
  const { random, cowGroupIds } = simulation;
  for (const groupId of cowGroupIds) {
    const bulls = getBullsForGroup(simulation, groupId);
    logEvents(simulation, bulls, { type: 'bullIn', groupId });
    for (const cow of getCows(simulation).filter((animal) => animal.groupId === groupId)) {
      const heatCycle = random.pick([0, 0, 0, 0, 1, 1, 2]);
      simulateConception(simulation, cow, heatCycle * 20 + random.between(0, 19), random.pick(bulls).id);
    }
  }
}

export function pullBulls(simulation: Simulation): void {
  for (const groupId of simulation.cowGroupIds) {
    logEvents(simulation, getBullsForGroup(simulation, groupId), { type: 'bullOut', groupId });
  }
}

/** Open and aged females are marked to cull. Heifers join the cow groups. */
export function checkPregnancies(simulation: Simulation): void {
  const { draft, random, conceptions, groupIds, cowGroupIds } = simulation;
  runWorking(simulation, [...getCows(simulation), ...getMembers(simulation, 'heifers')], {
    name: 'Preg check',
    weigh: true,
    pregCheck: true,
    products: ['pourOn'],
    describeVisit(animal) {
      const conception = conceptions.get(animal.id);
      return {
        result: conception ? 'bred' : 'open',
        daysBred: conception && daysBetween(conception.date, draft.today),
        toCull: !conception || getAgeYears(simulation, animal) > CULL_AGE_YEARS,
        groupId: animal.groupId === groupIds.heifers ? random.pick(cowGroupIds) : undefined,
      };
    },
  });
}

function describeCalving(simulation: Simulation, dam: Animal, sireId: Id | undefined): CalvingInput {
  const { random } = simulation;
  const { ranch, today } = simulation.draft;
  const calfCount = random.chance(TWIN_RATE) ? 2 : 1;
  const calves: Newborn[] = [];
  while (calves.length < calfCount) {
    calves.push({
      tag: suggestCalfTag(
        ranch,
        dam,
        today,
        calves.flatMap(({ tag }) => tag ?? []),
      ),
      sex: random.pick(['male', 'heifer'] as const),
      weightKg: convertPoundsToKg(
        simulation,
        calfCount > 1 ? random.between(52, 66) : random.between(66, 92),
      ),
      stillborn: random.chance(STILLBIRTH_RATE),
    });
  }
  const isAssisted = random.chance(dam.sex === 'heifer' ? 0.15 : 0.03);
  return {
    damId: dam.id,
    date: today,
    calves,
    sireId,
    ease: isAssisted ? 2 : 1,
    breed: calfBreed(dam, ranch.animal(sireId)),
    groupId: dam.groupId,
    notes: isAssisted ? 'One front leg back. Straightened it and pulled by hand.' : undefined,
  };
}

/** Records the calvings that fall on the simulated day. */
export function recordDueCalvings(simulation: Simulation): void {
  const { draft, conceptions } = simulation;
  const calvings: CalvingInput[] = [];
  for (const [damId, { calvingDate, sireId }] of conceptions) {
    if (calvingDate !== draft.today) continue;
    conceptions.delete(damId);
    const dam = draft.animal(damId);
    if (dam.status === 'active') calvings.push(describeCalving(simulation, dam, sireId));
  }
  runAsHand(draft, () => draft.runForEach(recordCalving, calvings));
}
