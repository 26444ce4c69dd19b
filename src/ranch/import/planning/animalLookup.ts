import { NONE, type Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { cleanExternalId, tagKey } from '@/src/ranch/herd/identity';
import type { Id } from '@/src/records/ids';
import { fold } from '@/src/records/text';

type AnimalIndex = Map<string, Animal[]>;

/** The most animals that may share a tag, ID or name. Matching is quadratic in this number. */
export const MAX_CANDIDATES = 100;

function addToIndex(index: AnimalIndex, key: string, animal: Animal): void {
  const animals = index.get(key);
  if (!animals) index.set(key, [animal]);
  else if (animals.at(-1) !== animal) animals.push(animal);
}

/** Finds saved and planned animals of any status by their current or former identifiers. */
export class AnimalLookup {
  /** A view whose `animal` also resolves planned animals, for the herd's own validation. */
  readonly ranch: Ranch;
  private readonly plannedById = new Map<Id | undefined, Animal>();
  private readonly tagIndex: AnimalIndex = new Map();
  private readonly externalIdIndex: AnimalIndex = new Map();
  private readonly nameIndex: AnimalIndex = new Map();

  constructor(savedRanch: Ranch) {
    this.ranch = { ...savedRanch, animal: (id) => this.plannedById.get(id) ?? savedRanch.animal(id) };
  }

  indexAnimal(animal: Animal): void {
    const { tag, keys, tagShifts, externalIdShifts } = animal;
    if (tag) addToIndex(this.tagIndex, tagKey(tag), animal);
    if (keys.externalId) addToIndex(this.externalIdIndex, keys.externalId, animal);
    if (keys.name) addToIndex(this.nameIndex, keys.name, animal);
    for (const { from } of tagShifts) if (from) addToIndex(this.tagIndex, tagKey(from), animal);
    for (const { from } of externalIdShifts) if (from) addToIndex(this.externalIdIndex, fold(from), animal);
  }

  addPlannedAnimal(animal: Animal): void {
    this.plannedById.set(animal.id, animal);
    this.indexAnimal(animal);
  }

  findByTag(tag: string | undefined): readonly Animal[] {
    return (tag && this.tagIndex.get(tagKey(tag))) || NONE;
  }

  findByExternalId(externalId: string | undefined): readonly Animal[] {
    return (externalId && this.externalIdIndex.get(fold(cleanExternalId(externalId)))) || NONE;
  }

  findByName(name: string | undefined): readonly Animal[] {
    return (name && this.nameIndex.get(fold(name))) || NONE;
  }
}

/** Applies `predicates` in order while several candidates remain, skipping any that would leave none. */
export function narrowCandidates(
  candidates: readonly Animal[],
  predicates: readonly ((animal: Animal) => boolean)[],
): readonly Animal[] {
  let remaining = candidates;
  for (const predicate of predicates) {
    if (remaining.length < 2) break;
    const matching = remaining.filter(predicate);
    if (matching.length > 0) remaining = matching;
  }
  return remaining;
}
