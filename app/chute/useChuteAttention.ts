import { unfinishedWorkings } from '@/src/ranch/chute/workings';
import type { Ranch } from '@/src/ranch/core';

import { useNavigator } from '../navigation/routes';
import type { AttentionItem } from '../shared/attention';
import { describeProgress } from './words';

const MOST_SHOWN = 3;

export function useChuteAttention(ranch: Ranch): AttentionItem[] {
  const navigator = useNavigator();
  return unfinishedWorkings(ranch)
    .slice(0, MOST_SHOWN)
    .map((working) => ({
      key: working.id,
      icon: 'gate',
      title: `Resume ${working.name}`,
      detail: describeProgress(ranch, working),
      onPress: () => navigator.navigate('Chute', { id: working.id }),
    }));
}
