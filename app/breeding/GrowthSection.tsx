import type { ReactNode } from 'react';

import { ResultsBox, SectionHeading, Text } from '@/components';
import { adjustedWeaningWeight, birthWeightOf, weaningWeightOf } from '@/src/ranch/breeding/growth';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';

/** How an animal grew up to weaning, once it has been weighed at it. */
export function GrowthSection({ ranch, animal }: { ranch: Ranch; animal: Animal }): ReactNode {
  const weaning = weaningWeightOf(ranch, animal);
  if (!weaning) return null;
  const adjusted = adjustedWeaningWeight(ranch, animal);
  const { format } = ranch.measures.weight;
  return (
    <>
      <SectionHeading title="Birth to weaning" />
      <ResultsBox
        lines={[
          { label: 'Birth weight', value: format(birthWeightOf(ranch, animal)?.weightKg) },
          { label: 'Weaning weight', value: format(weaning.weightKg) },
          adjusted && { label: 'Adjusted 205-day weight', value: format(adjusted.weightKg) },
        ]}
      />
      {adjusted?.lacks && (
        <Text variant="caption" tone="muted">
          The 205-day weight needs {adjusted.lacks}.
        </Text>
      )}
    </>
  );
}
