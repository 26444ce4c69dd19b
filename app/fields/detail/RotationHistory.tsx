import { useState, type ReactNode } from 'react';

import { useNavigator, type Navigator } from '@/app/navigation/routes';
import { PagedList } from '@/app/shared/PagedList';
import { ActionSheet, HistoryEntry, Section, type MenuAction } from '@/components';
import { mayEdit, memberName, type Ranch } from '@/src/ranch/core';
import { formatStayDates } from '@/src/ranch/fields/labels';
import {
  countStayDays,
  getFieldStays,
  sortStaysNewestFirst,
  type Move,
  type Stay,
} from '@/src/ranch/fields/stays';
import { groupName } from '@/src/ranch/herd/groups';
import { formatDay } from '@/src/records/days';
import type { Id } from '@/src/records/ids';
import { counted, dotted } from '@/src/records/text';

function listStayActions(ranch: Ranch, navigator: Navigator, stay: Stay): MenuAction[] {
  const { moveIn, duplicateMoves, moveOut } = stay;
  const buildEditAction = (label: string, move: Move | undefined): MenuAction | undefined =>
    move && mayEdit(ranch, move)
      ? {
          label,
          icon: 'pencil-outline',
          detail: dotted(formatDay(move.date, ranch.today), `by ${memberName(ranch, move.createdBy)}`),
          onPress: () => navigator.navigate('RotationForm', { id: move.id }),
        }
      : undefined;
  const moveOutAction: MenuAction = {
    label: moveOut ? 'They left earlier' : 'Move out',
    icon: 'logout',
    onPress: () => navigator.navigate('RotationForm', { moveInId: moveIn.id }),
  };
  const canAddMoveOut = !moveOut || (moveOut.fieldId !== undefined && moveOut.date > moveIn.date);
  return [
    buildEditAction('Edit the move in', moveIn),
    ...duplicateMoves.map((move) => buildEditAction('Edit the repeated move in', move)),
    buildEditAction('Edit the move out', moveOut),
    canAddMoveOut ? moveOutAction : undefined,
  ].filter((action) => action !== undefined);
}

export function RotationHistory({ ranch, fieldId }: { ranch: Ranch; fieldId: Id }): ReactNode {
  const navigator = useNavigator();
  const [selectedMoveInId, setSelectedMoveInId] = useState<Id>();
  const stays = sortStaysNewestFirst(getFieldStays(ranch, fieldId));
  const selectedStay = stays.find((stay) => stay.moveIn.id === selectedMoveInId);
  return (
    <Section title="Rotations">
      <PagedList
        items={stays}
        emptyMessage="No group has grazed here yet."
        renderItem={(stay, isLast) => {
          const { id, headCount } = stay.moveIn;
          const hasActions = listStayActions(ranch, navigator, stay).length > 0;
          return (
            <HistoryEntry
              key={id}
              title={dotted(
                groupName(ranch, stay.groupId),
                `${ranch.measures.number.format(headCount)} head`,
              )}
              detail={formatStayDates(stay.moveIn.date, stay.moveOut?.date, ranch.today)}
              when={stay.moveOut ? counted(countStayDays(stay, ranch.today), 'day') : 'Now'}
              last={isLast}
              onPress={hasActions ? () => setSelectedMoveInId(id) : undefined}
            />
          );
        }}
      />
      {selectedStay && (
        <ActionSheet
          visible
          title={groupName(ranch, selectedStay.groupId) ?? 'Rotation'}
          actions={listStayActions(ranch, navigator, selectedStay)}
          onClose={() => setSelectedMoveInId(undefined)}
        />
      )}
    </Section>
  );
}
