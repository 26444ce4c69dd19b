import type { Measure, Measures } from './measures';
import { capitalized } from './text';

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
  totalWeightKg: 'weight',
  temperatureC: 'temperature',
  amountMm: 'rain',
  areaHa: 'area',
  cost: 'money',
  deductions: 'money',
  price: 'unitPrice',
  unitPrice: 'unitPrice',
};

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

/** Converts `oilChange` to "Oil change". */
export function formatIdentifier(identifier: string): string {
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
