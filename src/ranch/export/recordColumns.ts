import { dayOf } from '@/src/records/days';
import type { Stamp, StoredDocument } from '@/src/records/documents';
import { formatIdentifier, getFieldLabel, getFieldMeasure, isDayField } from '@/src/records/fieldMetadata';
import type { Id } from '@/src/records/ids';
import { SCHEMAS, type Fields, type Kind } from '@/src/records/kinds';
import type { Point } from '@/src/records/schemas/land';

import { memberName, type Ranch } from '../core';
import { ROUTE_WORDS } from '../health/doses';
import { callName } from '../herd/words';
import { BASIS_WORDS } from '../money/words';
import type { Cell, CsvColumn } from '../reports/csv';
import type { ExportColumn } from './exportTable';

/** Formats one schema field. `formatValue` is called only with a defined value of that field's type. */
interface FieldFormat extends Pick<CsvColumn, 'decimals'> {
  unit?: string;
  formatValue(value: never): Cell;
}

const OMITTED_FIELDS = ['batchId', 'productId', 'storageKey'];
const LEADING_FIELDS = ['date', 'animalId', 'name'];
const ENUM_FIELDS = ['use', 'result', 'calfSex', 'status', 'kind', 'category'];

/** Overrides `getFieldLabel`, by `kind.field` or by `field`. */
const TITLES: Record<string, string> = {
  animalIds: 'Animals',
  tag: 'New tag',
  externalId: 'New ID',
  heldIds: 'Sold while on hold',
  intoId: 'Merged into',
  dueDate: 'Follow-up date',
  completes: 'Completes record',
  amends: 'Amends record',
  transactionId: 'Sale or purchase record',
  doseCount: 'Dose count',
  repeatDays: 'Repeat days',
  counterparty: 'Buyer or seller',
  polygon: 'Boundary (latitude longitude)',
  takenAt: 'Date taken',
  'equipment.meter': 'Starting meter',
  'schedules.lastDoneDate': 'Starting date',
  'schedules.lastDoneMeter': 'Starting meter',
};

function formatPrimitive(value: string | number | boolean): Cell {
  if (typeof value !== 'boolean') return value;
  return value ? 'Yes' : 'No';
}

const joinDefined = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');

/** Undefined for a field that has no measure. */
function createQuantityFormat(
  { measures, settings }: Ranch,
  kind: Kind,
  field: string,
): FieldFormat | undefined {
  // A field activity's amount is a quantity of product.
  const isMoneyAmount = field === 'amount' && kind !== 'fieldActivities';
  const measure = isMoneyAmount ? measures.money : getFieldMeasure(measures, field);
  if (measure === measures.money || measure === measures.unitPrice) {
    const { digits, toShown } = measures.money;
    return { unit: settings.currency, decimals: [digits + 3, digits], formatValue: toShown };
  }
  return measure && { unit: measure.unit, decimals: [3], formatValue: measure.toShown };
}

function createTextFormatters(ranch: Ranch, kind: Kind): Record<string, FieldFormat['formatValue']> {
  const getAnimalName = (id: Id): string | undefined => {
    const animal = ranch.animal(id);
    return animal && callName(animal);
  };
  // A merge names its two records, which `ranch.animal` would resolve to the same animal.
  const getRecordName = (id: Id): string | undefined => {
    const record = ranch.get('animals', id);
    return joinDefined(record?.tag, record?.name, record?.externalId);
  };
  const listAnimalNames = (ids: Id[]): string => ids.flatMap((id) => getAnimalName(id) ?? []).join(', ');
  return {
    ...Object.fromEntries(ENUM_FIELDS.map((field) => [field, formatIdentifier])),
    type: kind === 'equipment' ? formatPrimitive : formatIdentifier,
    route: (route: keyof typeof ROUTE_WORDS) => ROUTE_WORDS[route],
    priceBasis: (basis: keyof typeof BASIS_WORDS) => BASIS_WORDS[basis],
    animalId: kind === 'merges' ? getRecordName : getAnimalName,
    intoId: getRecordName,
    sireId: getAnimalName,
    fosterDamId: getAnimalName,
    animalIds: listAnimalNames,
    heldIds: listAnimalNames,
    groupId: (id: Id) => ranch.get('groups', id)?.name,
    fieldId: (id: Id) => ranch.get('fields', id)?.name,
    equipmentId: (id: Id) => ranch.get('equipment', id)?.name,
    workingId: (id: Id) => ranch.get('workings', id)?.name,
    scheduleId: (id: Id) => ranch.get('schedules', id)?.task,
    takenAt: dayOf,
    polygon: (points: Point[]) => points.map(({ lat, lng }) => `(${lat} ${lng})`).join('; '),
    products: (products: Fields<'workings'>['products']) =>
      products
        .map(({ productId, lot }) => joinDefined(ranch.get('products', productId)?.name, lot && `lot ${lot}`))
        .join('; '),
    tasks: (tasks: Fields<'workings'>['tasks']) =>
      tasks
        .map(({ type, subject, site, method }) => joinDefined(formatIdentifier(type), subject, site, method))
        .join('; '),
  };
}

const getFieldValue = (record: Stamp, field: string): unknown => (record as StoredDocument)[field];

/** Tags are reused, so a record also carries the keys of its animals, as animals.csv lists them. */
function createAnimalKeyColumns(ranch: Ranch, fields: readonly string[]): ExportColumn<Stamp>[] {
  const field = fields.find((name) => name === 'animalId' || name === 'animalIds');
  if (!field) return [];
  const getCell = (record: Stamp): string => {
    const ids = [getFieldValue(record, field) ?? []].flat() as Id[];
    return ids.map((id) => ranch.animal(id)?.id ?? id).join(' ');
  };
  return [{ title: 'Headgate key', getCell }];
}

/** Derives the columns from the kind's schema, so that a field added later is exported too. */
export function createRecordColumns(ranch: Ranch, kind: Kind): ExportColumn<Stamp>[] {
  const schemaFields = Object.keys(SCHEMAS[kind].shape).filter((field) => !OMITTED_FIELDS.includes(field));
  const fields = [
    ...new Set([...LEADING_FIELDS.filter((field) => schemaFields.includes(field)), ...schemaFields]),
  ];
  const textFormatters = createTextFormatters(ranch, kind);

  const fieldColumns = fields.map((field): ExportColumn<Stamp> => {
    const { unit, decimals, formatValue } = createQuantityFormat(ranch, kind, field) ?? {
      formatValue: textFormatters[field] ?? formatPrimitive,
    };
    const title = TITLES[`${kind}.${field}`] ?? TITLES[field] ?? getFieldLabel(field);
    return {
      title: unit ? `${title} (${unit})` : title,
      isDay: isDayField(field) || field === 'takenAt',
      decimals,
      getCell(record) {
        const value = getFieldValue(record, field);
        return value === undefined ? undefined : formatValue(value as never);
      },
    };
  });
  return [
    ...fieldColumns,
    { title: 'Logged by', getCell: ({ createdBy }) => memberName(ranch, createdBy) },
    ...createAnimalKeyColumns(ranch, fields),
    { title: 'Record', getCell: ({ id }) => id },
  ];
}
