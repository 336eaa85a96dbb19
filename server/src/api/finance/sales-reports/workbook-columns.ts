import { formatCreditNoteNumber, formatInvoiceNumber } from '#api/sales/invoices/invoice.js';
import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { formatReturnNumber } from '#api/sales/returns/return.js';
import { calculateIncludedVatCents } from '#api/sales/totals/vat.js';
import { formatSettlementNumber } from '../settlements/settlements.mapper.js';
import type { AdjustmentRow, CreditNoteRow, InvoiceRow, PaymentRow } from './report-documents.repository.js';
import type { SalesFiguresResponse } from './sales-reports.schema.js';
import {
  createBeirutDateCell,
  createCentsCell,
  createDateCell,
  createUsdCell,
  type SheetColumn,
} from './workbook-sheets.js';

const INVOICE_STATES: Partial<Record<OrderStatus, string>> = {
  delivered: 'Delivered',
  cancelled: 'Void',
  delivery_failed: 'Void',
};
const CAUSE_NAMES = { cancellation: 'Units cancelled', split: 'Order split', return: 'Return' };
const METHOD_NAMES = { cash: 'Cash', whish: 'Whish', omt: 'OMT' };
const ADJUSTMENT_NAMES = { restock: 'Returned to stock or seller', write_off: 'Failed delivery written off' };
const PAYMENT_NAMES = {
  collection: 'Collected at the door',
  handover: 'Handed over by courier',
  courier_fee: 'Courier fee',
  refund: 'Refund',
  payout: 'Payout to a seller',
};

export const FIGURE_COLUMNS: SheetColumn<SalesFiguresResponse>[] = [
  { header: 'Orders', getCell: (row) => row.orderCount },
  { header: 'Sales (USD)', getCell: (row) => createUsdCell(row.salesUsd) },
  { header: 'Refunds (USD)', getCell: (row) => createUsdCell(row.refundsUsd) },
  { header: 'VAT (USD)', getCell: (row) => createUsdCell(row.vatUsd) },
  { header: 'Cost (USD)', getCell: (row) => createUsdCell(row.costUsd) },
  { header: 'Courier fees (USD)', getCell: (row) => createUsdCell(row.courierFeesUsd) },
  { header: 'Margin (USD)', getCell: (row) => createUsdCell(row.marginUsd) },
  { header: 'Lines with no cost', getCell: (row) => row.uncostedLineCount },
  { header: 'Discounts (USD)', getCell: (row) => createUsdCell(row.discountsUsd) },
  { header: 'Delivery charged (USD)', getCell: (row) => createUsdCell(row.deliveryUsd) },
];

// As the PDF states it. The VAT column is what the report counts.
const DOCUMENT_VAT_COLUMN: SheetColumn<InvoiceRow | CreditNoteRow> = {
  header: 'VAT on the document (USD)',
  getCell: (row) => createCentsCell(calculateIncludedVatCents(row.totalCents, row.vatRatePercent ?? 0)),
};

export const INVOICE_COLUMNS: SheetColumn<InvoiceRow>[] = [
  { header: 'Invoice', getCell: (row) => formatInvoiceNumber(row.id) },
  { header: 'Order', getCell: (row) => formatOrderNumber(row.orderId) },
  { header: 'Issued', getCell: (row) => createBeirutDateCell(row.issuedAt) },
  { header: 'State', getCell: (row) => INVOICE_STATES[row.status] ?? 'Open' },
  { header: 'Delivered', getCell: (row) => createBeirutDateCell(row.deliveredAt) },
  { header: 'Invoiced (USD)', getCell: (row) => createCentsCell(row.totalCents) },
  DOCUMENT_VAT_COLUMN,
  { header: 'Credited before delivery (USD)', getCell: (row) => createCentsCell(row.creditedCents) },
  { header: 'Sales (USD)', getCell: (row) => createCentsCell(row.salesCents) },
  { header: 'VAT (USD)', getCell: (row) => createCentsCell(row.vatCents) },
  { header: 'Cost (USD)', getCell: (row) => createCentsCell(row.costCents) },
  { header: 'Lines with no cost', getCell: (row) => row.uncostedLineCount },
  { header: 'Discounts (USD)', getCell: (row) => createCentsCell(row.discountsCents) },
  { header: 'Delivery charged (USD)', getCell: (row) => createCentsCell(row.deliveryCents) },
];

export const CREDIT_NOTE_COLUMNS: SheetColumn<CreditNoteRow>[] = [
  { header: 'Credit note', getCell: (row) => formatCreditNoteNumber(row.id) },
  { header: 'Invoice', getCell: (row) => formatInvoiceNumber(row.invoiceId) },
  { header: 'Order', getCell: (row) => formatOrderNumber(row.orderId) },
  { header: 'Issued', getCell: (row) => createBeirutDateCell(row.issuedAt) },
  { header: 'Cause', getCell: (row) => CAUSE_NAMES[row.cause] },
  { header: 'Credited (USD)', getCell: (row) => createCentsCell(row.totalCents) },
  DOCUMENT_VAT_COLUMN,
  { header: 'Refunds (USD)', getCell: (row) => createCentsCell(row.refundsCents) },
  { header: 'VAT (USD)', getCell: (row) => createCentsCell(row.vatCents) },
];

export const PAYMENT_COLUMNS: SheetColumn<PaymentRow>[] = [
  { header: 'Payment', getCell: (row) => row.id, width: 10 },
  { header: 'Date', getCell: (row) => createBeirutDateCell(row.createdAt) },
  { header: 'Kind', getCell: (row) => PAYMENT_NAMES[row.kind], width: 24 },
  { header: 'Method', getCell: (row) => METHOD_NAMES[row.method], width: 10 },
  { header: 'Dollars', getCell: (row) => createCentsCell(row.cents) },
  { header: 'Pounds', getCell: (row) => ({ value: row.lbp, format: '#,##0' }) },
  { header: 'Pays for (USD)', getCell: (row) => createCentsCell(row.valueCents) },
  {
    header: 'Courier fees (USD)',
    getCell: (row) => createCentsCell(row.kind === 'courier_fee' ? row.cents : null),
  },
  { header: 'Order', getCell: (row) => row.orderId && formatOrderNumber(row.orderId) },
  { header: 'Return', getCell: (row) => row.returnId && formatReturnNumber(String(row.returnId)) },
  {
    header: 'Settlement',
    getCell: (row) => row.settlementId && formatSettlementNumber(String(row.settlementId)),
  },
  { header: 'Courier', getCell: (row) => row.courierName, width: 24 },
  { header: 'Reference', getCell: (row) => row.reference, width: 24 },
  { header: 'Reverses payment', getCell: (row) => row.reversesId },
  { header: 'Seller', getCell: (row) => row.sellerName, width: 24 },
];

export const ADJUSTMENT_COLUMNS: SheetColumn<AdjustmentRow>[] = [
  { header: 'Date', getCell: (row) => createDateCell(row.date) },
  { header: 'Order', getCell: (row) => formatOrderNumber(row.orderId) },
  { header: 'Store', getCell: (row) => row.storeName, width: 30 },
  { header: 'Cause', getCell: (row) => ADJUSTMENT_NAMES[row.kind], width: 26 },
  { header: 'Cost (USD)', getCell: (row) => createCentsCell(row.costCents) },
  { header: 'Lines with no cost', getCell: (row) => row.uncostedLineCount },
];
