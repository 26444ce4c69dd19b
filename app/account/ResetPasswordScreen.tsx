import { useState, type ReactNode } from 'react';

import { EmptyState, Text } from '@/components';
import { resetInput } from '@/src/auth/credentials';
import { useSession } from '@/src/hooks/useSession';

import { StackPage } from '../shared/StackPage';
import { SubmitButton } from '../shared/SubmitButton';
import { useRecordForm } from '../shared/useRecordForm';
import { useSubmit } from '../shared/useRequest';
import { EMAIL_INPUT } from './inputs';
import type { AccountScreenProps } from './routes';

export function ResetPasswordScreen({ route, navigation }: AccountScreenProps<'ResetPassword'>): ReactNode {
  const { backend } = useSession();
  const [sentTo, setSentTo] = useState<string>();
  const form = useRecordForm(() => ({ ...route.params }));
  const request = useSubmit(form, resetInput, async ({ email }) => {
    await backend.sendPasswordReset(email);
    setSentTo(email);
  });
  return (
    <StackPage
      title="Reset your password"
      footer={sentTo ? null : <SubmitButton label="Email me a link" request={request} />}
    >
      {sentTo ? (
        <EmptyState
          icon="email-check-outline"
          title="Check your email"
          message={`If ${sentTo} has an account, a link for choosing a new password is on its way.`}
          actions={[{ label: 'Back to sign in', onPress: () => navigation.goBack() }]}
        />
      ) : (
        <>
          <Text tone="muted">You’ll get a link for choosing a new one. Your records stay as they are.</Text>
          <form.Text name="email" {...EMAIL_INPUT} returnKeyType="send" onSubmitEditing={request.submit} />
        </>
      )}
    </StackPage>
  );
}
