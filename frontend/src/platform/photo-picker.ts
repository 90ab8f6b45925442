import { LIMITS, t } from '@flatmate/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { showToast } from '../feedback/toast';
import { newId } from './new-id';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  id: string;
  uri: string;
  jpeg: ArrayBuffer;
}

/** By area, so that a long receipt keeps its small print. */
const MOST_PIXELS = 2_500_000;

/** Saving it anew leaves the location, and whatever else the camera noted, behind. */
async function shrink(
  asset: ImagePickerAsset,
  pixels = Math.min(MOST_PIXELS, asset.width * asset.height),
): Promise<PickedPhoto> {
  const width = Math.round(Math.sqrt((pixels * asset.width) / asset.height));
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width })
    .renderAsync();
  const { uri, base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.6,
    base64: true,
  });
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  return bytes.length > LIMITS.photoBytes
    ? shrink(asset, pixels / 2)
    : { id: newId(), uri, jpeg: bytes.buffer };
}

/** None when the user closes the picker. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
): Promise<PickedPhoto[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    showToast(t('Flatmate may not use the camera.'), {
      label: t('Settings'),
      onPress: () => void Linking.openSettings(),
    });
    return [];
  }
  const { assets } = await (source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }));
  const photos: PickedPhoto[] = [];
  // One at a time: each takes some 50 MB while it is open.
  for (const asset of assets?.slice(0, most) ?? []) {
    photos.push(await shrink(asset));
  }
  return photos;
}
