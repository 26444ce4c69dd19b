import { beforeEach, describe, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { addSampleEquipment } from '@/dev/sample/equipment';
import { problemsIn } from '@/dev/sample/outcomes';

import { deleteRecords } from '../core';
import { formatRemaining } from './labels';
import { saveMachine } from './machines';
import { getUnscheduledTypes, saveMaintenance, type MaintenanceInput } from './maintenance';
import { saveMeterReading } from './meter';
import { saveSchedule, type ScheduleInput } from './schedules';
import { findSchedules, getScheduleStatus } from './status';

const today = '2026-10-15';
let draft: Draft;
let equipmentId: string;
let scheduleId: string;

beforeEach(() => {
  draft = createDraft({ today });
  equipmentId = draft.add('equipment', { name: 'Tractor', meterUnit: 'hours', meter: 1_000 }).id;
});

function createScheduleInput(overrides: Partial<ScheduleInput>): ScheduleInput {
  return { equipmentId, task: 'Oil change', lastDoneDate: '2026-09-15', lastDoneMeter: 1_000, ...overrides };
}

function addSchedule(overrides: Partial<ScheduleInput>) {
  scheduleId = draft.run(saveSchedule, createScheduleInput(overrides)).writes[0]!.id;
}

function setMeter(meterReading: number, date = today) {
  draft.run(saveMeterReading, { equipmentId, date, meterReading });
}

function logTask(overrides: Partial<MaintenanceInput> = {}) {
  return draft.run(saveMaintenance, { equipmentId, scheduleId, date: today, ...overrides }).writes[0]!.id;
}

function getRemainingText() {
  return formatRemaining(draft.ranch, getScheduleStatus(draft.ranch, scheduleId)!);
}

describe('a schedule by meter', () => {
  it.each([
    [1_249.5, '0.5 h left'],
    [1_250, 'Due now'],
    [1_260, 'Overdue by 10 h'],
  ])('at %d h reports "%s"', (meter, expected) => {
    addSchedule({ intervalMeter: 250 });
    setMeter(meter);
    expect(getRemainingText()).toBe(expected);
  });

  it('is due at a decimal boundary despite floating-point error', () => {
    addSchedule({ lastDoneMeter: 1_000.2, intervalMeter: 250.4 });
    setMeter(1_250.6);
    expect(getRemainingText()).toBe('Due now');
  });

  it('is due soon in the last tenth of its interval', () => {
    addSchedule({ intervalMeter: 250 });
    setMeter(1_225);
    expect(findSchedules(draft.ranch, 'dueSoon')).toHaveLength(1);
  });
});

describe('a schedule by days', () => {
  it.each([
    [31, '1 day left'],
    [30, 'Due now'],
    [28, 'Overdue by 2 days'],
  ])('with a %d-day interval reports "%s" after 30 days', (intervalDays, expected) => {
    addSchedule({ intervalDays });
    expect(getRemainingText()).toBe(expected);
  });

  it('is recalculated when the date changes', () => {
    addSchedule({ intervalDays: 31 });
    expect(findSchedules(draft.ranch, 'due')).toHaveLength(0);
    draft.today = '2026-10-16';
    expect(findSchedules(draft.ranch, 'due')).toHaveLength(1);
  });
});

it.each([
  [40, 1_100, '150 h or 10 days left'],
  [40, 1_260, 'Overdue by 10 h'],
  [20, 1_100, 'Overdue by 10 days'],
  [20, 1_260, 'Overdue by 10 h and 10 days'],
])('a schedule of 250 h or %d days at %d h reports "%s"', (intervalDays, meter, expected) => {
  addSchedule({ intervalMeter: 250, intervalDays });
  setMeter(meter);
  expect(getRemainingText()).toBe(expected);
});

describe('an overdue schedule', () => {
  beforeEach(() => {
    addSchedule({ intervalMeter: 250 });
    setMeter(1_260, '2026-10-14');
  });

  it.each(['owner', 'hand'] as const)('resets when the %s logs its task', (role) => {
    draft.role = role;
    logTask({ meterReading: 1_262 });
    expect(getRemainingText()).toBe('250 h left');
  });

  it('is restored when the entry that reset it is deleted', () => {
    const id = logTask({ meterReading: 1_262 });
    draft.run(deleteRecords, { kind: 'maintenance', ids: [id], what: 'Service' });
    expect(getRemainingText()).toBe('Overdue by 10 h');
  });

  it('is not reset by unscheduled maintenance', () => {
    logTask({ scheduleId: undefined, type: 'repair', meterReading: 1_262 });
    expect(getRemainingText()).toBe('Overdue by 12 h');
  });

  it('is not reset by an entry older than its starting values', () => {
    logTask({ date: '2026-05-01', meterReading: 750 });
    expect(getRemainingText()).toBe('Overdue by 10 h');
  });

  it('is reset by an entry before its starting date with a higher meter', () => {
    logTask({ date: '2026-09-14', meterReading: 1_200 });
    expect(getRemainingText()).toBe('190 h left');
  });

  it('counts from the latest dated entry, not the latest entered', () => {
    logTask({ meterReading: 1_262 });
    logTask({ date: '2026-10-01', meterReading: 1_100 });
    expect(getRemainingText()).toBe('250 h left');
  });

  it('requires a meter value to reset', () => {
    const outcome = saveMaintenance(draft.ranch, { equipmentId, scheduleId, date: today });
    expect(Object.keys(problemsIn(outcome))).toEqual(['meterReading']);
  });

  it('resets from an earlier same-day reading when the entry has no meter value', () => {
    setMeter(1_265);
    logTask();
    setMeter(1_270);
    expect(getRemainingText()).toBe('245 h left');
  });

  it('is not listed once its machine is retired', () => {
    draft.run(saveMachine, { id: equipmentId, name: 'Tractor', meterUnit: 'hours', retired: true });
    expect(findSchedules(draft.ranch, 'due')).toEqual([]);
  });

  it('replaces the matching maintenance type in the choice of tasks', () => {
    expect(getUnscheduledTypes(draft.ranch, equipmentId)).toEqual([
      'service',
      'repair',
      'inspection',
      'other',
    ]);
  });
});

it.each<[Partial<ScheduleInput>, string]>([
  [{}, 'intervalDays'],
  [{ intervalDays: 1.5 }, 'intervalDays'],
  [{ intervalMeter: 0 }, 'intervalMeter'],
  [{ intervalMeter: NaN }, 'intervalMeter'],
  [{ intervalMeter: 250, lastDoneMeter: undefined }, 'lastDoneMeter'],
  [{ intervalDays: 30, lastDoneDate: '2026-10-16' }, 'lastDoneDate'],
  [{ intervalDays: 30, task: ' ' }, 'task'],
  [{ intervalDays: 30, task: 'grease ' }, 'task'],
])('saveSchedule rejects %o under %s', (overrides, expectedField) => {
  addSchedule({ task: 'Grease', intervalDays: 7 });
  const outcome = saveSchedule(draft.ranch, createScheduleInput(overrides));
  expect(Object.keys(problemsIn(outcome))).toEqual([expectedField]);
});

it.each([1, 2, 3])('sample equipment with seed %d has exactly one schedule due', (seed) => {
  addSampleEquipment(draft, { machineCount: 20, years: 2, seed });
  expect(findSchedules(draft.ranch, 'due')).toMatchObject([{ remainingMeter: -10 }]);
});
