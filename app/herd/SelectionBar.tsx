import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, ActionSheet, type MenuAction } from '@/components';
import { SIZE, SPACE } from '@/constants/theme';
import { mayEdit, type Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';

import { useNavigator } from '../navigation/routes';
import { useHerdActions } from './useHerdActions';

/** The selection outlasts each action, so the same animals can be treated and then moved. */
export function SelectionBar({ ranch, animals }: { ranch: Ranch; animals: readonly Animal[] }): ReactNode {
  const navigator = useNavigator();
  const [isOpen, setOpen] = useState(false);
  const { move, status, cullMark, note, sell, remove } = useHerdActions(ranch, animals);
  const log: MenuAction = {
    label: 'Log an event',
    icon: 'needle',
    onPress: () => navigator.navigate('EventForm', { animalIds: animals.map(({ id }) => id) }),
  };
  const edit: MenuAction | false = animals.every(({ record }) => mayEdit(ranch, record)) && {
    label: 'Edit details',
    icon: 'pencil-outline',
    onPress: () => navigator.navigate('BulkEdit', { animalIds: animals.map(({ id }) => id) }),
  };
  return (
    <View style={styles.besideRecordButton}>
      <ActionButton label={`Actions for ${animals.length} head`} onPress={() => setOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={`${animals.length} head`}
        actions={[log, move, status, cullMark, note, sell, edit, remove]}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  besideRecordButton: { marginRight: SIZE.record + SPACE.sm, marginVertical: SPACE.xs },
});
