import type { Database } from '#database/database.js';
import { formatInvoiceNumber } from '../orders/order-numbers.js';
import type { Invoice, InvoiceLine } from './invoice.js';

interface InvoiceRow extends Omit<Invoice, 'number' | 'orderId' | 'lines'> {
  id: number;
  lines: string;
}

export function insertInvoice(database: Database, invoice: Omit<Invoice, 'number'>): void {
  database.insertRow(
    `INSERT INTO invoices (order_id, issued_at, subtotal_cents, delivery_cents, total_cents, lbp_per_usd,
       business_name, business_address, business_phone, business_registration_number, lines)
     VALUES (@orderId, @issuedAt, @subtotalCents, @deliveryCents, @totalCents, @lbpPerUsd,
       @businessName, @businessAddress, @businessPhone, @businessRegistrationNumber, @lines)`,
    { ...invoice, lines: JSON.stringify(invoice.lines) },
  );
}

export function getOrderInvoice(database: Database, orderId: string): Invoice {
  const { id, lines, ...fields } = database.getRow<InvoiceRow>(
    `SELECT id, issued_at AS issuedAt, subtotal_cents AS subtotalCents, delivery_cents AS deliveryCents,
       total_cents AS totalCents, lbp_per_usd AS lbpPerUsd, business_name AS businessName,
       business_address AS businessAddress, business_phone AS businessPhone,
       business_registration_number AS businessRegistrationNumber, lines
     FROM invoices WHERE order_id = @orderId`,
    { orderId },
  );
  return { ...fields, orderId, number: formatInvoiceNumber(id), lines: JSON.parse(lines) as InvoiceLine[] };
}
