import { daysBetween, findLatestDay, formatNearDay, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { LIMITS } from '@/src/records/limits';
import { compareText, counted, dotted } from '@/src/records/text';

import { expectedBirths, type ExpectedBirth } from '../breeding/pregnancy';
import { BIRTHING_WORDS, formatDue } from '../breeding/words';
import { create, groupBy, memoOn, propose, refuse, type Outcome, type Ranch } from '../core';
import type { Animal } from '../herd/animal';
import { groupName } from '../herd/groups';
import { callName, classWord, headLabel } from '../herd/words';
import { animalsIn } from './corrections';
import { OVERDUE_DAYS } from './eventChecks';
import {
  findFollowUps,
  followUpName,
  followUpType,
  openFollowUps,
  type Awaiting,
  type FollowUp,
} from './followUps';

export const SOON_DAYS = 7;

/** One line of what is due: a batch's follow-up, or the births expected together. */
export interface DueItem {
  key: string;
  /** What doing it is logged as. */
  type: FollowUp['type'];
  name: string;
  product?: string;
  /** Both ends are the same day, except for a calving season. */
  due: ExpectedBirth['due'];
  animals: readonly Animal[];
  /** Empty for births. */
  followUpIds: Id[];
}

/** The follow-ups of one save or one working that fall on one day are one line. Soonest first. */
const linesOf = memoOn((awaiting: readonly Awaiting[]): DueItem[] => {
  const items = new Map<string, DueItem & { animals: Animal[] }>();
  for (const { animal, open } of [...awaiting].sort((a, b) =>
    compareText(a.animal.keys.order, b.animal.keys.order),
  )) {
    for (const due of open) {
      const key = lineKey(due);
      let item = items.get(key);
      if (!item) {
        const { dueDate, product } = due;
        const words = { type: followUpType(due), name: followUpName(due, animal.species), product };
        item = { key, ...words, due: { from: dueDate, to: dueDate }, animals: [], followUpIds: [] };
        items.set(key, item);
      }
      if (item.animals.at(-1) !== animal) item.animals.push(animal);
      item.followUpIds.push(due.id);
    }
  }
  return [...items.values()].sort(soonestFirst);
});

export function followUpsDue(ranch: Ranch, animal: Animal): DueItem[] {
  return linesOf([{ animal, open: openFollowUps(ranch, animal) }]);
}

const lineKey = memoOn((due: FollowUp) =>
  [due.workingId ?? due.batchId ?? due.id, due.dueDate, due.product, followUpName(due)].join('\n'),
);

const soonestFirst = (a: DueItem, b: DueItem): number => compareText(a.due.from, b.due.from);

const birthsDue = memoOn((expected: readonly ExpectedBirth[]): DueItem[] => {
  const together = groupBy(expected, ({ dam, due }) => [dam.species, due.from, due.to].join('\n'));
  return [...together].flatMap(([key, births]) => {
    const [first] = births;
    if (!first) return [];
    const animals = births.map(({ dam }) => dam);
    return {
      key,
      type: 'birth',
      name: BIRTHING_WORDS[first.dam.species],
      due: first.due,
      animals,
      followUpIds: [],
    };
  });
});

/** Everything that is due for the active herd, soonest first, with what is overdue kept. */
export const herdDue = memoOn((ranch: Ranch): readonly DueItem[] =>
  [...linesOf(ranch.survey(findFollowUps)), ...birthsDue(expectedBirths(ranch))].sort(soonestFirst),
);

export function isOverdue({ due }: DueItem, today: Day): boolean {
  return due.to < today;
}

/** True for a birth too late to still be coming: it was not logged, or the dam was not pregnant. */
export function isMissedBirth({ type, due }: DueItem, today: Day): boolean {
  return type === 'birth' && daysBetween(due.to, today) > OVERDUE_DAYS;
}

export function isSoon({ due }: DueItem, today: Day): boolean {
  return daysBetween(today, due.from) <= SOON_DAYS;
}

/** The week ahead and what is overdue. Its births are one line, and those that are late another. */
export function dueSoon(ranch: Ranch): { followUps: DueItem[]; births: DueItem[] } {
  const soon = herdDue(ranch).filter((item) => isSoon(item, ranch.today));
  const alike = groupBy(
    soon.filter(({ type }) => type === 'birth'),
    (item) => `${item.name} ${isOverdue(item, ranch.today)}`,
  );
  const births = [...alike.values()].flatMap((items) => {
    const [first] = items;
    const to = findLatestDay(items.map(({ due }) => due.to));
    return first && to
      ? { ...first, due: { from: first.due.from, to }, animals: items.flatMap(({ animals }) => animals) }
      : [];
  });
  return { followUps: soon.filter(({ type }) => type !== 'birth'), births };
}

function dueWhen(item: DueItem, today: Day): string {
  const { from, to } = item.due;
  if (isOverdue(item, today)) return `Overdue by ${counted(daysBetween(to, today), 'day')}`;
  return from === to ? formatNearDay(from, today) : formatDue(item.due, today);
}

/** "Booster · 84 head" over "Oct 19 · 7-way · Spring calves". */
export function describeDue(ranch: Ranch, item: DueItem): { title: string; detail: string } {
  const { name, product, animals } = item;
  const [first] = animals;
  const when = dotted(dueWhen(item, ranch.today), product);
  // A bare tag would read as a head count.
  if (first && animals.length === 1)
    return { title: dotted(name, `${classWord(first)} ${callName(first)}`), detail: when };
  const isOneGroup = animals.every(({ groupId }) => groupId === first?.groupId);
  return {
    title: dotted(name, headLabel(animals)),
    detail: dotted(when, isOneGroup && groupName(ranch, first?.groupId)),
  };
}

/** A record of its own, so that anyone can dismiss a follow-up whoever set it. */
export function dismissFollowUps(ranch: Ranch, { followUpIds }: { followUpIds: readonly Id[] }): Outcome {
  const asked = new Set(followUpIds);
  const animals = animalsIn(
    ranch,
    followUpIds.flatMap((id) => ranch.get('events', id) ?? []),
  );
  const open = animals.flatMap((animal) => openFollowUps(ranch, animal)).filter(({ id }) => asked.has(id));
  const [first] = open;
  if (!first) return refuse({ form: 'This is no longer due.' });
  const batchId = open.length > 1 ? ranch.newId() : undefined;
  return propose(ranch, {
    label: `${followUpName(first, animals[0]?.species)} dismissed, ${headLabel(animalsIn(ranch, open))}`,
    writes: open.map((due) =>
      create('events', ranch.newId(), {
        type: 'dismissal',
        animalId: due.animalId,
        date: ranch.today,
        completes: due.id,
        subject: dotted(followUpName(due, animals[0]?.species), due.product).slice(0, LIMITS.labelLength),
        batchId,
      }),
    ),
  });
}
