import type { ReactNode } from 'react';

import { ActionButton } from '@/components';
import { useSession } from '@/src/hooks/useSession';

export function SignOutButton(): ReactNode {
  const session = useSession();
  return <ActionButton look="plain" label="Sign out" onPress={() => session.signOut()} />;
}
