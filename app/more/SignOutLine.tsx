import type { ReactNode } from 'react';

import { ListLine, useFeedback } from '@/components';
import { useRanchStore } from '@/src/hooks/useRanch';
import { useSession } from '@/src/hooks/useSession';

import { unsentWords } from './words';

export function SignOutLine(): ReactNode {
  const session = useSession();
  const store = useRanchStore();
  const { ask } = useFeedback();

  async function signOut(): Promise<void> {
    const unsent = unsentWords(store);
    const kept = unsent ? `${unsent} yet, and will wait on this phone until you sign in here again. ` : '';
    const message = `${kept}You’ll need signal to sign back in.`;
    if (await ask({ title: 'Sign out?', message, confirm: 'Sign out' })) await session.signOut();
  }

  return <ListLine title="Sign out" icon="logout" onPress={signOut} />;
}
