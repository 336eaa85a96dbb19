import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idempotencyKeySchema, idSchema, timestampSchema } from '#http/schemas.js';
import { addressFieldsSchema } from '../addresses/addresses.schema.js';
import { arrivalWindowSchema } from '../delivery/delivery.schema.js';

export const orderStatusSchema = z
  .enum([
    'placed',
    'confirmed',
    'purchased_from_supplier',
    'in_transit',
    'arrived_lebanon',
    'out_for_delivery',
    'delivered',
    'cancelled',
    'delivery_failed',
  ])
  .meta({ id: 'OrderStatus' });
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const orderLineSchema = z
  .object({
    ...variantSummarySchema.shape,
    storeId: idSchema,
    storeName: z.string(),
    qty: z.int(),
    unitPriceUsd: z.number(),
    weightGrams: z.int(),
  })
  .meta({ id: 'OrderLine' });
export type OrderLineResponse = z.infer<typeof orderLineSchema>;

const statusChangeSchema = z
  .object({ status: orderStatusSchema, at: timestampSchema, reason: z.string().nullable() })
  .meta({ id: 'OrderStatusChange' });
export type OrderStatusChange = z.infer<typeof statusChangeSchema>;

export const orderSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable().describe('null once the order is anonymised.'),
    number: z.string(),
    status: orderStatusSchema,
    statusHistory: z.array(statusChangeSchema),
    addressSnapshot: addressFieldsSchema,
    lines: z.array(orderLineSchema),
    subtotalUsd: z.number(),
    deliveryUsd: z.number(),
    totalUsd: z.number(),
    paymentMethod: z.literal('cod'),
    lbpPerUsd: z.int().nullable(),
    cashDue: z.object({ usd: z.number(), lbp: z.int() }).meta({ id: 'CashAmount' }),
    arrivalWindow: arrivalWindowSchema.nullable(),
    invoice: z.object({
      number: z.string(),
      issuedAt: timestampSchema,
      pdfUrl: z.string(),
      isVoid: z.boolean(),
    }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Order' });
export type OrderResponse = z.infer<typeof orderSchema>;

export const orderListQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open']).optional().describe('Only the orders that have not ended.'),
  idempotencyKey: idempotencyKeySchema
    .optional()
    .describe('Finds the order of a request whose response was lost.'),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const statusUpdateSchema = z.object({
  status: orderStatusSchema,
  expectedStatus: orderStatusSchema,
  reason: createTextSchema(0, 300).optional().describe('The shopper sees it. Required for delivery_failed.'),
});
export type StatusUpdate = z.infer<typeof statusUpdateSchema>;
