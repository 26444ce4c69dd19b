import { addDays, daysBetween, type Day, type DayRange } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { compareText } from '@/src/records/text';

import { memoOn, memoOnInputs, type Ranch } from '../core';
import { isFemale, statusOn, type Animal } from '../herd/animal';
import { animalsWith } from '../herd/counts';
import { exposuresOf, turnoutsByGroup } from './exposure';
import { dueDateFor, GESTATION_DAYS } from './gestation';

export interface Pregnancy {
  /** `exposed` is inseminated or with a bull, and not checked since. */
  state: 'bred' | 'exposed' | 'open';
  /** The day of the check, or the first on which she could have been bred. */
  since: Day;
  /** Both ends are the same day when the date is known. */
  due: DayRange | undefined;
}

/** Breedings closer together than this are one season, and a calf is never later than this. */
const SEASON_GAP_DAYS = 60;

function lastBirthBy(ranch: Ranch, dam: Animal, day: Day): Day {
  let last = '';
  if (dam.firstCalvedOn === undefined) return last;
  for (const id of dam.ids) {
    for (const { birthDate } of ranch.where('animals', 'damId', id)) {
      if (birthDate && birthDate > last && birthDate <= day) last = birthDate;
    }
  }
  return last;
}

/** Her checks and breedings since her last pregnancy ended, oldest first, and the day that it did. */
function currentCycle(ranch: Ranch, female: Animal, day: Day): { start: Day; steps: Saved<'events'>[] } {
  let start = lastBirthBy(ranch, female, day);
  const steps: Saved<'events'>[] = [];
  const events = ranch.events(female);
  for (let index = events.length - 1; index >= 0; index--) {
    const event = events[index];
    if (!event || event.date <= start) break;
    if (event.date > day) continue;
    if (event.type === 'calfLoss') start = event.date;
    else if (event.type === 'breeding' || (event.type === 'pregCheck' && event.result)) steps.unshift(event);
  }
  return { start, steps };
}

/** Of the days on which she could have been bred: the first season that can still bring a calf, or else the last. */
function exposedBy(female: Animal, chances: readonly DayRange[], day: Day): Pregnancy | undefined {
  const gestation = GESTATION_DAYS[female.species];
  let season: DayRange | undefined;
  for (const { from, to } of chances) {
    if (season && daysBetween(season.to, from) <= SEASON_GAP_DAYS) {
      if (to > season.to) season.to = to;
    } else if (!season || daysBetween(season.to, day) > (gestation ?? 0) + SEASON_GAP_DAYS) {
      season = { from, to };
    }
  }
  if (!season) return undefined;
  const due = gestation
    ? { from: addDays(season.from, gestation), to: addDays(season.to, gestation) }
    : undefined;
  return { state: 'exposed', since: season.from, due };
}

function stateAfter(
  ranch: Ranch,
  female: Animal,
  start: Day,
  steps: readonly Saved<'events'>[],
  day: Day,
): Pregnancy | undefined {
  const last = steps.at(-1);
  if (!last) return exposedBy(female, exposuresOf(ranch, female, start, day), day);
  const { date } = last;
  if (last.type === 'breeding') {
    return exposedBy(female, [{ from: date, to: date }, ...exposuresOf(ranch, female, date, day)], day);
  }
  if (last.result === 'open') {
    // A bull whose leaving was never logged must not turn an open cow straight back into an exposed one.
    const fresh = exposuresOf(ranch, female, start, day).filter(({ from }) => from >= date);
    return exposedBy(female, fresh, day) ?? { state: 'open', since: date, due: undefined };
  }
  const dueDate = last.daysBred && dueDateFor(female.species, date, last.daysBred);
  const due = dueDate
    ? { from: dueDate, to: dueDate }
    : stateAfter(ranch, female, start, steps.slice(0, -1), date)?.due;
  // If her calving was never logged, she is overdue only until the next season.
  const rebred =
    due && due.to < day
      ? exposedBy(female, exposuresOf(ranch, female, addDays(due.to, SEASON_GAP_DAYS), day), day)
      : undefined;
  return rebred ?? { state: 'bred', since: date, due };
}

/** At the end of that day. Undefined for a male, one out of the herd, or when nothing is known. */
export function pregnancyOf(ranch: Ranch, animal: Animal, day = ranch.today): Pregnancy | undefined {
  if (!isFemale(animal)) return undefined;
  const status = statusOn(animal, day);
  if (status !== 'active' && status !== 'culled') return undefined;
  const { start, steps } = currentCycle(ranch, animal, day);
  const pregnancy = stateAfter(ranch, animal, start, steps, day);
  // A cull is sold as bred or open, but no bull covers her.
  return status === 'culled' && pregnancy?.state === 'exposed' ? undefined : pregnancy;
}

export interface ExpectedBirth {
  dam: Animal;
  state: 'bred' | 'exposed';
  due: DayRange;
}

function findExpectedBirth(ranch: Ranch, dam: Animal): ExpectedBirth | undefined {
  const pregnancy = pregnancyOf(ranch, dam);
  if (!pregnancy?.due || pregnancy.state === 'open') return undefined;
  return { dam, state: pregnancy.state, due: pregnancy.due };
}

/** A birth, a loss or a move replaces the dam's `Animal`, so only her result is computed again. */
const getExpectedBirthFinder = memoOnInputs(
  (ranch: Ranch) => [
    turnoutsByGroup(ranch),
    ranch.where('events', 'type', 'pregCheck'),
    ranch.where('events', 'type', 'breeding'),
    ranch.today,
  ],
  (ranch) => memoOn((dam: Animal) => findExpectedBirth(ranch, dam)),
);

/** Of the active herd, soonest first. One that is overdue stays until a birth, a loss or a check ends it. */
export const expectedBirths = memoOnInputs(
  (ranch: Ranch) => [ranch.animals(), getExpectedBirthFinder(ranch)],
  (ranch): readonly ExpectedBirth[] =>
    animalsWith(ranch, 'active')
      .map(getExpectedBirthFinder(ranch))
      .filter((birth) => !!birth)
      .sort((a, b) => compareText(a.due.from, b.due.from)),
);
