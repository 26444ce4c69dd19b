import { expect, test } from 'vitest';
import { addDays } from '@/src/records/days';
import { dayTicks, placePoints, valueTicks } from './trendLayout';

const first = '2026-03-01';
const reading = (offset: number, value: number | null) => ({ day: addDays(first, offset), value });

test('the value axis is round, and takes in zero and every value', () => {
  expect(valueTicks([80, 562])).toEqual([0, 300, 600]);
  expect(valueTicks([0.1, 0.55])).toEqual([0, 0.3, 0.6]);
  expect(valueTicks([-12, 25])).toEqual([-20, 0, 20, 40]);
  expect(valueTicks([0])).toEqual([0, 1, 2]);
});

test('readings stand by their dates, not evenly', () => {
  const placed = placePoints([reading(0, 1), reading(10, 2), reading(100, 3)], {
    first,
    days: 100,
    width: 300,
  });
  expect(placed.map(({ x }) => x)).toEqual([0, 30, 300]);
});

test('a lone reading stands in the middle, over its date', () => {
  const axis = { first, days: 0, width: 300 };
  expect(placePoints([reading(0, 5)], axis)).toEqual([{ x: 150, value: 5, joined: false }]);
  expect(dayTicks(axis)).toEqual([{ x: 150, label: 'Mar 1' }]);
});

test('the line breaks at an unknown value and across a long silence', () => {
  const points = [reading(0, 1), reading(1, null), reading(2, 1), reading(3, 1), reading(10, 1)];
  const placed = placePoints(points, { first, days: 10, width: 300 }, 5);
  expect(placed.map(({ joined }) => joined)).toEqual([false, false, true, false]);
});

test('ten years of days are thinned, and keep their extremes', () => {
  const spikes: Record<number, number> = { 777: 99, 2000: -40 };
  const points = Array.from({ length: 3650 }, (_, day) => reading(day, spikes[day] ?? day % 7));
  const values = placePoints(points, { first, days: 3649, width: 300 }).map(({ value }) => value);
  expect(values.length).toBeLessThan(210);
  expect(values).toEqual(expect.arrayContaining([99, -40]));
});
