import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/app/App';
import { createEmulatedBackend } from '@/dev/emulators/backend';
import { DEV_PORTS } from '@/dev/emulators/project';
import { localMediaStore } from '@/dev/localMediaStore';
import { phoneDevices } from '@/src/devices/expo';
import { photoFilesIn } from '@/src/devices/expo/files';
import { phonePersistence } from '@/src/firebase/phonePersistence';

// The emulators run on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const backend = createEmulatedBackend(hostname, DEV_PORTS, phonePersistence);
const devices = { ...phoneDevices, mediaStore: localMediaStore(photoFilesIn('media')) };

registerRootComponent(() => <App devices={devices} backend={backend} />);
