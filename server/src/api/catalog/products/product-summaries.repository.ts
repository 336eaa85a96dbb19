import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import { convertCentsToUsd, convertUsdToCents, MAX_PRICE_USD } from '#money.js';
import { isRootCategory } from '../categories/categories.repository.js';
import { listRequiredFacets } from './facets.js';
import type { ProductListQuery, ProductSummary, SizeListQuery } from './products.schema.js';
import { decodeRatingRank } from './ratings.js';

interface ProductSummaryRow {
  id: number;
  titleAr: string;
  titleEn: string;
  labelAr: string | null;
  priceCents: number;
  compareAtPriceCents: number | null;
  imageUrl: string | null;
  isListed: number;
  inStock: number;
  ratingRank: number;
  storeId: number;
  storeName: string;
  storeCountry: string;
}

const SELECT_SUMMARY_SQL = `
  SELECT products.id, title_ar AS titleAr, title_en AS titleEn, label_ar AS labelAr, price_cents AS priceCents,
    compare_at_price_cents AS compareAtPriceCents, image_url AS imageUrl, is_listed AS isListed,
    EXISTS (SELECT 1 FROM variants WHERE product_id = products.id AND active = 1 AND stock > 0) AS inStock,
    store_id AS storeId, stores.name AS storeName, stores.country AS storeCountry, rating_rank AS ratingRank`;

// CROSS JOIN fixes the join order, so the query always starts from an index of products.
const JOIN_STORE_SQL = 'CROSS JOIN stores ON stores.id = store_id';

// The unary + keeps SQLite on the index that matches the order, instead of sorting a whole price range.
const NEWEST_FIRST_SQL = `
  +price_cents BETWEEN @minPriceCents AND @maxPriceCents AND products.id < @beforeId ORDER BY products.id DESC`;

const RANGE_SQL_BY_SORT: Record<ProductListQuery['sort'], string> = {
  relevance: NEWEST_FIRST_SQL,
  newest: NEWEST_FIRST_SQL,
  price_asc: `
    price_cents BETWEEN max(@minPriceCents, coalesce(@cursorValue, 0)) AND @maxPriceCents
    AND (price_cents IS NOT @cursorValue OR products.id > @beforeId) ORDER BY price_cents, products.id`,
  price_desc: `
    price_cents BETWEEN @minPriceCents AND min(@maxPriceCents, coalesce(@cursorValue, @maxPriceCents))
    AND (price_cents IS NOT @cursorValue OR products.id < @beforeId) ORDER BY price_cents DESC, products.id DESC`,
  rating: `
    +price_cents BETWEEN @minPriceCents AND @maxPriceCents
    AND (rating_rank, products.id) < (coalesce(@cursorValue, ${Number.MAX_SAFE_INTEGER}), @beforeId)
    ORDER BY rating_rank DESC, products.id DESC`,
};

function mapSummaryRow(row: ProductSummaryRow): ProductSummary {
  const { ratingAverage, reviewCount } = decodeRatingRank(row.ratingRank);
  return {
    id: String(row.id),
    title: { ar: row.titleAr, en: row.titleEn },
    labelAr: row.labelAr,
    priceUsd: convertCentsToUsd(row.priceCents),
    compareAtPriceUsd: convertCentsToUsd(row.compareAtPriceCents),
    imageUrl: row.imageUrl,
    active: row.isListed === 1,
    inStock: row.inStock === 1,
    ratingAverage,
    reviewCount,
    store: { id: String(row.storeId), name: row.storeName, country: row.storeCountry },
  };
}

export function getPriceBounds(query: ProductListQuery): { minPriceCents: number; maxPriceCents: number } {
  return {
    minPriceCents: convertUsdToCents(query.minPriceUsd ?? 0),
    maxPriceCents: convertUsdToCents(query.maxPriceUsd ?? MAX_PRICE_USD),
  };
}

/** Names the index that covers every filter, so that a filter with few matches scans no table rows. */
function getIndexName(filterColumn: string | undefined, sort: ProductListQuery['sort']): string {
  if (sort === 'rating') {
    return 'products_rating_rank_index';
  }
  const sortColumn = sort === 'price_asc' || sort === 'price_desc' ? 'price_cents' : undefined;
  const columns = [filterColumn, sortColumn].filter((column) => column !== undefined);
  return `products_${columns.join('_') || 'listed'}_index`;
}

/** Returns the index and the conditions for the filters of query, other than price. */
function buildFilterSql(
  database: Database,
  query: Partial<ProductListQuery>,
): { indexName: string; conditions: string } {
  const { categoryId, storeId, sort = 'newest' } = query;
  const categoryColumn =
    categoryId && (isRootCategory(database, categoryId) ? 'root_category_id' : 'category_id');
  const conditions = joinConditions([
    'is_listed = 1',
    storeId !== undefined && 'store_id = @storeId',
    categoryColumn !== undefined && `${categoryColumn} = @categoryId`,
    query.isLocal === true && '+store_id IN (SELECT id FROM stores WHERE is_local = 1)',
    ...listRequiredFacets(query).map((_, index) => `instr(facets, @facet${index})`),
  ]);
  return { indexName: getIndexName(storeId === undefined ? categoryColumn : 'store_id', sort), conditions };
}

/** Lists the facets of the limit newest products. */
export function listNewestFacets(database: Database, query: SizeListQuery, limit: number): string[] {
  const { indexName, conditions } = buildFilterSql(database, query);
  return database
    .listRows<{ facets: string }>(
      `SELECT facets FROM products INDEXED BY ${indexName} WHERE ${conditions} ORDER BY id DESC LIMIT @limit`,
      { ...query, limit },
    )
    .map(({ facets }) => facets);
}

export function listProductSummaries(database: Database, query: ProductListQuery): Page<ProductSummary> {
  const { categoryId, storeId } = query;
  const { indexName, conditions } = buildFilterSql(database, query);
  const rows = database.listRows<ProductSummaryRow>(
    `${SELECT_SUMMARY_SQL} FROM products INDEXED BY ${indexName} ${JOIN_STORE_SQL}
     WHERE ${conditions} AND ${RANGE_SQL_BY_SORT[query.sort]} LIMIT @limit + 1`,
    {
      ...getPageBounds(query),
      ...getPriceBounds(query),
      ...Object.fromEntries(listRequiredFacets(query).map((facet, index) => [`facet${index}`, facet])),
      categoryId,
      storeId,
      cursorValue: query.cursor?.[1],
    },
  );
  return createPage(rows, query.limit, mapSummaryRow, (row) => [
    row.id,
    query.sort === 'rating' ? row.ratingRank : row.priceCents,
  ]);
}

/** Returns the summaries in the order of productIds, unlisted products included. */
export function listProductSummariesByIds(database: Database, productIds: number[]): ProductSummary[] {
  const rows = database.listRows<ProductSummaryRow>(
    `${SELECT_SUMMARY_SQL} FROM products ${JOIN_STORE_SQL}
     WHERE products.id IN (SELECT value FROM json_each(@productIds))`,
    { productIds: JSON.stringify(productIds) },
  );
  const summariesById = new Map(rows.map((row) => [row.id, mapSummaryRow(row)]));
  return productIds.flatMap((productId) => summariesById.get(productId) ?? []);
}
