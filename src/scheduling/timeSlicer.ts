import type { Clock } from './clock';

const SLICE_MS = 40;
/** At least the size of a bulk action, so that one is never observed half applied. */
const CHUNK_SIZE = 500;

/** Splits long work into time slices, so that the UI can render and handle input between them. */
export class TimeSlicer {
  private sliceStartTime: number;

  constructor(private readonly clock: Clock) {
    this.sliceStartTime = clock.now();
  }

  shouldYield(): boolean {
    // The system time can be set backwards.
    return Math.abs(this.clock.now() - this.sliceStartTime) >= SLICE_MS;
  }

  /** Resolves in a later task, and starts a new slice. */
  async yieldToEventLoop(): Promise<void> {
    await new Promise<void>((resolve) => this.clock.after(0, resolve));
    this.sliceStartTime = this.clock.now();
  }

  async yieldIfNeeded(): Promise<void> {
    if (this.shouldYield()) await this.yieldToEventLoop();
  }

  /** Visits `items` in order, and yields only between chunks of `CHUNK_SIZE`. */
  async forEach<Item>(items: readonly Item[], visitItem: (item: Item, index: number) => void): Promise<void> {
    for (let start = 0; start < items.length; start += CHUNK_SIZE) {
      if (start > 0) await this.yieldIfNeeded();
      items.slice(start, start + CHUNK_SIZE).forEach((item, index) => visitItem(item, start + index));
    }
  }
}
