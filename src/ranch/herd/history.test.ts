import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';
import { addDays } from '@/src/records/days';
import { HERD_STATUSES, type HerdStatus } from '@/src/records/schemas/herd';

import { RanchIndex, type Change } from '../core';
import { statusOn } from './animal';
import { checkEventDate } from './checks';
import { reconcile } from './counts';
import { addNote } from './entries';
import { dailyGain } from './gain';
import { deleteEntries } from './retag';
import { saveAnimal } from './saveAnimal';
import { changeStatus, markToCull } from './status';
import { describeEntry, timelineOf, topicOf } from './timeline';
import { saveWeight } from './weights';
import { ageLabel } from './words';

const today = '2027-06-01';
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
let draft: Draft;
let cow: string;
beforeEach(() => {
  draft = createDraft({ today });
  cow = draft.addAnimal('41');
});

const change = (status: HerdStatus, date: string, more = {}) =>
  changeStatus(draft.ranch, { animalIds: [cow], status, date, ...more });
/** As another phone would send it, unchecked against this one's records. */
const arrives = (status: HerdStatus, date: string) =>
  draft.add('events', { animalId: cow, type: 'statusChange', status, date });
const counts = () => reconcile(draft.ranch.animals(), YEAR);

describe.each(['Pacific/Honolulu', 'Pacific/Tongatapu', 'America/Denver'])('in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  test('a calf born on 1 January enters the herd on 1 January', () => {
    const { writes } = draft.run(saveAnimal, {
      tag: '1',
      species: 'cattle',
      origin: 'born',
      birthDate: '2027-01-01',
    });
    const calf = draft.animal(writes[0]!.id);
    expect(timelineOf(draft.ranch, calf)).toMatchObject([{ date: '2027-01-01' }]);
    expect([statusOn(calf, '2026-12-31'), statusOn(calf, '2027-01-01')]).toEqual([undefined, 'active']);
    expect(counts()).toMatchObject({ opening: 1, born: 1, closing: 2 });
    expect(checkEventDate(draft.ranch, [calf], '2026-12-31').problems.date).toMatch(/born on Jan 1, 2027/);
    expect(checkEventDate(draft.ranch, [calf], '2027-01-01').problems).toEqual({});
    expect(['2027-01-13', '2027-08-01', '2033-01-01'].map((day) => ageLabel(calf, day))).toEqual([
      '12 d',
      '7 mo',
      '6 yr',
    ]);
  });

  test('gain across a change of the clocks counts whole days', () => {
    draft.run(saveWeight, { animalId: cow, date: '2027-03-01', weightKg: 250 });
    draft.run(saveWeight, { animalId: cow, date: '2027-03-31', weightKg: 280 });
    expect(dailyGain(draft.ranch.weights(draft.animal(cow)))?.kgPerDay).toBe(1);
  });

  test('an entry asks first from the day after the animal left', () => {
    draft.save(change('dead', '2027-03-14'));
    const asked = (day: string) => checkEventDate(draft.ranch, [draft.animal(cow)], day).questions;
    expect(asked('2027-03-14')).toEqual([]);
    expect(asked('2027-03-15')[0]?.message).toMatch(/41 is recorded as dead since Mar 14, 2027/);
  });
});

describe('status', () => {
  test('follows the latest date, then the latest entered', () => {
    arrives('active', '2027-03-10');
    arrives('missing', '2027-03-01');
    expect([statusOn(draft.animal(cow), '2027-03-05'), draft.animal(cow).status]).toEqual([
      'missing',
      'active',
    ]);
    arrives('culled', '2027-03-10');
    expect(draft.animal(cow).status).toBe('culled');
  });

  test.each(['sold', 'dead'] as const)('%s stands until its entry is deleted', (status) => {
    const { id } = arrives(status, '2027-03-01');
    expect(problemsIn(change('missing', '2027-03-02')).animalIds).toMatch(/stands until/);
    arrives('missing', '2027-03-02');
    arrives('active', '2027-03-03');
    expect(draft.animal(cow).status).toBe(status);
    draft.run(deleteEntries, { ids: [id] });
    expect(draft.animal(cow).status).toBe('active');
  });

  test.each([
    ['missing', 'dead'],
    ['culled', 'sold'],
  ] as const)('%s then %s leaves once', (first, second) => {
    draft.save(change(first, '2027-03-01'));
    draft.save(change(second, '2027-04-01'));
    expect(draft.animal(cow).status).toBe(second);
    expect(counts()).toMatchObject({ opening: 1, [first]: 1, [second]: 0, closing: 0 });
  });

  test('is refused when it changes nothing, is in the future, or comes before the animal did', () => {
    expect(problemsIn(change('active', today)).animalIds).toMatch(/already active/);
    expect(problemsIn(change('dead', '2027-06-02')).date).toMatch(/today or an earlier/);
    cow = draft.addAnimal('42', { arrivalDate: '2027-05-01' });
    expect(problemsIn(change('dead', '2027-04-30')).date).toMatch(/not on the ranch yet/);
  });

  test('asks before a back-dated death overrules a sale', () => {
    arrives('sold', '2027-04-01');
    expect(questionsIn(change('dead', '2027-03-01'))).toHaveLength(1);
  });

  test('is edited in place', () => {
    const { id } = arrives('dead', '2027-03-01');
    expect(questionsIn(change('dead', '2027-03-05', { id }))).toEqual([]);
    draft.save(change('dead', '2027-03-05', { id, reason: 'Bloat' }));
    expect(draft.ranch.all('events')).toMatchObject([{ id, date: '2027-03-05', reason: 'Bloat' }]);
  });

  test('is a hand’s own record, and never a sale', () => {
    draft.role = 'hand';
    expect(change('sold', today).ok).toBe(false);
    expect(draft.save(change('dead', today)).writes).toMatchObject([{ kind: 'events' }]);
  });

  test('never makes head of an animal that is there for the pedigree', () => {
    cow = draft.addAnimal('AI 1', { status: 'reference' });
    expect(change('active', today).ok).toBe(false);
    arrives('active', today);
    expect(draft.animal(cow).status).toBe('reference');
  });
});

