import { Denied, MEMBERS, SETTINGS, type Filed, type Position } from '@/src/offline/server';
import { documentName, type StoredDocument } from '@/src/records/documents';
import { mayWrite, type Kind } from '@/src/records/kinds';
import type { RanchSettings, Role } from '@/src/records/ranch';
import { compareText } from '@/src/records/text';

export const FIRST_SETTINGS: RanchSettings = { name: 'Dry Creek', units: 'metric', currency: 'USD' };

export interface Row extends Required<Position> {
  document: StoredDocument;
}

/** What Firestore holds for one ranch, behind the gist of its rules. A user's id is their role. */
export class Server {
  /** Ids that the rules turn down, as when they are stricter than an old version of the app. */
  readonly forbidden = new Set<string>();
  readonly listeners = new Set<(kind: string) => void>();
  private readonly kinds = new Map<string, Map<string, Row>>();

  constructor(readonly pageSize: number) {
    const stamp = { createdBy: 'owner', createdAt: 0, updatedAt: 0, deleted: false };
    this.put([{ kind: SETTINGS, document: { ...FIRST_SETTINGS, ...stamp, id: SETTINGS } }], 0);
    for (const [joinedAt, role] of ['owner', 'hand'].entries()) {
      const member = { userId: role, role, displayName: role, joinedAt };
      this.put([{ kind: MEMBERS, document: { ...member, ...stamp, id: role } }], 0);
    }
  }

  rows(kind: string): Map<string, Row> {
    if (!this.kinds.has(kind)) this.kinds.set(kind, new Map());
    return this.kinds.get(kind) as Map<string, Row>;
  }

  get(kind: string, name: string): StoredDocument | undefined {
    return this.rows(kind).get(name)?.document;
  }

  page(kind: string, after: Position | undefined): Row[] {
    const compare = (a: Position, b: Position): number =>
      a.time - b.time || compareText(a.name ?? '', b.name ?? '');
    const rows = [...this.rows(kind).values()].filter((row) => !after || compare(row, after) > 0);
    return rows.sort(compare).slice(0, this.pageSize);
  }

  /** `time` is when the request started, which may be well before now. */
  commit(role: Role, records: readonly Filed[], time: number): Denied | undefined {
    const isAllowed = ({ kind, document }: Filed): boolean => {
      const { createdBy = role, updatedAt = 0 } = this.get(kind, documentName(document)) ?? {};
      return (
        !this.forbidden.has(document.id) &&
        mayWrite(role, kind as Kind, document) &&
        (role === 'owner' || document.corrects === undefined) &&
        document.createdBy === role &&
        createdBy === role &&
        document.updatedAt >= updatedAt
      );
    };
    if (!records.every(isAllowed)) return new Denied();
    this.put(records, time);
    return undefined;
  }

  put(records: readonly Filed[], time: number): void {
    for (const { kind, document } of records) {
      const name = documentName(document);
      this.rows(kind).set(name, { name, time, document: { ...document } });
    }
    for (const kind of new Set(records.map((record) => record.kind))) {
      for (const listener of this.listeners) listener(kind);
    }
  }
}
