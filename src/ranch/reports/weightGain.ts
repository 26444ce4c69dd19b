import { mean } from '@/src/records/numbers';

import type { Ranch } from '../core';
import { dailyGain, type Gain } from '../herd/gain';
import { callName } from '../herd/words';
import { spreadChart } from './charts';
import {
  countColumn,
  measured,
  shown,
  weightColumn,
  type ReportBody,
  type ReportScope,
  cellText,
  type Column,
} from './report';
import { groupNameOn, isInScope } from './scope';

export function buildWeightGainReport(ranch: Ranch, scope: ReportScope): ReportBody {
  const { weight, gain: rate, number, style } = ranch.measures;
  const gains = ranch.animals().flatMap((animal) => {
    const gain = dailyGain(ranch.weights(animal), scope.range);
    const isListed = gain && isInScope(animal, scope, { from: gain.first.date, to: gain.last.date });
    return isListed ? { animal, gain } : [];
  });
  const average = (pick: (gain: Gain) => number): number | undefined =>
    mean(gains.map(({ gain }) => pick(gain)));
  const averageRate = shown(
    rate,
    average(({ kgPerDay }) => kgPerDay),
  );
  const rateColumn: Column = { title: `Daily gain (${rate.unit})`, short: rate.unit, decimals: [2, 2] };

  return {
    figures: [
      measured('Head', number, gains.length),
      { label: 'Average gain', value: cellText(averageRate, rateColumn, style), unit: rate.unit },
    ],
    chart: spreadChart(
      'Head by daily gain',
      gains.map(({ gain }) => rate.toShown(gain.kgPerDay)),
      style,
    ),
    columns: [
      { title: 'Tag' },
      weightColumn(ranch, 'First weight', 'First'),
      weightColumn(ranch, 'Last weight', 'Last'),
      countColumn('Days'),
      { ...rateColumn, leads: true },
      weightColumn(ranch, 'Gain'),
      { title: 'First weighed', short: 'From', isDay: true },
      { title: 'Last weighed', short: 'To', isDay: true },
      { title: 'Weights' },
      { title: 'Group' },
      { title: 'ID' },
    ],
    rows: gains.map(({ animal, gain: { first, last, days, kgPerDay } }) => ({
      animalId: animal.id,
      cells: [
        callName(animal),
        weight.toShown(first.weightKg),
        weight.toShown(last.weightKg),
        days,
        rate.toShown(kgPerDay),
        weight.toShown(last.weightKg - first.weightKg),
        first.date,
        last.date,
        first.method === 'scale' && last.method === 'scale' ? 'Scale' : 'Estimated',
        groupNameOn(ranch, animal, last.date),
        animal.externalId,
      ],
    })),
    totals: [
      'Average',
      shown(
        weight,
        average(({ first }) => first.weightKg),
      ),
      shown(
        weight,
        average(({ last }) => last.weightKg),
      ),
      average(({ days }) => days),
      averageRate,
      shown(
        weight,
        average(({ first, last }) => last.weightKg - first.weightKg),
      ),
    ],
    note: 'Daily gain is the last weight less the first, divided by the days between them, within these dates.',
  };
}
