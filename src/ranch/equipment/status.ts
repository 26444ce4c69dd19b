import { addDays, daysBetween, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { roundTo } from '@/src/records/numbers';
import { fold } from '@/src/records/text';

import { compareDated, inOrder, memoOnInputs, type Ranch } from '../core';
import { getMachines } from './machines';
import { getMeterReadings } from './meter';
import type { Machine, MachineStatus, Maintenance, Schedule, ScheduleStatus } from './types';

const DUE_SOON_DAYS = 7;
/** The elapsed fraction of `intervalMeter` from which a schedule is due soon. */
const DUE_SOON_METER_PROGRESS = 0.9;
/** Keeps a weekly task from being due soon as soon as it is done. */
const DUE_SOON_DAY_PROGRESS = 0.75;
/** Rounding removes the floating-point error from sums such as 1000.1 + 250.2. */
const METER_DECIMALS = 5;
const STATE_ORDER = { due: 0, dueSoon: 1, notDue: 2, retired: 3 };

/** The date and meter value at which a task done at `done` is next due. */
export function calculateNextDue(
  { intervalDays, intervalMeter }: Pick<Schedule, 'intervalDays' | 'intervalMeter'>,
  done: { date: Day; meter: number | undefined },
): { date: Day | undefined; meter: number | undefined } {
  return {
    date: intervalDays ? addDays(done.date, intervalDays) : undefined,
    meter:
      intervalMeter && done.meter !== undefined
        ? roundTo(done.meter + intervalMeter, METER_DECIMALS)
        : undefined,
  };
}

/** Compares meters too, because the starting date of a meter-only schedule is often left at today. */
function isAfterStart(entry: Maintenance, schedule: Schedule): boolean {
  return (
    entry.date >= schedule.lastDoneDate || (entry.meterReading ?? 0) > (schedule.lastDoneMeter ?? Infinity)
  );
}

function calculateScheduleStatus(ranch: Ranch, machine: Machine, schedule: Schedule): ScheduleStatus {
  const readings = getMeterReadings(ranch, machine);
  const lastMaintenance = inOrder(ranch.where('maintenance', 'equipmentId', machine.id)).findLast(
    (entry) => entry.scheduleId === schedule.id && isAfterStart(entry, schedule),
  );
  // The entry's own reading, or else the latest one before it.
  const doneReading =
    lastMaintenance && readings.findLast((reading) => compareDated(reading, lastMaintenance) <= 0);
  const lastDoneDate = lastMaintenance?.date ?? schedule.lastDoneDate;
  const lastDoneMeter = doneReading?.meterReading ?? schedule.lastDoneMeter;

  const due = calculateNextDue(schedule, { date: lastDoneDate, meter: lastDoneMeter });
  const meter = Math.max(readings.at(-1)?.meterReading ?? machine.meter ?? 0, lastDoneMeter ?? 0);
  const remainingDays = due.date === undefined ? undefined : daysBetween(ranch.today, due.date);
  const remainingMeter = due.meter === undefined ? undefined : roundTo(due.meter - meter, METER_DECIMALS);
  return {
    schedule,
    machine,
    lastMaintenance,
    lastDoneDate,
    lastDoneMeter,
    dueMeter: due.meter,
    remainingDays,
    remainingMeter,
    ...calculateUrgency(schedule, remainingDays, remainingMeter),
  };
}

function calculateProgress(remaining: number | undefined, interval: number | undefined): number {
  return remaining === undefined || !interval ? 0 : (interval - remaining) / interval;
}

function calculateUrgency(
  schedule: Schedule,
  remainingDays: number | undefined,
  remainingMeter: number | undefined,
): Pick<ScheduleStatus, 'progress' | 'state'> {
  const dayProgress = calculateProgress(remainingDays, schedule.intervalDays);
  const meterProgress = calculateProgress(remainingMeter, schedule.intervalMeter);
  const progress = Math.max(dayProgress, meterProgress);
  if (progress >= 1) return { progress, state: 'due' };
  const isSoonByDate = dayProgress >= DUE_SOON_DAY_PROGRESS && (remainingDays ?? Infinity) <= DUE_SOON_DAYS;
  return { progress, state: isSoonByDate || meterProgress >= DUE_SOON_METER_PROGRESS ? 'dueSoon' : 'notDue' };
}

function compareUrgency(a: ScheduleStatus, b: ScheduleStatus): number {
  return STATE_ORDER[a.state] - STATE_ORDER[b.state] || b.progress - a.progress;
}

const calculateMachineStatus = memoOnInputs(
  ({ ranch, machine }: { ranch: Ranch; machine: Machine }) => [
    machine,
    ranch.where('meterReadings', 'equipmentId', machine.id),
    ranch.where('maintenance', 'equipmentId', machine.id),
    ranch.where('schedules', 'equipmentId', machine.id),
    ranch.today,
  ],
  ({ ranch, machine }): MachineStatus => {
    const lastReading = getMeterReadings(ranch, machine).at(-1);
    const schedules = ranch
      .where('schedules', 'equipmentId', machine.id)
      .map((schedule) => calculateScheduleStatus(ranch, machine, schedule))
      .sort(compareUrgency);
    return { machine, meter: lastReading?.meterReading ?? machine.meter, lastReading, schedules };
  },
);

/** Cached until one of the machine's records or `ranch.today` changes. */
export function getMachineStatus(ranch: Ranch, machine: Machine): MachineStatus {
  return calculateMachineStatus({ ranch, machine });
}

function getSortRank({ machine, schedules }: MachineStatus): number {
  return STATE_ORDER[machine.retired ? 'retired' : (schedules[0]?.state ?? 'notDue')];
}

/** Machines that match every word of `query`, sorted by their most urgent state and then by name. */
export function searchMachines(ranch: Ranch, query: string): MachineStatus[] {
  const terms = fold(query).split(/\s+/);
  return getMachines(ranch)
    .filter(({ name, type, year, make, model, serial }) => {
      const text = fold([name, type, year, make, model, serial].join(' '));
      return terms.every((term) => text.includes(term));
    })
    .map((machine) => getMachineStatus(ranch, machine))
    .sort((a, b) => getSortRank(a) - getSortRank(b));
}

/** The schedules in `state`, most urgent first. Retired machines are excluded. */
export function findSchedules(ranch: Ranch, state: ScheduleStatus['state']): ScheduleStatus[] {
  return getMachines(ranch)
    .filter((machine) => !machine.retired)
    .flatMap((machine) => getMachineStatus(ranch, machine).schedules)
    .filter((status) => status.state === state)
    .sort(compareUrgency);
}

export function getScheduleStatus(ranch: Ranch, scheduleId: Id | undefined): ScheduleStatus | undefined {
  const machine = ranch.get('equipment', ranch.get('schedules', scheduleId)?.equipmentId);
  return (
    machine && getMachineStatus(ranch, machine).schedules.find(({ schedule }) => schedule.id === scheduleId)
  );
}
