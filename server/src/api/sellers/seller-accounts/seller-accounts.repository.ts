import type { Database } from '#database/database.js';
import type { SellerTerms } from './seller-accounts.schema.js';

export function getSellerTerms(database: Database, storeId: string): SellerTerms {
  return database.getRow(
    `SELECT commission_percent AS commissionPercent, pickup_address AS pickupAddress, pickup_phone AS pickupPhone
     FROM stores WHERE id = @storeId`,
    { storeId },
  );
}

export function updateSellerTerms(database: Database, storeId: string, terms: Partial<SellerTerms>): void {
  database.runStatement(
    `UPDATE stores SET commission_percent = @commissionPercent, pickup_address = @pickupAddress,
       pickup_phone = @pickupPhone
     WHERE id = @storeId`,
    { ...getSellerTerms(database, storeId), ...terms, storeId },
  );
}

/** The pickup address and phone of a store with one member are that person's. */
export function erasePickupDetails(database: Database, userId: string): void {
  database.runStatement(
    `UPDATE stores SET pickup_address = '', pickup_phone = ''
     WHERE id = (SELECT store_id FROM store_members WHERE user_id = @userId)
       AND (SELECT count(*) FROM store_members WHERE store_id = stores.id) = 1`,
    { userId },
  );
}
