import { dayOf, daysBetween, wholeMonthsBetween, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { Problems } from '@/src/records/problems';
import type { Species } from '@/src/records/schemas/herd';
import { compareText } from '@/src/records/text';

import { GESTATION_DAYS } from '../breeding/gestation';
import type { Ranch } from '../core';
import { isFemale, statusOn, type Animal } from './animal';
import { animalsOf, bornWhen, earliestBirth, type Birth } from './checks';
import { callName, classWord } from './words';

/** Past this age an animal is taken as weaned, though nobody logged it. */
export const LONGEST_NURSING_DAYS: Record<Species, number> = {
  cattle: 330,
  horse: 330,
  sheep: 180,
  goat: 180,
  pig: 70,
  other: 330,
};

/** A male stays fertile for some weeks after he is cut, and a birth can be late. */
const SIRING_SLACK_DAYS = 90;

export function childrenBy(ranch: Ranch, parent: Animal, link: 'damId' | 'sireId'): Animal[] {
  const ids = parent.ids.flatMap((id) => ranch.where('animals', link, id).map((child) => child.id));
  return animalsOf(ranch, ids).filter(({ record }) => ranch.animal(record[link])?.id === parent.id);
}

/** Youngest first. */
export function offspringOf(ranch: Ranch, parent: Animal): Animal[] {
  return [...childrenBy(ranch, parent, 'damId'), ...childrenBy(ranch, parent, 'sireId')].sort(
    (a, b) =>
      compareText(b.record.birthDate ?? '', a.record.birthDate ?? '') ||
      compareText(a.keys.order, b.keys.order),
  );
}

/** Without a birth date, a cow is an adult, and any other animal is at least as old as its record. */
function isPastNursingAge({ record, sex, species }: Animal, day: Day): boolean {
  if (!record.birthDate && sex === 'female') return true;
  const latestBirthDate = record.birthDate ?? record.arrivalDate ?? dayOf(record.createdAt);
  return daysBetween(latestBirthDate, day) > LONGEST_NURSING_DAYS[species];
}

/** The cow that it sucks on that day: its foster dam, or else its own. Undefined once it is weaned. */
export function nursingDam(ranch: Ranch, calf: Animal, day: Day = ranch.today): Animal | undefined {
  const { weanedOn, firstCalvedOn, record } = calf;
  if ((weanedOn && weanedOn <= day) || firstCalvedOn !== undefined) return undefined;
  if (statusOn(calf, day) !== 'active') return undefined;
  if (isPastNursingAge(calf, day)) return undefined;
  return ranch.animal(calf.fosterDamId ?? record.damId);
}

/** Under a year old on `day` or, without a birth date, still on its dam. */
export function isYoungStock(ranch: Ranch, animal: Animal, day: Day = ranch.today): boolean {
  const { birthDate } = animal.record;
  return birthDate ? wholeMonthsBetween(birthDate, day) < 12 : !!nursingDam(ranch, animal, day);
}

/** The calves at side of these animals, less any that are among them already. */
export function unweanedCalves(ranch: Ranch, dams: readonly Animal[], day: Day = ranch.today): Animal[] {
  const chosen = new Set(dams.map((dam) => dam.id));
  const ids = dams
    .filter(isFemale)
    .flatMap((dam) => dam.ids)
    .flatMap((id) => [
      ...ranch.where('animals', 'damId', id).map((calf) => calf.id),
      ...ranch.where('events', 'fosterDamId', id).map((graft) => graft.animalId),
    ]);
  return animalsOf(ranch, ids).filter((calf) => {
    const dam = calf.status === 'active' && !chosen.has(calf.id) && nursingDam(ranch, calf, day);
    return dam && chosen.has(dam.id);
  });
}

/** A male, or a steer that was one until a castration on record. */
export function canBeSire(animal: Animal): boolean {
  return animal.record.sex === 'male' || (animal.sex === 'steer' && animal.castratedOn !== undefined);
}

export function descendsFrom(ranch: Ranch, animal: Animal, ancestorId: Id): boolean {
  const line = new Set([animal]);
  for (const { ids, record } of line) {
    if (ids.includes(ancestorId)) return true;
    for (const parent of animalsOf(ranch, [record.damId, record.sireId])) line.add(parent);
  }
  return false;
}

/** Whether the dates on record rule out that one is the parent of the other. */
export function isTooYoungFor(parent: Birth, child: Birth): boolean {
  const born = earliestBirth(parent);
  if (!born || !child.birthDate) return false;
  return born >= (child.birthAccuracy === 'year' ? `${child.birthDate.slice(0, 4)}-12-31` : child.birthDate);
}

type Child = Birth & Pick<Fields<'animals'>, 'species' | 'damId' | 'sireId'>;

function wasCutTooEarly({ castratedOn }: Animal, child: Child): boolean {
  const born = earliestBirth(child);
  const gestation = GESTATION_DAYS[child.species];
  return (
    !!castratedOn && !!born && !!gestation && daysBetween(castratedOn, born) > gestation + SIRING_SLACK_DAYS
  );
}

function parentProblem(ranch: Ranch, child: Child, link: 'damId' | 'sireId', id?: Id): string | undefined {
  const parent = ranch.animal(child[link]);
  if (!parent) return undefined;
  const name = callName(parent);
  const is = parent.sex ? `is recorded as ${classWord(parent).toLowerCase()}` : 'has no sex on record';
  if (link === 'damId' && !isFemale(parent)) return `A dam must be female, and ${name} ${is}.`;
  if (link === 'sireId' && !canBeSire(parent)) return `A sire must be an uncut male, and ${name} ${is}.`;
  if (link === 'sireId' && wasCutTooEarly(parent, child))
    return `${name} was castrated too long before this birth.`;
  if (parent.species !== child.species && parent.species !== 'other' && child.species !== 'other') {
    return `${name} is of another species.`;
  }
  if (id && descendsFrom(ranch, parent, id)) return 'An animal can’t be its own ancestor.';
  if (isTooYoungFor(parent.record, child)) return `${name} is too young: born ${bornWhen(parent.record)}.`;
  return undefined;
}

/** `id` is the child's own, when it is on record already. A parent that is not on record yet passes. */
export function parentProblems(ranch: Ranch, child: Child, id?: Id): Problems {
  const problems: Problems = {};
  for (const link of ['damId', 'sireId'] as const) {
    const problem = parentProblem(ranch, child, link, id);
    if (problem) problems[link] = problem;
  }
  return problems;
}
