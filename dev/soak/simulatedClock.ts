import { setImmediate as settle } from 'node:timers/promises';

interface Due {
  at: number;
  call: (() => void) | undefined;
}

/** Simulated time. Everything that waits, waits here, so a seed replays exactly. */
export class SimulatedClock {
  now = Date.UTC(2027, 0, 15, 12);
  /** Latest first. */
  private readonly due: Due[] = [];

  after(milliseconds: number, call: () => void): () => void {
    const added: Due = { at: this.now + milliseconds, call };
    let place = this.due.length;
    while (place > 0 && (this.due[place - 1] as Due).at <= added.at) place--;
    this.due.splice(place, 0, added);
    return () => {
      added.call = undefined;
    };
  }

  async pass(milliseconds: number, isOver = (): boolean => false): Promise<void> {
    const end = this.now + milliseconds;
    await settle();
    while (!isOver()) {
      const next = this.due.at(-1);
      this.now = Math.min(end, next?.at ?? end);
      if (!next || next.at > end) return;
      this.due.pop();
      if (!next.call) continue;
      next.call();
      await settle();
    }
  }

  /** Lets time pass until the promise settles. */
  async wait<Value>(promise: Promise<Value>): Promise<Value> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.pass(600_000, () => isSettled);
    if (!isSettled) throw new Error('Ten minutes passed, and it never settled.');
    return promise;
  }
}
