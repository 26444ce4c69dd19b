import { daysBetween, type Day } from '@/src/records/days';

import type { Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { childrenBy, LONGEST_NURSING_DAYS } from '../herd/family';

/** Requires a dam and a birth date on record, since a bulk-added heifer's birth date is only an estimate. */
export function isUnweanedCalf(animal: Animal, date: Day): boolean {
  const { weanedOn, firstCalvedOn, fosterDamId, species, record } = animal;
  if (!record.birthDate || !(record.damId ?? fosterDamId)) return false;
  if ((weanedOn && weanedOn <= date) || firstCalvedOn !== undefined) return false;
  return daysBetween(record.birthDate, date) <= LONGEST_NURSING_DAYS[species];
}

/** Older than twice the longest nursing period: 22 months for cattle. False without a birth date. */
export function isAdult({ species, record }: Animal, date: Day): boolean {
  return !!record.birthDate && daysBetween(record.birthDate, date) > 2 * LONGEST_NURSING_DAYS[species];
}

/** A cow or a working sire that has no birth date, and so no age for `isAdult` to test. */
export function isUndatedAdult(ranch: Ranch, animal: Animal): boolean {
  if (animal.record.birthDate) return false;
  if (animal.sex !== 'male') return animal.sex === 'female';
  return (
    ranch.events(animal).some(({ type }) => type === 'bullIn') ||
    childrenBy(ranch, animal, 'sireId').length > 0
  );
}
