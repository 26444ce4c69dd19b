import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  ActionButton,
  Icon,
  ListLine,
  RecyclingList,
  SectionHeading,
  Strong,
  Text,
  themedStyles,
} from '@/components';
import { CORNER, LAYOUT, SPACE } from '@/constants/theme';
import { useRanch, useRanchStore } from '@/src/hooks/useRanch';
import { useSync } from '@/src/hooks/useSync';
import type { QueuedSave } from '@/src/offline/types';
import type { Ranch } from '@/src/ranch/core';
import { counted } from '@/src/records/text';

import { StackPage } from '../shared/StackPage';
import { DownloadProgress } from './DownloadProgress';
import { RejectedSave } from './RejectedSave';
import { StorageNotices } from './StorageNotices';
import { formatMoment, syncWords } from './words';

type Line = { type: 'heading'; title: string } | { type: 'rejected' | 'pending'; save: QueuedSave };

/** Newest first under each heading. */
function linesOf(saves: readonly QueuedSave[]): Line[] {
  const section = (title: string, type: 'rejected' | 'pending', listed: QueuedSave[]): Line[] =>
    listed.length > 0
      ? [{ type: 'heading', title }, ...listed.reverse().map((save) => ({ type, save }))]
      : [];
  const rejected = saves.filter((save) => save.rejected.length > 0);
  const pending = saves.filter((save) => save.pending > 0);
  return [...section('Rejected', 'rejected', rejected), ...section('Waiting to be sent', 'pending', pending)];
}

export function SyncScreen(): ReactNode {
  const ranch = useRanch();
  const store = useRanchStore();
  const saves = useSync((status) => status.saves);
  return (
    <StackPage
      hasInputs={false}
      title="Sync"
      scroll={false}
      footer={<ActionButton label="Sync now" icon="sync" onPress={store.syncNow} />}
    >
      <RecyclingList
        data={linesOf(saves)}
        getItemType={(line) => line.type}
        keyExtractor={(line) => (line.type === 'heading' ? line.title : `${line.type}${line.save.id}`)}
        ListHeaderComponent={<Overview ranch={ranch} />}
        renderItem={({ item }) => <QueueLine ranch={ranch} line={item} />}
        tabIndex={0}
      />
    </StackPage>
  );
}

function Overview({ ranch }: { ranch: Ranch }): ReactNode {
  const styles = useStyles();
  const { icon, label, advice, alert } = useSync(syncWords);
  const lastSync = useSync(({ lastSyncedAt }) => lastSyncedAt && formatMoment(lastSyncedAt, ranch.today));
  return (
    <View style={styles.overview}>
      <View style={styles.tile}>
        <View style={styles.state}>
          <Icon name={icon} size={28} tone={alert ? 'alert' : 'ink'} />
          <Text role="heading" aria-level={2} variant="heading" style={styles.label}>
            {label}
          </Text>
        </View>
        <Text tone="muted">{advice}</Text>
        <Text variant="detail" tone="muted">
          Last synced: <Strong tone="ink">{lastSync || 'Not yet'}</Strong>
        </Text>
      </View>
      <DownloadProgress />
      <StorageNotices />
    </View>
  );
}

function QueueLine({ ranch, line }: { ranch: Ranch; line: Line }): ReactNode {
  if (line.type === 'heading') return <SectionHeading title={line.title} />;
  if (line.type === 'rejected') return <RejectedSave ranch={ranch} save={line.save} />;
  const { label, savedAt, pending } = line.save;
  return (
    <ListLine
      title={label}
      detail={formatMoment(savedAt, ranch.today)}
      trailing={counted(pending, 'record')}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  overview: { gap: LAYOUT.gap, paddingBottom: LAYOUT.gap },
  tile: { gap: SPACE.sm, padding: LAYOUT.inset, borderRadius: CORNER.box, backgroundColor: palette.tile },
  state: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flexShrink: 1 },
}));
