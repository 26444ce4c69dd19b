import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { isIdentityEvent, type Fields } from '@/src/records/kinds';

import { compareDated, create, propose, update, type Outcome, type Ranch, type Write } from '../core';
import { deriveAnimal, type Animal } from './animal';
import { animalsOf, checkEventDate, selectionProblem } from './checks';
import { headLabel } from './words';

export type EventContent = Omit<Fields<'events'>, 'animalId'>;

/** What the herd's dated entries share. `id` edits that event, and then there is one animal. */
export interface EntryInput {
  id?: Id;
  animalIds: readonly Id[];
  date: Day;
  notes?: string;
}

/** One event for each animal, sharing a batch if there are several; or the edit of the event `id`. */
export function eventWrites(
  ranch: Ranch,
  animals: readonly Animal[],
  content: EventContent,
  id?: Id,
): Write<'events'>[] {
  const existing = ranch.get('events', id);
  if (existing) return [update('events', existing, content)];
  const batchId = content.batchId ?? (animals.length > 1 ? ranch.newId() : undefined);
  return animals.map((animal) =>
    create('events', ranch.newId(), { ...content, batchId, animalId: animal.id }),
  );
}

/** The tag, ID, status and group that an animal would have once these events were saved or deleted. */
export function afterWrites(ranch: Ranch, animal: Animal, writes: readonly Write[]): Animal {
  const events = new Map(
    ranch
      .events(animal)
      .filter(isIdentityEvent)
      .map((event) => [event.id, event]),
  );
  for (const { kind, id, fields } of writes as readonly Write<'events'>[]) {
    if (kind !== 'events') continue;
    if (!fields) events.delete(id);
    else if (animal.ids.includes(fields.animalId)) {
      const createdAt = events.get(id)?.createdAt ?? Number.MAX_SAFE_INTEGER;
      events.set(id, { ...fields, id, createdAt } as Saved<'events'>);
    }
  }
  const identityEvents = [...events.values()].sort(compareDated);
  return deriveAnimal({ record: animal.record, ids: animal.ids, identityEvents, calves: [] });
}

export function addNote(ranch: Ranch, input: EntryInput & { workingId?: Id }): Outcome {
  const { id, animalIds, ...content } = input;
  const animals = animalsOf(ranch, animalIds);
  return propose(ranch, {
    label: `Note on ${headLabel(animals)}`,
    writes: eventWrites(ranch, animals, { ...content, type: 'note' }, id),
    problems: {
      // A note about an animal that has left is nothing odd, so only the refusal applies.
      ...checkEventDate(ranch, animals, input.date).problems,
      animalIds: selectionProblem(animals),
      notes: !input.notes?.trim() && 'Write the note.',
    },
  });
}
