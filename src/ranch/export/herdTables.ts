import type { Saved } from '@/src/records/documents';
import type { Measure } from '@/src/records/measures';
import { roundTo } from '@/src/records/numbers';
import { capitalized } from '@/src/records/text';

import { memberName, type Ranch } from '../core';
import { splitIntoChunks } from '../core/chunks';
import { forEachInSlices, type ProgressCallback } from '../core/slices';
import { leftOn, type Animal } from '../herd/animal';
import type { Birth } from '../herd/checks';
import { groupName } from '../herd/groups';
import { callName, classWord, ORIGIN_LABELS, SPECIES_WORDS, STATUS_WORDS } from '../herd/words';
import { IMPORT_LIMITS } from '../import/files/sheet';
import { FIELDS, type Field } from '../import/parsing/fields';
import { createTable, type ExportColumn, type ExportTable } from './exportTable';

interface AnimalWeight {
  animal: Animal;
  weight: Saved<'weights'>;
}

/** Titles the column with the importer's own label for `field`, so that it is matched on import. */
function createColumn<Item>(field: Field, getCell: ExportColumn<Item>['getCell']): ExportColumn<Item> {
  return { title: FIELDS[field].label, isDay: FIELDS[field].valueType === 'date', getCell };
}

/** Splits a table so that each file is within the importer's row limit: weights, weights-2, and so on. */
function createImportableTables<Item>(
  name: string,
  columns: ExportColumn<Item>[],
  items: readonly Item[],
): ExportTable[] {
  const [firstPart = [], ...otherParts] = splitIntoChunks(items, IMPORT_LIMITS.rows);
  return [
    createTable(name, columns, firstPart),
    ...otherParts.map((part, index) => createTable(`${name}-${index + 2}`, columns, part)),
  ];
}

function formatBirthDate({ birthDate, birthAccuracy }: Birth): string | undefined {
  if (!birthDate || !birthAccuracy) return birthDate;
  return birthAccuracy === 'year' ? birthDate.slice(0, 4) : `about ${birthDate}`;
}

function listFormerIdentifiers({ tagShifts, externalIdShifts }: Animal): string {
  return [...tagShifts, ...externalIdShifts].flatMap(({ from }) => from ?? []).join(', ');
}

export function createAnimalTables(ranch: Ranch): ExportTable[] {
  const getName = (animal: Animal | undefined): string | undefined => animal && callName(animal);
  const columns: ExportColumn<Animal>[] = [
    createColumn('tag', ({ tag }) => tag),
    createColumn('name', ({ name }) => name),
    createColumn('externalId', ({ externalId }) => externalId),
    createColumn('species', ({ species }) => SPECIES_WORDS[species].species),
    createColumn('sex', (animal) => animal.sex && classWord(animal)),
    createColumn('breed', ({ record }) => record.breed),
    createColumn('color', ({ record }) => record.color),
    createColumn('birthDate', ({ record }) => formatBirthDate(record)),
    createColumn('dam', ({ record }) => getName(ranch.animal(record.damId))),
    createColumn('sire', ({ record }) => getName(ranch.animal(record.sireId))),
    createColumn('group', ({ groupId }) => groupName(ranch, groupId)),
    createColumn('origin', ({ record }) => ORIGIN_LABELS[record.origin]),
    createColumn('arrivalDate', ({ record }) => record.arrivalDate),
    createColumn('status', ({ status }) => STATUS_WORDS[status]),
    createColumn('statusDate', leftOn),
    createColumn('toCull', ({ toCull }) => (toCull ? 'Yes' : undefined)),
    createColumn('weaningDate', ({ weanedOn }) => weanedOn),
    createColumn('castrationDate', ({ castratedOn }) => castratedOn),
    createColumn('notes', ({ record }) => record.notes),
    { title: 'Former tags and IDs', getCell: listFormerIdentifiers },
    { title: 'First group', getCell: ({ groupShifts }) => groupName(ranch, groupShifts[0]?.from) },
    createColumn('key', ({ id }) => id),
    createColumn('damKey', ({ record }) => ranch.animal(record.damId)?.id),
    createColumn('sireKey', ({ record }) => ranch.animal(record.sireId)?.id),
  ];
  return createImportableTables('animals', columns, ranch.animals());
}

/** Returns the weight as it was typed if that converts back to `weightKg`, or else at full precision. */
function convertWeight(measure: Measure, weightKg: number): number {
  const exact = measure.toShown(weightKg);
  const rounded = roundTo(exact, 3);
  return measure.toStored(rounded) === weightKg ? rounded : exact;
}

export async function createWeightTables(ranch: Ranch, onProgress: ProgressCallback): Promise<ExportTable[]> {
  const measure = ranch.measures.weight;
  const columns: ExportColumn<AnimalWeight>[] = [
    createColumn('tag', ({ animal }) => animal.tag),
    createColumn('name', ({ animal }) => animal.name),
    createColumn('externalId', ({ animal }) => animal.externalId),
    createColumn('date', ({ weight }) => weight.date),
    {
      title: `${FIELDS.weight.label} (${measure.unit})`,
      decimals: [8],
      getCell: ({ weight }) => convertWeight(measure, weight.weightKg),
    },
    createColumn('method', ({ weight }) => capitalized(weight.method)),
    createColumn('occasion', ({ weight }) => weight.occasion && capitalized(weight.occasion)),
    { title: 'Logged by', getCell: ({ weight }) => memberName(ranch, weight.createdBy) },
    createColumn('key', ({ animal }) => animal.id),
  ];
  const items: AnimalWeight[] = [];
  await forEachInSlices(ranch.animals(), onProgress, (animal) => {
    for (const weight of ranch.weights(animal)) items.push({ animal, weight });
  });
  return createImportableTables('weights', columns, items);
}
