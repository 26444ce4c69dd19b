import type { ReactNode } from 'react';

import { useRanch } from '@/src/hooks/useRanch';

import { TabPage } from '../shared/TabPage';
import { HeadCount } from './HeadCount';
import { NeedsAttention } from './NeedsAttention';

export function HomeScreen(): ReactNode {
  const ranch = useRanch();
  return (
    <TabPage title={ranch.settings.name}>
      <HeadCount ranch={ranch} />
      <NeedsAttention ranch={ranch} />
    </TabPage>
  );
}
