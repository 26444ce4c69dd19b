import { beforeEach, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import type { Id } from '@/src/records/ids';

import { changeStatus } from '../herd/status';
import { saveExpense } from '../money/expenses';
import { saveTrade } from '../money/saveTrade';
import { buildCloseoutReport } from './closeout';

const range = { from: '2026-01-01', to: '2026-12-31' };
let draft: Draft;
let groupId: Id;

/** 40 head are bought for 62,400.00, one dies, 39 are fed for 3,900.00 and sold for 78,000.00. */
beforeEach(() => {
  draft = createDraft({ today: range.to });
  groupId = draft.add('groups', { name: 'Lot 1' }).id;
  const animalIds = Array.from({ length: 40 }, (_, index) =>
    draft.addAnimal(`S${index + 1}`, { sex: 'steer', groupId, arrivalDate: '2026-03-02' }),
  );
  const priceBasis = 'total';
  draft.run(saveTrade, { kind: 'purchase', date: '2026-03-02', animalIds, priceBasis, price: 62_400_00 });
  draft.run(changeStatus, { animalIds: animalIds.slice(0, 1), status: 'dead', date: '2026-03-20' });
  draft.run(saveExpense, { category: 'feed', date: '2026-04-01', groupId, amount: 3_900_00 });
  draft.run(saveTrade, {
    kind: 'sale',
    date: '2026-09-30',
    animalIds: animalIds.slice(1),
    priceBasis,
    price: 78_000_00,
  });
});

function buildLotReport() {
  return buildCloseoutReport(draft.ranch, { range, groupId });
}

it('subtracts the death loss from the margin of a lot', () => {
  expect(buildLotReport().figures).toEqual([
    { label: 'Cost', value: '$66,300.00' },
    { label: 'Sold', value: '$78,000.00' },
    { label: 'Margin', value: '$11,700.00' },
  ]);
});

it('divides the margin by the head sold', () => {
  expect(buildLotReport().facts).toContainEqual({ label: 'Margin per head, 39 sold', value: '$300.00' });
});

it('lists the cost sources and the margin of each animal', () => {
  expect(buildLotReport().rows[1]?.cells).toEqual(['S2', 1_660, 2_000, 340, 1_560, undefined, 100, 'Sold']);
});

it('excludes the cost of an unsold animal from the margin', () => {
  const animalId = draft.addAnimal('S41', { groupId, arrivalDate: '2026-10-01' });
  draft.run(saveExpense, { category: 'vet', date: '2026-10-02', animalId, amount: 80_00 });
  expect(buildLotReport().figures).toContainEqual({ label: 'Margin', value: '$11,700.00' });
});

it('reports a group expense that no animal shares', () => {
  draft.run(saveExpense, { category: 'other', date: '2026-10-05', groupId, amount: 4_680_00 });
  expect(buildLotReport().facts).toContainEqual({
    label: 'Left out: expenses while the group was empty',
    value: '$4,680.00',
  });
});

it('includes costs from before the range for an animal that was sold within it', () => {
  const { rows } = buildCloseoutReport(draft.ranch, { range: { ...range, from: '2026-09-01' } });
  expect(rows[0]?.cells.slice(0, 2)).toEqual(['S2', 1_660]);
});

it('omits animals that were sold or died before the range', () => {
  expect(buildCloseoutReport(draft.ranch, { range: { ...range, from: '2026-10-01' } }).rows).toEqual([]);
});
