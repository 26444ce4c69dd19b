import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';

import { batchOf, changesBetween, correctEvent, deleteEvent, type EventChanges } from './corrections';
import { logEvent, type EventInput } from './logEvent';

const date = '2026-10-15';
const POUR_ON = {
  product: 'Pour-on',
  dose: 1,
  doseUnit: 'mL',
  dosePerKg: 10,
  unitPrice: 5,
  withdrawalDays: 48,
};

function setUp(logged: Partial<EventInput>) {
  const draft = createDraft({ today: date });
  const animalIds = [200, 250, 300].map((weightKg) => {
    const animalId = draft.addAnimal(`T${weightKg}`);
    draft.add('weights', { animalId, date: '2026-10-01', weightKg, method: 'scale' });
    return animalId;
  });
  const { id } = draft.run(logEvent, { type: 'treatment', date, animalIds, ...logged }).writes[0]!;
  const events = () => animalIds.flatMap((animalId) => draft.ranch.events(draft.animal(animalId)));
  const correct = (changes: EventChanges, wholeBatch = true) =>
    draft.run(correctEvent, { id, wholeBatch, changes });
  const weaningWeights = () => draft.ranch.all('weights').filter(({ occasion }) => occasion === 'weaning');
  return { draft, animalIds, id, events, correct, weaningWeights };
}

describe('correcting an event', () => {
  it('changes the whole batch, and leaves each animal its own dose and cost', () => {
    const { events, correct } = setUp(POUR_ON);
    expect(correct({ lot: 'B7', withdrawalDays: 35 }).label).toBe('Treatment corrected, 3 head');
    expect(events().map(({ lot, withdrawalDays, dose, cost }) => [lot, withdrawalDays, dose, cost])).toEqual([
      ['B7', 35, 20, 100],
      ['B7', 35, 25, 125],
      ['B7', 35, 30, 150],
    ]);
  });

  it('changes one animal alone, and a later change to the batch keeps that', () => {
    const { events, correct } = setUp({ ...POUR_ON, notes: 'Windy' });
    correct({ dose: 12 }, false);
    correct({ notes: undefined });
    expect(events().map(({ dose, notes }) => [dose, notes])).toEqual([
      [12, undefined],
      [25, undefined],
      [30, undefined],
    ]);
  });

  it('works each dose out again for another product', () => {
    const { events, correct } = setUp(POUR_ON);
    correct({
      product: 'Drench',
      dose: 2,
      dosePerKg: 50,
      unitPrice: 10,
      cost: undefined,
      doseCount: 2,
      repeatDays: 14,
    });
    expect(events().map(({ dose, cost, doseNumber, dueDate }) => [dose, cost, doseNumber, dueDate])).toEqual([
      [8, 80, 1, '2026-10-29'],
      [10, 100, 1, '2026-10-29'],
      [12, 120, 1, '2026-10-29'],
    ]);
  });

  it('moves a follow-up from the label with the date, and not one that was picked', () => {
    const { events, correct } = setUp({ product: '7-way', doseCount: 2, repeatDays: 21 });
    correct({ dueDate: '2026-12-01' }, false);
    correct({ date: '2026-10-10' });
    expect(events().map(({ dueDate }) => dueDate)).toEqual(['2026-12-01', '2026-10-31', '2026-10-31']);
  });

  it('refuses what logging would', () => {
    const { draft, id } = setUp(POUR_ON);
    expect(correctEvent(draft.ranch, { id, changes: { date: '2026-10-16', dose: NaN } })).toEqual({
      ok: false,
      problems: { date: 'Pick today or an earlier day.', dose: 'Enter a number.' },
    });
  });

  it("asks before giving up the longer withdrawal of its author's rival version", () => {
    const { draft, id } = setUp(POUR_ON);
    const event = draft.ranch.get('events', id)!;
    const contested = { ...event, rival: { ...event, createdBy: 'hand', withdrawalDays: 60 } };
    const ranch = { ...draft.ranch, get: () => contested as never };
    expect(correctEvent(ranch, { id, changes: { notes: 'Windy' } })).toMatchObject({
      questions: [{ message: 'Hand has since entered 60 days for T200. Saving replaces that.' }],
    });
    expect(correctEvent(ranch, { id, changes: { withdrawalDays: 60 } })).toMatchObject({ questions: [] });
  });

  it('carries the dose along only when the dose or the product was changed', () => {
    const before = { product: 'Pour-on', dose: 20, doseUnit: 'mL', unitPrice: 5, withdrawalDays: 48 };
    expect(Object.keys(changesBetween(before, { ...before, unitPrice: undefined, cost: 90 }))).toEqual([
      'cost',
    ]);
    expect(changesBetween(before, { ...before, dose: 22 })).toEqual({
      dose: 22,
      doseUnit: 'mL',
      unitPrice: 5,
    });
    expect(changesBetween(before, { ...before, product: 'Drench' })).toEqual({
      ...before,
      product: 'Drench',
    });
  });

  it('takes the weights of a weaning along', () => {
    const { draft, id, correct, weaningWeights } = setUp({ type: 'weaning', weightKg: 260 });
    correct({ date: '2026-10-12' });
    correct({ weightKg: 210 }, false);
    expect(weaningWeights().map(({ date: day, weightKg }) => [day, weightKg])).toEqual([
      ['2026-10-12', 210],
      ['2026-10-12', 260],
      ['2026-10-12', 260],
    ]);
    draft.run(deleteEvent, { id, wholeBatch: true });
    expect(weaningWeights()).toEqual([]);
    expect(draft.ranch.all('weights')).toHaveLength(3);
  });
});

describe('a batch', () => {
  it('loses one animal or all of them to a delete', () => {
    const { draft, id, events } = setUp(POUR_ON);
    draft.run(deleteEvent, { id });
    expect(events()).toHaveLength(2);
    draft.run(deleteEvent, { id: events()[0]!.id, wholeBatch: true });
    expect(events()).toEqual([]);
    expect(deleteEvent(draft.ranch, { id }).ok).toBe(false);
  });

  it('at the chute is one product of one working, and for a hand only their own part', () => {
    const { draft, animalIds } = setUp(POUR_ON);
    const working = draft.add('workings', {
      name: 'Fall',
      date,
      weigh: false,
      pregCheck: false,
      products: [],
      tasks: [],
    });
    for (const animalId of animalIds) {
      for (const product of ['Pinkeye', '7-way']) {
        draft.run(logEvent, {
          type: 'vaccination',
          date,
          animalIds: [animalId],
          product,
          workingId: working.id,
        });
      }
      draft.role = 'hand';
    }
    const worked = draft.ranch.where('events', 'workingId', working.id);
    expect(batchOf(draft.ranch, worked.at(-1)!)).toHaveLength(2);
    expect(correctEvent(draft.ranch, { id: worked[0]!.id, changes: { lot: 'X' } }).ok).toBe(false);
    draft.role = 'owner';
    expect(batchOf(draft.ranch, worked.at(-1)!).map(({ product }) => product)).toEqual([
      '7-way',
      '7-way',
      '7-way',
    ]);
  });
});
