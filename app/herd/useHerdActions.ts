import type { MenuAction } from '@/components';
import { mayEdit, type Ranch } from '@/src/ranch/core';
import { isFinal, type Animal } from '@/src/ranch/herd/animal';
import { deleteAnimals } from '@/src/ranch/herd/deleteAnimals';
import { markToCull } from '@/src/ranch/herd/status';

import { useNavigator } from '../navigation/routes';
import { useSave } from '../shared/useSave';

type Actions = Record<'note' | 'move' | 'status' | 'cullMark' | 'sell' | 'remove', MenuAction | false>;

/** What can be done to one animal or to many. An action that doesn't apply is false. */
export function useHerdActions(ranch: Ranch, animals: readonly Animal[], onDeleted?: () => void): Actions {
  const navigator = useNavigator();
  const save = useSave();
  const animalIds = animals.map(({ id }) => id);
  const areActive = animals.every(({ status }) => status === 'active');
  const canChange = animals.some(({ status }) => status !== 'reference' && !isFinal(status));
  const cullMark: MenuAction = animals.every(({ toCull }) => toCull)
    ? {
        label: 'Take off the cull list',
        icon: 'flag-off-outline',
        onPress: () => void save((now) => markToCull(now, { animalIds, date: now.today, toCull: false })),
      }
    : {
        label: 'Mark to cull',
        icon: 'flag-outline',
        onPress: () => navigator.navigate('StatusForm', { animalIds, status: 'toCull' }),
      };
  return {
    note: {
      label: 'Add a note',
      icon: 'note-text-outline',
      onPress: () => navigator.navigate('NoteForm', { animalIds }),
    },
    move: canChange && {
      label: 'Move to a group',
      icon: 'arrow-right',
      onPress: () => navigator.navigate('MoveForm', { animalIds }),
    },
    status: canChange && {
      label: 'Change status',
      icon: 'swap-horizontal',
      onPress: () => navigator.navigate('StatusForm', { animalIds }),
    },
    cullMark: areActive && cullMark,
    sell: canChange &&
      ranch.role === 'owner' && {
        label: 'Record sale',
        icon: 'cash-plus',
        onPress: () => navigator.navigate('TradeForm', { kind: 'sale', animalIds }),
      },
    remove: animals.every(({ record }) => mayEdit(ranch, record)) && {
      label: animals.length === 1 ? 'Delete animal' : 'Delete animals',
      icon: 'trash-can-outline',
      danger: true,
      onPress: () =>
        void save((now) => deleteAnimals(now, { animalIds })).then((saved) => saved && onDeleted?.()),
    },
  };
}
