import type { ReactNode } from 'react';

import { StackPage } from '@/app/shared/StackPage';
import { useSave } from '@/app/shared/useSave';
import { ActionButton, EmptyState, ListLine, RecyclingList } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { findClashes, mergeAnimals, mergeObstacle } from '@/src/ranch/herd/duplicates';

import { useClashLines } from './useDuplicateAttention';

/** For when two people added the same run of tags. */
export function DuplicatesScreen(): ReactNode {
  const ranch = useRanch();
  const save = useSave();
  const lines = useClashLines(ranch);
  const sets = findClashes(ranch)
    .filter(({ animals }) => !mergeObstacle(ranch, animals))
    .map(({ animals }) => animals.map(({ id }) => id));
  return (
    <StackPage
      title="Duplicate tags"
      scroll={false}
      footer={
        ranch.role === 'owner' &&
        sets.length > 1 && (
          <ActionButton
            label={`Merge ${sets.length} pairs`}
            onPress={() => save((now) => mergeAnimals(now, { sets }))}
          />
        )
      }
    >
      <RecyclingList
        data={lines}
        keyExtractor={({ key }) => key}
        renderItem={({ item: { key, ...line } }) => <ListLine chevron {...line} />}
        ListEmptyComponent={<EmptyState icon="check" title="No duplicates left" />}
      />
    </StackPage>
  );
}
