import { expect, test } from 'vitest';

import { formatPosition, parsePosition } from './position';

test.each([
  '45.8, -108.5',
  '45.8,-108.5',
  ' (45.8 -108.5) ',
  '45.8° N, 108.5° W',
  '45,8; −108,5',
  '45,8n 108,5w',
])('parses "%s"', (text) => {
  expect(parsePosition(text)).toEqual({ lat: 45.8, lng: -108.5 });
});

test.each(['', '45.8', '45,8', '-108.5, 45.8', '45, 181', '45,8,108', '45°48′N 108°30′W', 'Billings'])(
  'rejects "%s"',
  (text) => {
    expect(parsePosition(text)).toBeUndefined();
  },
);

test('a formatted position parses to the same coordinates', () => {
  const position = { lat: -0.00001, lng: 151.20732 };
  expect(parsePosition(formatPosition(position))).toEqual(position);
});
