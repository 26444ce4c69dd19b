import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Sex, Species, Status } from '@/src/records/schemas/herd';
import { fold, naturalKey } from '@/src/records/text';

import { countPrefix, NONE } from '../core/lists';

/** A dated change that took effect. */
export interface Shift<Value> {
  date: Day;
  from: Value;
  to: Value;
  event: Saved<'events'>;
}

/** An animal as it is today: its record, carried on by its dated events. */
export interface Animal {
  id: Id;
  /** Its own id first, then those of any records merged into it. */
  ids: readonly Id[];
  /** Starting values, and what never changes: breed, birth date, dam. */
  record: Saved<'animals'>;
  tag: string | undefined;
  name: string | undefined;
  externalId: string | undefined;
  species: Species;
  sex: Sex | undefined;
  status: Status;
  groupId: Id | undefined;
  fosterDamId: Id | undefined;
  toCull: boolean;
  /** Undefined for opening stock. */
  enteredOn: Day | undefined;
  weanedOn: Day | undefined;
  castratedOn: Day | undefined;
  /** Blank when she has a calf whose birth date is not known. */
  firstCalvedOn: Day | undefined;
  statusShifts: readonly Shift<Status>[];
  groupShifts: readonly Shift<Id | undefined>[];
  tagShifts: readonly Shift<string | undefined>[];
  externalIdShifts: readonly Shift<string | undefined>[];
  /** Folded once here, for search and for sorting. */
  keys: { tag: string; name: string; externalId: string; order: string; merged: readonly string[] };
  /** Every current and former search key in one string, so that one test rejects most animals. */
  searchText: string;
}

function valueOn<Value>(shifts: readonly Shift<Value>[], current: Value, day: Day): Value {
  const next = shifts.find((shift) => shift.date > day);
  return next ? next.from : current;
}

/** At the end of that day. Undefined before the animal came to the ranch. */
export function statusOn(animal: Animal, day: Day): Status | undefined {
  if (animal.enteredOn !== undefined && day < animal.enteredOn) return undefined;
  return valueOn(animal.statusShifts, animal.status, day);
}

export function groupOn(animal: Animal, day: Day): Id | undefined {
  return valueOn(animal.groupShifts, animal.groupId, day);
}

export function tagOn(animal: Animal, day: Day): string | undefined {
  return valueOn(animal.tagShifts, animal.tag, day);
}

/** Without a day, after all that is on record. */
export function sexOn({ record, castratedOn, firstCalvedOn }: Animal, day?: Day): Sex | undefined {
  const hasCome = (since: Day | undefined): boolean => since !== undefined && (!day || since <= day);
  if (record.sex === 'male' && hasCome(castratedOn)) return 'steer';
  if (record.sex === 'heifer' && hasCome(firstCalvedOn)) return 'female';
  return record.sex;
}

export function isFemale({ sex }: { sex?: Sex }): boolean {
  return sex === 'female' || sex === 'heifer';
}

/** Sold and dead stand until their entry is deleted. */
export function isFinal(status: Status | undefined): boolean {
  return status === 'sold' || status === 'dead';
}

/** The day it last left the active herd, if it is out of it and the day is known. */
export function leftOn(animal: Animal): Day | undefined {
  if (animal.status === 'active') return undefined;
  return animal.statusShifts.findLast((shift) => shift.from === 'active')?.date;
}

type Shifting = 'status' | 'groupId' | 'tag' | 'externalId';
const SHIFTS = {
  status: 'statusShifts',
  groupId: 'groupShifts',
  tag: 'tagShifts',
  externalId: 'externalIdShifts',
} as const;

function shift<Name extends Shifting>(
  animal: Animal,
  name: Name,
  to: Animal[Name],
  event: Saved<'events'>,
  date = event.date,
): void {
  if (animal[name] === to) return;
  const shifts: Record<(typeof SHIFTS)[Shifting], readonly Shift<unknown>[]> = animal;
  shifts[SHIFTS[name]] = [...shifts[SHIFTS[name]], { date, from: animal[name], to, event }];
  animal[name] = to;
}

