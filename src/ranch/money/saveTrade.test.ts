import { beforeEach, describe, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';

import type { Outcome } from '../core';
import { leftOn } from '../herd/animal';
import { dailyGain } from '../herd/gain';
import { changeStatus } from '../herd/status';
import { doubleSales, findSalesOfDeadAnimals, salesInWithdrawal, unpricedLots } from './looseEnds';
import { saveTrade, voidTrade } from './saveTrade';
import type { TradeInput } from './trades';
import { suitsAverageWeight } from './tradeWrites';

let draft: Draft;
let a: string;
let b: string;

beforeEach(() => {
  draft = createDraft({ today: '2026-10-15', units: 'metric' });
  [a, b] = [draft.addAnimal('A'), draft.addAnimal('B')];
});

const sale = (input: Partial<TradeInput> = {}): TradeInput => ({
  kind: 'sale',
  date: '2026-10-01',
  animalIds: [a],
  priceBasis: 'head',
  price: 1_234_56,
  ...input,
});
const record = (input?: Partial<TradeInput>) => draft.run(saveTrade, sale(input)).writes[0]!.id;
const problemsIn = (outcome: Outcome) => (outcome.ok ? {} : outcome.problems);
const problems = (input?: Partial<TradeInput>) => problemsIn(saveTrade(draft.ranch, sale(input)));
const statuses = () => [a, b].map((id) => draft.animal(id).status);
const treat = (animalId: string, withdrawalDays?: number) =>
  draft.add('events', { animalId, type: 'treatment', date: '2026-03-01', product: 'Oxy', withdrawalDays });

describe('a sale', () => {
  it('names a single animal by class and tag', () => {
    expect(draft.run(saveTrade, sale()).label).toBe('Sale of cow A');
  });

  it('marks its animals sold, by events that hold no price or buyer', () => {
    record({ counterparty: 'Valley Auction' });
    expect(statuses()).toEqual(['sold', 'active']);
    expect(JSON.stringify(draft.ranch.all('events'))).not.toMatch(/Valley|123456/);
  });

  it('puts animals and dates right when edited, and when voided', () => {
    const id = record({ totalWeightKg: 500, recordsWeights: true });
    record({ id, animalIds: [b], totalWeightKg: 500, recordsWeights: true });
    expect(statuses()).toEqual(['active', 'sold']);
    record({ id, animalIds: [b], date: '2026-09-20', totalWeightKg: 510, recordsWeights: true });
    expect(leftOn(draft.animal(b))).toBe('2026-09-20');
    expect(draft.ranch.all('weights')).toMatchObject([{ animalId: b, date: '2026-09-20', weightKg: 510 }]);

    draft.run(voidTrade, { id });
    expect(statuses()).toEqual(['active', 'active']);
    expect(draft.documents().map(({ kind }) => kind)).toEqual(['animals', 'animals']);
  });

  it('rewrites only itself when only its price changes', () => {
    const id = record({ animalIds: [a, b] });
    expect(draft.run(saveTrade, sale({ id, animalIds: [a, b], price: 5 })).writes).toHaveLength(1);
  });

  it('refuses an animal that is sold, even for an earlier day, or dead, but takes a culled one', () => {
    record();
    expect(problems({ date: '2026-01-01' }).animalIds).toMatch(/A was already sold/);
    draft.run(changeStatus, { animalIds: [b], status: 'culled', date: '2026-09-01' });
    expect(problems({ animalIds: [b] })).toEqual({});
    draft.run(changeStatus, { animalIds: [b], status: 'dead', date: '2026-09-02' });
    expect(problems({ animalIds: [b] }).animalIds).toMatch(/dead/);
  });

  it('asks for a new tag when a voided sale brings back one that is taken', () => {
    const id = record();
    draft.addAnimal('a');
    expect(problemsIn(voidTrade(draft.ranch, { id })).newTags).toMatch(/tag A/);
    expect(problems({ id, animalIds: [b] }).newTags).toMatch(/tag A/);
    draft.run(voidTrade, { id, newTags: { [a]: 'A2' } });
    expect(draft.animal(a)).toMatchObject({ tag: 'A2', status: 'active' });
  });

  it('asks first when the head count differs from the animals', () => {
    expect(draft.run(saveTrade, sale({ head: 3 })).questions).toMatchObject([{ title: 'Is 3 head right?' }]);
    expect(draft.run(saveTrade, sale({ animalIds: [b] })).questions).toEqual([]);
  });

  it.each<[Partial<TradeInput>, string]>([
    [{ price: undefined }, 'price'],
    [{ price: NaN }, 'price'],
    [{ price: -1 }, 'price'],
    [{ price: 1e13, head: 2 }, 'price'],
    [{ animalIds: [] }, 'head'],
    [{ head: 1.5 }, 'head'],
    [{ priceBasis: 'kg' }, 'totalWeightKg'],
    [{ totalWeightKg: 2_001, recordsWeights: true }, 'totalWeightKg'],
    [{ shrinkPercent: 130, priceBasis: 'kg', totalWeightKg: 300 }, 'shrinkPercent'],
    [{ deductions: 1_234_57 }, 'deductions'],
    [{ date: '2026-10-16' }, 'date'],
  ])('refuses %j beside the field at fault', (input, field) => {
    expect(Object.keys(problems(input))).toEqual([field]);
  });

  it('is not a hand’s to record', () => {
    draft.role = 'hand';
    expect(problems().form).toMatch(/Only the owner/);
  });
});

describe('a withdrawal', () => {
  it('stops a sale through its last day, and names the animal', () => {
    treat(a, 28);
    expect(problems({ date: '2026-03-29' }).holdReason).toMatch(/A is in withdrawal, clear to sell Mar 30/);
    expect(problems({ date: '2026-03-30' })).toEqual({});
  });

  it('stops a sale when it is not recorded, until a reason is given and kept', () => {
    treat(a);
    expect(problems({ holdReason: ' ' }).holdReason).toMatch(/not recorded for A/);
    const id = record({ holdReason: 'Sold for breeding' });
    expect(draft.ranch.get('transactions', id)?.holdReason).toBe('Sold for breeding');
    expect(salesInWithdrawal(draft.ranch)).toEqual([]);
  });

  it('that arrives after the sale needs attention, whatever reason was given for another animal', () => {
    treat(a, 28);
    record({ animalIds: [a, b], date: '2026-03-10', holdReason: 'Buyer told' });
    treat(b, 28);
    expect(salesInWithdrawal(draft.ranch)).toMatchObject([{ stop: { held: [{ animal: { id: b } }] } }]);
  });
});

it('shows a sale made twice on phones that were apart, until one is voided', () => {
  const other = saveTrade(draft.ranch, sale({ animalIds: [a, b], date: '2026-10-02' }));
  const id = record();
  draft.save(other);
  expect(doubleSales(draft.ranch)).toMatchObject([{ sale: { date: '2026-10-02' }, animals: [{ id: a }] }]);
  draft.run(voidTrade, { id });
  expect(doubleSales(draft.ranch)).toEqual([]);
  expect(statuses()).toEqual(['sold', 'sold']);
});

describe('a death that syncs after a later sale of the same animal', () => {
  let id: string;

  beforeEach(() => {
    id = record({ animalIds: [a, b] });
    draft.add('events', { animalId: a, type: 'statusChange', status: 'dead', date: '2026-09-28' });
  });

  it('is reported', () => {
    expect(findSalesOfDeadAnimals(draft.ranch)).toMatchObject([{ sale: { id }, animals: [{ id: a }] }]);
  });

  it('is resolved by removing the animal from the sale', () => {
    record({ id, animalIds: [b] });
    expect(findSalesOfDeadAnimals(draft.ranch)).toEqual([]);
  });
});

describe('a load’s average weight', () => {
  const load = () => ({ animalIds: [a, b], recordsWeights: true });

  it('gives stockers a gain, but never replaces a weight of that day', () => {
    draft.add('weights', { animalId: b, date: '2026-10-01', weightKg: 400, method: 'scale' });
    record({ ...load(), kind: 'purchase', date: '2026-06-23', totalWeightKg: 500 });
    record({ ...load(), totalWeightKg: 700 });
    expect([a, b].map((id) => dailyGain(draft.ranch.weights(draft.animal(id)))?.kgPerDay)).toEqual([1, 1.5]);
  });

  it.each([
    { headCount: 40, weighedCount: 1, expected: true },
    { headCount: 40, weighedCount: 30, expected: false },
    { headCount: 1, weighedCount: 1, expected: true },
  ])(
    'defaults to $expected when $weighedCount of $headCount head have a scale weight',
    ({ headCount, weighedCount, expected }) => {
      const animalIds = Array.from({ length: headCount }, (_, index) => draft.addAnimal(`S${index}`));
      for (const animalId of animalIds.slice(0, weighedCount)) {
        draft.add('weights', { animalId, date: '2026-06-01', weightKg: 320, method: 'scale' });
      }
      const animals = animalIds.map((id) => draft.animal(id));
      expect(suitsAverageWeight(draft.ranch, animals)).toBe(expected);
    },
  );

  it('does not suit a cow and her calf', () => {
    const calf = draft.addAnimal('C', { damId: a });
    expect(suitsAverageWeight(draft.ranch, [draft.animal(b), draft.animal(calf)])).toBe(true);
    expect(suitsAverageWeight(draft.ranch, [draft.animal(a), draft.animal(calf)])).toBe(false);
  });
});

describe('a purchase', () => {
  it('is asked of the owner for animals that a hand added, but not for opening stock', () => {
    draft.role = 'hand';
    const animalIds = ['P1', 'P2'].map((tag) => draft.addAnimal(tag, { arrivalDate: '2026-02-01' }));
    draft.role = 'owner';
    expect(unpricedLots(draft.ranch)).toMatchObject([[{ tag: 'P1' }, { tag: 'P2' }]]);
    record({ kind: 'purchase', animalIds });
    expect(unpricedLots(draft.ranch)).toEqual([]);
  });

  it('takes an animal once, and none that was born here', () => {
    record({ kind: 'purchase' });
    expect(problems({ kind: 'purchase' }).animalIds).toMatch(/another purchase/);
    const calf = draft.addAnimal('C', { origin: 'born' });
    expect(problems({ kind: 'purchase', animalIds: [calf] }).animalIds).toMatch(/born on the ranch/);
  });

  it('moves the arrival date only when told to', () => {
    const id = record({ kind: 'purchase' });
    expect(draft.animal(a).enteredOn).toBeUndefined();
    record({ id, kind: 'purchase', setsArrival: true });
    expect(draft.animal(a).enteredOn).toBe('2026-10-01');
  });
});
