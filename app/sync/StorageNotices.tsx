import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useRanchStore } from '@/src/hooks/useRanch';
import { useSync } from '@/src/hooks/useSync';

export function StorageNotices(): ReactNode {
  const store = useRanchStore();
  const { synced, unsent } = useSync((status) => status.unreadable);
  const isFull = useSync((status) => status.isStorageFailing);
  return (
    <>
      {isFull && (
        <Notice
          alert
          title="This phone is out of room."
          message="Free up some space, or new entries can’t be saved. What is already saved is safe."
        />
      )}
      {synced + unsent > 0 && (
        <Notice
          alert={unsent > 0}
          title="Some stored records couldn’t be read."
          message={
            unsent > 0
              ? 'They were set aside, and some had not been sent. Check your latest entries, and enter again any that are missing.'
              : 'They were set aside. The server has them all, and sends them again when there is signal.'
          }
          action={{ label: 'Got it', onPress: store.dismissUnreadable }}
        />
      )}
    </>
  );
}
