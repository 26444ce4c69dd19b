import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : COMMANDS.flatMap((command) => directories.map((directory) => path.join(directory, command)));
  const found = candidates.find((candidate) => existsSync(candidate));
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its file.');
  return found;
}

/** For `chromium.launch`: the installed browser, unable to reach anything but this computer. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
