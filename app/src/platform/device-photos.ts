import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Photos } from './photos';

/** Enough to read a nameplate, in a few hundred kilobytes. */
const longestSide = 1600;
const quality = 0.7;

async function launchCamera() {
  if ((await requestCameraPermissionsAsync()).granted) return launchCameraAsync();
  throw new Error("Allow the camera in this device's settings, or choose a photo instead.");
}

/** Encoding afresh also drops the original's metadata, such as where it was taken. */
async function shrink({ uri, width, height }: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    context.resize(width > height ? { width: longestSide } : { height: longestSide });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
    .finally(() => image.release());
  return saved.base64 ?? null;
}

function pictureIn({ assets }: ImagePickerResult) {
  if (!assets?.[0]) return null;
  return shrink(assets[0]).catch((cause: unknown) => {
    throw new Error('That picture could not be read. Try another.', { cause });
  });
}

export const devicePhotos: Photos = {
  take: async (source) =>
    pictureIn(await (source === 'camera' ? launchCamera() : launchImageLibraryAsync())),

  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? pictureIn(result) : null;
  },
};
