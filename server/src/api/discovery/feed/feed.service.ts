import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { isProductListed } from '#api/catalog/products/products.repository.js';
import type { ProductSummary } from '#api/catalog/products/products.schema.js';
import { getBeirutDate, getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import type { Page } from '#database/pages.js';
import { assertFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as rankingExports from './feed-ranking.worker.js';
import { listShuffledProducts } from './feed.repository.js';
import { encodeFeedCursor, type FeedCursor, type FeedQuery } from './feed.schema.js';
import { hasViewedProduct, upsertProductView } from './interests.repository.js';
import { recordPopularitySignal } from './popularity.service.js';

const rankingWorker: WorkerModule<typeof rankingExports> = {
  url: new URL('./feed-ranking.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const runRankingTask = defineWorkerTask(rankingWorker, 'rankFeedProducts');

interface FeedEntry {
  productId: number;
  /** The cursor that continues after this entry. */
  cursor: FeedCursor;
}

function listFeedEntries(database: Database, cursor: FeedCursor, limit: number): FeedEntry[] {
  const { rankedIds, rankedOffset } = cursor;
  const rankedEntries = rankedIds.slice(rankedOffset, rankedOffset + limit).map((productId, index) => ({
    productId,
    cursor: { rankedIds, rankedOffset: rankedOffset + index + 1, afterShuffleKey: 0 },
  }));
  const shuffledEntries = listShuffledProducts(database, cursor, limit - rankedEntries.length).map(
    (product) => ({
      productId: product.id,
      cursor: { rankedIds, rankedOffset: rankedIds.length, afterShuffleKey: product.shuffleKey },
    }),
  );
  return [...rankedEntries, ...shuffledEntries];
}

export async function listFeed(
  { database, clock, workerPools }: StorageContext,
  userId: string | undefined,
  query: FeedQuery,
): Promise<Page<ProductSummary>> {
  const { limit } = query;
  const cursor = query.cursor ?? {
    rankedIds: await runRankingTask(workerPools, { userId, date: getBeirutDate(clock) }),
    rankedOffset: 0,
    afterShuffleKey: 0,
  };
  const entries = listFeedEntries(database, cursor, limit + 1);
  const productIds = entries.slice(0, limit).map((entry) => entry.productId);
  const lastEntry = entries.length > limit ? entries[limit - 1] : undefined;
  return {
    // A ranked product may have been unlisted since the first page. ProductSummary.active is the API's name for isListed.
    items: listProductSummariesByIds(database, productIds).filter((product) => product.active),
    nextCursor: lastEntry === undefined ? null : encodeFeedCursor(lastEntry.cursor),
  };
}

/** A repeated view adds nothing to the product's popularity. */
export function recordProductView(context: StorageContext, userId: string, productId: string): void {
  const { database, clock } = context;
  database.runUnsyncedTransaction(() => {
    assertFound(isProductListed(database, productId), `product ${productId}`);
    if (!hasViewedProduct(database, userId, productId)) {
      recordPopularitySignal(context, 'view', productId);
    }
    upsertProductView(database, { userId, productId, viewedAt: getTimestamp(clock) });
  });
}
