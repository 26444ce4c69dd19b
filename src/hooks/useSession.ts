import { createContext, use } from 'react';

import type { Session } from '@/src/auth/session';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs SessionContext above it.');
  return session;
}
