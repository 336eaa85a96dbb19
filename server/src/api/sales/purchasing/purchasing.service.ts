import { estimateUnitCostCents } from '#api/catalog/supplier-values/supplier-costs.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import { advancePurchasedOrder } from '../order-status/order-transition.service.js';
import { findLineOrderId, updateLinePurchase } from '../orders/order-lines.repository.js';
import type { LinePurchase, OrderLine } from '../orders/order.js';
import { getOrder, getOrderForAction, getOrderLine } from '../orders/orders.service.js';
import { refreshSalesEntries } from '../sales-entries/sales-entries.service.js';
import type { Purchase, PurchaseDetails, PurchasedLine } from './purchasing.schema.js';

export function getLineOrderId(database: Database, lineId: string): string {
  return requireFound(findLineOrderId(database, lineId), `order line ${lineId}`);
}

function assertLineIsPurchasable(line: OrderLine, { expectedQuantity = line.quantity }: PurchasedLine): void {
  if (line.purchase !== null) {
    throw new ApiError('order_changed', `line ${line.id} was purchased at ${line.purchase.purchasedAt}`);
  }
  if (expectedQuantity !== line.quantity) {
    throw new ApiError(
      'order_changed',
      `line ${line.id} has ${line.quantity} units, expected ${expectedQuantity}`,
    );
  }
}

function purchaseOrderLines(
  context: StorageContext,
  orderId: string,
  { lines, supplierReference }: Purchase,
): void {
  const { database, clock } = context;
  const order = getOrderForAction(database, orderId, 'purchase_lines');
  const purchasedAt = getTimestamp(clock);
  for (const purchasedLine of lines) {
    const { lineId, unitCostUsd } = purchasedLine;
    const line = getOrderLine(order, lineId);
    assertLineIsPurchasable(line, purchasedLine);
    const unitCostCents =
      unitCostUsd === undefined
        ? estimateUnitCostCents(database, line.variantId, purchasedAt)
        : convertUsdToCents(unitCostUsd);
    updateLinePurchase(database, lineId, { purchasedAt, unitCostCents, supplierReference });
  }
  advancePurchasedOrder(
    context,
    orderId,
    lines.map(({ lineId }) => lineId),
  );
}

/** Marks all of the lines as purchased, or none. They can belong to several confirmed orders. */
export function recordPurchase(context: StorageContext, purchase: Purchase): void {
  const { database } = context;
  database.runTransaction(() => {
    const orderIds = purchase.lines.map(({ lineId }) => getLineOrderId(database, lineId));
    for (const orderId of new Set(orderIds)) {
      const lines = purchase.lines.filter((_line, index) => orderIds[index] === orderId);
      purchaseOrderLines(context, orderId, { ...purchase, lines });
    }
  });
}

function getLinePurchase(database: Database, lineId: string): LinePurchase {
  const { purchase } = getOrderLine(getOrder(database, getLineOrderId(database, lineId)), lineId);
  if (purchase === null) {
    throw new ApiError('order_changed', `line ${lineId} is not purchased`);
  }
  return purchase;
}

export function getPurchaseDetails(database: Database, lineId: string): PurchaseDetails {
  const { unitCostCents, supplierReference } = getLinePurchase(database, lineId);
  return { unitCostUsd: convertCentsToUsd(unitCostCents), supplierReference };
}

export function editLinePurchase(database: Database, lineId: string, edit: Edit<PurchaseDetails>): void {
  database.runTransaction(() => {
    const { unitCostUsd, supplierReference } = applyEdit(getPurchaseDetails(database, lineId), edit);
    updateLinePurchase(database, lineId, {
      ...getLinePurchase(database, lineId),
      unitCostCents: convertUsdToCents(unitCostUsd),
      supplierReference,
    });
    refreshSalesEntries(database, getLineOrderId(database, lineId));
  });
}

/** Puts a line of a confirmed order back on the purchase list. */
export function undoLinePurchase(database: Database, lineId: string): void {
  database.runTransaction(() => {
    const order = getOrderForAction(database, getLineOrderId(database, lineId), 'purchase_lines');
    updateLinePurchase(database, getOrderLine(order, lineId).id, null);
  });
}
