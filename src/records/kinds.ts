import type { z } from 'zod';

import type { Role } from './ranch';
import { machine, maintenance, meterReading, schedule } from './schemas/equipment';
import { event, IDENTITY_EVENT_TYPES, product, working } from './schemas/health';
import { animal, group, merge, photo, weight } from './schemas/herd';
import { field, fieldActivity, rainReading, rotation } from './schemas/land';
import { expense, transaction } from './schemas/money';

/** Every kind of record, by the name of its collection under the ranch. */
export const SCHEMAS = {
  animals: animal,
  groups: group,
  merges: merge,
  products: product,
  workings: working,
  events: event,
  weights: weight,
  photos: photo,
  transactions: transaction,
  expenses: expense,
  fields: field,
  rotations: rotation,
  fieldActivities: fieldActivity,
  equipment: machine,
  meterReadings: meterReading,
  maintenance,
  schedules: schedule,
  rainReadings: rainReading,
};

export type Kind = keyof typeof SCHEMAS;
type FieldsByKind = { [K in Kind]: z.infer<(typeof SCHEMAS)[K]> };

/** A record's content, without its stamp. */
export type Fields<K extends Kind> = FieldsByKind[K];

export const KINDS = Object.keys(SCHEMAS) as Kind[];

/** Others refer to these, so they keep their content when deleted. The rest leave only a stamp. */
export const PARENT_KINDS: readonly Kind[] = ['animals', 'groups', 'fields', 'equipment', 'workings'];

const MONEY_KINDS: readonly Kind[] = ['transactions', 'expenses'];

export function mayRead(role: Role, kind: Kind): boolean {
  return role === 'owner' || !MONEY_KINDS.includes(kind);
}

/** Money, merges and any record that says "sold" are the owner's alone. */
export function mayWrite(role: Role, kind: Kind, fields: object = {}): boolean {
  const saysSold = 'status' in fields && fields.status === 'sold';
  return role === 'owner' || (mayRead(role, kind) && kind !== 'merges' && !saysSold);
}

const IDENTITY_TYPES = new Set<unknown>(IDENTITY_EVENT_TYPES);

export function isIdentityEvent(event: object): boolean {
  return 'type' in event && IDENTITY_TYPES.has(event.type);
}

const HERD_LIST_KINDS = new Set<string>(['animals', 'groups', 'merges'] satisfies Kind[]);

/** Whether the herd list needs this record. The app opens on these, and reads the rest after. */
export function loadsFirst(kind: string, fields: object): boolean {
  return kind === 'events' ? isIdentityEvent(fields) : HERD_LIST_KINDS.has(kind);
}
