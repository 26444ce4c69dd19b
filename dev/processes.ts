import { spawn } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

/** Keeps every tool on this computer: no update checks, telemetry or search for a cloud metadata server. */
const STAY_LOCAL = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Or Expo downloads a debugger, and announces itself by Bonjour and DHCP.
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  npm_config_update_notifier: 'false',
};

export interface LaunchOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Hands the terminal to the program, in place of collecting what it prints. */
  interactive?: boolean;
  /** Keeps Ctrl-C from reaching the program, so that only `stop` ends it. */
  shielded?: boolean;
  onOutput?(text: string): void;
}

export interface Program {
  /** Its exit code. */
  exited: Promise<number>;
  output(): string;
  /** Rejects, with all that the program printed, if it exits first. */
  printed(pattern: RegExp): Promise<void>;
  stop(): Promise<void>;
}

export function launch(command: string, args: string[], options: LaunchOptions = {}): Program {
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  const child = spawn(command, args, {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, ...STAY_LOCAL, PATH, ...options.env },
    stdio: options.interactive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    detached: options.shielded,
  });

  let output = '';
  const watchers = new Set<() => void>();
  const collect = (text: string): void => {
    output += text;
    options.onOutput?.(text);
    watchers.forEach((watcher) => watcher());
  };
  child.stdout?.setEncoding('utf8').on('data', collect);
  child.stderr?.setEncoding('utf8').on('data', collect);
  child.on('error', (error) => collect(`Could not run ${command}. Is it installed? (${error.message})\n`));
  const exited = new Promise<number>((resolve) => child.on('close', (code) => resolve(code ?? 1)));

  return {
    exited,
    output: () => output,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const watcher = (): void => {
          if (!pattern.test(output)) return;
          watchers.delete(watcher);
          resolve();
        };
        watchers.add(watcher);
        watcher();
        void exited.then(() => reject(new Error(`${command} stopped early:\n${output}`)));
      }),
    async stop() {
      if (!child.killed) child.kill('SIGINT');
      await exited;
    },
  };
}

/** Runs a program to its end, and throws what it printed if it fails. */
export async function run(command: string, args: string[], options?: LaunchOptions): Promise<string> {
  const program = launch(command, args, options);
  if ((await program.exited) !== 0)
    throw new Error(`${command} ${args.join(' ')} failed.\n${program.output()}`);
  return program.output();
}
