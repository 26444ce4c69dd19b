import type { ReactNode } from 'react';

import { useRanch } from '@/src/hooks/useRanch';
import { useIsDownloading } from '@/src/hooks/useSync';

import { DueSoon } from '../health/DueSoon';
import { HomeSearch } from '../herd/HomeSearch';
import { TabPage } from '../shared/TabPage';
import { DownloadProgress } from '../sync/DownloadProgress';
import { RecentRain } from '../weather/RecentRain';
import { FirstStep } from './FirstStep';
import { HeadCount } from './HeadCount';
import { NeedsAttention } from './NeedsAttention';

export function HomeScreen(): ReactNode {
  const ranch = useRanch();
  // Animals are downloaded before their sales and deaths, so a partial count is too high.
  const isAwaitingDownload = useIsDownloading() && !ranch.loaded;
  return (
    <TabPage title={ranch.settings.name}>
      <HomeSearch ranch={ranch}>
        <DownloadProgress />
        {!isAwaitingDownload && <HeadCount ranch={ranch} />}
        <FirstStep ranch={ranch} />
        <NeedsAttention ranch={ranch} />
        <DueSoon ranch={ranch} />
        <RecentRain ranch={ranch} />
      </HomeSearch>
    </TabPage>
  );
}
