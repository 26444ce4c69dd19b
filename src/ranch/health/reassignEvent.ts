import { contentOf } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import { compareDated, propose, refuse, update, type Outcome, type Ranch } from '../core';
import { checkEventDate } from '../herd/checks';
import { callName } from '../herd/words';
import { weightWith } from './corrections';
import { detailProblems, doseQuestions, getCastrationQuestion } from './eventChecks';
import { getEventName, leftOutBecause } from './eventTypes';
import { placeInCourse, repeatDay } from './followUps';

/** Moves an event that was logged on the wrong animal to `animalId`. Its dose and cost stay as given. */
export function reassignEvent(ranch: Ranch, { id, animalId }: { id: Id; animalId: Id | undefined }): Outcome {
  const event = ranch.get('events', id);
  const source = ranch.animal(event?.animalId);
  const target = ranch.animal(animalId);
  if (!event || !source) return refuse({ form: 'This entry has been deleted.' });
  if (!target || target === source) return refuse({ form: 'Choose another animal.' });

  const name = getEventName(event.type, target.species);
  const exclusion = leftOutBecause(event.type, target, event.date);
  if (exclusion) return refuse({ form: `${name} can't apply to ${callName(target)} (${exclusion}).` });

  const content = { ...contentOf<'events'>(event), animalId: target.id, completes: undefined };
  const earlierEvents = ranch.events(target).filter((other) => compareDated(other, event) < 0);
  const fields = { ...content, ...placeInCourse(content, earlierEvents) };
  // A follow-up from the label depends on the dose number, which may differ for the target.
  if (event.dueDate === repeatDay(event)) fields.dueDate = repeatDay(fields);
  const weight = weightWith(ranch, event);
  const dateChecks = checkEventDate(ranch, [target], event.date);

  return propose(ranch, {
    label: `${name} moved from ${callName(source)} to ${callName(target)}`,
    writes: [update('events', event, fields), weight && update('weights', weight, { animalId: target.id })],
    problems: { ...dateChecks.problems, ...detailProblems(ranch, [target], fields) },
    questions: [
      {
        title: `Move this to ${callName(target)}?`,
        message: `It comes off the record of ${callName(source)}${event.withdrawalDays ? ', and so does its withdrawal' : ''}.`,
        confirm: 'Move it',
      },
      ...dateChecks.questions,
      ...doseQuestions(ranch, [target], fields),
      getCastrationQuestion(ranch, [target], fields),
    ],
  });
}
