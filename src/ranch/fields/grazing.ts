import { daysBetween, findLatestDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { sum } from '@/src/records/numbers';

import type { Ranch } from '../core';
import { groupMembers } from '../herd/counts';
import { getFieldStays, sortStaysNewestFirst, type Stay } from './stays';

export interface GrazingStatus {
  /** Newest first. Several groups can share a field. */
  openStays: Stay[];
  headCount: number;
  /** Days since the last group left. Undefined if the field is occupied or was never grazed. */
  restDays: number | undefined;
}

/** The group's active animals, or the count typed at the move if its animals were never entered. */
export function getCurrentHeadCount(ranch: Ranch, { groupId, moveIn }: Stay): number {
  const activeCount = groupMembers(ranch, groupId).length;
  const hasAnimalRecords =
    activeCount > 0 ||
    ranch.where('animals', 'groupId', groupId).length > 0 ||
    ranch.where('events', 'groupId', groupId).length > 0;
  return hasAnimalRecords ? activeCount : moveIn.headCount;
}

export function getGrazingStatus(ranch: Ranch, fieldId: Id): GrazingStatus {
  const stays = getFieldStays(ranch, fieldId);
  const openStays = sortStaysNewestFirst(stays.filter((stay) => !stay.moveOut));
  const restStart =
    openStays.length === 0 ? findLatestDay(stays.map(({ moveOut }) => moveOut?.date)) : undefined;
  return {
    openStays,
    headCount: sum(openStays.map((stay) => getCurrentHeadCount(ranch, stay))),
    restDays: restStart ? Math.max(0, daysBetween(restStart, ranch.today)) : undefined,
  };
}
