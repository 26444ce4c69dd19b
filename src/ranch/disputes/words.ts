import { formatDay } from '@/src/records/days';
import type { Saved, Stamp } from '@/src/records/documents';
import type { Kind } from '@/src/records/kinds';
import { dotted } from '@/src/records/text';

import type { Ranch } from '../core';
import { EVENT_KINDS } from '../health/eventTypes';
import { callName } from '../herd/words';

const KIND_WORDS: Record<Kind | 'settings', string> = {
  animals: 'Animal',
  groups: 'Group',
  merges: 'Merge',
  products: 'Product',
  workings: 'Working',
  events: 'Event',
  weights: 'Weight',
  photos: 'Photo',
  transactions: 'Sale or purchase',
  expenses: 'Expense',
  fields: 'Field',
  rotations: 'Pasture move',
  fieldActivities: 'Field work',
  equipment: 'Equipment',
  meterReadings: 'Meter reading',
  maintenance: 'Service',
  schedules: 'Service schedule',
  rainReadings: 'Rain reading',
  settings: 'Ranch settings',
};

/** "Vaccination", "Weight". Kinds and types from a newer version of the app get a plainer word. */
function kindWord(kind: string, record: Stamp): string {
  const { type } = record as Saved<'events'>;
  return (kind === 'events' && EVENT_KINDS[type]?.name) || KIND_WORDS[kind as Kind] || 'Record';
}

/** Names a record of any kind: "Vaccination · 641 · Oct 6". */
export function nameRecord(ranch: Ranch, kind: string, record: Stamp): string {
  const text = record as unknown as Record<string, string | undefined>;
  const animal = ranch.animal(text.animalId);
  const parent =
    ranch.get('equipment', text.equipmentId) ??
    ranch.get('groups', text.groupId) ??
    ranch.get('fields', text.fieldId);
  const own = text.tag ?? text.name ?? text.externalId ?? text.location ?? text.counterparty;
  const subject = animal ? callName(animal) : (own ?? parent?.name);
  return dotted(kindWord(kind, record), subject, text.date && formatDay(text.date, ranch.today));
}
