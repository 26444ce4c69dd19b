import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton, Inline, Text, themedStyles, useFeedback } from '@/components';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import { useRanchStore } from '@/src/hooks/useRanch';
import type { QueuedSave } from '@/src/offline/types';
import type { Ranch } from '@/src/ranch/core';
import { nameRecord } from '@/src/ranch/disputes/words';
import { counted, dotted } from '@/src/records/text';

import { formatMoment } from './words';

const NAMED_RECORDS = 3;

export function RejectedSave({ ranch, save }: { ranch: Ranch; save: QueuedSave }): ReactNode {
  const styles = useStyles();
  const store = useRanchStore();
  const { ask, toast } = useFeedback();
  const count = save.rejected.length;

  async function discard(): Promise<void> {
    const isSure = await ask({
      title: `Discard ${counted(count, 'record')}?`,
      message:
        'This phone goes back to what the server has, and whatever depended on the change is taken back too. This can’t be undone.',
      confirm: 'Discard',
      danger: true,
    });
    if (!isSure) return;
    const failure = await store.discard(save.id).catch((error: Error) => error);
    toast({ message: failure?.message ?? 'Discarded' });
  }

  return (
    <View role="group" aria-label={save.label} style={styles.box}>
      <View>
        <Text variant="item">{save.label}</Text>
        <Text variant="detail" tone="alert">
          {dotted(`${counted(count, 'record')} rejected`, formatMoment(save.savedAt, ranch.today))}
        </Text>
      </View>
      <View>
        {save.rejected.slice(0, NAMED_RECORDS).map((record, place) => (
          <Text key={place} variant="detail" tone="muted">
            {nameRecord(ranch, record.kind, record.document)}
          </Text>
        ))}
        {count > NAMED_RECORDS && (
          <Text variant="detail" tone="muted">
            and {count - NAMED_RECORDS} more
          </Text>
        )}
      </View>
      <Inline minWidth={110}>
        <ActionButton label="Discard" look="outline" onPress={discard} />
        <ActionButton label="Retry" onPress={() => store.retry(save.id)} />
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    gap: LAYOUT.gap,
    marginTop: SPACE.sm,
    padding: LAYOUT.inset,
    borderRadius: CORNER.box,
    borderWidth: 1,
    borderColor: palette.alert,
  },
}));
