import { convertSerialToDay } from '../parsing/dates';
import { appendRow, IMPORT_LIMITS, ImportFileError, type SheetRow } from './sheet';
import type { XmlHandler } from './xml';

const SPREADSHEET_PRECISION = 15;
const ESCAPED_CHARACTER = /_x([\da-f]{4})_/gi;
const LETTER_A = 'A'.charCodeAt(0);
const LETTER_COUNT = 26;

/** The parts of a number format that change what a cell means. */
export interface NumberFormat {
  isDate: boolean;
  /** 3 for `000`, which displays tag 7 as 007. */
  paddingWidth: number;
}

/** What the cells of every worksheet refer to. */
export interface CellContext {
  sharedStrings: readonly string[];
  /** By a cell's style index. */
  numberFormats: readonly NumberFormat[];
  /** Converts the workbook's serial dates to the 1900 date system. */
  serialOffset: number;
}

/** Collects the content of a cell or a shared string, without its formula and phonetic guides. */
class TextCollector implements XmlHandler {
  private text = '';
  private isInText = false;
  private isInPhoneticRun = false;

  onOpenTag(name: string): void {
    if (name === 'rPh') this.isInPhoneticRun = true;
    this.isInText = (name === 'v' || name === 't') && !this.isInPhoneticRun;
  }

  onText(text: string): void {
    if (this.isInText) this.text += text;
  }

  onCloseTag(name: string): void {
    if (name === 'rPh') this.isInPhoneticRun = false;
    this.isInText = false;
  }

  takeText(): string {
    const { text } = this;
    this.text = '';
    return text.includes('_x')
      ? text.replace(ESCAPED_CHARACTER, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
      : text;
  }
}

export function createSharedStringHandler(sharedStrings: string[]): XmlHandler {
  const collector = new TextCollector();
  return {
    onOpenTag: (name) => collector.onOpenTag(name),
    onText: (text) => collector.onText(text),
    onCloseTag(name) {
      if (name === 'si') sharedStrings.push(collector.takeText());
      else collector.onCloseTag(name);
    },
  };
}

/** Returns 0 for `A1` and 27 for `AB12`. */
function getColumnIndex(address: string): number {
  let columnNumber = 0;
  for (let index = 0; address.charCodeAt(index) >= LETTER_A; index++) {
    columnNumber = columnNumber * LETTER_COUNT + address.charCodeAt(index) - LETTER_A + 1;
  }
  return columnNumber - 1;
}

function formatNumberCell(value: number, format: NumberFormat | undefined, serialOffset: number): string {
  if (!Number.isFinite(value)) throw new ImportFileError('corrupt');
  // A year typed into a date cell is outside the range of serial dates, so it stays a year.
  const day = format?.isDate && convertSerialToDay(value + serialOffset);
  if (day) return day;
  const text = String(Number(value.toPrecision(SPREADSHEET_PRECISION)));
  return format?.paddingWidth && /^\d+$/.test(text) ? text.padStart(format.paddingWidth, '0') : text;
}

function formatCell(
  text: string,
  { t: type = 'n', s: styleIndex = '0' }: Record<string, string>,
  { sharedStrings, numberFormats, serialOffset }: CellContext,
): string {
  switch (type) {
    case 's': {
      const sharedString = sharedStrings[Number(text)];
      if (sharedString === undefined) throw new ImportFileError('corrupt');
      return sharedString;
    }
    case 'n':
      return formatNumberCell(Number(text), numberFormats[Number(styleIndex)], serialOffset);
    case 'b':
      return text === '1' || text === 'true' ? 'Yes' : 'No';
    case 'd':
      return text.replace(/T.*/, '');
    case 'e':
      return '';
    default:
      return text;
  }
}

export function createWorksheetHandler(rows: SheetRow[], context: CellContext): XmlHandler {
  const collector = new TextCollector();
  let row: SheetRow = { line: 0, cells: [] };
  let cellAttributes: Record<string, string> = {};
  let columnIndex = -1;

  function appendCell(rawText: string): void {
    // An address is optional, and an empty cell is either omitted or holds only a style.
    columnIndex = cellAttributes.r ? getColumnIndex(cellAttributes.r) : columnIndex + 1;
    const text = rawText && formatCell(rawText, cellAttributes, context);
    if (!text) return;
    if (columnIndex >= IMPORT_LIMITS.columns) throw new ImportFileError('tooManyColumns');
    if (columnIndex < row.cells.length) throw new ImportFileError('corrupt');
    while (row.cells.length < columnIndex) row.cells.push('');
    row.cells.push(text);
  }

  return {
    onOpenTag(name, getAttributes) {
      if (name === 'c') cellAttributes = getAttributes();
      else if (name === 'row') {
        row = { line: Number(getAttributes().r) || row.line + 1, cells: [] };
        columnIndex = -1;
      } else collector.onOpenTag(name);
    },
    onText: (text) => collector.onText(text),
    onCloseTag(name) {
      if (name === 'c') appendCell(collector.takeText().trim());
      else if (name === 'row') appendRow(rows, row);
      else collector.onCloseTag(name);
    },
  };
}
