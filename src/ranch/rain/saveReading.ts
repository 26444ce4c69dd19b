import { formatDay, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';
import { LIMITS } from '@/src/records/limits';
import type { Point } from '@/src/records/schemas/land';

import { propose, refuse, upsert, type Outcome, type Question, type Ranch } from '../core';
import { findGauge, getReadingsOnDay, type Gauge, type RainReading } from './gauges';
import { sumReadings } from './totals';

export interface RainReadingInput {
  id?: Id;
  location: string;
  date: Day;
  amountMm: number | undefined;
  /** Used only when the gauge has no position yet. */
  position?: Point;
}

function buildSecondReadingQuestion(
  ranch: Ranch,
  gauge: Gauge,
  input: RainReadingInput,
): Question | undefined {
  const sameDayReadings = getReadingsOnDay(gauge, input.date);
  if (sameDayReadings.length === 0 || sameDayReadings.some(({ id }) => id === input.id)) return undefined;
  const { format } = ranch.measures.rain;
  const recordedMm = sumReadings(sameDayReadings);
  const totalMm = recordedMm + (input.amountMm ?? 0);
  return {
    title: 'Add a second reading?',
    message: `${gauge.name} already has ${format(recordedMm)} on ${formatDay(input.date, ranch.today)}. Adding this makes ${format(totalMm)} for the day.`,
    confirm: 'Add reading',
  };
}

/** A reading that moves to another gauge keeps its position only if it was its gauge's sole reading. */
function getRetainedPosition(ranch: Ranch, reading: RainReading | undefined): Point | undefined {
  const sourceGauge = reading && findGauge(ranch, reading.location);
  return sourceGauge?.readings.length === 1 ? sourceGauge.position : undefined;
}

export function saveRainReading(ranch: Ranch, input: RainReadingInput): Outcome {
  const { id, date, amountMm } = input;
  const { rain } = ranch.measures;
  const existing = ranch.get('rainReadings', id);
  if (id && !existing) return refuse({ form: 'This reading has been deleted.' });

  const gauge = findGauge(ranch, input.location);
  const location = gauge?.name ?? input.location.trim();
  // Each reading stores the position, so that deleting one reading does not lose it.
  const position = gauge?.position ?? input.position ?? getRetainedPosition(ranch, existing);
  // The schema reports a missing amount.
  const fields = {
    location,
    date,
    amountMm,
    lat: position?.lat,
    lng: position?.lng,
  } as Fields<'rainReadings'>;
  const isOutOfRange = amountMm !== undefined && (amountMm < 0 || amountMm > LIMITS.rainMm);
  return propose(ranch, {
    label: `${rain.format(amountMm)} of rain at ${location}`,
    writes: [upsert(ranch, 'rainReadings', id, fields)],
    problems: {
      location: !location && 'Name the gauge.',
      amountMm: isOutOfRange && `Enter between 0 and ${rain.typed(LIMITS.rainMm)} ${rain.unit}.`,
    },
    questions: [gauge && buildSecondReadingQuestion(ranch, gauge, input)],
  });
}
