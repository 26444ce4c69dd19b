import { mkdir, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePorts } from '@/dev/ports';
import { launch, ROOT, run } from '@/dev/processes';
import { startWeatherStandIn } from '@/dev/weather/standIn';
import firebaseJson from '@/firebase.json';
import { DEMO_PROJECT, LOOPBACK, type EmulatorPorts } from './project';

export interface Emulators {
  ports: EmulatorPorts;
  stop(): Promise<void>;
}

interface EmulatorOptions {
  /** Free ones unless given. */
  ports?: EmulatorPorts;
  host?: string;
  /** Where data is read from at the start and saved at the end. Without it, nothing is kept. */
  dataDirectory?: string;
  onOutput?(text: string): void;
}

/** The CLI takes ports only from a config file, so each run gets a directory with a copy of firebase.json. */
async function prepareDirectory(
  directory: string,
  { ports, host = LOOPBACK }: EmulatorOptions,
): Promise<EmulatorPorts> {
  const free = await freePorts([
    'auth',
    'firestore',
    'functions',
    'socket',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ]);
  const { auth, firestore, functions } = ports ?? free;
  const config = {
    firestore: { rules: path.join(ROOT, firebaseJson.firestore.rules) },
    functions: {
      source: path.relative(directory, path.join(ROOT, firebaseJson.functions.source)),
      ignore: firebaseJson.functions.ignore,
    },
    emulators: {
      ...firebaseJson.emulators,
      auth: { host, port: auth },
      firestore: { host, port: firestore, websocketPort: free.socket },
      functions: { host, port: functions },
      hub: { host: LOOPBACK, port: free.hub },
      logging: { host: LOOPBACK, port: free.logging },
      eventarc: { host: LOOPBACK, port: free.eventarc },
      tasks: { host: LOOPBACK, port: free.tasks },
    },
  };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));

  // Preferences of its own keep the CLI from using the developer's login, reporting usage or fetching news.
  const preferences = { usage: false, motd: { fetched: Date.now() } };
  await mkdir(path.join(directory, 'configstore'));
  await writeFile(path.join(directory, 'configstore/firebase-tools.json'), JSON.stringify(preferences));
  return { auth, firestore, functions };
}

/** Builds the functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(
  options: EmulatorOptions = {},
): Promise<Emulators & { exited: Promise<number> }> {
  await Promise.all([run('java', ['-version']), run('npm', ['run', 'build', '-w', 'functions'])]);
  const directory = await realpath(await mkdtemp(path.join(tmpdir(), 'headgate-')));
  const weatherStandIn = await startWeatherStandIn();
  const ports = await prepareDirectory(directory, options);

  const keepData = options.dataDirectory ? ['--import', options.dataDirectory, '--export-on-exit'] : [];
  const cli = launch(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      DEMO_PROJECT.projectId,
      ...keepData,
    ],
    {
      cwd: directory,
      env: {
        XDG_CONFIG_HOME: directory,
        // Sets that share a temporary directory find each other's hub, and one would save the other's data.
        TMPDIR: directory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // On two cores, the JVM's optimizing compiler starves the Firestore emulator for its first minutes.
        JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
        ...weatherStandIn.settings,
      },
      // A second interrupt would make the CLI quit without saving, and leave Java running.
      shielded: true,
      onOutput: options.onOutput,
    },
  );

  async function stop(): Promise<void> {
    await cli.stop();
    await weatherStandIn.stop();
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await cli.printed(/All emulators ready/);
    // The CLI calls itself ready even when it could not load the functions.
    if (cli.output().includes('Failed to load function')) throw new Error(cli.output());
  } catch (error) {
    await stop();
    throw error;
  }
  return { ports, stop, exited: cli.exited };
}
