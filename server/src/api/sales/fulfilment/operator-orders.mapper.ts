import { estimateUnitCostCents } from '#api/catalog/supplier-values/supplier-costs.repository.js';
import { type Clock, getTimestamp } from '#clock.js';
import { convertCentsToUsd } from '#money.js';
import { findCourier } from '../couriers/couriers.repository.js';
import { calculateEarnings, isSellerLine } from '../orders/line-earnings.js';
import { listAllowedActions, listNextStatuses } from '../orders/order-actions.js';
import { findPreviousStatus } from '../orders/order-events.js';
import type { Order, OrderLine } from '../orders/order.js';
import { mapOrder, mapOrderLine } from '../orders/orders.mapper.js';
import { getPhoneHistory, type PhoneHistoryContext } from '../phone-history/phone-history.service.js';
import { isDeletionRequested } from './operator-orders.repository.js';
import type { OperatorOrderLine, OperatorOrderResponse } from './operator-orders.schema.js';

type MappingContext = PhoneHistoryContext & { clock: Clock };

function mapOperatorOrderLine(
  { database, clock }: MappingContext,
  order: Order,
  line: OrderLine,
): OperatorOrderLine {
  const { purchase } = line;
  const estimatedCents =
    purchase === null ? estimateUnitCostCents(database, line.variantId, getTimestamp(clock)) : null;
  return {
    ...mapOrderLine(order, line),
    purchase: purchase && {
      purchasedAt: purchase.purchasedAt,
      unitCostUsd: convertCentsToUsd(purchase.unitCostCents),
      supplierReference: purchase.supplierReference,
    },
    estimatedUnitCostUsd: convertCentsToUsd(estimatedCents),
    sellerEarningsUsd: isSellerLine(line) ? convertCentsToUsd(calculateEarnings(line).earningsCents) : null,
    disposition: line.disposition,
  };
}

export function mapOperatorOrder(context: MappingContext, order: Order): OperatorOrderResponse {
  return {
    ...mapOrder(order, context.clock),
    lines: order.lines.map((line) => mapOperatorOrderLine(context, order, line)),
    revision: order.events.length,
    nextStatuses: listNextStatuses(order, 'operator'),
    previousStatus: findPreviousStatus(order.events),
    actions: listAllowedActions(order),
    phoneHistory: order.userId === null ? undefined : getPhoneHistory(context, order.address.phone),
    courier: findCourier(context.database, order.courierId),
    isCashHeld: order.isCashHeld,
    isUnverified: order.isUnverified,
    expiresAt: order.status === 'placed' ? order.expiresAt : null,
    isDeletionRequested: isDeletionRequested(context.database, order.userId),
  };
}
