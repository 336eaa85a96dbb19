import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import type { DeliveryRate } from './delivery.repository.js';
import type { DeliveryRateResponse } from './delivery.schema.js';

export function mapDeliveryRate({
  governorate,
  baseCents,
  perKgCents,
  available,
}: DeliveryRate): DeliveryRateResponse {
  return {
    governorate,
    baseUsd: convertCentsToUsd(baseCents),
    perKgUsd: convertCentsToUsd(perKgCents),
    available,
  };
}

export function parseDeliveryRate({
  governorate,
  baseUsd,
  perKgUsd,
  available,
}: DeliveryRateResponse): DeliveryRate {
  return {
    governorate,
    baseCents: convertUsdToCents(baseUsd),
    perKgCents: convertUsdToCents(perKgUsd),
    available,
  };
}
