import type { Random } from '@/dev/sample/random';
import type { Disks } from '@/src/offline/shelf';

export type Platform = 'android' | 'ios';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const IOS_INLINE_LIMIT = 1_024;

/** One run of the app. Once it is killed, nothing that it waits for ever comes. */
export interface Process {
  after(milliseconds: number, call: () => void): () => void;
  kill(): void;
}

/** A phone's AsyncStorage and files, with the limits and failures of each platform. */
export class Disk {
  readonly values = new Map<string, string>();
  readonly files = new Map<string, string>();
  /** Android caps the database apart from the rest of the phone. */
  capacity = { values: Infinity, files: Infinity };
  /** The app is killed during the write that brings this to zero. */
  writesUntilKill = Infinity;
  readonly written: { key: string; bytes: number }[] = [];

  constructor(
    readonly platform: Platform,
    private readonly random: Random,
  ) {}

  used(place: 'values' | 'files'): number {
    return [...this[place].values()].reduce((bytes, text) => bytes + Buffer.byteLength(text), 0);
  }

  mount(process: Process): Disks {
    const { values, files, random, platform } = this;
    const slowly = <Result>(work: () => Result, whenKilled?: () => void): Promise<Result> =>
      new Promise((resolve, reject) => {
        process.after(random.between(0, 12), () => {
          try {
            if (!whenKilled || --this.writesUntilKill > 0) return resolve(work());
          } catch (error) {
            return reject(error);
          }
          this.writesUntilKill = Infinity;
          whenKilled();
          process.kill();
        });
      });
    const put = (place: 'values' | 'files', key: string, text: string): void => {
      const bytes = Buffer.byteLength(text);
      const capacity = this.capacity[place];
      if (capacity < Infinity && this.used(place) + bytes > capacity) throw new Error('The disk is full.');
      this.written.push({ key, bytes });
      this[place].set(key, text);
    };
    const get = (key: string): string | null => {
      const text = values.get(key) ?? null;
      const isTooBig = platform === 'android' && Buffer.byteLength(text ?? '') > ANDROID_READ_LIMIT;
      if (isTooBig) throw new Error('The row is too big to read.');
      return text;
    };

    return {
      storage: {
        getItem: (key) => slowly(() => get(key)),
        getAllKeys: () => slowly(() => [...values.keys()].sort()),
        setItem: (key, text) =>
          slowly(
            () => put('values', key, text),
            () => {
              const shrinks =
                text.length <= IOS_INLINE_LIMIT && (values.get(key) ?? '').length > IOS_INLINE_LIMIT;
              if (random.chance(0.5)) values.set(key, text);
              else if (platform === 'ios' && shrinks) values.delete(key);
            },
          ),
        multiRemove: (keys) =>
          slowly(
            () => keys.forEach((key) => values.delete(key)),
            () => {
              const share = platform === 'ios' ? 0.5 : random.between(0, 1);
              for (const key of keys) if (random.chance(share)) values.delete(key);
            },
          ),
      },
      spares: {
        list: () => slowly(() => [...files.keys()].sort()),
        read: (name) =>
          slowly(() => {
            const text = files.get(name);
            if (text === undefined) throw new Error('There is no such file.');
            return text;
          }),
        write: (name, text) =>
          slowly(
            () => put('files', name, text),
            () => files.set(name, random.chance(0.5) ? text : text.slice(0, random.between(0, text.length))),
          ),
        remove: (name) =>
          slowly(
            () => void files.delete(name),
            () => random.chance(0.5) && files.delete(name),
          ),
      },
    };
  }
}
