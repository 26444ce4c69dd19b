import {
  create,
  propose,
  RanchIndex,
  type Change,
  type Outcome,
  type Plan,
  type Ranch,
} from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import type { Day } from '@/src/records/days';
import type { Saved, StoredDocument } from '@/src/records/documents';
import { createIdSource, type Id } from '@/src/records/ids';
import { KINDS, PARENT_KINDS, type Fields, type Kind } from '@/src/records/kinds';
import { createMeasures, type Measures } from '@/src/records/measures';
import { POINT_STYLE } from '@/src/records/numbers';
import type { Member, RanchSettings, Role } from '@/src/records/ranch';

import { seededRandom } from './random';

export interface DraftOptions extends Partial<RanchSettings> {
  today: Day;
  seed?: number;
  ownerId?: Id;
  handId?: Id;
}

/** A ranch in memory, filled through the app's own actions: for sample data and for tests. */
export class Draft {
  today: Day;
  /** Who makes the next entries. */
  role: Role = 'owner';
  readonly settings: RanchSettings;
  readonly userIds: Record<Role, Id>;
  private readonly index = new RanchIndex();
  private readonly fixed: { measures: Measures; members: Member[]; newId(): Id };
  private clock = 0;

  constructor({ today, seed = 1, ownerId = 'owner', handId = 'hand', ...settings }: DraftOptions) {
    this.today = today;
    this.settings = { name: 'Dry Creek', units: 'imperial', currency: 'USD', ...settings };
    this.userIds = { owner: ownerId, hand: handId };
    this.fixed = {
      measures: createMeasures(this.settings.units, this.settings.currency, POINT_STYLE),
      members: [
        { userId: ownerId, role: 'owner', displayName: 'Owner', joinedAt: 0 },
        { userId: handId, role: 'hand', displayName: 'Hand', joinedAt: 0 },
      ],
      newId: createIdSource(seededRandom(seed).bytes),
    };
  }

  get ranch(): Ranch {
    const { settings, role, today } = this;
    const userId = this.userIds[role];
    return this.index.view({ id: 'draft', settings, userId, role, today, loaded: true, ...this.fixed });
  }

  /** Runs an action and saves its plan, answering yes to any question. Throws if it is refused. */
  run<Input>(action: (ranch: Ranch, input: Input) => Outcome, input: Input): Plan {
    return this.save(action(this.ranch, input));
  }

  /** Plans every input before saving any, so the indexes refresh once. The inputs must be independent. */
  runForEach<Input>(action: (ranch: Ranch, input: Input) => Outcome, inputs: readonly Input[]): void {
    const { ranch } = this;
    for (const outcome of inputs.map((input) => action(ranch, input))) this.save(outcome);
  }

  save(outcome: Outcome): Plan {
    if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.problems)}`);
    const { get, userId } = this.ranch;
    // Before the day begins anywhere on earth, so that a real entry made today is always the later one.
    this.clock = Math.max(this.clock, Date.parse(`${this.today}T00:00+15:00`));
    const changes = outcome.writes.map(({ kind, id, fields }): Change => {
      const before = get(kind, id);
      const updatedAt = ++this.clock;
      const { createdBy = userId, createdAt = updatedAt } = before ?? {};
      const content = fields ?? (PARENT_KINDS.includes(kind) ? before : undefined);
      const record = content && { ...content, id, createdBy, createdAt, updatedAt, deleted: !fields };
      return { kind, id, record: record as Saved<Kind> | undefined };
    });
    this.index.apply(changes);
    return outcome;
  }

  /** Saves one record as given, checked only as every record is. */
  add<K extends Kind>(kind: K, fields: Fields<K>): Saved<K> {
    const { ranch } = this;
    const id = ranch.newId();
    this.save(propose(ranch, { label: kind, writes: [create(kind, id, fields)] }));
    return ranch.get(kind, id) as Saved<K>;
  }

  /** Adds a cow of the opening stock, or whatever `fields` make of her. Returns her id. */
  addAnimal(tag: string, fields: Partial<Fields<'animals'>> = {}): Id {
    return this.add('animals', { tag, species: 'cattle', sex: 'female', origin: 'purchased', ...fields }).id;
  }

  animal(id: Id): Animal {
    const animal = this.ranch.animal(id);
    if (!animal) throw new Error(`No animal has the id ${id}.`);
    return animal;
  }

  /** Every record in view, as Firestore stores it, less `syncedAt`. */
  documents(): { kind: Kind; document: StoredDocument }[] {
    const { all } = this.ranch;
    return KINDS.flatMap((kind) => all(kind).map((record) => ({ kind, document: { ...record } })));
  }
}

export function createDraft(options: DraftOptions): Draft {
  return new Draft(options);
}
