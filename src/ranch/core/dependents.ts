import { z } from 'zod';

import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { SCHEMAS, type Kind } from '@/src/records/kinds';

import { mayEdit, remove, update, type Write } from './action';
import type { Ranch } from './ranch';

/** Whether `record` is invalid, or meaningless, without the reference in `field`. */
function isRequiredReference(kind: Kind, record: Saved<Kind>, field: string): boolean {
  if (kind === 'events' && field === 'groupId') return (record as Saved<'events'>).type !== 'weaning';
  if (field === 'transactionId') return true;
  // A rotation's `fieldId` is optional: without it, the move still closes the group's previous stay.
  const shape: z.ZodRawShape = SCHEMAS[kind].shape;
  return !(shape[field] instanceof z.ZodOptional || shape[field] instanceof z.ZodArray);
}

function listDependents(ranch: Ranch, parent: Kind, id: Id): ReturnType<Ranch['dependents']> {
  if (parent !== 'transactions') return ranch.dependents(parent, id);
  return (['events', 'weights'] as const).flatMap((kind) =>
    ranch.where(kind, 'transactionId', id).map((record) => ({ kind, field: 'transactionId', record })),
  );
}

/**
 * The writes that accompany deleting `parents`: a record that requires its reference is deleted, and any
 * other loses the reference. Skips deleted records, and those that the user may not edit.
 */
export function releaseDependents(ranch: Ranch, parents: readonly { kind: Kind; id: Id }[]): Write[] {
  const writes = new Map<Id, Write>();
  for (const parent of parents) {
    for (const { kind, field, record } of listDependents(ranch, parent.kind, parent.id)) {
      const plannedFields = writes.get(record.id)?.fields;
      if (plannedFields === null || record.deleted || !mayEdit(ranch, record)) continue;
      if (isRequiredReference(kind, record, field)) {
        writes.set(record.id, remove(kind, record));
        continue;
      }
      const current = { ...(plannedFields ?? record), id: record.id } as Saved<Kind> &
        Record<string, unknown>;
      const value = current[field];
      const remainingIds = Array.isArray(value) ? value.filter((id) => id !== parent.id) : undefined;
      writes.set(record.id, update(kind, current, { [field]: remainingIds }));
    }
  }
  return [...writes.values()];
}
