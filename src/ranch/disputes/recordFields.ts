import { formatIdentifier } from '@/src/records/fieldMetadata';
import type { Kind } from '@/src/records/kinds';
import type { Route } from '@/src/records/schemas/health';

import type { Ranch } from '../core';
import { ROUTE_WORDS } from '../health/doses';
import { callName } from '../herd/words';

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
