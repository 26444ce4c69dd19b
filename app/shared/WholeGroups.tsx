import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar, ChipButton, FieldFrame } from '@/components';
import { SPACE } from '@/constants/theme';
import {
  listGroupSelections,
  type GroupSelection,
  type SelectionScope,
} from '@/src/ranch/herd/groupSelections';
import type { HerdFilter } from '@/src/ranch/herd/listing';
import { dotted } from '@/src/records/text';

interface Props extends SelectionScope {
  filter: HerdFilter;
  onPick(selection: GroupSelection): void;
}

/** A chip for each group, with its head count on `date`. */
export function WholeGroups({ ranch, date, only, filter, onPick }: Props): ReactNode {
  const selections = listGroupSelections({ ranch, date, only }, filter);
  if (selections.length === 0) return null;
  return (
    <View style={styles.groups}>
      <FieldFrame label="Add a whole group">
        <ChipBar>
          {selections.map((selection) => (
            <ChipButton
              key={`${selection.choice.groupId}-${selection.choice.part}`}
              label={dotted(selection.label, `${selection.animals.length}`)}
              onPress={() => onPick(selection)}
            />
          ))}
        </ChipBar>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({ groups: { paddingBottom: SPACE.sm } });
