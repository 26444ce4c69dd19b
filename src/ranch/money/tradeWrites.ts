import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';

import { create, remove, update, type Ranch, type Write } from '../core';
import type { Animal } from '../herd/animal';
import { returningWithout } from '../herd/retag';
import { weightProblem } from '../herd/weights';
import { averageWeightKg, type Terms } from './price';

type DatedTerms = Terms & { id: Id; date: Day };

/** Leaves a trade with exactly one such record for each of these animals, writing only what differs. */
function alignRecords<K extends 'events' | 'weights'>(
  ranch: Ranch,
  kind: K,
  animals: readonly Animal[],
  content: Omit<Fields<K>, 'animalId'> & { transactionId: Id },
): Write[] {
  const lacking = new Set(animals);
  const writes: Write[] = [];
  for (const record of ranch.where<'events' | 'weights'>(kind, 'transactionId', content.transactionId)) {
    const animal = ranch.animal(record.animalId);
    const isSame = Object.entries(content).every(
      ([name, value]) => record[name as keyof typeof record] === value,
    );
    if (!animal || !lacking.delete(animal)) writes.push(remove(kind, record));
    else if (!isSame) writes.push(update<'events' | 'weights'>(kind, record, content));
  }
  for (const { id: animalId } of lacking) {
    writes.push(create(kind, ranch.newId(), { ...content, animalId } as Fields<K>));
  }
  return writes;
}

/** A hand can read these events, so they say nothing of the price or the buyer. */
export function soldWrites(ranch: Ranch, animals: readonly Animal[], { id, date }: DatedTerms): Write[] {
  return alignRecords(ranch, 'events', animals, {
    type: 'statusChange',
    status: 'sold',
    date,
    transactionId: id,
  });
}

/** The load's average never takes the place of an animal's own weight of that day. */
export function estimateWrites(ranch: Ranch, animals: readonly Animal[], terms: DatedTerms): Write[] {
  const { id: transactionId, date } = terms;
  const weightKg = averageWeightKg(terms) ?? 0;
  const wasWeighed = (animal: Animal): boolean =>
    ranch.weights(animal).some((own) => own.date === date && own.transactionId !== transactionId);
  const unweighed = weightProblem(ranch, weightKg) ? [] : animals.filter((animal) => !wasWeighed(animal));
  return alignRecords(ranch, 'weights', unweighed, { date, weightKg, method: 'estimate', transactionId });
}

/**
 * Whether to record a load's average weight by default. False for dams with their offspring, and for a load
 * whose animals mostly have scale weights, where the average would distort each one's gain.
 */
export function suitsAverageWeight(ranch: Ranch, animals: readonly Animal[]): boolean {
  if (animals.length <= 1) return true;
  const load = new Set<Animal | undefined>(animals);
  if (animals.some(({ record }) => load.has(ranch.animal(record.damId)))) return false;
  const weighedCount = animals.filter((animal) =>
    ranch.weights(animal).some(({ method, occasion }) => method === 'scale' && occasion !== 'birth'),
  ).length;
  return weighedCount < animals.length / 2;
}

export function arrivingOtherDays(animals: readonly Animal[], date: Day): Animal[] {
  return animals.filter(({ record }) => record.origin === 'purchased' && record.arrivalDate !== date);
}

export function arrivalWrites(ranch: Ranch, animals: readonly Animal[], arrivalDate: Day): Write[] {
  return arrivingOtherDays(animals, arrivalDate).flatMap(({ id }) => {
    const record = ranch.get('animals', id);
    return record ? update('animals', record, { arrivalDate }) : [];
  });
}

/** The animals that would be back in the herd if only `kept` stayed on this sale. */
export function returningFrom(ranch: Ranch, id: Id, kept: readonly Animal[]): Animal[] {
  const staying = new Set<Animal | undefined>(kept);
  return ranch
    .where('events', 'transactionId', id)
    .filter(({ animalId }) => !staying.has(ranch.animal(animalId)))
    .flatMap((event) => returningWithout(ranch, [event.id]));
}
