import type { Database } from '#database/database.js';
import type { LabelSource } from './arabic-label.js';
import type { SupplierText } from './senses.js';

/** Returns undefined for a product that has an Arabic title. */
export function findLabelSource(database: Database, productId: string): LabelSource | undefined {
  const row = database.findRow<SupplierText & { colours: string }>(
    `SELECT title_en AS title, product_type AS productType, tags,
       (SELECT name FROM stores WHERE id = store_id) || ' ' || substr(description_en, 1, 400) AS background,
       (SELECT json_group_array(DISTINCT options ->> 'colour') FROM variants
        WHERE product_id = products.id AND variants.active = 1 AND options ->> 'colour' IS NOT NULL) AS colours
     FROM products WHERE id = @productId AND title_ar = ''`,
    { productId },
  );
  return row && { ...row, colours: JSON.parse(row.colours) as string[] };
}

export function updateProductLabel(database: Database, productId: string, label: string | null): void {
  database.runStatement(
    'UPDATE products SET label_ar = @label WHERE id = @productId AND label_ar IS NOT @label',
    { productId, label },
  );
}
