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

function hashSources(): string {
  const hash = createHash('sha1');
  const add = (entry: string): void => {
    const full = path.join(ROOT, entry);
    if (NOT_BUNDLED.test(entry)) return;
    if (statSync(full).isFile()) hash.update(entry).update(readFileSync(full));
    else for (const name of readdirSync(full).sort()) add(`${entry}/${name}`);
  };
  SOURCES.forEach(add);
  return hash.digest('hex');
}

/** Exports the browser entry for production, unless the last export was made from the same sources. */
export async function buildWeb(): Promise<void> {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  await run('expo', ['export', '--platform', 'web', '--output-dir', WEB_BUILD], { cwd: PROJECT });
  writeFileSync(STAMP, sources);
}
