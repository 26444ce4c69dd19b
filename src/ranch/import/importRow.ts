import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import type { Species, Status } from '@/src/records/schemas/herd';

import type { Animal } from '../herd/animal';
import type { Birth } from '../herd/checks';
import type { SheetRow } from './files/sheet';

/** An `animals` sheet has one row per animal. A `weights` sheet can have many. */
export type ImportKind = 'animals' | 'weights';

/** `date` and `weightKg` are undefined only while a question is unanswered, or the row has a problem. */
export interface RowWeight extends Pick<Fields<'weights'>, 'method' | 'occasion'> {
  date: Day | undefined;
  weightKg: number | undefined;
}

type AnimalFieldName = 'tag' | 'name' | 'externalId' | 'sex' | 'breed' | 'color' | 'origin' | 'arrivalDate';

/** One data row. Parsing fills in its values, then planning sets either `problem` or `result`. */
export interface ImportRow extends Birth, Partial<Pick<Fields<'animals'>, AnimalFieldName>> {
  source: SheetRow;
  /** The animal's id in the ranch that exported it. */
  key?: Id;
  /** The species that the row's words allow. Empty when they allow any. */
  possibleSpecies: readonly Species[];
  status?: Status;
  leftOn?: Day;
  weanedOn?: Day;
  castratedOn?: Day;
  toCull?: boolean;
  group?: string;
  dam?: string;
  damKey?: Id;
  sire?: string;
  sireKey?: Id;
  notes: string[];
  weights: RowWeight[];

  /** Why the row is not imported. */
  problem?: string;
  /** Findings that do not block the row. */
  warnings: string[];
  result?: { animal: Animal; isNewAnimal: boolean; newWeightCount: number };
}

export function getRowLabel({ tag, name, externalId }: ImportRow): string {
  return tag ?? name ?? externalId ?? '';
}
