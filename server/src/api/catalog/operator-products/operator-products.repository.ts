import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import { convertCentsToUsd } from '#money.js';
import { isRootCategory } from '../categories/categories.repository.js';
import { MATCHES_SKU_SQL } from '../search-index/search-indexing.repository.js';
import type {
  OperatorProductListQuery,
  OperatorProductSummary,
  ProductIssue,
} from './operator-products.schema.js';
import { buildTitleQuery } from './title-query.js';

const NO_LIMIT = -1;

interface SummaryRow extends Pick<
  OperatorProductSummary,
  'storeName' | 'categoryId' | 'imageUrl' | 'variantCount' | 'stock'
> {
  id: number;
  storeId: number;
  titleAr: string;
  titleEn: string;
  isListed: number;
  priceCents: number;
}

// Each condition repeats the WHERE clause of a partial index word for word, or SQLite would not use it.
const CONDITION_SQL_BY_ISSUE: Record<ProductIssue, string> = {
  missing_translation: `is_listed = 1
    AND (title_en = '' OR title_ar = '' OR (description_en = '') <> (description_ar = ''))`,
  missing_image: 'is_listed = 1 AND image_url IS NULL',
  failed_image: `products.id IN (
    SELECT DISTINCT product_id FROM product_images WHERE download_error IS NOT NULL AND product_id < @beforeId
    ORDER BY product_id DESC LIMIT @subqueryLimit)`,
  inactive: 'is_listed = 0',
};

const MATCHES_TEXT_SQL = `products.id IN (
  SELECT * FROM (
    SELECT rowid FROM product_titles WHERE product_titles MATCH @titleQuery AND rowid < CAST(@beforeId AS INTEGER)
    ORDER BY rowid DESC LIMIT @subqueryLimit
  )
  UNION ALL SELECT product_id FROM variants WHERE ${MATCHES_SKU_SQL})`;

function mapSummaryRow({ titleAr, titleEn, priceCents, ...row }: SummaryRow): OperatorProductSummary {
  return {
    ...row,
    id: String(row.id),
    storeId: String(row.storeId),
    title: { ar: titleAr, en: titleEn },
    isListed: row.isListed === 1,
    priceUsd: convertCentsToUsd(priceCents),
  };
}

export function listOperatorProducts(
  database: Database,
  query: OperatorProductListQuery,
): Page<OperatorProductSummary> {
  const { q, storeId, categoryId, issue } = query;
  const conditions = joinConditions([
    'products.id < @beforeId',
    q !== '' && MATCHES_TEXT_SQL,
    issue !== undefined && CONDITION_SQL_BY_ISSUE[issue],
    storeId !== undefined && 'store_id = @storeId',
    categoryId !== undefined &&
      (isRootCategory(database, categoryId) ? 'root_category_id = @categoryId' : 'category_id = @categoryId'),
  ]);
  const rows = database.listRows<SummaryRow>(
    `SELECT products.id, store_id AS storeId, stores.name AS storeName, category_id AS categoryId,
       title_ar AS titleAr, title_en AS titleEn, is_listed AS isListed, image_url AS imageUrl,
       price_cents AS priceCents,
       (SELECT count(*) FROM variants WHERE product_id = products.id AND active = 1) AS variantCount,
       (SELECT coalesce(sum(stock), 0) FROM variants WHERE product_id = products.id AND active = 1) AS stock
     FROM products CROSS JOIN stores ON stores.id = store_id
     WHERE ${conditions} ORDER BY products.id DESC LIMIT @limit + 1`,
    {
      ...getPageBounds(query),
      sku: q,
      titleQuery: buildTitleQuery(q),
      storeId,
      categoryId,
      // With no other filter to reject rows, a subquery can stop after one page.
      subqueryLimit:
        [q, storeId, categoryId, issue].filter(Boolean).length === 1 ? query.limit + 1 : NO_LIMIT,
    },
  );
  return createPage(rows, query.limit, mapSummaryRow);
}

export function listProductCategories(
  database: Database,
  productIds: string[],
): { title: string; categoryId: string }[] {
  return database.listRows(
    `SELECT iif(title_en = '', title_ar, title_en) AS title, category_id AS categoryId
     FROM products WHERE id IN (SELECT value FROM json_each(@productIds)) ORDER BY id`,
    { productIds: JSON.stringify(productIds.map(Number)) },
  );
}

export function countProductIssues(database: Database): {
  missingTranslationCount: number;
  missingImageCount: number;
  failedImageCount: number;
} {
  return database.getRow(
    `SELECT
       (SELECT count(*) FROM products WHERE ${CONDITION_SQL_BY_ISSUE.missing_translation}) AS missingTranslationCount,
       (SELECT count(*) FROM products WHERE ${CONDITION_SQL_BY_ISSUE.missing_image}) AS missingImageCount,
       (SELECT count(DISTINCT product_id) FROM product_images WHERE download_error IS NOT NULL) AS failedImageCount`,
  );
}
