import { strToU8, zipSync } from 'fflate';

/** The cell style index of each number format in `renderStyles`. */
const STYLE_INDEXES = { date: 1, zeroPadded: 2 };
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const NAMESPACES = `xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"`;

export type WorkbookCell = string | number | { value: number; format: keyof typeof STYLE_INDEXES };

const escapeXml = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function renderStyles(hasZeroPadding: boolean): string {
  const formats = hasZeroPadding ? '<numFmts><numFmt numFmtId="164" formatCode="000"/></numFmts>' : '';
  return `<styleSheet ${NAMESPACES}>${formats}<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`;
}

/** Builds a minimal .xlsx file of up to 26 columns. `overrides` replaces entries by path. */
export function createWorkbook(
  sheets: Record<string, readonly (readonly WorkbookCell[])[]>,
  overrides: Record<string, string> = {},
): Uint8Array {
  const stringIndexes = new Map<string, number>();
  let hasZeroPadding = false;

  function renderCell(cell: WorkbookCell, address: string): string {
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (typeof cell === 'object') {
      hasZeroPadding ||= cell.format === 'zeroPadded';
      return `<c r="${address}" s="${STYLE_INDEXES[cell.format]}"><v>${cell.value}</v></c>`;
    }
    if (!cell) return '';
    if (!stringIndexes.has(cell)) stringIndexes.set(cell, stringIndexes.size);
    return `<c r="${address}" t="s"><v>${stringIndexes.get(cell)}</v></c>`;
  }

  function renderRow(cells: readonly WorkbookCell[], rowIndex: number): string {
    const rendered = cells.map((cell, index) =>
      renderCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${rendered.join('')}</row>`;
  }

  const entries: Record<string, string> = {};
  let sheetList = '';
  let relationshipList = '';
  for (const [index, [name, rows]] of Object.entries(sheets).entries()) {
    const target = `worksheets/sheet${index + 1}.xml`;
    entries[`xl/${target}`] =
      `<worksheet ${NAMESPACES}><sheetData>${rows.map(renderRow).join('')}</sheetData></worksheet>`;
    sheetList += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
    relationshipList += `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/worksheet" Target="${target}"/>`;
  }
  const strings = [...stringIndexes.keys()].map((text) => `<si><t>${escapeXml(text)}</t></si>`);
  entries['xl/workbook.xml'] = `<workbook ${NAMESPACES}><sheets>${sheetList}</sheets></workbook>`;
  entries['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationshipList}</Relationships>`;
  entries['xl/sharedStrings.xml'] = `<sst ${NAMESPACES}>${strings.join('')}</sst>`;
  entries['xl/styles.xml'] = renderStyles(hasZeroPadding);
  const files = Object.entries({ ...entries, ...overrides }).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(files), { mtime: '2027-01-01' });
}