describe('culling', () => {
  test('“to cull” is only a mark on an active animal', () => {
    const mark = { animalIds: [cow], date: today, toCull: true };
    draft.run(markToCull, mark);
    expect(draft.animal(cow)).toMatchObject({ toCull: true, status: 'active' });
    draft.save(change('culled', today));
    expect(draft.animal(cow).toCull).toBe(false);
    expect(markToCull(draft.ranch, mark).ok).toBe(false);
  });

  test('stops for a withdrawal hold until the owner gives a reason, which is kept', () => {
    draft.add('events', { animalId: cow, type: 'treatment', date: '2027-03-01', withdrawalDays: 28 });
    expect(change('culled', '2027-03-30').ok).toBe(true);
    expect(problemsIn(change('culled', '2027-03-29'))).toHaveProperty('holdReason');
    draft.role = 'hand';
    expect(problemsIn(change('culled', '2027-03-29', { holdReason: 'Lame' })).form).toMatch(
      /41 is in withdrawal/,
    );
    draft.role = 'owner';
    const { writes } = draft.save(change('culled', '2027-03-29', { holdReason: 'Kept until clear' }));
    expect(writes[0]?.fields).toMatchObject({ notes: 'Culled while on hold: Kept until clear' });
  });
});

test('an animal with no known arrival is opening stock', () => {
  draft.addAnimal('1', { origin: 'born' });
  draft.addAnimal('2', { origin: 'purchased', birthDate: '2027-02-01' });
  draft.addAnimal('3', { origin: 'purchased', arrivalDate: '2027-02-01' });
  expect(counts()).toMatchObject({ opening: 3, born: 0, purchased: 1, closing: 4 });
});

test('the timeline holds everything, newest first, and no expense for a hand', () => {
  draft.addAnimal('41-27', { damId: cow, sex: 'heifer', birthDate: '2027-03-01' });
  draft.run(addNote, { animalIds: [cow], date: '2027-04-01', notes: 'Kicks' });
  draft.run(saveWeight, { animalId: cow, date: '2027-04-01', weightKg: 500 });
  draft.add('expenses', { animalId: cow, category: 'vet', date: '2027-02-01', amount: 100 });
  draft.add('photos', { animalId: cow, takenAt: Date.UTC(2027, 4, 5) });
  const timeline = () => timelineOf(draft.ranch, draft.animal(cow));
  expect(timeline().map((entry) => describeEntry(draft.ranch, entry).title)).toEqual([
    'Photo',
    'Weighed 1,102 lb',
    'Note',
    'Calving',
    'Vet expense',
  ]);
  draft.role = 'hand';
  expect(timeline().map(topicOf)).toEqual(['notes', 'weights', 'notes', 'breeding']);
});

test('the head count reconciles for any history, whatever order its records arrive in', () => {
  const day = fc.nat(20).map((days) => addDays('2026-12-22', days));
  const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: undefined, freq: 3 });
  const life = fc.record({
    origin: fc.constantFrom('born' as const, 'purchased' as const),
    birthDate: maybe(day),
    arrivalDate: maybe(day),
    status: fc.constantFrom(...([undefined, undefined, undefined, 'sold', 'missing', 'reference'] as const)),
    changes: fc.array(fc.record({ status: fc.constantFrom(...HERD_STATUSES), date: day }), { maxLength: 5 }),
    mergesBack: fc.nat(5).map((roll) => roll === 0),
  });
  const property = fc.property(
    fc.array(life, { maxLength: 8 }),
    day,
    fc.nat(20),
    fc.infiniteStream(fc.nat()),
    (lives, from, days, rolls) => {
      const source = createDraft({ today });
      let intoId: string | undefined;
      for (const { changes, mergesBack, ...fields } of lives) {
        const animalId = source.addAnimal('1', fields);
        for (const each of changes) source.add('events', { animalId, type: 'statusChange', ...each });
        if (mergesBack && intoId) source.add('merges', { animalId, intoId, date: today });
        intoId = animalId;
      }
      const range = { from, to: addDays(from, days) };
      const count = reconcile(source.ranch.animals(), range);
      const { opening, born, purchased, found, sold, dead, culled, missing, closing } = count;
      expect(opening + born + purchased + found - sold - dead - culled - missing).toBe(closing);

      const other = new RanchIndex();
      const waiting = source.documents();
      while (waiting.length > 0) {
        const { kind, document } = waiting.splice(rolls.next().value % waiting.length, 1)[0]!;
        other.apply([{ kind, id: document.id, record: document } as unknown as Change]);
        other.prepare(Infinity);
      }
      const animals = other.view(source.ranch).animals();
      expect(animals).toEqual(source.ranch.animals());
      expect(reconcile(animals, range)).toEqual(count);
    },
  );
  fc.assert(property, { seed: 41, numRuns: 300 });
});
