import type { ImportKind, ImportRow } from '@/src/ranch/import/importRow';
import type { ImportPreview } from '@/src/ranch/import/preview';
import type { ImportQuestion } from '@/src/ranch/import/questions';

type TextField =
  'tag' | 'name' | 'externalId' | 'species' | 'sex' | 'status' | 'birthDate' | 'damTag' | 'date';
type RowSummary = Partial<Record<TextField, string>> & { weightKg?: number };

/** The JSON that `npm run import:preview` prints. */
export interface PreviewSummary {
  kind: ImportKind;
  rows: RowSummary[];
  /** `imported` marks a warning, which does not block its row. */
  problems: { line: number; message: string; imported?: true }[];
  /** Unanswered questions only. */
  questions: ImportQuestion[];
}

/** While a question is unanswered there is no planned animal, and only the row's own values are known. */
function summarizeAnimal(row: ImportRow): RowSummary {
  const { tag, name, externalId, birthDate, birthAccuracy, dam } = row;
  const animal = row.result?.animal;
  const isOwnDam = dam === tag && !animal?.record.damId;
  return {
    tag,
    name,
    externalId,
    species: animal?.species ?? row.possibleSpecies[0],
    sex: animal?.sex ?? row.sex,
    status: animal?.status ?? row.status,
    birthDate: birthAccuracy === 'year' ? birthDate?.slice(0, 4) : birthDate,
    damTag: isOwnDam ? undefined : dam,
  };
}

function summarizeRow(row: ImportRow, kind: ImportKind): RowSummary[] {
  const weights = kind === 'weights' ? row.weights : [row.weights.at(-1)];
  return weights.map((weight) => ({
    ...summarizeAnimal(row),
    date: weight?.date,
    weightKg: weight?.weightKg,
  }));
}

function listProblems({
  source: { line },
  problem,
  warnings,
  result,
}: ImportRow): PreviewSummary['problems'] {
  if (problem) return [{ line, message: problem }];
  return result ? warnings.map((message) => ({ line, message, imported: true })) : [];
}

export function summarizePreview({ kind, rows, questions }: ImportPreview): PreviewSummary {
  return {
    kind,
    rows: rows.filter(({ problem }) => !problem).flatMap((row) => summarizeRow(row, kind)),
    problems: rows.flatMap(listProblems),
    questions: questions.filter(({ answer }) => answer === undefined),
  };
}
