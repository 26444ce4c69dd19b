import type { Id } from '@/src/records/ids';

import { NONE } from './lists';

interface Bucket<Row> {
  rows: Set<Row>;
  /** Made when first read, and dropped at the next change. */
  list: readonly Row[] | undefined;
}

/** The records of one kind, by id and by the values of some fields. A change costs the same at any size. */
export class Table<Row extends { id: Id }> {
  private readonly rows = new Map<Id, Row>();
  private readonly indexes: { field: keyof Row; buckets: Map<unknown, Bucket<Row>> }[];
  private list: readonly Row[] | undefined;

  constructor(indexed: readonly (keyof Row)[]) {
    this.indexes = indexed.map((field) => ({ field, buckets: new Map() }));
  }

  get(id: Id): Row | undefined {
    return this.rows.get(id);
  }

  all(): readonly Row[] {
    return (this.list ??= Array.from(this.rows.values()));
  }

  where(field: keyof Row, value: unknown): readonly Row[] {
    const bucket = this.indexes.find((index) => index.field === field)?.buckets.get(value);
    return bucket ? (bucket.list ??= Array.from(bucket.rows)) : NONE;
  }

  /** Returns the row that was replaced or removed. */
  put(id: Id, row: Row | undefined): Row | undefined {
    const before = this.rows.get(id);
    if (before === row) return before;
    if (before) this.file(before, false);
    if (row) {
      this.rows.set(id, row);
      this.file(row, true);
    } else this.rows.delete(id);
    this.list = undefined;
    return before;
  }

  private file(row: Row, present: boolean): void {
    for (const { field, buckets } of this.indexes) {
      const value = row[field];
      if (value === undefined) continue;
      if (Array.isArray(value)) for (const each of value) fileUnder(buckets, each, row, present);
      else fileUnder(buckets, value, row, present);
    }
  }
}

function fileUnder<Row>(buckets: Map<unknown, Bucket<Row>>, key: unknown, row: Row, present: boolean): void {
  let bucket = buckets.get(key);
  if (!bucket) buckets.set(key, (bucket = { rows: new Set(), list: undefined }));
  if (present) bucket.rows.add(row);
  else bucket.rows.delete(row);
  bucket.list = undefined;
}
