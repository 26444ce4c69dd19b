import type { ReactNode } from 'react';

import { EmptyState, Waiting } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Chute } from '@/src/ranch/chute/entry';
import { WORKING_GONE, workingOf } from '@/src/ranch/chute/workings';
import type { Id } from '@/src/records/ids';

import { StackPage } from '../shared/StackPage';

/** Draws a working's page once every record is read, since who was worked and who is on hold depend on them. */
export function WithWorking({ id, children }: { id: Id; children(chute: Chute): ReactNode }): ReactNode {
  const ranch = useRanch();
  const working = ranch.loaded ? workingOf(ranch, id) : undefined;
  if (working) return children({ ranch, working });
  return (
    <StackPage title="Chute">
      {ranch.loaded ? (
        <EmptyState icon="gate" title={WORKING_GONE} />
      ) : (
        <Waiting label="Reading the records" />
      )}
    </StackPage>
  );
}
