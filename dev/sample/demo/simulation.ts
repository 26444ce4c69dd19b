import { splitIntoChunks } from '@/src/ranch/core/chunks';
import { isFemale, type Animal } from '@/src/ranch/herd/animal';
import { groupMembers } from '@/src/ranch/herd/counts';
import { daysBetween, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { LIMITS } from '@/src/records/limits';
import { LB_PER_KG } from '@/src/records/measures';

import type { Draft } from '../draft';
import type { Random } from '../random';
import type { ProductKey } from './products';

/** The state shared by every step of the generator. `draft.today` is the simulated day. */
export interface Simulation {
  draft: Draft;
  random: Random;
  /** The day on which the simulation stops: the real today. */
  endDate: Day;
  /** The number of females exposed each season. Replacement heifers keep it level. */
  cowCount: number;
  cowGroupIds: Id[];
  groupIds: Record<'heifers' | 'weaned' | 'bulls' | 'stockers', Id>;
  productIds: Record<ProductKey, Id>;
  /** By dam id. */
  conceptions: Map<Id, { date: Day; calvingDate: Day; sireId: Id | undefined }>;
  /** By animal id: its weight relative to the growth curve. */
  frameFactors: Map<Id, number>;
  eidCount: number;
}

export const getIds = (animals: readonly Animal[]): Id[] => animals.map(({ id }) => id);

/** Splits a selection at the bulk limit. */
export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return splitIntoChunks(items, LIMITS.bulk);
}

export function runAsHand(draft: Draft, callback: () => void): void {
  draft.role = 'hand';
  callback();
  draft.role = 'owner';
}

/** Up to `count` distinct items. */
export function sampleItems<Item>(random: Random, items: readonly Item[], count: number): Item[] {
  const remaining = [...items];
  return Array.from({ length: Math.min(count, items.length) }).flatMap(() =>
    remaining.splice(random.between(0, remaining.length - 1), 1),
  );
}

export function getMembers({ draft, groupIds }: Simulation, group: keyof Simulation['groupIds']): Animal[] {
  return [...groupMembers(draft.ranch, groupIds[group])];
}

const isNursing = ({ record, weanedOn }: Animal): boolean => !!record.damId && !weanedOn;

function getCowGroupMembers({ draft: { ranch }, cowGroupIds }: Simulation): Animal[] {
  return cowGroupIds.flatMap((groupId) => groupMembers(ranch, groupId));
}

export function getCows(simulation: Simulation): Animal[] {
  return getCowGroupMembers(simulation).filter((animal) => !isNursing(animal));
}

export function getNursingCalves(simulation: Simulation): Animal[] {
  return getCowGroupMembers(simulation).filter(isNursing);
}

export function createEid(simulation: Simulation): string {
  return String(840_003_210_450_000 + ++simulation.eidCount);
}

export function getAgeYears({ draft }: Simulation, { record }: Animal): number {
  return daysBetween(record.birthDate ?? draft.today, draft.today) / 365;
}

/** Rounded to a whole number in the ranch's units, as a scale shows it. */
export function convertPoundsToKg({ draft }: Simulation, pounds: number): number {
  const { toStored } = draft.ranch.measures.weight;
  return toStored(Math.round(draft.settings.units === 'metric' ? pounds / LB_PER_KG : pounds));
}

const BIRTH_WEIGHT_LB = 78;
const MATURING_RATE_PER_YEAR = 0.8;

/** A Brody growth curve, scaled by the animal's frame, with 1% of noise for gut fill. */
export function simulateWeightKg(simulation: Simulation, animal: Animal): number {
  const { random, frameFactors } = simulation;
  const frameFactor = frameFactors.get(animal.id) ?? 0.88 + (random.next() + random.next()) * 0.12;
  frameFactors.set(animal.id, frameFactor);
  const matureLb = isFemale(animal) ? 1_300 : 1_440;
  const immaturity = Math.exp(-MATURING_RATE_PER_YEAR * getAgeYears(simulation, animal));
  const pounds = matureLb - (matureLb - BIRTH_WEIGHT_LB) * immaturity;
  return convertPoundsToKg(simulation, pounds * frameFactor * (0.99 + random.next() * 0.02));
}
