import type { Metadata, Sharp, SharpOptions } from 'sharp';
import { ApiError } from '#http/api-error.js';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_DECODING_BYTES = 128_000_000;
// A baseline JPEG or non-interlaced PNG streams through about this many rows at a time.
const STREAMED_ROW_COUNT = 2400;
// Any other image is decoded whole. These are measured multiples of its raw size, rounded up.
const WHOLE_IMAGE_FACTORS: Partial<Record<Metadata['format'], number>> = { jpeg: 3, heif: 7 };
const DEFAULT_WHOLE_IMAGE_FACTOR = 2;

/** libvips loads on first use, which shortens start-up and saves memory until then. */
export async function openImage(content: Uint8Array, options: SharpOptions): Promise<Sharp> {
  const { restrictedSharp } = await import('./restricted-sharp.js');
  return restrictedSharp(content, options);
}

function estimateDecodingBytes({ format, width, height, channels, depth, isProgressive }: Metadata): number {
  const rowBytes = width * channels * (depth === 'uchar' ? 1 : 2);
  const isStreamed = (format === 'jpeg' || format === 'png') && !isProgressive;
  return isStreamed
    ? rowBytes * Math.min(height, STREAMED_ROW_COUNT)
    : rowBytes * height * (WHOLE_IMAGE_FACTORS[format] ?? DEFAULT_WHOLE_IMAGE_FACTOR);
}

function throwInvalidImage(error: unknown): never {
  throw new ApiError(
    'invalid_image',
    `file must be a JPEG, PNG, WebP, GIF or AVIF image of at most ${MAX_PIXEL_COUNT} pixels: ${(error as Error).message}`,
  );
}

/** Decodes content upright and passes it to encodeImage. sharp's output carries no metadata. */
export async function transcodeImage<Output>(
  content: Uint8Array,
  encodeImage: (image: Sharp) => Promise<Output>,
): Promise<Output> {
  const image = await openImage(content, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PIXEL_COUNT,
  }).catch(throwInvalidImage);
  // Only the header is read so far.
  const metadata = await image.metadata().catch(throwInvalidImage);
  if (estimateDecodingBytes(metadata) > MAX_DECODING_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `decoding this ${metadata.width} × ${metadata.height} ${metadata.format} image needs more than ${MAX_DECODING_BYTES} bytes; send a smaller one, or a baseline JPEG`,
    );
  }
  return encodeImage(image).catch(throwInvalidImage);
}
