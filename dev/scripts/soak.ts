import { parseArgs } from 'node:util';

import type { Fault } from '@/dev/soak/ledger';
import { runSchedule } from '@/dev/soak/schedule';

async function soak(first: number, schedules: number): Promise<void> {
  const faults: Record<Fault['type'], number> = { lost: 0, doubled: 0, unlike: 0, crashed: 0 };
  const steps: Record<string, number> = {};
  let saved = 0;
  let seed = first;
  const note = ({ type, detail }: Fault): void => {
    if (++faults[type] <= 10) console.log(`seed ${seed}, ${type}: ${detail}`);
  };
  const crash = (error: Error): undefined => void note({ type: 'crashed', detail: String(error.stack) });
  process.on('unhandledRejection', crash);

  for (; seed < first + schedules; seed++) {
    const result = await runSchedule(seed).catch(crash);
    result?.faults.forEach(note);
    saved += result?.saved ?? 0;
    for (const [name, count] of Object.entries(result?.steps ?? {})) steps[name] = (steps[name] ?? 0) + count;
    if ((seed - first + 1) % 1_000 === 0) console.log(`${seed - first + 1} of ${schedules}`);
  }

  for (const [name, count] of Object.entries(steps).sort())
    console.log(`${String(count).padStart(8)} ${name}`);
  const counts = Object.entries(faults).map(([type, count]) => `${count} ${type}`);
  console.log(`${schedules} schedules, ${saved} records saved: ${counts.join(', ')}`);
  if (saved === 0 || Object.values(faults).some(Boolean)) process.exitCode = 1;
}

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, schedules: { type: 'string', default: '10000' } },
});
void soak(Number(values.seed), Number(values.schedules));
