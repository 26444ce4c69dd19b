import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { shapeOf, valueCheck } from './checks';
import { renderRules, RULES_FILE } from './render';

test('firestore.rules is what `npm run rules` writes from the schemas', () => {
  expect(readFileSync(RULES_FILE, 'utf8')).toBe(renderRules());
});

test.each([
  ['text of any length', z.string()],
  ['a list of any length', z.array(z.boolean())],
  ['a union', z.union([z.boolean(), z.int()])],
])('a schema with %s is refused rather than left unchecked', (_what, schema) => {
  expect(() => valueCheck('d.extra', shapeOf(schema))).toThrow('d.extra');
});
