import type { Cell, CsvColumn } from '../reports/csv';

export interface ExportColumn<Item> extends CsvColumn {
  getCell(item: Item): Cell;
}

/** The content of one CSV file. Rows are built on demand, so that they are never all in memory. */
export interface ExportTable {
  /** The file name without its extension. */
  name: string;
  columns: readonly CsvColumn[];
  rowCount: number;
  getRow(index: number): Cell[];
}

export function createTable<Item>(
  name: string,
  columns: readonly ExportColumn<Item>[],
  items: readonly Item[],
): ExportTable {
  return {
    name,
    columns,
    rowCount: items.length,
    getRow: (index) => columns.map((column) => column.getCell(items[index] as Item)),
  };
}
