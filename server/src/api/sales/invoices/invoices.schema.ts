import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { idSchema, timestampSchema } from '#http/schemas.js';
import { totalsSchema } from '../totals/totals.schema.js';

const invoiceLineSchema = variantSummarySchema
  .pick({ title: true, options: true, sku: true })
  .extend({ storeName: z.string(), qty: z.int(), unitPriceUsd: z.number() })
  .meta({ id: 'InvoiceLine' });
export type InvoiceLineResponse = z.infer<typeof invoiceLineSchema>;

const documentShape = {
  number: z.string(),
  issuedAt: timestampSchema,
  pdfUrl: z.string(),
  lines: z.array(invoiceLineSchema),
};

export const invoiceSchema = z
  .object({
    ...documentShape,
    ...totalsSchema.shape,
    vat: z
      .object({ ratePercent: z.number(), amountUsd: z.number() })
      .nullable()
      .describe('The VAT that the total includes.'),
    isVoid: z.boolean(),
  })
  .meta({ id: 'Invoice', description: 'Its lines and amounts are those of the order when it was created.' });
export type InvoiceResponse = z.infer<typeof invoiceSchema>;

export const creditNoteSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    ...documentShape,
    cause: z.enum(['cancellation', 'split', 'return']),
    amountUsd: z.number(),
  })
  .meta({ id: 'CreditNote' });
export type CreditNoteResponse = z.infer<typeof creditNoteSchema>;
