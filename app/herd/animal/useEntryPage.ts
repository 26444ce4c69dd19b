import { useNavigator } from '@/app/navigation/routes';
import type { Ranch } from '@/src/ranch/core';
import { LOGGED_TYPES } from '@/src/ranch/health/eventTypes';
import type { Animal } from '@/src/ranch/herd/animal';
import type { Entry } from '@/src/ranch/herd/timeline';
import { tradesOf } from '@/src/ranch/money/trades';

/** Opens an entry that has a page of its own. Returns whether it had one. */
export function useEntryPage(ranch: Ranch, animal: Animal): (entry: Entry) => boolean {
  const navigator = useNavigator();
  return (entry) => {
    const { source, record } = entry;
    const { id } = record;
    const trade =
      source === 'arrival'
        ? tradesOf(ranch, animal, 'purchase')[0]
        : ranch.get('transactions', 'transactionId' in record ? record.transactionId : undefined);
    if (trade && ranch.role === 'owner') navigator.navigate('TradeForm', { id: trade.id, kind: trade.kind });
    else if (source === 'expense') navigator.navigate('ExpenseForm', { id });
    else if (source === 'photo') navigator.navigate('Photo', { id });
    else if (source === 'calving') navigator.push('Animal', { id });
    else if (source === 'event' && (LOGGED_TYPES.includes(record.type) || record.type === 'dismissal')) {
      navigator.push('Event', { id });
    } else return false;
    return true;
  };
}
