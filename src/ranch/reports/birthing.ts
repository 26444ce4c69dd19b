import { isWithin, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import { formatNumber, mean } from '@/src/records/numbers';
import { dotted } from '@/src/records/text';

import { adjustedWeaningWeight, birthWeightOf, weaningWeightOf } from '../breeding/growth';
import { EASE_WORDS } from '../breeding/words';
import { inOrder, type Ranch } from '../core';
import { isUnweanedCalf } from '../health/maturity';
import { isFemale, leftOn, type Animal } from '../herd/animal';
import { callName, classWord, STATUS_WORDS } from '../herd/words';
import { periodChart } from './charts';
import {
  measured,
  shown,
  weightColumn,
  type Figure,
  type ReportBody,
  type ReportRow,
  type ReportScope,
} from './report';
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

const WEIGHT_COLUMNS = [
  { key: 'birthKg', title: 'Birth weight', short: 'Birth' },
  { key: 'weaningKg', title: 'Weaning weight', short: 'Weaning' },
  { key: 'adjustedKg', title: '205-day weight', short: '205-day' },
] as const;
type WeightColumn = (typeof WEIGHT_COLUMNS)[number];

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

function buildBirthRow(ranch: Ranch, birth: Birth, weightColumns: readonly WeightColumn[]): ReportRow {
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
      ...weightColumns.map(({ key }) => shown(ranch.measures.weight, birth[key])),
      event?.ease && EASE_WORDS[event.ease],
      sire && callName(sire),
      calf ? dotted(STATUS_WORDS[calf.status], accuracy && ACCURACY_WORDS[accuracy]) : loss,
    ],
  };
}

function hasDiedBeforeWeaning({ calf }: Birth): boolean {
  if (calf?.status !== 'dead') return false;
  const exitDate = leftOn(calf);
  return !!exitDate && isUnweanedCalf(calf, exitDate);
}

function getBirthFacts({ measures: { number, style } }: Ranch, births: readonly Birth[]): Figure[] {
  const delivered = births.filter(({ event }) => event?.result !== 'abortion');
  const damCount = new Set(delivered.flatMap(({ dam }) => dam ?? [])).size;
  const liveCount = delivered.filter(({ calf, dam }) => calf && dam).length;
  const deathCount = births.filter(hasDiedBeforeWeaning).length;
  const abortionCount = births.length - delivered.length;
  return [
    damCount > 0 && measured('Dams', number, damCount),
    damCount > 0 && { label: 'Born alive per dam', value: formatNumber(liveCount / damCount, style, 2, 2) },
    deathCount > 0 && measured('Died before weaning', number, deathCount),
    abortionCount > 0 && measured('Aborted', number, abortionCount),
  ].filter((fact) => !!fact);
}

export function buildBirthingReport(ranch: Ranch, scope: ReportScope): ReportBody {
  const { weight, number } = ranch.measures;
  const births = birthsIn(ranch, scope);
  const live = births.filter(({ calf }) => calf);
  const aborted = births.filter(({ event }) => event?.result === 'abortion').length;
  const hasCattle = births.some(({ calf, dam }) => (calf ?? dam)?.species === 'cattle');
  const weightColumns = WEIGHT_COLUMNS.filter(({ key }) => hasCattle || key !== 'adjustedKg');
  const averages = weightColumns.map(({ key }) => mean(births.flatMap((birth) => birth[key] ?? [])));
  return {
    figures: [
      measured('Born alive', number, live.length),
      measured('Stillborn', number, births.length - live.length - aborted),
      measured('Birth weight', weight, averages[0]),
    ],
    facts: getBirthFacts(ranch, births),
    chart: periodChart(
      'Live births',
      live.map(({ date }) => ({ date, value: 1 })),
    ),
    columns: [
      { title: 'Tag' },
      { title: 'Born', isDay: true },
      { title: 'Dam' },
      { title: 'Sex' },
      ...weightColumns.map(({ key, title, short }) => ({
        ...weightColumn(ranch, title, short),
        // Lambs, kids and piglets are weighed at birth to two decimals.
        decimals: [key === 'birthKg' && !hasCattle ? 2 : 1] as const,
      })),
      { title: 'Ease' },
      { title: 'Sire' },
      { title: 'Status' },
    ],
    rows: births.map((birth) => buildBirthRow(ranch, birth, weightColumns)),
    totals: ['Average', undefined, undefined, undefined, ...averages.map((kg) => shown(weight, kg))],
    note: `Averages leave out weights that were not recorded.${hasCattle ? ' The 205-day weight is adjusted for the dam’s age.' : ''}`,
  };
}
