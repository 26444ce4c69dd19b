import type { Ranch } from '../core';
import { isPregChecked, jobsFor, type Extra } from './jobs';
import { workedAt } from './roster';
import { animalInChute, type VisitInput, type Visitor } from './visit';
import type { Working } from './workings';

export interface Chute {
  ranch: Ranch;
  working: Working;
}

/** What has been keyed and tapped for the animal in the chute. */
export interface Entry extends Omit<VisitInput, 'workingId' | 'weightKg' | 'daysBred'> {
  weight: string;
  daysBred: string;
  /** Where the next digit goes. */
  keying: 'weight' | 'daysBred';
  skipped: readonly string[];
  extras: readonly Extra[];
}

/** On a second pass, what was skipped stays skipped until it is tapped. */
export function openEntry({ ranch, working }: Chute, visitor: Visitor): Entry {
  const animal = animalInChute(ranch, working, visitor);
  const isRepeat = animal && workedAt(ranch, working, animal) !== undefined;
  return {
    ...visitor,
    weight: '',
    daysBred: '',
    keying: animal && !working.weigh && isPregChecked(ranch, working, animal) ? 'daysBred' : 'weight',
    skipped: isRepeat ? jobsFor(ranch, working, animal).map(({ key }) => key) : [],
    extras: [],
  };
}

export function isUntouched({ weight, result, extras, notes, groupId, toCull, tag, isNew }: Entry): boolean {
  return !(weight || result || extras.length > 0 || notes || groupId || toCull || (tag && !isNew));
}

/** Without a scale, a weight is taken only as a guess for a dose. */
export function takesWeight({ ranch, working }: Chute, entry: Entry): boolean {
  if (working.weigh || entry.weight) return true;
  const animal = animalInChute(ranch, working, entry);
  const jobs = animal ? jobsFor(ranch, working, animal, entry.extras) : [];
  return jobs.some(({ key, details, done }) => details.dosePerKg && !done && !entry.skipped.includes(key));
}

export function visitOfEntry({ ranch, working }: Chute, entry: Entry): VisitInput {
  const { weight, daysBred, keying, ...rest } = entry;
  return {
    ...rest,
    workingId: working.id,
    weightKg: ranch.measures.weight.parse(weight),
    daysBred: ranch.measures.number.parse(daysBred),
  };
}
