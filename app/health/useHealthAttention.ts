import type { Ranch } from '@/src/ranch/core';
import { herdOnHold } from '@/src/ranch/health/withdrawal';
import { findLatestDay, formatDay } from '@/src/records/days';

import { useNavigator } from '../navigation/routes';
import type { AttentionItem } from '../shared/attention';

export function useHealthAttention(ranch: Ranch): AttentionItem[] {
  const navigator = useNavigator();
  const held = ranch.loaded ? herdOnHold(ranch) : [];
  const clearDays = held.flatMap(({ hold }) => hold.clearOn ?? []);
  const unrecorded = held.filter(({ hold }) => hold.unrecorded.length > 0).length;
  const items: AttentionItem[] = [];
  const lastClearDay = findLatestDay(clearDays);
  if (lastClearDay) {
    items.push({
      key: 'withdrawal',
      icon: 'timer-sand',
      title: `${clearDays.length} head in withdrawal`,
      detail:
        clearDays.length === 1
          ? `Clears ${formatDay(lastClearDay, ranch.today)}`
          : `Last one clears ${formatDay(lastClearDay, ranch.today)}`,
      alert: true,
      onPress: () => navigator.navigate('Tabs', { screen: 'Herd', params: { flag: 'hold' } }),
    });
  }
  if (unrecorded > 0) {
    items.push({
      key: 'withdrawal-unrecorded',
      icon: 'help-circle-outline',
      title: 'Withdrawal not recorded',
      detail: `${unrecorded} head · fill in the days`,
      alert: true,
      onPress: () => navigator.navigate('WithdrawalForm', {}),
    });
  }
  return items;
}
