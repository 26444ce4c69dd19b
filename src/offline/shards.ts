import type { StoredDocument } from '@/src/records/documents';
import { loadsFirst } from '@/src/records/kinds';
import type { TimeSlicer } from '@/src/scheduling/timeSlicer';

import { DocumentMap } from './documentMap';
import { pack, unpack, type Packed } from './packing';
import { MEMBERS, SETTINGS, type Filed } from './server';
import { decode, encode, type Shelf } from './shelf';
import type { Sizes } from './sizes';

/** `first` holds what the herd list needs. */
export type Tier = 'first' | 'later';

interface Slot extends Filed {
  shard: Shard | undefined;
}

interface Shard {
  name: string;
  slots: Slot[];
}

/** A correction that deletes has no content to tell by, so every correction is read first. */
function tierOf({ kind, document }: Filed): Tier {
  const isFirst = kind === SETTINGS || kind === MEMBERS || document.corrects !== undefined;
  return isFirst || loadsFirst(kind, document) ? 'first' : 'later';
}

/** The server's documents as this phone last heard of them, and the stored values that hold them. */
export class Shards {
  readonly slots = new DocumentMap<Slot>();
  private unfolded = new Set<Slot>();
  /** Part full, or holding a version that has been replaced. The next fold rewrites these alone. */
  private stale = new Set<Shard>();

  constructor(
    private readonly shelf: Shelf,
    private readonly sizes: Sizes,
  ) {}

  get(record: Filed): StoredDocument | undefined {
    return this.slots.get(record)?.document;
  }

  put(record: Filed): void {
    let slot = this.slots.get(record);
    if (slot) slot.document = record.document;
    else this.slots.set(record, (slot = { kind: record.kind, document: record.document, shard: undefined }));
    this.unfolded.add(slot);
  }

  /** Adds a stored shard's documents, bar those that the journal has replaced. False if unreadable. */
  add(name: string, text: string | null, onAdded: (record: Filed) => void): boolean {
    const stored = decode(text, ({ records, isFull }: { records: Packed; isFull: boolean }) => ({
      records: unpack(records),
      isFull,
    }));
    if (!stored) return false;
    const shard: Shard = { name, slots: [] };
    if (!stored.isFull) this.stale.add(shard);
    for (const record of stored.records) {
      let slot = this.slots.get(record);
      if (slot) this.stale.add(shard);
      else {
        this.slots.set(record, (slot = { kind: record.kind, document: record.document, shard }));
        onAdded(record);
      }
      if ((slot.shard ??= shard) === shard) shard.slots.push(slot);
    }
    return true;
  }

  /** Writes what has changed under new names. It counts only once `flip` has put those in the index. */
  async fold(
    nameFor: (tier: Tier) => string,
    slicer: TimeSlicer,
    flip: (added: string[], removed: Set<string>) => Promise<void>,
  ): Promise<void> {
    const changed = [...this.unfolded];
    this.unfolded = new Set();
    const written: Shard[] = [];
    const partFull = new Set<Shard>();
    try {
      const tiers: Record<Tier, Slot[]> = { first: [], later: [] };
      const file = (slot: Slot): void => void tiers[tierOf(slot)].push(slot);
      for (const { shard } of changed) if (shard) this.stale.add(shard);
      for (const { slots } of this.stale) await slicer.forEach(slots, file);
      await slicer.forEach(changed, (slot) => slot.shard ?? file(slot));

      for (const [tier, slots] of Object.entries(tiers) as [Tier, Slot[]][]) {
        for (let start = 0; start < slots.length;) {
          await slicer.yieldIfNeeded();
          const { packed, end } = pack(slots, start, this.sizes.valueRecords);
          const shard = { name: nameFor(tier), slots: slots.slice(start, end) };
          const isFull = end < slots.length;
          if (!isFull) partFull.add(shard);
          written.push(shard);
          await this.shelf.write(shard.name, encode({ isFull, records: packed }));
          start = end;
        }
      }
      await flip(namesOf(written), new Set(namesOf(this.stale)));
    } catch (error) {
      for (const slot of changed) this.unfolded.add(slot);
      await this.shelf.remove(namesOf(written));
      throw error;
    }
    for (const shard of written) for (const slot of shard.slots) slot.shard = shard;
    this.stale = partFull;
  }
}

function namesOf(shards: Iterable<Shard>): string[] {
  return Array.from(shards, ({ name }) => name);
}
