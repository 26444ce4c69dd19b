import type { ReactNode } from 'react';

import { Inline, ResultsBox, useFormValues, type EntryForm } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { averageWeightKg, isByWeight, payWeightKg, settle } from '@/src/ranch/money/price';
import { BASIS_WORDS, TRADE_WORDS } from '@/src/ranch/money/words';
import type { UnitSystem } from '@/src/records/measures';
import type { PriceBasis } from '@/src/records/schemas/money';

import { followingWeight, tradeInput, type TradeValues } from './tradeValues';

const USUAL_BASES: Record<UnitSystem, PriceBasis[]> = {
  imperial: ['head', 'cwt', 'lb', 'total'],
  metric: ['head', 'kg', 'total'],
};

/** Head, weight and price, with the net as they are typed. */
export function TradeTerms({ form, ranch }: { form: EntryForm<TradeValues>; ranch: Ranch }): ReactNode {
  const { weight, money } = ranch.measures;
  const terms = tradeInput(ranch, useFormValues(form));
  const { kind, head, priceBasis, shrinkPercent, deductions, animalIds } = terms;
  const bases = new Set([...USUAL_BASES[ranch.settings.units], priceBasis]);
  const { gross, net } = settle(terms) ?? {};
  const averageKg = averageWeightKg(terms);

  function follow(typedWeight?: TradeValues['typedWeight']): void {
    if (typedWeight !== undefined) form.setFieldValue('typedWeight', typedWeight);
    form.setFieldValue(...followingWeight(ranch, form.state.values));
  }

  return (
    <>
      <form.Number name="head" label="Head" whole onChange={() => follow()} />
      <Inline>
        <form.Number
          name="totalWeightKg"
          label="Total weight"
          unit={weight.unit}
          onChange={() => follow('total')}
        />
        <form.Number
          name="averageWeight"
          label="Average weight"
          unit={weight.unit}
          onChange={() => follow('average')}
        />
      </Inline>
      <form.Choice
        name="priceBasis"
        label="Priced"
        hideLabel
        options={[...bases].map((value) => ({ value, label: BASIS_WORDS[value] }))}
      />
      <Inline>
        <form.Number
          name="price"
          label={priceBasis === 'total' ? 'Total price' : `Price ${BASIS_WORDS[priceBasis].toLowerCase()}`}
          prefix={money.unit}
        />
        {isByWeight(priceBasis) && <form.Number name="shrinkPercent" label="Shrink" unit="%" />}
      </Inline>
      <form.Number name="deductions" label="Commission and freight" prefix={money.unit} />
      <ResultsBox
        lines={[
          !!shrinkPercent && { label: 'Pay weight', value: weight.format(payWeightKg(terms)) },
          !!deductions && { label: 'Gross', value: money.format(gross) },
          !!deductions && {
            label: TRADE_WORDS[kind].deductions,
            value: money.format(kind === 'sale' ? -deductions : deductions),
          },
          { label: 'Net', value: money.format(net) },
          !!net && !!head && head > 1 && { label: 'Net per head', value: money.format(net / head) },
        ]}
      />
      {!!averageKg && animalIds.length > 0 && (
        <form.Switch
          name="recordsWeights"
          label={`Record ${weight.format(averageKg)} as ${animalIds.length === 1 ? 'its' : 'each one’s'} weight`}
          hint="As an estimate, which counts toward daily gain."
        />
      )}
    </>
  );
}
