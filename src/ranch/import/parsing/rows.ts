import { mapInSlices, scaleProgress, type ProgressCallback } from '@/src/ranch/core/slices';
import { isFemale } from '@/src/ranch/herd/animal';
import { cleanExternalId, readEid, ruinedIdProblem } from '@/src/ranch/herd/identity';
import { wholeMonthsBetween, type Day } from '@/src/records/days';
import { ID_PATTERN } from '@/src/records/ids';
import type { Sex, Species } from '@/src/records/schemas/herd';

import { quoteCell } from '../cellText';
import type { SheetRow } from '../files/sheet';
import type { ImportKind, ImportRow } from '../importRow';
import { createChoices, type QuestionCollector } from '../questions';
import { CellReader } from './cellReader';
import { inferConventions } from './conventions';
import { ESTIMATE_PREFIX, parsePartialBirthDate } from './dates';
import type { Field } from './fields';
import { readRowWeights } from './rowWeights';
import type { Table } from './table';
import {
  BOOLEAN_VOCABULARY,
  ORIGIN_VOCABULARY,
  SEX_VOCABULARY,
  SPECIES_VOCABULARY,
  STATUS_VOCABULARY,
} from './vocabulary';

export interface ParsedRows {
  kind: ImportKind;
  rows: ImportRow[];
  /** The only species that the sheet's class words imply. */
  species: Species | undefined;
}

