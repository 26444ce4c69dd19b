import type { Chute } from '@/src/ranch/chute/entry';
import { saveWorking, workingOf, type Setup } from '@/src/ranch/chute/workings';
import { addDays } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import type { Draft } from './draft';

export interface Pen {
  groupId: Id;
  vaccine: Id;
  pourOn: Id;
  /** The calf tagged 601 is the first. */
  calves: Id[];
}

export function eidOf(tag: string | number): string {
  return `982${String(tag).padStart(12, '0')}`;
}

/** A pen of calves with EIDs, each 405 lb ten weeks ago, and two products to give them. */
export function penCalves(draft: Draft, head: number): Pen {
  const { toStored } = draft.ranch.measures.weight;
  const groupId = draft.add('groups', { name: 'Spring calves' }).id;
  const vaccine = draft.add('products', {
    name: '7-way',
    use: 'vaccination',
    dose: 2,
    doseUnit: 'mL',
    route: 'sq',
    withdrawalDays: 21,
  }).id;
  const pourOn = draft.add('products', {
    name: 'Pour-on',
    use: 'treatment',
    dose: 1,
    doseUnit: 'mL',
    dosePerKg: toStored(22),
    withdrawalDays: 48,
  }).id;
  const calves = Array.from({ length: head }, (_, index) => {
    const tag = String(601 + index);
    const sex = index % 2 ? 'heifer' : 'male';
    const animalId = draft.addAnimal(tag, {
      sex,
      groupId,
      origin: 'born',
      breed: 'Angus',
      externalId: eidOf(tag),
    });
    draft.add('weights', {
      animalId,
      date: addDays(draft.today, -70),
      weightKg: toStored(405),
      method: 'scale',
    });
    return animalId;
  });
  return { groupId, vaccine, pourOn, calves };
}

/** Starts a working that weighs the pen and gives both products. Returns a reader of it as it stands. */
export function startWorking(draft: Draft, pen: Pen, setup: Partial<Setup> = {}): () => Chute {
  const products = [{ productId: pen.vaccine, lot: 'C2291' }, { productId: pen.pourOn }];
  const usual = {
    name: 'Fall working',
    groupId: pen.groupId,
    weigh: true,
    pregCheck: false,
    products,
    tasks: [],
  };
  const [start] = draft.run(saveWorking, { ...usual, ...setup }).writes;
  return () => {
    const { ranch } = draft;
    const working = workingOf(ranch, start?.id);
    if (!working) throw new Error('The working is gone.');
    return { ranch, working };
  };
}
