import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { ensureUserFileDirectory } from './userFiles';

const MAX_SIDE_PIXELS = 1024;
const MAX_PHOTO_BYTES = 1_000_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.3];
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

export type PhotoSource = 'camera' | 'gallery';
export type PhotoResult = { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

/** React Native's FormData uploads a file from an object with its URI. */
export type FormFilePart = Blob | { uri: string; name: string; type: string };

export interface PhotoPicker {
  /** A picked photo is a JPEG of at most 1024 px and 1 MB. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the photo that was picked while Android had destroyed the app. */
  recoverPendingPhoto(): Promise<PhotoResult>;
  createFormPart(uri: string): Promise<FormFilePart>;
}

async function shrinkPhoto(sourceUri: string): Promise<string> {
  // The rendered image is upright, whereas the picker's width and height can ignore the orientation tag.
  let image = await ImageManipulator.manipulate(sourceUri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
    const size = image.width >= image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS };
    image = await ImageManipulator.manipulate(image).resize(size).renderAsync();
  }
  for (const compress of JPEG_QUALITIES) {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
    if (file.size <= MAX_PHOTO_BYTES) {
      await file.move(ensureUserFileDirectory());
      return file.uri;
    }
    file.delete();
  }
  throw new Error(`photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
}

async function preparePhoto(result: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return { status: 'cancelled' };
  }
  const uri = await shrinkPhoto(asset.uri);
  // The picker's full-size copy can hold a GPS position. Only a file in the app's cache directory is deleted.
  if (asset.uri.startsWith(Paths.cache.uri)) {
    new File(asset.uri).delete();
  }
  return { status: 'picked', uri };
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's gallery picker runs outside the app and needs no permission.
    if (source === 'gallery') {
      return preparePhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    return permission.granted
      ? preparePhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))
      : { status: 'denied' };
  },
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && 'assets' in result ? preparePhoto(result) : { status: 'cancelled' };
  },
  createFormPart: (uri) => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
