import { daysBetween, yearOf, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { LB_PER_KG } from '@/src/records/measures';

import type { Ranch } from '../core';
import { isFemale, type Animal } from '../herd/animal';

const STANDARD_AGE_DAYS = 205;
const WEANING_AGE_DAYS = { least: 160, most: 250 };

/** The weight marked for the occasion, or one off the scale that day. Of two on a day, the later counts. */
function weightAt(
  ranch: Ranch,
  calf: Animal,
  occasion: 'birth' | 'weaning',
  day: Day | undefined,
): Saved<'weights'> | undefined {
  const weights = ranch.weights(calf);
  const date = weights.findLast((weight) => weight.occasion === occasion)?.date ?? day;
  return weights.findLast(
    (weight) => weight.date === date && (weight.occasion === occasion || weight.method === 'scale'),
  );
}

export function birthWeightOf(ranch: Ranch, calf: Animal): Saved<'weights'> | undefined {
  return weightAt(ranch, calf, 'birth', calf.record.birthAccuracy ? undefined : calf.record.birthDate);
}

export function weaningWeightOf(ranch: Ranch, calf: Animal): Saved<'weights'> | undefined {
  return weightAt(ranch, calf, 'weaning', calf.weanedOn);
}

/** To the nearest year. */
function ageAtCalving({ record: { birthDate, birthAccuracy } }: Animal, calvedOn: Day): number | undefined {
  if (!birthDate) return undefined;
  const years =
    birthAccuracy === 'year'
      ? yearOf(calvedOn) - yearOf(birthDate)
      : Math.round(daysBetween(birthDate, calvedOn) / 365.25);
  return years > 0 ? years : undefined;
}

/** Young and old cows give less milk, so their calves are credited for it. */
function allowanceLb(damAge: number, calf: Animal): number {
  const steps = damAge > 10 ? 1 : Math.max(0, 5 - Math.max(2, damAge));
  return steps * (isFemale(calf) ? 18 : 20);
}

/** The weight, or else what it lacks, in a rancher's words. */
export type AdjustedWeight =
  { weightKg: number; lacks?: undefined } | { weightKg?: undefined; lacks: string };

/** The adjusted 205-day weight. Undefined for other species, and for a calf not weighed at weaning. */
export function adjustedWeaningWeight(ranch: Ranch, calf: Animal): AdjustedWeight | undefined {
  const weaning = calf.species === 'cattle' && weaningWeightOf(ranch, calf);
  if (!weaning) return undefined;
  // A group's average would rank its calves by age instead of by growth.
  if (weaning.method !== 'scale') return { lacks: 'a weaning weight from a scale' };
  const { birthDate, birthAccuracy, damId } = calf.record;
  if (!birthDate || birthAccuracy) return { lacks: 'an exact birth date' };
  const age = daysBetween(birthDate, weaning.date);
  const { least, most } = WEANING_AGE_DAYS;
  if (age < least || age > most) return { lacks: `a weaning weight at ${least} to ${most} days old` };
  const birth = birthWeightOf(ranch, calf);
  if (!birth) return { lacks: 'a birth weight' };
  const dam = ranch.animal(damId);
  const damAge = dam && ageAtCalving(dam, birthDate);
  if (!damAge) return { lacks: 'the dam’s birth year' };
  if (!calf.sex) return { lacks: 'the calf’s sex' };
  const grown = ((weaning.weightKg - birth.weightKg) / age) * STANDARD_AGE_DAYS;
  return { weightKg: grown + birth.weightKg + allowanceLb(damAge, calf) / LB_PER_KG };
}
