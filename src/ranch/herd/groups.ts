import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import { sortedByName } from '@/src/records/text';

import { create, findNameConflict, memoOn, propose, remove, upsert, type Outcome, type Ranch } from '../core';
import { getCurrentField } from '../fields/stays';
import { groupOn } from './animal';
import { animalsOf, checkEventDate, selectionProblem } from './checks';
import { groupMembers } from './counts';
import { eventWrites, type EntryInput } from './entries';
import { headLabel } from './words';

type Group = Saved<'groups'>;

const byName = memoOn((groups: readonly Group[]) => sortedByName(groups));

/** By name, retired ones too. */
export function allGroups(ranch: Ranch): readonly Group[] {
  return byName(ranch.all('groups'));
}

/** By name. A retired group counts again if another phone has put animals in it. */
export function groupsInUse(ranch: Ranch): Group[] {
  return allGroups(ranch).filter((group) => !group.retired || groupMembers(ranch, group.id).length > 0);
}

export function groupName(ranch: Ranch, groupId: Id | undefined): string | undefined {
  return ranch.get('groups', groupId)?.name;
}

/** Creates, renames, retires or restores a group. Its record is the plan's first write. */
export function saveGroup(ranch: Ranch, input: { id?: Id; name: string; retired?: boolean }): Outcome {
  const existing = ranch.get('groups', input.id);
  const fields = { name: input.name.trim(), retired: input.retired || undefined };
  const conflict = findNameConflict(ranch.all('groups'), fields.name, existing);
  const retiring = fields.retired && !existing?.retired ? existing : undefined;
  const head = retiring ? groupMembers(ranch, retiring.id).length : 0;
  const isGrazing = retiring && getCurrentField(ranch, retiring.id);
  return propose(ranch, {
    label: `Group ${fields.name} ${retiring ? 'retired' : existing ? 'updated' : 'added'}`,
    writes: [
      upsert(ranch, 'groups', input.id, fields),
      // Its field starts resting.
      !!isGrazing &&
        create('rotations', ranch.newId(), { groupId: retiring.id, date: ranch.today, headCount: 0 }),
    ],
    problems: {
      name:
        conflict && `There is already a ${conflict.retired ? 'retired ' : ''}group called ${conflict.name}.`,
      retired: head > 0 && `Move its ${head} head to another group first.`,
    },
  });
}

/** A group with any history is retired instead. */
export function canDeleteGroup(ranch: Ranch, id: Id): boolean {
  return ranch.dependents('groups', id).length === 0;
}

export function deleteGroup(ranch: Ranch, { id }: { id: Id }): Outcome {
  return propose(ranch, {
    label: `Group ${groupName(ranch, id)} deleted`,
    writes: [remove('groups', { id })],
    problems: { form: !canDeleteGroup(ranch, id) && 'This group has history. Retire it instead.' },
  });
}

/** Without a group, takes them out of any. Animals that were there already get no entry. */
export function moveAnimals(
  ranch: Ranch,
  input: EntryInput & { groupId: Id | undefined; workingId?: Id },
): Outcome {
  const { id, animalIds, ...content } = input;
  const chosen = animalsOf(ranch, animalIds);
  const animals = id ? chosen : chosen.filter((animal) => groupOn(animal, input.date) !== input.groupId);
  const name = groupName(ranch, input.groupId);
  const { problems, questions } = checkEventDate(ranch, animals, input.date);
  const isIdle = chosen.length > 0 && animals.length === 0;
  return propose(ranch, {
    label: `${headLabel(animals)} moved ${name ? `to ${name}` : 'out of the group'}`,
    writes: eventWrites(ranch, animals, { ...content, type: 'move' }, id),
    problems: {
      ...problems,
      animalIds: selectionProblem(chosen),
      groupId: isIdle && (name ? `Already in ${name} on that day. Choose another group.` : 'Choose a group.'),
    },
    questions,
  });
}
