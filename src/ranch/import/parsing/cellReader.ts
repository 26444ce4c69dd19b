import { groupBy, memoizeByValue, NONE } from '@/src/ranch/core';
import { formatDay, type Day } from '@/src/records/days';

import { quoteCell } from '../cellText';
import type { SheetRow } from '../files/sheet';
import { createChoices, type QuestionCollector } from '../questions';
import type { Column } from './columns';
import type { Conventions } from './conventions';
import type { DateOrder } from './dates';
import { FIELDS, type Field } from './fields';
import type { Table } from './table';
import { inferSpecies, isPlaceholder, normalizeWord, UNSPECIFIED, type Vocabulary } from './vocabulary';
import {
  convertToKg,
  isAmbiguousNumeral,
  parseNumeral,
  parseUnit,
  splitWeight,
  type DecimalMark,
  type WeightUnit,
} from './weights';

/** A column with more unknown values than this is probably mapped to the wrong field. */
const MAX_UNKNOWN_WORDS = 12;

/**
 * Reads typed values from the current row. An invalid cell returns undefined and sets `problem`. An
 * ambiguous cell raises a question, and returns undefined until it is answered.
 */
export class CellReader {
  /** The current row's first problem. */
  problem: string | undefined;
  /** Whether the current row comes from an export. Its text is then literal: a cow may be named None. */
  isExported = false;
  readonly inferSpecies = memoizeByValue(inferSpecies);
  private cells: readonly string[] = NONE;
  private readonly columnsByField: Map<Field | undefined, Column[]>;
  private readonly unknownWordsByField = new Map<Field, Set<string>>();
  private readonly normalizeWord = memoizeByValue(normalizeWord);
  private readonly splitWeight = memoizeByValue(splitWeight);

  constructor(
    readonly table: Table,
    readonly conventions: Conventions,
    readonly questions: QuestionCollector,
  ) {
    this.columnsByField = groupBy(table.columns, ({ field }) => field);
  }

  selectRow({ cells, syntaxError }: SheetRow): void {
    this.cells = cells;
    this.problem = syntaxError;
    this.isExported = !!this.readRawText('key');
  }

  reportProblem(message: string): undefined {
    this.problem ??= message;
  }

  getColumns(field: Field): readonly Column[] {
    return this.columnsByField.get(field) ?? NONE;
  }

  getColumn(field: Field): Column | undefined {
    return this.columnsByField.get(field)?.[0];
  }

  /** Unlike `readText`, returns placeholders too. */
  readRawText(field: Field): string | undefined {
    const column = this.getColumn(field);
    return column && this.cells[column.index];
  }

  readColumnText(column: Column): string | undefined {
    const text = this.cells[column.index];
    return text && (this.isExported || !isPlaceholder(text)) ? text : undefined;
  }

  readText(field: Field): string | undefined {
    const column = this.getColumn(field);
    return column && this.readColumnText(column);
  }

  /** Restores a tag that a spreadsheet stored as a number. */
  readTag(field: Field): string | undefined {
    const column = this.getColumn(field);
    const text = column && this.readColumnText(column);
    if (!text || this.isExported) return text;
    return this.conventions.floatTagColumns.has(column) ? text.replace(/^(\d+)\.0$/, '$1') : text;
  }

  readDay(field: Field, text = this.readText(field)): Day | undefined {
    if (!text) return undefined;
    const { label } = FIELDS[field];
    const candidates = this.conventions.parseDate(text);
    const { dmy, mdy } = candidates;
    if (!dmy && !mdy)
      return this.reportProblem(`${label}: ${quoteCell(text)} is not a date. Write it like 2026-03-14.`);
    if (dmy === mdy) return dmy;
    if (dmy && mdy) {
      const order = this.questions.getAnswer<DateOrder>('dates', () => ({
        message: `Which day is ${text}? Dates like it are read the same way round.`,
        choices: createChoices({ mdy: formatDay(mdy), dmy: formatDay(dmy) }),
        defaultAnswer: this.conventions.dateOrder,
      }));
      return order && candidates[order];
    }
    const chosenOrder = this.questions.answers.dates as DateOrder | undefined;
    if (!chosenOrder || candidates[chosenOrder]) return dmy ?? mdy;
    return this.reportProblem(
      `${label}: ${quoteCell(text)} has its day and month the other way round from what you chose.`,
    );
  }

