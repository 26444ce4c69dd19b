import { checkWrite, create, type Ranch, type Write } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { createAnimalDrafter, type AnimalDrafter } from '@/src/ranch/herd/newAnimals';
import { usualSpecies } from '@/src/ranch/herd/usual';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { Species } from '@/src/records/schemas/herd';
import { fold } from '@/src/records/text';

import type { ImportRow } from '../importRow';
import { SPECIES_VOCABULARY } from '../parsing/vocabulary';
import { createChoices, type QuestionCollector } from '../questions';
import { planHistory } from './animalHistory';
import { MAX_CANDIDATES, type AnimalLookup } from './animalLookup';
import { createPlannedRecord } from './plannedRecord';
import { formatFirstProblem } from './problemText';

export interface PlannedAnimal {
  row: ImportRow;
  animal: Animal;
  /** `ParentLinker` adds the parents after every row is planned. */
  fields: Fields<'animals'>;
  eventWrites: Write[];
}

/** Plans the animals that are not on record, with their groups and dated events. */
export class AnimalPlanner {
  readonly plannedAnimals: PlannedAnimal[] = [];
  readonly groupWrites: Write[] = [];
  private readonly groupIdsByName: Map<string, Id>;
  private readonly draftAnimal: AnimalDrafter;
  private readonly ranch: Ranch;

  constructor(
    private readonly lookup: AnimalLookup,
    private readonly questions: QuestionCollector,
    private readonly batchId: Id,
    private readonly fileSpecies: Species | undefined,
  ) {
    this.ranch = lookup.ranch;
    this.draftAnimal = createAnimalDrafter(this.ranch);
    this.groupIdsByName = new Map(this.ranch.all('groups').map(({ name, id }) => [fold(name), id]));
  }

  /** `validateRow` runs before the animal reserves its tag, which a later valid row may need. */
  addAnimal(
    row: ImportRow,
    validateRow: (animal: Animal) => string | undefined,
  ): { animal?: Animal; problem?: string } {
    const { ranch, batchId } = this;
    const id = row.key ?? ranch.newId();
    const groupWrite = this.createGroupIfNew(row.group);
    const groupId = groupWrite?.id ?? this.groupIdsByName.get(fold(row.group ?? ''));
    const fields = this.buildFields(row, groupId);
    const write = create('animals', id, fields);
    const fieldProblem =
      this.validateIdentity(row) ??
      formatFirstProblem(checkWrite(ranch, write)) ??
      (groupWrite && formatFirstProblem(checkWrite(ranch, groupWrite), 'group'));
    if (fieldProblem) return { problem: fieldProblem };

    const history = planHistory(ranch, row, createPlannedRecord<'animals'>(write), batchId);
    const { animal } = history;
    const rowProblem = history.problem ?? validateRow(animal);
    if (rowProblem) return { problem: rowProblem };

    // Validated with its final status, because an animal that has left reserves no tag.
    const status = animal.status === 'active' ? undefined : animal.status;
    const draft = this.draftAnimal({ ...fields, status }, { id });
    const herdProblem = formatFirstProblem(draft.problems);
    if (herdProblem) return { problem: herdProblem };

    if (groupWrite) {
      this.groupIdsByName.set(fold(groupWrite.fields.name), groupWrite.id);
      this.groupWrites.push(groupWrite);
    }
    const birthWrites = draft.writes.filter(({ kind }) => kind === 'events');
    this.lookup.addPlannedAnimal(animal);
    this.plannedAnimals.push({
      row,
      animal,
      fields: write.fields,
      eventWrites: [...birthWrites, ...history.writes],
    });
    return { animal };
  }

  private validateIdentity({ key, tag, externalId, name }: ImportRow): string | undefined {
    const { lookup } = this;
    if (key)
      return this.ranch.animal(key) && 'Its Headgate key is listed twice. For a new animal, clear that cell.';
    const matchCount =
      tag || externalId
        ? Math.max(lookup.findByTag(tag).length, lookup.findByExternalId(externalId).length)
        : lookup.findByName(name).length;
    return matchCount < MAX_CANDIDATES
      ? undefined
      : 'Too many animals go by this. Check what the columns are read as.';
  }

  private createGroupIfNew(name: string | undefined): ReturnType<typeof create<'groups'>> | undefined {
    if (!name || this.groupIdsByName.has(fold(name))) return undefined;
    return create('groups', this.ranch.newId(), { name, batchId: this.batchId });
  }

  private buildFields(row: ImportRow, groupId: Id | undefined): Fields<'animals'> {
    const { tag, name, externalId, sex, breed, color, birthDate, birthAccuracy, status } = row;
    const origin = this.resolveOrigin(row);
    return {
      tag,
      name,
      externalId,
      species: this.resolveSpecies(row),
      // Sex and status are starting values wherever a dated event changes them.
      sex: sex === 'steer' && row.castratedOn ? 'male' : sex,
      status: status === 'active' || row.leftOn ? undefined : status,
      breed,
      color,
      birthDate,
      birthAccuracy,
      origin,
      arrivalDate: origin === 'purchased' ? row.arrivalDate : undefined,
      groupId,
      notes: row.notes.join('\n'),
      batchId: this.batchId,
    };
  }

  private resolveSpecies({ possibleSpecies }: ImportRow): Species {
    const [firstSpecies] = possibleSpecies;
    if (firstSpecies && possibleSpecies.length === 1) return firstSpecies;
    const defaultSpecies = this.questions.getAnswer('species', () => ({
      message: 'Species, where the file doesn’t say',
      choices: SPECIES_VOCABULARY.choices,
      defaultAnswer: this.fileSpecies ?? firstSpecies ?? usualSpecies(this.ranch),
    })) as Species;
    return !firstSpecies || possibleSpecies.includes(defaultSpecies) ? defaultSpecies : firstSpecies;
  }

  /** `purchased` without an arrival date is opening stock. */
  private resolveOrigin({
    origin,
    arrivalDate,
    birthDate,
    dam,
    weights,
    status,
  }: ImportRow): Fields<'animals'>['origin'] {
    if (origin) return origin;
    if (arrivalDate || !birthDate || status === 'reference') return 'purchased';
    const answer = this.questions.getAnswer<'calves' | 'all' | 'none'>('ranchBorn', () => ({
      message: 'Born on this ranch (the rest are opening stock)',
      choices: createChoices({ calves: 'With a dam or birth weight', all: 'All', none: 'None' }),
      defaultAnswer: 'calves',
    }));
    const hasBirthRecord = !!dam || weights.some(({ occasion }) => occasion === 'birth');
    return answer === 'all' || (answer === 'calves' && hasBirthRecord) ? 'born' : 'purchased';
  }
}
