import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, Inline, Notice, Text, themedStyles, useFeedback, Waiting } from '@/components';
import { CORNER, SPACE } from '@/constants/theme';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanchStore } from '@/src/hooks/useRanch';
import { useSession } from '@/src/hooks/useSession';
import type { Id } from '@/src/records/ids';

import { useRequest } from '../shared/useRequest';

/** Always the server's own: a remembered code may have been renewed from another phone. */
export function JoinCode({ ranchId, ranchName }: { ranchId: Id; ranchName: string }): ReactNode {
  const styles = useStyles();
  const { backend } = useSession();
  const { share } = useDevices();
  const { ask } = useFeedback();
  const sharing = useRequest();
  const renewal = useRequest();
  const isOffline = useStore(useRanchStore().sync, ({ connection }) => connection === 'offline');
  const [code, setCode] = useState<string>();
  useEffect(() => backend.watchJoinCode(ranchId, setCode), [backend, ranchId]);

  async function renew(): Promise<void> {
    const isSure = await ask({
      title: 'Make a new code?',
      message: `${code} stops working. Everyone already on the crew stays.`,
      confirm: 'Make a new code',
    });
    if (isSure) await renewal.run(() => backend.call('renewJoinCode', {}));
  }

  if (!code && isOffline) return <Notice icon="cloud-off-outline" message="Connect to see the join code." />;
  if (!code) return <Waiting label="Getting the join code" />;
  const invitation = `Join ${ranchName} on Headgate: create an account, choose Join a ranch, and enter the code ${code}`;
  return (
    <>
      <View role="group" aria-label="Join code" style={styles.tile}>
        <Text variant="detail" tone="muted">
          Join code
        </Text>
        <Text variant="headline" selectable style={styles.code}>
          {code}
        </Text>
        <Text variant="detail" tone="muted" align="center">
          Anyone who has it can join as a hand.
        </Text>
      </View>
      <Inline>
        <ActionButton
          label="Share"
          icon="share-variant-outline"
          onPress={() => sharing.run(() => share.text(invitation))}
        />
        <ActionButton look="outline" label="New code" busy={renewal.busy} onPress={renew} />
      </Inline>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { alignItems: 'center', padding: SPACE.lg, borderRadius: CORNER.tile, backgroundColor: palette.tile },
  code: { letterSpacing: SPACE.xs },
}));
