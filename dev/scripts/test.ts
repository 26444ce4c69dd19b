import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { launch, ROOT, type LaunchOptions } from '@/dev/processes';
import { script, type Own } from './script';

const REPORTS = path.join(ROOT, '.cache/reports');
const reportOf = (name: string): string => path.join(REPORTS, `${name}.json`);

interface Counts {
  passed: number;
  failed: number;
  skipped: number;
}

/** An npm script, with what makes it write a report if it runs tests. */
interface Step extends LaunchOptions {
  name: string;
  args?: string[];
}

const vitest = (name: string): Step => ({
  name,
  args: ['--reporter=default', '--reporter=json', `--outputFile.json=${reportOf(name)}`],
});

const SIDE_BY_SIDE: Step[] = [
  vitest('test:rules'),
  { name: 'typecheck' },
  vitest('test:unit'),
  { name: 'lint' },
  { name: 'test:native', args: ['--json', `--outputFile=${reportOf('test:native')}`] },
  { name: 'format:check' },
];

/** These keep every core busy by themselves, so they run last and alone. */
const BROWSER_TESTS: Step = {
  name: 'test:e2e',
  args: ['--reporter=list,json'],
  env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('test:e2e') },
  interactive: true,
};

function readCounts(name: string): Counts | undefined {
  if (!existsSync(reportOf(name))) return undefined;
  const { stats, ...report } = JSON.parse(readFileSync(reportOf(name), 'utf8'));
  return stats
    ? { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped }
    : { passed: report.numPassedTests, failed: report.numFailedTests, skipped: report.numPendingTests };
}

async function runStep(own: Own, { name, args = [], ...options }: Step): Promise<Counts> {
  const startedAt = Date.now();
  const program = await own(launch('npm', ['run', '--silent', name, '--', ...args], options));
  const ok = (await program.exited) === 0;
  const seconds = Math.round((Date.now() - startedAt) / 1000);

  const counts = readCounts(name);
  const { passed = 0, failed = 0, skipped = 0 } = counts ?? {};
  const tests = counts ? `; ${passed} of ${passed + failed} tests pass, ${skipped} skipped` : '';
  if (!ok) console.log(program.output());
  console.log(`${ok ? '✓' : '✗'} ${name} (${seconds} s${tests})`);
  // A step that fails outside any test still has to show in the total.
  return { passed, failed: ok ? failed : Math.max(failed, 1), skipped };
}

script(async (own) => {
  rmSync(REPORTS, { recursive: true, force: true });
  mkdirSync(REPORTS, { recursive: true });

  const results: Counts[] = [];
  const waiting = SIDE_BY_SIDE.values();
  const lane = async (): Promise<void> => {
    for (const step of waiting) results.push(await runStep(own, step));
  };
  await Promise.all([lane(), lane()]);
  results.push(await runStep(own, BROWSER_TESTS));

  const total = (count: keyof Counts): number => results.reduce((sum, result) => sum + result[count], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return total('failed') > 0 ? 1 : 0;
});
