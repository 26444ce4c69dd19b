import { useSync } from '@/src/hooks/useSync';
import type { Ranch } from '@/src/ranch/core';
import { describeDispute } from '@/src/ranch/disputes/disputes';
import { counted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import type { AttentionItem } from '../shared/attention';

export function useSyncAttention(ranch: Ranch): AttentionItem[] {
  const navigator = useNavigator();
  const rejected = useSync((status) => status.rejected);
  const isFull = useSync((status) => status.isStorageFailing);
  const { synced, unsent } = useSync((status) => status.unreadable);
  const disputes = useSync((status) => status.disputes);
  const dispute =
    ranch.role === 'owner' && ranch.loaded && disputes[0] && describeDispute(ranch, disputes[0]);
  const onPress = (): void => navigator.navigate('Sync');
  const items: (AttentionItem | false)[] = [
    rejected > 0 && {
      key: 'rejected',
      icon: 'cloud-alert-outline',
      title: `${counted(rejected, 'record')} rejected`,
      detail: 'On this phone only. Retry or discard.',
      alert: true,
      onPress,
    },
    !!dispute && {
      key: 'disputes',
      icon: 'scale-balance',
      title: disputes.length === 1 ? dispute.title : `${disputes.length} records to decide on`,
      detail: disputes.length === 1 ? dispute.summary : 'Changed or deleted on two phones at once',
      onPress: () => navigator.navigate('Disputes'),
    },
    isFull && {
      key: 'full',
      icon: 'cellphone-remove',
      title: 'This phone is out of room',
      detail: 'Free up some space to keep saving',
      alert: true,
      onPress,
    },
    synced + unsent > 0 && {
      key: 'unreadable',
      icon: 'file-alert-outline',
      title: 'Some stored records couldn’t be read',
      detail: unsent > 0 ? 'Check your latest entries' : 'The server sends them again',
      alert: unsent > 0,
      onPress,
    },
  ];
  return items.filter((item) => !!item);
}
