import type { Unsubscribe } from '@/src/devices';
import type { Id } from '@/src/records/ids';

/** Returns a function that keeps one watch running for each id that it was last given, and no others. */
export function watchEach(start: (id: Id) => Unsubscribe): (ids: readonly (Id | undefined)[]) => void {
  const running = new Map<Id, Unsubscribe>();
  return (ids) => {
    for (const [id, stop] of running) {
      if (ids.includes(id)) continue;
      stop();
      running.delete(id);
    }
    for (const id of ids) if (id && !running.has(id)) running.set(id, start(id));
  };
}
