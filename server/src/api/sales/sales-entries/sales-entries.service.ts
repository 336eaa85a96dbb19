import { formatBeirutDate } from '#clock.js';
import type { Database } from '#database/database.js';
import {
  calculateEarnings,
  type EarningEntry,
  isSellerLine,
  listEarningEntries,
} from '../orders/line-earnings.js';
import { joinReturnLines } from '../orders/order-returns.js';
import type { Order, OrderLine } from '../orders/order.js';
import { getOrder } from '../orders/orders.service.js';
import { calculatePaidCents } from '../returns/return.js';
import { prorateCents } from '../totals/prorate.js';
import { calculateIncludedVatCents } from '../totals/vat.js';
import { deleteEarningEntries, upsertEarningEntry } from './earning-entries.repository.js';
import {
  addSalesEntry,
  DELIVERY_STORE_ID,
  deleteDerivedEntries,
  type SalesEntry,
} from './sales-entries.repository.js';

/** A line's part of an invoice or a credit note, or without a line the delivery charge's. */
interface AmountPart {
  line?: OrderLine;
  storeId: string;
  amountCents: number;
  vatCents: number;
}

/** VAT is rounded once for the whole amount, as on its document, and then divided. */
function divideAmount(
  lines: OrderLine[],
  deliveryCents: number,
  vatRatePercent: number | null,
): AmountPart[] {
  const parts = [
    ...lines.map((line) => ({ line, storeId: line.storeId, amountCents: calculatePaidCents([line]) })),
    { storeId: DELIVERY_STORE_ID, amountCents: deliveryCents },
  ];
  const vatCents = calculateIncludedVatCents(calculatePaidCents(lines) + deliveryCents, vatRatePercent);
  const vatShares =
    vatCents === 0
      ? []
      : prorateCents(
          vatCents,
          parts.map(({ amountCents }) => amountCents),
        );
  return parts.map((part, index) => ({ ...part, vatCents: vatShares[index] ?? 0 }));
}

/** A seller's line costs the shop what the seller earns. */
function getLineCost(line: OrderLine): Required<Pick<SalesEntry, 'costCents' | 'uncostedLineCount'>> {
  if (isSellerLine(line)) {
    return { costCents: calculateEarnings(line).earningsCents, uncostedLineCount: 0 };
  }
  const { purchase, quantity } = line;
  const unitCostCents = purchase?.unitCostCents ?? null;
  return { costCents: quantity * (unitCostCents ?? 0), uncostedLineCount: unitCostCents === null ? 1 : 0 };
}

function listSaleEntries({
  deliveredAt,
  lines,
  deliveryCents,
  invoice,
  exchangedReturnId,
}: Order): SalesEntry[] {
  if (deliveredAt === null) {
    return [];
  }
  const date = formatBeirutDate(deliveredAt);
  return divideAmount(lines, deliveryCents, invoice.vatRatePercent).map(
    ({ line, storeId, amountCents, vatCents }) => ({
      date,
      storeId,
      kind: 'sale',
      salesCents: amountCents,
      vatCents,
      // An exchange is discounted only because another order paid for it.
      discountsCents: exchangedReturnId === null ? (line?.discountCents ?? 0) : 0,
      ...(line && getLineCost(line)),
    }),
  );
}

/** Restocked units give their cost back on the day of their receipt. */
function listRestockEntries(order: Order): SalesEntry[] {
  return order.returns.flatMap(({ isRestocked, events, lines }) => {
    const receipt = events.find(({ status }) => status === 'received');
    if (!isRestocked || receipt === undefined) {
      return [];
    }
    return joinReturnLines(order, lines)
      .filter((line) => !isSellerLine(line))
      .map((line) => ({
        date: formatBeirutDate(receipt.at),
        storeId: line.storeId,
        kind: 'restock',
        costCents: -getLineCost(line).costCents,
      }));
  });
}

/** A return takes a seller's earnings back, whether or not the units are restocked. */
function listSellerReturnEntries(earningEntries: EarningEntry[]): SalesEntry[] {
  return earningEntries
    .filter(({ returnId }) => returnId !== null)
    .map(({ createdAt, storeId, earningsCents }) => ({
      date: formatBeirutDate(createdAt),
      storeId,
      kind: 'restock',
      costCents: earningsCents,
    }));
}

/** The written-off lines of a failed delivery are a cost on the day of the failure, if the shop had bought them. */
function listWriteOffEntries({ events, lines }: Order): SalesEntry[] {
  const failure = events.find(({ status }) => status === 'delivery_failed');
  if (failure === undefined) {
    return [];
  }
  return lines
    .filter((line) => line.disposition === 'written_off' && !isSellerLine(line))
    .map((line) => ({
      date: formatBeirutDate(failure.at),
      storeId: line.storeId,
      kind: 'write_off',
      ...getLineCost(line),
    }));
}

/** Derives the order's sales and earning entries again. Call it after a change to its delivery, costs or returns. */
export function refreshSalesEntries(database: Database, orderId: string): void {
  database.assertInTransaction();
  const order = getOrder(database, orderId);
  const earningEntries = listEarningEntries(order);
  if (order.deliveredAt === null) {
    deleteEarningEntries(database, orderId);
  }
  earningEntries.forEach((entry) => upsertEarningEntry(database, entry));

  deleteDerivedEntries(database, orderId);
  for (const entry of [
    ...listSaleEntries(order),
    ...listRestockEntries(order),
    ...listSellerReturnEntries(earningEntries),
    ...listWriteOffEntries(order),
  ]) {
    addSalesEntry(database, orderId, entry);
  }
}

interface Refund {
  creditNoteId: string;
  lines: OrderLine[];
  deliveryCents: number;
  issuedAt: string;
}

export function addRefundEntries(database: Database, paidOrder: Order, refund: Refund): void {
  const { creditNoteId, lines, deliveryCents, issuedAt } = refund;
  for (const { storeId, amountCents, vatCents } of divideAmount(
    lines,
    deliveryCents,
    paidOrder.invoice.vatRatePercent,
  )) {
    addSalesEntry(database, paidOrder.id, {
      date: formatBeirutDate(issuedAt),
      storeId,
      kind: 'refund',
      creditNoteId,
      refundsCents: amountCents,
      vatCents: -vatCents,
    });
  }
}
