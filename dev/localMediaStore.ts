import { randomUUID } from 'expo-crypto';
import type { MediaStore, PhotoFiles } from '@/src/devices';

/** Uploads to a second folder on the same device, so other devices can't fetch what it holds. */
export function localMediaStore(files: PhotoFiles): MediaStore {
  return {
    async put(localUri) {
      const key = `${randomUUID()}.jpg`;
      await files.keep(key, localUri);
      return key;
    },
    async getUrl(key) {
      const uri = await files.uri(key);
      if (!uri) throw new Error(`${key} was stored on another device.`);
      return uri;
    },
    remove: (key) => files.remove(key),
  };
}
