import { daysBetween, wholeMonthsBetween, yearOf, type Day } from '@/src/records/days';
import type { Sex, Species, Status } from '@/src/records/schemas/herd';
import { formatTruncatedList } from '@/src/records/text';

import type { Animal } from './animal';

export const SPECIES_WORDS: Record<
  Species,
  Record<Sex | 'species' | 'one' | 'young' | 'youngPlural', string>
> = {
  cattle: {
    species: 'Cattle',
    one: 'Animal',
    young: 'Calf',
    youngPlural: 'Calves',
    female: 'Cow',
    heifer: 'Heifer',
    male: 'Bull',
    steer: 'Steer',
  },
  sheep: {
    species: 'Sheep',
    one: 'Sheep',
    young: 'Lamb',
    youngPlural: 'Lambs',
    female: 'Ewe',
    heifer: 'Ewe lamb',
    male: 'Ram',
    steer: 'Wether',
  },
  goat: {
    species: 'Goat',
    one: 'Goat',
    young: 'Kid',
    youngPlural: 'Kids',
    female: 'Doe',
    heifer: 'Doeling',
    male: 'Buck',
    steer: 'Wether',
  },
  horse: {
    species: 'Horse',
    one: 'Horse',
    young: 'Foal',
    youngPlural: 'Foals',
    female: 'Mare',
    heifer: 'Filly',
    male: 'Stallion',
    steer: 'Gelding',
  },
  pig: {
    species: 'Pig',
    one: 'Pig',
    young: 'Piglet',
    youngPlural: 'Piglets',
    female: 'Sow',
    heifer: 'Gilt',
    male: 'Boar',
    steer: 'Barrow',
  },
  other: {
    species: 'Other',
    one: 'Animal',
    young: 'Young',
    youngPlural: 'Young',
    female: 'Female',
    heifer: 'Young female',
    male: 'Male',
    steer: 'Castrated male',
  },
};

export const ORIGIN_LABELS = { born: 'Born here', purchased: 'Purchased' };

export const STATUS_WORDS: Record<Status, string> = {
  active: 'Active',
  sold: 'Sold',
  dead: 'Dead',
  culled: 'Culled',
  missing: 'Missing',
  reference: 'Reference',
};

/** "Cow", "Steer", "Ewe". */
export function classWord({ species, sex }: { species: Species; sex?: Sex }): string {
  return SPECIES_WORDS[species][sex ?? 'one'];
}

/** The shortest way to name it: its tag, or else its name or ID. */
export function callName(animal: Animal): string {
  return animal.tag ?? animal.name ?? animal.externalId ?? 'No tag';
}

/** "41 Juniper". */
export function fullName(animal: Animal): string {
  return animal.tag && animal.name ? `${animal.tag} ${animal.name}` : callName(animal);
}

/** For the label of a save: "641" for one animal, "84 head" for more. */
export function headLabel(animals: readonly Animal[]): string {
  const [only] = animals;
  return only && animals.length === 1 ? callName(only) : `${animals.length} head`;
}

/** "41, 52, 60 and 3 more". */
export function nameList(animals: readonly Animal[], maxCount = 6): string {
  return formatTruncatedList(animals, maxCount, callName);
}

/** "12 d", "7 mo" or "6 yr", after a tilde when the birth date is not exact. */
export function ageLabel({ record: { birthDate, birthAccuracy } }: Animal, on: Day): string | undefined {
  if (!birthDate || birthDate > on) return undefined;
  if (birthAccuracy === 'year') {
    const years = yearOf(on) - yearOf(birthDate);
    return years > 0 ? `~${years} yr` : 'Under 1 yr';
  }
  const about = birthAccuracy ? '~' : '';
  const months = wholeMonthsBetween(birthDate, on);
  if (months < 2) return `${about}${daysBetween(birthDate, on)} d`;
  return months < 24 ? `${about}${months} mo` : `${about}${Math.floor(months / 12)} yr`;
}

/** Its age, or for one that is gone, its birth year, which tells apart the animals that wore one tag. */
export function ageOrYear(animal: Animal, today: Day): string | undefined {
  const { status, record } = animal;
  if (status === 'active' || status === 'missing') return ageLabel(animal, today);
  return record.birthDate && `born ${yearOf(record.birthDate)}`;
}
