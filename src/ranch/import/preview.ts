import type { Ranch } from '../core';
import { forEachInSlices, ignoreProgress, scaleProgress, type ProgressCallback } from '../core/slices';
import { writeCsv } from '../reports/csv';
import type { Sheet } from './files/sheet';
import type { ImportKind, ImportRow } from './importRow';
import type { Column } from './parsing/columns';
import { IDENTITY_FIELDS } from './parsing/fields';
import { parseRows } from './parsing/rows';
import { parseTable } from './parsing/table';
import { ImportPlanner, type ImportPlan } from './planning/importPlanner';
import { QuestionCollector, type Answers, type ImportQuestion } from './questions';

/** `warning` rows are a subset of `new` rows. */
export type RowCategory = 'new' | 'existing' | 'problem' | 'warning';

export interface ImportPreview {
  kind: ImportKind;
  columns: Column[];
  rows: ImportRow[];
  rowsByCategory: Record<RowCategory, ImportRow[]>;
  /** Includes answered questions, so that an answer can be changed. */
  questions: ImportQuestion[];
  hasIdentityColumn: boolean;
  /** Undefined until there is an identity column and every question is answered. */
  plan: ImportPlan | undefined;
}

async function categorizeRows(
  rows: readonly ImportRow[],
  onProgress: ProgressCallback,
): Promise<ImportPreview['rowsByCategory']> {
  const categories: ImportPreview['rowsByCategory'] = { new: [], existing: [], problem: [], warning: [] };
  await forEachInSlices(rows, onProgress, (row) => {
    if (row.problem) categories.problem.push(row);
    if (!row.result) return;
    const isNew = row.result.isNewAnimal || row.result.newWeightCount > 0;
    categories[isNew ? 'new' : 'existing'].push(row);
    if (isNew && row.warnings.length > 0) categories.warning.push(row);
  });
  return categories;
}

/** Computes what importing `sheet` would do, given `answers`. Does not modify `ranch`. */
export async function previewImport(
  ranch: Ranch,
  sheet: Sheet,
  answers: Answers,
  onProgress = ignoreProgress,
): Promise<ImportPreview> {
  const questions = new QuestionCollector(answers);
  const table = await parseTable(sheet, questions, scaleProgress(onProgress, 0, 0.05));
  const parsed = await parseRows(table, ranch.today, questions, scaleProgress(onProgress, 0.05, 0.3));
  const hasIdentityColumn = table.columns.some(({ field }) => field && IDENTITY_FIELDS.includes(field));
  const plan =
    hasIdentityColumn && !questions.hasUnanswered()
      ? await new ImportPlanner(ranch, parsed, questions).createPlan(scaleProgress(onProgress, 0.3, 0.98))
      : undefined;
  return {
    kind: parsed.kind,
    columns: table.columns,
    rows: parsed.rows,
    rowsByCategory: await categorizeRows(parsed.rows, scaleProgress(onProgress, 0.98, 1)),
    questions: questions.listQuestions(),
    hasIdentityColumn,
    // Planning can raise further questions.
    plan: questions.hasUnanswered() ? undefined : plan,
  };
}

/** Writes the rejected rows under their original headers, so that they can be corrected and imported. */
export function writeProblemRowsCsv(
  { measures }: Ranch,
  { columns, rowsByCategory }: ImportPreview,
): Promise<string> {
  const rows = rowsByCategory.problem.map(({ source, problem }) => [
    ...columns.map(({ index }) => source.cells[index]),
    source.line,
    problem,
  ]);
  return writeCsv([...columns, { title: 'Line' }, { title: 'Problem' }], rows, measures.style);
}
