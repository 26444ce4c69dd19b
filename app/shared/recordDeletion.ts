import { deleteRecords, type Outcome, type Ranch } from '@/src/ranch/core';
import type { Id } from '@/src/records/ids';
import type { Kind } from '@/src/records/kinds';

/**
 * `FormPage`'s `deletion` for a record that nothing depends on. Undefined for a new record, which has no `id`.
 * `recordName` starts the confirmation: "Rain reading".
 */
export function createRecordDeletion(
  kind: Kind,
  id: Id | undefined,
  recordName: string,
  label = `Delete ${recordName.toLowerCase()}`,
): { label: string; action(ranch: Ranch): Outcome } | undefined {
  if (!id) return undefined;
  return { label, action: (ranch) => deleteRecords(ranch, { kind, ids: [id], what: recordName }) };
}
