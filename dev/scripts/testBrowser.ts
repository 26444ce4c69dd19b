import { emulatorSettings, emulatorsForTests } from '@/dev/emulators/forTests';
import { buildWeb } from '@/dev/harness/webBuild';
import { launch } from '@/dev/processes';
import { script } from './script';

script(async (own) => {
  const [{ ports }] = await Promise.all([own(emulatorsForTests()), buildWeb()]);
  const args = ['test', ...process.argv.slice(2)];
  const playwright = await own(
    launch('playwright', args, { env: emulatorSettings(ports), interactive: true }),
  );
  return playwright.exited;
});
