import type { Database } from '#database/database.js';
import type { ProductFields } from '../products/products.repository.js';
import type { ProductAttribute } from '../products/products.schema.js';

/** A product as it is stored, listed or not. */
export interface StoredProduct {
  id: string;
  storeId: string;
  handle: string;
  isListed: boolean;
  fields: ProductFields;
}

interface StoredProductRow {
  id: number;
  storeId: number;
  handle: string;
  categoryId: string;
  active: number;
  isListed: number;
  titleAr: string;
  titleEn: string;
  descriptionAr: string;
  descriptionEn: string;
  attributes: string;
}

const SELECT_PRODUCT_SQL = `
  SELECT id, store_id AS storeId, handle, category_id AS categoryId, active, is_listed AS isListed, title_ar AS titleAr,
    title_en AS titleEn, description_ar AS descriptionAr, description_en AS descriptionEn, attributes
  FROM products`;

function mapProductRow(row: StoredProductRow): StoredProduct {
  return {
    id: String(row.id),
    storeId: String(row.storeId),
    handle: row.handle,
    isListed: row.isListed === 1,
    fields: {
      categoryId: row.categoryId,
      title: { ar: row.titleAr, en: row.titleEn },
      description: { ar: row.descriptionAr, en: row.descriptionEn },
      attributes: JSON.parse(row.attributes) as ProductAttribute[],
      active: row.active === 1,
    },
  };
}

export function findStoredProduct(database: Database, productId: string): StoredProduct | undefined {
  const row = database.findRow<StoredProductRow>(`${SELECT_PRODUCT_SQL} WHERE id = @productId`, {
    productId,
  });
  return row && mapProductRow(row);
}

export function findStoredProductByHandle(
  database: Database,
  storeId: string,
  handle: string,
): StoredProduct | undefined {
  const row = database.findRow<StoredProductRow>(
    `${SELECT_PRODUCT_SQL} WHERE store_id = @storeId AND handle = @handle`,
    { storeId, handle },
  );
  return row && mapProductRow(row);
}

/**
 * Lists the products that came from a file and are for sale, or will be once their store is resumed. One that was made
 * by hand has a UUID for a handle.
 */
export function listImportedProductTitles(
  database: Database,
  storeId: string,
): { id: string; handle: string; title: string }[] {
  return database.listRows(
    `SELECT CAST(id AS TEXT) AS id, handle, iif(title_en = '', title_ar, title_en) AS title
     FROM products WHERE store_id = @storeId AND active = 1
       AND EXISTS (SELECT 1 FROM variants WHERE product_id = products.id AND variants.active = 1)
       AND (id IN (SELECT product_id FROM supplier_products) OR handle NOT LIKE '________-____-____-____-____________')
     ORDER BY id`,
    { storeId },
  );
}

export function updateProductFields(database: Database, productId: string, fields: ProductFields): void {
  database.runStatement(
    `UPDATE products SET category_id = @categoryId, active = @active, title_ar = @titleAr, title_en = @titleEn,
       description_ar = @descriptionAr, description_en = @descriptionEn, attributes = @attributes
     WHERE id = @productId`,
    { ...encodeProductFields(fields), productId },
  );
}

/** Whether the product is inactive by another decision than its seller's. */
export function isProductTakenDown(database: Database, productId: string): boolean {
  return (
    database.findRow('SELECT 1 FROM products WHERE id = @productId AND is_taken_down', { productId }) !==
    undefined
  );
}

export function updateProductTakenDown(database: Database, productId: string, isTakenDown: boolean): void {
  database.runStatement('UPDATE products SET is_taken_down = @isTakenDown WHERE id = @productId', {
    productId,
    isTakenDown: Number(isTakenDown),
  });
}

interface NewProduct extends ProductFields {
  storeId: string;
  handle: string;
}

function encodeProductFields(fields: ProductFields): object {
  return {
    categoryId: fields.categoryId,
    active: Number(fields.active),
    titleAr: fields.title.ar,
    titleEn: fields.title.en,
    descriptionAr: fields.description.ar,
    descriptionEn: fields.description.en,
    attributes: JSON.stringify(fields.attributes),
  };
}

export function insertProduct(database: Database, product: NewProduct, createdAt: string): string {
  return database.insertRow(
    `INSERT INTO products (store_id, handle, category_id, active, title_ar, title_en, description_ar, description_en,
       attributes, created_at)
     VALUES (@storeId, @handle, @categoryId, @active, @titleAr, @titleEn, @descriptionAr, @descriptionEn,
       @attributes, @createdAt)`,
    { ...encodeProductFields(product), storeId: product.storeId, handle: product.handle, createdAt },
  );
}

/** The supplier's own words for the kind of product. */
export interface ProductClassification {
  /** Types and category paths, separated by ` | `. */
  productType: string;
  tags: string;
}

export function getProductClassification(database: Database, productId: string): ProductClassification {
  return database.getRow('SELECT product_type AS productType, tags FROM products WHERE id = @productId', {
    productId,
  });
}

export function updateProductClassification(
  database: Database,
  productId: string,
  classification: ProductClassification,
): void {
  database.runStatement(
    'UPDATE products SET product_type = @productType, tags = @tags WHERE id = @productId',
    { ...classification, productId },
  );
}
