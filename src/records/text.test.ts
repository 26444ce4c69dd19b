import { expect, test } from 'vitest';

import { fold } from './text';

test('fold ignores case, accents and outer spaces', () => {
  expect(fold(' Niña ')).toBe('nina');
});

test('fold maps the curly quotes of the iOS keyboard to the straight quotes of Android’s', () => {
  expect(fold('‘Bob’s’ “40”')).toBe(`'bob's' "40"`);
});
