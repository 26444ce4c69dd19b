import { checkWrite, create, type Ranch, type Write } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { checkWeight } from '@/src/ranch/herd/weights';
import { formatDay } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';

import type { ImportRow } from '../importRow';
import { createPlannedRecord } from './plannedRecord';
import { formatFirstProblem } from './problemText';

type WeightFields = Fields<'weights'>;

/** Same-day weights this close are one measurement, rounded in different units. */
const DUPLICATE_TOLERANCE_KG = 0.03;

const getDuplicateKey = ({ animalId, date, weightKg }: WeightFields): string =>
  `${animalId} ${date} ${weightKg}`;

export interface RowWeightPlan {
  weightWrites: (Write<'weights'> & { fields: WeightFields })[];
  noteWrite?: Write<'events'>;
  warnings: string[];
  problem?: string;
}

/** Plans the weights that are not on record. */
export class WeightPlanner {
  readonly weightWrites: Write[] = [];
  readonly noteWrites: Write[] = [];
  private readonly plannedKeys = new Set<string>();
  private readonly lastPlannedByAnimal = new Map<Id, readonly [Saved<'weights'>]>();
  /** Exposes each animal's last planned weight, so that the plausibility check compares rows of the file too. */
  private readonly ranchWithPlanned: Ranch;

  constructor(
    private readonly ranch: Ranch,
    private readonly batchId: Id,
  ) {
    this.ranchWithPlanned = {
      ...ranch,
      weights: (animal) => this.lastPlannedByAnimal.get(animal.id) ?? ranch.weights(animal),
    };
  }

  /** Has no effect until the result is passed to `acceptRow`. `notes` become a note event on the day weighed. */
  planRow(animal: Animal, { weights, key }: ImportRow, notes: string): RowWeightPlan {
    const { ranch, batchId } = this;
    const plan: RowWeightPlan = { weightWrites: [], warnings: [] };
    const isExported = !!key;
    for (const { date, weightKg, method, occasion } of weights) {
      if (!date || weightKg === undefined) continue;
      const fields = { animalId: animal.id, date, weightKg, method, occasion, batchId };
      // An export lists each record once, so its repeated rows are distinct records.
      const isRepeated = !isExported && this.plannedKeys.has(getDuplicateKey(fields));
      if (isRepeated || this.isSaved(animal, fields)) continue;
      const write = create('weights', ranch.newId(), fields);
      const { problems, questions } = checkWeight(this.ranchWithPlanned, animal, fields);
      const problem = Object.values(problems)[0] ?? Object.values(checkWrite(ranch, write))[0];
      if (problem) {
        return {
          ...plan,
          problem: `${ranch.measures.weight.format(weightKg)} on ${formatDay(date)}: ${problem}`,
        };
      }
      plan.weightWrites.push(write);
      if (!isExported) plan.warnings.push(...questions.map(({ message }) => message));
    }

    const date = plan.weightWrites.at(-1)?.fields.date;
    if (!notes || !date) return plan;
    const noteWrite = create('events', ranch.newId(), {
      animalId: animal.id,
      type: 'note',
      date,
      notes,
      batchId,
    });
    return { ...plan, noteWrite, problem: formatFirstProblem(checkWrite(ranch, noteWrite)) };
  }

  acceptRow({ weightWrites, noteWrite }: RowWeightPlan): void {
    if (noteWrite) this.noteWrites.push(noteWrite);
    for (const write of weightWrites) {
      this.weightWrites.push(write);
      this.plannedKeys.add(getDuplicateKey(write.fields));
      this.lastPlannedByAnimal.set(write.fields.animalId, [createPlannedRecord<'weights'>(write)]);
    }
  }

  private isSaved(animal: Animal, { date, weightKg }: WeightFields): boolean {
    return this.ranch
      .weights(animal)
      .some((saved) => saved.date === date && Math.abs(saved.weightKg - weightKg) < DUPLICATE_TOLERANCE_KG);
  }
}
