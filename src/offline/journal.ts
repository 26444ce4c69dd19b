import type { TimeSlicer } from '@/src/scheduling/timeSlicer';

import { pack, unpack, type Packed } from './packing';
import type { Mark } from './queue';
import type { Filed, Position } from './server';
import type { Shards, Tier } from './shards';
import { decode, encode, type Shelf } from './shelf';
import type { Sizes } from './sizes';

/** Shards requested ahead of the one being parsed. */
const PREFETCH_COUNT = 8;

/** How far this phone has read one kind. */
export interface Cursor {
  after: Position;
  /** During a pull: the time that `after` goes back to at its end, to catch commits that landed late. */
  rewindTo?: number;
  /** Whether any pull has reached the end. */
  isDownloaded: boolean;
}

export type Cursors = Record<string, Cursor>;

/** What one answer from the server changed. */
export interface News {
  records: readonly Filed[];
  marks: readonly Mark[];
  cursors: Cursors;
}

type StoredNews = Omit<News, 'records'> & { records: Packed; lastSaveId: number };

interface Index {
  /** The last journal entry that the shards cover. */
  through: number;
  shards: readonly string[];
  marks: readonly Mark[];
  cursors: Cursors;
  lastSaveId: number;
  setAside: readonly string[];
}

const numberOf = (name: string): number => Number(name.slice(name.indexOf('/') + 1));

function inFolders(names: readonly string[], ...folders: string[]): string[] {
  const pattern = new RegExp(`^(${folders.join('|')})/\\d+$`);
  return names.filter((name) => pattern.test(name)).sort((a, b) => numberOf(a) - numberOf(b));
}

/**
 * Writes down what the server has said, each time under a new key, and folds that into shards. All of
 * it can be asked for again, so memory may run ahead of the disk.
 */
