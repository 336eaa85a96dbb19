import { getOrder } from '#api/sales/orders/orders.service.js';
import { getTimestamp } from '#clock.js';
import { ApiError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getOperatorShopper } from '../shopper-accounts/shopper-accounts.service.js';
import { insertNote } from './operator-notes.repository.js';

export function addOrderNote(
  { database, clock }: StorageContext,
  authorId: string,
  orderId: string,
  text: string,
): void {
  const order = getOrder(database, orderId);
  // No later erasure would remove the note.
  if (order.userId === null) {
    throw new ApiError('invalid_state', `order ${order.number} is anonymised, so it takes no notes`);
  }
  insertNote(database, { orderId }, { authorId, text, createdAt: getTimestamp(clock) });
}

export function addShopperNote(
  { database, clock }: StorageContext,
  authorId: string,
  shopperId: string,
  text: string,
): void {
  const shopper = getOperatorShopper(database, shopperId);
  insertNote(database, { shopperId: shopper.id }, { authorId, text, createdAt: getTimestamp(clock) });
}
