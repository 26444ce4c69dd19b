import { findLatestDay, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { mean, sum } from '@/src/records/numbers';

import { groupBy, inOrder, type Ranch } from '../core';
import { clearDay, lacksWithdrawal } from '../health/withdrawal';
import type { Animal } from '../herd/animal';
import { dailyGain } from '../herd/gain';
import { progressOf, visitsOf, type Visit } from './roster';
import { taskName, type Working } from './workings';

export interface Worked extends Visit {
  weightKg: number | undefined;
  /** Since its last weight of an earlier day. */
  kgPerDay: number | undefined;
  pregCheck: Saved<'events'> | undefined;
}

export interface ProductUse {
  name: string;
  doses: number;
  /** Undefined unless every dose is known. */
  dose: number | undefined;
  doseUnit: string | undefined;
  lots: string[];
}

export interface WorkingSummary {
  /** The last one through comes first. */
  worked: Worked[];
  notSeen: Animal[];
  meanWeightKg: number | undefined;
  meanKgPerDay: number | undefined;
  checked: number;
  bred: number;
  products: ProductUse[];
  /** The latest clear date among the working's doses. */
  lastClearDate: Day | undefined;
  hasUnrecordedWithdrawal: boolean;
  tasks: { name: string; head: number }[];
  /** Two phones without signal can't warn each other. */
  dosedTwice: Animal[];
}

function workedOf(ranch: Ranch, visit: Visit): Worked {
  const weight = inOrder(visit.weights).at(-1);
  const before = weight && ranch.weights(visit.animal).findLast(({ date }) => date < weight.date);
  return {
    ...visit,
    weightKg: weight?.weightKg,
    kgPerDay: weight && before && dailyGain([before, weight])?.kgPerDay,
    pregCheck: inOrder(visit.events).findLast(({ type }) => type === 'pregCheck'),
  };
}

function productUses(events: readonly Saved<'events'>[]): ProductUse[] {
  const byProduct = groupBy(inOrder(events), ({ product, doseUnit }) => [product, doseUnit].join('\n'));
  return [...byProduct.values()].flatMap((doses) => {
    const { product: name, doseUnit } = doses[0] ?? {};
    if (!name) return [];
    const amounts = doses.flatMap(({ dose }) => dose ?? []);
    const lots = [...new Set(doses.flatMap(({ lot }) => lot ?? []))];
    return {
      name,
      doses: doses.length,
      dose: amounts.length === doses.length ? sum(amounts) : undefined,
      doseUnit,
      lots,
    };
  });
}

function hasRepeatedDose({ events }: Visit): boolean {
  const products = events.flatMap(({ product }) => product ?? []);
  return new Set(products).size < products.length;
}

export function summarize(ranch: Ranch, working: Working): WorkingSummary {
  const worked = [...visitsOf(ranch, working).values()]
    .map((visit) => workedOf(ranch, visit))
    .sort((a, b) => b.at - a.at);
  const events = worked.flatMap((visit) => visit.events);
  const checks = worked.flatMap(({ pregCheck }) => pregCheck ?? []);
  return {
    worked,
    notSeen: progressOf(ranch, working).notSeen,
    meanWeightKg: mean(worked.flatMap(({ weightKg }) => weightKg ?? [])),
    meanKgPerDay: mean(worked.flatMap(({ kgPerDay }) => kgPerDay ?? [])),
    checked: checks.length,
    bred: checks.filter(({ result }) => result === 'bred').length,
    products: productUses(events),
    lastClearDate: findLatestDay(events.map(clearDay)),
    hasUnrecordedWithdrawal: events.some(lacksWithdrawal),
    tasks: working.tasks.map((task) => ({
      name: taskName(task),
      head: events.filter(({ type }) => type === task.type).length,
    })),
    dosedTwice: worked.filter(hasRepeatedDose).map(({ animal }) => animal),
  };
}
