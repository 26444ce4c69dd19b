import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase, createFirebaseBackend } from '@/src/firebase/connect';
import { DEMO_PROJECT, type EmulatorPorts } from './project';

/** The release's own backend, pointed at the emulators. */
export function createEmulatedBackend(
  host: string,
  ports: EmulatorPorts,
  persistence: Persistence,
): ReturnType<typeof createFirebaseBackend> {
  const services = connectFirebase({ options: DEMO_PROJECT, persistence });
  connectAuthEmulator(services.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, host, ports.firestore);
  firestoreLite.connectFirestoreEmulator(
    firestoreLite.getFirestore(services.firestore.app),
    host,
    ports.firestore,
  );
  connectFunctionsEmulator(services.functions, host, ports.functions);
  return createFirebaseBackend(services);
}
