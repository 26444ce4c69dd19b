import type { ReactNode } from 'react';

import { Notice, useFormValues, type EntryForm } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { headLabel } from '@/src/ranch/herd/words';
import { arrivingOtherDays, returningFrom, suitsAverageWeight } from '@/src/ranch/money/tradeWrites';
import { formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import { useNavigator } from '../navigation/routes';
import { AnimalsField } from '../shared/AnimalsField';
import { CalvesOffer } from '../shared/CalvesOffer';
import { NewTagsField } from '../shared/NewTagsField';
import { LastSyncNotice, SaleHolds } from './SaleHolds';
import { followingWeight, type TradeValues } from './tradeValues';

interface Props {
  form: EntryForm<TradeValues>;
  ranch: Ranch;
  wholeGroupId: Id | undefined;
}

/** Who is sold or bought and when, with whatever stands in the way. */
export function TradeAnimals({ form, ranch, wholeGroupId }: Props): ReactNode {
  const navigator = useNavigator();
  const { id, kind, date, animalIds } = useFormValues(form);
  const animals = animalsOf(ranch, animalIds);
  const linked = new Set(animalsOf(ranch, ranch.get('transactions', id)?.animalIds ?? []));
  const arriving = kind === 'purchase' ? arrivingOtherDays(animals, date) : [];

  function canJoin(animal: Animal): boolean {
    if (linked.has(animal)) return true;
    if (kind === 'purchase') return animal.record.origin === 'purchased' && animal.status !== 'reference';
    return animal.status === 'active' || animal.status === 'culled';
  }

  function follow(ids: Id[]): void {
    const chosen = animalsOf(ranch, ids);
    form.setFieldValue('head', ids.length > 0 ? String(ids.length) : '');
    form.setFieldValue(...followingWeight(ranch, form.state.values));
    if (id) return;
    form.setFieldValue('recordsWeights', suitsAverageWeight(ranch, chosen));
    form.setFieldValue('setsArrival', arrivingOtherDays(chosen, date).length === 0);
  }

  function choose(ids: Id[]): void {
    form.setFieldValue('animalIds', ids);
    follow(ids);
  }

  return (
    <>
      <form.AppField name="animalIds">
        {() => <AnimalsField {...{ ranch, date, wholeGroupId }} only={canJoin} onChange={follow} />}
      </form.AppField>
      {kind === 'purchase' && !id && animals.length === 0 && (
        <Notice
          message="Not in the herd yet?"
          action={{
            label: 'Add them first',
            onPress: () => navigator.replace('BulkAdd', { origin: 'purchased' }),
          }}
        />
      )}
      {kind === 'sale' && <CalvesOffer ranch={ranch} animalIds={animalIds} date={date} onChange={choose} />}
      {id && (
        <form.AppField name="newTags">
          {() => <NewTagsField ranch={ranch} returning={returningFrom(ranch, id, animals)} />}
        </form.AppField>
      )}
      <form.Day name="date" label="Date" />
      {kind === 'sale' && (
        <SaleHolds form={form} ranch={ranch} animals={animals} date={date} onChange={choose} />
      )}
      {kind === 'sale' && <LastSyncNotice today={ranch.today} />}
      {arriving.length > 0 && (
        <form.Switch
          name="setsArrival"
          label={`Count ${headLabel(arriving)} in the herd from ${formatDay(date, ranch.today)}`}
          hint="Changes the arrival date to match the purchase."
        />
      )}
    </>
  );
}
