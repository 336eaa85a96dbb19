import { convertCentsToUsd } from '#money.js';
import { mapTotals } from '../totals/totals.mapper.js';
import { calculateIncludedVatCents } from '../totals/vat.js';
import type { CreditNote, Invoice, InvoiceLine } from './invoice.js';
import type { CreditNoteResponse, InvoiceLineResponse, InvoiceResponse } from './invoices.schema.js';

function mapInvoiceLine({ quantity, unitPriceCents, ...fields }: InvoiceLine): InvoiceLineResponse {
  return { ...fields, qty: quantity, unitPriceUsd: convertCentsToUsd(unitPriceCents) };
}

export function mapInvoice(orderId: string, invoice: Invoice, isVoid: boolean): InvoiceResponse {
  const ratePercent = invoice.vatRatePercent;
  return {
    number: invoice.number,
    issuedAt: invoice.issuedAt,
    pdfUrl: `/orders/${orderId}/invoice`,
    lines: invoice.lines.map(mapInvoiceLine),
    ...mapTotals(invoice),
    vat:
      ratePercent === null
        ? null
        : {
            ratePercent,
            amountUsd: convertCentsToUsd(calculateIncludedVatCents(invoice.totalCents, ratePercent)),
          },
    isVoid,
  };
}

export function mapCreditNote(orderId: string, creditNote: CreditNote): CreditNoteResponse {
  return {
    id: creditNote.id,
    orderId,
    number: creditNote.number,
    issuedAt: creditNote.issuedAt,
    pdfUrl: `/orders/${orderId}/credit-notes/${creditNote.id}`,
    lines: creditNote.lines.map(mapInvoiceLine),
    cause: creditNote.cause,
    amountUsd: convertCentsToUsd(creditNote.totalCents),
  };
}
