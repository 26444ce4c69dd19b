import { expect, test } from 'vitest';

import { createWorkbook } from '@/dev/transfer/workbook';

import { openFile } from './importFile';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readRows(sheetData: string, overrides: Record<string, string> = {}) {
  const bytes = createWorkbook(
    { Herd: [] },
    { [SHEET_PATH]: `<worksheet><sheetData>${sheetData}</sheetData></worksheet>`, ...overrides },
  );
  return (await openFile({ name: 'herd.xlsx', size: bytes.length, bytes: async () => bytes })).sheet.rows;
}

async function readCells(cells: string, overrides?: Record<string, string>) {
  return (await readRows(`<row>${cells}</row>`, overrides))[0]?.cells;
}

test.each([
  ['an inline string', '<c t="inlineStr"><is><t>Maple</t></is></c>', 'Maple'],
  ['a formula’s text result', '<c t="str"><f>B1&amp;"-26"</f><v>41-26</v></c>', '41-26'],
  ['a formula’s numeric result', '<c><f>0.1+0.2</f><v>0.30000000000000004</v></c>', '0.3'],
  ['scientific notation', '<c><v>9.82000123456789E14</v></c>', '982000123456789'],
  ['a boolean', '<c t="b"><v>1</v></c>', 'Yes'],
  ['an ISO date', '<c t="d"><v>2026-03-04T00:00:00Z</v></c>', '2026-03-04'],
  ['entities', '<c t="str"><v>&#209;&amp;#209; &#128004;&#x1F404;</v></c>', 'Ñ&#209; 🐄🐄'],
  ['escaped characters', '<c t="str"><v>a_x000A_b_x005F_x0041_</v></c>', 'a\nb_x0041_'],
  ['a CDATA section', '<c t="str"><v><![CDATA[<&amp;>]]></v></c>', '<&amp;>'],
  ['indented XML', '<c t="inlineStr">\n <is>\n <t>A</t>\n <t>B</t>\n </is>\n</c>', 'AB'],
])('reads %s', async (_, cell, expected) => {
  expect(await readCells(cell)).toEqual([expected]);
});

test.each([
  ['000', 7, '007'],
  ['000', 7.5, '7.5'],
  ['dd\\.mm\\.yyyy', 46085, '2026-03-04'],
  ['[$-409]mmm\\-yy;@', 46085.75, '2026-03-04'],
  ['0 &quot;days&quot;', 46085, '46085'],
  ['[Red]0', 46085, '46085'],
])('applies the number format %s to %d', async (code, value, expected) => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${code}"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/></cellXfs></styleSheet>`;
  const cells = `<c s="1"><v>${value}</v></c><c><v>${value}</v></c>`;
  expect(await readCells(cells, { 'xl/styles.xml': styles })).toEqual([expected, String(value)]);
});

test('converts dates from the 1904 date system', async () => {
  const workbook = '<workbook><workbookPr date1904="1"/><sheets><sheet r:id="rId1"/></sheets></workbook>';
  expect(await readCells('<c s="1"><v>44623</v></c>', { 'xl/workbook.xml': workbook })).toEqual([
    '2026-03-04',
  ]);
});

test('joins the runs of a shared string, without its phonetic guide', async () => {
  const strings = '<sst><si/><si><r><t>Big </t></r><r><t>Red</t></r><rPh><t>aka</t></rPh></si></sst>';
  expect(await readCells('<c t="s"><v>1</v></c>', { 'xl/sharedStrings.xml': strings })).toEqual(['Big Red']);
});

test('leaves omitted, empty and error cells blank', async () => {
  const cells = '<c r="B1" s="1"/><c t="e"><v>#N/A</v></c><c><v>4</v></c><c r="XFD1" s="1"/>';
  expect(await readCells(cells)).toEqual(['', '', '', '4']);
});

test('positions a cell in a two-letter column', async () => {
  expect((await readCells('<c r="AB1"><v>4</v></c>'))?.indexOf('4')).toBe(27);
});

test('numbers rows as the spreadsheet does', async () => {
  const rows = await readRows('<row r="7"><c><v>1</v></c></row><row/><row><c><v>2</v></c></row>');
  expect(rows.map(({ line }) => line)).toEqual([7, 9]);
});

test('ignores namespace prefixes', async () => {
  expect(await readRows('<x:row><x:c><x:v>4</x:v></x:c></x:row>')).toMatchObject([{ cells: ['4'] }]);
});

test('resolves an absolute relationship target', async () => {
  const relationships = `<Relationships><Relationship Id="rId1" Type="a/worksheet" Target="/${SHEET_PATH}"/></Relationships>`;
  expect(await readCells('<c><v>4</v></c>', { 'xl/_rels/workbook.xml.rels': relationships })).toEqual(['4']);
});

test('keeps multi-byte text and entities intact across chunk boundaries', async () => {
  const cells = await readCells(`<c t="str"><v>${'ñ&amp;🐄'.repeat(9_000)}</v></c>`);
  expect(cells).toEqual(['ñ&🐄'.repeat(9_000)]);
});

test.each([
  ['an unclosed element', '<c><v>1</v>'],
  ['a missing shared string', '<c t="s"><v>9</v></c>'],
  ['a number that does not parse', '<c><v>1..2</v></c>'],
  ['cells out of order', '<c r="B1"><v>1</v></c><c r="A1"><v>2</v></c>'],
  ['a text of over a megabyte', `<c t="str"><v>${'a'.repeat(1_100_000)}</v></c>`],
])('rejects %s as corrupt', async (_, cells) => {
  await expect(readCells(cells)).rejects.toMatchObject({ code: 'corrupt' });
});
