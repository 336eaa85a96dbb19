import { DAY_MS, getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, assertFound, createValidationError, requireFound } from '#http/api-error.js';
import type { AuthenticatedUser } from '#roles.js';
import type { StorageContext } from '#storage.js';
import {
  clearMediaOwner,
  countOwnedMediaSince,
  deleteMediaIfUnused,
  findMedia,
  insertMedia,
  markMediaAttached,
  type MediaRecord,
} from './media.repository.js';
import type { ImageSize, MediaPurpose } from './media.schema.js';

const MAX_DAILY_UPLOAD_COUNT = 100;

/** Returns the image's URL. The row is written first, so the clean-up job finds the files after a crash. */
export async function storeImage(
  { database, mediaStore, clock }: StorageContext,
  media: Omit<MediaRecord, 'url'>,
  content: Buffer,
): Promise<string> {
  const url = mediaStore.createUrl(media.purpose === 'support' ? 'private' : 'public');
  await database.waitUntilWritable();
  insertMedia(database, { ...media, url, createdAt: getTimestamp(clock) });
  try {
    await mediaStore.writeImage(url, content);
  } catch (error) {
    await mediaStore.deleteImage(url);
    await database.waitUntilWritable();
    deleteMediaIfUnused(database, url);
    throw error;
  }
  return url;
}

/** Operators share their product images. */
function getUploadOwnerId({ id, role }: AuthenticatedUser, purpose: MediaPurpose): string | null {
  return purpose === 'product' && role === 'operator' ? null : id;
}

export function uploadImage(
  context: StorageContext,
  user: AuthenticatedUser,
  purpose: MediaPurpose,
  content: Buffer,
): Promise<string> {
  if (purpose === 'product' && user.role !== 'operator' && user.storeId === null) {
    throw new ApiError('forbidden', 'purpose "product" requires the operator role or membership of a store');
  }
  const recentCount = countOwnedMediaSince(context.database, user.id, getTimestamp(context.clock, -DAY_MS));
  if (user.role === 'shopper' && recentCount >= MAX_DAILY_UPLOAD_COUNT) {
    throw new ApiError(
      'upload_limit_reached',
      `a shopper can upload at most ${MAX_DAILY_UPLOAD_COUNT} images a day`,
    );
  }
  return storeImage(context, { ownerId: getUploadOwnerId(user, purpose), purpose }, content);
}

/** Checks that a record may use media.url: it has that owner and purpose. fieldPath names the field in the error. */
export function attachMedia(database: Database, media: MediaRecord, fieldPath: string): void {
  database.assertInTransaction();
  const storedMedia = findMedia(database, media.url);
  if (storedMedia?.ownerId !== media.ownerId || storedMedia.purpose !== media.purpose) {
    throw createValidationError(
      fieldPath,
      `must be an image that you uploaded with purpose "${media.purpose}"`,
    );
  }
  markMediaAttached(database, media.url);
}

/** Gives the user's upload to the catalogue, whose images have no owner, so that erasing the user keeps it. */
export function adoptProductImage(
  database: Database,
  user: AuthenticatedUser,
  url: string,
  fieldPath: string,
): void {
  attachMedia(database, { url, ownerId: getUploadOwnerId(user, 'product'), purpose: 'product' }, fieldPath);
  clearMediaOwner(database, url);
}

/** For the private photos of a ticket or a return. */
export function attachSupportPhotos(database: Database, ownerId: string, photos: string[]): void {
  for (const [position, url] of photos.entries()) {
    attachMedia(database, { url, ownerId, purpose: 'support' }, `photos.${position}`);
  }
}

export async function readImage(
  { mediaStore }: StorageContext,
  url: string,
  size: ImageSize,
): Promise<Buffer> {
  return requireFound(await mediaStore.readImage(url, size), `image ${url}`);
}

export function readPrivateImage(
  context: StorageContext,
  user: AuthenticatedUser,
  url: string,
  size: ImageSize,
): Promise<Buffer> {
  assertFound(
    user.role === 'operator' || findMedia(context.database, url)?.ownerId === user.id,
    `image ${url}`,
  );
  return readImage(context, url, size);
}
