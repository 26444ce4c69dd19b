import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';

import { createDraft } from '@/dev/sample/draft';
import { openContent, previewContent, savePreview, type FileContent } from '@/dev/transfer/importing';
import { summarizePreview } from '@/dev/transfer/previewSummary';
import { createWorkbook } from '@/dev/transfer/workbook';

import { openFile } from './files/importFile';
import { ImportFileError } from './files/sheet';
import type { Answers } from './questions';

const today = '2027-01-10';

async function summarize(content: FileContent, answers?: Answers) {
  return summarizePreview(await previewContent(createDraft({ today }), content, answers));
}

async function listQuestionIds(content: FileContent) {
  return (await summarize(content)).questions.map(({ id }) => id);
}

const CLEAN_CSV = `Tag,Name,EID,Sex,Birth date,Dam,Status,Birth weight (kg)
641,,982000123456789,Steer,2026-03-14,41,Active,36.5
41,Ñandú,,Cow,2020-04-02,,Active,
007,,,Bull,2019-02-25,,Sold,40
`;
const CLEAN_ROWS = CLEAN_CSV.trim()
  .split('\n')
  .map((line) => line.split(','));

const replaceDates = (pattern: string) => CLEAN_CSV.replace(/(\d{4})-(\d\d)-(\d\d)/g, pattern);
const replaceHeader = (header: string) => CLEAN_CSV.replace(/.*/, header);

test('parses a clean herd sheet', async () => {
  const common = { species: 'cattle', status: 'active' };
  expect(await summarize(CLEAN_CSV)).toEqual({
    kind: 'animals',
    rows: [
      {
        ...common,
        tag: '641',
        externalId: '982000123456789',
        sex: 'steer',
        birthDate: '2026-03-14',
        damTag: '41',
        date: '2026-03-14',
        weightKg: 36.5,
      },
      { ...common, tag: '41', name: 'Ñandú', sex: 'female', birthDate: '2020-04-02' },
      {
        ...common,
        tag: '007',
        sex: 'male',
        status: 'sold',
        birthDate: '2019-02-25',
        date: '2019-02-25',
        weightKg: 40,
      },
    ],
    problems: [],
    questions: [],
  });
});

