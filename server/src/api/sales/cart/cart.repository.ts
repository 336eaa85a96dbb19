import { RETURNS_ONLY_IF_FAULTY_SQL } from '#api/catalog/categories/categories.repository.js';
import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import type { Database } from '#database/database.js';
import type { CartLine } from './cart.js';

const DEFAULT_WEIGHT_GRAMS = 500;

interface CartLineRow extends VariantSummaryRow {
  id: number;
  storeId: number;
  storeName: string;
  isLocal: number;
  returnsOnlyIfFaulty: number;
  minLeadTimeDays: number | null;
  maxLeadTimeDays: number | null;
  quantity: number;
  stock: number;
  weightGrams: number | null;
  priceCents: number;
  addedPriceCents: number;
  isListed: number;
  addedAt: string;
}

interface ListedVariant {
  priceCents: number;
  stock: number;
}

// A paused store's products stay listed until a job reaches them.
const IS_FOR_SALE_SQL = 'variants.active AND is_listed AND NOT is_paused';

function mapCartLineRow(row: CartLineRow): CartLine {
  return {
    id: String(row.id),
    ...mapVariantSummaryRow(row),
    storeId: String(row.storeId),
    storeName: row.storeName,
    isLocal: row.isLocal === 1,
    returnsOnlyIfFaulty: row.returnsOnlyIfFaulty === 1,
    quantity: row.quantity,
    unitPriceCents: row.priceCents,
    discountCents: 0,
    weightGrams: row.weightGrams ?? DEFAULT_WEIGHT_GRAMS,
    addedPriceCents: row.addedPriceCents,
    stock: row.stock,
    isListed: row.isListed === 1,
    leadTime: { minLeadTimeDays: row.minLeadTimeDays, maxLeadTimeDays: row.maxLeadTimeDays },
    addedAt: row.addedAt,
  };
}

export function listCartLines(database: Database, userId: string): CartLine[] {
  const rows = database.listRows<CartLineRow>(
    `SELECT cart_lines.id, variant_id AS variantId, product_id AS productId, store_id AS storeId,
       stores.name AS storeName, min_lead_time_days AS minLeadTimeDays, max_lead_time_days AS maxLeadTimeDays,
       title_ar AS titleAr, title_en AS titleEn, label_ar AS labelAr, options, sku,
       image_url AS imageUrl, stores.is_local AS isLocal, quantity, stock,
       weight_grams AS weightGrams, variants.price_cents AS priceCents, added_price_cents AS addedPriceCents,
       ${IS_FOR_SALE_SQL} AS isListed, added_at AS addedAt,
       ${RETURNS_ONLY_IF_FAULTY_SQL} AS returnsOnlyIfFaulty
     FROM cart_lines
       JOIN variants ON variants.id = variant_id
       JOIN products ON products.id = product_id
       JOIN stores ON stores.id = store_id
     WHERE user_id = @userId ORDER BY cart_lines.id`,
    { userId },
  );
  return rows.map(mapCartLineRow);
}

export function findListedVariant(database: Database, variantId: string): ListedVariant | undefined {
  return database.findRow<ListedVariant>(
    `SELECT variants.price_cents AS priceCents, stock FROM variants JOIN products ON products.id = product_id
     JOIN stores ON stores.id = store_id WHERE variants.id = @variantId AND ${IS_FOR_SALE_SQL}`,
    { variantId },
  );
}

export function getCartUsage(
  database: Database,
  userId: string,
  variantId: string,
): { lineCount: number; variantQuantity: number } {
  return database.getRow(
    `SELECT count(*) AS lineCount, coalesce(sum(quantity) FILTER (WHERE variant_id = @variantId), 0) AS variantQuantity
     FROM cart_lines WHERE user_id = @userId`,
    { userId, variantId },
  );
}

/** An existing line keeps its added price, so a price change stays flagged until the shopper accepts it. */
export function upsertCartLine(
  database: Database,
  line: { userId: string; variantId: string; quantity: number; addedPriceCents: number; addedAt: string },
): void {
  database.runStatement(
    `INSERT INTO cart_lines (user_id, variant_id, quantity, added_price_cents, added_at)
     VALUES (@userId, @variantId, @quantity, @addedPriceCents, @addedAt)
     ON CONFLICT (user_id, variant_id) DO UPDATE SET quantity = @quantity`,
    line,
  );
}

export function updateCartLineRow(
  database: Database,
  line: Pick<CartLine, 'id' | 'quantity' | 'addedPriceCents'>,
): void {
  database.runStatement(
    'UPDATE cart_lines SET quantity = @quantity, added_price_cents = @addedPriceCents WHERE id = @id',
    line,
  );
}

export function deleteCartLineRow(database: Database, id: string): void {
  database.runStatement('DELETE FROM cart_lines WHERE id = @id', { id });
}

export function clearCart(database: Database, userId: string): void {
  database.runStatement('DELETE FROM cart_lines WHERE user_id = @userId', { userId });
}
