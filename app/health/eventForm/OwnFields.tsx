import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { AnimalField } from '@/app/shared/AnimalField';
import { GroupField } from '@/app/shared/GroupField';
import { ChipButton, ChipBar } from '@/components';
import { PREGNANCY_WORDS } from '@/src/ranch/breeding/words';
import type { OwnField, WordedField } from '@/src/ranch/health/eventTypes';
import { earlierAnswers } from '@/src/ranch/health/history';
import { canBeSire } from '@/src/ranch/herd/family';
import { fold } from '@/src/records/text';

import { birthsDue, usePreview } from './usePreview';
import type { FieldGroupProps } from './values';

const RESULTS = (['bred', 'open'] as const).map((value) => ({ value, label: PREGNANCY_WORDS[value] }));
const MOST_ANSWERS = 6;

/** Draws the fields that the table of event types names. */
export function OwnFields({
  fields,
  ...group
}: FieldGroupProps & { fields: readonly OwnField[] }): ReactNode {
  return fields.map((field) => <Own key={field.name} field={field} {...group} />);
}

function Own({ form, ranch, field }: FieldGroupProps & { field: OwnField }): ReactNode {
  const { label, required } = field;
  switch (field.name) {
    case 'result':
      return <form.Choice name="result" label={label} options={RESULTS} />;
    case 'daysBred':
      return <DaysBred form={form} ranch={ranch} label={label} />;
    case 'temperatureC':
      return <form.Number name="temperatureC" label={label} unit={ranch.measures.temperature.unit} />;
    case 'sireId':
      return (
        <form.AppField name="sireId">
          {() => (
            <AnimalField
              ranch={ranch}
              label={label}
              placeholder="Not on record"
              only={canBeSire}
              anyStatus
              clearable
            />
          )}
        </form.AppField>
      );
    case 'groupId':
      return (
        <form.AppField name="groupId">
          {() => <GroupField ranch={ranch} label={label} none={required ? undefined : 'No move'} />}
        </form.AppField>
      );
    case 'method':
      return (
        <form.Choice
          name="method"
          label={label}
          options={field.usual.map((value) => ({ value, label: value }))}
          clearable
        />
      );
    default:
      return <Worded form={form} ranch={ranch} {...field} />;
  }
}

function DaysBred({ form, ranch, label }: FieldGroupProps & { label: string }): ReactNode {
  const isOpen = useSelector(form.store, ({ values }) => values.result === 'open');
  const due = birthsDue(ranch, usePreview({ form, ranch }));
  if (isOpen) return null;
  return (
    <form.Number
      name="daysBred"
      label={label}
      whole
      unit={due && `due ${due}`}
      onChange={() => form.setFieldValue('result', 'bred')}
    />
  );
}

type WordedProps = FieldGroupProps & Extract<OwnField, { name: WordedField }>;

/** A text field that offers earlier answers as chips. */
function Worded({ form, ranch, name, label, usual }: WordedProps): ReactNode {
  const type = useSelector(form.store, ({ values }) => values.type);
  const typed = useSelector(form.store, ({ values }) => values[name]);
  const crew = name === 'givenBy' ? ranch.members.filter(({ leftAt }) => !leftAt) : [];
  const answers = earlierAnswers(ranch, type, name, [...usual, ...crew.map(({ displayName }) => displayName)])
    .filter((answer) => answer !== typed && fold(answer).includes(fold(typed)))
    .slice(0, MOST_ANSWERS);
  return (
    <>
      <form.Text name={name} label={label} />
      {answers.length > 0 && (
        <ChipBar>
          {answers.map((answer) => (
            <ChipButton key={answer} label={answer} onPress={() => form.setFieldValue(name, answer)} />
          ))}
        </ChipBar>
      )}
    </>
  );
}
