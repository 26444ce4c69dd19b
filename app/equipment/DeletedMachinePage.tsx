import type { ReactNode } from 'react';

import { EmptyState } from '@/components';

import { StackPage } from '../shared/StackPage';

export function DeletedMachinePage(): ReactNode {
  return (
    <StackPage>
      <EmptyState icon="tractor" title="This machine was deleted" />
    </StackPage>
  );
}
