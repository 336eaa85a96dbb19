import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { convertToPixels, type CropRegion } from '../domain/cropRegion';
import { ensureUserFileDirectory } from './userFiles';

const MAX_SIDE_PIXELS = 1024;
const MAX_PHOTO_BYTES = 1_000_000;
const COMPRESSION_QUALITIES = [0.8, 0.6, 0.3];
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

export type PhotoSource = 'camera' | 'gallery';
export type PhotoResult =
  { status: 'picked'; uri: string; fullSizeUri?: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoOptions {
  /** Also returns fullSizeUri, for cropPhoto. Only the latest such file is kept, and it must never be uploaded. */
  keepsFullSize?: boolean;
}

/** React Native's FormData uploads a file from an object with its URI. */
export type FormFilePart = Blob | { uri: string; name: string; type: string };

export interface PhotoPicker {
  /** A picked photo is a JPEG or WebP of at most 1024 px and 1 MB. */
  pickPhoto(source: PhotoSource, options?: PhotoOptions): Promise<PhotoResult>;
  /** Returns the photo that was picked while Android had destroyed the app. */
  recoverPendingPhoto(options?: PhotoOptions): Promise<PhotoResult>;
  /** Crops first and then resizes, to the limits of a picked photo. Returns the new file's URI. */
  cropPhoto(fullSizeUri: string, region: CropRegion): Promise<string>;
  createFormPart(uri: string): Promise<FormFilePart>;
}

/** The caller releases the result. The context references the bitmap too, so it is released here. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function loadResizedImage(uri: string, region?: CropRegion): Promise<ImageRef> {
  // The rendered image is upright, whereas the picker's width and height can ignore the orientation tag.
  const original = await renderImage(ImageManipulator.manipulate(uri));
  try {
    const context = ImageManipulator.manipulate(original);
    const rectangle = region && convertToPixels(region, original);
    if (rectangle !== undefined) {
      context.crop(rectangle);
    }
    const { width, height } = rectangle ?? original;
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    return await renderImage(context);
  } finally {
    // A 50 MP bitmap takes 200 MB, which must not wait for JavaScript's garbage collector.
    original.release();
  }
}

async function saveCompressedImage(image: ImageRef, format: SaveFormat): Promise<string> {
  for (const compress of COMPRESSION_QUALITIES) {
    const file = new File((await image.saveAsync({ format, compress })).uri);
    if (file.size <= MAX_PHOTO_BYTES) {
      await file.move(ensureUserFileDirectory());
      return file.uri;
    }
    file.delete();
  }
  throw new Error(`photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest ${format} quality`);
}

async function shrinkPhoto(uri: string, mimeType = '', region?: CropRegion): Promise<string> {
  // JPEG has no alpha channel, and Android encodes a logo's transparent pixels as black.
  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const image = await loadResizedImage(uri, region);
  try {
    return await saveCompressedImage(image, format);
  } finally {
    image.release();
  }
}

/** Copies the file at uri, and deletes the previous copy. */
async function storeFullSizePhoto(uri: string): Promise<string> {
  const directory = new Directory(ensureUserFileDirectory(), 'full-size-photo');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const original = new File(uri);
  const copy = new File(directory, original.name);
  await original.copy(copy);
  return copy.uri;
}

async function preparePhoto(
  result: ImagePicker.ImagePickerResult,
  options: PhotoOptions = {},
): Promise<PhotoResult> {
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return { status: 'cancelled' };
  }
  const uri = await shrinkPhoto(asset.uri, asset.mimeType);
  const fullSizeUri = options.keepsFullSize ? await storeFullSizePhoto(asset.uri) : undefined;
  // The picker's full-size copy can hold a GPS position. Only a file in the app's cache directory is deleted.
  if (asset.uri.startsWith(Paths.cache.uri)) {
    new File(asset.uri).delete();
  }
  return { status: 'picked', uri, fullSizeUri };
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source, options) {
    // The system's gallery picker runs outside the app and needs no permission.
    if (source === 'gallery') {
      return preparePhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS), options);
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    return permission.granted
      ? preparePhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), options)
      : { status: 'denied' };
  },
  async recoverPendingPhoto(options) {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && 'assets' in result ? preparePhoto(result, options) : { status: 'cancelled' };
  },
  cropPhoto(fullSizeUri, region) {
    return shrinkPhoto(fullSizeUri, new File(fullSizeUri).type, region);
  },
  createFormPart(uri) {
    const format = uri.endsWith('.webp') ? SaveFormat.WEBP : SaveFormat.JPEG;
    return Promise.resolve({ uri, name: `photo.${format}`, type: `image/${format}` });
  },
};
