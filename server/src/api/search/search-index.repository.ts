import type { Database } from '../../database/database.js';
import type { LocalizedText } from '../../http/schemas.js';
import { FIELD, FIELD_COUNT, POSITION_COUNT, type Occurrences } from './occurrences.js';

export interface SearchableText {
  titleEn: string;
  titleAr: string;
  details: string;
  description: string;
}

interface TitleStatistics {
  titleEnWordCount: number;
  titleArWordCount: number;
  headPosition: number;
}

export interface SearchDocument extends TitleStatistics {
  productId: number;
  storeId: number;
  categoryId: string;
  rootCategoryId: string;
  priceCents: number;
}

/** Returns undefined for an unlisted product. */
export function findSearchableText(database: Database, productId: string): SearchableText | undefined {
  return database.findRow<SearchableText>(
    `SELECT title_en AS titleEn, title_ar AS titleAr,
       concat_ws(' ',
         (SELECT group_concat(DISTINCT ' ' || value) FROM variants, json_each(options)
          WHERE product_id = products.id AND variants.active = 1),
         (SELECT group_concat(concat_ws(' ', value ->> '$.value.en', value ->> '$.value.ar'), ' ')
          FROM json_each(attributes)),
         -- A name such as "Scarves & gloves" does not say which of the two the product is.
         (SELECT group_concat(name_en || ' ' || name_ar, ' ') FROM categories
          WHERE id IN (category_id, root_category_id) AND name_en NOT LIKE '%&%')
       ) AS details,
       concat_ws(' ', description_en, description_ar,
         (SELECT group_concat(concat_ws(' ', value ->> '$.name.en', value ->> '$.name.ar'), ' ')
          FROM json_each(attributes))
       ) AS description
     FROM products WHERE id = @productId AND is_listed = 1`,
    { productId },
  );
}

export function replaceIndexedText(database: Database, productId: string, text: SearchableText): void {
  database.runStatement(
    `INSERT OR REPLACE INTO product_search (rowid, title_en, title_ar, details, description)
     VALUES (CAST(@productId AS INTEGER), @titleEn, @titleAr, @details, @description)`,
    { productId, ...text },
  );
}

export function deleteIndexedText(database: Database, productId: string): void {
  database.runStatement('DELETE FROM product_search WHERE rowid = CAST(@productId AS INTEGER)', {
    productId,
  });
}

export function replaceSearchDocument(database: Database, productId: string, title: TitleStatistics): void {
  database.runStatement(
    `INSERT OR REPLACE INTO product_search_documents (product_id, title_en_word_count, title_ar_word_count, head_position)
     VALUES (@productId, @titleEnWordCount, @titleArWordCount, @headPosition)`,
    { productId, ...title },
  );
}

export function getLatestRevision(database: Database): number {
  return database.getRow<{ revision: number }>(
    'SELECT coalesce(max(revision), 0) AS revision FROM product_search_documents',
  ).revision;
}

export function listSearchDocuments(database: Database, afterRevision: number): SearchDocument[] {
  return database.listRows<SearchDocument>(
    `SELECT product_id AS productId, store_id AS storeId, category_id AS categoryId,
       root_category_id AS rootCategoryId, price_cents AS priceCents, head_position AS headPosition,
       title_en_word_count AS titleEnWordCount, title_ar_word_count AS titleArWordCount
     FROM product_search_documents CROSS JOIN products ON products.id = product_id
     WHERE revision > @afterRevision`,
    { afterRevision },
  );
}

export function listIndexedWords(database: Database): { word: string; titleCount: number }[] {
  return database.listRows(
    `SELECT term AS word, sum(iif(col IN ('title_en', 'title_ar'), doc, 0)) AS titleCount
     FROM product_search_words WHERE term NOT GLOB '*[0-9]*' GROUP BY term`,
  );
}

export function listOccurrences(database: Database, word: string): Occurrences {
  // One JSON array crosses into JavaScript several times faster than a row per occurrence.
  const { occurrences } = database.getRow<{ occurrences: string }>(
    `SELECT json_group_array(
       (doc * ${FIELD_COUNT} + CASE col
         WHEN 'description' THEN ${FIELD.description} WHEN 'title_en' THEN ${FIELD.titleEn}
         WHEN 'details' THEN ${FIELD.details} ELSE ${FIELD.titleAr}
       END) * ${POSITION_COUNT} + min(offset, ${POSITION_COUNT - 1})
     ) AS occurrences
     FROM product_search_occurrences WHERE term = @word`,
    { word },
  );
  return Float64Array.from(JSON.parse(occurrences) as number[]);
}

/** Lists the titles of products that contain a phrase of every group. A phrase holds words from splitWords. */
export function listMatchingTitles(
  database: Database,
  phraseGroups: string[][],
  { isTitleOnly, limit }: { isTitleOnly: boolean; limit: number },
): LocalizedText[] {
  if (phraseGroups.length === 0 || phraseGroups.some((phrases) => phrases.length === 0)) {
    return [];
  }
  const expression = phraseGroups.map((phrases) => `("${phrases.join('" OR "')}")`).join(' AND ');
  return database.listRows<LocalizedText>(
    `SELECT products.title_ar AS ar, products.title_en AS en
     FROM product_search(@expression) CROSS JOIN products ON products.id = product_search.rowid LIMIT @limit + 0`,
    { expression: isTitleOnly ? `{title_en title_ar}: (${expression})` : expression, limit },
  );
}
