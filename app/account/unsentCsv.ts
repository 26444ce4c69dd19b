import type { Ranch } from '@/src/ranch/core';
import { formatFieldText } from '@/src/ranch/disputes/recordFields';
import { writeCsv, type Cell, type CsvColumn } from '@/src/ranch/reports/csv';
import { getFieldLabel, getFieldMeasure, INTERNAL_FIELDS, isDayField } from '@/src/records/fieldMetadata';
import type { UnsentSave } from '@/src/store/types';

function createColumn({ measures }: Ranch, field: string): CsvColumn {
  const label = getFieldLabel(field);
  const measure = getFieldMeasure(measures, field);
  return { title: measure ? `${label} (${measure.unit})` : label, isDay: isDayField(field) };
}

function createCell(ranch: Ranch, field: string, value: unknown): Cell {
  if (value === undefined) return undefined;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string') return formatFieldText(ranch, field, value);
  if (typeof value !== 'number') return JSON.stringify(value);
  const measure = getFieldMeasure(ranch.measures, field);
  // `typed` rounds away the error of the conversion from metric.
  return measure ? ranch.measures.number.parse(measure.typed(value)) : value;
}

/** One row for each record and one column for each field in use, in the ranch's units. */
export function createUnsentCsv(ranch: Ranch, saves: readonly UnsentSave[]): Promise<string> {
  const rows = saves.flatMap(({ label, records }) =>
    records.map(({ document }): Record<string, unknown> => ({ ...document, entry: label })),
  );
  const fields = [...new Set(['entry', 'date', 'animalId', ...rows.flatMap(Object.keys)])].filter(
    (field) => !INTERNAL_FIELDS.has(field),
  );
  return writeCsv(
    fields.map((field) => createColumn(ranch, field)),
    rows.map((row) => fields.map((field) => createCell(ranch, field, row[field]))),
    ranch.measures.style,
  );
}
