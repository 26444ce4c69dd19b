import type { Ranch } from '@/src/ranch/core';

import { useChuteAttention } from '../chute/useChuteAttention';
import { useMaintenanceAttention } from '../equipment/useMaintenanceAttention';
import { useHealthAttention } from '../health/useHealthAttention';
import { useDuplicateAttention } from '../herd/duplicates/useDuplicateAttention';
import { useMoneyAttention } from '../money/useMoneyAttention';
import type { AttentionItem } from '../shared/attention';
import { useSyncAttention } from '../sync/useSyncAttention';

/** Everything that needs attention, alerts first. */
export function useAttention(ranch: Ranch): AttentionItem[] {
  const items: AttentionItem[] = [
    ...useSyncAttention(ranch),
    ...useChuteAttention(ranch),
    ...useHealthAttention(ranch),
    ...useMaintenanceAttention(ranch),
    ...useDuplicateAttention(ranch),
    ...useMoneyAttention(ranch),
  ];
  return [...items.filter((item) => item.alert), ...items.filter((item) => !item.alert)];
}
