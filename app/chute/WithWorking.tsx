import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Chute } from '@/src/ranch/chute/entry';
import { WORKING_GONE, workingOf } from '@/src/ranch/chute/workings';
import type { Id } from '@/src/records/ids';

import { StackPage } from '../shared/StackPage';

/** Renders `children` with the working `id`, or an empty state if it was deleted. */
export function WithWorking({ id, children }: { id: Id; children(chute: Chute): ReactNode }): ReactNode {
  const ranch = useRanch();
  const working = workingOf(ranch, id);
  if (working) return children({ ranch, working });
  return (
    <StackPage title="Chute">
      <EmptyState icon="gate" title={WORKING_GONE} />
    </StackPage>
  );
}
