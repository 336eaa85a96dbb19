import { z } from 'zod';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { addressFieldsInputSchema, addressFieldsSchema } from '../addresses/addresses.schema.js';
import { courierSchema } from '../couriers/couriers.schema.js';
import { governorateSchema } from '../delivery/delivery.schema.js';
import {
  lineDispositionSchema,
  orderActionSchema,
  orderLineSchema,
  orderSchema,
  orderStatusSchema,
  statusUpdateSchema,
} from '../orders/orders.schema.js';
import { phoneHistorySchema } from '../phone-history/phone-history.schema.js';
import { estimatedCostSchema } from '../purchasing/purchasing.schema.js';

const MAX_BULK_ORDER_COUNT = 10_000;

const orderIdsSchema = z.array(idSchema).min(1).max(MAX_BULK_ORDER_COUNT);

const operatorOrderLineSchema = z
  .object({
    ...orderLineSchema.shape,
    purchase: z
      .object({
        purchasedAt: timestampSchema,
        unitCostUsd: z.number().nullable(),
        supplierReference: z.string(),
      })
      .nullable(),
    estimatedUnitCostUsd: estimatedCostSchema,
    sellerEarningsUsd: z.number().nullable().describe("The line's cost, if a seller supplies it."),
    disposition: lineDispositionSchema.nullable().describe('null unless the delivery failed.'),
  })
  .meta({ id: 'OperatorOrderLine' });
export type OperatorOrderLine = z.infer<typeof operatorOrderLineSchema>;

export const operatorOrderSchema = z
  .object({
    ...orderSchema.shape,
    lines: z.array(operatorOrderLineSchema),
    revision: z.int().describe('Rises with every timeline entry. A change sends it as expectedRevision.'),
    nextStatuses: z.array(orderStatusSchema),
    previousStatus: orderStatusSchema.optional(),
    actions: z.array(orderActionSchema).describe('What the state allows, besides nextStatuses.'),
    phoneHistory: phoneHistorySchema.optional(),
    courier: courierSchema.optional(),
    isCashHeld: z.boolean().describe('It is delivered, and its cash is not settled.'),
    isUnverified: z.boolean().describe('The account has no verified phone.'),
    expiresAt: timestampSchema.nullable().describe('When the order is cancelled unless it is confirmed.'),
    isDeletionRequested: z.boolean().describe('The shopper asked to delete the account.'),
  })
  .meta({ id: 'OperatorOrder' });
export type OperatorOrderResponse = z.infer<typeof operatorOrderSchema>;

const orderAttentionSchema = z.enum(['late', 'rebook', 'restock']).meta({
  id: 'OrderAttention',
  description:
    'rebook: back from a delivery attempt, with no next date or one that is due. ' +
    'restock: a failed delivery with lines to restock or write off.',
});
export type OrderAttention = z.infer<typeof orderAttentionSchema>;

const orderFilterSchema = z.object({
  q: createTextSchema(0, 60)
    .default('')
    .describe("An order number, the recipient's phone, or part of the recipient's or the shopper's name."),
  status: z
    .enum([...orderStatusSchema.options, 'on_the_way'])
    .optional()
    .describe('on_the_way: any status from confirmed to out_for_delivery.'),
  attention: orderAttentionSchema.optional(),
  governorate: governorateSchema.optional(),
  userId: idSchema.optional(),
  courierId: idSchema.optional(),
  fromDate: z.iso.date().optional().describe('The first day, in Asia/Beirut.'),
  toDate: z.iso.date().optional().describe('The last day, in Asia/Beirut.'),
});
export type OrderFilter = z.infer<typeof orderFilterSchema>;

export const operatorOrderListQuerySchema = pageQuerySchema.extend(orderFilterSchema.shape);
export type OperatorOrderListQuery = z.infer<typeof operatorOrderListQuerySchema>;

export const courierSheetQuerySchema = orderFilterSchema.extend({
  orderIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(orderIdsSchema)
    .optional()
    .describe('Comma-separated.'),
});
export type CourierSheetQuery = z.infer<typeof courierSheetQuerySchema>;

export const bulkStatusUpdateSchema = statusUpdateSchema
  .omit({ expectedRevision: true })
  .extend({ orderIds: orderIdsSchema })
  .meta({ id: 'BulkStatusUpdate' });
export type BulkStatusUpdate = z.infer<typeof bulkStatusUpdateSchema>;

export const bulkStatusResultSchema = z
  .object({
    changedCount: z.int(),
    skippedOrderNumbers: z
      .array(z.string())
      .describe('The orders that were not in expectedStatus, or cannot go from it to status.'),
  })
  .meta({ id: 'BulkStatusResult' });
export type BulkStatusResult = z.infer<typeof bulkStatusResultSchema>;

export const addressCorrectionSchema = z
  .object({ ...addressFieldsInputSchema.shape, base: createBaseSchema(addressFieldsSchema.shape) })
  .meta({ id: 'AddressCorrection' });
