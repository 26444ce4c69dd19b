import type { Id } from '@/src/records/ids';

import { NONE } from './lists';

/** The rows that share an indexed value. An array, because a Set is far slower to fill while a ranch loads. */
class Bucket<Row> {
  private rows: Row[] = [];
  /** Filtered out of `rows` at the next read. */
  private removedRows: Set<Row> | undefined;
  private snapshot: readonly Row[] | undefined;

  add(row: Row): void {
    if (!this.removedRows?.delete(row)) this.rows.push(row);
    this.snapshot = undefined;
  }

  remove(row: Row): void {
    (this.removedRows ??= new Set()).add(row);
    this.snapshot = undefined;
  }

  /** Returns the same array until the next change. */
  getRows(): readonly Row[] {
    const { removedRows } = this;
    if (removedRows) {
      this.rows = this.rows.filter((row) => !removedRows.has(row));
      this.removedRows = undefined;
    }
    return (this.snapshot ??= this.rows.slice());
  }
}

interface FieldIndex<Row> {
  field: keyof Row;
  buckets: Map<unknown, Bucket<Row>>;
}

/** The records of one kind, by id and by the values of some fields. A change costs the same at any size. */
export class Table<Row extends { id: Id }> {
  private readonly rows = new Map<Id, Row>();
  private readonly indexes: FieldIndex<Row>[];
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
    for (const index of this.indexes) {
      if (index.field === field) return index.buckets.get(value)?.getRows() ?? NONE;
    }
    return NONE;
  }

  /** Returns the row that was replaced or removed. */
  put(id: Id, row: Row | undefined): Row | undefined {
    const before = this.rows.get(id);
    if (before === row) return before;
    if (before) this.updateIndexes(before, 'remove');
    if (row) {
      this.rows.set(id, row);
      this.updateIndexes(row, 'add');
    } else this.rows.delete(id);
    this.list = undefined;
    return before;
  }

  private updateIndexes(row: Row, operation: 'add' | 'remove'): void {
    const { indexes } = this;
    // Runs for every record at launch. Without a JIT, `for…of` is slower than a counter.
    for (let position = 0; position < indexes.length; position++) {
      const { field, buckets } = indexes[position] as FieldIndex<Row>;
      const value = row[field];
      if (value === undefined) continue;
      if (Array.isArray(value)) for (const key of new Set(value)) getBucket(buckets, key)[operation](row);
      else getBucket(buckets, value)[operation](row);
    }
  }
}

function getBucket<Row>(buckets: Map<unknown, Bucket<Row>>, key: unknown): Bucket<Row> {
  let bucket = buckets.get(key);
  if (!bucket) buckets.set(key, (bucket = new Bucket()));
  return bucket;
}
