import type { Ranch } from '@/src/ranch/core';

import type { AttentionItem } from '../shared/attention';

export function useMaintenanceAttention(_: Ranch): AttentionItem[] {
  return [];
}
