import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Fields } from '@/src/records/kinds';

import {
  compareDated,
  memoOnInputs,
  propose,
  refuse,
  upsert,
  type Outcome,
  type Question,
  type Ranch,
} from '../core';
import { formatMeter, formatReading } from './labels';
import { MACHINE_DELETED_MESSAGE } from './machines';
import type { Machine, Maintenance, MeterReading } from './types';

export interface MeterReadingInput {
  id?: Id;
  equipmentId: Id;
  date: Day;
  meterReading?: number;
}

function hasMeterReading(entry: Maintenance): entry is Maintenance & MeterReading {
  return entry.meterReading !== undefined;
}

const mergeReadings = memoOnInputs(
  (inputs: [Machine, readonly MeterReading[], readonly Maintenance[]]) => inputs,
  ([, readings, entries]) => [...readings, ...entries.filter(hasMeterReading)].sort(compareDated),
);

/** Every dated reading of `machine`, including those logged with maintenance, oldest first. */
export function getMeterReadings(ranch: Ranch, machine: Machine): readonly MeterReading[] {
  return mergeReadings([
    machine,
    ranch.where('meterReadings', 'equipmentId', machine.id),
    ranch.where('maintenance', 'equipmentId', machine.id),
  ]);
}

/** Returns a confirmation when `input` would make the meter decrease over time. */
export function checkReadingOrder(
  ranch: Ranch,
  machine: Machine,
  { id, date, meterReading }: MeterReadingInput,
): Question | undefined {
  const readings = getMeterReadings(ranch, machine);
  const existing = readings.find((reading) => reading.id === id);
  const isUnchanged = existing?.date === date && existing.meterReading === meterReading;
  if (meterReading === undefined || isUnchanged) return undefined;

  const isEarlier = (reading: MeterReading): boolean =>
    existing ? compareDated(reading, { ...existing, date }) < 0 : reading.date <= date;
  const others = readings.filter((reading) => reading !== existing);
  const previous = others.findLast(isEarlier);
  const next = others.find((reading) => !isEarlier(reading));

  function createQuestion(title: string, other: MeterReading): Question {
    const value = formatMeter(ranch, machine, meterReading);
    return {
      title,
      message: `${machine.name} read ${formatReading(ranch, machine, other)}. Is ${value} right?`,
      confirm: `Save ${value}`,
    };
  }

  if (previous && meterReading < previous.meterReading) {
    return createQuestion('Lower than the last reading', previous);
  }
  if (next && meterReading > next.meterReading) return createQuestion('Higher than a later reading', next);
  return undefined;
}

export function saveMeterReading(ranch: Ranch, input: MeterReadingInput): Outcome {
  const { id, equipmentId, date, meterReading } = input;
  const machine = ranch.get('equipment', equipmentId);
  if (!machine) return refuse({ form: MACHINE_DELETED_MESSAGE });
  // `propose` validates against the schema, which reports an undefined `meterReading`.
  const fields = { equipmentId, date, meterReading } as Fields<'meterReadings'>;
  return propose(ranch, {
    label: `${machine.name} at ${formatMeter(ranch, machine, meterReading)}`,
    writes: [upsert(ranch, 'meterReadings', id, fields)],
    questions: [checkReadingOrder(ranch, machine, input)],
  });
}
