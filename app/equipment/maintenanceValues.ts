import type { Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { MAINTENANCE_LABELS } from '@/src/ranch/equipment/labels';
import { getUnscheduledTypes, type MaintenanceInput } from '@/src/ranch/equipment/maintenance';
import { getMachineStatus } from '@/src/ranch/equipment/status';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { MAINTENANCE_TYPES } from '@/src/records/schemas/equipment';

import type { Routes } from '../navigation/routes';

export interface MaintenanceValues extends Record<'meterReading' | 'cost' | 'notes', string> {
  id: Id | undefined;
  equipmentId: Id;
  /** A schedule's id, a `MaintenanceType`, or an empty string. */
  task: string;
  date: Day;
}

export function getInitialValues(ranch: Ranch, params: Routes['MaintenanceForm']): MaintenanceValues {
  const entry = ranch.get('maintenance', params.id);
  const activeMachines = ranch.all('equipment').filter((machine) => !machine.retired);
  const onlyMachine = activeMachines.length === 1 ? activeMachines[0] : undefined;
  const { equipmentId, scheduleId } = entry ?? params;
  return {
    id: entry?.id,
    equipmentId: equipmentId ?? onlyMachine?.id ?? '',
    task: ranch.get('schedules', scheduleId)?.id ?? entry?.type ?? '',
    date: entry?.date ?? ranch.today,
    meterReading: ranch.measures.number.typed(entry?.meterReading),
    cost: ranch.measures.money.typed(entry?.cost),
    notes: entry?.notes ?? '',
  };
}

export function parseValues(ranch: Ranch, { task, ...values }: MaintenanceValues): MaintenanceInput {
  return {
    ...values,
    type: MAINTENANCE_TYPES.find((type) => type === task),
    scheduleId: ranch.get('schedules', task)?.id,
    meterReading: ranch.measures.number.parse(values.meterReading),
    cost: ranch.measures.money.parse(values.cost),
  };
}

/** The machine's scheduled tasks, most urgent first, then the other maintenance types. */
export function getTaskOptions(ranch: Ranch, { id, equipmentId }: MaintenanceValues): Option[] {
  const machine = ranch.get('equipment', equipmentId);
  const statuses = machine ? getMachineStatus(ranch, machine).schedules : [];
  const types = new Set(getUnscheduledTypes(ranch, equipmentId));
  const entry = ranch.get('maintenance', id);
  if (entry && !ranch.get('schedules', entry.scheduleId)) types.add(entry.type);
  return [
    ...statuses.map(({ schedule }): Option => ({
      value: schedule.id,
      label: schedule.task,
      icon: 'calendar-sync-outline',
    })),
    ...[...types].map((value) => ({ value, label: MAINTENANCE_LABELS[value] })),
  ];
}
