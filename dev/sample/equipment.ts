import { saveMachine, type MachineInput } from '@/src/ranch/equipment/machines';
import { saveMaintenance } from '@/src/ranch/equipment/maintenance';
import { saveMeterReading } from '@/src/ranch/equipment/meter';
import { saveSchedule } from '@/src/ranch/equipment/schedules';
import { addDays, yearOf } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import type { Draft } from './draft';
import { getCreatedId } from './outcomes';
import { seededRandom, type Random } from './random';

export interface SampleEquipmentOptions {
  machineCount: number;
  years: number;
  seed: number;
}

interface TaskTemplate {
  task: string;
  intervalMeter?: number;
  intervalDays?: number;
  /** In major currency units. */
  typicalCost: number;
}

interface MachineTemplate {
  fields: MachineInput;
  /** Meter units per day. Zero for a machine without a meter. */
  dailyUsage: number;
  tasks: TaskTemplate[];
  repairs: string[];
}

const TEMPLATES: MachineTemplate[] = [
  {
    fields: {
      name: 'Loader tractor',
      type: 'Tractor',
      make: 'John Deere',
      model: '6120M',
      meterUnit: 'hours',
    },
    dailyUsage: 2,
    tasks: [
      { task: 'Oil change', intervalMeter: 250, typicalCost: 185 },
      { task: 'Hydraulic fluid', intervalMeter: 1_000, intervalDays: 730, typicalCost: 460 },
    ],
    repairs: ['Replaced a loader hose', 'New front tire', 'Rebuilt the starter'],
  },
  {
    fields: { name: 'Feed truck', type: 'Truck', make: 'Ford', model: 'F-350', meterUnit: 'miles' },
    dailyUsage: 38,
    tasks: [
      { task: 'Oil change', intervalMeter: 5_000, intervalDays: 180, typicalCost: 130 },
      { task: 'Fuel filter', intervalMeter: 15_000, typicalCost: 95 },
    ],
    repairs: ['Front brake pads', 'New batteries', 'Cake feeder motor'],
  },
  {
    fields: { name: 'Side-by-side', type: 'ATV', make: 'Polaris', model: 'Ranger', meterUnit: 'hours' },
    dailyUsage: 0.8,
    tasks: [{ task: 'Oil change', intervalMeter: 100, typicalCost: 55 }],
    repairs: ['Drive belt', 'Rear CV axle'],
  },
  {
    fields: {
      name: 'Stock trailer',
      type: 'Trailer',
      make: 'Wilson',
      model: 'Ranch Hand',
      meterUnit: 'miles',
    },
    dailyUsage: 0,
    tasks: [{ task: 'Pack bearings', intervalDays: 365, typicalCost: 120 }],
    repairs: ['Rewired the tail lights', 'Two new tires'],
  },
  {
    fields: { name: 'Skid steer', type: 'Skid steer', make: 'Bobcat', model: 'S650', meterUnit: 'hours' },
    dailyUsage: 1,
    tasks: [
      { task: 'Oil change', intervalMeter: 250, typicalCost: 140 },
      { task: 'Air filter', intervalMeter: 500, typicalCost: 70 },
    ],
    repairs: ['Bucket cutting edge', 'Resealed a lift cylinder'],
  },
  {
    fields: { name: 'Round baler', type: 'Baler', make: 'Vermeer', model: '605N', meterUnit: 'hours' },
    dailyUsage: 0,
    tasks: [{ task: 'Inspection', intervalDays: 365, typicalCost: 340 }],
    repairs: ['Pickup teeth', 'Spliced a belt'],
  },
  {
    fields: { name: 'Well generator', type: 'Generator', make: 'Honda', model: 'EB5000', meterUnit: 'hours' },
    dailyUsage: 0.6,
    tasks: [{ task: 'Oil change', intervalMeter: 100, typicalCost: 20 }],
    repairs: ['Cleaned the carburetor'],
  },
];

const READING_INTERVAL_DAYS = 90;
const OVERDUE_DAYS = 5;

