import { useSave } from '@/app/shared/useSave';
import { useFeedback } from '@/components';
import { useDevices } from '@/src/hooks/useDevices';
import { usePhotoQueue } from '@/src/hooks/usePhotoQueue';
import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import { addPhoto } from '@/src/ranch/herd/photos';

type Source = 'take' | 'choose';

export function useAddPhoto(ranch: Ranch, animal: Animal): (source: Source) => Promise<void> {
  const { camera } = useDevices();
  const { ask, toast } = useFeedback();
  const queue = usePhotoQueue();
  const save = useSave();

  async function add(source: Source): Promise<void> {
    const result = await camera[source]();
    if (result.status === 'denied') return explainDenial(source);
    if (result.status === 'cancelled') return;
    const id = ranch.newId();
    await queue.keep(id, result.uri);
    await save((now) => addPhoto(now, { id, animalId: animal.id, takenAt: Date.now() }));
  }

  async function explainDenial(source: Source): Promise<void> {
    const useGallery =
      source === 'take' &&
      (await ask({
        title: 'Camera access is off',
        message:
          'To take photos, open Settings, choose Headgate and turn on Camera. The gallery works without it.',
        confirm: 'Use the gallery',
      }));
    if (useGallery) return add('choose');
    toast({
      message: `Allow ${source === 'take' ? 'the camera' : 'photos'} in Settings`,
      action: { label: 'Open Settings', onPress: () => void camera.openSettings() },
    });
  }

  return (source) =>
    add(source).catch(() =>
      toast({ message: 'The photo was not saved. Check that it is a picture, and that the phone has room.' }),
    );
}
