import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { isIdentityEvent, type Kind } from '@/src/records/kinds';
import { compareText, fold } from '@/src/records/text';

import { compareDated, inOrder } from '../core/lists';
import type { RecordReader } from '../core/tables';
import { deriveAnimal, findOrderIndex, type Animal } from './animal';

/** Each result keeps its identity until it changes. A weight or a dose changes no `Animal`. */
export interface HerdReader {
  /** Follows merges, so any id that a record holds finds the animal. */
  animal(id: Id | undefined): Animal | undefined;
  /** Past and present, in tag order. */
  animals(): readonly Animal[];
  /** Oldest first. */
  events(animal: Animal): readonly Saved<'events'>[];
  /** Oldest first. */
  weights(animal: Animal): readonly Saved<'weights'>[];
}

const byTag = (a: Animal, b: Animal): number => compareText(a.keys.order, b.keys.order);

/** Keeps every `Animal` current, deriving again only those that a change touched. */
export class HerdIndex implements HerdReader {
  private readonly derived = new Map<Id, Animal>();
  private readonly stale = new Set<Id>();
  /** For each id that takes part in a merge: all of that animal's ids, the kept one first. */
  private merged = new Map<Id, Id[]>();
  private mergesAreStale = false;
  private ordered: readonly Animal[] = [];
  private readonly replaced = new Set<Animal>();
  private unplaced: Animal[] = [];

  /** `onDerive` hears of each id whose animal is about to be replaced. */
  constructor(
    private readonly records: RecordReader,
    private readonly onDerive: (id: Id) => void,
  ) {}

  touch(kind: Kind, record: Saved<Kind>): void {
    if (kind === 'events') {
      if (isIdentityEvent(record)) this.stale.add((record as Saved<'events'>).animalId);
    } else if (kind === 'animals') {
      const { damId } = record as Saved<'animals'>;
      this.stale.add(record.id);
      if (damId) this.stale.add(damId);
    }
    if (kind === 'animals' || kind === 'merges') this.mergesAreStale = true;
  }

  /** Derives up to `limit` touched animals. Returns whether any are left. */
  refresh(limit = Infinity): boolean {
    if (this.mergesAreStale) this.resolveMerges();
    let done = 0;
    for (const id of this.stale) {
      if (done++ === limit) break;
      this.stale.delete(id);
      this.derive(id);
    }
    if (this.replaced.size > 0 || this.unplaced.length > 0) this.reorder();
    return this.stale.size > 0;
  }

  animal: HerdReader['animal'] = (id) => {
    if (id === undefined) return undefined;
    if (this.mergesAreStale || this.stale.size > 0) this.refresh();
    return this.derived.get(this.merged.get(id)?.[0] ?? id);
  };

  animals: HerdReader['animals'] = () => {
    this.refresh();
    return this.ordered;
  };

  events: HerdReader['events'] = ({ ids }) =>
    inOrder(across(ids, (id) => this.records.where('events', 'animalId', id)));

  weights: HerdReader['weights'] = ({ ids }) =>
    inOrder(across(ids, (id) => this.records.where('weights', 'animalId', id)));

  private resolveMerges(): void {
    const merged = new Map<Id, Id[]>();
    for (const { animalId, intoId } of inOrder(this.records.all('merges'))) {
      if (!this.records.get('animals', animalId) || !this.records.get('animals', intoId)) continue;
      const kept = merged.get(intoId) ?? [intoId];
      if (kept.includes(animalId)) continue;
      const ids = [...kept, ...(merged.get(animalId) ?? [animalId])];
      for (const id of ids) merged.set(id, ids);
    }
    for (const id of [...this.merged.keys(), ...merged.keys()]) this.stale.add(id);
    this.merged = merged;
    this.mergesAreStale = false;
  }

  private derive(touchedId: Id): void {
    const ids = this.merged.get(touchedId) ?? [touchedId];
    let record: Saved<'animals'> | undefined;
    for (const id of ids) {
      this.onDerive(id);
      const before = this.derived.get(id);
      if (before) this.replaced.add(before);
      this.derived.delete(id);
      const own = this.records.get('animals', id);
      record = record ? withBlanksFilled(record, own) : own;
    }
    if (!record) return;
    const animal = deriveAnimal({
      record,
      ids,
      identityEvents: across(ids, (id) => this.records.where('events', 'animalId', id))
        .filter(isIdentityEvent)
        .sort(compareDated),
      calves: across(ids, (id) => this.records.where('animals', 'damId', id)),
      merged:
        ids.length > 1 ? ids.slice(1).flatMap((id) => namesOf(this.records.get('animals', id))) : undefined,
    });
    this.derived.set(animal.id, animal);
    this.unplaced.push(animal);
  }

  /** Locates each change by binary search, and copies the runs between them without comparing any. */
  private reorder(): void {
    const { ordered, replaced } = this;
    const added = this.unplaced.filter((animal) => !replaced.has(animal));
    const result: Animal[] = [];
    let index = 0;
    const copyUntil = (endIndex: number): void => {
      while (index < endIndex) result.push(ordered[index++] as Animal);
    };
    for (const animal of [...replaced, ...added].sort(byTag)) {
      copyUntil(findOrderIndex(ordered, animal.keys.order));
      if (!replaced.has(animal)) result.push(animal);
      else if (ordered[index] === animal) index++;
    }
    copyUntil(ordered.length);
    this.ordered = result;
    this.unplaced = [];
    this.replaced.clear();
  }
}

function across<Row>(ids: readonly Id[], rowsOf: (id: Id) => readonly Row[]): readonly Row[] {
  return ids.length === 1 ? rowsOf(ids[0] as Id) : ids.flatMap(rowsOf);
}

function namesOf(record: Saved<'animals'> | undefined): string[] {
  return [record?.tag, record?.externalId].flatMap((name) => (name ? fold(name) : []));
}

/** The kept record's values stand; the merged one fills only what it lacks. */
function withBlanksFilled(kept: Saved<'animals'>, other: Saved<'animals'> | undefined): Saved<'animals'> {
  const { status, correctedBy, rival } = kept;
  const birthAccuracy = (kept.birthDate ? kept : other)?.birthAccuracy;
  return { ...other, ...kept, status, correctedBy, rival, birthAccuracy };
}