test.each<[string, FileContent]>([
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['a sep= line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['stray spaces', CLEAN_CSV.replaceAll(',', ' \u00a0, ')],
  ['quoted cells after spaces', CLEAN_CSV.replace(/,([^,\n]+)/g, ', "$1"')],
  ['title lines', `Dry Creek, herd list\nName:,Fall inventory\n\n${CLEAN_CSV}`],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,,,,\n')],
  ['an empty first column', CLEAN_CSV.replace(/^(?=.)/gm, ',')],
  ['rows of punctuation', `${CLEAN_CSV.replace('\n', '\n---,,-\n')}\`\`\``],
  ['a totals row', `${CLEAN_CSV}Total,,,,,,,76.5`],
  ['a repeated header row', CLEAN_CSV.replace('007', `${CLEAN_ROWS[0]}\n007`)],
  ['a units row', replaceHeader('Tag,Name,EID,Sex,Birth date,Dam,Status,Birth weight\n,,,,,,,(kg)')],
  ['header aliases', replaceHeader('Visual ID,Barn name,RFID,Gender,DOB,Mother,Status,BW kg')],
  [
    'upper snake case headers',
    replaceHeader('EAR_TAG,NAME,EID,SEX,DATE_OF_BIRTH,DAM_TAG,STATUS,BIRTH_WT_KG'),
  ],
  [
    'value aliases',
    CLEAN_CSV.replace('Steer', 's').replace('Cow', 'F').replace('Bull', 'M').replaceAll('Active', 'CURRENT'),
  ],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['a spaced EID', CLEAN_CSV.replace('982000', 'LA 982 000')],
  ['month-first dates', replaceDates('$2/$3/$1')],
  ['day-first dates', replaceDates('$3.$2.$1')],
  ['timestamps', replaceDates('$1-$2-$3T23:30:00')],
  ['a workbook', createWorkbook({ Herd: CLEAN_ROWS })],
  ['a workbook with a cover sheet', createWorkbook({ Cover: [['Dry Creek']], Herd: CLEAN_ROWS })],
])('parses the same herd from %s', async (_, content) => {
  expect(await summarize(content)).toEqual(await summarize(CLEAN_CSV));
});

describe('dates', () => {
  test.each([
    'Mar 4, 2026',
    '4-Mar-26',
    '4th of March 2026',
    '2026/3/4',
    '20260304',
    '46085',
    'Wednesday, March 4, 2026',
  ])('parses %s', async (text) => {
    expect((await summarize(`Tag\tDOB\n1\t${text}`)).rows[0]?.birthDate).toBe('2026-03-04');
  });

  test('asks once for the order of ambiguous dates', async () => {
    expect(await listQuestionIds('Tag,DOB\n1,03/04/2026\n2,05/06/2026')).toEqual(['dates']);
  });

  test('asks for the order when rows contradict each other', async () => {
    expect(await listQuestionIds('Tag,DOB\n1,03/04/2026\n2,13/06/2026\n3,06/13/2026')).toEqual(['dates']);
  });

  test.each([
    ['dmy', '2026-04-03'],
    ['mdy', '2026-03-04'],
  ])('applies the %s answer', async (dates, expected) => {
    expect((await summarize('Tag,DOB\n1,03/04/2026', { dates })).rows[0]?.birthDate).toBe(expected);
  });

  test('rejects a date that contradicts the chosen order', async () => {
    const { problems } = await summarize('Tag,DOB\n1,03/04/2026\n2,03/14/2026', { dates: 'dmy' });
    expect(problems).toEqual([{ line: 3, message: expect.stringContaining('other way round') }]);
  });
});

describe('weights', () => {
  test('asks for a missing unit', async () => {
    expect(await listQuestionIds('Tag,Date,Weight\n1,2026-05-01,250')).toEqual(['unit']);
  });

  test('asks about an ambiguous decimal mark', async () => {
    expect(await listQuestionIds('Tag;Date;Weight lb\n1;2026-05-01;1.240')).toEqual(['decimalMark']);
  });

  test.each([
    ['a unit in the header', 'Tag,Date,Wt (lbs)\n1,2026-05-01,1240'],
    ['a unit in the cell', 'Tag,Date,Weight\n1,2026-05-01,1240 lb'],
    ['a unit column', 'Tag,Date,Weight,Unit\n1,2026-05-01,1240,lb'],
    ['a thousands separator', 'Tag,Date,Weight lb\n1,2026-05-01,"1,240"'],
    ['an exponent', 'Tag,Date,Weight lb\n1,2026-05-01,1.24E+03'],
    ['a date in the header', 'Tag,Wt 2026-05-01 (lb)\n1,1240'],
  ])('parses a weight with %s', async (_, csv) => {
    expect((await summarize(csv)).rows).toMatchObject([
      { date: '2026-05-01', weightKg: expect.closeTo(562.455) },
    ]);
  });
});

describe('row problems', () => {
  test.each([
    ['an unclosed quote', '2,"Bess,,', 'quotation mark'],
    ['an extra cell', '2,Bess,,,tame', 'more cells than there are headings'],
    ['an impossible date', '2,,,2026-02-30', 'is not a date'],
    ['a future birth date', '2,,,2027-06-01', 'today or an earlier day'],
    ['an EID in scientific notation', '2,,9.82E+14,', 'digits are lost'],
    ['a tag converted to a date', '26-Jan,,,', 'spreadsheet turned this tag'],
    ['no identifier', ',,,2026-02-01', 'no tag, name or ID'],
    ['a duplicate tag', 'a1 ,,,', 'Duplicate tag'],
    ['an overlong tag', `${'X'.repeat(21)},,,`, 'at most 20 characters'],
  ])('%s blocks only its own row', async (_, line, cause) => {
    const summary = await summarize(`Tag,Name,EID,DOB\nA1,,,\n${line}\nA3,,,`);
    expect(summary).toMatchObject({
      rows: [{ tag: 'A1' }, { tag: 'A3' }],
      problems: [{ line: 3, message: expect.stringContaining(cause) }],
    });
  });

  test('line numbers count title lines, empty lines and multi-line cells', async () => {
    const { problems } = await summarize('Herd\n\nTag,Notes\n1,"two\nlines"\n\n1,again');
    expect(problems).toMatchObject([{ line: 7 }]);
  });
});

describe('workbooks', () => {
  test('converts date cells', async () => {
    const workbook = createWorkbook({
      Herd: [
        ['Tag', 'DOB'],
        [1, { value: 46085, format: 'date' }],
      ],
    });
    expect((await summarize(workbook)).rows).toMatchObject([{ tag: '1', birthDate: '2026-03-04' }]);
  });

  test('keeps a year that was typed into a date cell', async () => {
    const workbook = createWorkbook({
      Herd: [
        ['Tag', 'DOB'],
        [1, { value: 2019, format: 'date' }],
      ],
    });
    expect((await summarize(workbook)).rows[0]?.birthDate).toBe('2019');
  });

  test('keeps all digits of a numeric EID', async () => {
    const workbook = createWorkbook({
      Herd: [
        ['Tag', 'EID'],
        [1, 982000123456789],
      ],
    });
    expect((await summarize(workbook)).rows[0]?.externalId).toBe('982000123456789');
  });
});

describe('rejected files', () => {
  const createSheetWithCell = (address: string) =>
    createWorkbook(
      { Herd: [] },
      {
        'xl/worksheets/sheet1.xml': `<worksheet><sheetData><row><c r="${address}"><v>1</v></c></row></sheetData></worksheet>`,
      },
    );

  /** Sets the uncompressed size in the zip's first central directory record. */
  function declareUnpackedSize(size: number) {
    const zip = Buffer.from(createWorkbook({ Herd: CLEAN_ROWS }));
    zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
    return zip;
  }

  test.each<[string, FileContent, ImportFileError['code']]>([
    ['an empty file', '', 'empty'],
    ['a header without rows', 'Tag,Sex\n', 'noDataRows'],
    ['Windows-1252 text', Buffer.from(CLEAN_CSV, 'latin1'), 'undecodable'],
    ['UTF-16 text', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le'), 'undecodable'],
    ['an unrelated zip', zipSync({ 'content.xml': strToU8('<a/>') }), 'unsupportedZip'],
    ['a truncated workbook', createWorkbook({ Herd: CLEAN_ROWS }).slice(0, 600), 'corrupt'],
    ['a workbook that understates its size', declareUnpackedSize(10), 'corrupt'],
    ['50,001 rows', `Tag\n${'1\n'.repeat(50_001)}`, 'tooManyRows'],
    ['a workbook of 50,100 rows', createWorkbook({ Herd: Array(50_100).fill([1]) }), 'tooManyRows'],
    ['a workbook cell in the last column', createSheetWithCell('XFD1'), 'tooManyColumns'],
  ])('rejects %s', async (_, content, code) => {
    await expect(summarize(content)).rejects.toMatchObject({ code });
  });

  test('rejects a file over 20 MB without reading it', async () => {
    const bytes = vi.fn();
    await expect(openFile({ name: 'herd.csv', size: 20 * 2 ** 20 + 1, bytes })).rejects.toThrow('20 MB');
    expect(bytes).not.toHaveBeenCalled();
  });

  test('rejects a workbook that declares more than 200 MB unpacked', async () => {
    const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(300_000) }, { level: 0 }));
    zip.writeUInt32LE(201 * 2 ** 20, zip.indexOf('PK\x01\x02') + 24);
    await expect(openContent(zip)).rejects.toThrow('200 MB');
  });
});

