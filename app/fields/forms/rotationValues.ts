import type { Routes } from '@/app/navigation/routes';
import { refuse, type Outcome, type Ranch } from '@/src/ranch/core';
import { moveGroupIn, moveGroupOut } from '@/src/ranch/fields/rotations';
import { getGroupStays } from '@/src/ranch/fields/stays';
import { groupMembers } from '@/src/ranch/herd/counts';
import { groupsInUse } from '@/src/ranch/herd/groups';
import type { Day } from '@/src/records/days';
import type { Id } from '@/src/records/ids';

export type RotationParams = Routes['RotationForm'];

export interface RotationValues {
  direction: 'in' | 'out';
  groupId: Id;
  fieldId: Id;
  date: Day;
  /** Used only if the group has no active animals on `date`. */
  headCount: string;
}

export function formatLastHeadCount(ranch: Ranch, groupId: Id): string {
  return ranch.measures.number.typed(getGroupStays(ranch, groupId).at(-1)?.moveIn.headCount);
}

export function getInitialValues(ranch: Ranch, params: RotationParams): RotationValues {
  const move = ranch.get('rotations', params.id);
  if (move) {
    const { groupId, fieldId = '', date } = move;
    const headCount = ranch.measures.number.typed(move.headCount);
    return { direction: fieldId ? 'in' : 'out', groupId, fieldId, date, headCount };
  }
  const moveIn = ranch.get('rotations', params.moveInId);
  const groups = groupsInUse(ranch);
  const onlyGroup = groups.length === 1 ? groups[0] : undefined;
  const groupId = moveIn?.groupId ?? params.groupId ?? onlyGroup?.id ?? '';
  return {
    direction: moveIn ? 'out' : 'in',
    groupId,
    fieldId: params.fieldId ?? '',
    date: ranch.today,
    headCount: formatLastHeadCount(ranch, groupId),
  };
}

export function submitRotation(
  ranch: Ranch,
  { id, moveInId }: RotationParams,
  values: RotationValues,
): Outcome {
  const { direction, groupId, fieldId, date } = values;
  if (direction === 'out') return moveGroupOut(ranch, { id, groupId, date, moveInId });
  const headCount =
    groupMembers(ranch, groupId, date).length || ranch.measures.number.parse(values.headCount);
  if (groupId && headCount === undefined) return refuse({ headCount: 'Enter how many head moved.' });
  return moveGroupIn(ranch, { id, groupId, fieldId, date, headCount });
}
