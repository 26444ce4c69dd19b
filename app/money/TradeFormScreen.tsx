import { useState, type ReactNode } from 'react';

import { useRanch } from '@/src/hooks/useRanch';
import type { Outcome, Ranch } from '@/src/ranch/core';
import { settle } from '@/src/ranch/money/price';
import { saveTrade, voidTrade } from '@/src/ranch/money/saveTrade';
import { recentParties } from '@/src/ranch/money/trades';
import { TRADE_WORDS } from '@/src/ranch/money/words';
import { dotted } from '@/src/records/text';

import type { ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { useRecordForm } from '../shared/useRecordForm';
import { TradeAnimals } from './TradeAnimals';
import { TradeTerms } from './TradeTerms';
import { startingTrade, tradeInput, type TradeValues } from './tradeValues';

export function TradeFormScreen({ route }: ScreenProps<'TradeForm'>): ReactNode {
  const ranch = useRanch();
  const form = useRecordForm(() => startingTrade(ranch, route.params));
  const { id, kind } = form.state.values;
  const words = TRADE_WORDS[kind];
  const [isVoiding, setVoiding] = useState(false);

  function voidIt(current: Ranch, id: string): Outcome {
    setVoiding(true);
    return voidTrade(current, { id, newTags: form.state.values.newTags });
  }

  // The button stays above the keyboard, so the net is in view while the price is typed.
  function saveLabel(values: TradeValues): string {
    const net = settle(tradeInput(ranch, values))?.net;
    return dotted(`Save ${kind}`, net !== undefined && ranch.measures.money.format(net));
  }

  return (
    <FormPage
      form={form}
      title={id ? `Edit ${kind}` : words.one}
      saveLabel={saveLabel}
      action={(current, values) => saveTrade(current, tradeInput(current, values))}
      deletion={id ? { label: `Void ${kind}`, action: (current) => voidIt(current, id) } : undefined}
    >
      <TradeAnimals form={form} ranch={ranch} isVoiding={isVoiding} />
      <form.Text
        name="counterparty"
        label={words.party}
        autoCapitalize="words"
        suggestions={recentParties(ranch, kind)}
      />
      <TradeTerms form={form} ranch={ranch} />
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}
