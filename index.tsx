import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { MissingSettings } from '@/app/MissingSettings';
import { phoneDevices } from '@/src/devices/expo';
import { connectFirebase, createFirebaseBackend } from '@/src/firebase/connect';
import { phonePersistence } from '@/src/firebase/phonePersistence';

// Expo fills in a setting only where it is spelled out in full.
const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

const missing = Object.entries({
  EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
  EXPO_PUBLIC_FIREBASE_APP_ID: appId,
}).flatMap(([name, value]) => (value ? [] : [name]));

if (missing.length > 0) {
  registerRootComponent(() => <MissingSettings names={missing} />);
} else {
  const services = connectFirebase({ options: { apiKey, projectId, appId }, persistence: phonePersistence });
  const backend = createFirebaseBackend(services);
  registerRootComponent(() => <App devices={phoneDevices} backend={backend} />);
}
