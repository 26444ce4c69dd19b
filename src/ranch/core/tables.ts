import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { KINDS, type Fields, type Kind } from '@/src/records/kinds';

import { Table } from './table';

/** The fields that `where` can look records up by. */
const INDEXED = {
  animals: ['damId', 'sireId', 'groupId', 'batchId'],
  groups: [],
  merges: [],
  products: [],
  workings: [],
  events: [
    'animalId',
    'type',
    'batchId',
    'workingId',
    'transactionId',
    'productId',
    'groupId',
    'fosterDamId',
  ],
  weights: ['animalId', 'batchId', 'workingId', 'transactionId'],
  photos: ['animalId'],
  transactions: ['animalIds'],
  expenses: ['animalId', 'groupId', 'equipmentId'],
  fields: [],
  rotations: ['groupId', 'fieldId'],
  fieldActivities: ['fieldId'],
  equipment: [],
  meterReadings: ['equipmentId'],
  maintenance: ['equipmentId'],
  schedules: ['equipmentId'],
  rainReadings: [],
} as const satisfies { [K in Kind]: readonly (keyof Fields<K>)[] };

type IndexedField<K extends Kind> = (typeof INDEXED)[K][number];
type Link = { [K in Kind]: { kind: K; field: IndexedField<K>; parent: Kind } }[Kind];

/** A deleted parent stays in view while any of these still points to it, so no entry is orphaned. */
const LINKS: readonly Link[] = [
  { kind: 'events', field: 'animalId', parent: 'animals' },
  { kind: 'weights', field: 'animalId', parent: 'animals' },
  { kind: 'photos', field: 'animalId', parent: 'animals' },
  { kind: 'animals', field: 'damId', parent: 'animals' },
  { kind: 'animals', field: 'sireId', parent: 'animals' },
  { kind: 'transactions', field: 'animalIds', parent: 'animals' },
  { kind: 'expenses', field: 'animalId', parent: 'animals' },
  { kind: 'animals', field: 'groupId', parent: 'groups' },
  { kind: 'events', field: 'groupId', parent: 'groups' },
  { kind: 'rotations', field: 'groupId', parent: 'groups' },
  { kind: 'expenses', field: 'groupId', parent: 'groups' },
  { kind: 'events', field: 'workingId', parent: 'workings' },
  { kind: 'weights', field: 'workingId', parent: 'workings' },
  { kind: 'rotations', field: 'fieldId', parent: 'fields' },
  { kind: 'fieldActivities', field: 'fieldId', parent: 'fields' },
  { kind: 'meterReadings', field: 'equipmentId', parent: 'equipment' },
  { kind: 'maintenance', field: 'equipmentId', parent: 'equipment' },
  { kind: 'schedules', field: 'equipmentId', parent: 'equipment' },
  { kind: 'expenses', field: 'equipmentId', parent: 'equipment' },
];

/** A record's new state: undefined when it is gone, and `deleted` for a parent that kept its content. */
export interface Change<K extends Kind = Kind> {
  kind: K;
  id: Id;
  record: Saved<K> | undefined;
}

/** Lists come in no set order. Each keeps its identity until one of its records changes. */
export interface RecordReader {
  get<K extends Kind>(kind: K, id: Id | undefined): Saved<K> | undefined;
  all<K extends Kind>(kind: K): readonly Saved<K>[];
  where<K extends Kind>(kind: K, field: IndexedField<K>, value: string): readonly Saved<K>[];
  /** The records that point to a parent, and so would keep it in view if it were deleted. */
  dependents(parent: Kind, id: Id): { kind: Kind; field: string; record: Saved<Kind> }[];
}

type Row = Saved<Kind> & Record<string, unknown>;

export class Tables implements RecordReader {
  private readonly tables = Object.fromEntries(
    KINDS.map((kind) => [kind, new Table<Row>(INDEXED[kind])]),
  ) as Record<Kind, Table<Row>>;
  private readonly deletedParents = new Map<Id, Change>();

  /** `onTouch` hears of each record that comes into view or goes out of it. */
  constructor(private readonly onTouch: (kind: Kind, record: Saved<Kind>) => void) {}

  get: RecordReader['get'] = (kind, id) => (id === undefined ? id : (this.tables[kind].get(id) as never));
  all: RecordReader['all'] = (kind) => this.tables[kind].all() as never;
  where: RecordReader['where'] = (kind, field, value) => this.tables[kind].where(field, value) as never;
  dependents: RecordReader['dependents'] = (parent, id) =>
    LINKS.filter((link) => link.parent === parent).flatMap(({ kind, field }) =>
      this.tables[kind].where(field, id).map((record) => ({ kind, field, record })),
    );

  apply(changes: Iterable<Change>): void {
    const unsettled = new Set<Id>();
    for (const change of changes) {
      const { kind, id, record } = change;
      if (record?.deleted) {
        this.deletedParents.set(id, change);
        unsettled.add(id);
      } else this.deletedParents.delete(id);
      this.show(kind, id, record?.deleted ? undefined : record, unsettled);
    }
    for (const id of unsettled) {
      const parent = this.deletedParents.get(id);
      if (!parent) continue;
      const isNeeded = this.dependents(parent.kind, id).some(({ record }) => !record.deleted);
      this.show(parent.kind, id, isNeeded ? parent.record : undefined, unsettled);
    }
  }

  private show(kind: Kind, id: Id, record: Saved<Kind> | undefined, unsettled: Set<Id>): void {
    const before = this.tables[kind].put(id, record as Row | undefined);
    if (before === record) return;
    if (before) this.touch(kind, before, unsettled);
    if (record) this.touch(kind, record as Row, unsettled);
  }

  private touch(kind: Kind, row: Row, unsettled: Set<Id>): void {
    this.onTouch(kind, row);
    if (this.deletedParents.size === 0) return;
    for (const field of INDEXED[kind]) {
      const value = row[field] as Id | Id[] | undefined;
      if (value === undefined) continue;
      for (const id of Array.isArray(value) ? value : [value]) {
        if (this.deletedParents.has(id)) unsettled.add(id);
      }
    }
  }
}
