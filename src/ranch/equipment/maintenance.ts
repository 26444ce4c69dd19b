import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { sumKnown } from '@/src/records/numbers';
import { MAINTENANCE_TYPES, type MaintenanceType } from '@/src/records/schemas/equipment';
import { fold } from '@/src/records/text';

import { propose, refuse, upsert, type Outcome, type Ranch } from '../core';
import { getMaintenanceTitle, MAINTENANCE_LABELS } from './labels';
import { checkReadingOrder, getMeterReadings } from './meter';
import { inferMaintenanceType } from './schedules';
import type { Machine } from './types';

export interface MaintenanceInput extends Omit<Fields<'maintenance'>, 'type'> {
  id?: Id;
  /** Inferred from the schedule's task when omitted. */
  type?: MaintenanceType;
}

/** The entry's own `meterReading`, or else another reading of the same date. */
export function getServiceMeter(ranch: Ranch, machine: Machine, input: MaintenanceInput): number | undefined {
  const sameDayReading = getMeterReadings(ranch, machine).findLast(
    ({ id, date }) => date === input.date && id !== input.id,
  );
  return input.meterReading ?? sameDayReading?.meterReading;
}

/** Logs or edits maintenance. An entry with a `scheduleId` resets that schedule without writing to it. */
export function saveMaintenance(ranch: Ranch, input: MaintenanceInput): Outcome {
  const { id, equipmentId, date, meterReading, cost, notes } = input;
  const machine = ranch.get('equipment', equipmentId);
  if (!machine) return refuse({ equipmentId: 'Choose a machine.' });
  const schedule = ranch
    .where('schedules', 'equipmentId', equipmentId)
    .find((candidate) => candidate.id === input.scheduleId);
  const type = input.type ?? (schedule && inferMaintenanceType(schedule.task));
  if (!type) return refuse({ task: 'Choose what was done.' });

  const fields = { equipmentId, type, date, scheduleId: schedule?.id, meterReading, cost, notes };
  const isMeterKnown = getServiceMeter(ranch, machine, input) !== undefined;
  return propose(ranch, {
    label: `${getMaintenanceTitle(ranch, fields)}, ${machine.name}`,
    writes: [upsert(ranch, 'maintenance', id, fields)],
    problems: {
      meterReading:
        !!schedule?.intervalMeter && !isMeterKnown && 'Enter the meter. The next one is counted from it.',
    },
    questions: [checkReadingOrder(ranch, machine, input)],
  });
}

/** Omits types that duplicate a scheduled task, since logging one of those would not reset the schedule. */
export function getUnscheduledTypes(ranch: Ranch, equipmentId: Id): MaintenanceType[] {
  const schedules = ranch.where('schedules', 'equipmentId', equipmentId);
  const isSameTask = (type: MaintenanceType, task: string): boolean =>
    type === 'oilChange'
      ? inferMaintenanceType(task) === type
      : fold(task) === fold(MAINTENANCE_LABELS[type]);
  return MAINTENANCE_TYPES.filter((type) => !schedules.some(({ task }) => isSameTask(type, task)));
}

/** In minor units. Each is undefined when no amount is recorded. */
export function calculateMachineCosts(
  ranch: Ranch,
  equipmentId: Id,
): Record<'maintenance' | 'expenses' | 'total', number | undefined> {
  const maintenance = sumKnown(
    ranch.where('maintenance', 'equipmentId', equipmentId).map(({ cost }) => cost),
  );
  const expenses = sumKnown(ranch.where('expenses', 'equipmentId', equipmentId).map(({ amount }) => amount));
  return { maintenance, expenses, total: sumKnown([maintenance, expenses]) };
}