  readWeightKg(column: Column, text: string): number | undefined {
    const { numeral, unit: cellUnit } = this.splitWeight(text);
    const decimalMark = this.resolveDecimalMark(numeral);
    const value = decimalMark && parseNumeral(numeral, decimalMark);
    if (Number.isNaN(value))
      return this.reportProblem(`${column.title}: ${quoteCell(text)} is not a number.`);
    if (!value) return value;
    const unit = cellUnit ?? this.resolveUnit(column, text);
    return unit && convertToKg(value, unit);
  }

  /** Returns undefined for an unknown word, without raising a question. */
  readKnownWord<Value extends string>(field: Field, { valuesByWord }: Vocabulary<Value>): Value | undefined {
    const value = valuesByWord.get(this.normalizeWord(this.readText(field) ?? ''));
    return value === UNSPECIFIED ? undefined : value;
  }

  /** Raises one question for each distinct unknown word. */
  readWord<Value extends string>(
    field: Field,
    vocabulary: Vocabulary<Value>,
    text = this.readText(field),
  ): Value | undefined {
    const word = text && this.normalizeWord(text);
    if (!word) return undefined;
    const value = vocabulary.valuesByWord.get(word) ?? this.resolveUnknownWord(field, vocabulary, text);
    return value === UNSPECIFIED ? undefined : value;
  }

  private resolveUnknownWord<Value extends string>(
    field: Field,
    { choices }: Vocabulary<Value>,
    text: string,
  ): Value | typeof UNSPECIFIED | undefined {
    const word = this.normalizeWord(text);
    const title = this.getColumn(field)?.title;
    const unknownWords = this.unknownWordsByField.get(field) ?? new Set();
    if (!unknownWords.has(word) && unknownWords.size >= MAX_UNKNOWN_WORDS) {
      return this.reportProblem(
        `${title}: ${quoteCell(text)} is one of many unknown values. Check what the column is read as.`,
      );
    }
    this.unknownWordsByField.set(field, unknownWords.add(word));
    return this.questions.getAnswer(`${field}:${word}`, () => ({
      message: `What does ${quoteCell(text)} under ${title} mean?`,
      choices,
    }));
  }

  private resolveUnit({ title, unit }: Column, text: string): WeightUnit | undefined {
    const unitCell = this.readText('unit');
    if (unitCell)
      return parseUnit(unitCell) ?? this.reportProblem(`The unit ${quoteCell(unitCell)} is not kg or lb.`);
    if (unit) return unit;
    return this.questions.getAnswer<WeightUnit>('unit', () => ({
      message: `Is ${text} under ${title} in pounds or kilograms?`,
      choices: createChoices({ lb: 'Pounds', kg: 'Kilograms' }),
      defaultAnswer: this.table.titleUnit,
    }));
  }

  private resolveDecimalMark(numeral: string): DecimalMark | undefined {
    const { delimiter } = this.table;
    const delimiterMark = delimiter === ';' ? ',' : '.';
    const { decimalMark } = this.conventions;
    if (this.isExported || !isAmbiguousNumeral(numeral)) return decimalMark ?? delimiterMark;
    // A workbook's numbers are formatted with a point, and comma-delimited files have no decimal commas.
    const isPointImplied = !delimiter || (delimiter === ',' && numeral.includes(','));
    return this.questions.getAnswer<DecimalMark>('decimalMark', () => ({
      message: `How much is ${numeral}?`,
      choices: (['.', ','] as const).map((value) => ({
        value,
        label: `About ${Math.round(parseNumeral(numeral, value))}`,
      })),
      defaultAnswer: decimalMark ?? (isPointImplied ? '.' : undefined),
    }));
  }
}
