import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, themedStyles } from '@/components';
import { CORNER, SPACE } from '@/constants/theme';
import { workedAt } from '@/src/ranch/chute/roster';

import type { EntryProps } from './InTheChute';
import { alreadyWorked } from './words';

/** Marks an animal's second pass prominently enough to prevent a second injection. */
export function RepeatBanner({ ranch, working, animal }: EntryProps): ReactNode {
  const styles = useStyles();
  const firstPassTime = workedAt(ranch, working, animal);
  if (firstPassTime === undefined) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="hand-back-right-outline" tone="inverse" />
      <Text variant="strong" tone="inverse" style={styles.label}>
        {alreadyWorked(firstPassTime, ranch.today)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: CORNER.box,
    backgroundColor: palette.alert,
  },
  label: { flexShrink: 1 },
}));
