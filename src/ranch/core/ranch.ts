import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Measures } from '@/src/records/measures';
import type { Member, RanchSettings, Role } from '@/src/records/ranch';

import { HerdIndex, type HerdReader } from '../herd/herdIndex';
import { Tables, type Change, type RecordReader } from './tables';

/** Who is reading the ranch, and when. */
export interface RanchContext {
  id: Id;
  settings: RanchSettings;
  measures: Measures;
  members: readonly Member[];
  userId: Id;
  role: Role;
  today: Day;
  /** False while only what the herd list needs has been read. Holds, costs and reports wait for it. */
  loaded: boolean;
  newId(): Id;
}

/** What every rule, action and screen reads. */
export interface Ranch extends RanchContext, RecordReader, HerdReader {}

/** The indexes behind a `Ranch`. A change updates them; nothing rebuilds them. */
export class RanchIndex {
  private readonly tables: Tables = new Tables((kind, record) => this.herd.touch(kind, record));
  private readonly herd: HerdIndex = new HerdIndex(this.tables);

  apply(changes: Iterable<Change>): void {
    this.tables.apply(changes);
  }

  /** Does a slice of the work that the next read would do all at once. Returns whether any is left. */
  prepare(animals: number): boolean {
    return this.herd.refresh(animals);
  }

  /** New references throughout, for React to notice. It reads the live indexes, and is no copy of them. */
  view(context: RanchContext): Ranch {
    const { tables, herd } = this;
    return {
      ...context,
      get: (kind, id) => tables.get(kind, id),
      all: (kind) => tables.all(kind),
      where: (kind, field, value) => tables.where(kind, field, value),
      dependents: (parent, id) => tables.dependents(parent, id),
      animal: (id) => herd.animal(id),
      animals: () => herd.animals(),
      events: (animal) => herd.events(animal),
      weights: (animal) => herd.weights(animal),
    };
  }
}

export function memberName(ranch: Ranch, userId: Id): string {
  return ranch.members.find((member) => member.userId === userId)?.displayName ?? 'A crew member';
}
