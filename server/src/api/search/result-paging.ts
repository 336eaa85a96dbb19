import { createPage, type Page } from '../../http/pagination.js';
import { MAX_PRICE_USD } from '../../http/schemas.js';
import { convertUsdToCents } from '../../money.js';
import type { ProductListQuery } from '../products/products.schema.js';
import type { CatalogIndex } from './catalog-index.js';
import type { ProductScores } from './product-scoring.js';
import type { SearchDocument } from './search-index.repository.js';

// A cursor holds integers, so a score is scaled. The bonus is above any scaled score.
const SCORE_SCALE = 10_000;
const EVERY_WORD_BONUS = 1_000_000_000;

/** Results are ordered by descending rank, then by descending id. */
interface RankedProduct {
  id: number;
  rank: number;
}

const RANK_GETTERS: Record<
  ProductListQuery['sort'],
  (document: SearchDocument, scores: ProductScores) => number
> = {
  relevance: ({ productId }, scores) =>
    Math.round(scores.getScore(productId) * SCORE_SCALE) +
    (scores.matchesEveryWord(productId) ? EVERY_WORD_BONUS : 0),
  newest: () => 0,
  price_asc: ({ priceCents }) => convertUsdToCents(MAX_PRICE_USD) - priceCents,
  price_desc: ({ priceCents }) => priceCents,
};

function isBefore(first: RankedProduct, second: RankedProduct): boolean {
  return first.rank === second.rank ? first.id > second.id : first.rank > second.rank;
}

function createFilter(query: ProductListQuery): (document: SearchDocument) => boolean {
  const minPriceCents = convertUsdToCents(query.minPriceUsd ?? 0);
  const maxPriceCents = convertUsdToCents(query.maxPriceUsd ?? MAX_PRICE_USD);
  return ({ priceCents, storeId, categoryId, rootCategoryId }) =>
    priceCents >= minPriceCents &&
    priceCents <= maxPriceCents &&
    (query.storeId === undefined || Number(query.storeId) === storeId) &&
    (query.categoryId === undefined ||
      query.categoryId === categoryId ||
      query.categoryId === rootCategoryId);
}

function decodeCursor(index: CatalogIndex, scores: ProductScores, query: ProductListQuery): RankedProduct {
  const [id = 0, rank = Infinity] = query.cursor ?? [];
  const document = index.documents[id];
  // Any change to the catalogue shifts every score, so the page continues from the product's current one.
  return query.sort === 'relevance' && document !== undefined && scores.getScore(id) > 0
    ? { id, rank: RANK_GETTERS.relevance(document, scores) }
    : { id, rank };
}

/** Returns a page of product ids. */
export function selectResultPage(
  index: CatalogIndex,
  scores: ProductScores,
  query: ProductListQuery,
): Page<number> {
  const matchesFilters = createFilter(query);
  const getRank = RANK_GETTERS[query.sort];
  const cursor = decodeCursor(index, scores, query);
  // Holds the first limit + 1 results in order, which is cheaper than sorting all of them.
  const results: RankedProduct[] = [];

  for (const id of (query.sort === 'relevance'
    ? scores.productIds
    : scores.listBestMatchIds()
  ).toReversed()) {
    const document = index.documents[id];
    if (document === undefined || !matchesFilters(document)) {
      continue;
    }
    const product = { id, rank: getRank(document, scores) };
    const lastResult = results[query.limit];
    if (isBefore(cursor, product) && (lastResult === undefined || isBefore(product, lastResult))) {
      results.splice(results.findLastIndex((result) => isBefore(result, product)) + 1, 0, product);
      results.splice(query.limit + 1);
    }
  }
  return createPage(
    results,
    query.limit,
    ({ id }) => id,
    ({ id, rank }) => [id, rank],
  );
}
