import { holdOn } from '@/src/ranch/health/withdrawal';
import type { Animal } from '@/src/ranch/herd/animal';
import { addNote } from '@/src/ranch/herd/entries';
import { changeStatus, type StatusInput } from '@/src/ranch/herd/status';
import { addDays, daysBetween } from '@/src/records/days';

import { checkPregnancies, inseminateHeifers, pullBulls, recordDueCalvings, turnBullsIn } from './breeding';
import { brandCalves, preconditionCalves, selectReplacements, weanCalves, weighWeanedCalves } from './calves';
import { addExpense, addMonthlyExpenses } from './expenses';
import { simulateIllness, simulateTreatment, vaccinateAnimals, type Ailment } from './health';
import { composeNote } from './notes';
import { getCows, getMembers, getNursingCalves, runAsHand, sampleItems, type Simulation } from './simulation';
import { boostStockers, buyStockers, sellStockers } from './stockers';
import { replaceAgedBulls, sellCullCows, sellYearlings } from './trades';

type Task = (simulation: Simulation) => void;

/** `MM-DD`. No calf is born after it, and no female is bred before it. */
export const SEASON_START = '05-15';
export const STOCKERS_PER_COW = 0.15;
const MIN_STOCKER_COUNT = 2;
const COWS_PER_LOSS = 100;

/** The hand records one loss among `candidates` for every `COWS_PER_LOSS` cows. */
function recordLosses(
  { draft, random, cowCount }: Simulation,
  candidates: readonly Animal[],
  details: Pick<StatusInput, 'status' | 'reason' | 'notes'>,
): void {
  const { ranch } = draft;
  const clearAnimals = candidates.filter((animal) => !holdOn(ranch, animal));
  const animals = sampleItems(random, clearAnimals, Math.ceil(cowCount / COWS_PER_LOSS));
  const inputs = animals.map(({ id }) => ({ ...details, animalIds: [id], date: draft.today }));
  runAsHand(draft, () => draft.runForEach(changeStatus, inputs));
}

function addCowNotes(simulation: Simulation): void {
  const { draft, random } = simulation;
  const inputs = getCows(simulation)
    .filter(() => random.chance(0.1))
    .map(({ id }) => ({ animalIds: [id], date: draft.today, notes: composeNote(random) }));
  draft.runForEach(addNote, inputs);
}

/** A spring-calving year in which calves are wintered and sold as yearlings. Keyed by `MM-DD`. */
const ANNUAL_TASKS: Record<string, Task> = {
  '01-28': (simulation) => vaccinateAnimals(simulation, getCows(simulation), 'scours'),
  '02-24': weighWeanedCalves,
  '03-12': (simulation) => sellYearlings(simulation, 'steer'),
  '03-30': (simulation) => sellYearlings(simulation, 'heifer'),
  '04-10': replaceAgedBulls,
  '04-16': (simulation) =>
    recordLosses(simulation, getNursingCalves(simulation), { status: 'dead', reason: 'Scours' }),
  '05-16': (simulation) => vaccinateAnimals(simulation, getCows(simulation), 'prebreeding'),
  '05-18': brandCalves,
  '05-24': inseminateHeifers,
  '06-01': turnBullsIn,
  '06-20': addCowNotes,
  '07-09': (simulation) => simulateIllness(simulation, getCows(simulation), 'Foot rot', 0.03),
  '07-31': pullBulls,
  '08-06': (simulation) => simulateIllness(simulation, getNursingCalves(simulation), 'Pinkeye', 0.05),
  '09-17': preconditionCalves,
  '10-15': weanCalves,
  '10-17': (simulation) =>
    recordLosses(simulation, getCows(simulation), { status: 'culled', reason: 'Bad udder' }),
  '10-22': checkPregnancies,
  '10-23': (simulation) =>
    addExpense(simulation, simulation.cowCount * 650, { category: 'vet', notes: 'Preg checks' }),
  '11-02': (simulation) => simulateIllness(simulation, getMembers(simulation, 'weaned'), 'Pneumonia', 0.05),
  '11-18': sellCullCows,
  '11-24': selectReplacements,
  '12-15': weighWeanedCalves,
};

function treatFirst(simulation: Simulation, animals: readonly Animal[], ailment: Ailment): void {
  // A hold would block the sale of a cull.
  const animal = animals.find(({ toCull }) => !toCull);
  if (animal) simulateTreatment(simulation, animal, ailment);
}

/** Keyed by the number of days before `endDate`, so that Home shows the same items in any season. */
function createRelativeTasks(animalCount: number, totalDays: number): Map<number, Task> {
  const tasks = new Map<number, Task>([
    // The current lot brings the ranch to `animalCount`. Its boosters fall due three days after `endDate`.
    [
      25,
      (simulation) =>
        buyStockers(simulation, Math.max(MIN_STOCKER_COUNT, animalCount - projectAnimalCount(simulation))),
    ],
    [9, (simulation) => treatFirst(simulation, getCows(simulation), 'Foot rot')],
    [6, (simulation) => treatFirst(simulation, getMembers(simulation, 'stockers'), 'Pneumonia')],
    [2, (simulation) => treatFirst(simulation, getMembers(simulation, 'stockers').reverse(), 'Pneumonia')],
    [
      1,
      (simulation) =>
        recordLosses(simulation, getCows(simulation), {
          status: 'missing',
          notes: 'Short on the count. The water gap was down.',
        }),
    ],
  ]);
  for (let offset = 25 + 365; offset < totalDays; offset += 365) {
    tasks.set(offset, (simulation) =>
      buyStockers(simulation, Math.ceil(simulation.cowCount * STOCKERS_PER_COW)),
    );
    tasks.set(offset - 28, boostStockers);
    tasks.set(offset - 160, sellStockers);
  }
  return tasks;
}

/** The animals on record, plus one for each calving still to come by `endDate`. */
function projectAnimalCount({ draft, conceptions, endDate }: Simulation): number {
  const calvings = [...conceptions].filter(
    ([damId, { calvingDate }]) => calvingDate <= endDate && draft.animal(damId).status === 'active',
  );
  return draft.ranch.animals().length + calvings.length;
}

/** Advances `draft.today` to `endDate`, running each day's tasks. */
export function runCalendar(simulation: Simulation, animalCount: number): void {
  const { draft, endDate } = simulation;
  const totalDays = daysBetween(draft.today, endDate);
  const relativeTasks = createRelativeTasks(animalCount, totalDays);
  for (let remainingDays = totalDays; remainingDays >= 0; remainingDays--) {
    draft.today = addDays(endDate, -remainingDays);
    recordDueCalvings(simulation);
    ANNUAL_TASKS[draft.today.slice(5)]?.(simulation);
    relativeTasks.get(remainingDays)?.(simulation);
    if (draft.today.endsWith('-03')) addMonthlyExpenses(simulation);
  }
}
