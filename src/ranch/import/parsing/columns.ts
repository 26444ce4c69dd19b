import { formatNameList, truncateCell } from '../cellText';
import type { SheetRow } from '../files/sheet';
import { createChoices, type Answers, type QuestionCollector } from '../questions';
import { FIELDS, type Field } from './fields';
import { extractHeaderDate, findUnit, matchHeaders } from './headers';
import type { WeightUnit } from './weights';

export interface Column {
  index: number;
  title: string;
  /** Undefined when the column is ignored. */
  field: Field | undefined;
  /** Whether the header, not the user, determined `field`. */
  isAutoMatched: boolean;
  unit: WeightUnit | undefined;
  /** The date in a header such as "Wt 4/15/26". */
  headerDate: string | undefined;
  samples: string[];
}

export const IGNORED = 'ignored';
export type ColumnChoice = Field | typeof IGNORED;

const SAMPLE_COUNT = 3;

const getAnswerId = (columnIndex: number): string => `column:${columnIndex}`;

/** Returns `answers` with the column at `index` mapped to `choice`. A column that had that field is ignored. */
export function assignColumn(
  answers: Answers,
  columns: readonly Column[],
  index: number,
  choice: ColumnChoice,
): Answers {
  const previous = columns.find(({ field }) => field === choice && !FIELDS[field].isRepeatable);
  return {
    ...answers,
    ...(previous && { [getAnswerId(previous.index)]: IGNORED }),
    [getAnswerId(index)]: choice,
  };
}

interface ColumnSources {
  /** Empty when the sheet has no header row. Its first column is then the tag. */
  headers: readonly string[];
  unitCells: readonly string[];
  columnCount: number;
  answers: Answers;
}

export function createColumns({ headers, unitCells, columnCount, answers }: ColumnSources): Column[] {
  const matchedFields = headers.length > 0 ? matchHeaders(headers) : (['tag'] as const);
  return Array.from({ length: columnCount }, (_, index) => {
    const header = headers[index] ?? '';
    const choice =
      (answers[getAnswerId(index)] as ColumnChoice | undefined) ?? matchedFields[index] ?? IGNORED;
    return {
      index,
      title: truncateCell(header) || `Column ${index + 1}`,
      field: choice === IGNORED ? undefined : choice,
      isAutoMatched: choice === matchedFields[index],
      unit: findUnit(header, unitCells[index] ?? ''),
      headerDate: extractHeaderDate(header),
      samples: [],
    };
  });
}

export function collectSamples(columns: readonly Column[], { cells }: SheetRow): void {
  for (const { index, samples } of columns) {
    const cell = cells[index];
    if (cell && samples.length < SAMPLE_COUNT && !samples.includes(cell)) samples.push(cell);
  }
}

/** Offers to keep, as notes, the columns that neither a header nor the user has mapped. */
export function mapUnmatchedToNotes(columns: Column[], questions: QuestionCollector): Column[] {
  const unmatched = columns.filter(({ field, index }) => !field && !questions.answers[getAnswerId(index)]);
  if (unmatched.length === 0) return columns;
  const answer = questions.getAnswer<'ignore' | 'notes'>('unmatchedColumns', () => ({
    message: `Columns with no match: ${formatNameList(unmatched.map(({ title }) => title))}`,
    choices: createChoices({ ignore: 'Leave out', notes: 'Put in the notes' }),
    defaultAnswer: 'ignore',
  }));
  if (answer !== 'notes') return columns;
  return columns.map((column) => (unmatched.includes(column) ? { ...column, field: 'notes' } : column));
}
