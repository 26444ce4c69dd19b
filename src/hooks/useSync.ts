import type { SyncStatus } from '@/src/store/types';

import { useRanchStore } from './useRanch';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Part of the sync status. The status changes with every answer from the server, so pick narrowly. */
export function useSync<Part>(pick: (status: SyncStatus) => Part): Part {
  return useStoreWhileFocused(useRanchStore().sync, pick);
}

/** Whether this phone's first download of the ranch is incomplete. */
export function useIsDownloading(): boolean {
  return useSync((status) => status.download !== undefined);
}
