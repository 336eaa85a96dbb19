import {
  MATCHES_SKU_SQL,
  type TitleStatistics,
} from '#api/catalog/search-index/search-indexing.repository.js';
import type { Database } from '#database/database.js';
import { convertToLatinDigits } from '#numbers.js';
import type { LocalizedText } from '#text/localized-text.js';
import { hasDigit } from '#text/words.js';
import { FIELD, FIELD_SHIFT, MAX_POSITION, type Occurrences, PRODUCT_ID_SHIFT } from './occurrences.js';

const MAX_SKU_MATCH_COUNT = 100;

export interface ChangedProduct extends TitleStatistics {
  productId: number;
}

/** A product's filter and sort keys. */
export interface SearchDocument {
  productId: number;
  storeId: number;
  categoryId: string;
  rootCategoryId: string;
  priceCents: number;
  ratingRank: number;
  facets: string;
}

/** Lists the products that changed after afterRevision, by ascending id. revision is the latest one. */
export function listChangedProducts(
  database: Database,
  afterRevision: number,
): { products: ChangedProduct[]; revision: number } {
  const row = database.getRow<{ products: string; revision: number }>(
    `SELECT json_group_array(json_object(
       'productId', product_id, 'headPosition', head_position,
       'titleEnWordCount', title_en_word_count, 'titleArWordCount', title_ar_word_count
     )) AS products, coalesce(max(revision), @afterRevision) AS revision
     FROM product_search_documents WHERE revision > @afterRevision`,
    { afterRevision },
  );
  const products = JSON.parse(row.products) as ChangedProduct[];
  return {
    products: products.sort((first, second) => first.productId - second.productId),
    revision: row.revision,
  };
}

export function listSearchDocuments(database: Database, firstId: number, lastId: number): SearchDocument[] {
  // Objects from JSON.parse share their layout and short strings, so they need less memory than rows.
  const { documents } = database.getRow<{ documents: string }>(
    `SELECT json_group_array(json_object(
       'productId', id, 'storeId', store_id, 'categoryId', category_id, 'rootCategoryId', root_category_id,
       'priceCents', price_cents, 'facets', facets, 'ratingRank', rating_rank
     )) AS documents
     FROM products WHERE id BETWEEN @firstId AND @lastId`,
    { firstId, lastId },
  );
  return JSON.parse(documents) as SearchDocument[];
}

/** Returns the limit most frequent words without digits, title words first. */
export function listIndexedWords(
  database: Database,
  limit: number,
  maxLength: number,
): { word: string; titleCount: number; fieldCount: number }[] {
  return database.listRows(
    `SELECT * FROM (
       SELECT term AS word, sum(iif(col IN ('title_en', 'title_ar'), doc, 0)) AS titleCount, sum(doc) AS fieldCount
       FROM product_search_words WHERE term NOT GLOB '*[0-9]*' AND length(term) <= @maxLength
       GROUP BY term ORDER BY titleCount DESC, fieldCount DESC LIMIT @limit
     ) ORDER BY word`,
    { limit, maxLength },
  );
}

/** The SQL expression equals encodeOccurrence. */
export function listOccurrences(database: Database, word: string): Occurrences {
  // One JSON array crosses into JavaScript faster than a row per occurrence.
  const { occurrences } = database.getRow<{ occurrences: string }>(
    `SELECT json_group_array(
       (doc << ${PRODUCT_ID_SHIFT}) + (CASE col
         WHEN 'description' THEN ${FIELD.description} WHEN 'title_en' THEN ${FIELD.titleEn}
         WHEN 'details' THEN ${FIELD.details} ELSE ${FIELD.titleAr}
       END << ${FIELD_SHIFT}) + min(offset, ${MAX_POSITION})
     ) AS occurrences
     FROM product_search_occurrences WHERE term = @word`,
    { word },
  );
  return new Uint32Array(JSON.parse(occurrences) as number[]);
}

export function getProductTitle(database: Database, productId: number): LocalizedText {
  return database.getRow('SELECT title_ar AS ar, title_en AS en FROM products WHERE id = @productId', {
    productId,
  });
}

export function listLocalStoreIds(database: Database): number[] {
  return database.listRows<{ id: number }>('SELECT id FROM stores WHERE is_local = 1').map(({ id }) => id);
}

/** Returns a value that changes whenever this connection or another one writes. */
export function getDataVersion(database: Database): string {
  return JSON.stringify([database.getRow('PRAGMA data_version'), database.getRow('SELECT total_changes()')]);
}

/** Returns a JSON object of names by store id. */
export function getStoreNamesJson(database: Database): string {
  return database.getRow<{ names: string }>('SELECT json_group_object(id, name) AS names FROM stores').names;
}

export function hasListedProducts(database: Database, storeId: number): boolean {
  return (
    database.findRow('SELECT 1 FROM products WHERE is_listed = 1 AND store_id = @storeId', { storeId }) !==
    undefined
  );
}

export function listProductIdsByStore(database: Database, storeId: number): number[] {
  const { productIds } = database.getRow<{ productIds: string }>(
    'SELECT json_group_array(id) AS productIds FROM products WHERE is_listed = 1 AND store_id = @storeId',
    { storeId },
  );
  return JSON.parse(productIds) as number[];
}

/** Matches a whole SKU, with or without its hyphens and spaces, and `WSB-204` to the variant `WSB-204-XL`. */
export function listProductIdsBySku(database: Database, text: string): number[] {
  const sku = convertToLatinDigits(text).trim();
  const rows = database.listRows<{ id: number }>(
    // With OR in place of UNION ALL, SQLite scans every variant.
    `SELECT DISTINCT id FROM (
       SELECT product_id FROM variants WHERE ${MATCHES_SKU_SQL} AND active = 1
       UNION ALL
       SELECT product_id FROM variants WHERE sku COLLATE NOCASE BETWEEN @stem || '-' AND @stem || '.' AND active = 1
       LIMIT ${MAX_SKU_MATCH_COUNT}
     ) CROSS JOIN products ON id = product_id
     WHERE is_listed = 1`,
    // A word or a number alone, such as `shirt` or `15`, starts many SKUs by chance.
    { sku, stem: hasDigit(sku) && /\D/.test(sku) ? sku : null },
  );
  return rows.map(({ id }) => id);
}
