import { beforeEach, describe, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';

import { deleteMachine, saveMachine, type MachineInput } from './machines';
import { calculateMachineCosts } from './maintenance';
import { searchMachines } from './status';

const date = '2026-10-15';
const TRACTOR: MachineInput = { name: 'Tractor', meterUnit: 'hours' };
let draft: Draft;

beforeEach(() => {
  draft = createDraft({ today: date });
});

function addMachine(overrides: Partial<MachineInput> = {}) {
  return draft.run(saveMachine, { ...TRACTOR, ...overrides }).writes[0]!.id;
}

function searchNames(query: string) {
  return searchMachines(draft.ranch, query).map(({ machine }) => machine.name);
}

describe('saveMachine', () => {
  it.each<[Partial<MachineInput>, string]>([
    [{ name: ' ' }, 'name'],
    [{ name: ' baler' }, 'name'],
    [{ year: 98 }, 'year'],
    [{ meterReading: NaN }, 'meterReading'],
  ])('rejects %o under %s', (overrides, expectedField) => {
    addMachine({ name: 'Baler' });
    const outcome = saveMachine(draft.ranch, { ...TRACTOR, ...overrides });
    expect(Object.keys(problemsIn(outcome))).toEqual([expectedField]);
  });

  it('requires confirmation to change the unit of a meter with readings', () => {
    const id = addMachine({ meterReading: 1_000 });
    const outcome = saveMachine(draft.ranch, { ...TRACTOR, id, meterUnit: 'miles' });
    expect(questionsIn(outcome)).toMatchObject([{ title: 'Change the meter to miles?' }]);
  });

  it('rejects a hand’s edit of the owner’s machine', () => {
    const id = addMachine();
    draft.role = 'hand';
    expect(problemsIn(saveMachine(draft.ranch, { ...TRACTOR, id })).form).toMatch(/Only the owner/);
  });
});

describe('deleteMachine', () => {
  it('deletes the machine’s readings, maintenance and schedules', () => {
    const equipmentId = addMachine({ meterReading: 1_000 });
    draft.add('maintenance', { equipmentId, type: 'repair', date });
    draft.add('schedules', { equipmentId, task: 'Grease', intervalDays: 7, lastDoneDate: date });
    draft.run(deleteMachine, { id: equipmentId });
    expect(draft.documents()).toEqual([]);
  });

  it('keeps and unlinks its expenses', () => {
    const equipmentId = addMachine();
    draft.add('expenses', { equipmentId, category: 'fuel', date, amount: 80_00 });
    draft.run(deleteMachine, { id: equipmentId });
    const expenses = draft.ranch.all('expenses').map((expense) => [expense.amount, expense.equipmentId]);
    expect(expenses).toEqual([[80_00, undefined]]);
  });

  it('keeps a hand’s machine visible while another user’s record refers to it', () => {
    draft.role = 'hand';
    const equipmentId = addMachine({ meterReading: 1_000 });
    draft.role = 'owner';
    draft.add('maintenance', { equipmentId, type: 'repair', date });
    draft.role = 'hand';
    draft.run(deleteMachine, { id: equipmentId });
    expect(draft.documents().map(({ kind }) => kind)).toEqual(['equipment', 'meterReadings', 'maintenance']);
  });
});

describe('searchMachines', () => {
  it('sorts machines with a task due first and retired ones last', () => {
    addMachine({ name: 'ATV', retired: true });
    addMachine({ name: 'Baler' });
    const equipmentId = addMachine();
    draft.add('schedules', { equipmentId, task: 'Grease', intervalDays: 7, lastDoneDate: '2026-10-01' });
    expect(searchNames('')).toEqual(['Tractor', 'Baler', 'ATV']);
  });

  it('matches every word against the name, make and serial', () => {
    addMachine({ make: 'John Deere', serial: 'L06120M' });
    addMachine({ name: 'Baler', make: 'John Deere' });
    expect(searchNames('6120 deere')).toEqual(['Tractor']);
  });
});

describe('calculateMachineCosts', () => {
  it('adds maintenance costs and linked expenses', () => {
    const equipmentId = addMachine();
    draft.add('maintenance', { equipmentId, type: 'repair', date, cost: 120_50 });
    draft.add('expenses', { equipmentId, category: 'fuel', date, amount: 80_00 });
    const expected = { maintenance: 120_50, expenses: 80_00, total: 200_50 };
    expect(calculateMachineCosts(draft.ranch, equipmentId)).toEqual(expected);
  });

  it('returns an undefined total when no cost is recorded', () => {
    const equipmentId = addMachine();
    draft.add('maintenance', { equipmentId, type: 'repair', date });
    expect(calculateMachineCosts(draft.ranch, equipmentId).total).toBeUndefined();
  });
});
