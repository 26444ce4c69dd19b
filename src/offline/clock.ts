export interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(milliseconds: number, call: () => void): () => void;
}

export const phoneClock: Clock = {
  now: () => Date.now(),
  after(milliseconds, call) {
    const timer = setTimeout(call, milliseconds);
    return () => clearTimeout(timer);
  },
};

/** One call that is either waiting or not. */
export class Alarm {
  private cancel: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly ring: () => void,
  ) {}

  /** Does nothing when it is already set. */
  set(milliseconds: number): void {
    this.cancel ??= this.clock.after(milliseconds, () => {
      this.cancel = undefined;
      this.ring();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}

const LONGEST_TURN_MS = 40;
const SLICE = 500;

/** Shares the one thread between long work and the screen. */
export class Pacer {
  private since: number;

  constructor(private readonly clock: Clock) {
    this.since = clock.now();
  }

  async breathe(): Promise<void> {
    if (Math.abs(this.clock.now() - this.since) < LONGEST_TURN_MS) return;
    await new Promise<void>((resolve) => this.clock.after(0, resolve));
    this.since = this.clock.now();
  }

  /** A list as short as a bulk event's is done in one turn. */
  async each<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Promise<void> {
    for (let start = 0; start < items.length; start += SLICE) {
      if (start > 0) await this.breathe();
      items.slice(start, start + SLICE).forEach((item, index) => visit(item, start + index));
    }
  }
}

/** Runs tasks one after another, whether or not the one before failed. */
export function createTurns(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
