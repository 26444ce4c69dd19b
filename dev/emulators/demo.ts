import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';
import { ROOT } from '@/dev/processes';
import { createDemoRanch } from '@/dev/sample/demo';
import { DEV_PORTS } from './project';
import { seedRanch } from './seed';
import { startEmulators } from './start';

const DATA_DIRECTORY = path.join(ROOT, '.firebase/demo');

export const DEMO_LOGINS = {
  owner: { email: 'owner@example.com', password: 'headgate' },
  hand: { email: 'hand@example.com', password: 'headgate' },
};

interface DemoEmulators {
  /** Does nothing when an earlier run left its data. */
  seed(): Promise<void>;
  exited: Promise<number>;
  stop(): Promise<void>;
}

/** The emulators for development: on fixed ports, with data that outlasts a restart. */
export async function startDemoEmulators(
  host: string,
  onOutput: (text: string) => void,
): Promise<DemoEmulators> {
  let seeded = existsSync(path.join(DATA_DIRECTORY, 'firebase-export-metadata.json'));
  await mkdir(path.dirname(DATA_DIRECTORY), { recursive: true });
  const emulators = await startEmulators({ ports: DEV_PORTS, host, dataDirectory: DATA_DIRECTORY, onOutput });

  return {
    exited: emulators.exited,
    async seed() {
      if (seeded) return;
      console.log('Filling the demo ranch…');
      const today = dayjs().format('YYYY-MM-DD');
      await seedRanch(DEV_PORTS, (crew) => createDemoRanch({ ...crew, today }), DEMO_LOGINS);
      seeded = true;
    },
    async stop() {
      console.log('\nSaving the emulators’ data and stopping…');
      await emulators.stop();
      // Half a ranch would be taken for a whole one next time.
      if (!seeded) await rm(DATA_DIRECTORY, { recursive: true, force: true });
    },
  };
}
