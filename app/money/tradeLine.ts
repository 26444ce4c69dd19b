import type { ComponentProps } from 'react';

import type { ListLine } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { tradeTitle, type Trade } from '@/src/ranch/money/trades';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import type { Navigator } from '../navigation/routes';

export function tradeLine(ranch: Ranch, trade: Trade, navigator: Navigator): ComponentProps<typeof ListLine> {
  const { id, kind, date, counterparty } = trade;
  return {
    icon: kind === 'sale' ? 'cash-plus' : 'cash-minus',
    title: tradeTitle(ranch, trade),
    detail: dotted(formatNearDay(date, ranch.today), counterparty),
    onPress: () => navigator.push('TradeForm', { id, kind }),
  };
}
