import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice, Text } from '@/components';
import { usePhotoQueue } from '@/src/hooks/usePhotoQueue';
import type { Photo } from '@/src/ranch/herd/photos';
import { counted } from '@/src/records/text';

/** Says which of these photos are on this phone and nowhere else, and why. */
export function UploadNotice({ photos }: { photos: readonly Photo[] }): ReactNode {
  const queue = usePhotoQueue();
  const held = useStore(queue.held);
  const here = photos.filter(({ id }) => held[id]);
  const states = here.map((photo) => queue.stateOf(photo, held));
  const failed = here.filter((_, index) => states[index] === 'failed');
  if (failed.length > 0) {
    const retry = (): void => void queue.retry(failed.map(({ id }) => id));
    return (
      <Notice
        alert
        message={`${counted(failed.length, 'photo')} failed to upload.`}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (states.every((state) => state === 'uploaded')) return null;
  return (
    <Text variant="caption" tone="muted">
      {states.includes('pending') ? 'Upload pending' : 'On this phone only'}
    </Text>
  );
}
