import { existsSync, readFileSync } from 'node:fs';

import fc from 'fast-check';
import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import { addDays } from '@/src/records/days';
import { roundTo, sum } from '@/src/records/numbers';

import { moveAnimals } from '../herd/groups';
import { changeStatus } from '../herd/status';
import { saveExpense } from '../money/expenses';
import { saveTrade } from '../money/saveTrade';
import { buildReport, reportsFor, type ReportName } from './catalog';
import { formatRange, RANGE_PRESETS } from './ranges';
import { reportCsv, type ReportScope } from './report';

const today = '2026-10-15';
const range = RANGE_PRESETS['This year'](today);
let draft: Draft;

beforeEach(() => {
  draft = createDraft({ today, units: 'metric' });
});

const report = (name: ReportName, scope?: Partial<ReportScope>) =>
  buildReport(draft.ranch, name, { range, ...scope });
const csvLines = async (...args: Parameters<typeof report>) =>
  (await reportCsv(draft.ranch, report(...args))).trim().split('\r\n');
const weigh = (animalId: string, date: string, weightKg: number) =>
  draft.add('weights', { animalId, date, weightKg, method: 'scale' });
const addGroup = (name: string) => draft.add('groups', { name }).id;

describe('weight gain', () => {
  it('takes the weights within the dates, and keeps a loss as a number and an EID as text', async () => {
    const id = draft.addAnimal('007', { externalId: '982000123456789' });
    weigh(id, '2025-12-31', 100);
    weigh(id, '2026-03-01', 280);
    weigh(id, '2026-03-31', 265);
    weigh(draft.addAnimal('8'), '2026-03-01', 280);
    expect(await csvLines('weightGain')).toEqual([
      'Tag,First weight (kg),Last weight (kg),Days,Daily gain (kg/day),Gain (kg),First weighed,Last weighed,Weights,Group,ID',
      '"=""007""",280,265,30,-0.50,-15,2026-03-01,2026-03-31,Scale,,"=""982000123456789"""',
    ]);
  });

  const KENWARD = '../shared/data/kenward-calf-weights.csv';
  it.skipIf(!existsSync(KENWARD))('finds Kenward’s 60 calves gaining 0.73 kg a day', () => {
    const [, ...rows] = Papa.parse<[string, 'A' | 'B', string, string]>(
      readFileSync(KENWARD, 'utf8').trim(),
    ).data;
    const groups = { A: addGroup('A'), B: addGroup('B') };
    const ids: Record<string, string> = {};
    for (const [tag, group, date, kg] of rows) {
      weigh((ids[tag] ??= draft.addAnimal(tag, { groupId: groups[group] })), date, Number(kg));
    }
    const { rows: gains, figures, totals, chart } = report('weightGain');
    expect(gains).toHaveLength(60);
    expect(figures[1]).toEqual({ label: 'Average gain', value: '0.73', unit: 'kg/day' });
    expect(totals?.[4]).toBeCloseTo(0.733584, 6);
    expect(sum(chart!.columns.map(({ value }) => value))).toBe(60);
    expect(report('weightGain', { groupId: groups.A }).rows).toHaveLength(30);
  });
});

it('reconciles each class and group from its opening to its closing count', async () => {
  const [cows, stockers] = [addGroup('Cows'), addGroup('Stockers')];
  const lost = draft.addAnimal('1', { groupId: cows });
  draft.addAnimal('2', { groupId: cows });
  draft.addAnimal('3', { sex: 'heifer', birthDate: '2025-03-01' });
  draft.addAnimal('Sire', { status: 'reference' });
  const calf = draft.addAnimal('4', { origin: 'born', sex: 'male', birthDate: '2026-03-01', groupId: cows });
  draft.add('events', { animalId: calf, type: 'castration', date: '2026-05-01' });
  draft.run(moveAnimals, { animalIds: [calf], groupId: stockers, date: '2026-09-01' });
  draft.run(changeStatus, { animalIds: [lost], status: 'missing', date: '2026-06-01' });
  draft.run(changeStatus, { animalIds: [lost], status: 'dead', date: '2026-07-01' });
  draft.run(saveTrade, { kind: 'sale', date: today, animalIds: [calf], priceBasis: 'total', price: 1 });

  expect(await csvLines('inventory')).toEqual([
    'Class,Group,Opening,Born,Purchased,Found,Moved,Sold,Dead,Culled,Missing,Closing',
    'Bull calf,Cows,0,1,0,0,-1,0,0,0,0,0',
    'Cow,Cows,2,0,0,0,0,0,0,0,1,1',
    'Heifer,No group,0,0,0,0,1,0,0,0,0,1',
    'Heifer calf,No group,1,0,0,0,-1,0,0,0,0,0',
    'Steer calf,Stockers,0,0,0,0,1,1,0,0,0,0',
  ]);
  expect(report('inventory').totals?.slice(2)).toEqual([3, 1, 0, 0, 0, 1, 0, 0, 1, 2]);
  const april = report('inventory', { groupId: cows, range: { ...range, to: '2026-04-01' } });
  expect(april.figures.map(({ value }) => value)).toEqual(['2', '3']);
});

