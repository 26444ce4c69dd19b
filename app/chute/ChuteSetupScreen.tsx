import { useState, type ReactNode } from 'react';

import { FeatureButton, OptionSheet, TextLink, useFormValues, type EntryForm } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import {
  describeSetup,
  saveWorking,
  unfinishedWorkings,
  usualName,
  workingOf,
  workingsOf,
} from '@/src/ranch/chute/workings';
import type { Ranch } from '@/src/ranch/core';
import { formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { useNavigator, type ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { GroupField } from '../shared/GroupField';
import { useRecordForm } from '../shared/useRecordForm';
import { SetupProducts } from './SetupProducts';
import { SetupTasks } from './SetupTasks';
import { BLANK_SETUP, repeatOf, valuesOf, type SetupValues } from './setupValues';
import { describeProgress } from './words';

const MOST_RESUMED = 2;

export function ChuteSetupScreen({ route }: ScreenProps<'ChuteSetup'>): ReactNode {
  const ranch = useRanch();
  const { id, repeatId } = route.params;
  const navigator = useNavigator();
  const form = useRecordForm(() => {
    const working = workingOf(ranch, id ?? repeatId);
    if (!working) return BLANK_SETUP;
    return id ? valuesOf(working) : repeatOf(ranch, working);
  });
  const { groupId } = useFormValues(form);
  return (
    <FormPage
      quiet
      form={form}
      title={id ? 'Products and lots' : 'Work the chute'}
      saveLabel={id ? 'Use from the next animal on' : 'Start working'}
      action={(current, values) => saveWorking(current, { ...values, id })}
      onSaved={
        id ? undefined : ({ writes: [working] }) => working && navigator.replace('Chute', { id: working.id })
      }
    >
      {!id && <EarlierWorkings ranch={ranch} form={form} />}
      <form.AppField name="groupId">{() => <GroupField ranch={ranch} none="Whole herd" />}</form.AppField>
      <form.Text name="name" label="Name" placeholder={usualName(ranch, groupId)} />
      <SetupTasks ranch={ranch} form={form} />
      <SetupProducts ranch={ranch} form={form} />
    </FormPage>
  );
}

function EarlierWorkings({ ranch, form }: { ranch: Ranch; form: EntryForm<SetupValues> }): ReactNode {
  const navigator = useNavigator();
  const [isChoosing, setChoosing] = useState(false);
  const workings = workingsOf(ranch);
  if (workings.length === 0) return null;

  function repeat(id: string): void {
    const working = workingOf(ranch, id);
    for (const [name, value] of Object.entries(working ? repeatOf(ranch, working) : {})) {
      form.setFieldValue(name as keyof SetupValues, value);
    }
  }

  return (
    <>
      {unfinishedWorkings(ranch)
        .slice(0, MOST_RESUMED)
        .map((working) => (
          <FeatureButton
            key={working.id}
            icon="play"
            label={`Resume ${working.name}`}
            detail={describeProgress(ranch, working)}
            onPress={() => navigator.replace('Chute', { id: working.id })}
          />
        ))}
      <TextLink icon="repeat" label="Repeat an earlier working" onPress={() => setChoosing(true)} />
      {isChoosing && (
        <OptionSheet
          visible
          title="Repeat a working"
          options={workings.map((working) => ({
            value: working.id,
            label: working.name,
            detail: dotted(formatNearDay(working.date, ranch.today), describeSetup(ranch, working)),
          }))}
          onChange={repeat}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
