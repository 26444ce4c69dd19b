import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListLine, ProgressLine, Strong, Text, TextLink } from '@/components';
import { SPACE } from '@/constants/theme';
import type { Chute } from '@/src/ranch/chute/entry';
import { describeSetup } from '@/src/ranch/chute/workings';

import { useNavigator } from '../navigation/routes';

interface Props {
  workingId: string;
  worked: number;
  total: number;
}

export function ChuteProgress({ workingId: id, worked, total }: Props): ReactNode {
  const navigator = useNavigator();
  return (
    <View>
      <View style={styles.counts}>
        <Text variant="detail" tone="muted">
          <Strong tone="ink">{worked}</Strong> of {total} worked
        </Text>
        <TextLink
          tone="muted"
          label={worked < total ? `${total - worked} not seen` : 'All seen'}
          onPress={() => navigator.navigate('Working', { id, list: worked < total ? 'notSeen' : 'worked' })}
        />
      </View>
      <ProgressLine label="Head worked" progress={worked / total} />
    </View>
  );
}

/** Shown between animals. */
export function ChuteLinks({ ranch, working }: Chute): ReactNode {
  const navigator = useNavigator();
  const { id } = working;
  return (
    <>
      <ListLine
        chevron
        icon="flag-checkered"
        title="Summary and finish"
        onPress={() => navigator.navigate('Working', { id })}
      />
      <ListLine
        chevron
        icon="tune-variant"
        title="Products and lots"
        detail={describeSetup(ranch, working)}
        onPress={() => navigator.navigate('ChuteSetup', { id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACE.md,
    marginBottom: -SPACE.sm,
  },
});
