import type { Database } from '#database/database.js';
import type { WishlistCollection } from './wishlist.schema.js';

const MAX_COVER_IMAGE_COUNT = 3;

interface CollectionRow {
  id: number;
  name: string;
  isDefault: number;
  itemCount: number;
  coverImageUrls: string;
}

const SELECT_COLLECTION_SQL = `
  SELECT id, name, is_default AS isDefault,
    (SELECT count(*) FROM wishlist_items WHERE collection_id = wishlist_collections.id) AS itemCount,
    (SELECT json_group_array(image_url) FROM (
      SELECT image_url FROM wishlist_items JOIN products ON products.id = product_id
      WHERE collection_id = wishlist_collections.id AND image_url IS NOT NULL
      ORDER BY wishlist_items.id DESC LIMIT ${MAX_COVER_IMAGE_COUNT}
    )) AS coverImageUrls
  FROM wishlist_collections WHERE user_id = @userId`;

function mapCollectionRow(row: CollectionRow): WishlistCollection {
  return {
    ...row,
    id: String(row.id),
    isDefault: row.isDefault === 1,
    coverImageUrls: JSON.parse(row.coverImageUrls) as string[],
  };
}

export function listCollections(database: Database, userId: string): WishlistCollection[] {
  return database
    .listRows<CollectionRow>(`${SELECT_COLLECTION_SQL} ORDER BY is_default DESC, id`, { userId })
    .map(mapCollectionRow);
}

export function findCollection(
  database: Database,
  userId: string,
  collectionId: string,
): WishlistCollection | undefined {
  const row = database.findRow<CollectionRow>(`${SELECT_COLLECTION_SQL} AND id = @collectionId`, {
    userId,
    collectionId,
  });
  return row && mapCollectionRow(row);
}

/** users_default_collection_trigger creates the default collection with its user. */
export function getDefaultCollectionId(database: Database, userId: string): string {
  return database.getRow<{ id: string }>(
    'SELECT CAST(id AS TEXT) AS id FROM wishlist_collections WHERE user_id = @userId AND is_default = 1',
    { userId },
  ).id;
}

export function findCollectionIdByName(database: Database, userId: string, name: string): string | undefined {
  return database.findRow<{ id: string }>(
    'SELECT CAST(id AS TEXT) AS id FROM wishlist_collections WHERE user_id = @userId AND name = @name',
    { userId, name },
  )?.id;
}

export function countCollections(database: Database, userId: string): number {
  return database.countRows('SELECT count(*) AS rowCount FROM wishlist_collections WHERE user_id = @userId', {
    userId,
  });
}

export function insertCollection(database: Database, userId: string, name: string): string {
  return database.insertRow(
    'INSERT INTO wishlist_collections (user_id, name, is_default) VALUES (@userId, @name, 0)',
    { userId, name },
  );
}

export function updateCollectionName(database: Database, collectionId: string, name: string): void {
  database.runStatement('UPDATE wishlist_collections SET name = @name WHERE id = @collectionId', {
    collectionId,
    name,
  });
}

export function deleteCollectionRow(database: Database, collectionId: string): void {
  database.runStatement('DELETE FROM wishlist_collections WHERE id = @collectionId', { collectionId });
}
