import type { Devices } from '@/src/devices';
import type { LocalCopy } from '@/src/offline/localCopy';
import { Shelf, type Disks, type Holder } from '@/src/offline/shelf';
import { photoFileName } from '@/src/ranch/herd/photos';

import { PHOTOS_NOTE } from './photoQueue';
import type { UnsentSave } from './types';

/** Keeps the app's phone notes apart from the store's own. */
export function appNote(name: string): string {
  return `app/${name}`;
}

export function unsentOf({ queue }: LocalCopy): UnsentSave[] {
  return queue.summaries().map(({ id, label, savedAt }) => ({ label, savedAt, records: queue.unsentOf(id) }));
}

/** For a ranch whose store is not open. Photos go first, while the list of them is still there. */
export async function wipeRanch(disks: Disks & Pick<Devices, 'photoFiles'>, holder: Holder): Promise<void> {
  const shelf = new Shelf(disks, holder);
  const photos = await shelf.readNote<object>(appNote(PHOTOS_NOTE));
  for (const id of Object.keys(photos ?? {})) await disks.photoFiles.remove(photoFileName(id));
  await shelf.wipe();
}
