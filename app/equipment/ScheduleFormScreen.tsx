import type { ReactNode } from 'react';

import { FieldFrame, Inline, ResultsBox, useFormValues, type EntryForm } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { Ranch } from '@/src/ranch/core';
import { formatLastDone, formatNextDue, METER_UNIT_LABELS } from '@/src/ranch/equipment/labels';
import { saveSchedule, type ScheduleInput } from '@/src/ranch/equipment/schedules';
import { calculateNextDue, getMachineStatus, getScheduleStatus } from '@/src/ranch/equipment/status';
import type { Machine } from '@/src/ranch/equipment/types';
import { UNKNOWN } from '@/src/records/numbers';

import type { Routes, ScreenProps } from '../navigation/routes';
import { FormPage } from '../shared/FormPage';
import { createRecordDeletion } from '../shared/recordDeletion';
import { useRecordForm } from '../shared/useRecordForm';
import { DeletedMachinePage } from './DeletedMachinePage';

const COMMON_TASKS = ['Oil change', 'Grease', 'Air filter', 'Inspection', 'Fuel filter', 'Hydraulic fluid'];

type Values = Routes['ScheduleForm'] &
  Record<'task' | 'intervalMeter' | 'intervalDays' | 'lastDoneDate' | 'lastDoneMeter', string>;

function getInitialValues(ranch: Ranch, params: Routes['ScheduleForm']): Values {
  const { typed } = ranch.measures.number;
  const schedule = ranch.get('schedules', params.id);
  const machine = ranch.get('equipment', params.equipmentId);
  return {
    ...params,
    task: schedule?.task ?? '',
    intervalMeter: typed(schedule?.intervalMeter),
    intervalDays: typed(schedule?.intervalDays),
    lastDoneDate: schedule?.lastDoneDate ?? ranch.today,
    lastDoneMeter: typed(
      schedule ? schedule.lastDoneMeter : machine && getMachineStatus(ranch, machine).meter,
    ),
  };
}

function parseValues(ranch: Ranch, values: Values): ScheduleInput {
  const { parse } = ranch.measures.number;
  return {
    ...values,
    intervalMeter: parse(values.intervalMeter),
    intervalDays: parse(values.intervalDays),
    lastDoneMeter: parse(values.lastDoneMeter),
  };
}

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>): ReactNode {
  const ranch = useRanch();
  const { id, equipmentId } = route.params;
  const form = useRecordForm(() => getInitialValues(ranch, route.params));
  const machine = ranch.get('equipment', equipmentId);
  if (!machine) return <DeletedMachinePage />;
  const unit = METER_UNIT_LABELS[machine.meterUnit];
  const lastMaintenance = getScheduleStatus(ranch, id)?.lastMaintenance;
  const scheduledTasks = ranch.where('schedules', 'equipmentId', equipmentId).map(({ task }) => task);

  return (
    <FormPage
      form={form}
      title={id ? 'Edit schedule' : 'Add schedule'}
      saveLabel="Save schedule"
      action={(current, values) => saveSchedule(current, parseValues(current, values))}
      deletion={createRecordDeletion('schedules', id, 'Schedule')}
    >
      <form.Text
        name="task"
        label="Task"
        suggestions={COMMON_TASKS.filter((task) => !scheduledTasks.includes(task))}
      />
      <FieldFrame label="How often" hint="With both, it is due at whichever comes first.">
        <Inline>
          <form.Number name="intervalMeter" label={`${unit.name} between`} unit={unit.symbol} />
          <form.Number name="intervalDays" label="Days between" whole />
        </Inline>
      </FieldFrame>
      {/* Logged maintenance supersedes the starting values, so editing those would have no effect. */}
      {!lastMaintenance && <form.Day name="lastDoneDate" label="Last done" showLabel />}
      {lastMaintenance?.meterReading === undefined && (
        <form.Number name="lastDoneMeter" label="Meter when last done" unit={unit.symbol} selectTextOnFocus />
      )}
      <ScheduleResults form={form} ranch={ranch} machine={machine} />
    </FormPage>
  );
}

interface ResultsProps {
  form: EntryForm<Values>;
  ranch: Ranch;
  machine: Machine;
}

function ScheduleResults({ form, ranch, machine }: ResultsProps): ReactNode {
  const input = parseValues(ranch, useFormValues(form));
  const status = getScheduleStatus(ranch, input.id);
  const done = {
    date: status?.lastMaintenance?.date ?? input.lastDoneDate,
    meter: status?.lastMaintenance?.meterReading ?? input.lastDoneMeter,
  };
  const isValid = saveSchedule(ranch, input).ok;
  return (
    <ResultsBox
      lines={[
        { label: 'Machine', value: machine.name },
        status?.lastMaintenance && { label: 'Last done', value: formatLastDone(ranch, status) },
        {
          label: 'Next due',
          value: isValid ? formatNextDue(ranch, machine, calculateNextDue(input, done)) : UNKNOWN,
        },
      ]}
    />
  );
}
