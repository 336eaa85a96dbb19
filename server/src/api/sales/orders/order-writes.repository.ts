import type { Database } from '#database/database.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import type { OrderTotals } from '../totals/order-totals.js';
import type { Order } from './order.js';
import type { OrderStatus } from './orders.schema.js';

export interface NewOrder
  extends
    OrderTotals,
    Pick<
      Order,
      | 'userId'
      | 'status'
      | 'address'
      | 'deliveryPricing'
      | 'couponCode'
      | 'couponUseId'
      | 'lbpPerUsd'
      | 'arrivalWindow'
      | 'isUnverified'
      | 'expiresAt'
      | 'returnWindowDays'
      | 'exchangedReturnId'
      | 'createdAt'
    > {
  /** Identifies the checkout request. Only the order that the request returns has it. */
  request?: { idempotencyKey: string; fingerprint: string };
}

export function insertOrder(
  database: Database,
  { address, arrivalWindow, deliveryPricing, request, ...order }: NewOrder,
): string {
  return database.insertRow(
    `INSERT INTO orders (user_id, idempotency_key, request_fingerprint, status, subtotal_cents, discount_cents,
       delivery_cents, total_cents, delivery_base_cents, delivery_per_kg_cents, lbp_per_usd, earliest_arrival_at,
       latest_arrival_at, is_unverified, expires_at, return_window_days, exchanged_return_id, created_at,
       coupon_code, coupon_use_id, recipient_name, governorate, city, street, building, floor, landmark, phone)
     VALUES (@userId, @idempotencyKey, @requestFingerprint, @status, @subtotalCents, @discountCents,
       @deliveryCents, @totalCents, @baseCents, @perKgCents, @lbpPerUsd, @earliestAt,
       @latestAt, @isUnverified, @expiresAt, @returnWindowDays, @exchangedReturnId, @createdAt,
       @couponCode, @couponUseId, @recipientName, @governorate, @city, @street, @building, @floor, @landmark, @phone)`,
    {
      ...address,
      ...order,
      idempotencyKey: request?.idempotencyKey,
      requestFingerprint: request?.fingerprint ?? '',
      baseCents: deliveryPricing?.baseCents,
      perKgCents: deliveryPricing?.perKgCents,
      earliestAt: arrivalWindow?.earliestAt,
      latestAt: arrivalWindow?.latestAt,
      isUnverified: Number(order.isUnverified),
    },
  );
}

/** Links newOrderId to orderId and to every order that is already linked to it. */
export function linkOrders(database: Database, orderId: string, newOrderId: string): void {
  database.runStatement(
    `UPDATE orders SET link_id = (SELECT coalesce(link_id, id) FROM orders WHERE id = @orderId)
     WHERE id IN (@orderId, @newOrderId)`,
    { orderId, newOrderId },
  );
}

export function updateOrderStatus(
  database: Database,
  orderId: string,
  status: OrderStatus,
  attemptCount: number,
): void {
  database.runStatement(
    'UPDATE orders SET status = @status, attempt_count = @attemptCount WHERE id = @orderId',
    {
      orderId,
      status,
      attemptCount,
    },
  );
}

export function updateOrderTotals(database: Database, orderId: string, totals: OrderTotals): void {
  database.runStatement(
    `UPDATE orders SET subtotal_cents = @subtotalCents, discount_cents = @discountCents,
       delivery_cents = @deliveryCents, total_cents = @totalCents
     WHERE id = @orderId`,
    { ...totals, orderId },
  );
}

export function updateArrivalWindow(database: Database, orderId: string, window: ArrivalWindow | null): void {
  database.runStatement(
    'UPDATE orders SET earliest_arrival_at = @earliestAt, latest_arrival_at = @latestAt WHERE id = @orderId',
    { orderId, earliestAt: window?.earliestAt, latestAt: window?.latestAt },
  );
}

export function updateOrderAddress(database: Database, orderId: string, address: AddressFields): void {
  database.runStatement(
    `UPDATE orders SET recipient_name = @recipientName, city = @city, street = @street, building = @building,
       floor = @floor, landmark = @landmark, phone = @phone
     WHERE id = @orderId`,
    { ...address, orderId },
  );
}

export function updateOrderCourier(database: Database, orderId: string, courierId: string | null): void {
  database.runStatement('UPDATE orders SET courier_id = @courierId WHERE id = @orderId', {
    orderId,
    courierId,
  });
}

export function updateDeliveredAt(database: Database, orderId: string, deliveredAt: string | null): void {
  database.runStatement('UPDATE orders SET delivered_at = @deliveredAt WHERE id = @orderId', {
    orderId,
    deliveredAt,
  });
}

export function clearOrderExpiry(database: Database, orderId: string): void {
  database.runStatement('UPDATE orders SET expires_at = NULL WHERE id = @orderId', { orderId });
}

export function markUserOrdersVerified(database: Database, userId: string): void {
  database.runStatement(
    'UPDATE orders SET is_unverified = 0, expires_at = NULL WHERE user_id = @userId AND is_unverified = 1',
    { userId },
  );
}
