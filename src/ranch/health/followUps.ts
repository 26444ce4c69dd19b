import { addDays, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Fields } from '@/src/records/kinds';
import type { EventType } from '@/src/records/schemas/health';
import type { Species } from '@/src/records/schemas/herd';
import { fold } from '@/src/records/text';

import { memoOn, NONE, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { doseOfCourse } from './describe';
import { isDayCount, isSameProduct } from './doses';
import { EVENT_KINDS, getEventName } from './eventTypes';

type Event = Saved<'events'>;
type Entry = Omit<Fields<'events'>, 'animalId'>;

/** An event that asks for more work. It is never rewritten: a later event completes or dismisses it. */
export type FollowUp = Event & { dueDate: Day };

const hasFollowUp = (event: Event): event is FollowUp => event.dueDate !== undefined;

/** Whether the label calls for another dose after this one. With no count, it repeats for good. */
export function expectsRepeat({ product, repeatDays, doseNumber = 1, doseCount }: Entry): boolean {
  return !!product && (doseCount === undefined ? !!repeatDays : doseNumber < doseCount);
}

/** The day that the label's interval gives for the next dose. */
export function repeatDay(entry: Entry): Day | undefined {
  const { date, repeatDays } = entry;
  return isDayCount(repeatDays) && expectsRepeat(entry) ? addDays(date, repeatDays) : undefined;
}

/** What the follow-up is logged as. */
export function followUpType(due: Entry): EventType {
  const kind = EVENT_KINDS[due.type];
  if (!kind?.fields) return 'other';
  return !kind.doses && expectsRepeat(due) ? 'treatment' : (kind.followedBy ?? due.type);
}

/** "Booster", "Dose 2 of 3", "Recheck pinkeye". */
export function followUpName(due: Entry, species?: Species): string {
  if (expectsRepeat(due)) {
    const next = doseOfCourse({ doseNumber: (due.doseNumber ?? 1) + 1, doseCount: due.doseCount });
    if (due.type === 'vaccination')
      return due.doseCount && due.doseCount > 2 ? `Booster, ${next}` : 'Booster';
    return next ? `Dose ${next}` : 'Repeat dose';
  }
  if (due.type === 'vaccination') return 'Booster';
  if (due.type === 'treatment') return due.subject ? `${due.subject} recheck` : 'Recheck';
  if (due.type === 'other') return due.subject ?? 'Follow-up';
  const next = followUpType(due);
  return next === 'other' ? `${getEventName(due.type, species)} check` : getEventName(next, species);
}

/** Whether this entry does the follow-up's work, though it was not logged from the reminder. */
function doesTheWork(entry: Entry, due: FollowUp): boolean {
  if (isSameProduct(entry, due)) return true;
  if (entry.type !== followUpType(due) || EVENT_KINDS[entry.type].doses) return false;
  return entry.type !== 'other' || fold(entry.subject ?? '') === fold(due.subject ?? '');
}

/** An entry completes one follow-up at most: the one it names, or else the oldest whose work it does. */
function completedBy(entry: Entry, open: readonly FollowUp[]): FollowUp | undefined {
  return open.find(({ id }) => id === entry.completes) ?? open.find((due) => doesTheWork(entry, due));
}

function openAfter(events: readonly Event[]): readonly FollowUp[] {
  let open: readonly FollowUp[] = NONE;
  for (const event of events) {
    const done = open.length > 0 && completedBy(event, open);
    if (done) open = open.filter((due) => due !== done);
    if (hasFollowUp(event)) open = [...open, event];
  }
  // A corrected date can put an event before the follow-up that it names.
  return open.filter(({ id }) => !events.some(({ completes }) => completes === id));
}

const openOf = memoOn(openAfter);

/** Oldest first. An animal that has left has none. */
export function openFollowUps(ranch: Ranch, animal: Animal): readonly FollowUp[] {
  return animal.status === 'active' ? openOf(ranch.events(animal)) : NONE;
}

export interface Awaiting {
  animal: Animal;
  open: readonly FollowUp[];
}

export function findFollowUps(animal: Animal, events: readonly Event[]): Awaiting | undefined {
  const open = openOf(events);
  return open.length > 0 ? { animal, open } : undefined;
}

type Place = Pick<Entry, 'completes' | 'doseNumber' | 'doseCount' | 'repeatDays'>;

/** Where an entry falls among the events before it: what it completes, and which dose it is. */
export function placeInCourse(entry: Entry, earlier: readonly Event[]): Place {
  const due = completedBy(entry, openAfter(earlier));
  const before = due && isSameProduct(entry, due) && expectsRepeat(due) ? due : undefined;
  // A course that was set for one animal carries on, though the product's label names none.
  const doseCount = entry.doseCount ?? before?.doseCount;
  const number = before ? (before.doseNumber ?? 1) + 1 : 1;
  return {
    completes: due?.id ?? entry.completes,
    doseNumber: doseCount && doseCount > 1 ? Math.min(number, doseCount) : undefined,
    doseCount,
    repeatDays: entry.repeatDays ?? before?.repeatDays,
  };
}
