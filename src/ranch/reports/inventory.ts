import { addDays, formatDay, wholeMonthsBetween, type Day } from '@/src/records/days';
import { compareText, naturalKey } from '@/src/records/text';

import { groupBy, NONE, type Ranch } from '../core';
import { groupOn, leftOn, sexOn, type Animal } from '../herd/animal';
import { reconcile } from '../herd/counts';
import { classWord, SPECIES_WORDS } from '../herd/words';
import { countColumn, measured, type ReportBody, type ReportScope } from './report';

const LINES = {
  opening: 'Opening',
  born: 'Born',
  purchased: 'Purchased',
  found: 'Found',
  moved: 'Moved',
  sold: 'Sold',
  dead: 'Dead',
  culled: 'Culled',
  missing: 'Missing',
  closing: 'Closing',
};
type Line = keyof typeof LINES;

const GAINS = ['born', 'purchased', 'found', 'moved'] as const;
const LOSSES = ['sold', 'dead', 'culled', 'missing'] as const;
const TABLE_ORDER: Line[] = ['opening', ...GAINS, ...LOSSES, 'closing'];

/** Under a year old, an animal is counted with the young stock. */
function classOn(animal: Animal, day: Day): string {
  const { species, record } = animal;
  const sex = sexOn(animal, day);
  if (!record.birthDate || wholeMonthsBetween(record.birthDate, day) >= 12)
    return classWord({ species, sex });
  if (species !== 'cattle' || !sex) return SPECIES_WORDS[species].young;
  return `${classWord({ species, sex: sex === 'female' ? 'heifer' : sex })} calf`;
}

export function buildInventoryReport(ranch: Ranch, { range, groupId, species }: ReportScope): ReportBody {
  const { number } = ranch.measures;
  const eve = addDays(range.from, -1);
  const animals = ranch
    .animals()
    .filter((animal) => (!species || animal.species === species) && (leftOn(animal) ?? range.to) > eve);
  const placeOn = (animal: Animal, day: Day): string =>
    `${classOn(animal, day)}\n${groupOn(animal, day) ?? ''}`;
  // An animal opens, or arrives, in one class and group, and may close, or leave, in another.
  const starts = groupBy(animals, (animal) => {
    const { enteredOn = eve } = animal;
    return placeOn(animal, enteredOn > eve ? enteredOn : eve);
  });
  const ends = groupBy(animals, (animal) => {
    const left = leftOn(animal) ?? range.to;
    return placeOn(animal, left < range.to ? left : range.to);
  });

  const lines = [...new Set([...starts.keys(), ...ends.keys()])]
    .flatMap((place) => {
      const [className = '', placeGroupId] = place.split('\n');
      const { opening, born, purchased } = reconcile(starts.get(place) ?? NONE, range);
      const end = reconcile(ends.get(place) ?? NONE, range);
      const moved = end.opening + end.born + end.purchased - (opening + born + purchased);
      const count: Record<Line, number> = { ...end, opening, born, purchased, moved };
      if ((groupId && groupId !== placeGroupId) || !Object.values(count).some(Boolean)) return [];
      const group = ranch.get('groups', placeGroupId)?.name ?? 'No group';
      return { className, group, count, order: naturalKey(`${className}\n${group}`) };
    })
    .sort((a, b) => compareText(a.order, b.order));
  const total = (line: Line): number => lines.reduce((head, { count }) => head + count[line], 0);
  const change = (line: Line, head: number): { label: string; value: string }[] =>
    head ? [{ label: LINES[line], value: `${head > 0 ? '+' : '−'}${number.figure(Math.abs(head))}` }] : [];

  return {
    figures: [
      { ...measured('Opening', number, total('opening')), unit: 'head' },
      { ...measured(`On ${formatDay(range.to, ranch.today)}`, number, total('closing')), unit: 'head' },
    ],
    facts: [
      ...GAINS.flatMap((line) => change(line, total(line))),
      ...LOSSES.flatMap((line) => change(line, -total(line))),
    ],
    columns: [
      { title: 'Class' },
      { title: 'Group' },
      ...TABLE_ORDER.map((line) => ({
        ...countColumn(LINES[line]),
        leads: line === 'closing',
      })),
    ],
    keyColumns: 2,
    rows: lines.map(({ className, group, count }) => ({
      cells: [className, group, ...TABLE_ORDER.map((line) => count[line])],
    })),
    totals: ['Total', undefined, ...TABLE_ORDER.map(total)],
    note: 'Closing = opening + born + purchased + found + moved − sold − dead − culled − missing. Moved is the net of changes of group and class.',
  };
}
