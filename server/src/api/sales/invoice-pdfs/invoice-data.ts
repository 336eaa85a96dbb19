import { isolateLeftToRight } from '#bidi.js';
import { CENTS_PER_USD, formatCashAmount, formatCents, formatLbp } from '#money.js';
import type { LocalizedText } from '#text/localized-text.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import { GOVERNORATE_NAMES } from '../delivery/governorate-names.js';
import { calculateCashDue, isOrderVoid, type Order } from '../orders/order.js';
import { calculateLineCents } from '../totals/order-totals.js';
import { calculateIncludedVatCents } from '../totals/vat.js';
import type { BillingDocument, CreditNote, Invoice, InvoiceLine } from '../invoices/invoice.js';

// A run of Latin words and numbers, such as `iPhone 15 (128GB)` or `+961 3 123 456`.
const LATIN_RUN_PATTERN = /\+?[a-z\d]+(?:[ .,:/'&+-]+[a-z\d]+| ?\([a-z\d][a-z\d .,/+-]*\))*/gi;

const CREDIT_NOTE_CAUSES: Record<CreditNote['cause'], LocalizedText> = {
  cancellation: { en: 'Cancelled, and deducted from the invoice', ar: 'أُلغيت وحُسمت من الفاتورة' },
  split: { en: 'Moved to an order with its own invoice', ar: 'نُقلت إلى طلب آخر له فاتورته' },
  return: { en: 'Refunded on return request', ar: 'أُعيد ثمنها بناءً على طلب الإرجاع' },
};

/** The JSON value that assets/invoice.typ reads. */
export type DocumentData = { number: string } & Record<string, unknown>;

const dateFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Beirut', dateStyle: 'short' });

/** Lays text out in the direction of its own language, and keeps Latin runs in order inside Arabic. */
function isolateArabicText(text: string): string {
  return /\p{Script=Arabic}/u.test(text)
    ? `\u2067${text.replace(LATIN_RUN_PATTERN, isolateLeftToRight)}\u2069`
    : text;
}

function formatLine(line: InvoiceLine): object {
  return {
    titles: [line.title.en, line.title.ar].filter((title) => title !== '').map(isolateArabicText),
    details: [line.storeName, ...Object.values(line.options), line.sku]
      .filter((detail) => detail !== '')
      .map(isolateArabicText)
      .join(' · '),
    quantity: String(line.quantity),
    unitPrice: formatCents(line.unitPriceCents),
    amount: formatCents(calculateLineCents(line)),
  };
}

function formatRecipient(address: AddressFields): object {
  const { en, ar } = GOVERNORATE_NAMES[address.governorate];
  return {
    name: isolateArabicText(address.recipientName),
    lines: [
      ...[address.street, address.building].map(isolateArabicText),
      address.floor && `Floor · ${isolateArabicText('الطابق')}: ${isolateArabicText(address.floor)}`,
      ...[address.landmark, address.city].map(isolateArabicText),
      `${en} · ${isolateArabicText(ar)}`,
      address.phone,
    ].filter((line) => line !== ''),
  };
}

function formatVat({ vatRatePercent, vatNumber, lbpPerUsd }: Invoice, totalCents: number): object | null {
  if (vatRatePercent === null) {
    return null;
  }
  const vatCents = calculateIncludedVatCents(totalCents, vatRatePercent);
  return {
    number: isolateArabicText(vatNumber),
    rate: `${vatRatePercent}%`,
    dollars: formatCents(vatCents),
    pounds: lbpPerUsd === null ? null : formatLbp(Math.round((vatCents * lbpPerUsd) / CENTS_PER_USD)),
  };
}

function buildDocumentData(order: Order, document: BillingDocument): DocumentData {
  const { invoice } = order;
  return {
    number: document.number,
    orderNumber: order.number,
    date: dateFormat.format(new Date(document.issuedAt)),
    isVoid: isOrderVoid(order),
    business: {
      name: isolateArabicText(invoice.businessName),
      lines: [...invoice.businessAddress.split('\n'), invoice.businessPhone]
        .filter((line) => line !== '')
        .map(isolateArabicText),
      registrationNumber: isolateArabicText(invoice.businessRegistrationNumber),
    },
    recipient: order.userId === null ? null : formatRecipient(order.address),
    lines: document.lines.map(formatLine),
    subtotal: formatCents(document.subtotalCents),
    discount: document.discountCents === 0 ? null : `−${formatCents(document.discountCents)}`,
    delivery: formatCents(document.deliveryCents),
    total: formatCents(document.totalCents),
    vat: formatVat(invoice, document.totalCents),
    isExchange: order.exchangedReturnId !== null,
  };
}

export function buildInvoiceData(order: Order): DocumentData {
  return {
    ...buildDocumentData(order, order.invoice),
    kind: 'invoice',
    cashDue: formatCashAmount(calculateCashDue(order.invoice)),
  };
}

export function buildCreditNoteData(
  order: Order,
  creditNote: CreditNote,
  returnNumber?: string,
): DocumentData {
  const { en, ar } = CREDIT_NOTE_CAUSES[creditNote.cause];
  const suffix = returnNumber === undefined ? '' : ` ${isolateLeftToRight(returnNumber)}`;
  return {
    ...buildDocumentData(order, creditNote),
    kind: 'credit-note',
    invoiceNumber: order.invoice.number,
    cause: { en: en + suffix, ar: ar + suffix },
  };
}
