import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import { mayEdit, propose, refuse, type Outcome, type Plan, type Ranch } from '../core';

const SHARED_FIELDS = ['type', 'date', 'status', 'groupId', 'reason', 'notes'] as const;

/** The event `id` and the others of its save that still have the same content and that the user may edit. */
export function getEntryBatch(ranch: Ranch, id: Id | undefined): readonly Saved<'events'>[] {
  const event = ranch.get('events', id);
  if (!event?.batchId) return event ? [event] : [];
  return ranch
    .where('events', 'batchId', event.batchId)
    .filter((other) => SHARED_FIELDS.every((name) => other[name] === event[name]) && mayEdit(ranch, other));
}

/** Runs `editEntry` for each event of `getEntryBatch`, as one save. Any refusal refuses all of it. */
export function editEntryBatch(
  ranch: Ranch,
  id: Id | undefined,
  editEntry: (target: { id: Id; animalIds: Id[] }) => Outcome,
): Outcome {
  const plans: Plan[] = [];
  for (const event of getEntryBatch(ranch, id)) {
    const outcome = editEntry({ id: event.id, animalIds: [event.animalId] });
    if (!outcome.ok) return outcome;
    plans.push(outcome);
  }
  if (plans.length === 0) return refuse({ form: 'This entry has been deleted.' });
  const questionsByTitle = new Map(
    plans.flatMap(({ questions }) => questions).map((question) => [question.title, question]),
  );
  return propose(ranch, {
    label: `Corrected for ${plans.length} head`,
    writes: plans.flatMap(({ writes }) => writes),
    questions: [...questionsByTitle.values()],
  });
}
