import { expect, test } from 'vitest';

import { seededRandom } from '@/dev/sample/random';
import { Disk } from '@/dev/soak/disk';
import { Shelf } from '@/src/offline/shelf';

function openShelf(disk: Disk, onKill = () => {}): Shelf {
  const after = (_milliseconds: number, callback: () => void) => {
    queueMicrotask(callback);
    return () => {};
  };
  return new Shelf(disk.mount({ after, kill: onKill }), { userId: 'user', ranchId: 'ranch' });
}

test('a note keeps its old or new value when iOS kills the app during a write that shrinks it', async () => {
  const [oldValue, newValue] = ['x'.repeat(2_000), 'short'];
  for (let seed = 1; seed <= 20; seed++) {
    const disk = new Disk('ios', seededRandom(seed));
    await openShelf(disk).writeNote('photos', oldValue);
    disk.writesUntilKill = 1;
    await new Promise<void>((onKill) => void openShelf(disk, onKill).writeNote('photos', newValue));
    expect([oldValue, newValue]).toContain(await openShelf(disk).readNote('photos'));
  }
});
