import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ResizeOptions } from 'sharp';
import { openImage, transcodeImage } from './image-decoding.js';
import { IMAGE_SIZES, type ImageSize, type MediaVisibility } from './media.schema.js';
import { readSmallFile } from './read-small-file.js';

const MAX_SIDE_PIXELS: Record<ImageSize, number> = { small: 200, medium: 520, large: 1200 };
const WEBP_QUALITY = 76;
const MEDIA_URL_PREFIX = '/media/';

/** Stores each image as one WebP file per size. The URL `/media/public/KEY` is the files `public/KEY-SIZE.webp`. */
export class MediaStore {
  constructor(private readonly directory: string) {}

  createUrl(visibility: MediaVisibility): string {
    return `${MEDIA_URL_PREFIX}${visibility}/${randomBytes(12).toString('hex')}`;
  }

  async writeImage(url: string, content: Buffer): Promise<void> {
    const { data, info } = await transcodeImage(content, (image) =>
      image
        .resize(this.getResizeOptions('large'))
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true }),
    );
    const raw = { width: info.width, height: info.height, channels: info.channels };
    await mkdir(path.dirname(this.getFilePath(url, 'large')), { recursive: true });
    for (const size of IMAGE_SIZES) {
      const image = await openImage(data, { raw });
      const webp = await image
        .resize(this.getResizeOptions(size))
        .webp({ quality: WEBP_QUALITY, effort: 2 })
        .toBuffer();
      await writeFile(this.getFilePath(url, size), webp, { flush: true });
    }
  }

  async readImage(url: string, size: ImageSize): Promise<Buffer | undefined> {
    try {
      return await readSmallFile(this.getFilePath(url, size));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
        return undefined;
      }
      throw error;
    }
  }

  /** Returns false if any of the image's files is missing. */
  async copyImage(url: string, outputStore: MediaStore): Promise<boolean> {
    await mkdir(path.dirname(outputStore.getFilePath(url, 'large')), { recursive: true });
    let isComplete = true;
    for (const size of IMAGE_SIZES) {
      const webp = await this.readImage(url, size);
      if (webp === undefined) {
        isComplete = false;
      } else {
        await writeFile(outputStore.getFilePath(url, size), webp);
      }
    }
    return isComplete;
  }

  async deleteImage(url: string): Promise<void> {
    await Promise.all(IMAGE_SIZES.map((size) => rm(this.getFilePath(url, size), { force: true })));
  }

  private getResizeOptions(size: ImageSize): ResizeOptions {
    return {
      width: MAX_SIDE_PIXELS[size],
      height: MAX_SIDE_PIXELS[size],
      fit: 'inside',
      withoutEnlargement: true,
    };
  }

  private getFilePath(url: string, size: ImageSize): string {
    return path.join(this.directory, `${url.slice(MEDIA_URL_PREFIX.length)}-${size}.webp`);
  }
}
