import { memoizeByValue } from '@/src/ranch/core';
import { forEachInSlices, scaleProgress, type ProgressCallback } from '@/src/ranch/core/slices';
import type { Species } from '@/src/records/schemas/herd';

import type { Column } from './columns';
import { ESTIMATE_PREFIX, parseDate, type DateCandidates, type DateOrder } from './dates';
import { FIELDS, TAG_FIELDS } from './fields';
import type { Table } from './table';
import { inferSpecies } from './vocabulary';
import { inferDecimalMark, splitWeight, type DecimalMark } from './weights';

/** Formats inferred from the whole table. Each is undefined unless the evidence is unanimous. */
export interface Conventions {
  dateOrder: DateOrder | undefined;
  decimalMark: DecimalMark | undefined;
  species: Species | undefined;
  /** Tag columns in which a program wrote every integer as a float: 41.0 for 41. */
  floatTagColumns: ReadonlySet<Column>;
  /** `parseDate`, with the table's dates already cached. */
  parseDate(text: string): DateCandidates;
}

function getUnanimousValue<Value>(values: Iterable<Value | undefined>): Value | undefined {
  const [first, second] = [...values].filter((value) => value !== undefined);
  return second === undefined ? first : undefined;
}

function inferDateOrder({ dmy, mdy }: DateCandidates): DateOrder | undefined {
  if (dmy && !mdy) return 'dmy';
  return mdy && !dmy ? 'mdy' : undefined;
}

/** Reads a format hint such as "DOB (dd/mm/yyyy)". */
function findDateOrderHint(title: string): DateOrder | undefined {
  if (/yy.mm/i.test(title)) return undefined;
  if (/dd.mm/i.test(title)) return 'dmy';
  return /mm.dd/i.test(title) ? 'mdy' : undefined;
}

export async function inferConventions(
  { columns, rows }: Table,
  onProgress: ProgressCallback,
): Promise<Conventions> {
  const parseCachedDate = memoizeByValue(parseDate);
  const dateOrders = new Set<DateOrder | undefined>();
  const decimalMarks = new Set<DecimalMark | undefined>();
  const species = new Set<Species | undefined>();
  const floatTagColumns = new Set(columns.filter(({ field }) => field && TAG_FIELDS.includes(field)));

  function createInspector(column: Column): ((text: string) => void) | undefined {
    const valueType = column.field && FIELDS[column.field].valueType;
    if (valueType === 'weight')
      return (text) => decimalMarks.add(inferDecimalMark(splitWeight(text).numeral));
    if (valueType === 'date') {
      return (text) => dateOrders.add(inferDateOrder(parseCachedDate(text.replace(ESTIMATE_PREFIX, ''))));
    }
    if (column.field === 'sex' || column.field === 'class') {
      return (text) => species.add(getUnanimousValue(inferSpecies(text)));
    }
    if (!floatTagColumns.has(column)) return undefined;
    return (text) => {
      if (/^[1-9]\d*(\.\d*[1-9])?$/.test(text)) floatTagColumns.delete(column);
    };
  }

  for (const [index, column] of columns.entries()) {
    const inspectCell = createInspector(column);
    if (!inspectCell) continue;
    dateOrders.add(findDateOrderHint(column.title));
    if (column.headerDate) dateOrders.add(inferDateOrder(parseCachedDate(column.headerDate)));
    const inspectOnce = memoizeByValue(inspectCell);
    const onColumnProgress = scaleProgress(onProgress, index / columns.length, (index + 1) / columns.length);
    await forEachInSlices(rows, onColumnProgress, ({ cells, syntaxError }) => {
      if (!syntaxError) inspectOnce(cells[column.index] ?? '');
    });
  }
  return {
    dateOrder: getUnanimousValue(dateOrders),
    decimalMark: getUnanimousValue(decimalMarks),
    species: getUnanimousValue(species),
    floatTagColumns,
    parseDate: parseCachedDate,
  };
}
