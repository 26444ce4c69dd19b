import type { Species } from '@/src/records/schemas/herd';

import { groupBy, memoOn, type Ranch } from '../core';
import type { Animal } from './animal';
import { animalsWith } from './counts';

function commonest<Name extends 'species' | 'breed' | 'color'>(
  name: Name,
): (ranch: Ranch) => NonNullable<Animal['record'][Name]>[] {
  const ranked = memoOn((animals: readonly Animal[]) =>
    [...groupBy(animals, ({ record }) => record[name])]
      .sort(([, some], [, others]) => others.length - some.length)
      .flatMap(([value]) => (value ? [value] : [])),
  );
  return (ranch) => ranked(animalsWith(ranch, 'active'));
}

/** Those of the active herd, the commonest first. */
export const usualBreeds = commonest('breed');
export const usualColors = commonest('color');
const speciesKept = commonest('species');

export function usualSpecies(ranch: Ranch): Species {
  return speciesKept(ranch)[0] ?? 'cattle';
}
