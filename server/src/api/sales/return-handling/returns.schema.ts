import { z } from 'zod';
import { variantOptionsSchema } from '#api/catalog/products/products.schema.js';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import {
  createTextSchema,
  createUniqueListSchema,
  idSchema,
  localizedTextSchema,
  timestampSchema,
} from '#http/schemas.js';
import { addressFieldsSchema } from '../addresses/addresses.schema.js';
import { MAX_LINE_COUNT } from '../cart/cart.schema.js';
import { creditNoteSchema } from '../invoices/invoices.schema.js';
import { lineUnitsSchema } from '../order-changes/order-changes.schema.js';
import { linkedOrderSchema, orderChangeSchema, reasonSchema } from '../orders/orders.schema.js';
import { PAYMENT_METHODS } from '../payments/payment.js';
import { returnReasonSchema, returnStatusSchema } from '../returns/return-terms.js';
import { cashAmountSchema } from '../totals/totals.schema.js';

const refundMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'RefundMethod' });
const referenceSchema = createTextSchema(0, 80).default('');

const returnedUnitsSchema = lineUnitsSchema.extend({
  exchangeVariantId: idSchema
    .optional()
    .describe('A variant from GET /orders/:id/exchange-options, instead of a refund.'),
});
export type ReturnedUnits = z.infer<typeof returnedUnitsSchema>;

export const returnSelectionSchema = z.object({
  lines: createUniqueListSchema(returnedUnitsSchema, MAX_LINE_COUNT, ({ lineId }) => lineId),
  reason: returnReasonSchema,
});
export type ReturnSelection = z.infer<typeof returnSelectionSchema>;

export const returnRequestSchema = returnSelectionSchema
  .extend({
    note: createTextSchema(0, 1000).default(''),
    photos: z
      .array(mediaUrlSchema)
      .max(3)
      .default([])
      .describe('Uploaded with purpose support, so they are private.'),
  })
  .meta({ id: 'ReturnRequest' });
export type ReturnRequest = z.infer<typeof returnRequestSchema>;

export const refundPreviewSchema = z
  .object({
    refundUsd: z.number(),
    deliveryRefundUsd: z.number().describe('The part of refundUsd that is the delivery charge.'),
  })
  .meta({ id: 'RefundPreview' });
export type RefundPreview = z.infer<typeof refundPreviewSchema>;

const exchangeVariantSchema = z.object({ variantId: idSchema, options: variantOptionsSchema });

export const exchangeOptionsSchema = z
  .object({
    lineId: idSchema,
    variants: z
      .array(exchangeVariantSchema.extend({ stock: z.int() }))
      .describe(
        "Those in stock that cost no more. The line's own variant replaces only a damaged or wrong item.",
      ),
  })
  .meta({ id: 'ExchangeOptions' });

const returnLineSchema = z
  .object({
    lineId: idSchema,
    ...variantSummarySchema.shape,
    quantity: z.int(),
    paidUsd: z.number().describe('What the shopper paid for these units, after any discount.'),
    exchange: exchangeVariantSchema.nullable().describe('null if the units are refunded.'),
  })
  .meta({ id: 'ReturnLine' });

const returnStepSchema = z
  .object({
    status: returnStatusSchema,
    at: timestampSchema,
    reason: z.union([localizedTextSchema, z.null()]),
    note: z.string().nullable().describe("An operator's free text."),
  })
  .meta({ id: 'ReturnStep' });

const refundPaymentSchema = z
  .object({
    id: idSchema,
    method: refundMethodSchema,
    amount: cashAmountSchema,
    reference: z.string(),
    paidAt: timestampSchema,
  })
  .meta({ id: 'RefundPayment' });

export const returnSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    orderId: idSchema,
    orderNumber: z.string(),
    status: returnStatusSchema,
    reason: returnReasonSchema,
    note: z.string(),
    photos: z.array(z.string()),
    lines: z.array(returnLineSchema),
    ...refundPreviewSchema.shape,
    exchangeOrder: linkedOrderSchema.optional(),
    timeline: z
      .array(returnStepSchema)
      .describe('Oldest first. A status recurs when an exchange becomes a refund.'),
    payments: z.array(refundPaymentSchema),
    creditNotes: z.array(creditNoteSchema),
    canCancel: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'OrderReturn' });
export type ReturnResponse = z.infer<typeof returnSchema>;

export const operatorReturnSchema = z
  .object({
    ...returnSchema.shape,
    userId: idSchema.nullable(),
    addressSnapshot: addressFieldsSchema,
    nextStatuses: z.array(returnStatusSchema),
    isRestocked: z.boolean(),
    owedUsd: z.number().describe('What completing the return pays.'),
    owedCash: cashAmountSchema,
  })
  .meta({ id: 'OperatorReturn' });
export type OperatorReturnResponse = z.infer<typeof operatorReturnSchema>;

export const returnListQuerySchema = pageQuerySchema.extend({
  status: z
    .enum([...returnStatusSchema.options, 'refund_owed'])
    .optional()
    .describe('refund_owed: approved or received, with a refund to pay.'),
});
export type ReturnListQuery = z.infer<typeof returnListQuerySchema>;

export const returnUpdateSchema = z
  .object({
    status: returnStatusSchema,
    expectedStatus: returnStatusSchema,
    reason: reasonSchema.optional(),
    note: orderChangeSchema.shape.note,
    refundInstead: z
      .boolean()
      .optional()
      .describe('For approved: refunds the units that were to be exchanged.'),
    restock: z
      .boolean()
      .optional()
      .describe('For received. Defaults to true, unless the units are damaged or wrong.'),
    refundMethod: refundMethodSchema.optional(),
    reference: referenceSchema,
    expectedOwedUsd: z
      .number()
      .optional()
      .describe('For completed: it is refused if another amount is owed.'),
  })
  .meta({
    id: 'ReturnUpdate',
    description: 'rejected needs a reason, and completed a refundMethod if a refund is owed.',
  });
export type ReturnUpdate = z.infer<typeof returnUpdateSchema>;

export const refundCorrectionSchema = z.object({
  paymentId: idSchema,
  refundMethod: refundMethodSchema,
  reference: referenceSchema,
});
export type RefundCorrection = z.infer<typeof refundCorrectionSchema>;
