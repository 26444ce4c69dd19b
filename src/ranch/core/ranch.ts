import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Measures } from '@/src/records/measures';
import type { Member, RanchSettings, Role } from '@/src/records/ranch';
import { dotted } from '@/src/records/text';

import { HerdIndex, type HerdReader } from '../herd/herdIndex';
import { MembershipIndex, type MembershipChange } from '../herd/membership';
import { Survey, type Finder } from './survey';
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
export interface Ranch extends RanchContext, RecordReader, HerdReader {
  /** What `find` says of the active herd, in no set order. Give the same function each time. */
  survey<Finding>(find: Finder<Finding>): readonly Finding[];
  /** Who joined and left a group, by day, in no set order. The map is updated in place. */
  getMembershipChanges(groupId: Id): ReadonlyMap<Day, MembershipChange>;
}

/** The indexes behind a `Ranch`. A change updates them; nothing rebuilds them. */
export class RanchIndex {
  private readonly tables: Tables = new Tables((kind, record) => {
    this.herd.touch(kind, record);
    if (kind === 'events') this.touchSurveys((record as Saved<'events'>).animalId);
  });
  private readonly herd: HerdIndex = new HerdIndex(this.tables, (id) => {
    this.touchSurveys(id);
    this.memberships.invalidate(id);
  });
  readonly memberships: MembershipIndex = new MembershipIndex(this.herd);
  private readonly surveys = new Map<Finder<unknown>, Survey<unknown>>();

  apply(changes: Iterable<Change>): void {
    this.tables.apply(changes);
  }

  /** Does a slice of the work that the next read would do all at once. Returns whether any is left. */
  prepare(animals: number): boolean {
    return this.herd.refresh(animals);
  }

  /** Started by its first use, and kept current from then on. */
  survey<Finding>(find: Finder<Finding>): Survey<Finding> {
    if (!this.surveys.has(find)) this.surveys.set(find, new Survey(this.herd, find));
    return this.surveys.get(find) as Survey<Finding>;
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
      survey: (find) => this.survey(find).all(),
      getMembershipChanges: (groupId) => this.memberships.getChanges(groupId),
    };
  }

  private touchSurveys(animalId: Id): void {
    if (this.surveys.size > 0) this.surveys.forEach((survey) => survey.touch(animalId));
  }
}

export function memberName(ranch: Ranch, userId: Id): string {
  return ranch.members.find((member) => member.userId === userId)?.displayName ?? 'A crew member';
}

/** "by Hand", or "by Hand · corrected" once the owner has corrected the record. */
export function formatAuthor(ranch: Ranch, record: { createdBy: Id; correctedBy?: Id }): string {
  return dotted(`by ${memberName(ranch, record.createdBy)}`, record.correctedBy && 'corrected');
}
