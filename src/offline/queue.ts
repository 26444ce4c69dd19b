import type { TimeSlicer } from '@/src/scheduling/timeSlicer';

import { DocumentMap } from './documentMap';
import type { Filed } from './server';
import type { QueuedSave, Save } from './types';

type State = 'pending' | 'rejected' | 'done';

/** The state of a run of one save's records. A record with no mark is pending. */
export type Mark = [saveId: number, start: number, end: number, state: State];

/** One record of one save. */
export interface Entry extends Filed {
  held: Held;
  place: number;
  state: State;
  /** The unsent version of the same document that this one stands in for. */
  earlier: Entry | undefined;
}

interface Held {
  save: Save;
  entries: Entry[];
  /** Entries not done, counting those that a later save stands in for. */
  open: number;
  pending: number;
  rejected: Set<Entry>;
  summary: QueuedSave | undefined;
}

const recordOf = ({ kind, document }: Entry): Filed => ({ kind, document });

function addMark(marks: Mark[], { held, place, state }: Entry): void {
  const last = marks[marks.length - 1];
  if (last?.[0] === held.save.id && last[2] === place && last[3] === state) last[2]++;
  else marks.push([held.save.id, place, place + 1, state]);
}

/** The records that the server has not acknowledged. Only a document's latest version is sent. */
export class Queue {
  readonly latest = new DocumentMap<Entry>();
  private readonly held = new Map<number, Held>();
  /** Pending and not yet handed to the sender, oldest first. */
  private readonly waiting = new Set<Entry>();
  private newMarks: Mark[] = [];

  async add(
    save: Save,
    marks: readonly Mark[],
    slicer: TimeSlicer,
    onEntry: (entry: Entry) => void,
  ): Promise<void> {
    const open = save.records.length;
    const held: Held = { save, entries: [], open, pending: 0, rejected: new Set(), summary: undefined };
    const states = new Array<State>(open).fill('pending');
    for (const [, start, end, state] of marks) states.fill(state, start, end);
    this.held.set(save.id, held);
    await slicer.forEach(save.records, ({ kind, document }, place) => {
      const entry: Entry = { kind, document, held, place, state: states[place] as State, earlier: undefined };
      held.entries.push(entry);
      if (entry.state === 'done') return void held.open--;
      entry.earlier = this.latest.get(entry);
      if (entry.earlier) this.unlist(entry.earlier);
      this.list(entry);
      onEntry(entry);
    });
  }

  /** Hands out the next batch. A save that fits in a batch is never split across two. */
  take(most: number): Entry[] {
    const batch: Entry[] = [];
    for (const entry of this.waiting) {
      const last = batch[batch.length - 1];
      const needed = last && last.held !== entry.held ? entry.held.pending : 1;
      if (batch.length + needed > most) break;
      batch.push(entry);
      this.waiting.delete(entry);
    }
    return batch;
  }

  putBack(entries: Iterable<Entry>): void {
    for (const entry of entries) {
      if (entry.state === 'pending' && this.latest.get(entry) === entry) this.waiting.add(entry);
    }
  }

  /** The server has this version or a later one, so the earlier ones are done with too. */
  settle(entry: Entry): void {
    for (let each: Entry | undefined = entry; each; each = each.earlier) this.mark(each, 'done');
  }

  reject(entry: Entry): void {
    if (this.latest.get(entry) === entry) this.mark(entry, 'rejected');
  }

  retry(entry: Entry): void {
    this.mark(entry, 'pending');
  }

  /** An earlier version that was never tried gets its turn. */
  discard(entry: Entry): void {
    if (this.latest.get(entry) !== entry) return;
    let each: Entry | undefined = entry;
    for (; each && each.state !== 'pending'; each = each.earlier) this.mark(each, 'done');
    if (each && each !== entry) this.list(each);
  }

  find(saveId: number): { save: Save; rejected: Entry[] } | undefined {
    const held = this.held.get(saveId);
    return held && { save: held.save, rejected: [...held.rejected] };
  }

  summaries(): QueuedSave[] {
    const summaries: QueuedSave[] = [];
    for (const held of this.held.values()) {
      const { save, pending, rejected } = held;
      if (pending + rejected.size === 0) continue;
      held.summary ??= {
        id: save.id,
        label: save.label,
        savedAt: save.savedAt,
        pending,
        rejected: Array.from(rejected, recordOf),
      };
      summaries.push(held.summary);
    }
    return summaries;
  }

  unsentOf(saveId: number): Filed[] {
    return (this.held.get(saveId)?.entries ?? [])
      .filter((entry) => this.latest.get(entry) === entry)
      .map(recordOf);
  }

  /** The changes of state since this was last called. */
  takeMarks(): Mark[] {
    return this.newMarks.splice(0);
  }

  allMarks(): Mark[] {
    const marks: Mark[] = [];
    for (const { entries } of this.held.values()) {
      for (const entry of entries) if (entry.state !== 'pending') addMark(marks, entry);
    }
    return marks;
  }

  /** The saves that need no longer be kept. */
  finished(): number[] {
    return [...this.held.values()].filter(({ open }) => open === 0).map(({ save }) => save.id);
  }

  forget(saveIds: readonly number[]): void {
    for (const id of saveIds) this.held.delete(id);
  }

  private mark(entry: Entry, state: State): void {
    if (entry.state === 'done' || entry.state === state) return;
    const isLatest = this.latest.get(entry) === entry;
    if (isLatest) this.unlist(entry);
    entry.state = state;
    if (state === 'done') entry.held.open--;
    else if (isLatest) this.list(entry);
    addMark(this.newMarks, entry);
  }

  private list(entry: Entry): void {
    this.latest.set(entry, entry);
    entry.held.summary = undefined;
    if (entry.state === 'rejected') return void entry.held.rejected.add(entry);
    entry.held.pending++;
    this.waiting.add(entry);
  }

  private unlist(entry: Entry): void {
    this.latest.set(entry, undefined);
    entry.held.summary = undefined;
    if (entry.state === 'rejected') return void entry.held.rejected.delete(entry);
    entry.held.pending--;
    this.waiting.delete(entry);
  }
}
