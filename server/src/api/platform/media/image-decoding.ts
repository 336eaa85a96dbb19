import type { Sharp, SharpOptions } from 'sharp';
import { ApiError } from '#http/api-error.js';

const MAX_PIXEL_COUNT = 50_000_000;

/** libvips loads on first use, which shortens start-up and saves memory until then. */
export async function openImage(content: Uint8Array, options: SharpOptions): Promise<Sharp> {
  const { restrictedSharp } = await import('./restricted-sharp.js');
  return restrictedSharp(content, options);
}

/** Decodes content upright and passes it to encodeImage. sharp's output carries no metadata. */
export async function transcodeImage<Output>(
  content: Uint8Array,
  encodeImage: (image: Sharp) => Promise<Output>,
): Promise<Output> {
  try {
    return await encodeImage(
      await openImage(content, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT }),
    );
  } catch (error) {
    throw new ApiError(
      'invalid_image',
      `file must be a JPEG, PNG, WebP, GIF or AVIF image of at most ${MAX_PIXEL_COUNT} pixels: ${(error as Error).message}`,
    );
  }
}
