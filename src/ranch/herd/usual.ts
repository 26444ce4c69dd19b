import type { Species } from '@/src/records/schemas/herd';

import { groupBy, memoOn, type Ranch } from '../core';
import type { Animal } from './animal';
import { animalsWith } from './counts';

/** The values that a list of animals has, the commonest first. */
function commonest<Value>(
  valueOf: (animal: Animal) => Value | undefined,
): (animals: readonly Animal[]) => Value[] {
  return memoOn((animals) =>
    [...groupBy(animals, valueOf)]
      .sort(([, some], [, others]) => others.length - some.length)
      .flatMap(([value]) => (value ? [value] : [])),
  );
}

const species = commonest((animal) => animal.species);
const breeds = commonest(({ record }) => record.breed);
const colors = commonest(({ record }) => record.color);
const reasons = commonest(({ statusShifts }) => statusShifts.at(-1)?.event.reason);

const COMMON_REASONS = {
  dead: [
    'Pneumonia',
    'Scours',
    'Predator',
    'Unknown',
    'Bloat',
    'Giving birth',
    'Injury',
    'Weather',
    'Old age',
  ],
  culled: ['Open', 'Age', 'Udder', 'Feet', 'Disposition', 'Eyes', 'Poor mother', 'Prolapse'],
};

export const usualSpecies = (ranch: Ranch): Species =>
  species(animalsWith(ranch, 'active'))[0] ?? species(ranch.animals())[0] ?? 'cattle';
export const usualBreeds = (ranch: Ranch): string[] => breeds(animalsWith(ranch, 'active'));
export const usualColors = (ranch: Ranch): string[] => colors(animalsWith(ranch, 'active'));

/** Causes of death or reasons for culling: this ranch's own first. */
export function usualReasons(ranch: Ranch, status: keyof typeof COMMON_REASONS): string[] {
  return [...new Set([...reasons(animalsWith(ranch, status)), ...COMMON_REASONS[status]])];
}
