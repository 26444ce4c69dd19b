import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton, ListLine, Sheet, Text, useFeedback } from '@/components';
import { useRanch, useRanchStore } from '@/src/hooks/useRanch';
import { useSession } from '@/src/hooks/useSession';
import { memberName } from '@/src/ranch/core';
import { CALL_INPUTS } from '@/src/records/accounts';

import { NAME_INPUT } from '../account/inputs';
import { useAccountDeletion } from '../account/useAccountDeletion';
import { useNavigator } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { SubmitButton } from '../shared/SubmitButton';
import { useRecordForm } from '../shared/useRecordForm';
import { useRequest, useSubmit } from '../shared/useRequest';
import { ROLE_WORDS, unsentWords } from './words';

export function AccountScreen(): ReactNode {
  const ranch = useRanch();
  const { account } = useSession();
  const [isRenaming, setRenaming] = useState(false);
  const displayName = memberName(ranch, ranch.userId);
  return (
    <StackPage
      title="Your account"
      footerRule={false}
      footer={ranch.role === 'owner' ? <OwnerExit /> : <HandExits ranchName={ranch.settings.name} />}
    >
      <View>
        <ListLine
          icon="account-outline"
          title="Name"
          detail={displayName}
          chevron
          onPress={() => setRenaming(true)}
        />
        <ListLine icon="email-outline" title="Email" detail={account?.email} />
        <ListLine icon="barn" title={ROLE_WORDS[ranch.role]} detail={ranch.settings.name} />
      </View>
      {isRenaming && <NameSheet displayName={displayName} onClose={() => setRenaming(false)} />}
    </StackPage>
  );
}

function NameSheet({ displayName, onClose }: { displayName: string; onClose(): void }): ReactNode {
  const { backend } = useSession();
  const form = useRecordForm(() => ({ displayName }));
  const request = useSubmit(form, CALL_INPUTS.renameMember, async (input) => {
    await backend.call('renameMember', input);
    onClose();
  });
  return (
    <Sheet
      visible
      title="Change your name"
      onClose={onClose}
      footer={<SubmitButton label="Save name" request={request} />}
    >
      <form.Text name="displayName" {...NAME_INPUT} autoFocus onSubmitEditing={request.submit} />
    </Sheet>
  );
}

function OwnerExit(): ReactNode {
  const navigator = useNavigator();
  return (
    <>
      <Text variant="detail" tone="muted" align="center">
        An owner’s account is deleted with the ranch.
      </Text>
      <ActionButton
        look="danger"
        label="Request data deletion"
        onPress={() => navigator.navigate('DeleteRanch')}
      />
    </>
  );
}

function HandExits({ ranchName }: { ranchName: string }): ReactNode {
  const { backend } = useSession();
  const store = useRanchStore();
  const { ask } = useFeedback();
  const leaving = useRequest();
  const deletion = useAccountDeletion();

  async function leave(): Promise<void> {
    const unsent = unsentWords(store);
    const warning = unsent ? ` ${unsent}: you’ll be offered an export.` : '';
    const isSure = await ask({
      title: `Leave ${ranchName}?`,
      message: `The ranch and its photos are removed from this phone. What you recorded stays with it, under your name.${warning}`,
      confirm: 'Leave ranch',
      danger: true,
    });
    if (isSure) await leaving.run(() => backend.call('leaveRanch', {}));
  }

  function deleteAccount(): Promise<void> {
    const unsent = unsentWords(store);
    return deletion.start(unsent && ` ${unsent}, and will be lost.`);
  }

  return (
    <>
      <ActionButton look="outline" label="Leave this ranch" busy={leaving.busy} onPress={leave} />
      <ActionButton look="danger" label="Delete account" busy={deletion.busy} onPress={deleteAccount} />
    </>
  );
}