it('lists stillborn calves among the births', async () => {
  const damId = draft.addAnimal('41');
  const calf = draft.addAnimal('41-26', { origin: 'born', sex: 'heifer', birthDate: '2026-03-02', damId });
  weigh(calf, '2026-03-02', 36);
  draft.add('events', {
    animalId: damId,
    type: 'calfLoss',
    result: 'stillborn',
    date: '2026-03-01',
    ease: 3,
  });
  draft.addAnimal('Bought', { birthDate: '2026-02-01' });
  expect((await csvLines('birthing')).slice(1)).toEqual([
    'Stillborn,2026-03-01,41,,,,,Hard pull,,Stillborn',
    '"=""41-26""",2026-03-02,41,Heifer,36,,,,,Active',
  ]);
  expect(report('birthing').figures.map(({ value }) => value)).toEqual(['1', '1', '36']);
});

describe('the birthing report of a sheep flock', () => {
  let lambIds: string[];

  beforeEach(() => {
    const [twinDamId, singleDamId] = ['1', '2'].map((tag) => draft.addAnimal(tag, { species: 'sheep' }));
    lambIds = [twinDamId, twinDamId, singleDamId].map((damId, index) =>
      draft.addAnimal(`L${index}`, {
        species: 'sheep',
        sex: 'male',
        origin: 'born',
        birthDate: '2026-03-15',
        damId,
      }),
    );
  });

  it('omits the 205-day weight', () => {
    expect(JSON.stringify(report('birthing'))).not.toContain('205-day');
  });

  it('divides live births by dams', () => {
    expect(report('birthing').facts).toContainEqual({ label: 'Born alive per dam', value: '1.50' });
  });

  it('counts only the deaths that precede weaning', () => {
    draft.add('events', { animalId: lambIds[0]!, type: 'weaning', date: '2026-06-01' });
    draft.run(changeStatus, { animalIds: lambIds, status: 'dead', date: '2026-06-10' });
    expect(report('birthing').facts?.at(-1)).toMatchObject({ label: 'Died before weaning', value: '2' });
  });
});

it('gives each dose its lot and clear date, and never calls a blank withdrawal clear', () => {
  const dose = { animalId: draft.addAnimal('1'), type: 'treatment', date: '2026-03-01', lot: 'C22' } as const;
  for (const withdrawalDays of [28, 0, undefined]) draft.add('events', { ...dose, withdrawalDays });
  expect(report('treatments').rows.map(({ cells }) => cells.slice(3, 6))).toEqual([
    ['C22', 28, '2026-03-30'],
    ['C22', 0, '2026-03-01'],
    ['C22', undefined, 'Not recorded'],
  ]);
});

it('totals sales, averaging weight over only the loads that were weighed', () => {
  const sale = { kind: 'sale', date: today, animalIds: [], head: 10 } as const;
  draft.run(saveTrade, { ...sale, priceBasis: 'kg', price: 4_00, totalWeightKg: 2_500, deductions: 500_00 });
  draft.run(saveTrade, { ...sale, priceBasis: 'head', price: 900_00 });
  expect(report('sales').totals?.filter(Boolean)).toEqual([
    'Total',
    20,
    18_500,
    2_500,
    250,
    19_000,
    500,
    925,
  ]);
  expect(report('purchases').rows).toEqual([]);
});

