import { isolateLeftToRight } from '#bidi.js';
import { formatCashAmount, formatCents } from '#money.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import { GOVERNORATE_NAMES } from '../delivery/governorate-names.js';
import { calculateCashDue, isOrderVoid, type Order } from '../orders/order.js';
import { calculateLineCents } from '../totals/order-totals.js';
import type { Invoice, InvoiceLine } from './invoice.js';

// A run of Latin words and numbers, such as `iPhone 15 (128GB)` or `+961 3 123 456`.
const LATIN_RUN_PATTERN = /\+?[a-z\d]+(?:[ .,:/'&+-]+[a-z\d]+| ?\([a-z\d][a-z\d .,/+-]*\))*/gi;

const dateFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Beirut', dateStyle: 'short' });

/** Lays text out in the direction of its own language, and keeps Latin runs in order inside Arabic. */
function isolateText(text: string): string {
  return /\p{Script=Arabic}/u.test(text)
    ? `\u2067${text.replace(LATIN_RUN_PATTERN, isolateLeftToRight)}\u2069`
    : text;
}

function formatLine(line: InvoiceLine): object {
  return {
    titles: [line.title.en, line.title.ar].filter((title) => title !== '').map(isolateText),
    details: [line.storeName, ...Object.values(line.options), line.sku]
      .filter((detail) => detail !== '')
      .map(isolateText)
      .join(' · '),
    quantity: String(line.quantity),
    unitPrice: formatCents(line.unitPriceCents),
    amount: formatCents(calculateLineCents(line)),
  };
}

function formatRecipient(address: AddressFields): object {
  const { en, ar } = GOVERNORATE_NAMES[address.governorate];
  return {
    name: isolateText(address.recipientName),
    lines: [
      ...[address.street, address.building].map(isolateText),
      address.floor && `Floor · ${isolateText('الطابق')}: ${isolateText(address.floor)}`,
      ...[address.landmark, address.city].map(isolateText),
      `${en} · ${isolateText(ar)}`,
      address.phone,
    ].filter((line) => line !== ''),
  };
}

/** Returns the JSON value that assets/invoice.typ reads. */
export function buildInvoiceData(invoice: Invoice, order: Order): object {
  return {
    number: invoice.number,
    orderNumber: order.number,
    date: dateFormat.format(new Date(invoice.issuedAt)),
    isVoid: isOrderVoid(order),
    business: {
      name: isolateText(invoice.businessName),
      lines: [...invoice.businessAddress.split('\n'), invoice.businessPhone]
        .filter((line) => line !== '')
        .map(isolateText),
      registrationNumber: isolateText(invoice.businessRegistrationNumber),
    },
    recipient: order.userId === null ? null : formatRecipient(order.address),
    lines: invoice.lines.map(formatLine),
    subtotal: formatCents(invoice.subtotalCents),
    delivery: formatCents(invoice.deliveryCents),
    total: formatCents(invoice.totalCents),
    cashDue: formatCashAmount(calculateCashDue(invoice)),
  };
}
