import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { pageQuerySchema } from '#http/pagination.js';
import { idSchema, timestampSchema } from '#http/schemas.js';

export const sellerLineSchema = z
  .object({
    id: idSchema,
    ...variantSummarySchema.shape,
    orderId: idSchema,
    orderNumber: z.string(),
    status: z
      .enum(['to_prepare', 'ready', 'picked_up', 'delivered', 'not_delivered'])
      .meta({ id: 'SellerLineStatus' }),
    quantity: z.int(),
    unitPriceUsd: z.number(),
    commissionPercent: z.number(),
    earningsUsd: z.number().describe('The price of the units, less the commission.'),
    orderedAt: timestampSchema,
  })
  .meta({ id: 'SellerLine' });
export type SellerLine = z.infer<typeof sellerLineSchema>;

export const sellerLineQuerySchema = pageQuerySchema.extend({
  stage: z.enum(['before_pickup', 'after_pickup']).optional(),
});
export type SellerLineQuery = z.infer<typeof sellerLineQuerySchema>;

const lineChangeSchema = z.object({
  expectedQuantity: z.int().optional().describe('Refused if the line now has another quantity.'),
});
export type LineChange = z.infer<typeof lineChangeSchema>;

export const readinessSchema = lineChangeSchema.extend({ isReady: z.boolean() });
export type Readiness = z.infer<typeof readinessSchema>;

export const shortageSchema = lineChangeSchema.extend({
  quantity: z.int().min(1).optional().describe('The units that are missing. Defaults to all of them.'),
});
export type Shortage = z.infer<typeof shortageSchema>;

export const storePickupSchema = z
  .object({
    id: idSchema.describe("The store's."),
    storeName: z.string(),
    pickupAddress: z.string(),
    pickupPhone: z.string(),
    lines: z.array(sellerLineSchema).describe('The oldest 100.'),
  })
  .meta({ id: 'StorePickup' });
export type StorePickup = z.infer<typeof storePickupSchema>;
