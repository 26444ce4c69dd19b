import { isWithin, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { mean } from '@/src/records/numbers';
import { dotted } from '@/src/records/text';

import { adjustedWeaningWeight, birthWeightOf, weaningWeightOf } from '../breeding/growth';
import { EASE_WORDS } from '../breeding/words';
import { inOrder, type Ranch } from '../core';
import { isFemale, type Animal } from '../herd/animal';
import { callName, classWord, STATUS_WORDS } from '../herd/words';
import { periodChart } from './charts';
import { measured, shown, weightColumn, type ReportBody, type ReportRow, type ReportScope } from './report';
import { byDay, isInScope } from './scope';

/** A live calf and its birth event, or a loss on the dam's record. */
interface Birth {
  date: Day;
  dam: Animal | undefined;
  event: Saved<'events'> | undefined;
  calf?: Animal;
  birthKg?: number;
  weaningKg?: number;
  adjustedKg?: number;
}

const WEIGHTS = ['birthKg', 'weaningKg', 'adjustedKg'] as const;
const ACCURACY_WORDS = { estimated: 'Date estimated', year: 'Only the year is known' };

function birthsIn(ranch: Ranch, scope: ReportScope): Birth[] {
  const live = ranch.animals().flatMap((calf): Birth | [] => {
    const { origin, birthDate: date, damId } = calf.record;
    if (origin !== 'born' || calf.status === 'reference' || !date || !isWithin(date, scope.range)) return [];
    return {
      date,
      calf,
      dam: ranch.animal(damId),
      event: ranch.events(calf).find(({ type }) => type === 'birth'),
      birthKg: birthWeightOf(ranch, calf)?.weightKg,
      weaningKg: weaningWeightOf(ranch, calf)?.weightKg,
      adjustedKg: adjustedWeaningWeight(ranch, calf)?.weightKg,
    };
  });
  const lost = inOrder(ranch.where('events', 'type', 'calfLoss'))
    .filter(({ date }) => isWithin(date, scope.range))
    .map((event): Birth => ({ date: event.date, dam: ranch.animal(event.animalId), event }));
  return byDay([...live, ...lost]).filter(({ date, calf, dam }) =>
    [calf, dam].some((animal) => animal && isInScope(animal, scope, { from: date, to: date })),
  );
}

function birthRow(ranch: Ranch, birth: Birth): ReportRow {
  const { date, calf, dam, event } = birth;
  const { id: animalId, species = 'other' } = calf ?? dam ?? {};
  const sex = calf ? calf.record.sex : event?.calfSex;
  const sire = ranch.animal(calf ? calf.record.sireId : event?.sireId);
  const accuracy = calf?.record.birthAccuracy;
  const loss = event?.result === 'abortion' ? 'Aborted' : 'Stillborn';
  return {
    animalId,
    cells: [
      calf ? callName(calf) : loss,
      date,
      dam && callName(dam),
      sex && classWord({ species, sex: isFemale({ sex }) ? 'heifer' : 'male' }),
      ...WEIGHTS.map((name) => shown(ranch.measures.weight, birth[name])),
      event?.ease && EASE_WORDS[event.ease],
      sire && callName(sire),
      calf ? dotted(STATUS_WORDS[calf.status], accuracy && ACCURACY_WORDS[accuracy]) : loss,
    ],
  };
}

export function birthingReport(ranch: Ranch, scope: ReportScope): ReportBody {
  const { weight, number } = ranch.measures;
  const births = birthsIn(ranch, scope);
  const live = births.filter(({ calf }) => calf);
  const aborted = births.filter(({ event }) => event?.result === 'abortion').length;
  const averages = WEIGHTS.map((name) => mean(births.flatMap((birth) => birth[name] ?? [])));
  return {
    figures: [
      measured('Born alive', number, live.length),
      measured('Stillborn', number, births.length - live.length - aborted),
      measured('Birth weight', weight, averages[0]),
    ],
    facts: aborted > 0 ? [measured('Aborted', number, aborted)] : [],
    chart: periodChart(
      'Live births',
      live.map(({ date }) => ({ date, value: 1 })),
    ),
    columns: [
      { title: 'Tag' },
      { title: 'Born', isDay: true },
      { title: 'Dam' },
      { title: 'Sex' },
      weightColumn(ranch, 'Birth weight', 'Birth'),
      weightColumn(ranch, 'Weaning weight', 'Weaning'),
      weightColumn(ranch, '205-day weight', '205-day'),
      { title: 'Ease' },
      { title: 'Sire' },
      { title: 'Status' },
    ],
    rows: births.map((birth) => birthRow(ranch, birth)),
    totals: ['Average', undefined, undefined, undefined, ...averages.map((kg) => shown(weight, kg))],
    note: 'Averages leave out weights that were not recorded. The 205-day weight is adjusted for the dam’s age.',
  };
}
