import { useState, type ReactNode } from 'react';

import { ActionButton, EmptyState, FigureTile, Inline, MenuChip } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { inOrder } from '@/src/ranch/core';
import type { TradeKind } from '@/src/ranch/money/trades';
import { TRADE_WORDS } from '@/src/ranch/money/words';
import { isWithin } from '@/src/records/days';
import { sum } from '@/src/records/numbers';

import { useNavigator } from '../navigation/routes';
import { RangeChip, useRange } from '../shared/RangeChip';
import { StackPage } from '../shared/StackPage';
import { Ledger } from './Ledger';
import { tradeLine } from './tradeLine';

const KINDS = ['sale', 'purchase'] as const;
const KIND_OPTIONS = [
  { value: '' as const, label: 'Sales and purchases' },
  ...KINDS.map((value) => ({ value, label: TRADE_WORDS[value].many })),
];

export function TradesScreen(): ReactNode {
  const ranch = useRanch();
  const navigator = useNavigator();
  const { money, number } = ranch.measures;
  const dates = useRange(ranch.today);
  const [shownKind, setShownKind] = useState<TradeKind | ''>('');
  const all = inOrder(ranch.all('transactions'));
  const trades = all.filter(({ date }) => isWithin(date, dates.range)).reverse();

  return (
    <StackPage
      hasInputs={false}
      title="Sales and purchases"
      scroll={false}
      footer={
        <Inline>
          {KINDS.map((kind) => (
            <ActionButton
              key={kind}
              icon="plus"
              look={kind === 'sale' ? 'solid' : 'outline'}
              label={TRADE_WORDS[kind].one}
              onPress={() => navigator.navigate('TradeForm', { kind })}
            />
          ))}
        </Inline>
      }
    >
      <Ledger
        money={money}
        filters={
          <>
            <RangeChip {...dates} />
            <MenuChip label="Kind" options={KIND_OPTIONS} value={shownKind} onChange={setShownKind} />
          </>
        }
        figures={KINDS.map((kind) => {
          const some = trades.filter((trade) => trade.kind === kind);
          return (
            <FigureTile
              key={kind}
              label={TRADE_WORDS[kind].many}
              value={money.format(sum(some.map(({ amount }) => amount)))}
              detail={`${number.figure(sum(some.map(({ head }) => head)))} head`}
            />
          );
        })}
        entries={trades.filter(({ kind }) => !shownKind || kind === shownKind)}
        describe={(trade) => tradeLine(ranch, trade, navigator)}
        empty={
          <EmptyState
            icon="cash-multiple"
            title={all.length > 0 ? 'None in these dates' : 'No sales or purchases yet'}
            message={
              all.length > 0
                ? 'Choose other dates to see more.'
                : 'Record one below. A sale marks its animals sold.'
            }
          />
        }
      />
    </StackPage>
  );
}
