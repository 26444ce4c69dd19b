import { describe, expect, it } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { EVENT_TYPES } from '@/src/records/schemas/health';

import { classWord } from '../herd/words';
import { correctEvent } from './corrections';
import { describeEvent } from './describe';
import { partitionByEligibility } from './eventChecks';
import { earlierAnswers } from './history';
import { logEvent, type EventInput } from './logEvent';

const date = '2026-10-15';

function setUp() {
  const draft = createDraft({ today: date });
  const cow = draft.addAnimal('41');
  const steer = draft.addAnimal('641', { sex: 'steer' });
  const calf = draft.addAnimal('650', { sex: 'male', origin: 'born', birthDate: '2026-03-01', damId: cow });
  const problems = (input: Partial<EventInput>) => {
    const outcome = logEvent(draft.ranch, { type: 'treatment', date, animalIds: [cow], ...input });
    return outcome.ok ? undefined : outcome.problems;
  };
  const told = (id: string) => describeEvent(draft.ranch, draft.ranch.events(draft.animal(id)).at(-1)!);
  return { draft, cow, steer, calf, all: [cow, steer, calf], problems, told };
}

describe('logging an event', () => {
  it('writes one for each animal, with the cost per head, as one batch', () => {
    const { draft, all, cow } = setUp();
    const plan = draft.run(logEvent, { type: 'vaccination', date, animalIds: [...all, cow], cost: 500 });
    const events = draft.ranch.all('events');
    expect(plan.label).toBe('Vaccination, 3 head');
    expect(events.map(({ animalId, cost }) => [animalId, cost])).toEqual(all.map((id) => [id, 500]));
    expect(draft.ranch.where('events', 'batchId', events[0]!.batchId!)).toHaveLength(3);
  });

  it('takes 500 head, and not 501', () => {
    const { draft, problems } = setUp();
    const ids = Array.from({ length: 501 }, (_, index) => draft.addAnimal(`R${index}`));
    expect(problems({ animalIds: ids.slice(1) })).toBeUndefined();
    expect(problems({ animalIds: ids })?.animalIds).toContain('at most 500');
  });

  it('names and leaves out those it cannot apply to', () => {
    const { draft, all, cow, steer, problems, told } = setUp();
    const check: EventInput = {
      type: 'pregCheck',
      date,
      animalIds: all,
      result: 'bred',
      daysBred: 120,
      method: 'Ultrasound',
    };
    expect(partitionByEligibility(draft.ranch, draft.ranch.animals(), check).leftOut).toBe(
      '641 (steer); 650 (bull)',
    );
    expect(draft.run(logEvent, check).writes).toHaveLength(1);
    expect(told(cow)).toEqual({
      title: 'Preg check · bred',
      detail: '120 days bred · Due Mar 27, 2027 · Ultrasound',
    });
    expect(problems({ ...check, animalIds: [steer] })).toEqual({
      animalIds: "Preg check can't apply to 641 (steer).",
    });
  });

  it('makes a steer of a bull calf, once', () => {
    const { draft, all, calf, problems } = setUp();
    draft.run(logEvent, { type: 'castration', date, animalIds: all, method: 'Band' });
    expect(classWord(draft.animal(calf))).toBe('Steer');
    expect(problems({ type: 'castration', animalIds: [calf] })?.animalIds).toContain(
      '650 (already castrated)',
    );
  });

  it('weans into a group, with each weight from the scale and an average as an estimate', () => {
    const { draft, all, cow, steer, calf } = setUp();
    const groupId = draft.add('groups', { name: 'Weaned' }).id;
    draft.run(logEvent, {
      type: 'weaning',
      date,
      animalIds: all,
      groupId,
      weightKg: 240,
      weightsKg: { [calf]: 251 },
    });
    expect(all.map((id) => draft.animal(id).groupId)).toEqual([undefined, groupId, groupId]);
    expect(draft.animal(cow).weanedOn).toBeUndefined();
    expect(draft.ranch.all('weights')).toMatchObject([
      { animalId: steer, weightKg: 240, method: 'estimate', occasion: 'weaning' },
      { animalId: calf, weightKg: 251, method: 'scale', occasion: 'weaning' },
    ]);
  });

  it('refuses bad input beside its field', () => {
    const { cow, calf, problems } = setUp();
    expect(problems({ animalIds: [] })).toEqual({ animalIds: 'Choose at least one animal.' });
    expect(problems({ date: '2026-10-16' })).toEqual({ date: 'Pick today or an earlier day.' });
    expect(problems({ date: '2026-02-28', animalIds: [calf] })?.date).toContain('650 was born');
    expect(problems({ dueDate: '2026-10-14' })).toEqual({ dueDate: 'Pick Oct 15 or later.' });
    expect(problems({ temperatureC: 4 })).toEqual({ temperatureC: 'Enter 77 to 114.8 °F.' });
    expect(problems({ type: 'other', subject: ' ' })).toEqual({ subject: 'Name what was done.' });
    expect(problems({ type: 'pregCheck' })).toEqual({ result: 'Choose open or bred.' });
    expect(problems({ type: 'pregCheck', result: 'bred', daysBred: 350 })?.daysBred).toContain('283 days');
    expect(problems({ type: 'breeding', sireId: cow })?.sireId).toContain("41 can't be a sire");
    expect(problems({ type: 'bullIn', animalIds: [calf] })?.groupId).toContain('Choose the group');
    expect(problems({ type: 'weaning', animalIds: [calf], weightKg: 2001 })?.weightKg).toContain('4,409 lb');
  });

  it('survives any number that can be typed', () => {
    const { problems } = setUp();
    for (const name of [
      'dose',
      'dosePerKg',
      'withdrawalDays',
      'doseCount',
      'repeatDays',
      'cost',
      'weightKg',
    ]) {
      for (const value of [NaN, -1, 1e20]) {
        expect(
          problems({ product: 'X', dose: 1, doseUnit: 'mL', repeatDays: 2, [name]: value }),
        ).toHaveProperty(name);
      }
    }
  });

  it('asks about a day after the animal left, and about a dose that reaches past its sale', () => {
    const { draft, steer } = setUp();
    draft.add('events', { animalId: steer, type: 'statusChange', status: 'sold', date: '2026-10-10' });
    const titles = (day: string) =>
      draft
        .run(logEvent, { type: 'treatment', date: day, animalIds: [steer], withdrawalDays: 28 })
        .questions.map(({ title }) => title);
    expect(titles(date)).toEqual(['Dated after it left']);
    expect(titles('2026-09-12')).toEqual(['Shipped inside this withdrawal']);
    expect(titles('2026-09-11')).toEqual([]);
  });

  it('remembers the names of other events, latest first', () => {
    const { draft, cow } = setUp();
    for (const subject of ['dehorning', 'Fly tag'])
      draft.run(logEvent, { type: 'other', date, animalIds: [cow], subject });
    expect(earlierAnswers(draft.ranch, 'other', 'subject', ['Dehorning', 'Hoof trim'])).toEqual([
      'Fly tag',
      'dehorning',
      'Hoof trim',
    ]);
  });
});

