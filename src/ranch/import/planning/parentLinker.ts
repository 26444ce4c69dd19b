import { GESTATION_DAYS } from '@/src/ranch/breeding/gestation';
import type { Ranch } from '@/src/ranch/core';
import { sexOn, statusOn, type Animal } from '@/src/ranch/herd/animal';
import { animalsOf } from '@/src/ranch/herd/checks';
import { parentProblems } from '@/src/ranch/herd/family';
import { addDays } from '@/src/records/days';
import { LIMITS } from '@/src/records/limits';

import { truncateCell } from '../cellText';
import { MAX_CANDIDATES, narrowCandidates, type AnimalLookup } from './animalLookup';
import type { PlannedAnimal } from './animalPlanner';

const PARENT_ROLES = [
  { label: 'Dam', idField: 'damId', nameField: 'dam', keyField: 'damKey', sex: 'female' },
  { label: 'Sire', idField: 'sireId', nameField: 'sire', keyField: 'sireKey', sex: 'male' },
] as const;
type ParentRole = (typeof PARENT_ROLES)[number];

/** Bounds the search for cycles, which would be quadratic on a column of running numbers. */
const MAX_GENERATIONS = 100;

function hasTooManyGenerations(ranch: Ranch, animal: Animal): boolean {
  let generation = [animal];
  for (let depth = 0; depth < MAX_GENERATIONS && generation.length > 0; depth++) {
    generation = animalsOf(
      ranch,
      generation.flatMap(({ record }) => [record.damId, record.sireId]),
    );
  }
  return generation.length > 0;
}

/** Among animals that shared a tag, prefers those that were mature and present when `child` was conceived. */
function narrowByDates(candidates: readonly Animal[], child: Animal, role: ParentRole): readonly Animal[] {
  const { birthDate, birthAccuracy } = child.record;
  if (candidates.length < 2 || !birthDate) return candidates;
  const gestationDays = GESTATION_DAYS[child.species] ?? 0;
  const conceptionDate = addDays(birthDate, -gestationDays);
  const latestParentBirth = addDays(conceptionDate, -gestationDays);
  const presenceDate = addDays(role.idField === 'damId' && !birthAccuracy ? birthDate : conceptionDate, -1);
  return narrowCandidates(candidates, [
    (parent) => (parent.record.birthDate ?? '') < latestParentBirth,
    // A starting status has no date, so it cannot rule an animal out.
    (parent) => !!parent.record.status || statusOn(parent, presenceDate) === 'active',
  ]);
}

/** Links planned animals to their dams and sires, whether those are saved or anywhere in the file. */
export class ParentLinker {
  private readonly plannedByAnimal: Map<Animal, PlannedAnimal>;
  private readonly linkedParents = new Set<Animal>();

  constructor(
    private readonly lookup: AnimalLookup,
    plannedAnimals: readonly PlannedAnimal[],
  ) {
    this.plannedByAnimal = new Map(plannedAnimals.map((planned) => [planned.animal, planned]));
  }

  /** A parent that cannot be linked does not block `child`: its name is appended to the notes. */
  linkParents(child: PlannedAnimal): void {
    const { row, fields } = child;
    for (const role of PARENT_ROLES) {
      const name = row[role.nameField];
      if (!name) continue;
      const { parent, problem } = this.findParent(child, role, name);
      if (parent) {
        this.setParent(child, role, parent);
      } else {
        row.warnings.push(`${role.label} ${truncateCell(name)} goes into the notes, unlinked. ${problem}`);
        fields.notes = `${fields.notes ?? ''}\n${role.label}: ${name}`.trim().slice(0, LIMITS.notesLength);
      }
    }
  }

  private findCandidates(key: string | undefined, name: string): readonly Animal[] {
    const { lookup } = this;
    const keyMatch = lookup.ranch.animal(key);
    if (keyMatch) return [keyMatch];
    const tagMatches = lookup.findByTag(name);
    if (tagMatches.length > 0) return tagMatches;
    const idMatches = lookup.findByExternalId(name);
    return idMatches.length > 0 ? idMatches : lookup.findByName(name);
  }

  private findParent(
    { row, animal }: PlannedAnimal,
    role: ParentRole,
    name: string,
  ): { parent?: Animal; problem?: string } {
    const candidates = this.findCandidates(row[role.keyField], name);
    if (candidates.length === 0)
      return { problem: 'It is not in the herd, or among the rows being imported.' };
    if (candidates.length > MAX_CANDIDATES) return { problem: `${candidates.length} animals go by that.` };
    const otherAnimals = candidates.filter((candidate) => candidate !== animal);
    if (otherAnimals.length === 0)
      return { problem: `An animal can’t be its own ${role.label.toLowerCase()}.` };

    const problems = otherAnimals.map((candidate) => this.validateParent(animal, role, candidate));
    const validParents = narrowByDates(
      otherAnimals.filter((_, index) => !problems[index]),
      animal,
      role,
    );
    if (validParents.length > 1) return { problem: `${validParents.length} animals go by that.` };
    return validParents[0] ? { parent: validParents[0] } : { problem: problems[0] };
  }

  private validateParent(child: Animal, role: ParentRole, candidate: Animal): string | undefined {
    const { species, birthDate, birthAccuracy } = child.record;
    const fields = { species, birthDate, birthAccuracy, [role.idField]: candidate.id };
    // The ancestry search is needed only for an animal that already has offspring.
    const childId = this.linkedParents.has(child) ? child.id : undefined;
    if (childId && hasTooManyGenerations(this.lookup.ranch, candidate)) {
      return `Its pedigree has over ${MAX_GENERATIONS} generations. Check what the column is read as.`;
    }
    return parentProblems(this.assumeSex(candidate, role), fields, childId)[role.idField];
  }

  /** Returns a view in which a planned `candidate` of unknown sex has the sex that `role` implies. */
  private assumeSex(candidate: Animal, { sex }: ParentRole): Ranch {
    const { ranch } = this.lookup;
    if (candidate.sex || !this.plannedByAnimal.has(candidate)) return ranch;
    const withSex = { ...candidate, sex, record: { ...candidate.record, sex } };
    return { ...ranch, animal: (id) => (id === candidate.id ? withSex : ranch.animal(id)) };
  }

  private setParent(child: PlannedAnimal, role: ParentRole, parent: Animal): void {
    child.fields[role.idField] = parent.id;
    child.animal.record[role.idField] = parent.id;
    this.linkedParents.add(parent);
    const plannedParent = this.plannedByAnimal.get(parent);
    if (!plannedParent) return;
    plannedParent.fields.sex ??= role.sex;
    parent.record.sex ??= role.sex;
    if (role.idField === 'damId') parent.firstCalvedOn ??= child.fields.birthDate ?? '';
    parent.sex = sexOn(parent);
  }
}
