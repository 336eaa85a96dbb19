import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import { mapMoney } from '#api/sales/payments/payments.mapper.js';
import { convertCentsToUsd } from '#money.js';
import type { Settlement } from './settlements.repository.js';
import type { SettlementResponse } from './settlements.schema.js';

export function formatSettlementNumber(settlementId: string): string {
  return `S-${settlementId}`;
}

export function mapSettlement(settlement: Settlement): SettlementResponse {
  const { expectedCents, expectedLbp, receivedCents, receivedLbp, feeCents } = settlement;
  return {
    id: settlement.id,
    number: formatSettlementNumber(settlement.id),
    courierId: settlement.courierId,
    orders: settlement.orderIds.map((id) => ({ id, number: formatOrderNumber(Number(id)) })),
    expected: mapMoney({ cents: expectedCents, lbp: expectedLbp }),
    received: mapMoney({ cents: receivedCents, lbp: receivedLbp }),
    feeUsd: convertCentsToUsd(feeCents),
    shortfall: mapMoney({ cents: expectedCents - feeCents - receivedCents, lbp: expectedLbp - receivedLbp }),
    note: settlement.note,
    createdAt: settlement.createdAt,
    reversedAt: settlement.reversedAt,
  };
}
