import type { Ranch } from '@/src/ranch/core';
import { headLabel, nameList } from '@/src/ranch/herd/words';
import {
  doubleSales,
  findSalesOfDeadAnimals,
  salesInWithdrawal,
  unpricedLots,
} from '@/src/ranch/money/looseEnds';
import type { Trade } from '@/src/ranch/money/trades';
import { formatDay } from '@/src/records/days';
import { LIMITS } from '@/src/records/limits';
import { dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';
import type { AttentionItem } from '../shared/attention';

/** More come into view as these are priced. */
const MOST_LOTS = 3;

export function useMoneyAttention(ranch: Ranch): AttentionItem[] {
  const navigator = useNavigator();
  if (ranch.role !== 'owner' || !ranch.loaded) return [];
  const open = ({ id, kind }: Trade): void => navigator.navigate('TradeForm', { id, kind });
  return [
    ...doubleSales(ranch).map(({ sale, animals }): AttentionItem => ({
      key: `sold-twice-${sale.id}`,
      icon: 'cash-remove',
      title: `${headLabel(animals)} sold twice`,
      detail: `Edit or void the second sale, of ${formatDay(sale.date, ranch.today)}`,
      alert: true,
      onPress: () => open(sale),
    })),
    ...findSalesOfDeadAnimals(ranch).map(({ sale, animals }): AttentionItem => ({
      key: `sold-dead-${sale.id}`,
      icon: 'cash-remove',
      title: `${headLabel(animals)} died before the sale`,
      detail: `Take ${nameList(animals, 3)} off the sale of ${formatDay(sale.date, ranch.today)}, or delete the death`,
      alert: true,
      onPress: () => open(sale),
    })),
    ...salesInWithdrawal(ranch).map(({ sale, stop }): AttentionItem => ({
      key: `sold-on-hold-${sale.id}`,
      icon: 'timer-sand',
      title: `${headLabel(stop.held.map(({ animal }) => animal))} sold ${stop.held.some(({ hold }) => hold.clearOn) ? 'inside a withdrawal' : 'with withdrawal not recorded'}`,
      detail: dotted(formatDay(sale.date, ranch.today), `Tell ${sale.counterparty ?? 'the buyer'}`),
      alert: true,
      onPress: () => open(sale),
    })),
    ...unpricedLots(ranch)
      .slice(0, MOST_LOTS)
      .map((lot): AttentionItem => {
        const animalIds = lot.slice(0, LIMITS.bulk).map(({ id }) => id);
        const arrival = lot[0]?.enteredOn;
        return {
          key: `price-${animalIds[0]}`,
          icon: 'cash-edit',
          title: `Price needed for ${headLabel(lot)}`,
          detail: dotted(
            arrival ? `Arrived ${formatDay(arrival, ranch.today)}` : 'Purchased',
            lot.length > 1 && nameList(lot, 3),
          ),
          onPress: () => navigator.navigate('TradeForm', { kind: 'purchase', animalIds }),
        };
      }),
  ];
}
