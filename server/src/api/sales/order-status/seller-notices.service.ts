import { notifyStoreMembers } from '#api/catalog/stores/store-members.service.js';
import { groupItems } from '#group-items.js';
import type { StorageContext } from '#storage.js';
import { isSellerLine } from '../orders/line-earnings.js';
import type { Order } from '../orders/order.js';
import { createSellerMessage, type SellerNotice } from './seller-notices.messages.js';

/** Tells each seller of their own part of lines. A seller does not know of an order until it is confirmed. */
export function notifySellers(
  context: StorageContext,
  notice: SellerNotice,
  order: Order,
  lines = order.lines,
): void {
  if (order.status === 'placed' && notice !== 'confirmed') {
    return;
  }
  for (const [storeId, storeLines] of groupItems(lines.filter(isSellerLine), (line) => line.storeId)) {
    notifyStoreMembers(context, storeId, createSellerMessage(notice, order, storeLines));
  }
}
