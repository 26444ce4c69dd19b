import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Strong, Text, themedStyles, Touchable } from '@/components';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import type { Ranch } from '@/src/ranch/core';
import { animalsWith } from '@/src/ranch/herd/counts';
import type { HerdStatus } from '@/src/records/schemas/herd';

import { useNavigator } from '../navigation/routes';

const COLUMNS: HerdStatus[][] = [
  ['sold', 'dead'],
  ['culled', 'missing'],
];

export function HeadCount({ ranch }: { ranch: Ranch }): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const count = (status: HerdStatus): string =>
    ranch.measures.number.figure(animalsWith(ranch, status).length);
  return (
    <Touchable
      label={null}
      style={styles.tile}
      onPress={() => navigator.navigate('Tabs', { screen: 'Herd' })}
    >
      <View>
        <Text variant="detail" tone="muted">
          Active
        </Text>
        <Text variant="headline">
          {count('active')}
          <Text variant="detail" tone="muted">
            <Strong> head</Strong>
          </Text>
        </Text>
      </View>
      <View style={styles.others}>
        {COLUMNS.map((column) => (
          <View key={column.join()} style={styles.column}>
            {column.map((status) => (
              <StatusCount key={status} status={status} count={count(status)} />
            ))}
          </View>
        ))}
      </View>
    </Touchable>
  );
}

function StatusCount({ status, count }: { status: HerdStatus; count: string }): ReactNode {
  return (
    <Text variant="detail" tone="muted">
      <Strong tone="ink">{count}</Strong> {status}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingHorizontal: LAYOUT.inset,
    paddingVertical: LAYOUT.gap,
    borderRadius: CORNER.box,
    backgroundColor: palette.tile,
  },
  others: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACE.lg },
  column: { gap: SPACE.xs / 2 },
}));
