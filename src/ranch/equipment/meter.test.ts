import { beforeEach, describe, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';

import { deleteRecords } from '../core';
import { saveMachine } from './machines';
import { saveMaintenance } from './maintenance';
import { saveMeterReading, type MeterReadingInput } from './meter';
import { getMachineStatus } from './status';

const today = '2026-10-15';
let draft: Draft;
let equipmentId: string;

beforeEach(() => {
  draft = createDraft({ today });
  const plan = draft.run(saveMachine, { name: 'Tractor', meterUnit: 'hours', meterReading: 1_000 });
  equipmentId = plan.writes[0]!.id;
});

function proposeReading(overrides: Partial<MeterReadingInput>) {
  return saveMeterReading(draft.ranch, { equipmentId, date: today, ...overrides });
}

function getMeter() {
  return getMachineStatus(draft.ranch, draft.ranch.get('equipment', equipmentId)!).meter;
}

describe('the current meter', () => {
  it('is the latest entered of same-day readings, even when lower', () => {
    draft.save(proposeReading({ meterReading: 0 }));
    expect(getMeter()).toBe(0);
  });

  it('follows a reading logged with maintenance', () => {
    draft.run(saveMaintenance, { equipmentId, type: 'repair', date: today, meterReading: 1_010 });
    expect(getMeter()).toBe(1_010);
  });

  it('is unchanged by maintenance dated before the machine was added', () => {
    draft.run(saveMaintenance, { equipmentId, type: 'repair', date: '2026-03-01', meterReading: 800 });
    expect(getMeter()).toBe(1_000);
  });

  it('reverts when the latest reading is deleted', () => {
    const ids = draft.save(proposeReading({ meterReading: 1_260 })).writes.map(({ id }) => id);
    draft.run(deleteRecords, { kind: 'meterReadings', ids, what: 'Meter reading' });
    expect(getMeter()).toBe(1_000);
  });
});

describe('confirmation', () => {
  it('is required for a reading lower than the last', () => {
    expect(questionsIn(proposeReading({ meterReading: 126 }))).toMatchObject([
      { title: 'Lower than the last reading', message: 'Tractor read 1,000 h on Oct 15. Is 126 h right?' },
    ]);
  });

  it('is required for maintenance with a reading lower than the last', () => {
    const outcome = saveMaintenance(draft.ranch, {
      equipmentId,
      type: 'repair',
      date: today,
      meterReading: 9,
    });
    expect(questionsIn(outcome)).toMatchObject([{ title: 'Lower than the last reading' }]);
  });

  it('is required for a back-dated reading higher than a later one', () => {
    const outcome = proposeReading({ date: '2026-03-01', meterReading: 8_000 });
    expect(questionsIn(outcome)).toMatchObject([{ title: 'Higher than a later reading' }]);
  });

  it('is not required for a lower back-dated reading', () => {
    expect(questionsIn(proposeReading({ date: '2026-03-01', meterReading: 800 }))).toEqual([]);
  });

  it('is not required to correct a reading downward', () => {
    const { id } = draft.save(proposeReading({ meterReading: 12_600 })).writes[0]!;
    expect(questionsIn(proposeReading({ id, meterReading: 1_260 }))).toEqual([]);
  });
});

it.each<[Partial<MeterReadingInput>, string]>([
  [{}, 'meterReading'],
  [{ meterReading: -1 }, 'meterReading'],
  [{ meterReading: NaN }, 'meterReading'],
  [{ meterReading: 1_100, date: '2026-10-16' }, 'date'],
])('saveMeterReading rejects %o under %s', (overrides, expectedField) => {
  expect(Object.keys(problemsIn(proposeReading(overrides)))).toEqual([expectedField]);
});
