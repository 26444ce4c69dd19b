import type { DayPicker } from './dayPicker';
import type { Documents } from './documents';
import type { Haptics } from './haptics';
import type { NumberStyle, Region } from './locale';
import type { Location } from './location';
import type { Camera, MediaStore, PhotoFiles } from './photos';
import type { Share } from './share';
import type { Foreground, Network } from './signals';
import type { KeyValueStore, SpareFiles } from './storage';
import type { TileMap } from './tileMap';

export type * from './dayPicker';
export type * from './documents';
export type * from './haptics';
export type * from './locale';
export type * from './location';
export type * from './photos';
export type * from './share';
export type * from './signals';
export type * from './storage';
export type * from './tileMap';

/** Everything that the app asks of the phone. An entry point hands it in. */
export interface Devices extends DayPicker {
  storage: KeyValueStore;
  spares: SpareFiles;
  network: Network;
  foreground: Foreground;
  /** From a secure source, in any amount. */
  randomBytes(count: number): Uint8Array;
  numberStyle: NumberStyle;
  region: Region;
  haptics: Haptics;
  /** Themes the system's own UI: the keyboard, the navigation bar, dialogs and pickers. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  camera: Camera;
  photoFiles: PhotoFiles;
  /** Without one, photos stay on the phone that took them. */
  mediaStore?: MediaStore;
  documents: Documents;
  share: Share;
  /** Deletes the cached copies of picked files, and of files shared more than an hour ago. */
  clearTemporaryFiles(): Promise<void>;
  location: Location;
  /** If undefined, fields are drawn on the app's SVG plan. */
  TileMap?: TileMap;
  appVersion: string;
}
