import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_PROJECT } from '@/dev/emulators/project';
import { ROOT, run } from '@/dev/processes';
import { script } from './script';

const DIST = path.join(ROOT, 'dist');
const PLATFORMS = ['android', 'ios'] as const;
/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

async function readJson<Value>(file: string): Promise<Value> {
  return JSON.parse(await readFile(path.join(DIST, file), 'utf8'));
}

async function requireReleaseOnly(bundle: string): Promise<void> {
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.tsx'))
    throw new Error(`The source map of ${bundle} lacks the release entry.`);

  const strays = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  if (strays.length > 0) throw new Error(`${bundle} holds development code:\n${strays.join('\n')}`);

  const code = await readFile(path.join(DIST, bundle));
  if (code.includes(DEMO_PROJECT.projectId)) throw new Error(`${bundle} names the emulators’ project.`);
  console.log(`dist/${bundle}: ${(code.length / 1e6).toFixed(1)} MB, nothing from dev/`);
}

script(async () => {
  console.log('Exporting the Android and iOS bundles…');
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await run('expo', ['export', ...platforms, ...BYTECODE, '--source-maps', '--output-dir', DIST]);
  const { fileMetadata } = await readJson<Metadata>('metadata.json');
  for (const platform of PLATFORMS) await requireReleaseOnly(fileMetadata[platform].bundle);
  return 0;
});
