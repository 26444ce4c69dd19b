import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressLine, Strong, Text, TextLink } from '@/components';
import { SPACE } from '@/constants/theme';
import { useRanchStore } from '@/src/hooks/useRanch';
import { useSync } from '@/src/hooks/useSync';

/** How far a new phone's first download has come. Nothing, once it is complete. */
export function DownloadProgress(): ReactNode {
  const store = useRanchStore();
  const download = useSync((status) => status.download);
  const isPaused = useSync(({ connection }) => connection === 'offline' || connection === 'refused');
  const loaded = useStore(store.ranch, (ranch) => ranch.loaded);
  const { figure } = useStore(store.ranch, (ranch) => ranch.measures.number);
  if (!download) return null;
  const { received, total } = download;
  const count = total
    ? `${figure(received)} of ${figure(total)} records`
    : `${figure(received)} records so far`;
  return (
    <View style={styles.block}>
      <Text variant="detail" tone="muted">
        <Strong tone="ink">{isPaused ? 'Download paused' : 'Downloading the ranch'}</Strong>
        {received > 0 && ` · ${count}`}
      </Text>
      {total !== undefined && <ProgressLine label="First download" progress={received / total} />}
      {loaded ? (
        <Text variant="detail" tone="muted">
          Counts and withdrawal holds may be incomplete until it ends.
          {isPaused && ' It carries on when there is signal.'}
        </Text>
      ) : (
        received > 0 && <TextLink label="Start without waiting" onPress={store.stopWaiting} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.sm, paddingVertical: SPACE.xs } });
