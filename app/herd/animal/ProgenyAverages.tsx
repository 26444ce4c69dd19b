import type { ReactNode } from 'react';

import { ResultsBox } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { calculateProgenyAverages } from '@/src/ranch/herd/progeny';

export function ProgenyAverages({
  ranch,
  offspring,
}: {
  ranch: Ranch;
  offspring: readonly Animal[];
}): ReactNode {
  const { birthKg, weaningKg, adjustedWeaningKg } = calculateProgenyAverages(ranch, offspring);
  const averagesKg = {
    'Average birth weight': birthKg,
    'Average weaning weight': weaningKg,
    'Average 205-day weight': adjustedWeaningKg,
  };
  return (
    <ResultsBox
      lines={Object.entries(averagesKg).map(
        ([label, weightKg]) =>
          weightKg !== undefined && { label, value: ranch.measures.weight.format(weightKg) },
      )}
    />
  );
}
