import type { ReactNode } from 'react';

import { useSession } from '@/src/hooks/useSession';
import { CALL_INPUTS } from '@/src/records/accounts';

import { StackPage } from '../shared/StackPage';
import { SubmitButton } from '../shared/SubmitButton';
import { useRecordForm } from '../shared/useRecordForm';
import { useSubmit } from '../shared/useRequest';
import { NAME_INPUT } from './inputs';
import type { AccountScreenProps } from './routes';

export function JoinRanchScreen({ navigation }: AccountScreenProps<'JoinRanch'>): ReactNode {
  const session = useSession();
  const form = useRecordForm(() => ({ code: '', displayName: '' }));
  const request = useSubmit(form, CALL_INPUTS.joinRanch, async (input) => {
    await session.enterRanch('joinRanch', input);
    // With another ranch's code, the last ranch's unsent entries are still to be dealt with.
    if (session.stage.getState().name === 'offCrew') navigation.popTo('Start');
  });
  return (
    <StackPage title="Join a ranch" footer={<SubmitButton label="Join ranch" request={request} />}>
      <form.Text
        name="code"
        label="Join code"
        hint="The owner finds it under More, then Crew."
        autoCapitalize="characters"
        autoComplete="off"
      />
      <form.Text name="displayName" {...NAME_INPUT} returnKeyType="go" onSubmitEditing={request.submit} />
    </StackPage>
  );
}
