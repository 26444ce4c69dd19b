import firebaseJson from '@/firebase.json';

export const LOOPBACK = '127.0.0.1';

/** Firebase keeps a project whose id starts with "demo-" away from every real service. */
export const DEMO_PROJECT = { projectId: 'demo-headgate', apiKey: 'demo-key', appId: 'demo-app' };

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', number>;

export const DEV_PORTS: EmulatorPorts = {
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
};
