import type { Day } from '@/src/records/days';

import type { ImportKind, ImportRow, RowWeight } from '../importRow';
import { createChoices } from '../questions';
import type { CellReader } from './cellReader';
import type { Column } from './columns';
import type { Field } from './fields';
import { METHOD_VOCABULARY, OCCASION_VOCABULARY } from './vocabulary';

interface WeightField {
  field: Field;
  dateField?: Field;
  occasion?: RowWeight['occasion'];
}

const WEIGHT_FIELDS: readonly WeightField[] = [
  { field: 'birthWeight', occasion: 'birth' },
  { field: 'weaningWeight', dateField: 'weaningDate', occasion: 'weaning' },
  { field: 'yearlingWeight', dateField: 'yearlingDate' },
  { field: 'datedWeight' },
  { field: 'weight', dateField: 'date' },
];

function isDateMissing(reader: CellReader, row: ImportRow, { dateField, occasion }: WeightField): boolean {
  if (occasion === 'birth') return !row.birthDate || row.birthAccuracy === 'year';
  return !!dateField && !!reader.getColumn(dateField) && !reader.readText(dateField);
}

/** Takes the date from the row, or else from the header, or else from the user. */
function readWeightDate(reader: CellReader, column: Column, dateField: Field | undefined): Day | undefined {
  if (dateField && reader.getColumn(dateField)) return reader.readDay(dateField);
  if (column.headerDate) return reader.readDay('date', column.headerDate);
  return reader.questions.getAnswer(`day:${column.index}`, () => ({
    message: `On what day were the weights under ${column.title} taken?`,
  }));
}

/** A herd sheet spans years, so one date rarely fits a whole column of weaning weights. */
function shouldKeepAsNotes(
  reader: CellReader,
  column: Column,
  { dateField, occasion }: WeightField,
): boolean {
  if (occasion === 'birth' || column.headerDate || (dateField && reader.getColumn(dateField))) return false;
  const answer = reader.questions.getAnswer<'notes' | 'oneDay'>(`undated:${column.index}`, () => ({
    message: `The weights under ${column.title} have no dates`,
    choices: createChoices({ notes: 'Put in the notes', oneDay: 'All taken on one day' }),
    defaultAnswer: 'notes',
  }));
  return answer === 'notes';
}

/** Fills `row.weights`. An optional weight without a date becomes a note, so that it does not block the animal. */
export function readRowWeights(reader: CellReader, row: ImportRow, kind: ImportKind): void {
  for (const weightField of WEIGHT_FIELDS) {
    const { field, dateField, occasion } = weightField;
    const isRequired = kind === 'weights' && field === 'weight';
    for (const column of reader.getColumns(field)) {
      const text = reader.readColumnText(column);
      // Herd programs write 0 for a weight that was never taken.
      if (!text || (!isRequired && /^0+([.,]0+)?$/.test(text))) continue;
      const note = `${column.title}: ${text}`;
      if (kind === 'animals' && shouldKeepAsNotes(reader, column, weightField)) {
        row.notes.push(note);
        continue;
      }
      const weightKg = reader.readWeightKg(column, text);
      if (!isDateMissing(reader, row, weightField)) {
        row.weights.push({
          date: occasion === 'birth' ? row.birthDate : readWeightDate(reader, column, dateField),
          weightKg,
          method: reader.readWord('method', METHOD_VOCABULARY) ?? 'scale',
          occasion: field === 'weight' ? reader.readWord('occasion', OCCASION_VOCABULARY) : occasion,
        });
      } else if (isRequired) {
        reader.reportProblem('The weight has no date.');
      } else {
        row.notes.push(note);
        row.warnings.push(`${note} has no date. It goes into the notes.`);
      }
    }
  }
  if (kind === 'weights' && row.weights.length === 0) reader.reportProblem('It has no weight.');
}
