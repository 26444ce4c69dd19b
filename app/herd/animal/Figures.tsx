import type { ReactNode } from 'react';

import { FigureStrip, FigureTile } from '@/components';
import { dailyGain } from '@/src/ranch/herd/gain';
import { calculateAnimalCost } from '@/src/ranch/money/cost';
import { daysBetween, formatDay, type DayRange } from '@/src/records/days';

import type { SectionProps } from './section';

/** A weight older than this is shown with its date, so that it is not read as current. */
const STALE_WEIGHT_DAYS = 30;
/** The longest value that fits at full size when three tiles share a phone's width. */
const MAX_FULL_SIZE_LENGTH = 5;

export function Figures({ ranch, animal, gainRange }: SectionProps & { gainRange?: DayRange }): ReactNode {
  const { weight, gain, money } = ranch.measures;
  const weights = ranch.weights(animal);
  const last = weights.at(-1);
  const isStale = last && daysBetween(last.date, ranch.today) > STALE_WEIGHT_DAYS;
  const weightText = weight.figure(last?.weightKg);
  const costText =
    ranch.role === 'owner' ? money.format(calculateAnimalCost(ranch, animal).total) : undefined;
  const isCompact = !!costText && Math.max(weightText.length, costText.length) > MAX_FULL_SIZE_LENGTH;
  return (
    <FigureStrip compact={isCompact}>
      <FigureTile
        label={last?.method === 'estimate' ? 'Est. weight' : 'Weight'}
        value={weightText}
        unit={last && weight.unit}
        detail={isStale ? formatDay(last.date, ranch.today) : undefined}
      />
      <FigureTile label={`Gain, ${gain.unit}`} value={gain.figure(dailyGain(weights, gainRange)?.kgPerDay)} />
      {costText && <FigureTile label="Cost" value={costText} />}
    </FigureStrip>
  );
}
