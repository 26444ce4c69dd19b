import type { Ranch } from '@/src/ranch/core';
import { writeCsv, type Cell } from '@/src/ranch/reports/csv';
import type { StoredDocument } from '@/src/records/documents';
import { KINDS } from '@/src/records/kinds';
import type { NumberStyle } from '@/src/records/numbers';
import { capitalized } from '@/src/records/text';
import type { UnsentSave } from '@/src/store/types';

const REFERENCE = /Ids?$|^completes$/;

/** An id means nothing on paper: this gives the tag or name of what it points to. */
function nameOf(ranch: Ranch, id: string): string | undefined {
  const animal = ranch.animal(id);
  if (animal) return animal.tag ?? animal.name ?? animal.externalId;
  const record = KINDS.map((kind) => ranch.get(kind, id)).find(Boolean);
  return record && 'name' in record ? record.name : undefined;
}

/** "weightKg" becomes "Weight kg", and "animalId" becomes "Animal". */
function titleOf(field: string): string {
  return capitalized(
    field.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`),
  );
}

function cellsOf(ranch: Ranch, label: string, document: StoredDocument): Map<string, Cell> {
  const { id, createdBy, createdAt, updatedAt, deleted, ...content } = document;
  const cells = new Map<string, Cell>([['Entry', label]]);
  for (const [field, value] of Object.entries(content)) {
    if (REFERENCE.test(field)) {
      const names = [value].flat().flatMap((each) => nameOf(ranch, String(each)) ?? []);
      if (names.length > 0) cells.set(titleOf(field), names.join(', '));
    } else {
      const isPlain = typeof value === 'string' || typeof value === 'number';
      cells.set(titleOf(field), isPlain ? value : JSON.stringify(value));
    }
  }
  return cells;
}

/** A row for each record and a column for each field in use, whatever their kinds. */
export function unsentCsv(ranch: Ranch, saves: readonly UnsentSave[], style: NumberStyle): Promise<string> {
  const rows = saves.flatMap(({ label, records }) =>
    records.map(({ document }) => cellsOf(ranch, label, document)),
  );
  const titles = [...new Set(['Entry', 'Date', 'Animal', ...rows.flatMap((row) => [...row.keys()])])];
  return writeCsv(
    titles.map((title) => ({ title, isDay: /date$|expiry$/i.test(title) })),
    rows.map((row) => titles.map((title) => row.get(title))),
    style,
  );
}