describe('damaged files', () => {
  const mutations = fc.array(
    fc.record({
      position: fc.nat(),
      deleteCount: fc.nat(6),
      inserted: fc.oneof(
        fc.uint8Array({ maxLength: 4 }),
        fc
          .constantFrom('', '"', ',', ';', '\n', '\t', '<', '/', '99999999', '-', '1e999', '__proto__')
          .map((text) => strToU8(text)),
      ),
      preservesLength: fc.boolean(),
    }),
    { minLength: 1, maxLength: 4 },
  );
  type Mutations = typeof mutations extends fc.Arbitrary<infer Value> ? Value : never;

  function mutateBytes(original: Uint8Array, changes: Mutations) {
    const bytes = [...original];
    for (const { position, deleteCount, inserted, preservesLength } of changes) {
      bytes.splice(position % original.length, preservesLength ? inserted.length : deleteCount, ...inserted);
    }
    return Uint8Array.from(bytes);
  }

  const workbook = createWorkbook({
    Herd: [...CLEAN_ROWS, [9, '', '', '', { value: 46085, format: 'date' }]],
  });

  function mutateWorksheet(changes: Mutations) {
    const entries = unzipSync(workbook);
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...entries, [path]: mutateBytes(entries[path]!, changes) });
  }

  test.each<[string, (changes: Mutations) => Uint8Array]>([
    ['CSV', (changes) => mutateBytes(strToU8(CLEAN_CSV), changes)],
    ['zip container', (changes) => mutateBytes(workbook, changes)],
    ['worksheet XML', mutateWorksheet],
  ])('a damaged %s yields a valid plan, a question or an ImportFileError', async (_, createContent) => {
    const property = fc.asyncProperty(mutations, async (changes) => {
      const draft = createDraft({ today });
      const preview = await previewContent(draft, createContent(changes)).catch((error: unknown) => {
        expect(error).toBeInstanceOf(ImportFileError);
      });
      if (preview?.plan) savePreview(draft, preview);
    });
    await fc.assert(property, { seed: 8, numRuns: 300 });
  });
});
