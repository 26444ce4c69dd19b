import type { Devices } from '@/src/devices';
import type { Id } from '@/src/records/ids';

const FORMAT = 1;
/**
 * Notes are rewritten in place. iOS replaces a value of this length atomically, but can lose one that
 * shrinks below it, so notes are padded with spaces.
 */
const MIN_NOTE_LENGTH = 1_025;

export type Disks = Pick<Devices, 'storage' | 'spares'>;

export interface Holder {
  userId: Id;
  ranchId: Id;
}

export function encode(value: object): string {
  return JSON.stringify({ format: FORMAT, ...value });
}

/** Undefined when the text is missing, damaged, or in a format that this version doesn't know. */
export function decode<Stored, Value>(
  text: string | null,
  read: (stored: Stored) => Value,
): Value | undefined {
  try {
    const stored = JSON.parse(text ?? '') as Stored & { format: number };
    return stored.format === FORMAT ? read(stored) : undefined;
  } catch {
    return undefined;
  }
}

/** The part of the phone's storage that holds one ranch for one user. */
export class Shelf {
  private readonly prefix: string;

  constructor(
    private readonly disks: Disks,
    { userId, ranchId }: Holder,
  ) {
    this.prefix = `headgate/ranch/${userId}/${ranchId}/`;
  }

  async names(): Promise<string[]> {
    return this.own(await this.disks.storage.getAllKeys());
  }

  /** A value that the phone can't read back is treated as a damaged one is. */
  read(name: string): Promise<string | null> {
    return this.disks.storage.getItem(this.prefix + name).catch(() => null);
  }

  write(name: string, text: string): Promise<void> {
    return this.disks.storage.setItem(this.prefix + name, text);
  }

  async remove(names: readonly string[]): Promise<void> {
    if (names.length > 0) await this.disks.storage.multiRemove(names.map((name) => this.prefix + name));
  }

  async spareNames(): Promise<string[]> {
    return this.own(await this.disks.spares.list());
  }

  readSpare(name: string): Promise<string | null> {
    return this.disks.spares.read(this.prefix + name).catch(() => null);
  }

  async writeWithSpare(name: string, text: string): Promise<void> {
    await this.disks.spares.write(this.prefix + name, text);
    await this.write(name, text);
  }

  async removeWithSpares(names: readonly string[]): Promise<void> {
    for (const name of names) await this.disks.spares.remove(this.prefix + name);
    await this.remove(names);
  }

  async readNote<Value>(name: string): Promise<Value | undefined> {
    return decode(await this.read(`note/${name}`), (note: { value: Value }) => note.value);
  }

  writeNote(name: string, value: unknown): Promise<void> {
    return value === undefined
      ? this.remove([`note/${name}`])
      : this.write(`note/${name}`, encode({ value }).padEnd(MIN_NOTE_LENGTH));
  }

  async wipe(): Promise<void> {
    await this.removeWithSpares(await this.spareNames());
    await this.remove(await this.names());
  }

  private own(keys: readonly string[]): string[] {
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }
}
