import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { MaintenanceType } from '@/src/records/schemas/equipment';
import { fold } from '@/src/records/text';

import { propose, refuse, upsert, type Outcome, type Ranch } from '../core';
import { formatMeter } from './labels';
import { MACHINE_DELETED_MESSAGE } from './machines';
import { getMachineStatus, getScheduleStatus } from './status';

export type ScheduleInput = Fields<'schedules'> & { id?: Id };

export function saveSchedule(ranch: Ranch, { id, ...input }: ScheduleInput): Outcome {
  const machine = ranch.get('equipment', input.equipmentId);
  if (!machine) return refuse({ form: MACHINE_DELETED_MESSAGE });
  const { task, intervalDays, intervalMeter, lastDoneMeter } = input;
  // Listed explicitly, so that an omitted value clears the stored one.
  const fields = { ...input, intervalDays, intervalMeter, lastDoneMeter };
  const existing = ranch.get('schedules', id);
  const { meter = Infinity, schedules } = getMachineStatus(ranch, machine);
  const isNewName = !existing || fold(existing.task) !== fold(task);
  const isDuplicate = isNewName && schedules.some(({ schedule }) => fold(schedule.task) === fold(task));
  const baseMeter = getScheduleStatus(ranch, id)?.lastMaintenance?.meterReading ?? lastDoneMeter;
  const isAboveMeter = lastDoneMeter !== existing?.lastDoneMeter && (lastDoneMeter ?? 0) > meter;
  return propose(ranch, {
    label: `${task.trim()} scheduled for ${machine.name}`,
    writes: [upsert(ranch, 'schedules', id, fields)],
    problems: {
      task: isDuplicate && `${machine.name} already has a schedule for this.`,
      intervalDays:
        intervalDays === undefined && intervalMeter === undefined && 'Say how often: by meter, days or both.',
      lastDoneMeter:
        intervalMeter !== undefined && baseMeter === undefined && 'Enter the meter to count from.',
    },
    questions: [
      isAboveMeter && {
        title: 'Higher than the last reading',
        message: `${machine.name} last read ${formatMeter(ranch, machine, meter)}. Was this done at ${formatMeter(ranch, machine, lastDoneMeter)}?`,
        confirm: 'Save anyway',
      },
    ],
  });
}

/** The maintenance type under which a scheduled task is logged. */
export function inferMaintenanceType(task: string): MaintenanceType {
  if (/^(change )?(engine )?oil\b/i.test(task)) return 'oilChange';
  return /inspect/i.test(task) ? 'inspection' : 'service';
}
