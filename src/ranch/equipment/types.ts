import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';

export type Machine = Saved<'equipment'>;
export type Maintenance = Saved<'maintenance'>;
export type Schedule = Saved<'schedules'>;

/** A `meterReadings` record, or a `maintenance` record that has a `meterReading`. */
export type MeterReading = Omit<Saved<'meterReadings'>, 'rival'>;

/** The state of a schedule, derived from its machine's maintenance and meter readings. */
export interface ScheduleStatus {
  schedule: Schedule;
  machine: Machine;
  /** The entry that last reset the schedule. Undefined while the schedule's starting values apply. */
  lastMaintenance: Maintenance | undefined;
  lastDoneDate: Day;
  lastDoneMeter: number | undefined;
  dueMeter: number | undefined;
  /** Undefined without `intervalDays`, and negative when overdue. */
  remainingDays: number | undefined;
  /** Undefined without `intervalMeter`, and negative when overdue. */
  remainingMeter: number | undefined;
  /** The larger elapsed fraction of the two intervals. It exceeds 1 when overdue. */
  progress: number;
  state: 'due' | 'dueSoon' | 'notDue';
}

export interface MachineStatus {
  machine: Machine;
  meter: number | undefined;
  lastReading: MeterReading | undefined;
  /** Sorted by urgency, descending. */
  schedules: readonly ScheduleStatus[];
}
