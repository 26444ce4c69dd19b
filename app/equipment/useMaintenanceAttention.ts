import type { Ranch } from '@/src/ranch/core';
import { formatRemaining } from '@/src/ranch/equipment/labels';
import { findSchedules } from '@/src/ranch/equipment/status';
import { dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import type { AttentionItem } from '../shared/attention';

export function useMaintenanceAttention(ranch: Ranch): AttentionItem[] {
  const navigator = useNavigator();
  if (!ranch.loaded) return [];
  return findSchedules(ranch, 'due').map((status) => ({
    key: `maintenance-${status.schedule.id}`,
    icon: 'wrench-outline',
    title: dotted(status.machine.name, status.schedule.task),
    detail: formatRemaining(ranch, status),
    alert: true,
    onPress: () => navigator.navigate('Machine', { id: status.machine.id }),
  }));
}
