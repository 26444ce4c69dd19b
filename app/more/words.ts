import type { Role } from '@/src/records/ranch';
import { counted } from '@/src/records/text';
import type { RanchStore } from '@/src/store/types';

/** "3 records haven’t reached the ranch", or nothing when all have. */
export function unsentWords(store: RanchStore): string | undefined {
  const { pending, rejected } = store.sync.getState();
  const count = pending + rejected;
  return count > 0 ? `${counted(count, 'record hasn’t', 'records haven’t')} reached the ranch` : undefined;
}

export const ROLE_WORDS: Record<Role, string> = { owner: 'Owner', hand: 'Ranch hand' };
