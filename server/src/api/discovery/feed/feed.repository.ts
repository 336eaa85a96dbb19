import type { Database } from '#database/database.js';
import { joinConditions } from '#database/sql.js';
import type { FeedCursor } from './feed.schema.js';

export const SHUFFLE_KEY_COUNT = 2 ** 32;

// Fibonacci hashing: a fixed permutation of the ids that separates products imported together.
const SHUFFLE_KEY_SQL = `id * 2654435761 % ${SHUFFLE_KEY_COUNT}`;

export interface FeedCandidate {
  id: number;
  storeId: number;
  categoryId: string;
  hasImage: number;
  inStock: number;
}

export function listShuffledProducts(
  database: Database,
  { afterShuffleKey, rankedIds }: Omit<FeedCursor, 'rankedOffset'>,
  limit: number,
): { id: number; shuffleKey: number }[] {
  return database.listRows(
    `SELECT id, ${SHUFFLE_KEY_SQL} AS shuffleKey FROM products
     WHERE is_listed = 1 AND shuffleKey > @afterShuffleKey AND id NOT IN (SELECT value FROM json_each(@rankedIds))
     ORDER BY shuffleKey LIMIT @limit`,
    { afterShuffleKey, rankedIds: JSON.stringify(rankedIds), limit },
  );
}

export function listNewestProductIds(
  database: Database,
  { storeId, categoryId }: Partial<Pick<FeedCandidate, 'storeId' | 'categoryId'>>,
  limit: number,
): number[] {
  const conditions = joinConditions([
    'is_listed = 1',
    storeId !== undefined && 'store_id = @storeId',
    categoryId !== undefined && 'category_id = @categoryId',
  ]);
  const rows = database.listRows<{ id: number }>(
    `SELECT id FROM products WHERE ${conditions} ORDER BY id DESC LIMIT @limit`,
    { storeId, categoryId, limit },
  );
  return rows.map((row) => row.id);
}

export function addPopularityScore(database: Database, productId: string, score: number): void {
  database.runStatement(
    `INSERT INTO product_popularity (product_id, score) VALUES (@productId, @score)
     ON CONFLICT DO UPDATE SET score = score + excluded.score`,
    { productId, score },
  );
}

export function listPopularProductIds(database: Database, limit: number): number[] {
  const rows = database.listRows<{ id: number }>(
    `SELECT id FROM product_popularity CROSS JOIN products ON id = product_id
     WHERE is_listed = 1 ORDER BY score DESC LIMIT @limit`,
    { limit },
  );
  return rows.map((row) => row.id);
}

export function listFeedCandidates(database: Database, productIds: number[]): FeedCandidate[] {
  return database.listRows<FeedCandidate>(
    `SELECT id, store_id AS storeId, category_id AS categoryId, image_url IS NOT NULL AS hasImage,
       EXISTS (SELECT 1 FROM variants WHERE product_id = products.id AND active = 1 AND stock > 0) AS inStock
     FROM products WHERE id IN (SELECT value FROM json_each(@productIds))`,
    { productIds: JSON.stringify(productIds) },
  );
}
