import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SyncStatus } from '@/src/store/types';

import { useRanchStore } from './useRanch';

/** Part of the sync status. The status changes with every answer from the server, so pick narrowly. */
export function useSync<Part>(pick: (status: SyncStatus) => Part): Part {
  return useStore(useRanchStore().sync, useShallow(pick));
}
