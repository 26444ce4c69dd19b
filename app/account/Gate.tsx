import { hide as hideSplash } from 'expo-splash-screen';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState, Page, Text, Waiting } from '@/components';
import { useSession } from '@/src/hooks/useSession';

import { RanchShell } from '../navigation/RanchShell';
import { AccountStack } from './AccountStack';
import { NoRanchScreen } from './NoRanchScreen';
import { OffCrewScreen } from './OffCrewScreen';
import { SignInScreen } from './SignInScreen';
import { SignOutButton } from './SignOutButton';
import { Wordmark } from './Wordmark';

/** Shows the ranch, or whichever step still stands between the user and it. */
export function Gate(): ReactNode {
  const session = useSession();
  // Deferred, so that React renders the navigators and Home in slices and not in one long task.
  const stage = useDeferredValue(useStore(session.stage), session.stage.getInitialState());
  const hasStarted = stage.name !== 'starting';
  useEffect(() => {
    if (hasStarted) hideSplash();
  }, [hasStarted]);

  switch (stage.name) {
    case 'starting':
      return null;
    case 'signedOut':
      return (
        <AccountStack key={stage.name}>
          <SignInScreen farewell={stage.farewell} email={stage.email} />
        </AccountStack>
      );
    case 'findingRanch':
      return (
        <Page footer={<SignOutButton />} footerRule={false}>
          <Wordmark />
          <Waiting label="Finding your ranch" />
          <Text variant="detail" tone="muted" align="center">
            This needs signal only the first time on a phone.
          </Text>
        </Page>
      );
    case 'noRanch':
      return (
        <AccountStack key={stage.name}>
          <NoRanchScreen ended={stage.ended} />
        </AccountStack>
      );
    case 'offCrew':
      return (
        <AccountStack key={stage.name}>
          <OffCrewScreen seat={stage.seat} store={stage.store} />
        </AccountStack>
      );
    case 'inRanch':
      return <RanchShell key={stage.store.ranch.getState().id} store={stage.store} />;
    case 'storageFailed':
      return (
        <Page>
          <EmptyState
            icon="alert-circle-outline"
            title="Can’t read this phone’s storage"
            message="Nothing has been erased. Free some space or restart the phone, then try again."
            actions={[{ label: 'Try again', onPress: () => session.refreshPointer() }]}
          />
        </Page>
      );
  }
}
