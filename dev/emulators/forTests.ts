import { DEMO_PROJECT, LOOPBACK, type EmulatorPorts } from './project';
import { startEmulators, type Emulators } from './start';

/** The running emulators that the EMULATOR_PORTS setting names. */
export function namedPorts(): EmulatorPorts {
  const [auth, firestore, functions] = (process.env.EMULATOR_PORTS ?? '').split(',').map(Number);
  if (!auth || !firestore || !functions) {
    throw new Error(
      'EMULATOR_PORTS must give the Auth, Firestore and Functions ports, as in 9099,8080,5001.',
    );
  }
  return { auth, firestore, functions };
}

/** The emulators that EMULATOR_PORTS names, or else a new, empty set on free ports. */
export async function emulatorsForTests(): Promise<Emulators> {
  return process.env.EMULATOR_PORTS ? { ports: namedPorts(), stop: async () => {} } : startEmulators();
}

/** Tells a test process, and the Firebase SDKs in it, where the emulators are. */
export function emulatorSettings({ auth, firestore, functions }: EmulatorPorts): Record<string, string> {
  return {
    EMULATOR_PORTS: [auth, firestore, functions].join(),
    GCLOUD_PROJECT: DEMO_PROJECT.projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK}:${functions}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
