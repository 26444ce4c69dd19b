import type { TimeSlicer } from '@/src/scheduling/timeSlicer';

import { pack, unpack, type Packed } from './packing';
import type { Filed } from './server';
import { decode, encode, type Shelf } from './shelf';
import type { Sizes } from './sizes';
import { SaveCancelled, type Save, type SaveOptions } from './types';

const FOLDER = 'unsent/';
/** Small enough that a full bundle of them stays under 1 MB. */
const MOST_LOOSE_CHARACTERS = 8_000;

/** A large save takes several parts, and counts only once its last is there. */
interface Part extends Save {
  part: number;
  isLast: boolean;
}

type StoredPart = Omit<Part, 'records' | 'replaced'> & { records: Packed; replaced: Packed };

/** A file holds one part on each line. */
function readParts(text: string | null): Part[] | undefined {
  const parts = (text ?? '').split('\n').map((line) =>
    decode(line, (part: StoredPart) => ({
      ...part,
      records: unpack(part.records),
      replaced: unpack(part.replaced),
    })),
  );
  return parts.every((part) => !!part) ? parts : undefined;
}

/** Keeps each save in the key-value store and in a spare file, until the server has all of it. */
export class SaveFiles {
  /** Left where they are, and tried again at each start. */
  readonly unreadable: string[] = [];
  /** Saves that lost a part, so that their marks no longer line up. */
  readonly damaged = new Set<number>();
  private readonly saveIds = new Map<string, number[]>();
  private readonly loose = new Map<string, string>();
  private readonly abandoned: string[] = [];

  constructor(
    private readonly shelf: Shelf,
    private readonly sizes: Sizes,
  ) {}

  /** The highest id in any file's name, whole or not. It must not be given out again. */
  get lastId(): number {
    return [...this.saveIds.keys(), ...this.unreadable, ...this.abandoned].reduce(
      (last, name) => Math.max(last, parseInt(name.slice(FOLDER.length), 10) || 0),
      0,
    );
  }

  /** Oldest first. */
  async read(names: readonly string[], slicer: TimeSlicer): Promise<Save[]> {
    const stored = new Set(names.filter((name) => name.startsWith(FOLDER)));
    const partsById = new Map<number, Part[]>();
    for (const name of new Set([...stored, ...(await this.shelf.spareNames())])) {
      let text = await this.shelf.read(name);
      const parts = readParts(text) ?? readParts((text = await this.shelf.readSpare(name)));
      // The spare is written first, so a truncated one without a stored value was never reported saved.
      // A read error proves nothing about its content.
      const isTruncated = text !== null && !stored.has(name);
      if (!parts || !text) (isTruncated ? this.abandoned : this.unreadable).push(name);
      else this.register(name, text, parts);
      for (const part of parts ?? []) {
        const known = partsById.get(part.id) ?? [];
        known[part.part] = part;
        partsById.set(part.id, known);
      }
      await slicer.yieldIfNeeded();
    }
    return [...partsById].sort(([a], [b]) => a - b).flatMap(([id, parts]) => this.join(id, parts) ?? []);
  }

  async write(save: Save, slicer: TimeSlicer, { onProgress, signal }: SaveOptions): Promise<void> {
    const { id, label, savedAt } = save;
    const names: string[] = [];
    let [records, replaced] = [0, 0];
    try {
      for (let part = 0, isLast = false; !isLast; part++) {
        if (part > 0) await slicer.yieldIfNeeded();
        if (signal?.aborted) throw new SaveCancelled();
        const next = pack(save.records, records, this.sizes.valueRecords);
        const before = pack(save.replaced, replaced, this.sizes.valueRecords);
        [records, replaced] = [next.end, before.end];
        isLast = records === save.records.length && replaced === save.replaced.length;
        const text = encode({
          id,
          label,
          savedAt,
          part,
          isLast,
          records: next.packed,
          replaced: before.packed,
        });
        const name = `${FOLDER}${id}-${part}`;
        names.unshift(name);
        await this.shelf.writeWithSpare(name, text);
        this.register(name, text, [{ id, part, isLast }]);
        onProgress?.(records / save.records.length);
      }
    } catch (error) {
      await this.remove(names);
      throw error;
    }
  }

  /** Weeks without signal would otherwise leave thousands of keys, and on iOS each slows every write. */
  async bundle(): Promise<void> {
    if (this.loose.size < this.sizes.looseSaves) return;
    const names = [...this.loose.keys()].slice(-this.sizes.looseSaves);
    const ids = names.flatMap((each) => this.saveIds.get(each) ?? []);
    const name = `${FOLDER}${Math.max(...ids)}-bundle`;
    if (this.saveIds.has(name) || this.unreadable.includes(name) || this.abandoned.includes(name)) return;
    this.saveIds.set(name, ids);
    await this.shelf.writeWithSpare(name, names.map((each) => this.loose.get(each)).join('\n'));
    await this.remove(names);
  }

  /** Removes the files that hold only finished saves. Returns the saves of which no trace is left. */
  async release(finishedIds: readonly number[]): Promise<number[]> {
    const finished = new Set(finishedIds);
    const spent = [...this.saveIds].filter(([, ids]) => ids.every((id) => finished.has(id)));
    await this.remove([...this.abandoned.splice(0), ...spent.map(([name]) => name)]);
    for (const ids of this.saveIds.values()) for (const id of ids) finished.delete(id);
    return [...finished];
  }

  private join(id: number, slots: readonly Part[]): Save | undefined {
    const parts = slots.filter(Boolean);
    const { label, savedAt, isLast } = parts[parts.length - 1] as Part;
    const nameOf = (part: number): string => `${FOLDER}${id}-${part}`;
    if (!isLast || parts.length < slots.length) {
      if (this.unreadable.some((name) => name.startsWith(`${FOLDER}${id}-`))) this.damaged.add(id);
      else {
        // The app was killed while writing this save, or while removing it once it was sent.
        for (const { part } of parts) this.abandoned.push(nameOf(part));
        return undefined;
      }
    }
    // `flatMap` is several times slower, and would block the launch after a large import.
    const concatenate = (key: 'records' | 'replaced'): Filed[] =>
      new Array<Filed>().concat(...parts.map((part) => part[key]));
    return { id, label, savedAt, records: concatenate('records'), replaced: concatenate('replaced') };
  }

  private register(name: string, text: string, parts: readonly Pick<Part, 'id' | 'part' | 'isLast'>[]): void {
    this.saveIds.set(
      name,
      parts.map(({ id }) => id),
    );
    const isOneSave = name.endsWith('-0') && parts[0]?.isLast;
    if (isOneSave && text.length <= MOST_LOOSE_CHARACTERS) this.loose.set(name, text);
  }

  private async remove(names: readonly string[]): Promise<void> {
    await this.shelf.removeWithSpares(names);
    for (const name of names) {
      this.saveIds.delete(name);
      this.loose.delete(name);
    }
  }
}
