import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Table } from './table';

interface Row {
  id: string;
  keys: string[];
}

const ROWS: Row[] = ['1', '2', '3'].flatMap((id) =>
  [['a'], ['b'], ['a', 'a', 'b']].map((keys) => ({ id, keys })),
);

test('an index matches a scan after any sequence of writes, removals and reads', () => {
  const step = fc.record({ row: fc.constantFrom(...ROWS), isRemoval: fc.boolean(), isRead: fc.boolean() });
  const property = fc.property(fc.array(step, { minLength: 30 }), (steps) => {
    const table = new Table<Row>(['keys']);
    for (const { row, isRemoval, isRead } of steps) {
      table.put(row.id, isRemoval ? undefined : row);
      if (!isRead) continue;
      const expected = ROWS.filter((each) => table.get(each.id) === each && each.keys.includes('a'));
      expect([...table.where('keys', 'a')].sort((a, b) => Number(a.id) - Number(b.id))).toEqual(expected);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a write leaves an earlier result unchanged', () => {
  const table = new Table<Row>(['keys']);
  table.put('1', { id: '1', keys: ['a'] });
  const earlierResult = table.where('keys', 'a');
  table.put('2', { id: '2', keys: ['a'] });
  expect(earlierResult).toHaveLength(1);
});