export class Journal {
  cursors: Cursors = {};
  lastSaveId = 0;
  /** Unreadable values. They are never overwritten or removed. */
  readonly setAside = new Set<string>();
  private shardNames: readonly string[] = [];
  /** Keys that the next index replaces, and keys that an index has replaced. */
  private foldable: string[] = [];
  private spent: string[] = [];
  private readonly unwritten: News[] = [];
  private lastEntry = 0;
  private lastValue = 0;
  private recordCount = 0;
  private isDamaged = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly shards: Shards,
    private readonly sizes: Sizes,
  ) {}

  /** Reads the index and the entries after it. Returns the queue's marks, oldest first. */
  async read(
    names: readonly string[],
    slicer: TimeSlicer,
    onRecord: (record: Filed) => void,
  ): Promise<Mark[]> {
    const values = inFolders(names, 'index', 'first', 'later');
    const indexName = inFolders(names, 'index').pop();
    const index = await this.readIndex(indexName, inFolders(names, 'first', 'later'));
    const entries = inFolders(names, 'journal');
    const live = entries.filter((name) => numberOf(name) > index.through);
    const marks = [...index.marks];
    this.cursors = index.cursors;
    this.lastSaveId = index.lastSaveId;
    this.shardNames = index.shards;
    this.lastEntry = index.through;
    this.lastValue = numberOf(values[values.length - 1] ?? '0');
    for (const name of index.setAside) this.setAside.add(name);

    for (const [name, text] of live.map((each) => [each, this.shelf.read(each)] as const)) {
      const news = decode(await text, (entry: StoredNews) => ({
        ...entry,
        marks: [...entry.marks],
        records: unpack(entry.records),
      }));
      if (numberOf(name) !== this.lastEntry + 1) this.isDamaged = true;
      this.lastEntry = numberOf(name);
      if (!news) {
        this.putAside(name);
        continue;
      }
      for (const record of news.records) {
        this.shards.put(record);
        onRecord(record);
      }
      marks.push(...news.marks);
      Object.assign(this.cursors, news.cursors);
      this.lastSaveId = news.lastSaveId;
      this.recordCount += news.records.length;
      await slicer.yieldIfNeeded();
    }
    if (this.isDamaged) this.cursors = {};
    this.foldable = indexName ? [indexName, ...live] : live;
    const needed = new Set([...this.foldable, ...index.shards]);
    this.spent = [...values, ...entries].filter((name) => !needed.has(name));
    return marks;
  }

  /** Yields between shards, while storage reads the following ones. */
  async readShards(tier: Tier, onRecord: (record: Filed) => void, slicer: TimeSlicer): Promise<void> {
    const names = this.shardNames.filter((name) => name.startsWith(tier));
    const reads = names.slice(0, PREFETCH_COUNT).map((name) => this.shelf.read(name));
    for (const [index, name] of names.entries()) {
      const text = (await reads.shift()) ?? null;
      const prefetchedName = names[index + PREFETCH_COUNT];
      if (prefetchedName) reads.push(this.shelf.read(prefetchedName));
      if (!this.shards.add(name, text, onRecord)) this.putAside(name);
      await slicer.yieldIfNeeded();
    }
  }

  add(news: News): void {
    this.cursors = { ...this.cursors, ...news.cursors };
    if (news.records.length + news.marks.length + Object.keys(news.cursors).length > 0)
      this.unwritten.push(news);
  }

  /** Writes what has been added. If that fails, the next call tries it again. */
  async write(slicer: TimeSlicer): Promise<void> {
    const taken = [...this.unwritten];
    if (taken.length === 0) return;
    const records = taken.flatMap((news) => news.records);
    const progress = {
      marks: taken.flatMap((news) => news.marks),
      cursors: taken.reduce<Cursors>((cursors, news) => Object.assign(cursors, news.cursors), {}),
    };
    let count = taken.length;
    for (let start = 0; count > 0;) {
      const { packed, end } = pack(records, start, this.sizes.valueRecords);
      const isLast = end === records.length;
      // Marks and cursors go last: they must never be on disk without the records that they speak for.
      const entry = { ...(isLast ? progress : { marks: [], cursors: {} }), records: packed };
      const name = `journal/${this.lastEntry + 1}`;
      await this.shelf.write(name, encode({ ...entry, lastSaveId: this.lastSaveId }));
      this.lastEntry++;
      this.foldable.push(name);
      this.recordCount += end - start;
      this.unwritten.splice(0, count, ...(isLast ? [] : [{ ...progress, records: records.slice(end) }]));
      count = isLast ? 0 : 1;
      start = end;
      if (!isLast) await slicer.yieldIfNeeded();
    }
  }

  /** Folds the journal if it is due, and removes the keys that no index needs. */
  async tidy(slicer: TimeSlicer, allMarks: () => Mark[]): Promise<void> {
    const { journalEntries, journalRecords } = this.sizes;
    await this.removeSpent();
    if (!this.isDamaged && this.foldable.length <= journalEntries && this.recordCount < journalRecords)
      return;
    const { lastEntry: through, cursors, lastSaveId } = this;
    const marks = allMarks();
    await this.shards.fold(
      (tier) => `${tier}/${++this.lastValue}`,
      slicer,
      async (added, removed) => {
        const shards = [...this.shardNames, ...added].filter(
          (name) => !removed.has(name) && !this.setAside.has(name),
        );
        const index: Index = { through, shards, marks, cursors, lastSaveId, setAside: [...this.setAside] };
        const name = `index/${++this.lastValue}`;
        await this.shelf.write(name, encode(index));
        this.spent = [...this.foldable, ...removed];
        this.foldable = [name];
        this.shardNames = shards;
        this.recordCount = 0;
        this.isDamaged = false;
      },
    );
    await this.removeSpent();
  }

  private async removeSpent(): Promise<void> {
    await this.shelf.remove(this.spent.filter((name) => !this.setAside.has(name)));
    this.spent = [];
  }

  private async readIndex(name: string | undefined, storedShards: string[]): Promise<Index> {
    const blank: Index = { through: 0, shards: [], marks: [], cursors: {}, lastSaveId: 0, setAside: [] };
    if (!name) return blank;
    const index = decode(await this.shelf.read(name), (stored: Index) => ({
      ...stored,
      shards: [...stored.shards],
      marks: [...stored.marks],
      setAside: [...stored.setAside],
    }));
    if (index) return index;
    // The shards, newest first, still give a herd to work with until there is signal.
    this.putAside(name);
    return { ...blank, shards: storedShards.reverse() };
  }

  private putAside(name: string): void {
    this.setAside.add(name);
    this.isDamaged = true;
    this.cursors = {};
  }
}
