import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { PAYMENT_METHODS } from '#api/sales/payments/payment.js';
import { createTextSchema, createUsdSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { MAX_PRICE_USD } from '#money.js';

export const earningsSchema = z
  .object({
    pendingUsd: z.number().describe('Delivered, and still within the return window.'),
    payableUsd: z.number().describe('Negative if returns took back more than was left to pay.'),
    paidUsd: z.number(),
  })
  .meta({ id: 'SellerEarnings' });
export type SellerEarnings = z.infer<typeof earningsSchema>;

export const sellerBalanceSchema = z
  .object({ id: idSchema.describe("The store's."), storeName: z.string(), ...earningsSchema.shape })
  .meta({ id: 'SellerBalance' });
export type SellerBalance = z.infer<typeof sellerBalanceSchema>;

export const earningEntrySchema = z
  .object({
    id: idSchema,
    ...variantSummarySchema.shape,
    orderId: idSchema,
    orderNumber: z.string(),
    quantity: z.int(),
    priceUsd: z.number().describe('For all the units.'),
    commissionPercent: z.number(),
    commissionUsd: z.number(),
    earningsUsd: z.number(),
    pendingUntil: timestampSchema
      .nullable()
      .describe('null once the return window has closed, or the whole line is returned.'),
    createdAt: timestampSchema,
  })
  .meta({
    id: 'EarningEntry',
    description: "A delivered line. A return's quantity and amounts are negative.",
  });
export type EarningEntryResponse = z.infer<typeof earningEntrySchema>;

const payoutShape = {
  amountUsd: createUsdSchema(0.01, MAX_PRICE_USD),
  method: z.enum(PAYMENT_METHODS),
};

export const payoutInputSchema = z
  .object({
    ...payoutShape,
    reference: createTextSchema(0, 80).default(''),
    expectedPaidUsd: z.number().optional().describe('Refused if another payout has changed paidUsd.'),
  })
  .meta({ id: 'PayoutInput' });
export type PayoutInput = z.infer<typeof payoutInputSchema>;

export const payoutSchema = z
  .object({
    id: idSchema,
    storeId: idSchema,
    ...payoutShape,
    reference: z.string(),
    isReversed: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Payout' });
export type Payout = z.infer<typeof payoutSchema>;
