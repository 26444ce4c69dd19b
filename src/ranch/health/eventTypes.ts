import { formatDay, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { EVENT_TYPES, type EventType } from '@/src/records/schemas/health';
import type { Species } from '@/src/records/schemas/herd';
import { counted } from '@/src/records/text';

import { dueDateFor } from '../breeding/gestation';
import { EASE_WORDS } from '../breeding/words';
import type { Ranch } from '../core';
import { isFemale, sexOn, type Animal } from '../herd/animal';
import { groupName } from '../herd/groups';
import { classWord, fullName, SPECIES_WORDS, STATUS_WORDS } from '../herd/words';
import { isDayCount } from './doses';
import { isAdult, isUnweanedCalf } from './maturity';

type Event = Saved<'events'>;
type Words = string | false | undefined;

export type WordedField = 'subject' | 'method' | 'site' | 'givenBy';

/** A field of one kind of event. Worded ones offer the ranch's own earlier answers, then `usual`. */
export type OwnField =
  | { name: WordedField; label: string; usual: readonly string[]; required?: string }
  | { name: 'result' | 'daysBred' | 'temperatureC' | 'sireId' | 'groupId'; label: string; required?: string };

export interface EventKind {
  name: string;
  icon: string;
  /** Present on the kinds that the event form logs. The rest have forms of their own. */
  fields?: readonly OwnField[];
  /** Giving a product is the point of it. Any other kind may give one as well. */
  doses?: boolean;
  /** Why it can't apply to this animal: "steer", "already weaned". */
  rulesOut?(animal: Animal, date: Day): Words;
  /** What its follow-up is logged as, when that is not the same again. */
  followedBy?: EventType;
  title?(event: Event, ranch: Ranch): Words;
  details?(event: Event, ranch: Ranch): Words[];
}

const classOf = (animal: Animal): string => classWord(animal).toLowerCase();
const unlessEntire = (animal: Animal, date?: Day): Words =>
  animal.sex && sexOn(animal, date) !== 'male' && classOf(animal);

function getBreedingExclusion(animal: Animal, date: Day): Words {
  if (animal.sex && !isFemale(animal)) return classOf(animal);
  return isUnweanedCalf(animal, date) && 'not weaned';
}

function getWeaningExclusion(animal: Animal, date: Day): Words {
  if (animal.weanedOn) return 'already weaned';
  if (animal.firstCalvedOn !== undefined && animal.firstCalvedOn <= date) return 'a dam';
  return isAdult(animal, date) && 'grown';
}

const worded = (lead: string, rest: Words): Words => rest && `${lead} ${rest}`;

export function nameOf(ranch: Ranch, id: Id | undefined): string | undefined {
  const animal = ranch.animal(id);
  return animal && fullName(animal);
}

/** The birth that this event alone points to. */
export function birthDue(
  species: Species,
  { type, date, daysBred }: Pick<Event, 'type' | 'date' | 'daysBred'>,
): Day | undefined {
  if (type === 'breeding' || type === 'bullIn') return dueDateFor(species, date);
  return isDayCount(daysBred) ? dueDateFor(species, date, daysBred) : undefined;
}

function dueWords(event: Event, ranch: Ranch): Words {
  const animal = ranch.animal(event.animalId);
  const due = animal && birthDue(animal.species, event);
  return due && `Due ${formatDay(due, ranch.today)}`;
}

/** Asked along with any product, unless the kind has its own use for the field. */
const DOSE_FIELDS = [
  { name: 'site', label: 'Site', usual: ['Left neck', 'Right neck', 'Ear', 'Topline'] },
  { name: 'givenBy', label: 'Given by', usual: [] },
] as const satisfies readonly OwnField[];

const KINDS = {
  vaccination: { name: 'Vaccination', icon: 'needle', doses: true, fields: [] },
  treatment: {
    name: 'Treatment',
    icon: 'medical-bag',
    doses: true,
    fields: [
      {
        name: 'subject',
        label: 'Ailment',
        usual: ['Pneumonia', 'Pinkeye', 'Foot rot', 'Scours', 'Parasites'],
      },
      { name: 'temperatureC', label: 'Temperature' },
    ],
    title: ({ subject }) => worded('Treatment ·', subject),
    details: ({ temperatureC }, { measures }) => [
      !!temperatureC && measures.temperature.format(temperatureC),
    ],
  },
  pregCheck: {
    name: 'Preg check',
    icon: 'stethoscope',
    fields: [
      { name: 'result', label: 'Result', required: 'Choose open or bred.' },
      { name: 'daysBred', label: 'Days bred' },
      { name: 'method', label: 'Method', usual: ['Palpation', 'Ultrasound', 'Blood test'] },
    ],
    rulesOut: getBreedingExclusion,
    title: ({ result }) => worded('Preg check ·', result),
    details: (event, ranch) =>
      event.daysBred ? [`${counted(event.daysBred, 'day')} bred`, dueWords(event, ranch)] : [],
  },
  breeding: {
    name: 'Breeding',
    icon: 'gender-male-female',
    fields: [
      { name: 'method', label: 'Method', usual: ['AI', 'Seen served'] },
      { name: 'sireId', label: 'Sire' },
      { name: 'subject', label: 'Straw or outside sire', usual: [] },
    ],
    rulesOut: getBreedingExclusion,
    followedBy: 'pregCheck',
    details: (event, ranch) => [
      worded('To', nameOf(ranch, event.sireId)),
      event.subject,
      dueWords(event, ranch),
    ],
  },
  bullIn: {
    name: 'Bull in',
    icon: 'location-enter',
    fields: [{ name: 'groupId', label: 'Turned in with', required: 'Choose the group he goes in with.' }],
    rulesOut: unlessEntire,
    followedBy: 'bullOut',
    details: (event, ranch) => [worded('With', groupName(ranch, event.groupId))],
  },
  bullOut: {
    name: 'Bull out',
    icon: 'location-exit',
    fields: [{ name: 'groupId', label: 'Pulled from', required: 'Choose the group he was with.' }],
    rulesOut: unlessEntire,
    followedBy: 'other',
    details: (event, ranch) => [worded('From', groupName(ranch, event.groupId))],
  },
  weaning: {
    name: 'Weaning',
    icon: 'call-split',
    fields: [{ name: 'groupId', label: 'Move to group' }],
    rulesOut: getWeaningExclusion,
    followedBy: 'other',
    details: (event, ranch) => [worded('Moved to', groupName(ranch, event.groupId))],
  },
  branding: {
    name: 'Branding',
    icon: 'fire',
    fields: [
      { name: 'subject', label: 'Brand', usual: [] },
      {
        name: 'site',
        label: 'Place',
        usual: ['Left hip', 'Right hip', 'Left rib', 'Right rib', 'Left shoulder', 'Right shoulder'],
      },
      { name: 'method', label: 'Method', usual: ['Hot iron', 'Freeze'] },
    ],
    followedBy: 'other',
    details: ({ subject }) => [subject],
  },
  castration: {
    name: 'Castration',
    icon: 'content-cut',
    fields: [{ name: 'method', label: 'Method', usual: ['Band', 'Knife', 'Burdizzo'] }],
    rulesOut: (animal) => (animal.castratedOn ? 'already castrated' : unlessEntire(animal)),
    followedBy: 'other',
  },
  other: {
    name: 'Other event',
    icon: 'note-outline',
    fields: [
      {
        name: 'subject',
        label: 'What was done',
        usual: ['Dehorning', 'Hoof trim', 'Body condition'],
        required: 'Name what was done.',
      },
    ],
    title: ({ subject }) => subject,
  },
  birth: {
    name: 'Birth',
    icon: 'cow',
    title: () => 'Born',
    details: ({ animalId, ease }, ranch) => [
      worded('Out of', nameOf(ranch, ranch.animal(animalId)?.record.damId)),
      !!ease && EASE_WORDS[ease],
    ],
  },
  calfLoss: {
    name: 'Stillbirth or abortion',
    icon: 'close-octagon-outline',
    title: ({ result }) => (result === 'abortion' ? 'Abortion' : 'Stillbirth'),
    details: ({ ease }) => [!!ease && EASE_WORDS[ease]],
  },
  graft: {
    name: 'Graft',
    icon: 'link-variant',
    title: ({ fosterDamId }, ranch) => worded('Grafted onto', nameOf(ranch, fosterDamId)),
  },
  statusChange: {
    name: 'Status change',
    icon: 'swap-horizontal',
    title: ({ status }) => (status === 'active' ? 'Back in the herd' : status && STATUS_WORDS[status]),
  },
  retag: {
    name: 'Retag',
    icon: 'tag-outline',
    title: ({ tag }) => worded('Retagged', tag) || 'New ID',
    details: ({ id, animalId, externalId }, ranch) => [
      worded('Was', ranch.animal(animalId)?.tagShifts.find(({ event }) => event.id === id)?.from),
      worded('ID', externalId),
    ],
  },
  move: {
    name: 'Move',
    icon: 'arrow-right',
    title: (event, ranch) => worded('Moved to', groupName(ranch, event.groupId)) || 'Taken out of its group',
  },
  cullMark: {
    name: 'Cull mark',
    icon: 'flag-outline',
    title: ({ toCull }) => (toCull ? 'Marked to cull' : 'Cull mark removed'),
  },
  note: { name: 'Note', icon: 'note-text-outline' },
  dismissal: { name: 'Follow-up dismissed', icon: 'bell-off-outline', details: ({ subject }) => [subject] },
} as const satisfies Record<EventType, EventKind>;

/** Every kind of event. The form, the timeline, the due list and the reports all read this table. */
export const EVENT_KINDS: Record<EventType, EventKind & Pick<(typeof KINDS)[EventType], 'icon'>> = KINDS;

/** The kinds that the event form logs. */
export const LOGGED_TYPES = EVENT_TYPES.filter((type) => EVENT_KINDS[type].fields);

/** A newer version of the app can log kinds that this one has never heard of. */
export function getEventKind(type: EventType): (typeof EVENT_KINDS)[EventType] {
  return EVENT_KINDS[type] ?? EVENT_KINDS.other;
}

/** The event type's name in the vocabulary of `species`: "Bull in", "Ram in". */
export function getEventName(type: EventType, species: Species = 'cattle'): string {
  if (type === 'bullIn') return `${SPECIES_WORDS[species].male} in`;
  if (type === 'bullOut') return `${SPECIES_WORDS[species].male} out`;
  return getEventKind(type).name;
}

export function doseFieldsOf(type: EventType): OwnField[] {
  return DOSE_FIELDS.filter((field) => !getEventKind(type).fields?.some(({ name }) => name === field.name));
}

export function fieldsOf(type: EventType, withDose: boolean): OwnField[] {
  return [...(getEventKind(type).fields ?? []), ...(withDose ? doseFieldsOf(type) : [])];
}

export function leftOutBecause(type: EventType, animal: Animal, date: Day): string | undefined {
  return EVENT_KINDS[type].rulesOut?.(animal, date) || undefined;
}
