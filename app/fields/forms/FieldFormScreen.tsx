import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormPage } from '@/app/shared/FormPage';
import { useRecordForm } from '@/app/shared/useRecordForm';
import { useFormValues } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Outcome, Ranch } from '@/src/ranch/core';
import { deleteField, saveField } from '@/src/ranch/fields/fields';
import type { Id } from '@/src/records/ids';

interface Values {
  name: string;
  usesBoundary: boolean;
  /** As typed, in the ranch's area unit. */
  areaHa: string;
  notes: string;
}

function submitField(ranch: Ranch, id: Id | undefined, values: Values): Outcome {
  const { name, notes } = values;
  if (values.usesBoundary) return saveField(ranch, { id, name, notes });
  const areaHa = ranch.measures.area.parse(values.areaHa);
  return saveField(ranch, { id, name, notes, areaHa, polygon: undefined });
}

export function FieldFormScreen({ route, navigation }: ScreenProps<'FieldForm'>): ReactNode {
  const { id } = route.params;
  const ranch = useRanch();
  const { area } = ranch.measures;
  const field = ranch.get('fields', id);
  const form = useRecordForm<Values>(() => ({
    name: field?.name ?? '',
    usesBoundary: field?.polygon !== undefined,
    areaHa: area.typed(field?.areaHa),
    notes: field?.notes ?? '',
  }));
  const { usesBoundary } = useFormValues(form);
  return (
    <FormPage
      form={form}
      title={id ? 'Edit field' : 'Add field'}
      saveLabel="Save field"
      action={(current, values) => submitField(current, id, values)}
      deletion={
        id
          ? {
              label: 'Delete field',
              action: (current) => deleteField(current, { id }),
              onDeleted: () => navigation.popToTop(),
            }
          : undefined
      }
    >
      <form.Text name="name" label="Name" autoCapitalize="words" />
      {field?.polygon && (
        <form.Switch
          name="usesBoundary"
          label="Keep the drawn boundary"
          hint={
            usesBoundary
              ? `It measures ${area.format(field.areaHa)}.`
              : 'Saving takes this field off the map.'
          }
        />
      )}
      {!usesBoundary && (
        <form.Number name="areaHa" label="Area" unit={area.unit} hint="You can draw its boundary later." />
      )}
      <form.Text name="notes" label="Notes" multiline />
    </FormPage>
  );
}
