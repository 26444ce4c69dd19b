import { daysBetween, formatDay, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { LIMITS } from '@/src/records/limits';
import type { Species } from '@/src/records/schemas/herd';
import { counted, dotted } from '@/src/records/text';

import { propose, refuse, upsert, type Outcome, type Question, type Ranch } from '../core';
import type { Animal } from './animal';
import { checkEventDate, type Checks } from './checks';
import { callName, classWord } from './words';

type Weight = Saved<'weights'>;

/** `id` is the weight being edited, which is never compared with itself. */
export interface Weighing {
  id?: Id;
  date: Day;
  weightKg: number | undefined;
  method?: Weight['method'];
}

export interface WeightChange {
  previous: Weight;
  changeKg: number;
  /** Undefined when both are of one day. */
  kgPerDay: number | undefined;
}

const FASTEST_KG_PER_DAY: Record<Species, number> = {
  cattle: 2.5,
  horse: 1.8,
  pig: 1.3,
  sheep: 0.6,
  goat: 0.4,
  other: 2.5,
};
/** Above the weight of a large mature male. Catches a dropped decimal mark in an animal's first weight. */
const MAX_PLAUSIBLE_KG: Record<Species, number> = {
  cattle: 1_500,
  horse: 1_200,
  pig: 450,
  sheep: 180,
  goat: 160,
  other: LIMITS.weightKg,
};
/** The share of its weight by which two honest readings can differ: gut fill, or the eye's error. */
const SLACK = { scale: 0.1, estimate: 0.25 };
const DEEPEST_LOSS = 0.3;

/** The latest weight, or the latest by the end of `day`. */
export function lastWeight(ranch: Ranch, animal: Animal, day?: Day, exceptId?: Id): Weight | undefined {
  return ranch.weights(animal).findLast(({ id, date }) => id !== exceptId && (!day || date <= day));
}

export function weightProblem(ranch: Ranch, weightKg: number | undefined): string | undefined {
  if (weightKg === undefined) return 'Enter the weight.';
  if (Number.isNaN(weightKg)) return 'Enter a number.';
  if (weightKg > 0 && weightKg <= LIMITS.weightKg) return undefined;
  return `Enter more than 0 and at most ${ranch.measures.weight.format(LIMITS.weightKg)}.`;
}

/** Against the weight before it. Undefined without one, or while the new weight is not a valid one. */
export function weightChange(ranch: Ranch, animal: Animal, weighing: Weighing): WeightChange | undefined {
  const { id, date, weightKg } = weighing;
  const previous = lastWeight(ranch, animal, date, id);
  if (!previous || !weightKg || weightProblem(ranch, weightKg)) return undefined;
  const days = daysBetween(previous.date, date);
  const changeKg = weightKg - previous.weightKg;
  return { previous, changeKg, kgPerDay: days > 0 ? changeKg / days : undefined };
}

/** "+157 lb · 2.2 lb/day". */
export function describeChange({ measures }: Ranch, { changeKg, kgPerDay }: WeightChange): string {
  const change = `${changeKg > 0 ? '+' : ''}${measures.weight.format(changeKg)}`;
  return dotted(change, kgPerDay !== undefined && measures.gain.format(kgPerDay));
}

type Reading = Pick<Weight, 'date' | 'weightKg' | 'method'>;

function isImplausible(species: Species, from: Reading, to: Reading): boolean {
  const slackKg = from.weightKg * Math.max(SLACK[from.method], SLACK[to.method]);
  const mostKg = slackKg + FASTEST_KG_PER_DAY[species] * daysBetween(from.date, to.date);
  const changeKg = to.weightKg - from.weightKg;
  return Math.abs(changeKg) > mostKg || changeKg < -from.weightKg * DEEPEST_LOSS;
}

function jumpQuestions(ranch: Ranch, animal: Animal, reading: Reading, id: Id | undefined): Question[] {
  const previous = lastWeight(ranch, animal, reading.date, id);
  const other = previous ?? ranch.weights(animal).find((weight) => weight.id !== id);
  if (!other) return [];
  const [from, to] = previous ? [other, reading] : [reading, other];
  if (!isImplausible(animal.species, from, to)) return [];
  const { format } = ranch.measures.weight;
  const days = daysBetween(from.date, to.date);
  const change = `${to.weightKg > from.weightKg ? 'gain' : 'loss'} of ${format(Math.abs(to.weightKg - from.weightKg))}`;
  const weighed = `${callName(animal)} weighed ${format(other.weightKg)} on ${formatDay(other.date, ranch.today)}`;
  return [
    {
      title: `Is ${format(reading.weightKg)} right?`,
      message: `${weighed}. That makes a ${change} ${days > 0 ? `in ${counted(days, 'day')}` : 'within the day'}.`,
      confirm: 'Save anyway',
    },
  ];
}

/** At most one question, for a weight that is implausible against the animal's others or for its species. */
export function getWeightQuestions(
  ranch: Ranch,
  animal: Animal,
  reading: Reading,
  editedId?: Id,
): Question[] {
  const questions = jumpQuestions(ranch, animal, reading, editedId);
  if (questions.length > 0 || reading.weightKg <= MAX_PLAUSIBLE_KG[animal.species]) return questions;
  return [
    {
      title: `Is ${ranch.measures.weight.format(reading.weightKg)} right?`,
      message: `That is very heavy for ${classWord(animal).toLowerCase()} ${callName(animal)}.`,
      confirm: 'Save anyway',
    },
  ];
}

/** The limits in the ranch's units, the date's rules, and a question for an implausible jump. */
export function checkWeight(ranch: Ranch, animal: Animal, weighing: Weighing): Checks {
  const { id, date, weightKg, method = 'scale' } = weighing;
  const { problems, questions } = checkEventDate(ranch, [animal], date);
  const problem = weightProblem(ranch, weightKg);
  if (problem) problems.weightKg = problem;
  else if (weightKg && !problems.date) {
    questions.push(...getWeightQuestions(ranch, animal, { date, weightKg, method }, id));
  }
  return { problems, questions };
}

export type WeightInput = Weighing & { animalId: Id | undefined } & Pick<
    Fields<'weights'>,
    'occasion' | 'batchId' | 'workingId'
  >;

export function saveWeight(ranch: Ranch, input: WeightInput): Outcome {
  const { id, animalId, weightKg = NaN, method = 'scale', ...rest } = input;
  const animal = ranch.animal(animalId);
  if (!animal) return refuse({ animalId: 'Choose an animal.' });
  const fields = { ...rest, animalId: animal.id, weightKg, method };
  return propose(ranch, {
    label: `${callName(animal)} weighed ${ranch.measures.weight.format(weightKg)}`,
    writes: [upsert(ranch, 'weights', id, fields)],
    ...checkWeight(ranch, animal, input),
  });
}
