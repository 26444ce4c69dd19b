import { expect, test } from 'vitest';
import { fitTag } from './tagFit';

test('a tag shrinks its text before it widens', () => {
  expect(fitTag('')).toEqual({ fontSize: 18, width: 52 });
  expect(fitTag('288')).toEqual({ fontSize: 18, width: 52 });
  expect(fitTag('24088')).toEqual({ fontSize: 12, width: 52 });
  expect(fitTag('840003004567890')).toEqual({ fontSize: 11, width: 119 });
});
