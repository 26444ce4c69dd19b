import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormPage } from '@/app/shared/FormPage';
import { GroupField } from '@/app/shared/GroupField';
import { createRecordDeletion } from '@/app/shared/recordDeletion';
import { StackPage } from '@/app/shared/StackPage';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { ResultsBox, useFormValues, type Option, type ResultLine } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { findAdjacentMoves } from '@/src/ranch/fields/rotations';
import { groupMembers } from '@/src/ranch/herd/counts';
import { formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { dotted } from '@/src/records/text';

import { listFieldRows } from '../fieldRows';
import { NoFields } from '../NoFields';
import {
  formatLastHeadCount,
  getInitialValues,
  submitRotation,
  type RotationParams,
  type RotationValues,
} from './rotationValues';

const DIRECTION_OPTIONS = [
  { value: 'in', label: 'Into a field' },
  { value: 'out', label: 'Out, to no field' },
] as const;

export function RotationFormScreen({ route }: ScreenProps<'RotationForm'>): ReactNode {
  const ranch = useRanch();
  if (ranch.all('fields').length > 0) return <RotationForm ranch={ranch} params={route.params} />;
  return (
    <StackPage title="Move group">
      <NoFields />
    </StackPage>
  );
}

function listFieldOptions(ranch: Ranch): Option[] {
  return listFieldRows(ranch, 'last').map(({ id, name, areaHa, statusLabel }) => ({
    value: id,
    label: name,
    detail: dotted(ranch.measures.area.format(areaHa), statusLabel),
  }));
}

function describeAdjacentMoves(
  ranch: Ranch,
  id: Id | undefined,
  { groupId, date }: RotationValues,
): (ResultLine | undefined)[] {
  const { previous, next } = findAdjacentMoves(ranch, { id, groupId, date });
  const previousField = ranch.get('fields', previous?.fieldId);
  const nextField = ranch.get('fields', next?.fieldId);
  return [
    previousField && { label: 'Leaving', value: previousField.name },
    previous && {
      label: previousField ? 'There since' : 'In no field since',
      value: formatDay(previous.date, ranch.today),
    },
    next && {
      label: nextField ? `Then to ${nextField.name}` : 'Then out',
      value: formatDay(next.date, ranch.today),
    },
  ];
}

function RotationForm({ ranch, params }: { ranch: Ranch; params: RotationParams }): ReactNode {
  const { id, moveInId } = params;
  const form = useRecordForm(() => getInitialValues(ranch, params));
  const values = useFormValues(form);
  const isMoveIn = values.direction === 'in';
  const memberCount = values.groupId ? groupMembers(ranch, values.groupId, values.date).length : undefined;
  const fieldOptions = listFieldOptions(ranch);
  return (
    <FormPage
      form={form}
      title={id ? 'Edit move' : 'Move group'}
      saveLabel={
        id ? 'Save move' : `Move ${memberCount ? `${memberCount} head` : 'them'} ${values.direction}`
      }
      action={(current, submitted) => submitRotation(current, params, submitted)}
      deletion={createRecordDeletion('rotations', id, 'Move')}
    >
      <form.AppField name="groupId">
        {() => (
          <GroupField
            ranch={ranch}
            disabled={moveInId !== undefined || (id !== undefined && !isMoveIn)}
            onChange={(groupId) => form.setFieldValue('headCount', formatLastHeadCount(ranch, groupId))}
          />
        )}
      </form.AppField>
      {!id && <form.Choice name="direction" label="Move" hideLabel options={DIRECTION_OPTIONS} />}
      {isMoveIn && (
        <form.Select
          name="fieldId"
          label="Field"
          options={fieldOptions}
          hint={fieldOptions.find(({ value }) => value === values.fieldId)?.detail}
        />
      )}
      <form.Day name="date" label="Date" />
      {isMoveIn && memberCount === 0 && (
        <form.Number
          name="headCount"
          label="Head"
          whole
          hint="The herd list has no animals in this group on that day."
        />
      )}
      <ResultsBox lines={describeAdjacentMoves(ranch, id, values)} />
    </FormPage>
  );
}