/** One machine's simulated use. `age` is a number of days before `draft.today`. */
interface Simulation {
  draft: Draft;
  random: Random;
  equipmentId: Id;
  dayCount: number;
  getMeter(age: number): number | undefined;
}

function generateCost({ draft, random }: Simulation, typicalCost: number): number {
  return draft.ranch.measures.money.toStored(Math.round(typicalCost * (0.85 + 0.3 * random.next())));
}

function addScheduleHistory(
  simulation: Simulation,
  template: TaskTemplate,
  isOverdue: boolean,
  dailyUsage: number,
): void {
  const { draft, random, equipmentId, dayCount, getMeter } = simulation;
  const { typicalCost, ...schedule } = template;
  const periodDays = Math.floor(
    Math.min(schedule.intervalDays ?? Infinity, (schedule.intervalMeter ?? Infinity) / dailyUsage),
  );
  const lastAge = isOverdue ? periodDays + OVERDUE_DAYS : random.between(1, periodDays - 3);
  const firstAge = lastAge + Math.max(0, Math.floor((dayCount - lastAge) / periodDays)) * periodDays;
  const scheduleId = getCreatedId(
    draft.run(saveSchedule, {
      ...schedule,
      equipmentId,
      lastDoneDate: addDays(draft.today, -firstAge),
      lastDoneMeter: getMeter(firstAge),
    }),
  );
  for (let age = firstAge - periodDays; age >= lastAge; age -= periodDays) {
    draft.run(saveMaintenance, {
      equipmentId,
      scheduleId,
      date: addDays(draft.today, -age),
      meterReading: getMeter(age),
      cost: generateCost(simulation, typicalCost),
    });
  }
}

function addRepairs(simulation: Simulation, repairs: readonly string[]): void {
  const { draft, random, equipmentId, dayCount, getMeter } = simulation;
  for (let age = random.between(2, 200); age < dayCount; age += random.between(200, 500)) {
    draft.run(saveMaintenance, {
      equipmentId,
      type: 'repair',
      date: addDays(draft.today, -age),
      meterReading: getMeter(age),
      cost: generateCost(simulation, random.between(80, 600)),
      notes: random.pick(repairs),
    });
  }
}

function addReadings({ draft, equipmentId, dayCount, getMeter }: Simulation): void {
  for (let age = 0; age < dayCount; age += READING_INTERVAL_DAYS) {
    const meterReading = getMeter(age);
    if (meterReading === undefined) return;
    draft.run(saveMeterReading, { equipmentId, date: addDays(draft.today, -age), meterReading });
  }
}

/** Adds machines with `years` of history ending at `draft.today`. Exactly one schedule is overdue. */
export function addSampleEquipment(
  draft: Draft,
  { machineCount, years, seed }: SampleEquipmentOptions,
): void {
  const random = seededRandom(seed);
  const dayCount = Math.round(years * 365);
  for (let index = 0; index < machineCount; index++) {
    const { fields, dailyUsage, tasks, repairs } = TEMPLATES[index % TEMPLATES.length] as MachineTemplate;
    const copyNumber = Math.floor(index / TEMPLATES.length) + 1;
    const lifetimeDays = dayCount + random.between(730, 1_500);
    const equipmentId = getCreatedId(
      draft.run(saveMachine, {
        ...fields,
        name: copyNumber > 1 ? `${fields.name} ${copyNumber}` : fields.name,
        year: yearOf(addDays(draft.today, -lifetimeDays)),
        serial: `${random.between(10_000_000, 99_999_999)}`,
      }),
    );
    const getMeter = (age: number): number | undefined =>
      dailyUsage > 0 ? Math.round((lifetimeDays - age) * dailyUsage) : undefined;
    const simulation = { draft, random, equipmentId, dayCount, getMeter };
    for (const task of tasks)
      addScheduleHistory(simulation, task, index === 0 && task === tasks[0], dailyUsage);
    addRepairs(simulation, repairs);
    addReadings(simulation);
  }
}
