import { expect, test, vi } from 'vitest';

import { phoneClock } from './clock';
import { TimeSlicer } from './timeSlicer';

/** `clock.after` is called once for each yield. */
function createSlicer() {
  const clock = { now: vi.fn(() => 0), after: vi.fn(phoneClock.after) };
  return { clock, slicer: new TimeSlicer(clock) };
}

test.each([
  { elapsedMs: 39, expected: false },
  { elapsedMs: 40, expected: true },
  { elapsedMs: -60_000, expected: true },
])('shouldYield is $expected after $elapsedMs ms', ({ elapsedMs, expected }) => {
  const { clock, slicer } = createSlicer();
  clock.now.mockReturnValue(elapsedMs);
  expect(slicer.shouldYield()).toBe(expected);
});

test('a yield starts a new slice', async () => {
  const { clock, slicer } = createSlicer();
  clock.now.mockReturnValue(40);
  await slicer.yieldIfNeeded();
  await slicer.yieldIfNeeded();
  expect(clock.after).toHaveBeenCalledOnce();
});

test.each([
  { itemCount: 500, yieldCount: 0 },
  { itemCount: 1_001, yieldCount: 2 },
])('forEach yields $yieldCount times for $itemCount slow items', async ({ itemCount, yieldCount }) => {
  const { clock, slicer } = createSlicer();
  await slicer.forEach(Array.from({ length: itemCount }), (_, index) => clock.now.mockReturnValue(index));
  expect(clock.after).toHaveBeenCalledTimes(yieldCount);
});

test('forEach passes each item with its index in the whole list', async () => {
  const items = Array.from({ length: 1_001 }, (_, index) => `item ${index}`);
  const visitedEntries: [number, string][] = [];
  await createSlicer().slicer.forEach(items, (item, index) => visitedEntries.push([index, item]));
  expect(visitedEntries).toEqual([...items.entries()]);
});
