import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { LIMITS } from '@/src/records/limits';
import type { Problems } from '@/src/records/problems';

import { propose, refuse, remove, type Outcome, type Ranch, type Write } from '../core';
import { tagOn, type Animal } from './animal';
import { checkEventDate } from './checks';
import { afterWrites, eventWrites } from './entries';
import { cleanExternalId, eidHolder, ruinedIdProblem, tagHolder, tagKey, takenProblems } from './identity';
import { callName, fullName } from './words';

export interface RetagInput {
  id?: Id;
  animalId: Id | undefined;
  date: Day;
  /** Blank keeps the one that it has. */
  tag?: string;
  externalId?: string;
  notes?: string;
  workingId?: Id;
}

export function retagAnimal(ranch: Ranch, { id, animalId, ...input }: RetagInput): Outcome {
  const animal = ranch.animal(animalId);
  if (!animal) return refuse({ animalId: 'Choose an animal.' });
  const before = id ? afterWrites(ranch, animal, [remove('events', { id })]) : animal;
  const tag = input.tag?.trim() || undefined;
  const externalId = cleanExternalId(input.externalId ?? '') || undefined;
  const isNewTag = tag !== undefined && tag !== tagOn(before, input.date);
  const isNewId = externalId !== undefined && externalId !== before.externalId;
  const writes = eventWrites(ranch, [animal], { ...input, type: 'retag', tag, externalId }, id);

  const after = afterWrites(ranch, animal, writes);
  const claimed = {
    tag: after.tag === animal.tag ? undefined : after.tag,
    externalId: after.externalId === animal.externalId ? undefined : after.externalId,
  };
  const taken = after.status === 'active' ? takenProblems(ranch, claimed, animal.id) : {};
  const { problems, questions } = checkEventDate(ranch, [animal], input.date);
  return propose(ranch, {
    label: isNewTag ? `${callName(before)} retagged ${tag}` : `New ID for ${callName(animal)}`,
    writes,
    problems: {
      ...problems,
      tag: isNewTag || isNewId ? taken.tag : 'Enter a new tag or a new ID.',
      externalId: ruinedIdProblem(externalId ?? '') ?? taken.externalId,
    },
    questions,
  });
}

/** By animal id. */
export type NewTags = Readonly<Record<Id, string>>;

/** Of these animals, which are coming back into the herd, those whose tag has been given to another. */
export function needingNewTags(ranch: Ranch, returning: readonly Animal[]): Animal[] {
  const seen = new Set<string>();
  return returning.filter(({ id, tag }) => {
    if (!tag) return false;
    const isTaken = seen.has(tagKey(tag)) || tagHolder(ranch, tag, id) !== undefined;
    seen.add(tagKey(tag));
    return isTaken;
  });
}

/** Retags the returning animals whose tags are taken. A missing or unusable tag is the problem `newTags`. */
export function draftReturn(
  ranch: Ranch,
  returning: readonly Animal[],
  newTags: NewTags = {},
): { writes: Write[]; problems: Problems } {
  const writes: Write[] = [];
  const problems: Problems = {};
  const claimed = new Set(returning.map(({ tag }) => tagKey(tag ?? '')));
  for (const animal of needingNewTags(ranch, returning)) {
    const tag = newTags[animal.id]?.trim() ?? '';
    if (!tag) problems.newTags ??= `Another animal has tag ${animal.tag} now. Give this one a new tag.`;
    else if (tag.length > LIMITS.tagLength)
      problems.newTags ??= `Use at most ${LIMITS.tagLength} characters.`;
    else if (claimed.has(tagKey(tag)) || tagHolder(ranch, tag, animal.id)) {
      problems.newTags ??= `Tag ${tag} is taken too. Use another.`;
    } else writes.push(...eventWrites(ranch, [animal], { type: 'retag', date: ranch.today, tag }));
    claimed.add(tagKey(tag));
  }
  for (const animal of returning) {
    const holder = eidHolder(ranch, animal.externalId, animal.id);
    if (holder)
      problems.form ??= `${fullName(holder)} has ${callName(animal)}’s EID now. Retag one of them first.`;
  }
  return { writes, problems };
}

/** The animals, as they would then be, that deleting these events puts back in the herd or on an old tag. */
export function returningWithout(ranch: Ranch, eventIds: readonly Id[]): Animal[] {
  return eventIds.flatMap((id) => {
    const animal = ranch.animal(ranch.get('events', id)?.animalId);
    if (!animal) return [];
    const after = afterWrites(ranch, animal, [remove('events', { id })]);
    const isSame =
      animal.status === 'active' && after.tag === animal.tag && after.externalId === animal.externalId;
    return after.status === 'active' && !isSame ? [after] : [];
  });
}

/** Deleting an event undoes its effect. */
export function deleteEntries(
  ranch: Ranch,
  { ids, newTags }: { ids: readonly Id[]; newTags?: NewTags },
): Outcome {
  const { writes, problems } = draftReturn(ranch, returningWithout(ranch, ids), newTags);
  return propose(ranch, {
    label: ids.length === 1 ? 'Entry deleted' : `${ids.length} entries deleted`,
    writes: [...ids.map((id) => remove('events', { id })), ...writes],
    problems,
  });
}
