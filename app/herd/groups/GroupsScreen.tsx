import { useState, type ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/shared/StackPage';
import { ActionButton, ActionSheet, EmptyState, ListLine, Marker, RecyclingList } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { groupBy, mayEdit } from '@/src/ranch/core';
import { getCurrentField } from '@/src/ranch/fields/stays';
import type { Animal } from '@/src/ranch/herd/animal';
import { groupMembers } from '@/src/ranch/herd/counts';
import { allGroups, groupsInUse } from '@/src/ranch/herd/groups';
import { classWord } from '@/src/ranch/herd/words';
import type { Id } from '@/src/records/ids';
import { counted, dotted } from '@/src/records/text';

/** "80 cows, 3 bulls". */
function makeUp(animals: readonly Animal[]): string {
  const classes = groupBy(animals, (animal) => (animal.sex ? classWord(animal).toLowerCase() : 'other'));
  return Array.from(classes, ([word, some]) => counted(some.length, word)).join(', ');
}

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactNode {
  const ranch = useRanch();
  const [groupId, setGroupId] = useState<Id>();
  const inUse = new Set(groupsInUse(ranch));
  const groups = [...new Set([...inUse, ...allGroups(ranch)])];
  const opened = ranch.get('groups', groupId);
  const animalIds = opened ? groupMembers(ranch, opened.id).map(({ id }) => id) : [];
  const wholeGroup = { animalIds, wholeGroupId: groupId };
  return (
    <StackPage
      title="Groups"
      scroll={false}
      footer={
        <ActionButton icon="plus" label="New group" onPress={() => navigation.navigate('GroupForm', {})} />
      }
    >
      <RecyclingList
        data={groups}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListLine
            chevron
            title={item.name}
            detail={dotted(makeUp(groupMembers(ranch, item.id)), getCurrentField(ranch, item.id)?.name)}
            trailing={
              inUse.has(item) ? `${groupMembers(ranch, item.id).length} head` : <Marker label="Retired" />
            }
            onPress={() => setGroupId(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="select-group"
            title="No groups yet"
            message="A group is a bunch that runs together, such as the main herd or this year’s heifers."
          />
        }
      />
      {opened && (
        <ActionSheet
          visible
          title={opened.name}
          onClose={() => setGroupId(undefined)}
          actions={[
            {
              label: 'See its animals',
              icon: 'cow',
              onPress: () => navigation.popTo('Tabs', { screen: 'Herd', params: { groupId } }),
            },
            inUse.has(opened) && {
              label: 'Move animals in',
              icon: 'location-enter',
              onPress: () => navigation.navigate('MoveForm', { groupId }),
            },
            animalIds.length > 0 && {
              label: 'Move all to another group',
              icon: 'location-exit',
              onPress: () => navigation.navigate('MoveForm', wholeGroup),
            },
            inUse.has(opened) &&
              ranch.all('fields').length > 0 && {
                label: 'Move to a field',
                icon: 'map-marker-right-outline',
                onPress: () => navigation.navigate('RotationForm', { groupId }),
              },
            animalIds.length > 0 && {
              label: 'Log an event',
              icon: 'needle',
              onPress: () => navigation.navigate('EventForm', wholeGroup),
            },
            ranch.role === 'owner' &&
              animalIds.length > 0 && {
                label: 'Record sale',
                icon: 'cash-plus',
                onPress: () => navigation.navigate('TradeForm', { kind: 'sale', ...wholeGroup }),
              },
            ranch.role === 'owner' &&
              inUse.has(opened) && {
                label: 'Add expense',
                icon: 'receipt-text-outline',
                onPress: () => navigation.navigate('ExpenseForm', { groupId }),
              },
            ranch.role === 'owner' && {
              label: 'Cost and margin',
              icon: 'scale-balance',
              onPress: () => navigation.navigate('Report', { name: 'closeout', groupId }),
            },
            mayEdit(ranch, opened) && {
              label: opened.retired ? 'Rename or restore' : 'Rename or retire',
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('GroupForm', { id: groupId }),
            },
          ]}
        />
      )}
    </StackPage>
  );
}