function markCalved(animal: Animal, day: Day): void {
  if (animal.firstCalvedOn === undefined || day < animal.firstCalvedOn) animal.firstCalvedOn = day;
}

function applyEvent(animal: Animal, event: Saved<'events'>): void {
  switch (event.type) {
    case 'statusChange': {
      if (!event.status || animal.status === 'reference' || isFinal(animal.status)) return;
      // Another phone can move the arrival past this date, and nothing may leave before it came.
      const date = animal.enteredOn && animal.enteredOn > event.date ? animal.enteredOn : event.date;
      return shift(animal, 'status', event.status, event, date);
    }
    case 'retag':
      if (event.tag) shift(animal, 'tag', event.tag, event);
      if (event.externalId) shift(animal, 'externalId', event.externalId, event);
      return;
    case 'move':
      return shift(animal, 'groupId', event.groupId, event);
    case 'weaning':
      animal.weanedOn ??= event.date;
      if (event.groupId) shift(animal, 'groupId', event.groupId, event);
      return;
    case 'castration':
      animal.castratedOn ??= event.date;
      return;
    case 'cullMark':
      animal.toCull = event.toCull ?? false;
      return;
    case 'graft':
      animal.fosterDamId = event.fosterDamId;
      return;
    case 'calfLoss':
      if (event.result === 'stillborn') markCalved(animal, event.date);
  }
}

/** Sorts by tag as people count, with untagged animals last. */
export function orderKey(
  { tag, name, externalId }: Partial<Pick<Animal, 'tag' | 'name' | 'externalId'>>,
  id: Id,
): string {
  return `${naturalKey(tag ?? `~${name ?? externalId ?? ''}`)}\n${fold(tag ?? '')}\n${id}`;
}

/** Binary search of `animals`, which are in tag order, for the first whose order key is at least `order`. */
export function findOrderIndex(animals: readonly Animal[], order: string): number {
  return countPrefix(animals, ({ keys }) => keys.order < order);
}

interface Sources {
  record: Saved<'animals'>;
  ids: readonly Id[];
  /** Oldest first. */
  identityEvents: readonly Saved<'events'>[];
  calves: readonly Saved<'animals'>[];
  /** The folded tags and IDs of the records merged into it. */
  merged?: readonly string[];
}

export function deriveAnimal({ record, ids, identityEvents, calves, merged = NONE }: Sources): Animal {
  const animal: Animal = {
    id: record.id,
    ids,
    record,
    tag: record.tag,
    name: record.name,
    externalId: record.externalId,
    species: record.species,
    sex: record.sex,
    status: record.status ?? 'active',
    groupId: record.groupId,
    fosterDamId: undefined,
    toCull: false,
    enteredOn: record.origin === 'born' ? record.birthDate : record.arrivalDate,
    weanedOn: undefined,
    castratedOn: undefined,
    firstCalvedOn: undefined,
    statusShifts: NONE,
    groupShifts: NONE,
    tagShifts: NONE,
    externalIdShifts: NONE,
    keys: { tag: '', name: '', externalId: '', order: '', merged },
    searchText: '',
  };
  for (const event of identityEvents) applyEvent(animal, event);
  for (const calf of calves) markCalved(animal, calf.birthDate ?? '');
  animal.sex = sexOn(animal);
  animal.toCull &&= animal.status === 'active';

  const { keys, tag, name, externalId } = animal;
  if (tag) keys.tag = fold(tag);
  if (name) keys.name = fold(name);
  if (externalId) keys.externalId = fold(externalId);
  keys.order = orderKey(animal, animal.id);
  const formerKeys = [...animal.tagShifts, ...animal.externalIdShifts].map(({ from }) => fold(from ?? ''));
  animal.searchText = [keys.tag, keys.name, keys.externalId, ...formerKeys, ...merged].join('\n');
  return animal;
}
