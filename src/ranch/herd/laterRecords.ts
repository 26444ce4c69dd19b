import { formatDay, type Day } from '@/src/records/days';

import type { Question, Ranch } from '../core';
import { LOGGED_TYPES } from '../health/eventTypes';
import type { Animal } from './animal';
import { childrenBy } from './family';
import { callName, nameList } from './words';

/** The latest day on which a record shows the animal on the ranch: an event, a weighing or giving birth. */
function getLastHandledDay(ranch: Ranch, animal: Animal): Day | undefined {
  return [
    ranch.events(animal).findLast(({ type }) => LOGGED_TYPES.includes(type))?.date,
    // A transaction's estimated weight moves with the transaction's date.
    ranch.weights(animal).findLast(({ transactionId }) => !transactionId)?.date,
    ...childrenBy(ranch, animal, 'damId').map(({ record }) => record.birthDate),
  ]
    .filter((day) => day !== undefined)
    .sort()
    .at(-1);
}

/** A sale or death that precedes other records usually has the wrong date or the wrong animal. */
export function getLaterRecordQuestions(ranch: Ranch, animals: readonly Animal[], exitDate: Day): Question[] {
  const handledLater = animals.filter((animal) => (getLastHandledDay(ranch, animal) ?? exitDate) > exitDate);
  const [first, ...others] = handledLater;
  const lastDay = first && getLastHandledDay(ranch, first);
  if (!first || !lastDay) return [];
  const othersText = others.length > 0 ? ` There are later entries for ${nameList(others)} too.` : '';
  return [
    {
      title: `Is ${formatDay(exitDate)} right?`,
      message: `${callName(first)} has a later entry, on ${formatDay(lastDay)}.${othersText} Check the date and the tag.`,
      confirm: 'Save anyway',
    },
  ];
}
