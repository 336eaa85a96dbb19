import { listRequiredFacets } from '#api/catalog/products/facets.js';
import type { ProductListQuery } from '#api/catalog/products/products.schema.js';
import type { CatalogIndex } from './catalog-index.js';
import type { ProductScores } from './product-scoring.js';
import { listLocalStoreIds, type SearchDocument } from './search-index.repository.js';

// A cursor holds non-negative integers. The offset is above any score and any price.
const RANK_OFFSET = 200_000_000;
const FILTER_OUTCOME = { passed: 1, failed: 2 };

export interface SearchQuery extends Omit<ProductListQuery, 'minPriceUsd' | 'maxPriceUsd'> {
  q: string;
  minPriceCents: number;
  maxPriceCents: number;
}

/** Results are ordered by descending rank, then by descending id. */
export interface SearchResult {
  id: number;
  rank: number;
}

function createRankGetter(
  index: CatalogIndex,
  scores: ProductScores,
  sort: SearchQuery['sort'],
): (id: number) => number {
  switch (sort) {
    case 'relevance':
      return (id) => scores.getScore(id) + (scores.matchesEveryWord(id) ? RANK_OFFSET : 0);
    case 'newest':
      return () => 0;
    case 'price_asc':
      return (id) => RANK_OFFSET - (index.getDocument(id)?.priceCents ?? 0);
    case 'rating':
      return (id) => index.getDocument(id)?.ratingRank ?? 0;
    case 'price_desc':
      return (id) => index.getDocument(id)?.priceCents ?? 0;
  }
}

function isBefore(first: SearchResult, id: number, rank: number): boolean {
  return first.rank === rank ? first.id > id : first.rank > rank;
}

function createDocumentFilter(
  { database }: CatalogIndex,
  query: SearchQuery,
): (document: SearchDocument | undefined) => boolean {
  const requiredFacets = listRequiredFacets(query);
  const localStoreIds = query.isLocal ? new Set(listLocalStoreIds(database)) : undefined;
  return (document) =>
    document !== undefined &&
    localStoreIds?.has(document.storeId) !== false &&
    requiredFacets.every((facet) => document.facets.includes(facet)) &&
    document.priceCents >= query.minPriceCents &&
    document.priceCents <= query.maxPriceCents &&
    (query.storeId === undefined || Number(query.storeId) === document.storeId) &&
    (query.categoryId === undefined ||
      query.categoryId === document.categoryId ||
      query.categoryId === document.rootCategoryId);
}

/** Reading a document is the slow step of a filtered search, so each product is tested only once. */
function createFilter(index: CatalogIndex, query: SearchQuery): (id: number) => boolean {
  const matchesDocument = createDocumentFilter(index, query);
  const outcomes = index.scratchArrays.resetBytes('filterOutcomes');
  return (id) => {
    outcomes[id] ||= matchesDocument(index.getDocument(id)) ? FILTER_OUTCOME.passed : FILTER_OUTCOME.failed;
    return outcomes[id] === FILTER_OUTCOME.passed;
  };
}

/** Returns the resultCount accepted products of highest rank, which is cheaper than sorting all of them. */
function selectTopResults(
  productIds: Int32Array,
  resultCount: number,
  getRank: (id: number) => number,
  isAccepted: (id: number, rank: number) => boolean,
): SearchResult[] {
  const results: SearchResult[] = [];
  let lastResult: SearchResult = { id: 0, rank: -1 };
  // The ids mostly ascend, and a tie goes to the higher id, so the reverse order needs fewer insertions.
  for (let position = productIds.length - 1; position >= 0; position--) {
    const id = productIds[position] ?? 0;
    const rank = getRank(id);
    if (!isBefore(lastResult, id, rank) && isAccepted(id, rank)) {
      results.splice(results.findLastIndex((result) => isBefore(result, id, rank)) + 1, 0, { id, rank });
      results.splice(resultCount);
      lastResult = results[resultCount - 1] ?? lastResult;
    }
  }
  return results;
}

/**
 * Returns the first limit + 1 results after the cursor. Under every sort, the results are the minResultCount most
 * relevant products and all that match as well as one of those, so that weak matches do not lead a price sort.
 */
export function selectResults(
  index: CatalogIndex,
  scores: ProductScores,
  query: SearchQuery,
  minResultCount: number,
): SearchResult[] {
  const matchesFilters = createFilter(index, query);
  const getRelevance = createRankGetter(index, scores, 'relevance');
  const bestResults = selectTopResults(scores.productIds, minResultCount, getRelevance, matchesFilters);
  const minTier = Math.min(...bestResults.map(({ id }) => scores.getTier(id)));

  const getRank = createRankGetter(index, scores, query.sort);
  const [cursorId = 0, cursorRank = Infinity] = query.cursor ?? [];
  // Any change to the catalogue shifts every score, so a page continues from the last product's current one.
  const cursor = {
    id: cursorId,
    rank: query.sort === 'relevance' && scores.getScore(cursorId) > 0 ? getRank(cursorId) : cursorRank,
  };
  return selectTopResults(
    scores.listProductIds(minTier),
    query.limit + 1,
    getRank,
    (id, rank) => isBefore(cursor, id, rank) && matchesFilters(id),
  );
}
