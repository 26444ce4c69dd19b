import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { PHOTO_SIDE, type Camera, type PhotoResult } from '../photos';

const JPEG_QUALITY = 0.7;

async function resized({ assets }: ImagePickerResult): Promise<PhotoResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const context = ImageManipulator.manipulate(asset.uri);
  // The picker's own width and height can be 0, so measure the decoded, upright image.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > PHOTO_SIDE) {
    context.resize(image.width >= image.height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
    image.release();
    image = await context.renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { status: 'picked', uri };
}

export const camera: Camera = {
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? resized(await launchCameraAsync({ mediaTypes: 'images' })) : { status: 'denied' };
  },
  // The system's photo picker needs no permission.
  choose: async () => resized(await launchImageLibraryAsync({ mediaTypes: 'images' })),
  openSettings: () => Linking.openSettings(),
};
