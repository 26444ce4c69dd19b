import type { Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { groupMembers } from '@/src/ranch/herd/counts';
import { groupsInUse } from '@/src/ranch/herd/groups';
import { SPECIES_WORDS } from '@/src/ranch/herd/words';
import { SEXES, SPECIES, type Sex, type Species } from '@/src/records/schemas/herd';

export const SPECIES_OPTIONS = SPECIES.map((value) => ({ value, label: SPECIES_WORDS[value].species }));

export function sexOptions(species: Species): Option<Sex>[] {
  return SEXES.map((value) => ({ value, label: SPECIES_WORDS[species][value] }));
}

export function groupOptions(ranch: Ranch): Option[] {
  return groupsInUse(ranch).map(({ id, name }) => ({
    value: id,
    label: name,
    detail: `${groupMembers(ranch, id).length} head`,
  }));
}
