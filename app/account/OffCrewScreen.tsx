import type { ReactNode } from 'react';

import {
  ActionButton,
  Inline,
  ListLine,
  Notice,
  Page,
  RecyclingList,
  SectionHeading,
  useFeedback,
} from '@/components';
import { LAYOUT } from '@/constants/theme';
import type { Seat } from '@/src/auth/remembered';
import { useDevices } from '@/src/hooks/useDevices';
import { useSession } from '@/src/hooks/useSession';
import { CSV_TYPE } from '@/src/ranch/reports/csv';
import { dayOf, formatDay } from '@/src/records/days';
import type { RanchStore } from '@/src/store/types';

import { useRequest } from '../shared/useRequest';
import { useAccountNavigator } from './routes';
import { SignOutButton } from './SignOutButton';
import { createUnsentCsv } from './unsentCsv';

/** For a former hand whose phone holds entries that the ranch never received. */
export function OffCrewScreen({ seat, store }: { seat: Seat; store: RanchStore }): ReactNode {
  const session = useSession();
  const navigator = useAccountNavigator();
  const { share } = useDevices();
  const { ask } = useFeedback();
  const { busy, run } = useRequest();

  async function exportEntries(): Promise<void> {
    await store.whenLoaded();
    const content = await createUnsentCsv(store.ranch.getState(), store.unsent());
    await share.file({ name: 'Unsent entries.csv', mimeType: CSV_TYPE, content });
  }

  async function discard(): Promise<void> {
    const isSure = await ask({
      title: 'Discard these entries?',
      message: 'This phone has the only copy, unless you have exported them.',
      confirm: 'Discard entries',
      danger: true,
    });
    if (isSure) await session.forget(seat);
  }

  return (
    <Page
      large
      title="Off the crew"
      scroll={false}
      footer={
        <>
          <ActionButton
            label="Export my entries"
            icon="share-variant-outline"
            busy={busy}
            onPress={() => run(exportEntries)}
          />
          <Inline>
            <ActionButton look="plain" label="Discard" onPress={discard} />
            <SignOutButton />
          </Inline>
        </>
      }
    >
      <RecyclingList
        data={store.unsent()}
        ListHeaderComponentStyle={{ gap: LAYOUT.gap }}
        ListHeaderComponent={
          <>
            <Notice
              icon="account-off-outline"
              title={`You’re no longer on ${store.ranch.getState().settings.name}.`}
              message="Some of your entries never reached it. Export them for the owner, or join again and they’ll be sent."
            />
            <ActionButton
              look="outline"
              label="Join again with a code"
              onPress={() => navigator.navigate('JoinRanch')}
            />
            <SectionHeading title="Never sent" />
          </>
        }
        renderItem={({ item }) => <ListLine title={item.label} trailing={formatDay(dayOf(item.savedAt))} />}
      />
    </Page>
  );
}
