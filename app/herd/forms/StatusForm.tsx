import type { ReactNode } from 'react';

import { useNavigator, type Routes, type ScreenProps } from '@/app/navigation/routes';
import { AnimalsField } from '@/app/shared/AnimalsField';
import { FormPage } from '@/app/shared/FormPage';
import { NewTagsField } from '@/app/shared/NewTagsField';
import { useRecordForm } from '@/app/shared/useRecordForm';
import {
  ChipButton,
  ChipBar,
  Notice,
  TextLink,
  useFormValues,
  type EntryForm,
  type Option,
} from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { refuse, type Outcome, type Ranch } from '@/src/ranch/core';
import type { HoldStop } from '@/src/ranch/health/withdrawal';
import { statusOn } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { editEntryBatch } from '@/src/ranch/herd/entryBatch';
import { unweanedCalves } from '@/src/ranch/herd/family';
import type { NewTags } from '@/src/ranch/herd/retag';
import { changeStatus, findBlockingHolds, markToCull, returningWith } from '@/src/ranch/herd/status';
import { usualReasons } from '@/src/ranch/herd/usual';
import { nameList } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';

import { BatchScopeField, type BatchScope } from './BatchScopeField';
import { entryValues, type EntryValues } from './entryValues';

type Choice = NonNullable<Routes['StatusForm']['status']>;

interface Values extends EntryValues {
  status: Choice | '';
  reason: string;
  holdReason: string;
  newTags: NewTags;
  scope: BatchScope;
}

const CHOICES: Option<Choice>[] = [
  { value: 'dead', label: 'Dead' },
  { value: 'missing', label: 'Missing' },
  { value: 'active', label: 'Found' },
  { value: 'culled', label: 'Culled' },
  { value: 'toCull', label: 'To cull' },
  { value: 'sold', label: 'Sold' },
];

const HINTS: Partial<Record<Values['status'], string>> = {
  active: 'Puts a missing or culled animal back in the herd.',
  culled: 'It leaves the head count, and can still be sold.',
  toCull: 'Only a mark: it stays in the herd.',
};

function saveValues(ranch: Ranch, { status, scope, ...values }: Values, id: Id | undefined): Outcome {
  if (scope === 'batch') {
    return editEntryBatch(ranch, id, ({ id: eventId, animalIds }) =>
      saveValues(ranch, { ...values, status, animalIds, scope: 'one' }, eventId),
    );
  }
  if (!status) return refuse({ status: 'Choose what happened.' });
  if (status !== 'toCull') return changeStatus(ranch, { ...values, id, status });
  const { animalIds, date, reason, notes } = values;
  return markToCull(ranch, { id, animalIds, date, reason, notes, toCull: true });
}

export function StatusForm({ route: { params }, navigation }: ScreenProps<'StatusForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = params;
  const saved = ranch.get('events', id);
  const isMark = saved?.type === 'cullMark';
  const form = useRecordForm<Values>(() => ({
    ...entryValues(ranch, params),
    status: isMark ? 'toCull' : (saved?.status ?? params.status ?? ''),
    reason: saved?.reason ?? '',
    holdReason: '',
    newTags: {},
    scope: 'one',
  }));
  const { animalIds, status, date } = useFormValues(form);
  const animals = animalsOf(ranch, animalIds);
  const change = status && status !== 'toCull' ? { id, animalIds, status, date } : undefined;
  const stop = change && findBlockingHolds(ranch, change);
  const orphans = status === 'dead' || status === 'culled' ? unweanedCalves(ranch, animals, date) : [];
  const word = CHOICES.find(({ value }) => value === status)?.label.toLowerCase();

  function isOffered({ value }: Option<Choice>): boolean {
    // New sales use the trade form.
    if (value === 'sold') return saved?.status === value;
    // An edit cannot convert between a cull mark and a status change.
    if (id) return (value === 'toCull') === isMark;
    const isRedundant = animals.length > 0 && animals.every((animal) => statusOn(animal, date) === value);
    return value === status || !isRedundant;
  }

  return (
    <FormPage
      form={form}
      title={id ? 'Edit status change' : 'Change status'}
      saveLabel={
        word && !id && animalIds.length > 0 ? `Mark ${animalIds.length} head ${word}` : 'Save status'
      }
      action={(now, values) => saveValues(now, values, id)}
    >
      <form.AppField name="animalIds">
        {() => <AnimalsField ranch={ranch} date={date} disabled={!!id} anyStatus={status === 'active'} />}
      </form.AppField>
      <form.AppField name="scope">{() => <BatchScopeField ranch={ranch} eventId={id} />}</form.AppField>
      <form.Choice
        name="status"
        label="Status"
        hideLabel
        hint={HINTS[status]}
        options={CHOICES.filter(isOffered)}
        onChange={() => form.setFieldValue('reason', '')}
      />
      {!status && ranch.role === 'owner' && (
        <TextLink
          icon="cash-plus"
          label="Sold? Record the sale"
          onPress={() => navigation.replace('TradeForm', { kind: 'sale', animalIds })}
        />
      )}
      <form.Day name="date" label="Date" showLabel />
      {stop && <CullStop ranch={ranch} form={form} stop={stop} />}
      {change && (
        <form.AppField name="newTags">
          {() => <NewTagsField ranch={ranch} returning={returningWith(ranch, change)} />}
        </form.AppField>
      )}
      {status === 'dead' && (
        <form.Text name="reason" label="Cause" suggestions={usualReasons(ranch, 'dead')} />
      )}
      {(status === 'culled' || status === 'toCull') && (
        <form.Text name="reason" label="Culling for" suggestions={usualReasons(ranch, 'culled')} />
      )}
      {!id && orphans.length > 0 && <Notice icon="cow" title="Not weaned yet:" message={nameList(orphans)} />}
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}

function CullStop({
  ranch,
  form,
  stop,
}: {
  ranch: Ranch;
  form: EntryForm<Values>;
  stop: HoldStop;
}): ReactNode {
  const navigator = useNavigator();
  const heldIds = stop.held.map(({ animal }) => animal.id);
  const others = useFormValues(form).animalIds.filter((id) => !heldIds.includes(id));
  return (
    <>
      <Notice alert icon="timer-sand" message={stop.message} />
      <ChipBar>
        {others.length > 0 && (
          <ChipButton label="Leave them out" onPress={() => form.setFieldValue('animalIds', others)} />
        )}
        {stop.held.some(({ hold }) => hold.unrecorded.length > 0) && (
          <ChipButton
            label="Fill in the days"
            onPress={() => navigator.navigate('WithdrawalForm', { animalIds: heldIds })}
          />
        )}
      </ChipBar>
      {ranch.role === 'owner' && <form.Text name="holdReason" label="Reason to cull anyway" />}
    </>
  );
}
