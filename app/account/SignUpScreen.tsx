import type { ReactNode } from 'react';

import { Text } from '@/components';
import { SHORTEST_PASSWORD, signUpInput } from '@/src/auth/credentials';
import { useSession } from '@/src/hooks/useSession';

import { StackPage } from '../shared/StackPage';
import { SubmitButton } from '../shared/SubmitButton';
import { useRecordForm } from '../shared/useRecordForm';
import { useSubmit } from '../shared/useRequest';
import { EMAIL_INPUT } from './inputs';
import type { AccountScreenProps } from './routes';

export function SignUpScreen({ route }: AccountScreenProps<'SignUp'>): ReactNode {
  const session = useSession();
  const form = useRecordForm(() => ({ ...route.params, password: '' }));
  const request = useSubmit(form, signUpInput, async (credentials) =>
    session.admit(await session.backend.signUp(credentials)),
  );
  return (
    <StackPage title="Create an account" footer={<SubmitButton label="Create account" request={request} />}>
      <Text tone="muted">Everyone on the crew has their own. Next you start a ranch, or join one.</Text>
      <form.Text name="email" {...EMAIL_INPUT} />
      <form.Text
        name="password"
        label="Password"
        hint={`At least ${SHORTEST_PASSWORD} characters.`}
        secure
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={request.submit}
      />
    </StackPage>
  );
}
