import type { Kind } from '@/src/records/kinds';
import type { Measure, Measures } from '@/src/records/measures';
import type { Route } from '@/src/records/schemas/health';
import { capitalized } from '@/src/records/text';

import type { Ranch } from '../core';
import { ROUTE_WORDS } from '../health/doses';
import { callName } from '../herd/words';

/** Other labels are derived from the field name: `withdrawalDays` is "Withdrawal days". */
const FIELD_LABELS: Record<string, string> = {
  externalId: 'ID',
  birthAccuracy: 'Birth date is',
  dueDate: 'Follow-up',
  dosePerKg: 'Dose is for each',
  estimateKg: 'Estimated weight',
  doseCount: 'Doses',
  repeatDays: 'Days between doses',
  ease: 'Calving ease',
  polygon: 'Boundary',
  lat: 'Latitude',
  lng: 'Longitude',
};

const FIELD_MEASURES: Record<string, Exclude<keyof Measures, 'style'>> = {
  weightKg: 'weight',
  dosePerKg: 'weight',
  estimateKg: 'weight',
  temperatureC: 'temperature',
  amountMm: 'rain',
  areaHa: 'area',
  cost: 'money',
  unitPrice: 'unitPrice',
};

/** Any other reference is to an animal. */
const REFERENCED_KINDS: Record<string, Kind> = {
  groupId: 'groups',
  fieldId: 'fields',
  equipmentId: 'equipment',
  workingId: 'workings',
  scheduleId: 'schedules',
};

const ENUM_FIELDS = new Set([
  'type',
  'use',
  'method',
  'occasion',
  'result',
  'status',
  'species',
  'sex',
  'calfSex',
  'origin',
  'birthAccuracy',
]);

/** Fields that are never displayed. */
export const INTERNAL_FIELDS = new Set([
  'id',
  'createdBy',
  'createdAt',
  'updatedAt',
  'takenAt',
  'storageKey',
  'batchId',
  'completes',
  'productId',
  'transactionId',
  'amends',
  'revision',
]);

function formatIdentifier(identifier: string): string {
  return capitalized(identifier.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));
}

export function getFieldLabel(field: string): string {
  return FIELD_LABELS[field] ?? formatIdentifier(field.replace(/(Id|Kg|Mm|Ha|C)$/, ''));
}

/** Undefined for a field that is stored as typed. */
export function getFieldMeasure(measures: Measures, field: string): Measure | undefined {
  const measureName = FIELD_MEASURES[field];
  return measureName && measures[measureName];
}

export function isDayField(field: string): boolean {
  return /^date$|Date$|Expiry$/.test(field);
}

function getReferencedName(ranch: Ranch, field: string, id: string): string {
  const animal = ranch.animal(id);
  if (animal) return callName(animal);
  const record = ranch.get(REFERENCED_KINDS[field] ?? 'animals', id) as
    { name?: string; task?: string } | undefined;
  return record?.name ?? record?.task ?? 'Deleted';
}

/** Returns the name of a referenced record or the label of an enum value. User text is unchanged. */
export function formatFieldText(ranch: Ranch, field: string, value: string): string {
  if (field.endsWith('Id') && field !== 'externalId') return getReferencedName(ranch, field, value);
  if (field === 'route') return ROUTE_WORDS[value as Route];
  // An event's `method` is user text, whereas a weight's is an enum.
  const isEnumValue = ENUM_FIELDS.has(field) && /^[a-z]+([A-Z][a-z]+)?$/.test(value);
  return isEnumValue ? formatIdentifier(value) : value;
}
