import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { addressFieldsInputSchema, addressFieldsSchema } from '../addresses/addresses.schema.js';
import { governorateSchema } from '../delivery/delivery.schema.js';
import { orderSchema, orderStatusSchema, statusUpdateSchema } from '../orders/orders.schema.js';

const MAX_BULK_ORDER_COUNT = 10_000;

const orderIdsSchema = z.array(idSchema).min(1).max(MAX_BULK_ORDER_COUNT);

export const operatorOrderSchema = z
  .object({
    ...orderSchema.shape,
    nextStatuses: z.array(orderStatusSchema),
    isDeletionRequested: z.boolean().describe('The shopper asked to delete the account.'),
  })
  .meta({ id: 'OperatorOrder' });
export type OperatorOrderResponse = z.infer<typeof operatorOrderSchema>;

const orderFilterSchema = z.object({
  q: createTextSchema(0, 60).default('').describe("An order number, or the recipient's phone."),
  status: orderStatusSchema.optional(),
  governorate: governorateSchema.optional(),
  userId: idSchema.optional(),
  fromDate: z.iso.date().optional().describe('The first day, in Asia/Beirut.'),
  toDate: z.iso.date().optional().describe('The last day, in Asia/Beirut.'),
});
export type OrderFilter = z.infer<typeof orderFilterSchema>;

export const operatorOrderListQuerySchema = pageQuerySchema.extend(orderFilterSchema.shape);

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
  .extend({ orderIds: orderIdsSchema })
  .meta({ id: 'BulkStatusUpdate' });
export type BulkStatusUpdate = z.infer<typeof bulkStatusUpdateSchema>;

export const bulkStatusResultSchema = z
  .object({
    changedCount: z.int(),
    skippedOrderNumbers: z.array(z.string()).describe('The orders that were not in expectedStatus.'),
  })
  .meta({ id: 'BulkStatusResult' });
export type BulkStatusResult = z.infer<typeof bulkStatusResultSchema>;

export const addressCorrectionSchema = z
  .object({ ...addressFieldsInputSchema.shape, base: createBaseSchema(addressFieldsSchema.shape) })
  .meta({ id: 'AddressCorrection' });

const purchaseLineSchema = z
  .object({
    ...variantSummarySchema.shape,
    quantity: z.int(),
    orders: z.array(z.object({ id: idSchema, number: z.string() })),
  })
  .meta({ id: 'PurchaseLine' });

export const storePurchasesSchema = z
  .object({ storeId: idSchema, storeName: z.string(), lines: z.array(purchaseLineSchema) })
  .meta({ id: 'StorePurchases' });
export type StorePurchases = z.infer<typeof storePurchasesSchema>;
