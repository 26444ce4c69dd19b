import { existsSync, readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { problemsIn, questionsIn } from '@/dev/sample/outcomes';

import { dailyGain } from './gain';
import { tagHolder } from './identity';
import { describeChange, saveWeight, weightChange } from './weights';

const KENWARD = '../shared/data/kenward-calf-weights.csv';
let draft: Draft;
let animalId: string;
beforeEach(() => {
  draft = createDraft({ today: '2027-06-01' });
  animalId = draft.addAnimal('641');
});

const weigh = (date: string, weightKg: number | undefined, more = {}) =>
  saveWeight(draft.ranch, { animalId, date, weightKg, ...more });
const gain = (range?: { from: string; to: string }) =>
  dailyGain(draft.ranch.weights(draft.animal(animalId)), range)?.kgPerDay;

test('a weight is over 0 and at most 2,000 kg, said in the ranch’s units', () => {
  for (const weightKg of [0, -5, 2000.1]) {
    expect(problemsIn(weigh('2027-03-01', weightKg))).toEqual({
      weightKg: 'Enter more than 0 and at most 4,409 lb.',
    });
  }
  expect(weigh('2027-03-01', draft.ranch.measures.weight.parse('4,409.2')).ok).toBe(true);
  expect(problemsIn(weigh('2027-03-01', undefined)).weightKg).toBe('Enter the weight.');
  expect(problemsIn(weigh('2027-03-01', NaN)).weightKg).toBe('Enter a number.');
  expect(problemsIn(weigh('2027-06-02', 250))).toHaveProperty('date');
});

test('gain needs two days, takes a day’s later entry, keeps to its range and can be negative', () => {
  draft.save(weigh('2027-03-01', 240));
  draft.save(weigh('2027-03-01', 250));
  expect(gain()).toBeUndefined();
  draft.save(weigh('2027-03-31', 280));
  expect(draft.ranch.measures.gain.format(gain())).toBe('2.2 lb/day');
  draft.save(weigh('2027-04-10', 275));
  expect(gain({ from: '2027-03-31', to: '2027-04-30' })).toBe(-0.5);
});

test('the change is from the weight before that day, and an edit is not compared with itself', () => {
  draft.save(weigh('2027-03-01', 250));
  const { id } = draft.save(weigh('2027-03-31', 820)).writes[0]!;
  draft.save(weigh('2027-05-01', 310));
  const change = weightChange(draft.ranch, draft.animal(animalId), { id, date: '2027-03-31', weightKg: 280 });
  expect(describeChange(draft.ranch, change!)).toBe('+66.1 lb · 2.2 lb/day');
  expect(questionsIn(weigh('2027-03-31', 280, { id }))).toEqual([]);
});

test('an implausible jump asks first, in either direction and when back-dated', () => {
  draft.save(weigh('2027-03-01', 250));
  const asks = (date: string, weightKg: number) => questionsIn(weigh(date, weightKg)).length === 1;
  expect([asks('2027-03-31', 520), asks('2027-05-31', 25), asks('2027-02-20', 25)]).toEqual([
    true,
    true,
    true,
  ]);
  expect([asks('2027-03-31', 310), asks('2027-03-02', 235), asks('2026-08-01', 36)]).toEqual([
    false,
    false,
    false,
  ]);
});

test.skipIf(!existsSync(KENWARD))('660 real weights raise no question, and A1 gains 0.481203 kg/day', () => {
  const rows = readFileSync(KENWARD, 'utf8').trim().split(/\r?\n/).slice(1);
  for (const [tag = '', , date = '', weightKg] of rows.map((row) => row.split(','))) {
    animalId = tagHolder(draft.ranch, tag)?.id ?? draft.addAnimal(tag);
    expect(draft.save(weigh(date, Number(weightKg))).questions).toEqual([]);
  }
  animalId = tagHolder(draft.ranch, 'A1')!.id;
  expect(gain()).toBeCloseTo(0.481203, 6);
});

test.each([
  { weightKg: 72.5, expected: [] },
  { weightKg: 725, expected: [{ message: 'That is very heavy for ewe 3.' }] },
])('validates a first weight of $weightKg kg against the species maximum', ({ weightKg, expected }) => {
  animalId = draft.addAnimal('3', { species: 'sheep' });
  expect(draft.save(weigh('2027-03-01', weightKg)).questions).toMatchObject(expected);
});
