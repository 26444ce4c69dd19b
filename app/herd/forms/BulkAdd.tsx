import { useSelector } from '@tanstack/react-form';
import { useDeferredValue, type ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormPage } from '@/app/shared/FormPage';
import { GroupField } from '@/app/shared/GroupField';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { Inline, SectionHeading, useFormValues, type EntryForm } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { memoOnInputs, type Plan, type Ranch } from '@/src/ranch/core';
import { bulkAdd, previewBulk, type BulkInput } from '@/src/ranch/herd/bulkAdd';
import type { TagSource } from '@/src/ranch/herd/tagList';
import { usualSpecies } from '@/src/ranch/herd/usual';

import { BulkPreview } from './BulkPreview';
import { KindFields, ORIGINS, adjustSexForAge, type KindValues } from './KindFields';

interface Values extends KindValues, Record<'prefix' | 'start' | 'end' | 'list', string> {
  source: 'range' | 'list';
  groupId: string;
  origin: 'born' | 'purchased';
  birthDate: string;
  isBirthExact: boolean;
  arrivalDate: string;
}

const SOURCES = [
  { value: 'range', label: 'Number range' },
  { value: 'list', label: 'Paste a list' },
] as const;

const tagsOf = ({ source, prefix, start, end, list }: Values): TagSource =>
  source === 'list' ? { list } : { prefix, start, end };

function inputOf(values: Values): BulkInput {
  const { species, sex, breed, groupId, origin, birthDate, arrivalDate, isBirthExact } = values;
  const template = { species, sex: sex || undefined, breed, groupId, origin, birthDate, arrivalDate };
  return { template, isBirthExact, tags: tagsOf(values) };
}

/** The preview and the button share one reading of the tags, which typing in another field doesn't repeat. */
const previewOf = memoOnInputs(
  ([ranch, values]: [Ranch, Values]) => [
    ranch,
    values.source,
    values.prefix,
    values.start,
    values.end,
    values.list,
  ],
  ([ranch, values]) =>
    previewBulk(ranch, { template: { species: 'other', origin: 'born' }, tags: tagsOf(values) }),
);

export function BulkAdd({ navigation, route }: ScreenProps<'BulkAdd'>): ReactNode {
  const ranch = useRanch();
  const form = useRecordForm<Values>(() => ({
    ...{ source: 'range', prefix: '', start: '', end: '', list: '' },
    ...{ species: usualSpecies(ranch), sex: 'female', breed: '', groupId: '' },
    ...{
      origin: route.params?.origin ?? 'born',
      birthDate: '',
      isBirthExact: false,
      arrivalDate: ranch.today,
    },
  }));
  const source = useSelector(form.store, ({ values }) => values.source);
  const isPurchased = useSelector(form.store, ({ values }) => values.origin === 'purchased');
  const hasBirthDate = useSelector(form.store, ({ values }) => values.birthDate !== '');

  function saveLabel(values: Values): string {
    const head = previewOf([ranch, values]).rows.filter((row) => !row.problem).length;
    return head > 0 ? `Add ${head} head` : 'Add animals';
  }

  function leave({ writes }: Plan): void {
    if (!isPurchased || ranch.role !== 'owner') return navigation.goBack();
    const animalIds = writes.flatMap(({ kind, id }) => (kind === 'animals' ? id : []));
    navigation.replace('TradeForm', { kind: 'purchase', animalIds });
  }

  return (
    <FormPage
      form={form}
      title="Bulk add"
      saveLabel={saveLabel}
      action={(now, values) => bulkAdd(now, inputOf(values))}
      onSaved={leave}
    >
      <form.Choice name="source" label="Tags from" hideLabel options={SOURCES} />
      {source === 'range' ? (
        <Inline minWidth={88}>
          <form.Text name="prefix" label="Prefix" autoCapitalize="characters" />
          <form.Number name="start" label="From" whole />
          <form.Number name="end" label="To" whole />
        </Inline>
      ) : (
        <form.Text
          name="list"
          label="Tags, one on each line"
          hint="An EID can follow its tag, after a comma."
          multiline
          autoCorrect={false}
          autoCapitalize="characters"
          style={{ minHeight: 120, maxHeight: 180 }}
        />
      )}
      <LivePreview ranch={ranch} form={form} />
      <SectionHeading title="For all of them" />
      <KindFields ranch={ranch} form={form} />
      <form.AppField name="groupId">{() => <GroupField ranch={ranch} none="No group" />}</form.AppField>
      <form.Choice name="origin" label="Origin" hideLabel options={ORIGINS} />
      <Inline>
        {isPurchased && (
          <form.Day name="arrivalDate" label="Arrived on" look="box" placeholder="Unknown" clearable />
        )}
        <form.Day
          name="birthDate"
          label="Birth date"
          onChange={(day) => form.setFieldValue('sex', (sex) => adjustSexForAge(sex, day, ranch.today))}
          look="box"
          placeholder="Unknown"
          clearable
        />
      </Inline>
      {hasBirthDate && (
        <form.Switch
          name="isBirthExact"
          label="All born on that very day"
          hint="Otherwise the date is marked as an estimate."
        />
      )}
    </FormPage>
  );
}

function LivePreview({ ranch, form }: { ranch: Ranch; form: EntryForm<Values> }): ReactNode {
  const values = useFormValues(form);
  const isRefused = useSelector(form.store, ({ isFieldsValid }) => !isFieldsValid);
  const { rows, problems } = previewOf([ranch, values]);
  const isTyped =
    values.source === 'list' ? values.list.trim() !== '' : values.start !== '' && values.end !== '';
  return (
    <BulkPreview
      rows={useDeferredValue(rows)}
      problem={isTyped && !isRefused ? Object.values(problems)[0] : undefined}
    />
  );
}
