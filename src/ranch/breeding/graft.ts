import { daysBetween, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Species } from '@/src/records/schemas/herd';

import { propose, refuse, type Outcome, type Ranch } from '../core';
import { isFemale, statusOn, type Animal } from '../herd/animal';
import { animalsOf, checkEventDate } from '../herd/checks';
import { eventWrites } from '../herd/entries';
import { LONGEST_NURSING_DAYS } from '../herd/family';
import { callName } from '../herd/words';

/** A bought or orphaned calf has no dam on record, so this goes by its age. */
export function canBeGrafted(
  { status, weanedOn, firstCalvedOn, sex, species, record }: Animal,
  day: Day,
): boolean {
  if (status !== 'active' || weanedOn || firstCalvedOn !== undefined) return false;
  return record.birthDate
    ? daysBetween(record.birthDate, day) <= LONGEST_NURSING_DAYS[species]
    : sex !== 'female';
}

interface Orphan {
  id?: Id;
  species: Species;
  /** The one that it is taken off. */
  motherId: Id | undefined;
}

export function fosterProblem(foster: Animal | undefined, calf: Orphan, date: Day): string | undefined {
  if (!foster) return 'Choose the foster dam.';
  const name = callName(foster);
  if (foster.id === calf.id) return 'It can’t be its own foster dam.';
  if (!isFemale(foster)) return `A foster dam must be female, and ${name} is not.`;
  if (foster.species !== calf.species) return `${name} is of another species.`;
  if (calf.motherId && foster.ids.includes(calf.motherId)) return `It is on ${name} already.`;
  return statusOn(foster, date) === 'active' ? undefined : `${name} was not in the herd on that day.`;
}

export interface GraftInput {
  id?: Id;
  calfId: Id | undefined;
  fosterDamId: Id | undefined;
  date: Day;
  notes?: string;
}

/** The calf keeps its birth dam, and joins its foster dam's group. */
export function graftCalf(ranch: Ranch, { id, calfId, ...content }: GraftInput): Outcome {
  const calf = ranch.animal(calfId);
  if (!calf) return refuse({ calfId: 'Choose the one to graft.' });
  const { date } = content;
  const foster = ranch.animal(content.fosterDamId);
  const motherId = id ? undefined : (calf.fosterDamId ?? calf.record.damId);
  const groupId = !id && foster?.groupId !== calf.groupId ? foster?.groupId : undefined;
  const { problems, questions } = checkEventDate(ranch, [calf], date);
  return propose(ranch, {
    label: `${callName(calf)} grafted onto ${foster && callName(foster)}`,
    writes: [
      ...eventWrites(ranch, [calf], { ...content, type: 'graft' }, id),
      ...(groupId ? eventWrites(ranch, [calf], { type: 'move', date, groupId }) : []),
    ],
    problems: { ...problems, fosterDamId: fosterProblem(foster, { ...calf, motherId }, date) },
    questions,
  });
}

/** Others' calves that she raises, or raised. */
export function fosterCalvesOf(ranch: Ranch, dam: Animal): Animal[] {
  const grafted = dam.ids
    .flatMap((id) => ranch.where('events', 'fosterDamId', id))
    .map(({ animalId }) => animalId);
  const isHers = (id: Id | undefined): boolean => !!id && dam.ids.includes(id);
  return animalsOf(ranch, grafted).filter((calf) => isHers(calf.fosterDamId) && !isHers(calf.record.damId));
}
