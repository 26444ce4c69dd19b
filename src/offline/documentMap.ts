import type { Id } from '@/src/records/ids';

import type { Filed } from './server';

/** Holds a value for each document. A record and the owner's correction of it are two documents. */
export class DocumentMap<Value> {
  private readonly originals = new Map<string, Map<Id, Value>>();
  private readonly corrections = new Map<string, Map<Id, Value>>();

  of(kind: string, corrections: boolean): Map<Id, Value> {
    const byKind = corrections ? this.corrections : this.originals;
    let values = byKind.get(kind);
    if (!values) byKind.set(kind, (values = new Map()));
    return values;
  }

  get({ kind, document }: Filed): Value | undefined {
    return this.of(kind, document.corrects !== undefined).get(document.id);
  }

  /** Undefined removes the value. */
  set({ kind, document }: Filed, value: Value | undefined): void {
    const values = this.of(kind, document.corrects !== undefined);
    if (value === undefined) values.delete(document.id);
    else values.set(document.id, value);
  }
}
