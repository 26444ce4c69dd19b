import type { Ranch, Write } from '@/src/ranch/core';
import { forEachInSlices, scaleProgress, type ProgressCallback } from '@/src/ranch/core/slices';
import type { Animal } from '@/src/ranch/herd/animal';
import type { Id } from '@/src/records/ids';

import { formatNameList } from '../cellText';
import type { RecordCounts } from '../counts';
import { getRowLabel, type ImportRow } from '../importRow';
import type { ParsedRows } from '../parsing/rows';
import { createChoices, type QuestionCollector } from '../questions';
import { AnimalLookup } from './animalLookup';
import { AnimalPlanner } from './animalPlanner';
import { matchHerdRows } from './matchHerdRows';
import { matchWeightRow, type WeightRowMatch } from './matchWeightRow';
import { ParentLinker } from './parentLinker';
import { WeightPlanner, type RowWeightPlan } from './weightPlanner';

export interface ImportPlan {
  /** Set on every record that the import adds. */
  batchId: Id;
  counts: RecordCounts;
  /** Validated by the same rules as a form's writes. */
  writes: Write[];
}

/** Decides what each row adds, and sets its `problem` or `result`. A problem blocks only its own row. */
export class ImportPlanner {
  private readonly batchId: Id;
  private readonly lookup: AnimalLookup;
  private readonly animalPlanner: AnimalPlanner;
  private readonly weightPlanner: WeightPlanner;

  constructor(
    private readonly ranch: Ranch,
    private readonly parsed: ParsedRows,
    private readonly questions: QuestionCollector,
  ) {
    this.batchId = ranch.newId();
    this.lookup = new AnimalLookup(ranch);
    this.animalPlanner = new AnimalPlanner(this.lookup, questions, this.batchId, parsed.species);
    this.weightPlanner = new WeightPlanner(this.lookup.ranch, this.batchId);
  }

  async createPlan(onProgress: ProgressCallback): Promise<ImportPlan> {
    const { lookup, batchId } = this;
    await forEachInSlices(this.ranch.animals(), scaleProgress(onProgress, 0, 0.05), (animal) =>
      lookup.indexAnimal(animal),
    );
    const validRows = this.parsed.rows.filter(({ problem }) => !problem);
    const onRowProgress = scaleProgress(onProgress, 0.05, 0.9);
    if (this.parsed.kind === 'animals') await this.planHerdRows(validRows, onRowProgress);
    else await this.planWeightRows(validRows, onRowProgress);

    const { plannedAnimals, groupWrites } = this.animalPlanner;
    const { weightWrites, noteWrites } = this.weightPlanner;
    const linker = new ParentLinker(lookup, plannedAnimals);
    const animalWrites: Write[] = [];
    await forEachInSlices(plannedAnimals, scaleProgress(onProgress, 0.9, 1), (planned) => {
      linker.linkParents(planned);
      animalWrites.push(
        { kind: 'animals', id: planned.animal.id, fields: planned.fields },
        ...planned.eventWrites,
      );
    });
    return {
      batchId,
      counts: { animals: plannedAnimals.length, weights: weightWrites.length, groups: groupWrites.length },
      writes: groupWrites.concat(animalWrites, weightWrites, noteWrites),
    };
  }

  private async planHerdRows(rows: readonly ImportRow[], onProgress: ProgressCallback): Promise<void> {
    const matches = await matchHerdRows(this.lookup, rows, this.questions, scaleProgress(onProgress, 0, 0.1));
    await forEachInSlices(rows, scaleProgress(onProgress, 0.1, 1), (row) => {
      // Parse warnings concern a new animal's notes, and a saved animal is never changed.
      if (matches.has(row)) row.warnings = [];
      this.planRow(row, matches.get(row));
    });
  }

  private async planWeightRows(rows: readonly ImportRow[], onProgress: ProgressCallback): Promise<void> {
    const externalIds = new Set(rows.map(({ externalId }) => externalId));
    const unmatchedRows: ImportRow[] = [];
    await forEachInSlices(rows, scaleProgress(onProgress, 0, 0.5), (row) => {
      const match = matchWeightRow(this.lookup, row, externalIds);
      if (match.animal || match.problem) this.planWeightRow(row, match);
      else unmatchedRows.push(row);
    });
    const shouldAdd = unmatchedRows.length > 0 && this.shouldAddUnmatched(unmatchedRows);
    await forEachInSlices(unmatchedRows, scaleProgress(onProgress, 0.5, 1), (row) => {
      // Matched again, because an earlier row may have added the animal.
      if (shouldAdd) this.planWeightRow(row, matchWeightRow(this.lookup, row, externalIds));
      else row.problem = 'It is not in your herd.';
    });
  }

  private shouldAddUnmatched(rows: readonly ImportRow[]): boolean {
    const labels = [...new Set(rows.map(getRowLabel))];
    const answer = this.questions.getAnswer<'add' | 'skip'>('unmatchedAnimals', () => ({
      message: `Not in your herd: ${formatNameList(labels)}`,
      choices: createChoices({ add: 'Add to the herd', skip: 'Skip those rows' }),
      defaultAnswer: this.ranch.animals().length === 0 ? 'add' : undefined,
    }));
    return answer === 'add';
  }

  private planWeightRow(row: ImportRow, { animal, problem, warning }: WeightRowMatch): void {
    row.problem = problem;
    if (problem) return;
    if (warning) row.warnings.push(warning);
    // On a weights sheet, notes describe the day weighed, not the animal.
    const weightNotes = row.notes.join('\n');
    row.notes = [];
    this.planRow(row, animal, weightNotes);
  }

  private planRow(row: ImportRow, matchedAnimal: Animal | undefined, weightNotes = ''): void {
    let weightPlan: RowWeightPlan = { weightWrites: [], warnings: [] };
    const validateWeights = (animal: Animal): string | undefined => {
      weightPlan = this.weightPlanner.planRow(animal, row, weightNotes);
      return weightPlan.problem;
    };
    const { animal, problem } = matchedAnimal
      ? { animal: matchedAnimal, problem: validateWeights(matchedAnimal) }
      : this.animalPlanner.addAnimal(row, validateWeights);
    row.problem = problem;
    if (problem || !animal) return;
    this.weightPlanner.acceptRow(weightPlan);
    row.warnings.push(...weightPlan.warnings);
    row.result = { animal, isNewAnimal: !matchedAnimal, newWeightCount: weightPlan.weightWrites.length };
  }
}
