import { mean } from '@/src/records/numbers';

import { adjustedWeaningWeight, birthWeightOf, weaningWeightOf } from '../breeding/growth';
import type { Ranch } from '../core';
import type { Animal } from './animal';

export type ProgenyWeights = Record<'birthKg' | 'weaningKg' | 'adjustedWeaningKg', number | undefined>;

/** Each mean covers only the offspring that have that weight, and is undefined when none has. */
export function calculateProgenyAverages(ranch: Ranch, offspring: readonly Animal[]): ProgenyWeights {
  return {
    birthKg: mean(offspring.flatMap((calf) => birthWeightOf(ranch, calf)?.weightKg ?? [])),
    weaningKg: mean(offspring.flatMap((calf) => weaningWeightOf(ranch, calf)?.weightKg ?? [])),
    adjustedWeaningKg: mean(offspring.flatMap((calf) => adjustedWeaningWeight(ranch, calf)?.weightKg ?? [])),
  };
}