it('weights the average sale price by pay weight, before deductions', () => {
  draft = createDraft({ today });
  const { toStored } = draft.ranch.measures.weight;
  const sale = {
    kind: 'sale',
    date: today,
    animalIds: [],
    head: 10,
    priceBasis: 'cwt',
    shrinkPercent: 3,
  } as const;
  draft.run(saveTrade, { ...sale, price: 200_00, totalWeightKg: toStored(4_000), deductions: 300_00 });
  draft.run(saveTrade, { ...sale, price: 150_00, totalWeightKg: toStored(6_000) });
  expect(report('sales').facts).toContainEqual({ label: 'Average price per cwt', value: '$170.00' });
});

it.each(reportsFor('owner'))('the %s report has a totals row', (name) => {
  expect(report(name).totals).toBeDefined();
});

it('sums each amount once, under its source', () => {
  const trade = { animalIds: [], head: 1, priceBasis: 'total' } as const;
  const sources = {
    Sales: (date, price) => draft.run(saveTrade, { ...trade, kind: 'sale', date, price }),
    Purchases: (date, price) => draft.run(saveTrade, { ...trade, kind: 'purchase', date, price }),
    'Health events': (date, cost) =>
      draft.add('events', { animalId: draft.addAnimal('1'), type: 'other', date, cost }),
    Feed: (date, amount) =>
      draft.run(saveExpense, { category: 'feed', date, amount, groupId: addGroup('Empty') }),
    Vet: (date, amount) =>
      draft.run(saveExpense, { category: 'vet', date, amount, animalId: draft.addAnimal('2') }),
    Equipment: (date, amount) =>
      draft.run(saveExpense, { category: 'equipment', date, amount, equipmentId: 'm' }),
    'Field work': (date, cost) => draft.add('fieldActivities', { fieldId: 'f', type: 'spray', date, cost }),
    Maintenance: (date, cost) => draft.add('maintenance', { equipmentId: 'm', type: 'repair', date, cost }),
  } satisfies Record<string, (date: string, amount: number) => unknown>;
  const entry = fc.record({
    source: fc.constantFrom(...(Object.keys(sources) as (keyof typeof sources)[])),
    day: fc.integer({ min: -1, max: 3 }),
    amount: fc.integer({ min: 1, max: 1e9 }),
  });
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 30, size: 'max' }), (entries) => {
      draft = createDraft({ today });
      const expected: Record<string, number> = {};
      for (const { source, day, amount } of entries) {
        sources[source](addDays(range.from, day), amount);
        if (day >= 0 && day <= 2)
          expected[source] = (expected[source] ?? 0) + (source === 'Sales' ? amount : -amount);
      }
      const { rows, totals } = report('financial', { range: { ...range, to: addDays(range.from, 2) } });
      const cents = (cell: unknown) => roundTo(Number(cell) * 100);
      expect(Object.fromEntries(rows.map(({ cells }) => [cells[0], cents(cells[2])]))).toEqual(expected);
      expect(cents(totals?.[2])).toBe(sum(Object.values(expected)));
    }),
    { seed: 1 },
  );
});

it('offers a hand four reports, none with money in it', () => {
  expect(reportsFor('hand')).toEqual(['inventory', 'weightGain', 'birthing', 'treatments']);
  draft.add('events', { animalId: draft.addAnimal('1'), type: 'treatment', date: today, cost: 7_77 });
  expect(JSON.stringify(reportsFor('hand').map((name) => report(name)))).not.toMatch(/USD|\$|7\.77/);
});

it('words its dates', () => {
  expect(RANGE_PRESETS['Last month']('2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(formatRange(range)).toBe('Jan 1 – Oct 15, 2026');
  expect(formatRange(range, today)).toBe('Jan 1 – Oct 15');
  expect(formatRange(RANGE_PRESETS['Last 12 months'](today), today)).toBe('Oct 16, 2025 – Oct 15, 2026');
  expect(formatRange(RANGE_PRESETS['All time'](today))).toBe('Through Oct 15, 2026');
});
