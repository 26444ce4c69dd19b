import type { Devices } from '@/src/devices';
import { MEMBERS, SETTINGS } from '@/src/offline/server';
import { fieldsOf, isSame, shownVersion, type Versions } from '@/src/offline/versions';
import { RanchIndex, type Change, type Ranch, type RanchContext } from '@/src/ranch/core';
import type { Dispute } from '@/src/ranch/disputes/disputes';
import { latestUse } from '@/src/ranch/health/doses';
import { findFollowUps } from '@/src/ranch/health/followUps';
import { findHold } from '@/src/ranch/health/withdrawal';
import type { Day } from '@/src/records/days';
import { createIdSource, type Id } from '@/src/records/ids';
import { PARENT_KINDS, SCHEMAS, type Kind } from '@/src/records/kinds';
import { createMeasures } from '@/src/records/measures';
import type { Member, RanchSettings } from '@/src/records/ranch';
import type { TimeSlicer } from '@/src/scheduling/timeSlicer';

import type { Identity } from './types';

const CHANGES_AT_ONCE = 500;
const ANIMALS_AT_ONCE = 500;

/** Feeds changed documents to the ranch's indexes, and makes a new view only when something changed. */
export class Views {
  private readonly index = new RanchIndex();
  private context: RanchContext;
  private changes: Change[] = [];
  /** Those with a rival, and every deleted parent, in view or not. */
  private readonly contested = new Map<Id, Dispute>();
  private view: Ranch | undefined;

  constructor(
    { ranchId, userId, role }: Identity,
    settings: RanchSettings,
    today: Day,
    private readonly devices: Pick<Devices, 'numberStyle' | 'randomBytes'>,
  ) {
    const newId = createIdSource((count) => devices.randomBytes(count));
    this.context = {
      id: ranchId,
      userId,
      role,
      today,
      members: [],
      loaded: false,
      newId,
      ...this.set(settings),
    };
  }

  change(kind: string, id: Id, versions: Versions): void {
    const shown = shownVersion(versions);
    if (kind in SCHEMAS) this.changeRecord(kind as Kind, id, shown as Change['record']);
    else if (shown && kind === SETTINGS) {
      const settings = fieldsOf(shown) as RanchSettings;
      if (!isSame(settings, this.context.settings)) this.update(this.set(settings));
    } else if (shown && kind === MEMBERS) {
      const others = this.context.members.filter(({ userId }) => userId !== id);
      const member = fieldsOf(shown) as unknown as Member;
      this.update({ members: [...others, member].sort((a, b) => a.joinedAt - b.joinedAt) });
    }
  }

  update(changes: Partial<RanchContext>): void {
    const names = Object.keys(changes) as (keyof RanchContext)[];
    if (names.every((name) => changes[name] === this.context[name])) return;
    this.context = { ...this.context, ...changes };
    this.view = undefined;
  }

  /** Does in slices the work that the next read of the herd would do at once. */
  async prepare(slicer: TimeSlicer): Promise<void> {
    this.apply();
    while (this.index.prepare(ANIMALS_AT_ONCE)) await slicer.yieldIfNeeded();
  }

  /** Likewise for Home's holds and follow-ups, an animal's cost and the event form's recent products. */
  async prepareLoadedRanch(slicer: TimeSlicer): Promise<void> {
    for (const find of [findHold, findFollowUps]) {
      while (this.index.survey<unknown>(find).refresh(ANIMALS_AT_ONCE)) await slicer.yieldIfNeeded();
    }
    while (this.index.memberships.refresh(ANIMALS_AT_ONCE)) await slicer.yieldIfNeeded();
    const ranch = this.current();
    if (ranch.loaded) return;
    for (const product of ranch.all('products')) {
      latestUse(ranch, product);
      await slicer.yieldIfNeeded();
    }
  }

  current(): Ranch {
    this.apply();
    return (this.view ??= this.index.view(this.context));
  }

  disputes(): Dispute[] {
    const { get } = this.current();
    return [...this.contested.values()].filter(({ kind, id }) => get(kind, id));
  }

  private changeRecord(kind: Kind, id: Id, shown: Change['record']): void {
    const record = shown?.deleted && !PARENT_KINDS.includes(kind) ? undefined : shown;
    if (record?.deleted || record?.rival) this.contested.set(id, { kind, id });
    else this.contested.delete(id);
    this.view = undefined;
    if (this.changes.push({ kind, id, record }) === CHANGES_AT_ONCE) this.apply();
  }

  private apply(): void {
    if (this.changes.length > 0) this.index.apply(this.changes.splice(0));
  }

  private set(settings: RanchSettings): Pick<RanchContext, 'settings' | 'measures'> {
    return {
      settings,
      measures: createMeasures(settings.units, settings.currency, this.devices.numberStyle),
    };
  }
}
