import { isFinal, statusOn, tagOn, type Animal } from '@/src/ranch/herd/animal';
import { earliestBirth } from '@/src/ranch/herd/checks';
import { readEid, tagKey } from '@/src/ranch/herd/identity';
import { callName } from '@/src/ranch/herd/words';
import { addDays, formatDay, type Day } from '@/src/records/days';
import { fold } from '@/src/records/text';

import { getRowLabel, type ImportRow } from '../importRow';
import { narrowCandidates, type AnimalLookup } from './animalLookup';
import { hasConflictingEid } from './matchHerdRows';

/** Empty when the row's animal is not in the herd. */
export interface WeightRowMatch {
  animal?: Animal;
  problem?: string;
  warning?: string;
}

const hasTagOn = (animal: Animal, tag: string | undefined, day: Day): boolean =>
  !!tag && tagKey(tagOn(animal, day) ?? '') === tagKey(tag);

/** Includes the day of leaving, on which a sale weight is taken. */
const isPresentOn = (animal: Animal, day: Day): boolean =>
  statusOn(animal, day) === 'active' || statusOn(animal, addDays(day, -1)) === 'active';

const hasLeftBefore = ({ statusShifts }: Animal, day: Day): boolean =>
  statusShifts.some(({ to, date }) => isFinal(to) && date < day);

function findCandidates(
  lookup: AnimalLookup,
  { tag, name, externalId, status }: ImportRow,
  day: Day,
): readonly Animal[] {
  const idMatches = lookup.findByExternalId(externalId);
  if (idMatches.length > 0 && (!tag || readEid(externalId ?? ''))) return idMatches;
  if (!tag) return lookup.findByName(name);
  const isEligible = (animal: Animal): boolean =>
    animal.status === status || (animal.status !== 'reference' && !hasLeftBefore(animal, day));
  const tagMatches = lookup
    .findByTag(tag)
    .filter((animal) => hasTagOn(animal, tag, day) && isEligible(animal));
  return tagMatches.length > 0 ? tagMatches : idMatches.filter((animal) => !animal.tag);
}

function explainNoMatch(lookup: AnimalLookup, { tag, key }: ImportRow, day: Day): string | undefined {
  const isTagInUse = lookup
    .findByTag(tag)
    .some((animal) => animal.status === 'active' && hasTagOn(animal, tag, lookup.ranch.today));
  if (isTagInUse)
    return `No animal wore ${tag} on ${formatDay(day)}. The one that wears it now was retagged later.`;
  return key && 'Its animal is not here yet. Import animals.csv first.';
}

/** Matches by EID, then by the tag worn on the row's date. `fileExternalIds` holds the IDs of all rows. */
export function matchWeightRow(
  lookup: AnimalLookup,
  row: ImportRow,
  fileExternalIds: ReadonlySet<string | undefined>,
): WeightRowMatch {
  const keyMatch = lookup.ranch.animal(row.key);
  if (keyMatch) return { animal: keyMatch };
  const { tag, name, externalId } = row;
  const day = row.weights.at(-1)?.date ?? lookup.ranch.today;
  const candidates = narrowCandidates(findCandidates(lookup, row, day), [
    (candidate) => !hasConflictingEid(row, candidate),
    (candidate) => hasTagOn(candidate, tag, day),
    ({ keys }) => !!externalId && keys.externalId === fold(externalId),
    ({ keys }) => !!name && keys.name === fold(name),
    ({ record }) => (earliestBirth(record) ?? day) <= day,
    (candidate) => isPresentOn(candidate, day),
  ]);

  const [animal] = candidates;
  if (!animal) return { problem: explainNoMatch(lookup, row, day) };
  if (candidates.length > 1) {
    return {
      problem: `${candidates.length} animals went by ${getRowLabel(row)} on ${formatDay(day)}. Give the row an EID, or enter it on the animal’s page.`,
    };
  }
  if (!hasConflictingEid(row, animal)) return { animal };
  // A lost EID is replaced, but two EIDs in one file belong to two animals.
  const conflict = `${callName(animal)} has the EID ${animal.externalId}`;
  return fileExternalIds.has(animal.externalId)
    ? { problem: `${conflict}, so this is another animal. Check the tag.` }
    : { animal, warning: `Matched by its tag: ${conflict}, not this one.` };
}
