import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EarTag, Text } from '@/components';
import { SPACE } from '@/constants/theme';

/** What the sign-in page needs. A taller screen shares the rest out; a shorter one drops the motto. */
const CONTENT_HEIGHT = 640;

export function Wordmark(): ReactNode {
  const { height } = useSafeAreaFrame();
  const room = Math.max(0, height - CONTENT_HEIGHT);
  return (
    <View style={[styles.mark, { paddingTop: SPACE.sm + room / 3, paddingBottom: SPACE.sm + room / 8 }]}>
      <View aria-hidden>
        <EarTag tag="H" size="logo" filled />
      </View>
      <Text role="heading" variant="headline">
        Headgate
      </Text>
      {room > 0 && (
        <Text tone="muted" align="center">
          Ranch records that work without signal
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center' } });
