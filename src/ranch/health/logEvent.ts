import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';

import { create, propose, refuse, type Outcome, type Question, type Ranch, type Write } from '../core';
import type { Animal } from '../herd/animal';
import { animalsOf, checkEventDate, selectionProblem } from '../herd/checks';
import { getWeightQuestions, weightProblem } from '../herd/weights';
import { callName, headLabel, nameList } from '../herd/words';
import { eventFields, type EventDetails } from './buildEvent';
import { doseFor, WEIGHT_KEEPS_DAYS } from './doses';
import { detailProblems, doseQuestions, getCastrationQuestion, partitionByEligibility } from './eventChecks';
import { getEventName } from './eventTypes';

/** Weaning records these as weights. For any other event they are guesses, for a dose by weight. */
export interface TypedWeights {
  weightsKg?: Readonly<Record<Id, number | undefined>>;
  /** For each animal that has none of its own. */
  weightKg?: number;
}

export interface EventInput extends EventDetails, TypedWeights {
  animalIds: readonly Id[];
  /** The follow-ups of the reminder that this was logged from. */
  followUpIds?: readonly Id[];
}

/** A shared guess gives way to an animal's own recent weight. */
export function typedWeightOf(
  ranch: Ranch,
  animal: Animal,
  input: EventDetails & TypedWeights,
): number | undefined {
  const own = input.weightsKg?.[animal.id];
  const takesShared = input.type === 'weaning' || doseFor(ranch, animal, input, input.date).needsWeight;
  return own ?? (takesShared ? input.weightKg : undefined);
}

export function typedWeightProblem(
  ranch: Ranch,
  animals: readonly Animal[],
  input: EventDetails & TypedWeights,
): string | undefined {
  const { weightKg, weightsKg, date } = input;
  for (const animal of animals) {
    const own = weightsKg?.[animal.id];
    const problem = own !== undefined && weightProblem(ranch, own);
    if (problem) return `The weight of ${callName(animal)}: ${problem}`;
  }
  if (weightKg !== undefined) return weightProblem(ranch, weightKg);
  const lacking = animals.filter(
    (animal) => doseFor(ranch, animal, input, date, weightsKg?.[animal.id]).needsWeight,
  );
  if (lacking.length === 0) return undefined;
  return `Estimate a weight. ${nameList(lacking)} had none in the last ${WEIGHT_KEEPS_DAYS} days.`;
}

/** The events that these animals will get, in the same order. */
export function eventsFor(ranch: Ranch, animals: readonly Animal[], input: EventInput): Fields<'events'>[] {
  const { animalIds, followUpIds = [], weightKg, weightsKg, ...details } = input;
  const reminded = new Map(followUpIds.map((id) => [ranch.animal(ranch.get('events', id)?.animalId), id]));
  return animals.map((animal) => {
    const typedKg = typedWeightOf(ranch, animal, input);
    const own = { completes: reminded.get(animal), estimateKg: typedKg, ...details };
    return eventFields(ranch, animal, own, input.type === 'weaning' ? typedKg : undefined);
  });
}

export function weaningWeight(
  ranch: Ranch,
  { animalId, date, batchId, workingId }: Fields<'events'>,
  weightKg: number,
  method: Fields<'weights'>['method'],
): Write {
  return create('weights', ranch.newId(), {
    animalId,
    date,
    weightKg,
    method,
    occasion: 'weaning',
    batchId,
    workingId,
  });
}

/** One event for each animal that it applies to, as one save. */
export function logEvent(ranch: Ranch, input: EventInput): Outcome {
  const { type, date, weightsKg } = input;

  const selected = animalsOf(ranch, input.animalIds);
  const name = getEventName(type, selected[0]?.species);
  const { animals, leftOut } = partitionByEligibility(ranch, selected, input);
  const dated = checkEventDate(ranch, animals, date);
  const noneApply = animals.length === 0 && leftOut && `${name} can't apply to ${leftOut}.`;
  const animalIds = noneApply || selectionProblem(animals);
  if (animalIds) return refuse({ animalIds });
  if (dated.problems.date) return refuse(dated.problems);

  const batch = { ...input, batchId: input.batchId ?? (animals.length > 1 ? ranch.newId() : undefined) };
  const weightQuestions: Question[] = [];
  const writes = eventsFor(ranch, animals, batch).flatMap((fields) => {
    const event = create('events', ranch.newId(), fields);
    const ownKg = weightsKg?.[fields.animalId];
    const weightKg = ownKg ?? input.weightKg;
    if (type !== 'weaning' || weightKg === undefined) return event;
    // A weight shared by several calves is their average, and so an estimate of each.
    const method = ownKg === undefined && animals.length > 1 ? 'estimate' : 'scale';
    const animal = ranch.animal(fields.animalId);
    if (animal) weightQuestions.push(...getWeightQuestions(ranch, animal, { date, weightKg, method }));
    return [event, weaningWeight(ranch, fields, weightKg, method)];
  });

  return propose(ranch, {
    label: `${(type === 'other' && input.subject?.trim()) || name}, ${headLabel(animals)}`,
    writes,
    problems: {
      ...detailProblems(ranch, animals, input),
      weightKg: typedWeightProblem(ranch, animals, input),
    },
    questions: [
      ...dated.questions,
      // One question for each distinct weight, so that a shared average is asked about once.
      ...new Map(weightQuestions.map((question) => [question.title, question])).values(),
      ...doseQuestions(ranch, animals, input),
      getCastrationQuestion(ranch, animals, input),
    ],
  });
}
