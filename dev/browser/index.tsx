import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '@/app/App';
import { createEmulatedBackend } from '@/dev/emulators/backend';
import { DEV_PORTS, LOOPBACK } from '@/dev/emulators/project';
import { preserveCoveredScreenLayout } from './coveredScreens';
import { browserDevices } from './devices';
import { emulateFontScale } from './fontScale';

const backend = createEmulatedBackend(LOOPBACK, window.emulatorPorts ?? DEV_PORTS, browserLocalPersistence);

preserveCoveredScreenLayout();
if (window.fontScale) emulateFontScale(window.fontScale);
registerRootComponent(() => <App devices={browserDevices} backend={backend} />);
