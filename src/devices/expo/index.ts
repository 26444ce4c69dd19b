import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Appearance } from 'react-native';
import type { Devices } from '..';
import { camera } from './camera';
import { dayPicker } from './dayPicker';
import { documents } from './documents';
import { photoFilesIn, spareFilesIn } from './files';
import { foreground } from './foreground';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { network } from './network';
import { appVersion, numberStyle, region } from './settings';
import { share } from './share';
import { clearTemporaryFiles } from './temporaryFiles';
import { getTileMap } from './tileMap';

export const phoneDevices: Devices = {
  ...dayPicker,
  storage: AsyncStorage,
  spares: spareFilesIn('spares'),
  network,
  foreground,
  // Not getRandomBytes, which stops at 1,024 bytes and uses Math.random in development.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  numberStyle,
  region,
  haptics,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  keepAwake,
  camera,
  photoFiles: photoFilesIn('photos'),
  documents,
  share,
  // A failure must not block a launch or a wipe. The next launch retries.
  clearTemporaryFiles: () => clearTemporaryFiles().catch(() => {}),
  location,
  TileMap: getTileMap(),
  appVersion,
};
