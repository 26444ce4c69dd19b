import type { ReactNode } from 'react';

import { ActionButton, Inline, ListLine, Notice, Page, Section, Text } from '@/components';
import { useSession } from '@/src/hooks/useSession';
import type { Ending } from '@/src/records/accounts';

import { useAccountNavigator } from './routes';
import { SignOutButton } from './SignOutButton';
import { useAccountDeletion } from './useAccountDeletion';
import { Wordmark } from './Wordmark';

const ENDINGS: Record<Ending, string> = {
  left: 'You have left the ranch. What you recorded stays with it.',
  removed: 'The owner has taken you off the crew. What you recorded stays with the ranch.',
  deleted: 'The ranch that you were on has been deleted.',
};

export function NoRanchScreen({ ended }: { ended?: Ending }): ReactNode {
  const { account } = useSession();
  const navigator = useAccountNavigator();
  const deletion = useAccountDeletion();
  return (
    <Page
      footerRule={false}
      footer={
        <>
          <Text variant="detail" tone="muted" align="center">
            Signed in as {account?.email}
          </Text>
          <Inline>
            <SignOutButton />
            <ActionButton
              look="plain"
              label="Delete account"
              busy={deletion.busy}
              onPress={() => deletion.start()}
            />
          </Inline>
        </>
      }
    >
      <Wordmark />
      {ended && <Notice message={ENDINGS[ended]} />}
      <Section title="Your ranch">
        <ListLine
          icon="barn"
          title="Create a ranch"
          detail="You own or manage it"
          chevron
          onPress={() => navigator.navigate('CreateRanch')}
        />
        <ListLine
          icon="account-multiple-outline"
          title="Join a ranch"
          detail="With the code from its owner"
          chevron
          onPress={() => navigator.navigate('JoinRanch')}
        />
      </Section>
    </Page>
  );
}
