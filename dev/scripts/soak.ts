import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import type { Fault } from '@/dev/soak/ledger';
import { runSchedule } from '@/dev/soak/schedule';

const MAX_PRINTED_FAULTS = 10;

interface ScheduleReport {
  seed: number;
  faults: Fault[];
  saved: number;
  steps: Record<string, number>;
}

/** Runs consecutive seeds, and sends each one's report to the parent process. */
async function runWorker(firstSeed: number, scheduleCount: number): Promise<void> {
  const crashes: Fault[] = [];
  const recordCrash = (error: Error): undefined =>
    void crashes.push({ type: 'crashed', detail: String(error.stack) });
  process.on('unhandledRejection', recordCrash);

  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed++) {
    const { faults = [], saved = 0, steps = {} } = (await runSchedule(seed).catch(recordCrash)) ?? {};
    // Node reports unhandled rejections only between macrotasks.
    await new Promise(setImmediate);
    process.send?.({
      seed,
      faults: [...faults, ...crashes.splice(0)],
      saved,
      steps,
    } satisfies ScheduleReport);
  }
}

function forkWorker(
  firstSeed: number,
  scheduleCount: number,
  onReport: (report: ScheduleReport) => void,
): Promise<void> {
  const worker = fork(__filename, [`--seed=${firstSeed}`, `--schedules=${scheduleCount}`]);
  return new Promise((resolve, reject) =>
    worker.on('message', onReport).on('error', reject).on('close', resolve),
  );
}

/** Divides the seeds among the cores, and prints the totals. */
async function runSoak(firstSeed: number, scheduleCount: number): Promise<void> {
  const faultCounts: Record<Fault['type'], number> = { lost: 0, doubled: 0, unlike: 0, crashed: 0 };
  const stepCounts: Record<string, number> = {};
  let savedCount = 0;
  let completedCount = 0;

  function addReport({ seed, faults, saved, steps }: ScheduleReport): void {
    for (const { type, detail } of faults) {
      if (++faultCounts[type] <= MAX_PRINTED_FAULTS) console.log(`seed ${seed}, ${type}: ${detail}`);
    }
    for (const [name, count] of Object.entries(steps)) stepCounts[name] = (stepCounts[name] ?? 0) + count;
    savedCount += saved;
    if (++completedCount % 1_000 === 0) console.log(`${completedCount} of ${scheduleCount}`);
  }

  const schedulesPerWorker = Math.ceil(scheduleCount / availableParallelism());
  const workers: Promise<void>[] = [];
  for (let offset = 0; offset < scheduleCount; offset += schedulesPerWorker) {
    workers.push(
      forkWorker(firstSeed + offset, Math.min(schedulesPerWorker, scheduleCount - offset), addReport),
    );
  }
  await Promise.all(workers);

  for (const [name, count] of Object.entries(stepCounts).sort())
    console.log(`${String(count).padStart(8)} ${name}`);
  const summary = Object.entries(faultCounts).map(([type, count]) => `${count} ${type}`);
  console.log(`${completedCount} schedules, ${savedCount} records saved: ${summary.join(', ')}`);
  const hasFaults = Object.values(faultCounts).some(Boolean);
  if (hasFaults || savedCount === 0 || completedCount < scheduleCount) process.exitCode = 1;
}

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, schedules: { type: 'string', default: '10000' } },
});
void (process.send ? runWorker : runSoak)(Number(values.seed), Number(values.schedules));
