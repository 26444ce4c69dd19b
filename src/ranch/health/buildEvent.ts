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

/** The dose that this animal gets, what it costs, and any guess that it rests on. */
export function dosed(
  ranch: Ranch,
  animal: Animal,
  details: EventDetails,
  weighedKg?: number,
): Pick<Fields<'events'>, 'dose' | 'doseUnit' | 'cost' | 'estimateKg'> {
  const { dose, cost, weight } = doseFor(
    ranch,
    animal,
    details,
    details.date,
    weighedKg ?? details.estimateKg,
  );
  return {
    dose,
    doseUnit: dose === undefined ? undefined : details.doseUnit,
    cost: details.cost ?? cost,
    estimateKg: weight && weighedKg === undefined ? details.estimateKg : undefined,
  };
}

/** One animal's event, with its own dose, cost, place in a course and follow-up. */
export function buildEvent(
  ranch: Ranch,
  animal: Animal,
  details: EventDetails,
  weighedKg?: number,
): EventWrite {
  return create('events', ranch.newId(), eventFields(ranch, animal, details, weighedKg));
}

export function eventFields(
  ranch: Ranch,
  animal: Animal,
  details: EventDetails,
  weighedKg?: number,
): Fields<'events'> {
  const { dosePerKg, unitPrice, dueDate, ...shared } = details;
  const earlier = ranch.events(animal).filter(({ date }) => date <= shared.date);
  const fields = {
    ...shared,
    ...placeInCourse(shared, earlier),
    ...dosed(ranch, animal, details, weighedKg),
    animalId: animal.id,
  };
  return { ...fields, dueDate: followUpDay(fields, dueDate) };
}

export function followUpDay(fields: Fields<'events'>, picked: EventDetails['dueDate']): Day | undefined {
  return picked === undefined ? repeatDay(fields) : (picked ?? undefined);
}
