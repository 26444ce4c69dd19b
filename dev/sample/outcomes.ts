import type { Outcome, Plan, Question } from '@/src/ranch/core';
import type { Id } from '@/src/records/ids';
import type { Problems } from '@/src/records/problems';

/** Empty for an action that was accepted. */
export function problemsIn(outcome: Outcome): Problems {
  return outcome.ok ? {} : outcome.problems;
}

export function questionsIn(outcome: Outcome): Question[] {
  if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.problems)}`);
  return outcome.questions;
}

/** The id of the first record that `plan` writes. */
export function getCreatedId({ label, writes: [write] }: Plan): Id {
  if (!write) throw new Error(`The plan "${label}" has no writes.`);
  return write.id;
}
