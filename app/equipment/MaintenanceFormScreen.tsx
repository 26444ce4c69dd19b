import type { ReactNode } from 'react';

import { Inline, ResultsBox, useFormValues, type EntryForm } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import {
  formatModel,
  formatNextDue,
  formatReading,
  formatRemaining,
  METER_UNIT_LABELS,
} from '@/src/ranch/equipment/labels';
import { getMachines } from '@/src/ranch/equipment/machines';
import { getServiceMeter, saveMaintenance } from '@/src/ranch/equipment/maintenance';
import { calculateNextDue, getMachineStatus } from '@/src/ranch/equipment/status';

import type { ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { createRecordDeletion } from '../shared/recordDeletion';
import { StackPage } from '../shared/StackPage';
import { useRecordForm } from '../shared/useRecordForm';
import { getInitialValues, getTaskOptions, parseValues, type MaintenanceValues } from './maintenanceValues';
import { NoMachines } from './NoMachines';

interface FieldsProps {
  form: EntryForm<MaintenanceValues>;
  ranch: Ranch;
}

export function MaintenanceFormScreen({ route, navigation }: ScreenProps<'MaintenanceForm'>): ReactNode {
  const ranch = useRanch();
  const form = useRecordForm(() => getInitialValues(ranch, route.params));
  const { id } = route.params;
  const { equipmentId: initialMachineId } = ranch.get('maintenance', id) ?? route.params;
  const machineOptions = getMachines(ranch)
    .filter((machine) => !machine.retired || machine.id === initialMachineId)
    .map((machine) => ({ value: machine.id, label: machine.name, detail: formatModel(machine) }));

  function clearUnavailableTask(): void {
    const { values } = form.state;
    const isAvailable = getTaskOptions(ranch, values).some(({ value }) => value === values.task);
    if (!isAvailable) form.setFieldValue('task', '');
  }

  if (machineOptions.length === 0) {
    return (
      <StackPage title="Service">
        <NoMachines onAdd={() => navigation.replace('MachineForm', {})} />
      </StackPage>
    );
  }
  return (
    <FormPage
      form={form}
      title={id ? 'Edit service' : 'Service'}
      saveLabel="Save service"
      action={(current, values) => saveMaintenance(current, parseValues(current, values))}
      deletion={createRecordDeletion('maintenance', id, 'Service')}
    >
      <form.Select
        name="equipmentId"
        label="Machine"
        options={machineOptions}
        onChange={clearUnavailableTask}
      />
      <MaintenanceFields form={form} ranch={ranch} />
      <form.Text name="notes" label="Notes" multiline />
      <MaintenanceResults form={form} ranch={ranch} />
    </FormPage>
  );
}

function MaintenanceFields({ form, ranch }: FieldsProps): ReactNode {
  const values = useFormValues(form);
  const machine = ranch.get('equipment', values.equipmentId);
  return (
    <>
      <form.Choice name="task" label="What was done" options={getTaskOptions(ranch, values)} />
      <form.Day name="date" label="Date" showLabel />
      <Inline>
        <form.Number
          name="meterReading"
          label="Meter"
          unit={machine && METER_UNIT_LABELS[machine.meterUnit].symbol}
        />
        <form.Number name="cost" label="Cost" prefix={ranch.measures.money.unit} />
      </Inline>
    </>
  );
}

function MaintenanceResults({ form, ranch }: FieldsProps): ReactNode {
  const input = parseValues(ranch, useFormValues(form));
  const machine = ranch.get('equipment', input.equipmentId);
  if (!machine) return null;
  const { lastReading, schedules } = getMachineStatus(ranch, machine);
  const status = schedules.find(({ schedule }) => schedule.id === input.scheduleId);
  // An entry dated before the last one does not reset the schedule.
  const isLatest = !!status && input.date >= status.lastDoneDate;
  const done = { date: input.date, meter: getServiceMeter(ranch, machine, input) };
  const nextDue = isLatest && formatNextDue(ranch, machine, calculateNextDue(status.schedule, done));
  return (
    <ResultsBox
      lines={[
        lastReading && { label: 'Last reading', value: formatReading(ranch, machine, lastReading) },
        status &&
          !input.id && {
            label: status.schedule.task,
            value: formatRemaining(ranch, status),
            alert: status.state === 'due',
          },
        !!nextDue && { label: 'Next due', value: nextDue },
      ]}
    />
  );
}
