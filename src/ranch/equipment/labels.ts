import { formatDay, type Day } from '@/src/records/days';
import { UNKNOWN } from '@/src/records/numbers';
import type { MaintenanceType, MeterUnit } from '@/src/records/schemas/equipment';
import { counted } from '@/src/records/text';

import type { Ranch } from '../core';
import type { Machine, Maintenance, MeterReading, ScheduleStatus } from './types';

export const MAINTENANCE_LABELS: Record<MaintenanceType, string> = {
  oilChange: 'Oil change',
  service: 'Service',
  repair: 'Repair',
  inspection: 'Inspection',
  other: 'Other',
};

export const METER_UNIT_LABELS: Record<MeterUnit, { name: string; symbol: string }> = {
  hours: { name: 'Hours', symbol: 'h' },
  miles: { name: 'Miles', symbol: 'mi' },
  km: { name: 'Kilometers', symbol: 'km' },
};

function joinParts(separator: string, ...parts: (string | number | false | undefined)[]): string {
  return parts.filter(Boolean).join(separator);
}

/** "1,260 h", or a dash when `value` is undefined or NaN. */
export function formatMeter(ranch: Ranch, machine: Machine, value: number | undefined): string {
  if (!Number.isFinite(value)) return UNKNOWN;
  return `${ranch.measures.number.figure(value)} ${METER_UNIT_LABELS[machine.meterUnit].symbol}`;
}

/** "1,260 h on Oct 3". */
export function formatReading(ranch: Ranch, machine: Machine, reading: MeterReading): string {
  return `${formatMeter(ranch, machine, reading.meterReading)} on ${formatDay(reading.date, ranch.today)}`;
}

/** "2016 John Deere 6120M". The type replaces a missing model. Empty when none of these is set. */
export function formatModel({ year, make, model, type }: Machine): string {
  return joinParts(' ', year, make, model ?? type);
}

/** The scheduled task's name, or the label of the maintenance type. */
export function getMaintenanceTitle(ranch: Ranch, entry: Pick<Maintenance, 'type' | 'scheduleId'>): string {
  return ranch.get('schedules', entry.scheduleId)?.task ?? MAINTENANCE_LABELS[entry.type] ?? 'Service';
}

/** "Every 250 h or 180 days". */
export function formatInterval(ranch: Ranch, { machine, schedule }: ScheduleStatus): string {
  const { intervalMeter, intervalDays } = schedule;
  const meterText = intervalMeter && formatMeter(ranch, machine, intervalMeter);
  return `Every ${joinParts(' or ', meterText, intervalDays && counted(intervalDays, 'day'))}`;
}

/** "Mar 1 at 1,000 h". */
export function formatLastDone(ranch: Ranch, status: ScheduleStatus): string {
  const { machine, lastDoneDate, lastDoneMeter } = status;
  const meterText = lastDoneMeter !== undefined && formatMeter(ranch, machine, lastDoneMeter);
  return joinParts(' at ', formatDay(lastDoneDate, ranch.today), meterText);
}

/** "1,250 h or Aug 28". Empty when both values are undefined. */
export function formatNextDue(ranch: Ranch, machine: Machine, due: { date?: Day; meter?: number }): string {
  const meterText = due.meter !== undefined && formatMeter(ranch, machine, due.meter);
  return joinParts(' or ', meterText, due.date && formatDay(due.date, ranch.today));
}

/** "Overdue by 10 h", "Due now" or "240 h or 30 days left". */
export function formatRemaining(ranch: Ranch, status: ScheduleStatus): string {
  const { machine, state, remainingMeter = 0, remainingDays = 0 } = status;
  const meterText = formatMeter(ranch, machine, Math.abs(remainingMeter));
  const daysText = counted(Math.abs(remainingDays), 'day');
  if (state === 'due') {
    const overdue = joinParts(' and ', remainingMeter < 0 && meterText, remainingDays < 0 && daysText);
    return overdue ? `Overdue by ${overdue}` : 'Due now';
  }
  const remaining = joinParts(' or ', remainingMeter > 0 && meterText, remainingDays > 0 && daysText);
  return remaining ? `${remaining} left` : 'Meter when last done is not recorded';
}
