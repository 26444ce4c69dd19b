import { dayOf, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { EventType } from '@/src/records/schemas/health';
import { compareText, dotted } from '@/src/records/text';

import { BIRTHING_WORDS } from '../breeding/words';
import type { Ranch } from '../core';
import { describeEvent } from '../health/describe';
import { CATEGORY_WORDS } from '../money/words';
import type { Animal } from './animal';
import { childrenBy } from './family';
import { photosOf } from './photos';
import { classWord, fullName } from './words';

/** One line of an animal's history, and the record behind it. */
export type Entry = { date: Day } & (
  | { source: 'event'; record: Saved<'events'> }
  | { source: 'weight'; record: Saved<'weights'> }
  | { source: 'photo'; record: Saved<'photos'> }
  | { source: 'merge'; record: Saved<'merges'> }
  | { source: 'expense'; record: Saved<'expenses'> }
  | { source: 'arrival'; record: Saved<'animals'> }
  | { source: 'calving'; record: Saved<'animals'>; calf: Animal }
);

export const TOPIC_WORDS = {
  health: 'Health',
  weights: 'Weights',
  breeding: 'Breeding and births',
  herd: 'Status, moves and tags',
  notes: 'Notes and photos',
  money: 'Expenses',
};
export type Topic = keyof typeof TOPIC_WORDS;

/** Any other event is health. */
const TOPICS: Partial<Record<EventType | Entry['source'], Topic>> = {
  weight: 'weights',
  birth: 'breeding',
  calving: 'breeding',
  pregCheck: 'breeding',
  breeding: 'breeding',
  bullIn: 'breeding',
  bullOut: 'breeding',
  calfLoss: 'breeding',
  graft: 'breeding',
  weaning: 'breeding',
  arrival: 'herd',
  statusChange: 'herd',
  move: 'herd',
  retag: 'herd',
  cullMark: 'herd',
  merge: 'herd',
  note: 'notes',
  photo: 'notes',
  expense: 'money',
};

export function topicOf(entry: Entry): Topic {
  return TOPICS[entry.source === 'event' ? entry.record.type : entry.source] ?? 'health';
}

const isBirth = (entry: Entry): boolean => entry.source === 'event' && entry.record.type === 'birth';

/** Everything on record about an animal, newest first. */
export function timelineOf(ranch: Ranch, animal: Animal): Entry[] {
  const { record: own, ids } = animal;
  const entries: Entry[] = [];
  const events = ranch.events(animal);
  // Merged records each bring a birth, and the animal had only the one that its details give.
  const birth = events.find(({ type, date }) => type === 'birth' && date === own.birthDate);
  for (const record of events) {
    if (record.type !== 'birth' || !birth || record === birth)
      entries.push({ source: 'event', date: record.date, record });
  }
  for (const record of ranch.weights(animal)) entries.push({ source: 'weight', date: record.date, record });
  for (const record of photosOf(ranch, animal))
    entries.push({ source: 'photo', date: dayOf(record.takenAt), record });
  for (const record of ranch.all('merges')) {
    if (ids.includes(record.animalId)) entries.push({ source: 'merge', date: record.date, record });
  }
  for (const record of ranch.role === 'owner'
    ? ids.flatMap((id) => ranch.where('expenses', 'animalId', id))
    : []) {
    entries.push({ source: 'expense', date: record.date, record });
  }
  for (const calf of childrenBy(ranch, animal, 'damId')) {
    const { record } = calf;
    if (record.birthDate) entries.push({ source: 'calving', date: record.birthDate, record, calf });
  }
  if (own.origin === 'purchased' && own.arrivalDate)
    entries.push({ source: 'arrival', date: own.arrivalDate, record: own });
  return entries.sort(
    (a, b) =>
      compareText(b.date, a.date) ||
      Number(isBirth(a)) - Number(isBirth(b)) ||
      b.record.createdAt - a.record.createdAt ||
      compareText(b.record.id, a.record.id),
  );
}

/** How well an entry's date is known. Only a birth can be inexact. */
export function dateAccuracy(animal: Animal, entry: Entry): Animal['record']['birthAccuracy'] {
  if (entry.source === 'calving') return entry.record.birthAccuracy;
  return isBirth(entry) ? animal.record.birthAccuracy : undefined;
}

export function notesOf(entry: Entry): string | undefined {
  return entry.source === 'event' || entry.source === 'expense' ? entry.record.notes : undefined;
}

export const METHOD_WORDS = { scale: 'Scale', estimate: 'Estimate' };
export const OCCASION_WORDS = { birth: 'Birth weight', weaning: 'Weaning weight' };

export function describeEntry(ranch: Ranch, entry: Entry): { title: string; detail: string } {
  const { weight, money } = ranch.measures;
  switch (entry.source) {
    case 'event':
      return describeEvent(ranch, entry.record);
    case 'weight': {
      const { weightKg, method, occasion, workingId } = entry.record;
      return {
        title: `Weighed ${weight.format(weightKg)}`,
        detail: dotted(
          occasion && OCCASION_WORDS[occasion],
          METHOD_WORDS[method],
          ranch.get('workings', workingId)?.name,
        ),
      };
    }
    case 'photo':
      return { title: 'Photo', detail: '' };
    case 'merge':
      return {
        title: 'Merged with a second record',
        detail: dotted(ranch.get('animals', entry.record.animalId)?.tag),
      };
    case 'expense':
      return {
        title: `${CATEGORY_WORDS[entry.record.category]} expense`,
        detail: money.format(entry.record.amount),
      };
    case 'arrival':
      return { title: 'Purchased', detail: '' };
    case 'calving':
      return {
        title: BIRTHING_WORDS[entry.calf.species],
        detail: dotted(fullName(entry.calf), classWord(entry.calf)),
      };
  }
}
