import type { Ranch } from '@/src/ranch/core';

import type { AttentionItem } from '../shared/attention';

/** Everything that needs attention, alerts first. */
export function useAttention(ranch: Ranch): AttentionItem[] {
  const items: AttentionItem[] = [];
  return [...items.filter((item) => item.alert), ...items.filter((item) => !item.alert)];
}
