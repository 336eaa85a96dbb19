import type { TitleStatistics } from '#api/catalog/search-index/search-indexing.repository.js';
import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import { FIELD, FIELD_SHIFT, MAX_POSITION, type Occurrences, PRODUCT_ID_SHIFT } from './occurrences.js';

export interface SearchDocument extends TitleStatistics {
  productId: number;
  storeId: number;
  categoryId: string;
  rootCategoryId: string;
  priceCents: number;
  facets: string;
}

export function getLatestRevision(database: Database): number {
  return database.getRow<{ revision: number }>(
    'SELECT coalesce(max(revision), 0) AS revision FROM product_search_documents',
  ).revision;
}

export function listSearchDocuments(
  database: Database,
  afterRevision: number,
  revisionCount: number,
): SearchDocument[] {
  // Objects from JSON.parse share their layout and short strings, so they need less memory than rows.
  const { documents } = database.getRow<{ documents: string }>(
    `SELECT json_group_array(json_object(
       'productId', product_id, 'storeId', store_id, 'categoryId', category_id,
       'rootCategoryId', root_category_id, 'priceCents', price_cents, 'headPosition', head_position,
       'titleEnWordCount', title_en_word_count, 'titleArWordCount', title_ar_word_count, 'facets', facets
     )) AS documents
     FROM product_search_documents CROSS JOIN products ON products.id = product_id
     WHERE revision > @afterRevision AND revision <= @afterRevision + @revisionCount`,
    { afterRevision, revisionCount },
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
