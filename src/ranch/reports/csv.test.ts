import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { guardText, unguardText, writeCsv } from './csv';

describe('guardText', () => {
  it.each(['=1+1', '+A1', '-7', '@SUM(A1)', '\tx', ' =1', "'=1", '="007"'])('disarms %j', (text) => {
    expect(guardText(text)).toBe(`'${text}`);
    expect(unguardText(guardText(text))).toBe(text);
  });

  it.each(['007', '1-2', '41-27', '982000123456789', '12E3', 'MAR1', '1/2', '1.50', '4 P', 'TRUE'])(
    'keeps %s from turning into a number or a date',
    (text) => {
      expect(guardText(text)).toBe(`="${text}"`);
      expect(unguardText(guardText(text))).toBe(text);
    },
  );

  it.each(['641', 'R10', '41-27B', 'Peña', "'Tis", 'May', ''])('leaves %j as it is', (text) => {
    expect(guardText(text)).toBe(text);
    expect(unguardText(text)).toBe(text);
  });
});

describe('writeCsv', () => {
  const columns = [
    { title: 'Tag' },
    { title: 'Date', isDay: true },
    { title: 'Gain (lb/day)', decimals: [2, 2] as const },
    { title: 'Weight (lb)' },
  ];
  const rows = [
    ['Peña, "Red"', '2026-03-01', -0.5, 1240.5],
    ['-1', undefined, undefined, 0],
  ];

  it('writes ISO dates, plain numbers and blanks for what is not known', async () => {
    expect(await writeCsv(columns, rows)).toBe(
      '\ufeffTag,Date,Gain (lb/day),Weight (lb)\r\n"Peña, ""Red""",2026-03-01,-0.50,1240.5\r\n\'-1,,,0\r\n',
    );
  });

  it('uses semicolons where the decimal mark is a comma', async () => {
    expect(await writeCsv(columns, rows, { decimal: ',', group: '.' })).toContain(';2026-03-01;-0,50;1240,5');
  });

  it('gives back any text exactly', async () => {
    const text = fc.string({ unit: fc.constantFrom(...`'"=+-@ ,;\t\r\n017.eñ`), maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(text, async (tag) => {
        const file = await writeCsv(columns, [[tag]]);
        const { data } = Papa.parse<string[]>(file, { delimiter: ',', newline: '\r\n' });
        expect(unguardText(data[1]![0]!)).toBe(tag);
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });
});
