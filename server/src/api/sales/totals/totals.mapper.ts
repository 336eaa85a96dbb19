import { convertCentsToUsd } from '#money.js';
import type { OrderTotals } from './order-totals.js';
import type { TotalsResponse } from './totals.schema.js';

export function mapTotals(totals: OrderTotals): TotalsResponse {
  return {
    subtotalUsd: convertCentsToUsd(totals.subtotalCents),
    discountUsd: convertCentsToUsd(totals.discountCents),
    deliveryUsd: convertCentsToUsd(totals.deliveryCents),
    totalUsd: convertCentsToUsd(totals.totalCents),
  };
}
