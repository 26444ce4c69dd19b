import { formatDay, type Day } from '@/src/records/days';
import type { Problems } from '@/src/records/problems';
import type { HerdStatus } from '@/src/records/schemas/herd';

import { propose, remove, type Outcome, type Question, type Ranch, type Write } from '../core';
import { holdStop, type HoldStop } from '../health/withdrawal';
import { isFinal, statusOn, type Animal } from './animal';
import { animalsOf, checkEventDate, selectionProblem, type Checks } from './checks';
import { afterWrites, eventWrites, type EntryInput } from './entries';
import { getLaterRecordQuestions } from './laterRecords';
import { draftReturn, type NewTags } from './retag';
import { headLabel, nameList, STATUS_WORDS } from './words';

export interface StatusInput extends EntryInput {
  /** `active` is "found", or back in the herd after a cull. */
  status: HerdStatus;
  /** The cause of death, or the reason for culling. */
  reason?: string;
  newTags?: NewTags;
  /** The owner's reason for culling in spite of a withdrawal hold. It is kept in the event's notes. */
  holdReason?: string;
}

export const wasOrWere = (animals: readonly Animal[]): string =>
  `${nameList(animals)} ${animals.length === 1 ? 'was' : 'were'}`;

function statusProblems(animals: readonly Animal[], status: HerdStatus, date: Day): Problems {
  const stuck = animals.find((animal) => {
    const before = statusOn(animal, date);
    return !before || before === status || before === 'reference' || isFinal(before);
  });
  if (!stuck) return {};
  const before = statusOn(stuck, date);
  const who = wasOrWere(animals.filter((animal) => statusOn(animal, date) === before));
  if (!before) return { date: `${who} not on the ranch yet on ${formatDay(date)}. Pick a later day.` };
  if (before === 'reference') return { animalIds: `${who} put on record for the pedigree only.` };
  const already = `${who} already ${STATUS_WORDS[before].toLowerCase()} on ${formatDay(date)}.`;
  return { animalIds: isFinal(before) ? `${already} That stands until its entry is deleted.` : already };
}

/** Whether these animals can take this status on that day. */
export function checkStatusChange(
  ranch: Ranch,
  animals: readonly Animal[],
  status: HerdStatus,
  date: Day,
): Checks {
  const { problems } = checkEventDate(ranch, animals, date);
  if (problems.date) return { problems, questions: [] };
  const overruled = isFinal(status) ? animals.filter((animal) => isFinal(animal.status)) : [];
  const question: Question = {
    title: 'A later entry says otherwise',
    message: `${wasOrWere(overruled)} recorded as sold or dead on a later day. This earlier entry will count instead.`,
    confirm: 'Save anyway',
  };
  return {
    problems: statusProblems(animals, status, date),
    questions: [
      ...(overruled.length > 0 ? [question] : []),
      ...(isFinal(status) ? getLaterRecordQuestions(ranch, animals, date) : []),
    ],
  };
}

function draftStatus(ranch: Ranch, input: StatusInput): { writes: Write[]; returning: Animal[] } {
  const { id, animalIds, status, date, reason, notes } = input;
  const animals = animalsOf(ranch, animalIds);
  const writes = eventWrites(ranch, animals, { type: 'statusChange', status, date, reason, notes }, id);
  const returning = animals.filter(
    (animal) => animal.status !== 'active' && afterWrites(ranch, animal, writes).status === 'active',
  );
  return { writes, returning };
}

/** The animals that this change would bring back into the herd. */
export function returningWith(ranch: Ranch, input: StatusInput): Animal[] {
  return draftStatus(ranch, input).returning;
}

/** The withdrawal holds that block a cull or sale. Skipped when an edit keeps the saved status and date. */
export function findBlockingHolds(
  ranch: Ranch,
  { id, animalIds, status, date }: StatusInput,
): HoldStop | undefined {
  const saved = ranch.get('events', id);
  const needsHoldCheck = status === 'culled' || status === 'sold';
  if (!needsHoldCheck || (saved?.status === status && saved.date === date)) return undefined;
  return holdStop(ranch, animalsOf(ranch, animalIds), date);
}

function holdProblems(ranch: Ranch, stop: HoldStop | undefined, reason: string | undefined): Problems {
  if (!stop) return {};
  if (ranch.role !== 'owner') return { form: `${stop.message} Only the owner can cull in spite of that.` };
  return reason ? {} : { holdReason: 'Take out the animals on hold, or give a reason.' };
}

export function changeStatus(ranch: Ranch, input: StatusInput): Outcome {
  const { id, status, date } = input;
  const animals = animalsOf(ranch, input.animalIds);
  const before = id
    ? animals.map((animal) => afterWrites(ranch, animal, [remove('events', { id })]))
    : animals;
  const { problems, questions } = checkStatusChange(ranch, before, status, date);
  const stop = findBlockingHolds(ranch, input);
  const holdReason = stop && input.holdReason?.trim();
  const notes = holdReason
    ? `${STATUS_WORDS[status]} while on hold: ${holdReason}\n${input.notes ?? ''}`
    : input.notes;
  const { writes, returning } = draftStatus(ranch, { ...input, notes });
  const retags = draftReturn(ranch, returning, input.newTags);
  return propose(ranch, {
    label: `${headLabel(animals)} ${status === 'active' ? 'back in the herd' : `marked ${status}`}`,
    writes: [...writes, ...retags.writes],
    problems: {
      ...holdProblems(ranch, stop, holdReason),
      ...retags.problems,
      ...problems,
      animalIds: selectionProblem(animals) ?? problems.animalIds,
    },
    questions,
  });
}

/** "To cull" is only a mark: the animal stays active. */
export function markToCull(ranch: Ranch, input: EntryInput & { toCull: boolean; reason?: string }): Outcome {
  const { id, animalIds, ...content } = input;
  const animals = animalsOf(ranch, animalIds);
  const gone = id ? [] : animals.filter((animal) => animal.status !== 'active');
  return propose(ranch, {
    label: `${headLabel(animals)} ${input.toCull ? 'marked to cull' : 'off the cull list'}`,
    writes: eventWrites(ranch, animals, { ...content, type: 'cullMark' }, id),
    problems: {
      ...checkEventDate(ranch, animals, input.date).problems,
      animalIds:
        selectionProblem(animals) ??
        (gone.length > 0 && `Only active animals take this mark: not ${nameList(gone)}.`),
    },
  });
}
