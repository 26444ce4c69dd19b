import type { ReactNode } from 'react';

import { FigureStrip, FigureTile } from '@/components';
import { dailyGain } from '@/src/ranch/herd/gain';
import { costOf } from '@/src/ranch/money/cost';
import type { DayRange } from '@/src/records/days';

import type { SectionProps } from './section';

export function Figures({ ranch, animal, gainRange }: SectionProps & { gainRange?: DayRange }): ReactNode {
  const { weight, gain, money } = ranch.measures;
  const weights = ranch.weights(animal);
  const last = weights.at(-1);
  return (
    <FigureStrip>
      <FigureTile
        label={last?.method === 'estimate' ? 'Est. weight' : 'Weight'}
        value={weight.figure(last?.weightKg)}
        unit={last && weight.unit}
      />
      <FigureTile label={`Gain, ${gain.unit}`} value={gain.figure(dailyGain(weights, gainRange)?.kgPerDay)} />
      {ranch.role === 'owner' && (
        <FigureTile label="Cost" value={money.format(costOf(ranch, animal).total)} />
      )}
    </FigureStrip>
  );
}