const HERD_SHEET_FIELDS: readonly Field[] = [
  'birthDate',
  'dam',
  'sire',
  'status',
  'birthWeight',
  'weaningWeight',
];
/** A dated sheet with at least this many rows per animal is a weight history, whatever its other columns. */
const MIN_HISTORY_ROWS_PER_ANIMAL = 1.5;
const MAX_HEIFER_AGE_MONTHS = 36;
const EID_LENGTH = 15;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** What a spreadsheet makes of a tag such as 1-26. */
const DATE_LIKE_TAG = new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d|(19|20)\\d\\d-[01]\\d-[0-3]\\d)$`);
/** Text such as "Heifers", "Page 1 of 2" or "Printed: Monday". */
const CAPTION = /^(cows|heifers|bulls|steers|calves|ewes|rams|lambs)$|\s\S+\s|:/i;

function inferKind(reader: CellReader): ImportKind {
  const hasField = (field: Field): boolean => !!reader.getColumn(field);
  const isDated = hasField('date') || hasField('datedWeight');
  const describesAnimals =
    HERD_SHEET_FIELDS.some(hasField) || (!isDated && (hasField('sex') || hasField('breed')));
  if (!describesAnimals) return 'weights';
  if (!isDated || hasField('status')) return 'animals';
  const { index = 0 } =
    reader.getColumn('tag') ?? reader.getColumn('externalId') ?? reader.getColumn('name') ?? {};
  const labels = reader.table.rows.map(({ cells }) => cells[index]).filter(Boolean);
  return labels.length >= new Set(labels).size * MIN_HISTORY_ROWS_PER_ANIMAL ? 'weights' : 'animals';
}

function resolveKind(reader: CellReader): ImportKind {
  if (!reader.getColumn('weight') && !reader.getColumn('datedWeight')) return 'animals';
  const defaultAnswer = inferKind(reader);
  const choices = createChoices({ animals: 'A list of animals', weights: 'Weights' });
  const answer = reader.questions.getAnswer('kind', () => ({
    message: 'What the file holds',
    choices,
    defaultAnswer,
  }));
  return answer ?? defaultAnswer;
}

/** A spreadsheet treats an EID as a number, and may add separators or an exponent, or round it. */
function parseExternalId(reader: CellReader, text: string | undefined): string | undefined {
  if (!text || reader.isExported) return text;
  const eid = readEid(text) ?? readEid(text.replace(/[.,]0{1,2}$|e\+?14$/i, '').replaceAll(',', ''));
  const isRounded = eid?.endsWith('000000000');
  const problem = ruinedIdProblem(isRounded ? Number(eid).toExponential() : (eid ?? text));
  return problem ? reader.reportProblem(problem) : (eid ?? cleanExternalId(text));
}

function readIdentity(reader: CellReader, row: ImportRow): void {
  const tag = reader.readTag('tag');
  const externalId = reader.readText('externalId');
  const isTagAnEid = !!tag && !externalId && !reader.isExported && tag.length >= EID_LENGTH && !!readEid(tag);
  row.tag = isTagAnEid ? undefined : tag;
  row.name = reader.readText('name');
  row.externalId = parseExternalId(reader, isTagAnEid ? tag : externalId);
  row.key = reader.readText('key');

  if (!tag && !row.name && !externalId) reader.reportProblem('It has no tag, name or ID.');
  if (row.key && !ID_PATTERN.test(row.key))
    reader.reportProblem('Its Headgate key has been changed. Clear that cell.');
  if (!tag || reader.isExported) return;
  if (ruinedIdProblem(tag) || DATE_LIKE_TAG.test(tag)) {
    reader.reportProblem(`A spreadsheet turned this tag into ${tag}. Type it again as text.`);
  }
  if (reader.table.columns.length > 1 && CAPTION.test(tag) && row.source.cells.filter(Boolean).length === 1) {
    reader.reportProblem('This looks like a heading or a note, not an animal.');
  }
}

function readBirth(reader: CellReader, row: ImportRow): void {
  const text = reader.readText('birthDate');
  if (!text) return;
  const dateText = text.replace(ESTIMATE_PREFIX, '');
  const { dmy, mdy } = reader.conventions.parseDate(dateText);
  const partialDate = dmy || mdy ? undefined : parsePartialBirthDate(dateText);
  const isFreeText = /[a-z]{2}/i.test(dateText) && !/\d\D+\d/.test(dateText);
  if (partialDate) {
    Object.assign(row, partialDate);
    if (isFreeText && partialDate.birthAccuracy === 'year') row.notes.push(`Born: ${text}`);
  } else if (isFreeText) {
    row.notes.push(`Born: ${text}`);
    row.warnings.push(`The birth date ${quoteCell(text)} is not a date. It goes into the notes.`);
  } else {
    row.birthDate = reader.readDay('birthDate', dateText);
    if (row.birthDate && dateText !== text) row.birthAccuracy = 'estimated';
  }
}

function readStatus(reader: CellReader, row: ImportRow): void {
  const saleDate = reader.readDay('saleDate');
  const deathDate = reader.readDay('deathDate');
  // Read raw, so that "Unknown" raises a question and is not counted as active.
  row.status = reader.readWord('status', STATUS_VOCABULARY, reader.readRawText('status'));
  if (deathDate) row.status ??= 'dead';
  if (saleDate) row.status ??= 'sold';
  if (!row.status || row.status === 'active' || row.status === 'reference') return;
  row.leftOn = (row.status === 'dead' ? deathDate : saleDate) ?? reader.readDay('statusDate');
}

/** CattleMax gives every female the sex "Heifer", and says "Cow" in a class column, if at all. */
function readSex(reader: CellReader, { birthDate, leftOn }: ImportRow, today: Day): Sex | undefined {
  const sex = reader.readWord('sex', SEX_VOCABULARY);
  const classSex = reader.readKnownWord('class', SEX_VOCABULARY);
  if (!sex) return classSex;
  if (classSex && sex !== 'steer' && isFemale({ sex }) === isFemale({ sex: classSex })) return classSex;
  if (sex !== 'heifer' || reader.isExported || !birthDate) return sex;
  if (wholeMonthsBetween(birthDate, leftOn ?? today) <= MAX_HEIFER_AGE_MONTHS) return sex;
  return reader.questions.getAnswer<Sex>('matureHeifers', () => ({
    message: '“Heifers” that are over three years old',
    choices: createChoices({ female: 'Cows', heifer: 'Heifers until they calve' }),
    defaultAnswer: 'female',
  }));
}

function readPossibleSpecies(reader: CellReader): readonly Species[] {
  const species = reader.readWord('species', SPECIES_VOCABULARY);
  if (species) return [species];
  const classSpecies = reader.inferSpecies(reader.readText('class') ?? '');
  return classSpecies.length > 0 ? classSpecies : reader.inferSpecies(reader.readText('sex') ?? '');
}

function readNotes(reader: CellReader): string[] {
  return reader.getColumns('notes').flatMap((column) => {
    const text = reader.readColumnText(column);
    if (!text) return [];
    return column.isAutoMatched ? text : `${column.title}: ${text}`;
  });
}

function parseRow(reader: CellReader, source: SheetRow, kind: ImportKind, today: Day): ImportRow {
  reader.selectRow(source);
  const row: ImportRow = { source, notes: readNotes(reader), possibleSpecies: [], weights: [], warnings: [] };
  readIdentity(reader, row);
  // The other cells of a rejected row would raise questions that no answer can help.
  if (reader.problem) return { ...row, problem: reader.problem };

  readBirth(reader, row);
  readStatus(reader, row);
  row.sex = readSex(reader, row, today);
  row.possibleSpecies = readPossibleSpecies(reader);
  row.origin = reader.readWord('origin', ORIGIN_VOCABULARY);
  row.arrivalDate = reader.readDay('arrivalDate');
  row.weanedOn = reader.readDay('weaningDate');
  row.castratedOn = reader.readDay('castrationDate');
  row.toCull = reader.readWord('toCull', BOOLEAN_VOCABULARY) === 'yes';
  row.dam = reader.readTag('dam');
  row.sire = reader.readTag('sire');
  for (const field of ['breed', 'color', 'group', 'damKey', 'sireKey'] as const)
    row[field] = reader.readText(field);
  readRowWeights(reader, row, kind);
  row.problem = reader.problem;
  return row;
}

export async function parseRows(
  table: Table,
  today: Day,
  questions: QuestionCollector,
  onProgress: ProgressCallback,
): Promise<ParsedRows> {
  const conventions = await inferConventions(table, scaleProgress(onProgress, 0, 0.2));
  const reader = new CellReader(table, conventions, questions);
  const kind = resolveKind(reader);
  const onRowProgress = scaleProgress(onProgress, 0.2, 1);
  const rows = await mapInSlices(
    table.rows,
    (source) => parseRow(reader, source, kind, today),
    (rowCount) => onRowProgress(rowCount / table.rows.length),
  );
  return { kind, rows, species: conventions.species };
}
