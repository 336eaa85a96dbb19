import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error.js';

const MAX_PIXEL_COUNT = 50_000_000;

// Uploads are untrusted, so libvips may load only the common photo formats: no SVG, TIFF or PDF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
    'VipsForeignLoadNsgif',
    'VipsForeignLoadHeif',
  ],
});
// No image is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

/** Decodes content upright and passes it to encodeImage. sharp's output carries no metadata. */
export async function transcodeImage<Output>(
  content: Uint8Array,
  encodeImage: (image: Sharp) => Promise<Output>,
): Promise<Output> {
  try {
    return await encodeImage(
      sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT }),
    );
  } catch (error) {
    throw new ApiError(
      'invalid_image',
      `file must be a JPEG, PNG, WebP, GIF or AVIF image of at most ${MAX_PIXEL_COUNT} pixels: ${(error as Error).message}`,
    );
  }
}
