import { useNavigator } from '@/app/navigation/routes';
import type { AttentionItem } from '@/app/shared/attention';
import type { Ranch } from '@/src/ranch/core';

import { useClashes } from './useClashes';

const MOST_ON_HOME = 2;

/** A line for each tag or EID that active animals share. */
export function useClashLines(ranch: Ranch): AttentionItem[] {
  const navigator = useNavigator();
  return useClashes(ranch).map(({ over, animals }) => ({
    key: over,
    icon: 'tag-multiple-outline',
    title: `${animals.length} animals have ${over}`,
    detail: ranch.role === 'owner' ? 'Retag one, or merge them' : 'Retag one, or ask the owner to merge them',
    onPress: () => navigator.navigate('Duplicate', { animalIds: animals.map(({ id }) => id) }),
  }));
}

export function useDuplicateAttention(ranch: Ranch): AttentionItem[] {
  const navigator = useNavigator();
  const lines = useClashLines(ranch);
  if (lines.length <= MOST_ON_HOME) return lines;
  return [
    {
      key: 'duplicates',
      icon: 'tag-multiple-outline',
      title: `${lines.length} duplicate tags`,
      detail: 'Each is on more than one animal',
      onPress: () => navigator.navigate('Duplicates'),
    },
  ];
}
