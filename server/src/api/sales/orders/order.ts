import { calculateCashAmount, type CashAmount } from '#money.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import type { LineItem } from '../cart/cart.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import type { DeliveryPricing, OrderTotals } from '../totals/order-totals.js';
import { VOID_STATUSES } from './order-transitions.js';
import type { OrderStatus, OrderStatusChange } from './orders.schema.js';

export interface OrderLine extends LineItem {
  id: string;
}

export interface Order extends OrderTotals {
  id: string;
  /** null once the order is anonymised. */
  userId: string | null;
  number: string;
  status: OrderStatus;
  statusHistory: OrderStatusChange[];
  address: AddressFields;
  lines: OrderLine[];
  /** The governorate's rate at checkout. null for an order that was placed before rates were stored. */
  deliveryPricing: DeliveryPricing | null;
  lbpPerUsd: number | null;
  arrivalWindow: ArrivalWindow | null;
  invoice: { number: string; issuedAt: string };
  createdAt: string;
}

export function calculateCashDue({
  totalCents,
  lbpPerUsd,
}: Pick<Order, 'totalCents' | 'lbpPerUsd'>): CashAmount {
  return calculateCashAmount(totalCents, lbpPerUsd);
}

export function isOrderVoid(order: Order): boolean {
  return VOID_STATUSES.includes(order.status);
}
