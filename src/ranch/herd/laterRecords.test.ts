import { beforeEach, expect, it } from 'vitest';

import { createDraft, type Draft } from '@/dev/sample/draft';
import type { Id } from '@/src/records/ids';

import { saveTrade } from '../money/saveTrade';
import { changeStatus } from './status';

const SALE = { kind: 'sale', priceBasis: 'head', price: 1_500_00 } as const;
let draft: Draft;
let animalIds: Id[];

beforeEach(() => {
  draft = createDraft({ today: '2026-12-01' });
  const animalId = draft.addAnimal('6');
  animalIds = [animalId];
  draft.add('weights', { animalId, date: '2026-10-10', weightKg: 590, method: 'scale' });
});

it('questions a sale that is dated before a weighing', () => {
  expect(draft.run(saveTrade, { ...SALE, animalIds, date: '2025-11-01' }).questions).toMatchObject([
    { message: '6 has a later entry, on Oct 10, 2026. Check the date and the tag.' },
  ]);
});

it('questions a death that is dated before the birth of a calf', () => {
  draft.addAnimal('6-26', { damId: animalIds[0], birthDate: '2026-11-20' });
  const plan = draft.run(changeStatus, { animalIds, status: 'dead', date: '2026-11-02' });
  expect(plan.questions).toMatchObject([{ title: 'Is Nov 2, 2026 right?' }]);
});

it('accepts a sale on the day of a weighing', () => {
  expect(draft.run(saveTrade, { ...SALE, animalIds, date: '2026-10-10' }).questions).toEqual([]);
});

it('ignores the estimated weight of the sale that is being back-dated', () => {
  const sale = { ...SALE, animalIds, totalWeightKg: 600, recordsWeights: true };
  const { id } = draft.run(saveTrade, { ...sale, date: '2026-11-05' }).writes[0]!;
  expect(draft.run(saveTrade, { ...sale, id, date: '2026-11-01' }).questions).toEqual([]);
});
