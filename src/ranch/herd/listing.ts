import type { Id } from '@/src/records/ids';
import type { Sex, Species, Status } from '@/src/records/schemas/herd';

import { pregnancyOf } from '../breeding/pregnancy';
import type { Ranch } from '../core';
import { holdOn } from '../health/withdrawal';
import type { Animal } from './animal';
import { isYoungStock } from './family';
import { lastWeight } from './weights';

const FLAGS = {
  hold: (ranch, animal) => holdOn(ranch, animal) !== undefined,
  bred: (ranch, animal) => pregnancyOf(ranch, animal)?.state === 'bred',
  open: (ranch, animal) => pregnancyOf(ranch, animal)?.state === 'open',
  toCull: (_, animal) => animal.toCull,
  young: isYoungStock,
} satisfies Record<string, (ranch: Ranch, animal: Animal) => boolean>;
export type Flag = keyof typeof FLAGS;

/** As a filter's group: the animals that are in none. No id can be spelled this way. */
export const NO_GROUP = '(none)';

/** Blank lets everything through. */
export interface HerdFilter {
  status: Status | '';
  groupId: Id;
  sex: Sex | '';
  species: Species | '';
  flag: Flag | '';
}

export const EVERY_ANIMAL: HerdFilter = { status: '', groupId: '', sex: '', species: '', flag: '' };
export const ACTIVE_ANIMALS: HerdFilter = { ...EVERY_ANIMAL, status: 'active' };

function passes(ranch: Ranch, animal: Animal, { status, groupId, sex, species, flag }: HerdFilter): boolean {
  return (
    (!status || animal.status === status) &&
    (!groupId || (animal.groupId ?? NO_GROUP) === groupId) &&
    (!sex || animal.sex === sex) &&
    (!species || animal.species === species) &&
    (!flag || FLAGS[flag](ranch, animal))
  );
}

/** Both sides are kept, so that a search can say when the filter hides a match. */
export function filterHerd(
  ranch: Ranch,
  animals: readonly Animal[],
  filter: HerdFilter,
): { shown: Animal[]; hidden: Animal[] } {
  const shown: Animal[] = [];
  const hidden: Animal[] = [];
  for (const animal of animals) (passes(ranch, animal, filter) ? shown : hidden).push(animal);
  return { shown, hidden };
}

const bornAt = ({ record }: Animal): number => Date.parse(record.birthDate ?? '');
const kilograms = (ranch: Ranch, animal: Animal): number => lastWeight(ranch, animal)?.weightKg ?? NaN;

const SORT_KEYS = {
  youngest: (_, animal) => -bornAt(animal),
  oldest: (_, animal) => bornAt(animal),
  heaviest: (ranch, animal) => -kilograms(ranch, animal),
  lightest: kilograms,
} satisfies Record<string, (ranch: Ranch, animal: Animal) => number>;

/** Blank is by tag. */
export type HerdOrder = keyof typeof SORT_KEYS | '';

/** Takes animals in tag order, which settles ties. Those whose age or weight is not known come last. */
export function sortHerd(ranch: Ranch, animals: readonly Animal[], order: HerdOrder): readonly Animal[] {
  if (!order) return animals;
  const keyed = animals.map((animal) => {
    const key = SORT_KEYS[order](ranch, animal);
    return { animal, key: Number.isNaN(key) ? Number.MAX_SAFE_INTEGER : key };
  });
  return keyed.sort((a, b) => a.key - b.key).map(({ animal }) => animal);
}
