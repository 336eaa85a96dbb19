import type { Database } from '#database/database.js';
import type { DeliveryPricing } from '../totals/order-totals.js';
import type { Governorate } from './delivery.schema.js';

export interface DeliveryRate extends DeliveryPricing {
  governorate: Governorate;
  available: boolean;
}

interface DeliveryRateRow extends Omit<DeliveryRate, 'available'> {
  available: number;
}

const SELECT_RATE_SQL =
  'SELECT governorate, base_cents AS baseCents, per_kg_cents AS perKgCents, available FROM delivery_rates';

function mapRateRow(row: DeliveryRateRow): DeliveryRate {
  return { ...row, available: row.available === 1 };
}

export function listDeliveryRates(database: Database): DeliveryRate[] {
  return database.listRows<DeliveryRateRow>(`${SELECT_RATE_SQL} ORDER BY governorate`).map(mapRateRow);
}

export function getDeliveryRate(database: Database, governorate: Governorate): DeliveryRate {
  return mapRateRow(
    database.getRow<DeliveryRateRow>(`${SELECT_RATE_SQL} WHERE governorate = @governorate`, { governorate }),
  );
}

export function updateDeliveryRate(database: Database, rate: DeliveryRate): DeliveryRate {
  database.runStatement(
    `UPDATE delivery_rates SET base_cents = @baseCents, per_kg_cents = @perKgCents, available = @available
     WHERE governorate = @governorate`,
    { ...rate, available: Number(rate.available) },
  );
  return getDeliveryRate(database, rate.governorate);
}
