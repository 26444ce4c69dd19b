/** A photo's longer side after resizing, in pixels. */
export const PHOTO_SIDE = 1600;

/** `uri` is temporary: hand it to `PhotoFiles.keep`. */
export type PhotoResult = { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** Gives JPEGs of at most `PHOTO_SIDE`. */
export interface Camera {
  take(): Promise<PhotoResult>;
  choose(): Promise<PhotoResult>;
  /** Opens this app's page in the phone's settings, where a denied permission is turned on. */
  openSettings(): Promise<void>;
}

/** Photos on this phone. Store their names, never their URIs: iOS moves the folder at an update. */
export interface PhotoFiles {
  keep(fileName: string, pickedUri: string): Promise<void>;
  /** An address that an image can show, or nothing when this phone doesn't hold the file. */
  uri(fileName: string): Promise<string | undefined>;
  bytes(fileName: string): Promise<Uint8Array | undefined>;
  /** Does nothing when there is no such file. */
  remove(fileName: string): Promise<void>;
}

/** Where photos go so that other phones can see them. */
export interface MediaStore {
  /** Resolves to the photo's storage key. */
  put(localUri: string): Promise<string>;
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
