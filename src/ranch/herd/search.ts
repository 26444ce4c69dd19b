import { fold } from '@/src/records/text';

import type { Animal, Shift } from './animal';
import { readEid } from './identity';

const MATCHES = ['exact', 'prefix', 'contains', 'former'] as const;
export type Match = (typeof MATCHES)[number];

function needleOf(query: string): string {
  return readEid(query) ?? fold(query);
}

function formerlyHeld(animal: Animal, needle: string): Shift<string | undefined> | undefined {
  if (animal.tagShifts.length + animal.externalIdShifts.length === 0) return undefined;
  return (
    animal.tagShifts.findLast(({ from }) => from && fold(from).includes(needle)) ??
    animal.externalIdShifts.findLast(({ from }) => from && fold(from) === needle)
  );
}

function isOnlyInId({ keys }: Animal, needle: string): boolean {
  return !keys.tag.includes(needle) && !keys.name.includes(needle) && keys.externalId.includes(needle);
}

/** An index into `MATCHES`, or -1. */
function rankOf(animal: Animal, needle: string): number {
  if (!animal.searchText.includes(needle)) return -1;
  const { tag, name, externalId, merged } = animal.keys;
  if (tag === needle || externalId === needle) return 0;
  const position = tag.indexOf(needle);
  if (position === 0) return 1;
  if (position > 0 || name.includes(needle) || externalId.includes(needle)) return 2;
  return formerlyHeld(animal, needle) || (merged.length > 0 && merged.includes(needle)) ? 3 : -1;
}

/** Best match first, with active animals first in each rank. Otherwise the given order is kept. */
export function searchAnimals(animals: readonly Animal[], query: string): readonly Animal[] {
  const needle = needleOf(query);
  if (!needle) return animals;
  const places = Array.from({ length: MATCHES.length * 4 }, (): Animal[] => []);
  for (const animal of animals) {
    const rank = rankOf(animal, needle);
    if (rank < 0) continue;
    // Any two digits lie somewhere in most EIDs, so such a match gives way to one that can be seen.
    const isHidden = rank === 2 && isOnlyInId(animal, needle);
    places[rank * 4 + (animal.status === 'active' ? 0 : 2) + (isHidden ? 1 : 0)]?.push(animal);
  }
  return ([] as Animal[]).concat(...places);
}

/** The length of `searchAnimals`' result, without ordering it. Zero for a blank query. */
export function countMatches(animals: readonly Animal[], query: string): number {
  const needle = needleOf(query);
  if (!needle) return 0;
  let matchCount = 0;
  for (const animal of animals) if (rankOf(animal, needle) >= 0) matchCount++;
  return matchCount;
}

/** How a search found this animal. */
export function matchOf(animal: Animal, query: string): Match | undefined {
  const needle = needleOf(query);
  return needle ? MATCHES[rankOf(animal, needle)] : undefined;
}

/** The retag behind a `former` match: "Was tag 141 until May 2". */
export function formerTagMatch(animal: Animal, query: string): Shift<string | undefined> | undefined {
  return matchOf(animal, query) === 'former' ? formerlyHeld(animal, needleOf(query)) : undefined;
}

/** Whether a search found this animal by its ID alone, which a list doesn't otherwise show. */
export function isIdMatch(animal: Animal, query: string): boolean {
  return isOnlyInId(animal, needleOf(query));
}
