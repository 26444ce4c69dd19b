import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { SCHEMAS, type Kind } from '@/src/records/kinds';

import { mayEdit, remove, update, type Ranch, type Write } from '../core';

/** Without these a record means nothing, though its schema lets them be absent. */
function isAboutIt(kind: Kind, record: Saved<Kind>, field: string): boolean {
  if (kind === 'events' && field === 'groupId') return (record as Saved<'events'>).type !== 'weaning';
  // A rotation without `fieldId` is a move out, which still closes the group's previous stay.
  return field === 'transactionId';
}

function dependentsOf(ranch: Ranch, parent: Kind, id: Id): ReturnType<Ranch['dependents']> {
  if (parent !== 'transactions') return ranch.dependents(parent, id);
  return (['events', 'weights'] as const).flatMap((kind) =>
    ranch.where(kind, 'transactionId', id).map((record) => ({ kind, field: 'transactionId', record })),
  );
}

/** Lets records go for good. What is about them goes too; what only mentions them loses the mention. */
export function releaseDependents(ranch: Ranch, parents: readonly { kind: Kind; id: Id }[]): Write[] {
  const writes = new Map<Id, Write>();
  for (const parent of parents) {
    for (const { kind, field, record } of dependentsOf(ranch, parent.kind, parent.id)) {
      const earlier = writes.get(record.id)?.fields;
      if (earlier === null || record.deleted || !mayEdit(ranch, record)) continue;
      const current = { ...(earlier ?? record), id: record.id } as Saved<Kind> & Record<string, unknown>;
      const value = current[field];
      const rest = Array.isArray(value) ? value.filter((id) => id !== parent.id) : undefined;
      const without = update(kind, current, { [field]: rest });
      const canStand = !isAboutIt(kind, record, field) && SCHEMAS[kind].safeParse(without.fields).success;
      writes.set(record.id, canStand ? without : remove(kind, record));
    }
  }
  return [...writes.values()];
}
