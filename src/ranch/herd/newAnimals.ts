import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { Problems } from '@/src/records/problems';

import { create, type Ranch, type Write } from '../core';
import { earliestBirth } from './checks';
import { parentProblems } from './family';
import { cleanExternalId, readEid, ruinedIdProblem, tagKey, takenProblems } from './identity';

export type AnimalFields = Fields<'animals'>;

export interface AnimalDraft {
  id: Id;
  /** The animal, then its birth event if it was born here on a known day. */
  writes: Write[];
  /** By field. The schema's own limits are left to `propose` or `checkWrite`. */
  problems: Problems;
}

export type AnimalDrafter = (
  fields: AnimalFields,
  options?: { id?: Id; birth?: Partial<Fields<'events'>> },
) => AnimalDraft;

/** As stored: an EID's digits alone, and nothing that the origin or a blank date makes meaningless. */
export function cleanAnimal(fields: AnimalFields): AnimalFields {
  return {
    ...fields,
    tag: fields.tag?.trim() || undefined,
    name: fields.name?.trim() || undefined,
    externalId: cleanExternalId(fields.externalId ?? '') || undefined,
    damId: fields.damId || undefined,
    sireId: fields.sireId || undefined,
    groupId: fields.groupId || undefined,
    birthDate: fields.birthDate || undefined,
    birthAccuracy: fields.birthDate ? fields.birthAccuracy : undefined,
    arrivalDate: fields.origin === 'purchased' ? fields.arrivalDate : undefined,
  };
}

/** What is wrong with clean fields by themselves, whatever else is in the herd. */
export function animalProblems(fields: AnimalFields): Problems {
  const { tag, name, externalId, arrivalDate } = fields;
  const problems: Problems = {};
  if (!tag && !name && !externalId) problems.tag = 'Give it a tag, a name or an ID.';
  const ruined = externalId && ruinedIdProblem(externalId);
  if (ruined) problems.externalId = ruined;
  if (arrivalDate && arrivalDate < (earliestBirth(fields) ?? arrivalDate)) {
    problems.arrivalDate = 'It can’t arrive before it was born.';
  }
  return problems;
}

/**
 * Drafts the new animals of one save, one call each. A sound draft claims its tag and EID, so a later
 * one can't have them too.
 */
export function createAnimalDrafter(ranch: Ranch): AnimalDrafter {
  const tags = new Set<string>();
  const eids = new Set<string>();
  return (given, { id = ranch.newId(), birth } = {}) => {
    const fields = cleanAnimal(given);
    const problems = { ...parentProblems(ranch, fields), ...animalProblems(fields) };
    if (!fields.status) {
      const tag = fields.tag && tagKey(fields.tag);
      const eid = fields.externalId && readEid(fields.externalId);
      if (tag && tags.has(tag)) problems.tag = `Duplicate tag: ${fields.tag} is listed twice.`;
      if (eid && eids.has(eid)) problems.externalId = 'Duplicate EID: it is listed twice.';
      Object.assign(problems, takenProblems(ranch, fields));
      if (Object.keys(problems).length === 0) {
        if (tag) tags.add(tag);
        if (eid) eids.add(eid);
      }
    }
    const writes: Write[] = [create('animals', id, fields)];
    if (fields.origin === 'born' && fields.birthDate) {
      const { batchId, birthDate: date } = fields;
      writes.push(create('events', ranch.newId(), { batchId, ...birth, animalId: id, type: 'birth', date }));
    }
    return { id, writes, problems };
  };
}
