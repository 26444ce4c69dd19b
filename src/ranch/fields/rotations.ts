import { formatDay, type Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import type { Problems } from '@/src/records/problems';

import { compareDated, inOrder, propose, refuse, upsert, type Outcome, type Ranch } from '../core';
import { groupMembers } from '../herd/counts';
import { getGroupStays, getOpenStay, type Move, type Stay } from './stays';

interface MoveInput {
  /** The move to edit. */
  id?: Id;
  groupId: Id;
  date: Day;
}

export interface MoveInInput extends MoveInput {
  fieldId: Id;
  /** Defaults to the group's active animals on `date`. */
  headCount?: number;
}

export interface MoveOutInput extends MoveInput {
  /** The move that opened the stay to close. Defaults to that of the group's open stay. */
  moveInId?: Id;
}

/** Returns the group's moves that would directly precede and follow this one once it is saved. */
export function findAdjacentMoves(ranch: Ranch, input: MoveInput): { previous?: Move; next?: Move } {
  const { id, groupId, date } = input;
  const existing = ranch.get('rotations', id);
  const otherMoves = inOrder(ranch.where('rotations', 'groupId', groupId)).filter((move) => move.id !== id);
  const earlierMoves = otherMoves.filter((move) =>
    existing ? compareDated(move, { ...existing, date }) < 0 : move.date <= date,
  );
  return { previous: earlierMoves.at(-1), next: otherMoves[earlierMoves.length] };
}

function validateMoveIn(ranch: Ranch, input: MoveInInput): Problems {
  const { id, groupId, fieldId, date } = input;
  if (!id && findAdjacentMoves(ranch, input).previous?.fieldId === fieldId) {
    return { fieldId: 'The group is already in this field on that day. Choose another field or day.' };
  }
  const moveOut = getGroupStays(ranch, groupId).find((stay) => stay.moveIn.id === id)?.moveOut;
  if (moveOut && !moveOut.fieldId && date > moveOut.date) {
    return { date: `They moved out on ${formatDay(moveOut.date, ranch.today)}. Pick that day or earlier.` };
  }
  return {};
}

/** Writes only the move. The group's previous stay ends on `date` by derivation. */
export function moveGroupIn(ranch: Ranch, input: MoveInInput): Outcome {
  const { id, groupId, fieldId, date } = input;
  const group = ranch.get('groups', groupId);
  const field = ranch.get('fields', fieldId);
  if (!group) return refuse({ groupId: 'Choose a group.' });
  if (!field) return refuse({ fieldId: 'Choose a field.' });

  const headCount = input.headCount ?? groupMembers(ranch, groupId, date).length;
  const content = { groupId, fieldId, date, headCount };
  return propose(ranch, {
    label: `${group.name} moved to ${field.name}`,
    writes: [upsert(ranch, 'rotations', id, content)],
    problems: validateMoveIn(ranch, input),
  });
}

/** Returns the stay that a new or edited move out applies to. */
function findStayToClose(ranch: Ranch, input: Omit<MoveOutInput, 'date'>): Stay | undefined {
  const { id, groupId, moveInId } = input;
  if (id) return getGroupStays(ranch, groupId).find((stay) => stay.moveOut?.id === id);
  if (moveInId) return getGroupStays(ranch, groupId).find((stay) => stay.moveIn.id === moveInId);
  return getOpenStay(ranch, groupId);
}

function validateOutDate(ranch: Ranch, stay: Stay, input: MoveOutInput): string | undefined {
  if (input.date < stay.moveIn.date) {
    return `They moved in on ${formatDay(stay.moveIn.date, ranch.today)}. Pick that day or later.`;
  }
  const { previous } = findAdjacentMoves(ranch, input);
  if (previous && previous !== stay.moveIn && !stay.duplicateMoves.includes(previous)) {
    return `They were moved again on ${formatDay(previous.date, ranch.today)}. Pick an earlier day.`;
  }
  return undefined;
}

/** Ends a stay without starting another. */
export function moveGroupOut(ranch: Ranch, input: MoveOutInput): Outcome {
  const { id, groupId, date } = input;
  const group = ranch.get('groups', groupId);
  if (!group) return refuse({ groupId: 'Choose a group.' });
  const stay = findStayToClose(ranch, input);
  if (!stay) return refuse({ groupId: `${group.name} isn’t in a field.` });

  const content = { groupId, date, headCount: groupMembers(ranch, groupId, date).length };
  return propose(ranch, {
    label: `${group.name} moved out of ${ranch.get('fields', stay.fieldId)?.name ?? 'the field'}`,
    writes: [upsert(ranch, 'rotations', id, content)],
    problems: { date: validateOutDate(ranch, stay, input) },
  });
}
