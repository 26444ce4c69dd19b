import { isWithin, type Day, type DayRange } from '@/src/records/days';

import { groupBy, type Ranch } from '../core';
import { groupOn, type Animal } from '../herd/animal';
import { groupName } from '../herd/groups';
import type { ReportScope } from './report';

/** Whether the animal is of the report's species, and was in its group at some time in those days. */
export function isInScope(animal: Animal, { groupId, species }: ReportScope, days: DayRange): boolean {
  if (species && animal.species !== species) return false;
  if (!groupId || groupOn(animal, days.to) === groupId) return true;
  return animal.groupShifts.some(({ from, date }) => from === groupId && isWithin(date, days));
}

export function groupNameOn(ranch: Ranch, animal: Animal, day: Day): string | undefined {
  return groupName(ranch, groupOn(animal, day));
}

/** Oldest first, keeping the given order within each day. */
export function byDay<Item extends { date: Day }>(items: readonly Item[]): Item[] {
  const days = groupBy(items, ({ date }) => date);
  return [...days.keys()].sort().flatMap((day) => days.get(day) ?? []);
}
