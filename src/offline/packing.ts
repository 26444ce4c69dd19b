import type { StoredDocument } from '@/src/records/documents';

import type { Filed } from './server';

/**
 * Records at a third of their size as plain JSON. Each is a run of `cells`: the place of its shape,
 * then the place in `values` of each of that shape's fields.
 */
export interface Packed {
  shapes: [kind: string, fields: Record<string, null>][];
  values: unknown[];
  cells: number[];
}

/** JSON spends at most six bytes on a character, so two packs in one value stay under 1 MB. */
const MOST_CHARACTERS = 70_000;

interface Shape {
  place?: number;
  longer: Map<string, Shape>;
}

function extend(shape: Shape, field: string): Shape {
  let longer = shape.longer.get(field);
  if (!longer) shape.longer.set(field, (longer = { longer: new Map() }));
  return longer;
}

/** Packs the records from `start` on that fit in one stored value. `end` is the first one left out. */
export function pack(
  records: readonly Filed[],
  start: number,
  most: number,
): { packed: Packed; end: number } {
  const packed: Packed = { shapes: [], values: [], cells: [] };
  const { shapes, values, cells } = packed;
  const root: Shape = { longer: new Map() };
  const places = new Map<unknown, number>();
  let characters = 0;
  let end = start;
  for (; end < records.length && end - start < most && characters < MOST_CHARACTERS; end++) {
    const { kind, document } = records[end] as Filed;
    const fields = Object.keys(document);
    const shape = fields.reduce(extend, extend(root, kind));
    shape.place ??= shapes.push([kind, Object.fromEntries(fields.map((field) => [field, null]))]) - 1;
    cells.push(shape.place);
    for (const field of fields) {
      const value = document[field];
      let place = places.get(value);
      if (place === undefined) {
        places.set(value, (place = values.push(value) - 1));
        characters += lengthOf(value);
      }
      cells.push(place);
    }
    characters += fields.length;
  }
  return { packed, end };
}

function lengthOf(value: unknown): number {
  if (typeof value === 'string') return value.length + 1;
  return typeof value === 'object' ? JSON.stringify(value).length : 4;
}

/** Throws on anything that `pack` can't have made. */
export function unpack({ shapes, values, cells }: Packed): Filed[] {
  const known = shapes.map(([kind, blank]) => ({ kind, blank, fields: Object.keys(blank) }));
  const records: Filed[] = [];
  for (let cell = 0; cell < cells.length;) {
    const shape = known[cells[cell++] as number];
    if (!shape) throw new Error('A stored record has no shape.');
    // Copying a blank gives every record of a shape the same compact layout in memory.
    const document = { ...shape.blank } as unknown as StoredDocument;
    const { fields } = shape;
    // Runs for every stored field at launch. Without a JIT, `for…of` is slower than an index.
    for (let fieldIndex = 0; fieldIndex < fields.length; fieldIndex++) {
      const value = values[cells[cell++] as number];
      if (value === undefined) throw new Error('A stored record lacks a value.');
      document[fields[fieldIndex] as string] = value;
    }
    if (typeof document.id !== 'string') throw new Error('A stored record has no id.');
    records.push({ kind: shape.kind, document });
  }
  return records;
}
