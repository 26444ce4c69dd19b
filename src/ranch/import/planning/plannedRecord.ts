import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields, Kind } from '@/src/records/kinds';

/** Adds a provisional stamp to a write, so that the herd's rules can validate it before it is saved. */
export function createPlannedRecord<K extends Kind>({
  id,
  fields,
}: {
  kind: K;
  id: Id;
  fields: Fields<K>;
}): Saved<K> {
  return { id, createdBy: '', createdAt: 0, updatedAt: 0, deleted: false, ...fields } as Saved<K>;
}
