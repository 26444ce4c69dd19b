import { findEarliestDay } from '@/src/records/days';
import { contentOf, type Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';

import {
  compareDated,
  mayEdit,
  memberName,
  propose,
  refuse,
  remove,
  update,
  type Outcome,
  type Question,
  type Ranch,
  type Write,
} from '../core';
import type { Animal } from '../herd/animal';
import { animalsOf, checkEventDate } from '../herd/checks';
import { getWeightQuestions } from '../herd/weights';
import { headLabel, nameList } from '../herd/words';
import { dosed, followUpDay, type EventDetails } from './buildEvent';
import { detailProblems, shippedTooSoon } from './eventChecks';
import { getEventName } from './eventTypes';
import { placeInCourse, repeatDay } from './followUps';
import { typedWeightOf, typedWeightProblem, weaningWeight, type TypedWeights } from './logEvent';
import { clearDay } from './withdrawal';

type Event = Saved<'events'>;

/** An event, alone or with the rest of its batch. */
export interface EventScope {
  id: Id;
  wholeBatch?: boolean;
}

/** Only what is named is changed, so each animal keeps its own dose and cost. Undefined clears a field. */
export type EventChanges = Partial<Omit<EventDetails, 'type'>> & TypedWeights;

export type Correction = EventScope & { changes: EventChanges };

/** These make sense only together, so a change to the dose or the product carries the rest. */
const DOSING = ['dose', 'doseUnit', 'dosePerKg', 'unitPrice'] as const;
const LABEL = [...DOSING, 'route', 'withdrawalDays', 'lot', 'lotExpiry', 'doseCount', 'repeatDays'] as const;

const GONE = { form: 'This entry has been deleted.' };

/** The same work on the same day, from one save or one working, as far as this user may change it. */
export function batchOf(ranch: Ranch, event: Event): readonly Event[] {
  const field = event.workingId ? 'workingId' : 'batchId';
  const key = event[field];
  if (!key || !mayEdit(ranch, event)) return [event];
  const isSameWork = (other: Event): boolean =>
    (['type', 'date', 'product', 'subject'] as const).every((name) => other[name] === event[name]);
  return ranch.where('events', field, key).filter((other) => isSameWork(other) && mayEdit(ranch, other));
}

export function eventsIn(ranch: Ranch, { id, wholeBatch }: EventScope): readonly Event[] {
  const event = ranch.get('events', id);
  if (!event) return [];
  return wholeBatch ? batchOf(ranch, event) : [event];
}

export function animalsIn(ranch: Ranch, events: readonly { animalId: Id }[]): Animal[] {
  return animalsOf(
    ranch,
    events.map(({ animalId }) => animalId),
  );
}

/** The weight that was entered along with a weaning. */
export function weightWith(ranch: Ranch, { type, animalId, date }: Event): Saved<'weights'> | undefined {
  const animal = type === 'weaning' ? ranch.animal(animalId) : undefined;
  return (
    animal &&
    ranch.weights(animal).findLast((weight) => weight.occasion === 'weaning' && weight.date === date)
  );
}

export function changesBetween(before: EventChanges, after: EventChanges): EventChanges {
  const names = Object.keys({ ...before, ...after }) as (keyof EventChanges)[];
  const changed = names.filter(
    (name) => name !== 'unitPrice' && name !== 'weightsKg' && before[name] !== after[name],
  );
  const isRedosed = changed.includes('dose') || changed.includes('dosePerKg');
  const carried: (keyof EventChanges)[] = [
    ...(changed.includes('product') ? LABEL : isRedosed ? DOSING : []),
  ];
  if (carried.length > 0 && after.unitPrice !== undefined) carried.push('cost');
  if (after.dosePerKg !== undefined) carried.push('weightsKg');
  return Object.fromEntries([...changed, ...carried].map((name) => [name, after[name]]));
}

function corrected(ranch: Ranch, animal: Animal, event: Event, changes: EventChanges): Fields<'events'> {
  const { dosePerKg, unitPrice, weightKg, weightsKg, dueDate, ...plain } = changes;
  const fields: Fields<'events'> = { ...contentOf<'events'>(event), ...plain };
  const touches = (...names: (keyof EventChanges)[]): boolean => names.some((name) => name in changes);
  if (touches('dose', 'dosePerKg', 'unitPrice')) {
    const details = { ...fields, dosePerKg, unitPrice };
    const estimateKg = typedWeightOf(ranch, animal, { ...details, weightKg, weightsKg });
    Object.assign(fields, dosed(ranch, animal, { ...details, estimateKg }));
  }
  if (touches('product', 'doseCount')) {
    const earlier = ranch
      .events(animal)
      .filter((other) => other.id !== event.id && compareDated(other, { ...event, ...fields }) < 0);
    const entry = touches('product') ? { ...fields, completes: undefined } : fields;
    const { completes, doseNumber } = placeInCourse(entry, earlier);
    Object.assign(fields, { completes, doseNumber: fields.doseCount && doseNumber });
  }
  // A follow-up that came from the label moves with the date. One that somebody picked stays.
  if (touches('dueDate')) fields.dueDate = followUpDay(fields, dueDate);
  else if (event.dueDate === repeatDay(event)) fields.dueDate = repeatDay(fields);
  return fields;
}

/** Each event that a correction reaches, with what it will say afterwards. */
export function correctedEvents(
  ranch: Ranch,
  correction: Correction,
): { event: Event; fields: Fields<'events'> }[] {
  return eventsIn(ranch, correction).flatMap((event) => {
    const animal = ranch.animal(event.animalId);
    return animal ? { event, fields: corrected(ranch, animal, event, correction.changes) } : [];
  });
}

function weightCorrection(ranch: Ranch, event: Event, changes: EventChanges): Write | false {
  const { date = event.date, weightKg } = changes;
  const weight = weightWith(ranch, event);
  if (event.type !== 'weaning') return false;
  if (!('weightKg' in changes)) return !!weight && date !== event.date && update('weights', weight, { date });
  if (weightKg === undefined) return !!weight && remove('weights', weight);
  return weight
    ? update('weights', weight, { date, weightKg })
    : weaningWeight(ranch, { ...event, date }, weightKg, 'scale');
}

function getWeaningWeightQuestions(
  ranch: Ranch,
  event: Event,
  { date = event.date, weightKg }: EventChanges,
): Question[] {
  const animal = ranch.animal(event.animalId);
  if (!animal || event.type !== 'weaning' || !weightKg) return [];
  return getWeightQuestions(ranch, animal, { date, weightKg, method: 'scale' }, weightWith(ranch, event)?.id);
}

/** The owner's edit settles a rival version, and so gives up any longer period that it had. */
function rivalQuestion(ranch: Ranch, results: ReturnType<typeof correctedEvents>): Question | undefined {
  const shortened = results.filter(
    ({ event: { rival }, fields }) => rival && (clearDay(rival) ?? '') > (clearDay(fields) ?? ''),
  );
  const { createdBy, withdrawalDays } = shortened[0]?.event.rival ?? {};
  if (!createdBy) return undefined;
  const names = nameList(
    animalsIn(
      ranch,
      shortened.map(({ event }) => event),
    ),
  );
  return {
    title: 'Shorten the withdrawal?',
    message: `${memberName(ranch, createdBy)} has since entered ${withdrawalDays} days for ${names}. Saving replaces that.`,
    confirm: 'Save anyway',
    danger: true,
  };
}

export function correctEvent(ranch: Ranch, correction: Correction): Outcome {
  const { changes } = correction;
  const opened = ranch.get('events', correction.id);
  if (!opened) return refuse(GONE);
  const animals = animalsIn(ranch, eventsIn(ranch, correction));
  const details = { ...contentOf<'events'>(opened), ...changes };
  const dated = 'date' in changes ? checkEventDate(ranch, animals, changes.date) : undefined;
  if (dated?.problems.date) return refuse(dated.problems);
  const results = correctedEvents(ranch, correction);
  const dueDate = findEarliestDay(results.map(({ fields }) => fields.dueDate));
  return propose(ranch, {
    label: `${getEventName(opened.type, animals[0]?.species)} corrected, ${headLabel(animals)}`,
    writes: results.flatMap(({ event, fields }) => [
      update('events', event, fields),
      // One calf's weight is never the whole batch's.
      weightCorrection(ranch, event, event === opened ? changes : { date: changes.date }),
    ]),
    problems: {
      ...detailProblems(ranch, animals, { ...details, dueDate }),
      weightKg: typedWeightProblem(ranch, animals, details),
    },
    questions: [
      ...(dated?.questions ?? []),
      ...getWeaningWeightQuestions(ranch, opened, changes),
      rivalQuestion(ranch, results),
      (dated || 'withdrawalDays' in changes) && shippedTooSoon(animals, details),
    ],
  });
}

export function deleteEvent(ranch: Ranch, scope: EventScope): Outcome {
  const events = eventsIn(ranch, scope);
  const [first] = events;
  if (!first) return refuse(GONE);
  const name = getEventName(first.type, ranch.animal(first.animalId)?.species);
  const whose = headLabel(animalsIn(ranch, events));
  const held = animalsIn(
    ranch,
    events.filter((event) =>
      [event, event.rival ?? event].some((version) => (clearDay(version) ?? '') > ranch.today),
    ),
  );
  const weights = events
    .flatMap((event) => weightWith(ranch, event) ?? [])
    .filter((weight) => mayEdit(ranch, weight));
  const consequences = [
    `It comes off the record of ${whose}.`,
    weights.length > 0 && 'So does the weaning weight.',
    held.length > 0 && `Its withdrawal will no longer hold ${nameList(held)}.`,
  ];
  return propose(ranch, {
    label: `${name} deleted, ${whose}`,
    writes: [
      ...events.map((event) => remove('events', event)),
      ...weights.map((weight) => remove('weights', weight)),
    ],
    questions: [
      {
        title: 'Delete this entry?',
        message: consequences.filter(Boolean).join(' '),
        confirm: 'Delete',
        danger: true,
      },
    ],
  });
}
