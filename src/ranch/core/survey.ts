import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import type { Animal } from '../herd/animal';
import type { HerdReader } from '../herd/herdIndex';

/** What one active animal's events show, if anything. It may read nothing else, not even the day. */
export type Finder<Finding> = (animal: Animal, events: readonly Saved<'events'>[]) => Finding | undefined;

/** Keeps one finder's results for the active herd, asking again only about animals that a change touched. */
export class Survey<Finding> {
  private readonly findings = new Map<Id, Finding>();
  private readonly stale: Set<Id>;
  private list: readonly Finding[] | undefined;

  constructor(
    private readonly herd: HerdReader,
    private readonly find: Finder<Finding>,
  ) {
    this.stale = new Set(herd.animals().map(({ id }) => id));
  }

  touch(animalId: Id): void {
    this.stale.add(animalId);
  }

  /** Asks about up to `limit` touched animals. Returns whether any are left. */
  refresh(limit = Infinity): boolean {
    // Animals are derived when they are first read, and only then heard of here.
    this.herd.animals();
    let done = 0;
    for (const id of this.stale) {
      if (done++ === limit) break;
      this.stale.delete(id);
      if (this.findings.delete(id)) this.list = undefined;
      const animal = this.herd.animal(id);
      if (animal && animal.id !== id) this.stale.add(animal.id);
      else if (animal?.status === 'active') this.keep(id, this.find(animal, this.herd.events(animal)));
    }
    return this.stale.size > 0;
  }

  all(): readonly Finding[] {
    this.refresh();
    return (this.list ??= Array.from(this.findings.values()));
  }

  private keep(id: Id, finding: Finding | undefined): void {
    if (finding === undefined) return;
    this.findings.set(id, finding);
    this.list = undefined;
  }
}
