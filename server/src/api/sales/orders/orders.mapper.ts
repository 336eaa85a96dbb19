import { pickVariantSummary } from '#api/catalog/products/variant-summary.js';
import { convertCentsToUsd } from '#money.js';
import { calculateCashDue, isOrderVoid, type Order, type OrderLine } from './order.js';
import type { OrderLineResponse, OrderResponse } from './orders.schema.js';

function mapOrderLine(line: OrderLine): OrderLineResponse {
  return {
    ...pickVariantSummary(line),
    storeId: line.storeId,
    storeName: line.storeName,
    qty: line.quantity,
    unitPriceUsd: convertCentsToUsd(line.unitPriceCents),
    weightGrams: line.weightGrams,
  };
}

export function mapOrder(order: Order): OrderResponse {
  return {
    id: order.id,
    userId: order.userId,
    number: order.number,
    status: order.status,
    statusHistory: order.statusHistory,
    addressSnapshot: order.address,
    lines: order.lines.map(mapOrderLine),
    subtotalUsd: convertCentsToUsd(order.subtotalCents),
    deliveryUsd: convertCentsToUsd(order.deliveryCents),
    totalUsd: convertCentsToUsd(order.totalCents),
    paymentMethod: 'cod',
    lbpPerUsd: order.lbpPerUsd,
    cashDue: calculateCashDue(order),
    arrivalWindow: order.arrivalWindow,
    invoice: { ...order.invoice, pdfUrl: `/orders/${order.id}/invoice`, isVoid: isOrderVoid(order) },
    createdAt: order.createdAt,
  };
}
