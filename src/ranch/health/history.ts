import { addDays } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { EventType } from '@/src/records/schemas/health';
import type { Species } from '@/src/records/schemas/herd';
import { fold } from '@/src/records/text';

import { compareDated, memoOn, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { usualSpecies } from '../herd/usual';
import type { WordedField } from './eventTypes';

export const RECENT_DAYS = 90;
const MOST_RECENT = 3;

/** Latest first. */
export function recentTreatments(ranch: Ranch, animal: Animal): Saved<'events'>[] {
  const since = addDays(ranch.today, -RECENT_DAYS);
  return ranch
    .events(animal)
    .filter(({ type, date }) => type === 'treatment' && date >= since)
    .slice(-MOST_RECENT)
    .reverse();
}

function latestFirst(events: readonly Saved<'events'>[], field: WordedField): string[] {
  const lastUses = new Map<string, Saved<'events'>>();
  for (const event of events) {
    const words = event[field];
    if (!words) continue;
    const known = lastUses.get(words);
    if (!known || (event.date >= known.date && compareDated(event, known) > 0)) lastUses.set(words, event);
  }
  return [...lastUses].sort(([, a], [, b]) => compareDated(b, a)).map(([words]) => words);
}

const answersIn = memoOn(
  (_events: readonly Saved<'events'>[]): Partial<Record<WordedField, string[]>> => ({}),
);

/** Replaces the cattle suggestions for an event's `subject` on a ranch that mostly keeps this species. */
const SUBJECT_SUGGESTIONS: Partial<Record<Species, Partial<Record<EventType, readonly string[]>>>> = {
  sheep: {
    treatment: ['Worms', 'Foot rot', 'Pneumonia', 'Mastitis', 'Flystrike'],
    other: ['Shearing', 'Tail docking', 'Hoof trim', 'Body condition'],
  },
  goat: {
    treatment: ['Worms', 'Foot rot', 'Pneumonia', 'Mastitis', 'Coccidiosis'],
    other: ['Hoof trim', 'Disbudding', 'Body condition'],
  },
  horse: { treatment: ['Lameness', 'Colic', 'Wound', 'Worms'], other: ['Hoof trim', 'Shoeing', 'Teeth'] },
  pig: { treatment: ['Pneumonia', 'Scours', 'Lameness', 'Worms'], other: ['Ear notching', 'Body condition'] },
};

/** What this ranch has put in that field before, latest first, and then the usual answers. */
export function earlierAnswers(
  ranch: Ranch,
  type: EventType,
  field: WordedField,
  usual: readonly string[],
): string[] {
  const events = ranch.where('events', 'type', type);
  const own = (answersIn(events)[field] ??= latestFirst(events, field));
  const answers = new Map<string, string>();
  const speciesSuggestions =
    field === 'subject' ? SUBJECT_SUGGESTIONS[usualSpecies(ranch)]?.[type] : undefined;
  for (const words of [...own, ...(speciesSuggestions ?? usual)])
    if (!answers.has(fold(words))) answers.set(fold(words), words);
  return [...answers.values()];
}
