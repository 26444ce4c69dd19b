import type { Point } from '@/src/records/schemas/land';
import { counted } from '@/src/records/text';

import { propose, refuse, update, type Outcome, type Question, type Ranch } from '../core';
import { findGauge, getReadingsOnDay, type Gauge } from './gauges';

export interface GaugeInput {
  currentName: string;
  /** The new name. Another gauge's name merges this gauge into that one. */
  location: string;
  /** Undefined clears the position. */
  position: Point | undefined;
}

function buildMergeQuestion(source: Gauge, target: Gauge): Question {
  const sourceDays = new Set(source.readings.map(({ date }) => date));
  const sharedDayCount = [...sourceDays].filter((day) => getReadingsOnDay(target, day).length > 0).length;
  const overlapWarning =
    sharedDayCount > 0
      ? ` On ${counted(sharedDayCount, 'day')} both were read, and those amounts will add up.`
      : '';
  return {
    title: `Combine with ${target.name}?`,
    message: `${counted(source.readings.length, 'reading')} from ${source.name} will move to ${target.name}.${overlapWarning}`,
    confirm: 'Combine gauges',
  };
}

/** Renames, repositions or merges a gauge by rewriting its readings. */
export function updateGauge(ranch: Ranch, input: GaugeInput): Outcome {
  const gauge = findGauge(ranch, input.currentName);
  if (!gauge) return refuse({ form: 'This gauge has been renamed, or its readings deleted.' });

  const sameNameGauge = findGauge(ranch, input.location);
  const mergeTarget = sameNameGauge === gauge ? undefined : sameNameGauge;
  const location = mergeTarget?.name ?? input.location.trim();
  const { lat, lng } = mergeTarget?.position ?? input.position ?? {};
  const staleReadings = gauge.readings.filter((reading) => {
    const hasStalePosition = reading.lat !== undefined && (reading.lat !== lat || reading.lng !== lng);
    return reading === gauge.latestReading || reading.location !== location || hasStalePosition;
  });
  return propose(ranch, {
    label: location === gauge.name ? `${location} saved` : `${gauge.name} is now ${location}`,
    writes: staleReadings.map((reading) => update('rainReadings', reading, { location, lat, lng })),
    problems: { location: !location && 'Name the gauge.' },
    questions: [mergeTarget && buildMergeQuestion(gauge, mergeTarget)],
  });
}
