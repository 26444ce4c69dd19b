import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import type { Ranch } from '../core';
import { groupOn, isFemale, statusOn, type Animal } from './animal';
import { groupMembers } from './counts';
import { isYoungStock } from './family';
import { allGroups } from './groups';
import { EVERY_ANIMAL, filterHerd, type HerdFilter } from './listing';
import { SPECIES_WORDS } from './words';

/** The entry that animals are being chosen for: its date, and which animals it accepts. */
export interface SelectionScope {
  ranch: Ranch;
  date: Day;
  only?(animal: Animal): boolean;
}

const PART_PREDICATES = {
  young: isYoungStock,
  dams: (ranch, animal, date) => isFemale(animal) && !isYoungStock(ranch, animal, date),
} satisfies Record<string, (ranch: Ranch, animal: Animal, date: Day) => boolean>;

type GroupPart = keyof typeof PART_PREDICATES;

/** A group or a part of it, independent of any date. `filter` is the picker's, when it was chosen there. */
export interface GroupChoice {
  groupId: Id;
  part?: GroupPart;
  filter?: HerdFilter;
}

export interface GroupSelection {
  choice: GroupChoice;
  label: string;
  animals: readonly Animal[];
}

export function listEligibleMembers({ ranch, date, only }: SelectionScope, groupId: Id): readonly Animal[] {
  const members = groupMembers(ranch, groupId, date);
  return only ? members.filter(only) : members;
}

function filterPart({ ranch, date }: SelectionScope, members: readonly Animal[], part: GroupPart): Animal[] {
  return members.filter((animal) => PART_PREDICATES[part](ranch, animal, date));
}

/**
 * The chosen members at the end of the scope's date. A group that was empty then yields today's members,
 * because older work and purchases are often entered after the group is set up.
 */
export function resolveChoice(scope: SelectionScope, choice: GroupChoice): readonly Animal[] {
  const { ranch } = scope;
  const { groupId, part, filter = EVERY_ANIMAL } = choice;
  const datedMembers = listEligibleMembers(scope, groupId);
  const members =
    datedMembers.length > 0 ? datedMembers : listEligibleMembers({ ...scope, date: ranch.today }, groupId);
  // The filter's status and group test today's values, which do not apply to a past date.
  const { shown } = filterHerd(ranch, members, { ...filter, status: '', groupId: '' });
  return part ? filterPart(scope, shown, part) : shown;
}

/** Each group that has members matching `filter`. A group of dams with young also yields each part. */
export function listGroupSelections(scope: SelectionScope, filter: HerdFilter): GroupSelection[] {
  if (filter.status && filter.status !== 'active') return [];
  const groups = allGroups(scope.ranch).filter(({ id }) => !filter.groupId || id === filter.groupId);
  return groups.flatMap(({ id: groupId, name }): GroupSelection[] => {
    const choice = { groupId, filter };
    const members = resolveChoice(scope, choice);
    const species = members[0]?.species;
    if (!species) return [];
    const wholeGroup = { choice, label: name, animals: members };
    const young = filterPart(scope, members, 'young');
    const dams = filterPart(scope, members, 'dams');
    const hasDamsWithYoung = young.length > 0 && dams.some(({ sex }) => sex === 'female');
    if (!hasDamsWithYoung || members.some((animal) => animal.species !== species)) return [wholeGroup];
    const { youngPlural, female } = SPECIES_WORDS[species];
    return [
      wholeGroup,
      { choice: { ...choice, part: 'young' }, label: `${youngPlural} in ${name}`, animals: young },
      { choice: { ...choice, part: 'dams' }, label: `${female}s in ${name}`, animals: dams },
    ];
  });
}

/** The group whose members on `date` are exactly `animals`, of which there must be several. */
export function findWholeGroupId(ranch: Ranch, animals: readonly Animal[], date: Day): Id | undefined {
  const groupId = animals[0] && groupOn(animals[0], date);
  if (!groupId || animals.length < 2) return undefined;
  const isWholeGroup =
    animals.every((animal) => groupOn(animal, date) === groupId && statusOn(animal, date) === 'active') &&
    groupMembers(ranch, groupId, date).length === animals.length;
  return isWholeGroup ? groupId : undefined;
}
