import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton, Notice, Page } from '@/components';
import { signInInput } from '@/src/auth/credentials';
import type { Farewell } from '@/src/auth/session';
import { useSession } from '@/src/hooks/useSession';

import { SubmitButton } from '../shared/SubmitButton';
import { useRecordForm } from '../shared/useRecordForm';
import { useSubmit } from '../shared/useRequest';
import { EMAIL_INPUT } from './inputs';
import { useAccountNavigator } from './routes';
import { Wordmark } from './Wordmark';

const FAREWELLS: Record<Farewell, { title: string; message: string }> = {
  expired: {
    title: 'Your sign-in has expired.',
    message: 'Everything you entered is still on this phone. Sign in to carry on.',
  },
  ranchDeleted: {
    title: 'The ranch was deleted.',
    message: 'Its records have been removed from this phone.',
  },
  accountDeleted: { title: 'Your account was deleted.', message: 'Nothing of it is left on this phone.' },
};

export function SignInScreen({ farewell, email = '' }: { farewell?: Farewell; email?: string }): ReactNode {
  const session = useSession();
  const navigator = useAccountNavigator();
  const password = useRef<TextInput>(null);
  const form = useRecordForm(() => ({ email, password: '' }));
  const request = useSubmit(form, signInInput, async (credentials) =>
    session.admit(await session.backend.signIn(credentials)),
  );
  const open = (screen: 'SignUp' | 'ResetPassword'): void =>
    navigator.navigate(screen, { email: form.getFieldValue('email') });

  return (
    <Page
      footerRule={false}
      footer={<ActionButton look="outline" label="Create an account" onPress={() => open('SignUp')} />}
    >
      <Wordmark />
      {farewell && <Notice {...FAREWELLS[farewell]} />}
      <form.Text
        name="email"
        {...EMAIL_INPUT}
        look="pill"
        icon="email-outline"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <form.Text
        name="password"
        label="Password"
        look="pill"
        icon="lock-outline"
        secure
        ref={password}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={request.submit}
      />
      <SubmitButton label="Sign in" request={request} />
      <ActionButton look="plain" label="Forgot password?" onPress={() => open('ResetPassword')} />
    </Page>
  );
}
