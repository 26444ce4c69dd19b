import path from 'node:path';
import { DEMO_LOGINS, startDemoEmulators } from '@/dev/emulators/demo';
import { DEV_PORTS, LOOPBACK } from '@/dev/emulators/project';
import { requireFreePort } from '@/dev/ports';
import { launch, ROOT, type LaunchOptions, type Program } from '@/dev/processes';
import { script, type Own } from './script';

const APP_PORT = Number(process.env.APP_PORT || 8081);
const LOGINS = `
  Owner   ${DEMO_LOGINS.owner.email}   password: ${DEMO_LOGINS.owner.password}
  Hand    ${DEMO_LOGINS.hand.email}    password: ${DEMO_LOGINS.hand.password}

Ctrl-C stops everything and keeps the data.
`;

/** The tools' start-up chatter is held back; their later logs and errors are shown. */
let started = false;
function onOutput(text: string): void {
  if (started) process.stdout.write(text);
}

function startExpo(project: string, host: 'lan' | 'localhost', options: LaunchOptions): Program {
  const cwd = path.join(ROOT, 'dev', project);
  return launch('expo', ['start', '--host', host, '--port', String(APP_PORT)], { cwd, ...options });
}

/** Metro builds on the first request. Making it here means the address works as soon as it is printed. */
async function buildFirstBundle(expo: Program): Promise<void> {
  await expo.printed(/Waiting on/);
  const origin = `http://${LOOPBACK}:${APP_PORT}`;
  const page = await (await fetch(origin)).text();
  const bundle = await fetch(origin + /<script src="([^"]+)"/.exec(page)?.[1]);
  const body = await bundle.text();
  if (!bundle.ok) throw new Error(`The app did not build.\n${expo.output()}\n${body}`);
}

async function serveBrowser(own: Own): Promise<Promise<number>[]> {
  console.log('Starting the emulators and building the app. The first run takes a minute or two…');
  const expo = await own(startExpo('browser', 'localhost', { onOutput }));
  const starting = own(startDemoEmulators(LOOPBACK, onOutput));
  await Promise.all([starting.then((emulators) => emulators.seed()), buildFirstBundle(expo)]);
  console.log(`\nHeadgate is running at http://localhost:${APP_PORT}\n${LOGINS}`);
  return [expo.exited, (await starting).exited];
}

async function servePhone(own: Own): Promise<Promise<number>[]> {
  console.log('Starting the emulators, open to everyone on this network…');
  const emulators = await own(startDemoEmulators('0.0.0.0', onOutput));
  await emulators.seed();
  console.log(`\nOpen Headgate in Expo Go, on a phone on this network.\n${LOGINS}`);
  const expo = await own(startExpo('phone', 'lan', { interactive: true }));
  return [expo.exited, emulators.exited];
}

script(async (own) => {
  await requireFreePort(APP_PORT, 'the app', 'set APP_PORT to another');
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    await requireFreePort(port, `the ${name} emulator`, 'choose another in firebase.json');
  }
  const exits = await (process.argv.includes('--phone') ? servePhone(own) : serveBrowser(own));
  started = true;
  await own({ stop: async () => void (started = false) });
  return Promise.race(exits);
});
