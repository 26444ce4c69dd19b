import type { ReactNode } from 'react';

import { EmptyState, RecyclingList, Text } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { useSync } from '@/src/hooks/useSync';

import { StackPage } from '../shared/StackPage';
import { DisputeCard } from './DisputeCard';

export function DisputesScreen(): ReactNode {
  const ranch = useRanch();
  const disputes = useSync((status) => status.disputes);
  return (
    <StackPage title="Your call" scroll={disputes.length === 0}>
      {disputes.length === 0 ? (
        <EmptyState icon="check" title="All settled" message="No record is waiting for your decision." />
      ) : (
        <RecyclingList
          data={disputes}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Text tone="muted">
              Two people’s entries disagree. Until you decide, nothing is lost and the longer withdrawal
              holds.
            </Text>
          }
          renderItem={({ item }) => <DisputeCard ranch={ranch} dispute={item} />}
        />
      )}
    </StackPage>
  );
}
