import { getDocumentAsync } from 'expo-document-picker';
import { localMediaStore } from '@/dev/localMediaStore';
import type { Devices } from '@/src/devices';
import { dayDialog } from '@/src/devices/dayDialog';
import { camera } from '@/src/devices/expo/camera';
import { foreground } from '@/src/devices/expo/foreground';
import { appVersion, numberStyle, region } from '@/src/devices/expo/settings';
import { failIfAsked } from './controls';
import { DateInput } from './DateInput';
import { DialogOverlay } from './DialogOverlay';
import { location } from './location';
import { share } from './share';
import { keyValueStore, photoBlobs, spareFiles } from './storage';

const RANDOM_BYTES_PER_CALL = 65_536;
const media = localMediaStore(photoBlobs('media'));

/** The phone's own adapters where their libraries run in a browser, and stand-ins for the rest. */
export const browserDevices: Devices = {
  ...dayDialog(DateInput, DialogOverlay),
  storage: keyValueStore(),
  spares: spareFiles(),
  network: {
    subscribe(listener) {
      const listening = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: listening.signal });
      window.addEventListener('offline', () => listener(false), { signal: listening.signal });
      return () => listening.abort();
    },
  },
  foreground,
  randomBytes(count) {
    const bytes = new Uint8Array(count);
    for (let at = 0; at < count; at += RANDOM_BYTES_PER_CALL) {
      crypto.getRandomValues(bytes.subarray(at, at + RANDOM_BYTES_PER_CALL));
    }
    return bytes;
  },
  numberStyle,
  region,
  haptics: { tick() {}, warn() {} },
  setColorScheme() {},
  keepAwake: () => () => {},
  camera: {
    async take() {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state === 'denied' ? { status: 'denied' } : camera.take();
    },
    choose: camera.choose,
    openSettings: async () => window.alert('Allow the camera in this site’s settings, by the address bar.'),
  },
  photoFiles: photoBlobs('photos'),
  mediaStore: {
    ...media,
    async put(localUri) {
      failIfAsked('uploads');
      return media.put(localUri);
    },
  },
  documents: {
    async pick() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return undefined;
      return {
        name: file.name,
        size: file.size,
        bytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
  },
  share,
  clearTemporaryFiles: async () => {},
  location,
  appVersion,
};
