import { formatDay, type Day, type DayRange } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Measure } from '@/src/records/measures';
import { formatNumber, UNKNOWN, type NumberStyle } from '@/src/records/numbers';
import type { Species } from '@/src/records/schemas/herd';

import type { Ranch } from '../core';
import { writeCsv, type Cell, type CsvColumn } from './csv';

export interface ReportScope {
  range: DayRange;
  groupId?: Id;
  species?: Species;
}

/** A column with `decimals` holds numbers, in the ranch's own units. */
export interface Column extends CsvColumn {
  /** The heading on a phone, where the title is too wide. */
  short?: string;
  /** Always on the first page of columns on a phone. */
  leads?: boolean;
  /** Text of unbounded length. A PDF prints it under its row, so these columns must come last. */
  isLongText?: boolean;
}

export interface ReportRow {
  cells: Cell[];
  animalId?: Id;
  tradeId?: Id;
}

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

export interface Chart {
  title: string;
  columns: { label: string; spoken?: string; value: number }[];
}

/** The one value that the preview, the CSV and the PDF all draw. */
export interface Report {
  title: string;
  /** The dates and animals that it covers, in words. */
  subtitle: string;
  figures: Figure[];
  /** Lines of a statement, between the figures and the table. */
  facts?: Figure[];
  chart?: Chart;
  columns: Column[];
  /** How many of the first columns it takes to tell the rows apart, when one is not enough. */
  keyColumns?: number;
  rows: ReportRow[];
  totals?: Cell[];
  /** How the figures were reached, for whoever has to trust them. */
  note?: string;
}

export type ReportBody = Omit<Report, 'title' | 'subtitle'>;

export function countColumn(title: string, short?: string): Column {
  return { title, short, decimals: [0] };
}

export function weightColumn({ measures: { weight } }: Ranch, title: string, short = title): Column {
  return { title: `${title} (${weight.unit})`, short: `${short} ${weight.unit}`, decimals: [1] };
}

export function moneyColumn({ measures: { money }, settings }: Ranch, title: string): Column {
  return {
    title: `${title} (${settings.currency})`,
    short: `${title} ${money.unit}`,
    decimals: [money.digits, money.digits],
  };
}

export function shown(measure: Measure, stored: number | undefined): number | undefined {
  return stored === undefined ? undefined : measure.toShown(stored);
}

export function measured(label: string, measure: Measure, stored: number | undefined): Figure {
  return { label, value: measure.figure(stored), unit: stored === undefined ? undefined : measure.unit };
}

/** A cell as people read it. Given today, days of this year drop their year. */
export function cellText(cell: Cell, column: Column, style: NumberStyle, today?: Day): string {
  if (cell === undefined) return UNKNOWN;
  if (typeof cell === 'number') return formatNumber(cell, style, ...(column.decimals ?? ([0] as const)));
  return column.isDay && /^\d/.test(cell) ? formatDay(cell, today) : cell;
}

const WIDTH_SAMPLE = 400;

/** The longest cell of each column, judged by the totals and rows spread over the table. */
export function longestCells({ columns, rows, totals }: Report, style: NumberStyle, today?: Day): string[] {
  const step = Math.ceil(rows.length / WIDTH_SAMPLE);
  const sample = [...rows.filter((_, index) => index % step === 0).map(({ cells }) => cells), totals ?? []];
  return columns.map((column, index) => {
    const distinct = [...new Set(sample.map((cells) => cells[index]))];
    return distinct
      .map((cell) => cellText(cell, column, style, today))
      .reduce((a, b) => (b.length > a.length ? b : a));
  });
}

/** Totals are left out, so that a spreadsheet can sort and sum the rows. */
export function reportCsv(ranch: Ranch, { columns, rows }: Report): Promise<string> {
  return writeCsv(
    columns,
    rows.map(({ cells }) => cells),
    ranch.measures.style,
  );
}