describe('an event in words', () => {
  it('reads as on a treatment sheet', () => {
    const { draft, steer, told } = setUp();
    draft.run(logEvent, {
      type: 'treatment',
      date,
      animalIds: [steer],
      subject: 'pinkeye',
      product: 'Oxytetracycline',
      dose: 25,
      doseUnit: 'mL',
      route: 'sq',
      site: 'neck',
    });
    expect(told(steer)).toEqual({
      title: 'Treatment · pinkeye',
      detail: 'Oxytetracycline · 25 mL · SQ · neck · Withdrawal not recorded',
    });
  });

  it.each(EVENT_TYPES)('has plain words for a bare %s', (type) => {
    const { draft, cow, told } = setUp();
    draft.add('events', { animalId: cow, type, date });
    expect(told(cow).title).toMatch(/^[A-Z][a-zID -]+$/);
    expect(told(cow).detail).not.toMatch(/undefined|false|NaN/);
  });
});

describe('weaning weight validation', () => {
  function createLambs() {
    const draft = createDraft({ today: '2026-06-20', units: 'metric' });
    const animalIds = ['L1', 'L2'].map((tag) => draft.addAnimal(tag, { species: 'sheep', sex: 'heifer' }));
    for (const animalId of animalIds) {
      draft.add('weights', { animalId, date: '2026-03-15', weightKg: 4, method: 'scale' });
    }
    return { draft, weaning: { type: 'weaning', date: draft.today, animalIds } as const };
  }

  it('questions the one implausible weight of a batch', () => {
    const { draft, weaning } = createLambs();
    const weightsKg = { [weaning.animalIds[0]!]: 32.5, [weaning.animalIds[1]!]: 295 };
    expect(draft.run(logEvent, { ...weaning, weightsKg }).questions).toMatchObject([
      { title: 'Is 295 kg right?' },
    ]);
  });

  it('questions an implausible average once', () => {
    const { draft, weaning } = createLambs();
    expect(draft.run(logEvent, { ...weaning, weightKg: 295 }).questions).toHaveLength(1);
  });

  it('questions an implausible correction', () => {
    const { draft, weaning } = createLambs();
    const { id } = draft.run(logEvent, { ...weaning, weightKg: 30 }).writes[0]!;
    expect(draft.run(correctEvent, { id, changes: { weightKg: 295 } }).questions).toHaveLength(1);
  });
});
