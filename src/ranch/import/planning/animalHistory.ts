import { checkWrite, compareDated, create, NONE, type Ranch, type Write } from '@/src/ranch/core';
import { leftOutBecause } from '@/src/ranch/health/eventTypes';
import { deriveAnimal, type Animal } from '@/src/ranch/herd/animal';
import { checkEventDate } from '@/src/ranch/herd/checks';
import type { EventContent } from '@/src/ranch/herd/entries';
import { checkStatusChange } from '@/src/ranch/herd/status';
import type { Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';
import type { Problems } from '@/src/records/problems';

import type { ImportRow } from '../importRow';
import type { Field } from '../parsing/fields';
import { createPlannedRecord } from './plannedRecord';
import { formatFirstProblem } from './problemText';

function listEvents(row: ImportRow, today: Day): Map<Field, EventContent> {
  const { weanedOn, castratedOn, leftOn, status = 'active', toCull } = row;
  const events = new Map<Field, EventContent>();
  if (weanedOn) events.set('weaningDate', { type: 'weaning', date: weanedOn });
  if (castratedOn) events.set('castrationDate', { type: 'castration', date: castratedOn });
  if (leftOn && status !== 'reference')
    events.set('statusDate', { type: 'statusChange', date: leftOn, status });
  if (toCull && status === 'active') events.set('toCull', { type: 'cullMark', date: today, toCull });
  return events;
}

function validateEvent(ranch: Ranch, animal: Animal, { type, date, status }: EventContent): Problems {
  const exclusionReason = leftOutBecause(type, animal, date);
  if (exclusionReason) return { date: `It doesn’t apply to this animal (${exclusionReason}).` };
  const checks = status
    ? checkStatusChange(ranch, [animal], status, date)
    : checkEventDate(ranch, [animal], date);
  return checks.problems;
}

/** Plans the dated events of a new animal, and derives the animal that results from them. */
export function planHistory(
  ranch: Ranch,
  row: ImportRow,
  record: Saved<'animals'>,
  batchId: Id,
): { animal: Animal; writes: Write[]; problem?: string } {
  const applyEvents = (identityEvents: readonly Saved<'events'>[]): Animal =>
    deriveAnimal({ record, ids: [record.id], identityEvents, calves: NONE });
  const animal = applyEvents(NONE);
  const writes: Write[] = [];
  const events: Saved<'events'>[] = [];
  for (const [field, content] of listEvents(row, ranch.today)) {
    const write = create('events', ranch.newId(), { ...content, animalId: record.id, batchId });
    const problem = formatFirstProblem(
      { ...checkWrite(ranch, write), ...validateEvent(ranch, animal, content) },
      field,
    );
    if (problem) return { animal, writes: [], problem };
    writes.push(write);
    events.push(createPlannedRecord<'events'>(write));
  }
  if (events.length === 0) return { animal, writes };
  return { animal: applyEvents(events.sort(compareDated)), writes };
}
