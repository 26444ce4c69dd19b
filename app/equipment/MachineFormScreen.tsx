import type { ReactNode } from 'react';

import { Inline, useFormValues, type EntryForm } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Outcome, Plan, Ranch } from '@/src/ranch/core';
import { METER_UNIT_LABELS } from '@/src/ranch/equipment/labels';
import { deleteMachine, saveMachine } from '@/src/ranch/equipment/machines';
import type { Id } from '@/src/records/ids';
import { METER_UNITS, type MeterUnit } from '@/src/records/schemas/equipment';

import type { ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { useRecordForm } from '../shared/useRecordForm';

const COMMON_TYPES = [
  'Tractor',
  'Truck',
  'ATV',
  'Trailer',
  'Skid steer',
  'Baler',
  'Sprayer',
  'Pump',
  'Generator',
];
const UNIT_OPTIONS = METER_UNITS.map((value) => ({ value, label: METER_UNIT_LABELS[value].name }));

type TextField = 'name' | 'type' | 'make' | 'model' | 'year' | 'serial' | 'meterReading' | 'notes';

interface Values extends Record<TextField, string> {
  meterUnit: MeterUnit;
  retired: boolean;
}

function getInitialValues(ranch: Ranch, id: Id | undefined): Values {
  const machine = ranch.get('equipment', id);
  return {
    name: machine?.name ?? '',
    type: machine?.type ?? '',
    make: machine?.make ?? '',
    model: machine?.model ?? '',
    year: ranch.measures.number.typed(machine?.year),
    serial: machine?.serial ?? '',
    meterUnit: machine?.meterUnit ?? 'hours',
    meterReading: '',
    notes: machine?.notes ?? '',
    retired: machine?.retired ?? false,
  };
}

function saveValues(ranch: Ranch, id: Id | undefined, values: Values): Outcome {
  const { parse } = ranch.measures.number;
  return saveMachine(ranch, {
    ...values,
    id,
    year: parse(values.year),
    meterReading: parse(values.meterReading),
  });
}

export function MachineFormScreen({ route, navigation }: ScreenProps<'MachineForm'>): ReactNode {
  const ranch = useRanch();
  const { id } = route.params;
  const form = useRecordForm(() => getInitialValues(ranch, id));
  const types = new Set([...COMMON_TYPES, ...ranch.all('equipment').flatMap(({ type }) => type ?? [])]);

  function openMachine({ writes: [machineWrite] }: Plan): void {
    if (machineWrite) navigation.replace('Machine', { id: machineWrite.id });
  }

  return (
    <FormPage
      form={form}
      title={id ? 'Edit machine' : 'Add machine'}
      saveLabel="Save machine"
      action={(current, values) => saveValues(current, id, values)}
      onSaved={id ? undefined : openMachine}
      deletion={
        id
          ? {
              label: 'Delete machine',
              action: (current) => deleteMachine(current, { id }),
              // Closes this form and the deleted machine's page.
              onDeleted: () => navigation.pop(2),
            }
          : undefined
      }
    >
      <form.Text name="name" label="Name" autoFocus={!id} />
      <form.Text name="type" label="Type" suggestions={[...types]} />
      <Inline>
        <form.Text name="make" label="Make" autoCapitalize="words" />
        <form.Text name="model" label="Model" autoCapitalize="words" />
      </Inline>
      <Inline>
        <form.Number name="year" label="Year" whole />
        <form.Text name="serial" label="Serial or VIN" autoCapitalize="characters" />
      </Inline>
      <form.Choice name="meterUnit" label="Its meter counts" options={UNIT_OPTIONS} />
      {!id && <InitialMeterField form={form} />}
      <form.Text name="notes" label="Notes" placeholder="Filter numbers, oil, tire sizes" multiline />
      {id && (
        <form.Switch
          name="retired"
          label="Retired"
          hint="Sold or scrapped. It keeps its history, and nothing comes due."
        />
      )}
    </FormPage>
  );
}

function InitialMeterField({ form }: { form: EntryForm<Values> }): ReactNode {
  const { meterUnit } = useFormValues(form);
  return <form.Number name="meterReading" label="Meter today" unit={METER_UNIT_LABELS[meterUnit].symbol} />;
}
