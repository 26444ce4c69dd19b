import { useIsDownloading } from '@/src/hooks/useSync';
import type { Ranch } from '@/src/ranch/core';
import { findClashes } from '@/src/ranch/herd/duplicates';

/** Empty during the first download: until its sale arrives, a tag's former holder looks like a duplicate. */
export function useClashes(ranch: Ranch): ReturnType<typeof findClashes> {
  return useIsDownloading() ? [] : findClashes(ranch);
}
