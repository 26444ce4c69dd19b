import { emulatorSettings, emulatorsForTests } from '@/dev/emulators/forTests';
import { launch } from '@/dev/processes';
import { script } from './script';

script(async (own) => {
  const { ports } = await own(emulatorsForTests());
  const args = ['run', '--project', 'emulated', ...process.argv.slice(2)];
  const vitest = await own(launch('vitest', args, { env: emulatorSettings(ports), interactive: true }));
  return vitest.exited;
});
