import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import { RETURNS_ONLY_IF_FAULTY_SQL } from '../categories/categories.repository.js';
import { type Audience, type AudienceSources, findAudience } from './audiences.js';
import { buildFacets } from './facets.js';
import type { ProductAttribute } from './products.schema.js';

export interface ProductRow {
  storeId: number;
  categoryId: string;
  titleAr: string;
  titleEn: string;
  labelAr: string | null;
  descriptionAr: string;
  descriptionEn: string;
  attributes: string;
  priceCents: number;
  compareAtPriceCents: number | null;
  ratingRank: number;
  sizeSupported: number;
  returnsOnlyIfFaulty: number;
  returnWindowDays: number;
  audience: Audience | null;
  createdAt: string;
}

export interface ProductFields {
  categoryId: string;
  title: LocalizedText;
  description: LocalizedText;
  attributes: ProductAttribute[];
  active: boolean;
}

export function findListedProductRow(database: Database, productId: string): ProductRow | undefined {
  return database.findRow<ProductRow>(
    `SELECT store_id AS storeId, category_id AS categoryId, title_ar AS titleAr, title_en AS titleEn,
       label_ar AS labelAr, rating_rank AS ratingRank,
       description_ar AS descriptionAr, description_en AS descriptionEn, attributes, price_cents AS priceCents,
       compare_at_price_cents AS compareAtPriceCents, size_supported AS sizeSupported, audience,
       created_at AS createdAt, ${RETURNS_ONLY_IF_FAULTY_SQL} AS returnsOnlyIfFaulty,
       (SELECT return_window_days FROM settings) AS returnWindowDays
     FROM products JOIN categories ON categories.id = category_id
     WHERE products.id = @productId AND is_listed = 1`,
    { productId },
  );
}

export function isProductListed(database: Database, productId: string): boolean {
  return (
    database.findRow('SELECT 1 FROM products WHERE id = @productId AND is_listed = 1', { productId }) !==
    undefined
  );
}

interface ListingSources extends AudienceSources {
  /** null without an active variant. */
  priceCents: number | null;
  compareAtPriceCents: number | null;
  /** A JSON array of the sizes in stock. */
  sizes: string;
  rootCategoryId: string;
  isPaused: number;
  imageUrl: string | null;
}

function getListingSources(database: Database, productId: string): ListingSources {
  // With min(), SQLite takes the prices from the row that holds the minimum. Sold-out variants rank last.
  return database.getRow(
    `SELECT min(variants.price_cents + (stock = 0) * 1e9), variants.price_cents AS priceCents,
       variants.compare_at_price_cents AS compareAtPriceCents,
       json_group_array(options ->> 'size') FILTER (WHERE stock > 0 AND options ->> 'size' <> '') AS sizes,
       product_type AS productType, title_en || ' ' || title_ar AS title, tags, category_id AS categoryId,
       name_en AS categoryName, coalesce(parent_id, category_id) AS rootCategoryId, is_paused AS isPaused,
       (SELECT media_url FROM product_images WHERE product_id = @productId AND media_url IS NOT NULL
        ORDER BY position LIMIT 1) AS imageUrl
     FROM products CROSS JOIN categories ON categories.id = category_id CROSS JOIN stores ON stores.id = store_id
       LEFT JOIN variants ON product_id = products.id AND variants.active = 1
     WHERE products.id = @productId`,
    { productId },
  );
}

export function refreshProductListing(database: Database, productId: string): void {
  const sources = getListingSources(database, productId);
  const { priceCents, compareAtPriceCents, rootCategoryId, isPaused, imageUrl } = sources;
  const audience = findAudience(sources);
  const facets = buildFacets(audience, JSON.parse(sources.sizes) as string[], compareAtPriceCents !== null);
  database.runStatement(
    `UPDATE products SET root_category_id = @rootCategoryId, price_cents = coalesce(@priceCents, price_cents),
       compare_at_price_cents = @compareAtPriceCents, image_url = @imageUrl, audience = @audience, facets = @facets,
       is_listed = active AND @priceCents IS NOT NULL AND NOT @isPaused
         AND NOT EXISTS (SELECT 1 FROM product_submissions WHERE product_id = @productId AND is_new)
     WHERE id = @productId`,
    { productId, priceCents, compareAtPriceCents, rootCategoryId, isPaused, imageUrl, audience, facets },
  );
}

export function listProductImageUrls(database: Database, productId: string): string[] {
  return database
    .listRows<{ mediaUrl: string }>(
      `SELECT media_url AS mediaUrl FROM product_images
       WHERE product_id = @productId AND media_url IS NOT NULL ORDER BY position`,
      { productId },
    )
    .map((row) => row.mediaUrl);
}

export function listStoreProductIds(
  database: Database,
  query: { storeId: string; afterId: string; limit: number },
): string[] {
  return database
    .listRows<{ id: number }>(
      'SELECT id FROM products WHERE store_id = @storeId AND id > @afterId ORDER BY id LIMIT @limit',
      query,
    )
    .map(({ id }) => String(id));
}

export function listAllStoreProductIds(database: Database, storeId: string): string[] {
  // A negative LIMIT is none.
  return listStoreProductIds(database, { storeId, afterId: '0', limit: -1 });
}

/** A guide for the product's own audience comes before one for all, and then one for its subcategory before its root's. */
export function listMatchingGuides(
  database: Database,
  productId: string,
): { categoryId: string; audience: string; sizeRows: string }[] {
  return database.listRows(
    `SELECT guides.category_id AS categoryId, guides.audience, size_rows AS sizeRows
     FROM products CROSS JOIN size_guides AS guides USING (store_id)
     WHERE products.id = @productId AND guides.category_id IN (products.category_id, root_category_id)
       AND guides.audience IN (products.audience, 'all')
     ORDER BY guides.audience = 'all', guides.category_id = root_category_id`,
    { productId },
  );
}
