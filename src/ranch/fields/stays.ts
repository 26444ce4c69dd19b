import { daysBetween, type Day } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Id } from '@/src/records/ids';

import { compareDated, groupBy, inOrder, memoOn, memoOnInputs, NONE, type Ranch } from '../core';

export type Move = Saved<'rotations'>;

/** A group's continuous time in one field, derived from its dated moves. */
export interface Stay {
  groupId: Id;
  fieldId: Id;
  moveIn: Move;
  /** Later moves into the same field, such as one move recorded on two offline phones. */
  duplicateMoves: Move[];
  /** The next move out or into another field. Undefined while the stay is open. */
  moveOut?: Move;
}

const deriveStays = memoOn((groupMoves: readonly Move[]): readonly Stay[] => {
  const stays: Stay[] = [];
  let openStay: Stay | undefined;
  for (const move of inOrder(groupMoves)) {
    const { groupId, fieldId } = move;
    if (openStay && openStay.fieldId === fieldId) {
      openStay.duplicateMoves.push(move);
      continue;
    }
    if (openStay) openStay.moveOut = move;
    openStay = fieldId ? { groupId, fieldId, moveIn: move, duplicateMoves: [] } : undefined;
    if (openStay) stays.push(openStay);
  }
  return stays;
});

/** Oldest first. Only the last can be open. */
export function getGroupStays(ranch: Ranch, groupId: Id): readonly Stay[] {
  return deriveStays(ranch.where('rotations', 'groupId', groupId));
}

export function getOpenStay(ranch: Ranch, groupId: Id | undefined): Stay | undefined {
  const lastStay = groupId ? getGroupStays(ranch, groupId).at(-1) : undefined;
  return lastStay?.moveOut ? undefined : lastStay;
}

/** Returns the field that the group is grazing now, if any. */
export function getCurrentField(ranch: Ranch, groupId: Id | undefined): Saved<'fields'> | undefined {
  return ranch.get('fields', getOpenStay(ranch, groupId)?.fieldId);
}

const indexStaysByField = memoOnInputs(
  (ranch: Ranch) => [ranch.all('rotations'), ranch.all('groups')],
  (ranch) =>
    groupBy(
      ranch.all('groups').flatMap((group) => getGroupStays(ranch, group.id)),
      (stay) => stay.fieldId,
    ),
);

/** Unordered. */
export function getFieldStays(ranch: Ranch, fieldId: Id): readonly Stay[] {
  return indexStaysByField(ranch).get(fieldId) ?? NONE;
}

export function sortStaysNewestFirst(stays: readonly Stay[]): Stay[] {
  return [...stays].sort((a, b) => compareDated(b.moveIn, a.moveIn));
}

/** Clamped to 0, because a phone in another time zone can record a date after `today`. */
export function countStayDays({ moveIn, moveOut }: Stay, today: Day): number {
  return Math.max(0, daysBetween(moveIn.date, moveOut?.date ?? today));
}
