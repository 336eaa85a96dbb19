import type { Database } from '#database/database.js';
import {
  type CreditNote,
  formatCreditNoteNumber,
  formatInvoiceNumber,
  type Invoice,
  type InvoiceLine,
  pickInvoiceLine,
} from './invoice.js';

type DocumentRow<Document> = Omit<Document, 'id' | 'number' | 'lines'> & { id: number; lines: string };

const DOCUMENT_COLUMNS_SQL = `id, issued_at AS issuedAt, subtotal_cents AS subtotalCents,
  discount_cents AS discountCents, delivery_cents AS deliveryCents, total_cents AS totalCents, lines`;

/** Commits with the order, so invoice numbers have no gaps. */
export function insertInvoice(database: Database, orderId: string, invoice: Omit<Invoice, 'number'>): void {
  database.assertInTransaction();
  database.insertRow(
    `INSERT INTO invoices (order_id, issued_at, subtotal_cents, discount_cents, delivery_cents, total_cents,
       lbp_per_usd, business_name, business_address, business_phone, business_registration_number,
       vat_rate_percent, vat_number, lines)
     VALUES (@orderId, @issuedAt, @subtotalCents, @discountCents, @deliveryCents, @totalCents,
       @lbpPerUsd, @businessName, @businessAddress, @businessPhone, @businessRegistrationNumber,
       @vatRatePercent, @vatNumber, @lines)`,
    { ...invoice, orderId, lines: JSON.stringify(invoice.lines.map(pickInvoiceLine)) },
  );
}

export function getOrderInvoice(database: Database, orderId: string): Invoice {
  const { id, lines, ...fields } = database.getRow<DocumentRow<Invoice>>(
    `SELECT ${DOCUMENT_COLUMNS_SQL}, lbp_per_usd AS lbpPerUsd, business_name AS businessName,
       business_address AS businessAddress, business_phone AS businessPhone,
       business_registration_number AS businessRegistrationNumber, vat_rate_percent AS vatRatePercent,
       vat_number AS vatNumber
     FROM invoices WHERE order_id = @orderId`,
    { orderId },
  );
  return { ...fields, number: formatInvoiceNumber(id), lines: JSON.parse(lines) as InvoiceLine[] };
}

/** Commits with the reduction, so credit note numbers have no gaps. */
export function insertCreditNote(
  database: Database,
  orderId: string,
  creditNote: Omit<CreditNote, 'id' | 'number'>,
): string {
  database.assertInTransaction();
  return database.insertRow(
    `INSERT INTO credit_notes (order_id, cause, issued_at, subtotal_cents, discount_cents, delivery_cents,
       total_cents, lines)
     VALUES (@orderId, @cause, @issuedAt, @subtotalCents, @discountCents, @deliveryCents, @totalCents, @lines)`,
    { ...creditNote, orderId, lines: JSON.stringify(creditNote.lines.map(pickInvoiceLine)) },
  );
}

export function listCreditNotes(database: Database, orderId: string): CreditNote[] {
  const rows = database.listRows<DocumentRow<CreditNote>>(
    `SELECT ${DOCUMENT_COLUMNS_SQL}, cause FROM credit_notes WHERE order_id = @orderId ORDER BY id`,
    { orderId },
  );
  return rows.map((row) => ({
    ...row,
    id: String(row.id),
    number: formatCreditNoteNumber(row.id),
    lines: JSON.parse(row.lines) as InvoiceLine[],
  }));
}
