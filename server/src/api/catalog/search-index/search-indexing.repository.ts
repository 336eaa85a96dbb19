import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import { separateWords } from '#text/words.js';

/** Compares a variant's SKU with @sku. Its left side repeats variants_compact_sku_index, or SQLite would not use it. */
export const MATCHES_SKU_SQL = `lower(replace(replace(sku, '-', ''), ' ', ''))
  = nullif(lower(replace(replace(@sku, '-', ''), ' ', '')), '')`;

export interface SearchableText {
  titleEn: string;
  titleAr: string;
  details: string;
  description: string;
}

export interface TitleStatistics {
  titleEnWordCount: number;
  titleArWordCount: number;
  headPosition: number;
}

/** Returns undefined for an unlisted product. */
export function findSearchableText(database: Database, productId: string): SearchableText | undefined {
  return database.findRow<SearchableText>(
    `SELECT title_en AS titleEn, title_ar AS titleAr,
       concat_ws(' ', replace(audience, 'unisex', 'women men'),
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
  database.deferFullTextWrite({
    tableName: 'product_search',
    sql: `INSERT OR REPLACE INTO product_search (rowid, title_en, title_ar, details, description)
     VALUES (CAST(@productId AS INTEGER), @titleEn, @titleAr, @details, @description)`,
    parameters: { productId, ...text },
  });
}

export function deleteIndexedText(database: Database, productId: string): void {
  database.deferFullTextWrite({
    tableName: 'product_search',
    sql: 'DELETE FROM product_search WHERE rowid = CAST(@productId AS INTEGER)',
    parameters: { productId },
  });
}

export function replaceSearchDocument(database: Database, productId: string, title: TitleStatistics): void {
  database.runStatement(
    `INSERT OR REPLACE INTO product_search_documents (product_id, title_en_word_count, title_ar_word_count, head_position)
     VALUES (@productId, @titleEnWordCount, @titleArWordCount, @headPosition)`,
    { productId, ...title },
  );
}

/** product_titles serves the console's search, which also lists unlisted products. */
export function replaceIndexedTitle(database: Database, productId: string, title: LocalizedText): void {
  database.deferFullTextWrite({
    tableName: 'product_titles',
    sql: 'INSERT OR REPLACE INTO product_titles (rowid, words) VALUES (CAST(@productId AS INTEGER), @words)',
    parameters: { productId, words: separateWords(`${title.en} ${title.ar}`) },
  });
}
