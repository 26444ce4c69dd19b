import { formatDay } from '@/src/records/days';
import type { Kind } from '@/src/records/kinds';
import type { Measures } from '@/src/records/measures';
import type { Route } from '@/src/records/schemas/health';
import { capitalized, counted } from '@/src/records/text';

import type { Ranch } from '../core';
import { ROUTE_WORDS } from '../health/doses';
import { callName } from '../herd/words';

export interface Difference {
  label: string;
  values: [string, string];
}

/** Any other field's name reads well enough as it is: `withdrawalDays` is "Withdrawal days". */
const LABELS: Record<string, string> = {
  externalId: 'ID',
  birthAccuracy: 'Birth date is',
  dueDate: 'Follow-up',
  dosePerKg: 'Dose is for each',
  doseCount: 'Doses',
  repeatDays: 'Days between doses',
  ease: 'Calving ease',
  polygon: 'Boundary',
  lat: 'Latitude',
  lng: 'Longitude',
};
const UNSPOKEN = ['batchId', 'completes', 'productId', 'transactionId', 'storageKey'];
const MEASURED: Record<string, Exclude<keyof Measures, 'style'>> = {
  weightKg: 'weight',
  dosePerKg: 'weight',
  temperatureC: 'temperature',
  amountMm: 'rain',
  areaHa: 'area',
  cost: 'money',
  unitPrice: 'money',
};
const NAMED: Record<string, Kind> = {
  groupId: 'groups',
  fieldId: 'fields',
  equipmentId: 'equipment',
  workingId: 'workings',
  scheduleId: 'schedules',
};

function spaced(name: string): string {
  return capitalized(name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));
}

function valueWords(ranch: Ranch, field: string, value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    return field === 'year' ? String(value) : ranch.measures[MEASURED[field] ?? 'number'].format(value);
  }
  if (Array.isArray(value)) return counted(value.length, 'point');
  if (typeof value !== 'string') return '—';
  if (/^date$|Date$|Expiry$/.test(field)) return formatDay(value, ranch.today);
  if (field === 'route') return ROUTE_WORDS[value as Route];
  if (field.endsWith('Id') && field !== 'externalId') {
    const animal = ranch.animal(value);
    const named = ranch.get(NAMED[field] ?? 'animals', value) as { name?: string; task?: string } | undefined;
    return animal ? callName(animal) : (named?.name ?? named?.task ?? 'Deleted');
  }
  return /^[a-z]{3,}([A-Z][a-z]+)?$/.test(value) ? spaced(value) : value;
}

/** Where two contents of one record differ, in a rancher's words and units. */
export function differences(ranch: Ranch, first: object, second: object): Difference[] {
  const [a, b] = [first, second] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys({ ...a, ...b })
    .filter((field) => !UNSPOKEN.includes(field))
    .map((field): Difference => {
      const label = LABELS[field] ?? spaced(field.replace(/(Id|Kg|Mm|Ha|C)$/, ''));
      return { label, values: [valueWords(ranch, field, a[field]), valueWords(ranch, field, b[field])] };
    })
    .filter(({ values }) => values[0] !== values[1]);
}
