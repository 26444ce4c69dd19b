import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Devices } from '@/src/devices';
import { useDevices } from '@/src/hooks/useDevices';
import { photoFileName, type Photo } from '@/src/ranch/herd/photos';

interface Props {
  photo: Photo;
  fit: 'cover' | 'contain';
  /** Shown when the picture is neither on this phone nor within its reach. */
  otherwise: ReactNode;
}

async function locate(
  { photoFiles, mediaStore }: Devices,
  { id, storageKey }: Photo,
): Promise<string | undefined> {
  return (await photoFiles.uri(photoFileName(id))) ?? (storageKey && (await mediaStore?.getUrl(storageKey)));
}

/** Fills its parent with a photo: this phone's copy, or else the uploaded one. */
export function PhotoImage({ photo, fit, otherwise }: Props): ReactNode {
  const devices = useDevices();
  const [found, setFound] = useState<{ id: string; uri: string | undefined }>();
  useEffect(() => {
    let isWanted = true;
    void locate(devices, photo)
      .catch(() => undefined)
      .then((uri) => isWanted && setFound({ id: photo.id, uri }));
    return () => {
      isWanted = false;
    };
  }, [devices, photo]);
  if (found?.id !== photo.id) return null;
  if (!found.uri) return otherwise;
  return (
    <Image
      source={{ uri: found.uri }}
      recyclingKey={photo.id}
      // A disk cache entry for a local file would outlive the photo's deletion.
      cachePolicy={found.uri.startsWith('file:') ? 'memory' : 'disk'}
      contentFit={fit}
      accessibilityLabel="Photo of this animal"
      style={StyleSheet.absoluteFill}
      onError={() => setFound({ id: photo.id, uri: undefined })}
    />
  );
}
