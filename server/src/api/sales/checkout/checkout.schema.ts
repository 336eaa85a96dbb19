import { z } from 'zod';
import { settingsSchema } from '#api/accounts/settings/settings.schema.js';
import { createUsdSchema, idempotencyKeySchema, idSchema } from '#http/schemas.js';
import { addressFieldsSchema } from '../addresses/addresses.schema.js';
import { couponCodeSchema, couponRefusalSchema, couponTermsSchema } from '../coupons/coupons.schema.js';
import { orderSchema } from '../orders/orders.schema.js';
import { totalsSchema } from '../totals/totals.schema.js';

const MAX_TOTAL_USD = 2_000_000_000;

export const orderHeadersSchema = z.object({ 'idempotency-key': idempotencyKeySchema });

export const orderRequestSchema = z.object({
  addressId: idSchema,
  deliverLocalItemsFirst: z
    .boolean()
    .optional()
    .describe(
      'Places two linked orders if the cart mixes Lebanese and foreign stores. The local one is returned.',
    ),
  couponCode: couponCodeSchema.optional(),
  expectedAddress: addressFieldsSchema
    .optional()
    .describe('The address that the shopper saw. The order is refused if the saved address differs.'),
  expectedTotalUsd: createUsdSchema(0, MAX_TOTAL_USD).describe('Of both orders, if there are two.'),
  expectedLbpPerUsd: settingsSchema.shape.lbpPerUsd
    .optional()
    .describe(
      'The rate that the shopper saw. The order is refused if the current rate gives another cash amount.',
    ),
});

export const orderOutcomeSchema = z
  .object({
    order: orderSchema.nullable().describe('null if the key has placed no order, and now never will.'),
  })
  .meta({ id: 'OrderOutcome' });

export const couponPreviewRequestSchema = z.object({
  couponCode: couponCodeSchema,
  addressId: idSchema.optional().describe('Without it, delivery counts as 0.'),
});
export type CouponPreviewRequest = z.infer<typeof couponPreviewRequestSchema>;

export const couponPreviewSchema = z
  .object({
    refusal: couponRefusalSchema.nullable().describe('null if the coupon applies.'),
    coupon: couponTermsSchema.optional().describe('Absent for an unknown code.'),
    together: z.array(totalsSchema).describe("The one order's amounts. Empty after a refusal."),
    localFirst: z.array(totalsSchema).describe("Each order's amounts with deliverLocalItemsFirst."),
  })
  .meta({ id: 'CouponPreview' });
export type CouponPreview = z.infer<typeof couponPreviewSchema>;
