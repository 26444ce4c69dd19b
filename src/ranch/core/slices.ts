import { phoneClock } from '@/src/scheduling/clock';
import { TimeSlicer } from '@/src/scheduling/timeSlicer';

/** Receives the completed fraction of a task, from 0 to 1. It cancels the task by throwing. */
export type ProgressCallback = (fraction: number) => void;

export const ignoreProgress: ProgressCallback = () => {};

/** Returns the callback for a subtask that spans the fractions `start` to `end` of its parent task. */
export function scaleProgress(onProgress: ProgressCallback, start: number, end: number): ProgressCallback {
  return (fraction) => onProgress(start + (end - start) * fraction);
}

// Shared by all calls, so that consecutive short lists cannot add up to one long task.
const slicer = new TimeSlicer(phoneClock);

/** Maps a long list in time slices, yielding to the event loop between them. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item, index: number) => Result,
  onYield?: (completedCount: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item, results.length));
    if (!slicer.shouldYield()) continue;
    onYield?.(results.length);
    await slicer.yieldToEventLoop();
  }
  return results;
}

export async function forEachInSlices<Item>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  visitItem: (item: Item) => void,
): Promise<void> {
  await mapInSlices(items, visitItem, (completedCount) => onProgress(completedCount / items.length));
}
