import { saveGroup } from '@/src/ranch/herd/groups';
import { saveAnimal, type AnimalInput } from '@/src/ranch/herd/saveAnimal';
import { yearOf, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

import type { Draft } from '../draft';
import { getCreatedId } from '../outcomes';
import type { Random } from '../random';
import { composeNote } from './notes';
import { addProducts } from './products';
import { createEid, type Simulation } from './simulation';

const COWS_PER_GROUP = 110;
export const COWS_PER_BULL = 28;
const COW_GROUP_NAMES = ['Main herd', 'River cows', 'North cows', 'Bench cows', 'Lease cows', 'Butte cows'];
const COW_NAMES = [
  'Maple',
  'Dolly',
  'Pepper',
  'Juniper',
  'Biscuit',
  'Clover',
  'Señorita',
  'Big Red',
  'Willow',
  'Socks',
];
const BULL_NAMES = ['Duke', 'Tank', 'Chief', 'Boone', 'Ranger', 'Diesel', 'Major'];
const COW_BREEDS = [
  { breed: 'Angus', color: 'Black' },
  { breed: 'Angus', color: 'Black' },
  { breed: 'Red Angus', color: 'Red' },
  { breed: 'Hereford', color: 'Red, white face' },
];
const NAMED_COW_INTERVAL = 4;

export function describeBull(simulation: Simulation, index: number, ageYears: number): AnimalInput {
  const { draft, random, groupIds } = simulation;
  return {
    tag: `B${index + 1}`,
    name: BULL_NAMES[(index + yearOf(draft.today)) % BULL_NAMES.length],
    externalId: `AAA ${random.between(19_000_000, 20_999_999)}`,
    species: 'cattle',
    sex: 'male',
    breed: 'Angus',
    color: 'Black',
    origin: 'purchased',
    birthDate: `${yearOf(draft.today) - ageYears}-02-${random.between(10, 28)}`,
    groupId: groupIds.bulls,
  };
}

function describeCow(simulation: Simulation, index: number): AnimalInput {
  const { draft, random, cowGroupIds } = simulation;
  return {
    ...random.pick(COW_BREEDS),
    tag: String(index + 1),
    name: index % NAMED_COW_INTERVAL === 0 ? COW_NAMES[index / NAMED_COW_INTERVAL] : undefined,
    externalId: createEid(simulation),
    species: 'cattle',
    sex: 'female',
    origin: 'purchased',
    birthDate: `${yearOf(draft.today) - random.between(2, 9)}-01-01`,
    birthAccuracy: 'year',
    groupId: cowGroupIds[index % cowGroupIds.length],
    notes: random.chance(0.25) ? composeNote(random) : undefined,
  };
}

/** Adds the groups, products, cows and bulls that the ranch has on `draft.today`. */
export function startSimulation(draft: Draft, random: Random, cowCount: number, endDate: Day): Simulation {
  const addGroup = (name: string): Id => getCreatedId(draft.run(saveGroup, { name }));
  const simulation: Simulation = {
    draft,
    random,
    endDate,
    cowCount,
    cowGroupIds: Array.from({ length: Math.ceil(cowCount / COWS_PER_GROUP) }, (_, index) =>
      addGroup(COW_GROUP_NAMES[index] ?? `Cow herd ${index + 1}`),
    ),
    groupIds: {
      heifers: addGroup('Replacement heifers'),
      weaned: addGroup('Weaned calves'),
      bulls: addGroup('Bulls'),
      stockers: addGroup('Stockers'),
    },
    productIds: addProducts(draft),
    conceptions: new Map(),
    frameFactors: new Map(),
    eidCount: 0,
  };
  draft.runForEach(saveAnimal, [
    ...Array.from({ length: cowCount }, (_, index) => describeCow(simulation, index)),
    ...Array.from({ length: Math.ceil(cowCount / COWS_PER_BULL) }, (_, index) =>
      describeBull(simulation, index, random.between(2, 5)),
    ),
  ]);
  return simulation;
}
