import { useSync } from '@/src/hooks/useSync';
import { counted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import type { AttentionItem } from '../shared/attention';

export function useSyncAttention(): AttentionItem[] {
  const navigator = useNavigator();
  const rejected = useSync((status) => status.rejected);
  const isFull = useSync((status) => status.isStorageFailing);
  const { synced, unsent } = useSync((status) => status.unreadable);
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
