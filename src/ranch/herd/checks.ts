import { addDays, formatDay, yearOf, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { LIMITS } from '@/src/records/limits';
import type { Problems } from '@/src/records/problems';

import type { Question, Ranch } from '../core';
import { leftOn, statusOn, type Animal } from './animal';
import { callName, nameList, STATUS_WORDS } from './words';

/** Part of an action's findings, ready to spread into `propose`. */
export interface Checks {
  problems: Problems;
  questions: Question[];
}

export type Birth = Pick<Fields<'animals'>, 'birthDate' | 'birthAccuracy'>;

/** The first day that the animal can have been alive. */
export function earliestBirth({ birthDate, birthAccuracy }: Birth): Day | undefined {
  return birthDate && birthAccuracy === 'year' ? `${yearOf(birthDate)}-01-01` : birthDate;
}

/** "on Mar 4, 2026", "about Mar 4, 2026" or "in 2026". */
export function bornWhen({ birthDate, birthAccuracy }: Birth): string | undefined {
  if (!birthDate) return undefined;
  if (birthAccuracy === 'year') return `in ${yearOf(birthDate)}`;
  return `${birthAccuracy ? 'about' : 'on'} ${formatDay(birthDate)}`;
}

/** Each animal once, following merges and leaving out any that were deleted meanwhile. */
export function animalsOf(ranch: Ranch, ids: readonly (Id | undefined)[]): Animal[] {
  return [...new Set(ids.map((id) => ranch.animal(id)))].filter((animal) => !!animal);
}

export function selectionProblem(animals: readonly Animal[]): string | undefined {
  if (animals.length === 0) return 'Choose at least one animal.';
  if (animals.length <= LIMITS.bulk) return undefined;
  return `Choose at most ${LIMITS.bulk} head at a time. You have ${animals.length}.`;
}

function isAway(animal: Animal, day: Day): boolean {
  const status = statusOn(animal, day);
  return status !== undefined && status !== 'active' && status !== 'reference';
}

function afterLeaving(gone: readonly Animal[], date: Day): Question[] {
  const [first] = gone;
  if (!first) return [];
  const since = leftOn(first);
  const status = STATUS_WORDS[statusOn(first, date) ?? first.status].toLowerCase();
  const message =
    gone.length === 1
      ? `${callName(first)} is recorded as ${status}${since && since < date ? ` since ${formatDay(since)}` : ''}.`
      : `${nameList(gone)} had left the herd by then.`;
  const title = `Dated after ${gone.length === 1 ? 'it' : 'they'} left`;
  return [{ title, message: `${message} This entry is for ${formatDay(date)}.`, confirm: 'Save anyway' }];
}

/** A date before an animal's birth is refused. One after it left the herd asks first. */
export function checkEventDate(ranch: Ranch, animals: readonly Animal[], date: Day | undefined): Checks {
  if (!date || Number.isNaN(Date.parse(date))) return { problems: { date: 'Pick a date.' }, questions: [] };
  const unborn = animals.filter(({ record }) => date < (earliestBirth(record) ?? date));
  const [first] = unborn;
  if (first) {
    const fact =
      unborn.length === 1
        ? `${callName(first)} was born ${bornWhen(first.record)}`
        : `${nameList(unborn)} were born after ${formatDay(date, ranch.today)}`;
    return { problems: { date: `${fact}. Pick a later day, or correct the birth date.` }, questions: [] };
  }
  // What is done on the day it leaves, such as its sale weight, needs no question.
  const gone = animals.filter((animal) => isAway(animal, date) && isAway(animal, addDays(date, -1)));
  return { problems: {}, questions: afterLeaving(gone, date) };
}
