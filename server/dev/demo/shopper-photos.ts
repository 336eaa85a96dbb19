import { storeImage } from '#api/platform/media/media.service.js';
import { restrictedSharp as sharp } from '#api/platform/media/restricted-sharp.js';
import type { StorageContext } from '#storage.js';
import { readDemoImage } from '../demo-images.js';

const SIDE_PIXELS = 480;
const REFERENCES_BY_NAME = {
  orchid: 'photo:zoltan-kovacs-642412-unsplash.jpg',
  succulents: 'photo:annie-spratt-78044-unsplash.jpg',
};

export type ShopperPhotoName = keyof typeof REFERENCES_BY_NAME;

/** Each is a mirrored crop of a product's cover, so that it looks like another shot. Returns the URLs by name. */
export async function storeShopperPhotos(
  context: StorageContext,
  ownerId: string,
): Promise<Map<ShopperPhotoName, string>> {
  const entries = Object.entries(REFERENCES_BY_NAME).map(async ([name, reference]) => {
    const content = await sharp(await readDemoImage(reference))
      .resize(SIDE_PIXELS, SIDE_PIXELS)
      .flop()
      .jpeg()
      .toBuffer();
    return [
      name as ShopperPhotoName,
      await storeImage(context, { ownerId, purpose: 'post' }, content),
    ] as const;
  });
  return new Map(await Promise.all(entries));
}
