import { z } from 'zod';

import { day, id, label, money, notes, optional, quantity } from './values';

const meter = z.number().min(0).max(1e8);

export const METER_UNITS = ['hours', 'miles', 'km'] as const;
export type MeterUnit = (typeof METER_UNITS)[number];

export const MAINTENANCE_TYPES = ['oilChange', 'service', 'repair', 'inspection', 'other'] as const;
export type MaintenanceType = (typeof MAINTENANCE_TYPES)[number];

/** `meter` is the starting value. Dated readings and services carry it on. */
export const machine = z.object({
  name: label,
  meterUnit: z.enum(METER_UNITS),
  ...optional({
    type: label,
    make: label,
    model: label,
    year: z.int().min(1900).max(2199),
    serial: label,
    meter,
    /** Sold or scrapped. Its history and costs remain, and its schedules are never due. */
    retired: z.boolean(),
    notes,
  }),
});

export const meterReading = z.object({ equipmentId: id, date: day, meterReading: meter });

export const maintenance = z.object({
  equipmentId: id,
  type: z.enum(MAINTENANCE_TYPES),
  date: day,
  ...optional({ scheduleId: id, meterReading: meter, cost: money, notes }),
});

/** The last-done values are starting values. Logging the task carries them on. */
export const schedule = z.object({
  equipmentId: id,
  task: label,
  lastDoneDate: day,
  ...optional({ intervalDays: z.int().min(1).max(36_500), intervalMeter: quantity, lastDoneMeter: meter }),
});
