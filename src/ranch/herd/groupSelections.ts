import { wholeMonthsBetween } from '@/src/records/days';

import { groupBy, type Ranch } from '../core';
import { isFemale, type Animal } from './animal';
import { nursingDam } from './family';
import { groupsInUse } from './groups';
import { SPECIES_WORDS } from './words';

export interface GroupSelection {
  key: string;
  label: string;
  animals: readonly Animal[];
}

/** Under a year old or, without a birth date, still on its dam. */
export function isYoungStock(ranch: Ranch, animal: Animal): boolean {
  const { birthDate } = animal.record;
  return birthDate ? wholeMonthsBetween(birthDate, ranch.today) < 12 : !!nursingDam(ranch, animal);
}

/** Each group's active members among `animals`. A group of dams with young also yields each part. */
export function listGroupSelections(ranch: Ranch, animals: readonly Animal[]): GroupSelection[] {
  const membersByGroup = groupBy(animals, ({ status, groupId }) => status === 'active' && groupId);
  return groupsInUse(ranch).flatMap(({ id, name }) => {
    const members = membersByGroup.get(id) ?? [];
    const species = members[0]?.species;
    if (!species) return [];
    const wholeGroup = { key: id, label: name, animals: members };
    const young = members.filter((animal) => isYoungStock(ranch, animal));
    const dams = members.filter((animal) => isFemale(animal) && !isYoungStock(ranch, animal));
    const hasDamsWithYoung = young.length > 0 && dams.some(({ sex }) => sex === 'female');
    if (!hasDamsWithYoung || members.some((animal) => animal.species !== species)) return [wholeGroup];
    const { youngPlural, female } = SPECIES_WORDS[species];
    return [
      wholeGroup,
      { key: `${id}-young`, label: `${youngPlural} in ${name}`, animals: young },
      { key: `${id}-dams`, label: `${female}s in ${name}`, animals: dams },
    ];
  });
}
