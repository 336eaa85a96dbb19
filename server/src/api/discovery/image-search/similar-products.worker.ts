import type { Database } from '#database/database.js';
import { createDatabaseSingleton } from '#workers/database-singleton.js';
import { rankBySimilarity } from './centered-similarity.js';
import { CoverIndex } from './cover-index.js';
import { listCoverDescriptors, listCovers } from './covers.repository.js';

const SHORTLIST_PRODUCT_COUNT = 64;
const RESULT_COUNT = 12;

const getCoverIndex = createDatabaseSingleton((database) => new CoverIndex(database));

/** Lists productId's own category first. It reads only stored features, so this thread never loads the model. */
export function findSimilarProductIds(database: Database, productId: number): number[] {
  const [cover] = listCovers(database, [productId]);
  const [product] = listCoverDescriptors(database, [productId]);
  if (!cover?.hash || product === undefined) {
    return [];
  }
  const nearestIds = getCoverIndex(database).findNearestProductIds(
    cover.rootCategoryId,
    cover.hash,
    SHORTLIST_PRODUCT_COUNT,
  );
  const isOwnCategory = ({ categoryId }: typeof product): number => Number(categoryId === product.categoryId);
  return rankBySimilarity(product.descriptor, listCoverDescriptors(database, nearestIds))
    .filter((candidate) => candidate.productId !== productId)
    .sort((first, second) => isOwnCategory(second) - isOwnCategory(first))
    .slice(0, RESULT_COUNT)
    .map((candidate) => candidate.productId);
}
