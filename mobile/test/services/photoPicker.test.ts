import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { expoPhotoPicker } from '../../src/services/PhotoPicker';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Directory: jest.fn(() => ({ create: jest.fn() })),
  Paths: { cache: { uri: 'file:///cache/' } },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/original.heic' }] };
const deleteFile = jest.fn();
beforeEach(() => deleteFile.mockClear());

function stubPhoto({ width = 800, height = 600, bytesByQuality = { 0.8: 200_000 } } = {}) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async ({ compress }) => ({ uri: String(compress) })),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(File).mockImplementation((uri, name) => ({
    uri: name === undefined ? uri : `file:///copies/${name}`,
    name: 'original.heic',
    copy: jest.fn(),
    size: bytesByQuality[uri],
    move: jest.fn(),
    delete: () => deleteFile(uri),
  }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);
  return { context, image };
}

it.each([
  [4000, 3000, [[{ width: 1024 }]]],
  [3000, 4000, [[{ height: 1024 }]]],
  [800, 600, []],
])('resizes a %i × %i photo with %j', async (width, height, expectedCalls) => {
  const { context } = stubPhoto({ width, height });

  await expoPhotoPicker.pickPhoto('gallery');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it.each([
  [0.25, { originX: 0, originY: 0, width: 1000, height: 750 }, []],
  [0.5, { originX: 0, originY: 0, width: 1000, height: 1500 }, [[{ height: 1024 }]]],
])(
  'crops the full-size bitmap at maxY %d to %j, and resizes it with %j',
  async (maxY, expectedRectangle, expectedCalls) => {
    const { context } = stubPhoto({ width: 4000, height: 3000 });

    await expoPhotoPicker.cropPhoto('file:///original.heic', { minX: 0, minY: 0, maxX: 0.25, maxY });

    expect(context.crop).toHaveBeenCalledWith(expectedRectangle);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

it('replaces the previous full-size copy when asked to keep one', async () => {
  stubPhoto();
  const directory = { exists: true, create: jest.fn(), delete: jest.fn() };
  jest.mocked(Directory).mockReturnValue(directory);

  const result = await expoPhotoPicker.pickPhoto('gallery', { keepsFullSize: true });

  expect(result).toMatchObject({ fullSizeUri: 'file:///copies/original.heic' });
  expect(directory.delete).toHaveBeenCalledTimes(1);
});

it('lowers the JPEG quality until the photo is at most 1 MB', async () => {
  stubPhoto({ bytesByQuality: { 0.8: 1_200_000, 0.6: 900_000 } });

  expect(await expoPhotoPicker.pickPhoto('gallery')).toEqual({ status: 'picked', uri: '0.6' });
});

it('rejects a photo that exceeds 1 MB at every quality', async () => {
  stubPhoto({ bytesByQuality: { 0.8: 3_000_000, 0.6: 2_000_000, 0.3: 1_000_001 } });

  await expect(expoPhotoPicker.pickPhoto('gallery')).rejects.toThrow('photo exceeds 1000000 bytes');
});

it('releases the original and the resized bitmap, and the context of each', async () => {
  const { context, image } = stubPhoto({ width: 8160, height: 6120 });

  await expoPhotoPicker.pickPhoto('gallery');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(2);
});

it.each([
  ['image/png', 'webp'],
  ['image/heic', 'jpeg'],
  [undefined, 'jpeg'],
])('saves a photo of type %s as %s', async (mimeType, format) => {
  const { image } = stubPhoto();
  const assets = [{ uri: 'file:///DCIM/logo', mimeType }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  await expoPhotoPicker.pickPhoto('gallery');

  expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
});

it.each([
  ['file:///logo.webp', 'image/webp'],
  ['file:///photo.jpg', 'image/jpeg'],
])('uploads %s as %s', async (uri, type) => {
  expect(await expoPhotoPicker.createFormPart(uri)).toMatchObject({ uri, type });
});

it.each([
  ['file:///cache/original.heic', 1],
  ['file:///DCIM/original.heic', 0],
])('deletes the picked file %s %i times', async (uri, expectedCount) => {
  stubPhoto();
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });

  await expoPhotoPicker.pickPhoto('gallery');

  expect(deleteFile).toHaveBeenCalledTimes(expectedCount);
});

it('reports a denied permission without opening the camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it.each([
  [PICKER_RESULT, 'picked'],
  [{ code: 'ERR_FAILED', message: 'failure' }, 'cancelled'],
  [null, 'cancelled'],
])('recovers the pending result %j as %s', async (pendingResult, status) => {
  stubPhoto();
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult);

  expect(await expoPhotoPicker.recoverPendingPhoto()).toMatchObject({ status });
});
