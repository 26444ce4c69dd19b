import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EarTag, Text } from '@/components';
import { SPACE } from '@/constants/theme';

/** The height of the sign-in page. Any excess becomes padding, and a shorter screen omits the tagline. */
const CONTENT_HEIGHT = 640;

export function Wordmark(): ReactNode {
  const { height } = useSafeAreaFrame();
  const spareHeight = Math.max(0, height - CONTENT_HEIGHT);
  return (
    <View
      style={[
        styles.mark,
        { paddingTop: SPACE.sm + spareHeight / 3, paddingBottom: SPACE.sm + spareHeight / 8 },
      ]}
    >
      <View aria-hidden>
        <EarTag tag="H" size="logo" filled />
      </View>
      <Text role="heading" variant="headline">
        Headgate
      </Text>
      {spareHeight > 0 && (
        <Text tone="muted" align="center">
          Ranch records that work without signal
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center' } });
