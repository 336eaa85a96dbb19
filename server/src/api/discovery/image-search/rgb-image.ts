import type { Region } from 'sharp';
import { openImage, transcodeImage } from '#api/platform/media/image-decoding.js';

const MAX_SIDE_PIXELS = 640;
const MIN_WHITE_LEVEL = 238;

/** pixels holds three bytes per pixel, row by row. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Throws an invalid_image ApiError unless content is a supported image. */
export async function decodeRgbImage(content: Uint8Array): Promise<RgbImage> {
  const { data, info } = await transcodeImage(content, (image) =>
    image
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
  return { pixels: data, width: info.width, height: info.height };
}

/** Scales region to a square. The fit `contain` pads it with white, and `fill` stretches it. */
export async function extractSquare(
  { pixels, width, height }: RgbImage,
  region: Region,
  sidePixels: number,
  fit: 'contain' | 'fill',
): Promise<RgbImage> {
  const image = await openImage(pixels, { raw: { width, height, channels: 3 } });
  const squarePixels = await image
    .extract(region)
    .resize(sidePixels, sidePixels, { fit, background: 'white' })
    .raw()
    .toBuffer();
  return { pixels: squarePixels, width: sidePixels, height: sidePixels };
}

/** White is the background of most product photos, and of the padding. */
export function isWhitePixel({ pixels }: RgbImage, pixelIndex: number): boolean {
  const offset = pixelIndex * 3;
  return Math.min(pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0) >= MIN_WHITE_LEVEL;
}
