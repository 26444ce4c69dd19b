import { useState, type ReactNode } from 'react';

import { useRanch } from '@/src/hooks/useRanch';
import { refuse, type Outcome, type Ranch } from '@/src/ranch/core';
import { settle } from '@/src/ranch/money/price';
import { saveTrade, voidTrade } from '@/src/ranch/money/saveTrade';
import { recentParties } from '@/src/ranch/money/trades';
import { returningFrom } from '@/src/ranch/money/tradeWrites';
import { TRADE_WORDS } from '@/src/ranch/money/words';
import type { Id } from '@/src/records/ids';
import { dotted } from '@/src/records/text';

import type { ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { NewTagsField } from '../shared/NewTagsField';
import { useRecordForm } from '../shared/useRecordForm';
import { TradeAnimals } from './TradeAnimals';
import { TradeTerms } from './TradeTerms';
import { startingTrade, tradeInput, type TradeValues } from './tradeValues';

function saveValues(ranch: Ranch, values: TradeValues): Outcome {
  // `averageWeight` is not stored, so `saveTrade` cannot validate it.
  if (Number.isNaN(ranch.measures.weight.parse(values.averageWeight))) {
    return refuse({ averageWeight: 'Enter a number.' });
  }
  return saveTrade(ranch, tradeInput(ranch, values));
}

export function TradeFormScreen({ route }: ScreenProps<'TradeForm'>): ReactNode {
  const ranch = useRanch();
  const form = useRecordForm(() => startingTrade(ranch, route.params));
  const { id, kind } = form.state.values;
  const words = TRADE_WORDS[kind];
  const [needsNewTags, setNeedsNewTags] = useState(false);

  function voidIt(current: Ranch, id: Id): Outcome {
    const outcome = voidTrade(current, { id, newTags: form.state.values.newTags });
    if (!outcome.ok && outcome.problems.newTags) setNeedsNewTags(true);
    return outcome;
  }

  if (id && needsNewTags) {
    return (
      <FormPage
        form={form}
        title="Void sale"
        saveLabel="Retag and void the sale"
        action={(current) => voidIt(current, id)}
      >
        <form.AppField name="newTags">
          {() => <NewTagsField ranch={ranch} returning={returningFrom(ranch, id, [])} />}
        </form.AppField>
      </FormPage>
    );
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
      action={saveValues}
      deletion={id ? { label: `Void ${kind}`, action: (current) => voidIt(current, id) } : undefined}
    >
      <TradeAnimals form={form} ranch={ranch} wholeGroupId={route.params.wholeGroupId} />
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
