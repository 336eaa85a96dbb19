import type { Database } from '#database/database.js';
import type { StorePricing } from './store-settings.schema.js';

export function getStorePricing(database: Database, storeId: string): StorePricing {
  return database.getRow(
    `SELECT price_multiplier AS priceMultiplier, cost_multiplier AS costMultiplier, price_rounding AS priceRounding
     FROM stores WHERE id = @storeId`,
    { storeId },
  );
}

export function updateStorePricing(database: Database, storeId: string, pricing: StorePricing): void {
  database.runStatement(
    `UPDATE stores SET price_multiplier = @priceMultiplier, cost_multiplier = @costMultiplier, price_rounding = @priceRounding
     WHERE id = @storeId`,
    { ...pricing, storeId },
  );
}

export function isStorePaused(database: Database, storeId: string): boolean {
  return (
    database.findRow('SELECT 1 FROM stores WHERE id = @storeId AND is_paused = 1', { storeId }) !== undefined
  );
}

export function updateStorePaused(database: Database, storeId: string, isPaused: boolean): void {
  database.runStatement('UPDATE stores SET is_paused = @isPaused WHERE id = @storeId', {
    storeId,
    isPaused: Number(isPaused),
  });
}
