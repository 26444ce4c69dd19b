import type { Outcome, Question } from '@/src/ranch/core';
import type { Problems } from '@/src/records/problems';

/** Empty for an action that was accepted. */
export function problemsIn(outcome: Outcome): Problems {
  return outcome.ok ? {} : outcome.problems;
}

export function questionsIn(outcome: Outcome): Question[] {
  if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.problems)}`);
  return outcome.questions;
}
