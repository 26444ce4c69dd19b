import { emulatorSettings, emulatorsForTests } from '@/dev/emulators/forTests';
import { buildWeb } from '@/dev/harness/webBuild';
import { launch } from '@/dev/processes';
import { script } from './script';

/** A time zone in which it is now about noon, so that the date cannot change during a run. */
function getMiddayTimeZone(): string {
  // The sign of an `Etc/GMT` zone is inverted: `Etc/GMT+6` is six hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

script(async (own) => {
  const [{ ports }] = await Promise.all([own(emulatorsForTests()), buildWeb()]);
  const args = ['test', ...process.argv.slice(2)];
  const env = { ...emulatorSettings(ports), TZ: getMiddayTimeZone() };
  const playwright = await own(launch('playwright', args, { env, interactive: true }));
  return playwright.exited;
});
