import { findEarliestDay, formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { Problems } from '@/src/records/problems';

import {
  checkWrite,
  create,
  mayEdit,
  propose,
  refuse,
  remove,
  update,
  type Outcome,
  type Ranch,
  type Write,
} from '../core';
import { isFemale, sexOn, type Animal } from './animal';
import { earliestBirth } from './checks';
import { childrenBy, isTooYoungFor, offspringOf, parentProblems } from './family';
import { tagKey, takenProblems } from './identity';
import { animalProblems, cleanAnimal, createAnimalDrafter, type AnimalFields } from './newAnimals';
import { callName, nameList } from './words';

/** With `id`, a field that is left out keeps its value, and one given as undefined is cleared. */
export type AnimalInput = AnimalFields & { id?: Id };

/** Adds or edits an animal. Its record is the plan's first write. */
export function saveAnimal(ranch: Ranch, { id, ...given }: AnimalInput): Outcome {
  const animal = ranch.animal(id);
  if (id && !animal) return refuse({ form: 'This animal has been deleted.' });
  const fields = cleanAnimal({ ...(animal && currentFields(animal)), ...given });
  const { writes, problems } = animal ? draftEdit(ranch, animal, fields) : createAnimalDrafter(ranch)(fields);
  // A bad birth date would otherwise be reported twice, the second time as the birth event's date.
  const own = { ...(writes[0] && checkWrite(ranch, writes[0])), ...problems };
  if (Object.keys(own).length > 0) return refuse(own);
  const name = fields.tag ?? fields.name ?? fields.externalId;
  return propose(ranch, { label: `${name} ${animal ? 'updated' : 'added'}`, writes });
}

/** What its form starts from: the record, with the tag, ID, sex and group that it has today. */
export function currentFields({ record, tag, externalId, sex, groupId }: Animal): AnimalFields {
  const { species, origin, name, breed, color, birthDate, birthAccuracy, arrivalDate } = record;
  const { damId, sireId, status, notes } = record;
  const described = { species, origin, name, breed, color, birthDate, birthAccuracy, arrivalDate };
  return { ...described, damId, sireId, status, notes, tag, externalId, sex, groupId };
}

function draftEdit(
  ranch: Ranch,
  animal: Animal,
  fields: AnimalFields,
): { writes: Write[]; problems: Problems } {
  const { tag, externalId, sex, groupId, ...starting } = fields;
  const changes: Partial<AnimalFields> = sex === animal.sex ? starting : { ...starting, sex };
  const problems = { ...editProblems(ranch, animal, fields), ...animalProblems(fields) };

  // An edit fixes a slip of the pen, so it goes to whichever record gave the tag or ID that shows today.
  const retags = new Map<Id, Partial<Fields<'events'>>>();
  for (const name of ['tag', 'externalId'] as const) {
    if (fields[name] === animal[name]) continue;
    const retag = animal[`${name}Shifts`].at(-1)?.event;
    if (!retag) changes[name] = fields[name];
    else if (fields[name]) retags.set(retag.id, { ...retags.get(retag.id), [name]: fields[name] });
    else problems[name] = 'This came from a retag. Delete that entry from its history instead.';
  }

  const writes: Write[] = [update('animals', ranch.get('animals', animal.id) ?? animal.record, changes)];
  for (const event of ranch.events(animal)) {
    const corrected = retags.get(event.id);
    if (corrected) writes.push(update('events', event, corrected));
  }
  if (groupId !== animal.groupId) {
    writes.push(
      create('events', ranch.newId(), { animalId: animal.id, type: 'move', date: ranch.today, groupId }),
    );
  }
  return {
    writes: [...writes, ...mergedWrites(ranch, animal, changes), ...birthWrites(ranch, animal, fields)],
    problems,
  };
}

/** A merged record fills the blanks of the kept one, so what an edit clears must go from it too. */
function mergedWrites(ranch: Ranch, animal: Animal, changes: Partial<AnimalFields>): Write[] {
  const cleared = Object.entries(changes).filter(
    ([name, value]) => !value && animal.record[name as keyof AnimalFields],
  );
  return animal.ids.slice(1).flatMap((id) => {
    const record = ranch.get('animals', id);
    return record && cleared.some(([name]) => name in record) && mayEdit(ranch, record)
      ? update('animals', record, Object.fromEntries(cleared))
      : [];
  });
}

/** Only what the edit changes is questioned, so a clash made by two phones never locks the form. */
function editProblems(ranch: Ranch, animal: Animal, fields: AnimalFields): Problems {
  const { record } = animal;
  const joinsHerd = record.status !== undefined && fields.status === undefined;
  const claimed = {
    tag: joinsHerd || tagKey(fields.tag ?? '') !== tagKey(animal.tag ?? '') ? fields.tag : undefined,
    externalId: joinsHerd || fields.externalId !== animal.externalId ? fields.externalId : undefined,
  };
  const problems = animal.status === 'active' || joinsHerd ? takenProblems(ranch, claimed, animal.id) : {};
  const isReborn = fields.birthDate !== record.birthDate || fields.birthAccuracy !== record.birthAccuracy;
  const recheck = isReborn || fields.species !== record.species;
  const parents = {
    damId: recheck || fields.damId !== record.damId ? fields.damId : undefined,
    sireId: recheck || fields.sireId !== record.sireId ? fields.sireId : undefined,
  };
  Object.assign(problems, parentProblems(ranch, { ...fields, ...parents }, animal.id));
  const sex = fields.sex !== animal.sex && sexProblem(ranch, animal, fields);
  if (sex) problems.sex = sex;
  const birthDate = isReborn && birthProblem(ranch, animal, fields);
  if (birthDate) problems.birthDate = birthDate;
  return problems;
}

function sexProblem(ranch: Ranch, animal: Animal, { sex }: AnimalFields): string | undefined {
  const calves = childrenBy(ranch, animal, 'damId');
  if (calves.length > 0 && sex !== 'female') return `She is the dam of ${nameList(calves)}.`;
  const sired = childrenBy(ranch, animal, 'sireId');
  if (sired.length > 0 && (!sex || isFemale({ sex }))) return `He is the sire of ${nameList(sired)}.`;
  if (sexOn({ ...animal, record: { ...animal.record, sex } }) === sex) return undefined;
  return `Delete the ${sex === 'male' ? 'castration' : 'stillbirth'} from its history first.`;
}

function birthProblem(ranch: Ranch, animal: Animal, fields: AnimalFields): string | undefined {
  const born = earliestBirth(fields);
  if (!born) return undefined;
  const older = offspringOf(ranch, animal).find((child) => isTooYoungFor(fields, child.record));
  if (older) return `It can’t be younger than its own offspring, ${callName(older)}.`;
  const first = findEarliestDay([
    ranch.events(animal).find((event) => event.type !== 'birth')?.date,
    ranch.weights(animal).find((weight) => weight.occasion !== 'birth')?.date,
  ]);
  return first && first < born
    ? `Its history starts on ${formatDay(first)}. Pick that day or earlier.`
    : undefined;
}

/** Keeps the birth event and the birth weight on the birth date. */
function birthWrites(ranch: Ranch, animal: Animal, { origin, birthDate: date }: AnimalFields): Write[] {
  const births = ranch.events(animal).filter((event) => event.type === 'birth');
  const own = births.filter((event) => mayEdit(ranch, event));
  const weights = ranch
    .weights(animal)
    .filter((weight) => date && weight.occasion === 'birth' && weight.date !== date && mayEdit(ranch, weight))
    .map((weight) => update('weights', weight, { date }));
  if (origin !== 'born' || !date) return [...own.map((event) => remove('events', event)), ...weights];
  if (births.length === 0) {
    return [create('events', ranch.newId(), { animalId: animal.id, type: 'birth', date }), ...weights];
  }
  const moved = own.filter((event) => event.date !== date).map((event) => update('events', event, { date }));
  return [...moved, ...weights];
}
