import { listRequiredFacets } from '#api/catalog/products/facets.js';
import type { ProductListQuery } from '#api/catalog/products/products.schema.js';
import type { CatalogIndex } from './catalog-index.js';
import type { ProductScores } from './product-scoring.js';
import { listLocalStoreIds, type SearchDocument } from './search-index.repository.js';

// A cursor holds non-negative integers. The offset is above any score and any price.
const RANK_OFFSET = 200_000_000;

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
  { documents }: CatalogIndex,
  scores: ProductScores,
  { sort }: SearchQuery,
): (id: number) => number {
  switch (sort) {
    case 'relevance':
      return (id) => scores.getScore(id) + (scores.matchesEveryWord(id) ? RANK_OFFSET : 0);
    case 'newest':
      return () => 0;
    case 'price_asc':
      return (id) => RANK_OFFSET - (documents[id]?.priceCents ?? 0);
    case 'price_desc':
      return (id) => documents[id]?.priceCents ?? 0;
  }
}

function isBefore(first: SearchResult, id: number, rank: number): boolean {
  return first.rank === rank ? first.id > id : first.rank > rank;
}

function createFilter(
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

/** Returns the first limit + 1 results after the cursor, which is cheaper than sorting all of them. */
export function selectResults(
  index: CatalogIndex,
  scores: ProductScores,
  query: SearchQuery,
): SearchResult[] {
  const getRank = createRankGetter(index, scores, query);
  const matchesFilters = createFilter(index, query);
  const isByRelevance = query.sort === 'relevance';
  const [cursorId = 0, cursorRank = Infinity] = query.cursor ?? [];
  // Any change to the catalogue shifts every score, so a page continues from the last product's current one.
  const cursor = {
    id: cursorId,
    rank: isByRelevance && scores.getScore(cursorId) > 0 ? getRank(cursorId) : cursorRank,
  };
  // Otherwise a price sort would rank a cheap weak match above every strong match.
  const minTier = isByRelevance ? 0 : scores.findBestTier();
  const results: SearchResult[] = [];

  // The ids mostly ascend, and a tie goes to the higher id, so the reverse order needs fewer insertions.
  for (let position = scores.productIds.length - 1; position >= 0; position--) {
    const id = scores.productIds[position] ?? 0;
    const rank = getRank(id);
    const lastResult = results[query.limit];
    const isOnPage =
      isBefore(cursor, id, rank) && (lastResult === undefined || !isBefore(lastResult, id, rank));
    if (isOnPage && scores.getTier(id) >= minTier && matchesFilters(index.documents[id])) {
      results.splice(results.findLastIndex((result) => isBefore(result, id, rank)) + 1, 0, { id, rank });
      results.splice(query.limit + 1);
    }
  }
  return results;
}
