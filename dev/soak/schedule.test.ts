import { expect, test } from 'vitest';

import { runSchedule } from './schedule';

test('a slice of the soak loses nothing, doubles nothing and ends alike', async () => {
  let saved = 0;
  for (let seed = 1; seed <= 120; seed++) {
    const result = await runSchedule(seed);
    expect(result.faults, `seed ${seed}`).toEqual([]);
    saved += result.saved;
  }
  expect(saved).toBeGreaterThan(5_000);
});

test('a seed replays exactly', async () => {
  expect(await runSchedule(7)).toEqual(await runSchedule(7));
});
