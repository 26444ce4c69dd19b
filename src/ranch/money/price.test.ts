import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createMeasures } from '@/src/records/measures';
import { POINT_STYLE } from '@/src/records/numbers';

import { settle, type Terms } from './price';

const { weight, unitPrice } = createMeasures('imperial', 'USD', POINT_STYLE);
const lb = weight.toStored;
const net = (terms: Partial<Terms>) => settle({ kind: 'sale', priceBasis: 'cwt', ...terms })?.net;

it('prices 15 head at 550 lb and $165/cwt at $13,612.50', () => {
  expect(net({ totalWeightKg: lb(15 * 550), price: 165_00 })).toBe(13_612_50);
});

it('prices 55,000 lb less 3% shrink at $135/cwt at $72,022.50', () => {
  expect(net({ totalWeightKg: lb(55_000), shrinkPercent: 3, price: 135_00 })).toBe(72_022_50);
});

it('takes deductions off a sale, and adds them to a purchase', () => {
  const load = { priceBasis: 'total', price: 150_000_00, deductions: 2_000_00 } as const;
  expect(net(load)).toBe(148_000_00);
  expect(net({ ...load, kind: 'purchase' })).toBe(152_000_00);
});

it('prices by the head, the pound and the kilogram, keeping fractions of a cent', () => {
  expect(net({ priceBasis: 'head', head: 3, price: 1_850_00, shrinkPercent: 3 })).toBe(5_550_00);
  expect(net({ priceBasis: 'lb', totalWeightKg: lb(563), price: unitPrice.parse('1.655') })).toBe(931_77);
  expect(net({ priceBasis: 'kg', totalWeightKg: 250, price: 3_50 })).toBe(875_00);
});

it('gives no figure until it has what it needs', () => {
  expect(net({ price: 165_00 })).toBeUndefined();
  expect(net({ totalWeightKg: 250 })).toBeUndefined();
});

it('agrees with exact arithmetic on the typed figures, rounded once and half up', () => {
  const whole = (max: number) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(whole(400_000), whole(600_00), fc.nat(8), (pounds, price, shrinkPercent) => {
      const exact = (BigInt(pounds) * BigInt(price) * BigInt(100 - shrinkPercent) + 5_000n) / 10_000n;
      expect(net({ totalWeightKg: lb(pounds), price, shrinkPercent })).toBe(Number(exact));
    }),
    { seed: 1, numRuns: 5_000 },
  );
});
