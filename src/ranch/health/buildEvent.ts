import type { Day } from '@/src/records/days';
import type { Fields } from '@/src/records/kinds';

import { create, type Ranch, type Write } from '../core';
import type { Animal } from '../herd/animal';
import { doseFor, type Dosing } from './doses';
import { placeInCourse, repeatDay } from './followUps';

/** What is the same for every animal of one save. Without a `cost`, the dose and its price give it. */
export interface EventDetails extends Omit<Fields<'events'>, 'animalId' | 'dueDate'>, Dosing {
  /** Left out, the product's repeats set it. Null means no follow-up. */
  dueDate?: Day | null;
}

export type EventWrite = Write<'events'> & { fields: Fields<'events'> };

/** One animal's event, with its own dose, cost, place in a course and follow-up. */
export function buildEvent(
  ranch: Ranch,
  animal: Animal,
  details: EventDetails,
  weighedKg?: number,
): EventWrite {
  const { dosePerKg, unitPrice, dueDate, estimateKg, ...shared } = details;
  const { dose, cost, weight } = doseFor(ranch, animal, details, shared.date, weighedKg ?? estimateKg);
  const earlier = ranch.events(animal).filter(({ date }) => date <= shared.date);
  const fields: Fields<'events'> = {
    ...shared,
    ...placeInCourse(shared, earlier),
    animalId: animal.id,
    dose,
    cost: shared.cost ?? cost,
    estimateKg: weight && weighedKg === undefined ? estimateKg : undefined,
  };
  fields.dueDate = dueDate === undefined ? repeatDay(fields) : (dueDate ?? undefined);
  return create('events', ranch.newId(), fields);
}
