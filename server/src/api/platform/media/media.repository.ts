import type { Database } from '#database/database.js';
import type { MediaPurpose } from './media.schema.js';

export interface MediaRecord {
  url: string;
  ownerId: string | null;
  purpose: MediaPurpose;
}

export function insertMedia(database: Database, media: MediaRecord & { createdAt: string }): void {
  database.insertRow(
    'INSERT INTO media (url, owner_id, purpose, created_at) VALUES (@url, @ownerId, @purpose, @createdAt)',
    media,
  );
}

export function findMedia(database: Database, url: string): MediaRecord | undefined {
  return database.findRow<MediaRecord>(
    'SELECT url, CAST(owner_id AS TEXT) AS ownerId, purpose FROM media WHERE url = @url',
    { url },
  );
}

export function listOwnedMediaUrls(database: Database, ownerId: string): string[] {
  return database
    .listRows<{ url: string }>('SELECT url FROM media WHERE owner_id = @ownerId', { ownerId })
    .map((row) => row.url);
}

export function countOwnedMediaSince(database: Database, ownerId: string, since: string): number {
  return database.countRows(
    'SELECT count(*) AS rowCount FROM media WHERE owner_id = @ownerId AND created_at > @since',
    { ownerId, since },
  );
}

/** Call it when a record stops using url: the clean-up job then deletes the image unless another record uses it. */
export function releaseMedia(database: Database, url: string): void {
  database.runStatement('UPDATE media SET is_attached = 0 WHERE url = @url', { url });
}

export function markMediaAttached(database: Database, url: string): void {
  database.runStatement('UPDATE media SET is_attached = 1 WHERE url = @url', { url });
}

export function clearMediaOwner(database: Database, url: string): void {
  database.runStatement('UPDATE media SET owner_id = NULL WHERE url = @url', { url });
}

export function findUnattachedMediaUrl(database: Database, createdBefore: string): string | undefined {
  return database.findRow<{ url: string }>(
    'SELECT url FROM media WHERE is_attached = 0 AND created_at <= @createdBefore LIMIT 1',
    { createdBefore },
  )?.url;
}

/** Every column that holds a media URL is a foreign key, so SQLite decides whether the image is in use. */
export function deleteMediaIfUnused(database: Database, url: string): boolean {
  try {
    return database.runStatement('DELETE FROM media WHERE url = @url', { url }) === 1;
  } catch (error) {
    if ((error as { code?: string }).code === 'SQLITE_CONSTRAINT_FOREIGNKEY') {
      return false;
    }
    throw error;
  }
}
