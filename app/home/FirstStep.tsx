import type { ReactNode } from 'react';

import { FeatureButton } from '@/components';
import { useIsDownloading } from '@/src/hooks/useSync';
import type { Ranch } from '@/src/ranch/core';

import { useNavigator } from '../navigation/routes';

/** Leads a ranch with no animals to the ways of adding them. */
export function FirstStep({ ranch }: { ranch: Ranch }): ReactNode {
  const navigator = useNavigator();
  const isDownloading = useIsDownloading();
  if (!ranch.loaded || isDownloading || ranch.animals().length > 0) return null;
  return (
    <FeatureButton
      icon="cow"
      label="Start with your herd"
      detail="One animal, or a whole run of tags"
      onPress={() => navigator.navigate('Tabs', { screen: 'Herd' })}
    />
  );
}
