import type { Database } from '#database/database.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { mapDeliveryRate, parseDeliveryRate } from './delivery.mapper.js';
import { getDeliveryRate, listDeliveryRates, updateDeliveryRate } from './delivery.repository.js';
import type { DeliveryRateResponse, DeliveryRatesEdit } from './delivery.schema.js';

function keyByGovernorate(rates: DeliveryRateResponse[]): Record<string, DeliveryRateResponse> {
  return Object.fromEntries(rates.map((rate) => [rate.governorate, rate]));
}

function saveDeliveryRate(database: Database, rate: DeliveryRateResponse): DeliveryRateResponse {
  return mapDeliveryRate(updateDeliveryRate(database, parseDeliveryRate(rate)));
}

export function editDeliveryRate(
  database: Database,
  governorate: DeliveryRateResponse['governorate'],
  edit: Edit<DeliveryRateResponse>,
): DeliveryRateResponse {
  return database.runTransaction(() =>
    saveDeliveryRate(database, applyEdit(mapDeliveryRate(getDeliveryRate(database, governorate)), edit)),
  );
}

/** Writes all of the rates or none, and returns every governorate's. */
export function editDeliveryRates(
  database: Database,
  { rates, base }: DeliveryRatesEdit,
): DeliveryRateResponse[] {
  return database.runTransaction(() => {
    const storedRates = listDeliveryRates(database).map(mapDeliveryRate);
    const merged = applyEdit(
      { rates: keyByGovernorate(storedRates) },
      {
        rates: keyByGovernorate([...storedRates, ...rates]),
        base: { rates: keyByGovernorate([...storedRates, ...(base?.rates ?? [])]) },
      },
    );
    return Object.values(merged.rates).map((rate) => saveDeliveryRate(database, rate));
  });
}
