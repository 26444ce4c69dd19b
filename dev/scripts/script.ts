interface Stoppable {
  stop(): Promise<void>;
}

/** Hands something that is starting to the script, which stops it however the script ends. */
export type Own = <Thing extends Stoppable>(starting: Thing | Promise<Thing>) => Promise<Thing>;

/** Runs a command-line script. `main` returns the exit code, and an error is shown as its message alone. */
export function script(main: (own: Own) => Promise<number>): void {
  const owned: Promise<Stoppable | undefined>[] = [];
  const own: Own = (starting) => {
    const thing = Promise.resolve(starting);
    owned.push(thing.catch(() => undefined));
    return thing;
  };

  let ending = false;
  async function end(code: number, problem?: Error): Promise<void> {
    if (ending) return;
    ending = true;
    if (problem) console.error(`\n${problem.message}`);
    while (owned.length > 0) await (await owned.pop())?.stop();
    process.exit(code);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));
  // A closed terminal must not cut the shutdown short.
  process.stdout.on('error', () => void end(1));
  main(own).then(end, (problem: Error) => end(1, problem));
}
