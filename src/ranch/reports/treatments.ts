import { isWithin } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { counted, dotted } from '@/src/records/text';

import { memberName, type Ranch } from '../core';
import { doseOfCourse } from '../health/describe';
import { ROUTE_WORDS } from '../health/doses';
import { EVENT_KINDS } from '../health/eventTypes';
import { clearOf } from '../health/withdrawal';
import { callName } from '../herd/words';
import { periodChart } from './charts';
import { countColumn, measured, type ReportBody, type ReportScope } from './report';
import { byDay, isInScope } from './scope';

const NOT_RECORDED = 'Not recorded';

function isDose({ type, product, withdrawalDays }: Saved<'events'>): boolean {
  return type === 'vaccination' || type === 'treatment' || !!product || !!withdrawalDays;
}

export function buildTreatmentsReport(ranch: Ranch, scope: ReportScope): ReportBody {
  const { number } = ranch.measures;
  const doses = byDay(
    ranch.animals().flatMap((animal) =>
      ranch
        .events(animal)
        .filter((event) => isWithin(event.date, scope.range) && isDose(event))
        .filter(({ date }) => isInScope(animal, scope, { from: date, to: date }))
        .map((event) => ({ animal, event, date: event.date, clearOn: clearOf(event), value: 1 })),
    ),
  );
  const headOf = (some: typeof doses): number => new Set(some.map(({ animal }) => animal)).size;
  const unrecorded = doses.filter(({ clearOn }) => !clearOn);
  const running = doses.filter(({ clearOn }) => clearOn && clearOn > ranch.today);

  return {
    figures: [measured('Doses', number, doses.length), measured('Head', number, headOf(doses))],
    facts: [
      { label: 'Not yet clear of these doses', some: running },
      { label: 'Withdrawal not recorded', some: unrecorded },
    ].flatMap(({ label, some }) =>
      some.length > 0 ? { label, value: `${number.figure(headOf(some))} head` } : [],
    ),
    chart: periodChart('Doses', doses),
    columns: [
      { title: 'Tag' },
      { title: 'Date', isDay: true },
      { title: 'Product' },
      { title: 'Lot' },
      countColumn('Withdrawal (days)', 'Hold days'),
      { title: 'Clear on', isDay: true },
      { title: 'Dose', decimals: [4] },
      { title: 'Unit' },
      { title: 'Route and site', short: 'Route' },
      { title: 'Reason' },
      { title: 'Lot expiry', isDay: true },
      { title: 'Given by' },
      { title: 'ID' },
    ],
    rows: doses.map(({ animal, event, clearOn }) => ({
      animalId: animal.id,
      cells: [
        callName(animal),
        event.date,
        event.product,
        event.lot,
        event.withdrawalDays,
        clearOn ?? NOT_RECORDED,
        event.dose,
        event.doseUnit,
        dotted(event.route && ROUTE_WORDS[event.route], event.site) || undefined,
        dotted(event.subject ?? EVENT_KINDS[event.type]?.name, doseOfCourse(event)),
        event.lotExpiry,
        event.givenBy ?? memberName(ranch, event.createdBy),
        animal.externalId,
      ],
    })),
    totals: ['Total', undefined, counted(doses.length, 'dose')],
    note: 'Each clear date is for that dose alone. An animal is clear on the latest of its dates.',
  };
}
