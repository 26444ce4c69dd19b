import { useEffect } from 'react';

import { usePhotoQueue } from '@/src/hooks/usePhotoQueue';

/** Uploads photos for as long as it is mounted. */
export function PhotoUploads(): null {
  const queue = usePhotoQueue();
  useEffect(() => queue.start(), [queue]);
  return null;
}
