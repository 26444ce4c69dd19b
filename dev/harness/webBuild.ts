import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, run } from '@/dev/processes';

const PROJECT = path.join(ROOT, 'dev/browser');
export const WEB_BUILD = path.join(PROJECT, 'dist');
const STAMP = path.join(WEB_BUILD, 'sources.sha1');

const SOURCES = [
  ...['app', 'assets', 'components', 'constants', 'src'],
  ...['dev/browser', 'dev/emulators', 'dev/localMediaStore.ts'],
  ...['app.config.ts', 'firebase.json', 'package-lock.json'],
];
const NOT_BUNDLED = /\.test\.|^dev\/browser\/(dist|\.expo|node_modules)\//;

/** `sources` are files or directories relative to the project root. Tests are ignored. */
export function hashSources(sources: readonly string[]): string {
  const hash = createHash('sha1');
  const add = (entry: string): void => {
    const full = path.join(ROOT, entry);
    if (NOT_BUNDLED.test(entry)) return;
    if (statSync(full).isFile()) hash.update(entry).update(readFileSync(full));
    else for (const name of readdirSync(full).sort()) add(`${entry}/${name}`);
  };
  sources.forEach(add);
  return hash.digest('hex');
}

/** Exports the browser entry for production, unless the last export was made from the same sources. */
export async function buildWeb({ sourceMaps = false } = {}): Promise<void> {
  const flags = sourceMaps ? ['--source-maps'] : [];
  const stamp = [hashSources(SOURCES), ...flags].join(' ');
  // An export with source maps also serves a caller that needs none.
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8').startsWith(stamp)) return;
  await run('expo', ['export', '--platform', 'web', '--output-dir', WEB_BUILD, ...flags], { cwd: PROJECT });
  writeFileSync(STAMP, stamp);
}
