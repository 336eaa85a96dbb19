import { formatBeirutDate } from '#clock.js';
import { calculateCashAmount, type CashAmount } from '#money.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import type { LineItem } from '../cart/cart.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import type { BusinessDetails, CreditNote, Invoice } from '../invoices/invoice.js';
import type { OrderReturn } from '../returns/return.js';
import type { DeliveryPricing, OrderTotals } from '../totals/order-totals.js';
import type { EventLine, OrderEvent } from './order-events.js';
import { OPEN_STATUSES, VOID_STATUSES } from './order-transitions.js';
import type { LineDisposition, LinkedOrder, OrderStatus } from './orders.schema.js';

export interface LinePurchase {
  purchasedAt: string;
  /** null if the cost is unknown. */
  unitCostCents: number | null;
  supplierReference: string;
}

export interface OrderLine extends LineItem {
  id: string;
  /** For a seller's line, the purchase is its pickup. */
  purchase: LinePurchase | null;
  /** null unless a seller supplies the line. */
  commissionPercent: number | null;
  /** null unless the delivery failed. */
  disposition: LineDisposition | null;
}

export interface Order extends OrderTotals {
  id: string;
  /** null once the order is anonymised. */
  userId: string | null;
  number: string;
  status: OrderStatus;
  events: OrderEvent[];
  address: AddressFields;
  /** The lines that still have units. */
  lines: OrderLine[];
  /** The governorate's rate at checkout. null for an order that was placed before rates were stored. */
  deliveryPricing: DeliveryPricing | null;
  couponCode: string | null;
  /** The orders of one checkout share it. null once they are all cancelled. */
  couponUseId: string | null;
  lbpPerUsd: number | null;
  arrivalWindow: ArrivalWindow | null;
  invoice: Invoice;
  creditNotes: CreditNote[];
  linkedOrders: LinkedOrder[];
  /** The account has no verified phone. */
  isUnverified: boolean;
  /** When the order is cancelled if it is still placed. */
  expiresAt: string | null;
  /** The courier who last took it out. */
  courierId: string | null;
  deliveredAt: string | null;
  /** It is delivered, and its cash is not settled. */
  isCashHeld: boolean;
  returnWindowDays: number;
  returns: OrderReturn[];
  /** The return whose approval placed it. null unless it is an exchange. */
  exchangedReturnId: string | null;
  /** The units of that return that the shopper still has, for the courier to take back. */
  pickupLines: EventLine[];
  createdAt: string;
}

/** An order that comes from another keeps that order's VAT rate. */
export function inheritVat(business: BusinessDetails, { invoice }: Order): BusinessDetails {
  return { ...business, vatRatePercent: invoice.vatRatePercent, vatNumber: invoice.vatNumber };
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

export function isOrderOpen(order: Order): boolean {
  return OPEN_STATUSES.includes(order.status);
}

/** Whether every line is from a store in Lebanon. */
export function isOrderLocal(order: Order): boolean {
  return order.lines.every((line) => line.isLocal);
}

/** An open order is late from the day after its arrival window, in Asia/Beirut. */
export function isOrderLate(order: Order, now: string): boolean {
  const latestAt = order.arrivalWindow?.latestAt ?? now;
  return isOrderOpen(order) && latestAt < now && formatBeirutDate(latestAt) < formatBeirutDate(now);
}
