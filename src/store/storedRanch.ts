import { phoneClock } from '@/src/offline/clock';
import { LocalCopy } from '@/src/offline/localCopy';
import { Shelf, type Disks, type Holder } from '@/src/offline/shelf';
import { SIZES } from '@/src/offline/sizes';

import type { UnsentSave } from './types';

export function unsentOf({ queue }: LocalCopy): UnsentSave[] {
  return queue.summaries().map(({ id, label, savedAt }) => ({ label, savedAt, records: queue.unsentOf(id) }));
}

// These three are for a ranch whose store is not open.

export async function readUnsent(disks: Disks, holder: Holder): Promise<UnsentSave[]> {
  const copy = new LocalCopy(new Shelf(disks, holder), phoneClock, SIZES, () => {});
  await copy.open();
  return unsentOf(copy);
}

/** Pending and rejected records together. */
export async function countUnsent(disks: Disks, holder: Holder): Promise<number> {
  return (await readUnsent(disks, holder)).reduce((count, { records }) => count + records.length, 0);
}

export function wipeRanch(disks: Disks, holder: Holder): Promise<void> {
  return new Shelf(disks, holder).wipe();
}
