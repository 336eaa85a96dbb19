import { findStoreById } from '#api/catalog/stores/stores.repository.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import { countFollowedStores, insertStoreFollow } from './store-follows.repository.js';

const MAX_FOLLOWED_STORE_COUNT = 200;

export function followStore(database: Database, userId: string, storeId: string): void {
  database.runTransaction(() => {
    const store = requireFound(findStoreById(database, storeId), `store ${storeId}`);
    insertStoreFollow(database, userId, store.id);
    // Counting after the insert lets a repeated request succeed at the limit.
    if (countFollowedStores(database, userId) > MAX_FOLLOWED_STORE_COUNT) {
      throw new ApiError(
        'follow_limit_reached',
        `a shopper follows at most ${MAX_FOLLOWED_STORE_COUNT} stores`,
      );
    }
  });
}
