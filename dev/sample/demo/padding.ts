import type { Ranch } from '@/src/ranch/core';
import { leftOn } from '@/src/ranch/herd/animal';
import { saveWeight } from '@/src/ranch/herd/weights';
import { addDays, daysBetween } from '@/src/records/days';
import { KINDS } from '@/src/records/kinds';

import { simulateWeightKg, type Simulation } from './simulation';

/** Records of every kind except `animals`. */
export function countOtherRecords(ranch: Ranch): number {
  return KINDS.reduce((total, kind) => total + (kind === 'animals' ? 0 : ranch.all(kind).length), 0);
}

/** Back-dates weights of ranch-born animals until `countOtherRecords` reaches `recordCount`. */
export function padWithWeights(simulation: Simulation, recordCount: number): void {
  const { draft, random, endDate } = simulation;
  const animals = draft.ranch.animals().filter(({ record }) => record.origin === 'born');
  for (let count = countOtherRecords(draft.ranch); count < recordCount; count++) {
    const animal = random.pick(animals);
    const { birthDate = endDate } = animal.record;
    draft.today = addDays(birthDate, random.between(0, daysBetween(birthDate, leftOn(animal) ?? endDate)));
    draft.run(saveWeight, {
      animalId: animal.id,
      date: draft.today,
      weightKg: simulateWeightKg(simulation, animal),
    });
  }
  draft.today = endDate;
}
