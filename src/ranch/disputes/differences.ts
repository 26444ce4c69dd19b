import { formatDay } from '@/src/records/days';
import { getFieldLabel, getFieldMeasure, INTERNAL_FIELDS, isDayField } from '@/src/records/fieldMetadata';
import { counted } from '@/src/records/text';

import type { Ranch } from '../core';
import { formatFieldText } from './recordFields';

export interface Difference {
  label: string;
  values: [string, string];
}

function formatFieldValue(ranch: Ranch, field: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    const measure = getFieldMeasure(ranch.measures, field) ?? ranch.measures.number;
    return field === 'year' ? String(value) : measure.format(value);
  }
  if (Array.isArray(value))
    return field === 'polygon' ? counted(value.length, 'point') : String(value.length);
  if (typeof value !== 'string') return '—';
  return isDayField(field) ? formatDay(value, ranch.today) : formatFieldText(ranch, field, value);
}

/** The fields in which two versions of a record differ, formatted in the ranch's units. */
export function findDifferences(ranch: Ranch, first: object, second: object): Difference[] {
  const formatVersion = (version: object, field: string): string =>
    formatFieldValue(ranch, field, (version as Record<string, unknown>)[field]);
  return Object.keys({ ...first, ...second })
    .filter((field) => !INTERNAL_FIELDS.has(field))
    .map((field): Difference => ({
      label: getFieldLabel(field),
      values: [formatVersion(first, field), formatVersion(second, field)],
    }))
    .filter(({ values }) => values[0] !== values[1]);
}
