import { Fragment, type ReactNode } from 'react';

import {
  ChipButton,
  ChipBar,
  FieldFrame,
  SectionHeading,
  useEntryField,
  useFormValues,
  type EntryForm,
} from '@/components';
import type { Task } from '@/src/ranch/chute/workings';
import type { Ranch } from '@/src/ranch/core';
import { EVENT_KINDS } from '@/src/ranch/health/eventTypes';
import { earlierAnswers } from '@/src/ranch/health/history';
import { CHUTE_TASKS } from '@/src/records/schemas/health';

import { taskValues, type SetupValues } from './setupValues';

export interface SetupPartProps {
  ranch: Ranch;
  form: EntryForm<SetupValues>;
}

export function SetupTasks({ ranch, form }: SetupPartProps): ReactNode {
  const { tasks } = useFormValues(form);
  return (
    <>
      <SectionHeading title="Done to every head" />
      <form.AppField name="tasks">{() => <TaskChips form={form} />}</form.AppField>
      {tasks.map(({ type }, index) => (
        <Fragment key={`${index}${type}`}>
          {EVENT_KINDS[type].fields?.map(
            (field) =>
              'usual' in field &&
              field.name !== 'givenBy' && (
                <form.Text
                  key={field.name}
                  name={`tasks[${index}].${field.name}`}
                  label={
                    type === 'other' ? field.label : `${EVENT_KINDS[type].name}: ${field.label.toLowerCase()}`
                  }
                  suggestions={earlierAnswers(ranch, type, field.name, field.usual)}
                />
              ),
          )}
        </Fragment>
      ))}
    </>
  );
}

function TaskChips({ form }: Pick<SetupPartProps, 'form'>): ReactNode {
  const { weigh, pregCheck, tasks } = useFormValues(form);
  const { onChange, error } = useEntryField<SetupValues['tasks']>();
  const has = (type: Task['type']): boolean => tasks.some((task) => task.type === type);
  const chip = (label: string, selected: boolean, onPress: () => void): ReactNode => (
    <ChipButton key={label} icon={selected ? 'check' : undefined} {...{ label, selected, onPress }} />
  );
  return (
    <FieldFrame error={error}>
      <ChipBar>
        {chip('Weigh', weigh, () => form.setFieldValue('weigh', !weigh))}
        {chip('Preg check', pregCheck, () => form.setFieldValue('pregCheck', !pregCheck))}
        {CHUTE_TASKS.map((type) =>
          chip(EVENT_KINDS[type].name, has(type), () =>
            onChange(
              has(type) ? tasks.filter((task) => task.type !== type) : [...tasks, taskValues({ type })],
            ),
          ),
        )}
      </ChipBar>
    </FieldFrame>
  );
}
