import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { pageQuerySchema } from '#http/pagination.js';
import {
  createTextSchema,
  idempotencyKeySchema,
  idSchema,
  localizedTextSchema,
  timestampSchema,
} from '#http/schemas.js';
import { addressFieldsSchema } from '../addresses/addresses.schema.js';
import { arrivalWindowSchema } from '../delivery/delivery.schema.js';
import { creditNoteSchema, invoiceSchema } from '../invoices/invoices.schema.js';
import { returnStatusSchema } from '../returns/return-terms.js';
import { cashAmountSchema, totalsSchema } from '../totals/totals.schema.js';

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

export const orderActionSchema = z
  .enum([
    'correct_address',
    'purchase_lines',
    'cancel_lines',
    'split',
    'revise_arrival',
    'record_attempt',
    'revert_status',
    'change_courier',
    'dispose_lines',
  ])
  .meta({ id: 'OrderAction' });
export type OrderAction = z.infer<typeof orderActionSchema>;

export const lineDispositionSchema = z.enum(['pending', 'restocked', 'written_off']);
export type LineDisposition = z.infer<typeof lineDispositionSchema>;

export const orderLineSchema = z
  .object({
    id: idSchema,
    ...variantSummarySchema.shape,
    storeId: idSchema,
    storeName: z.string(),
    isLocal: z.boolean().describe('The store is in Lebanon.'),
    qty: z.int(),
    unitPriceUsd: z.number(),
    discountUsd: z.number().describe("For all of the line's units together."),
    weightGrams: z.int(),
    returnableQty: z.int().describe('The units that are in no return.'),
    returnsOnlyIfFaulty: z.boolean().describe('It is returnable only when damaged or wrong.'),
  })
  .meta({ id: 'OrderLine' });
export type OrderLineResponse = z.infer<typeof orderLineSchema>;

const statusChangeSchema = z
  .object({ status: orderStatusSchema, at: timestampSchema, reason: z.string().nullable() })
  .meta({ id: 'OrderStatusChange' });
export type OrderStatusChange = z.infer<typeof statusChangeSchema>;

const orderReferenceSchema = z.object({ id: idSchema, number: z.string() });

export const linkedOrderSchema = orderReferenceSchema
  .extend({ status: orderStatusSchema })
  .meta({ id: 'LinkedOrder' });
export type LinkedOrder = z.infer<typeof linkedOrderSchema>;

const timelineEntrySchema = z
  .object({
    kind: z.enum([
      'status_changed',
      'status_reverted',
      'delivery_attempted',
      'lines_cancelled',
      'lines_moved_out',
      'lines_moved_in',
      'arrival_revised',
    ]),
    status: orderStatusSchema,
    at: timestampSchema,
    reason: z.union([localizedTextSchema, z.null()]),
    note: z.string().nullable().describe("An operator's free text."),
    isReverted: z.boolean().describe('A later status_reverted entry undid this one.'),
    lines: z
      .array(
        variantSummarySchema
          .pick({ title: true, labelAr: true, options: true })
          .extend({ quantity: z.int() }),
      )
      .optional()
      .describe('The units that were cancelled or moved.'),
    previousTotalUsd: z.number().optional(),
    totalUsd: z.number().optional(),
    linkedOrder: orderReferenceSchema.optional().describe('The other order of a split.'),
    arrivalWindow: arrivalWindowSchema
      .nullable()
      .optional()
      .describe('The window that this entry set. null if a date is still to be agreed.'),
  })
  .meta({ id: 'TimelineEntry', description: "status is the order's status after the entry." });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
export type OrderEventKind = TimelineEntry['kind'];

export const orderSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable().describe('null once the order is anonymised.'),
    number: z.string(),
    status: orderStatusSchema,
    statusHistory: z.array(statusChangeSchema),
    timeline: z.array(timelineEntrySchema).describe('Every change, oldest first, status changes included.'),
    addressSnapshot: addressFieldsSchema,
    lines: z
      .array(orderLineSchema)
      .describe('The lines that still have units, with their current quantities.'),
    ...totalsSchema.shape,
    paymentMethod: z.literal('cod'),
    lbpPerUsd: z.int().nullable(),
    cashDue: cashAmountSchema,
    arrivalWindow: arrivalWindowSchema.nullable(),
    isLocal: z.boolean().describe('Every line is from a store in Lebanon.'),
    isLate: z.boolean().describe("The order is open, and its arrival window's last day has passed."),
    deliveryAttemptCount: z.int().describe('The attempts that ended in absent or postponed.'),
    invoice: invoiceSchema,
    creditNotes: z.array(creditNoteSchema),
    couponCode: z.string().nullable(),
    linkedOrderIds: z.array(idSchema),
    linkedOrders: z.array(linkedOrderSchema),
    returnWindowDays: z.int(),
    returnableUntil: timestampSchema.nullable().describe('null until it is delivered.'),
    canReturn: z.boolean().describe('The window is open, and some unit is in no return.'),
    returns: z.array(
      z
        .object({ id: idSchema, number: z.string(), status: returnStatusSchema, refundUsd: z.number() })
        .meta({ id: 'ReturnSummary' }),
    ),
    exchangedReturnId: idSchema
      .nullable()
      .describe('The return that this order is the exchange of. Such an order is discounted to 0.'),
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

/** The fields that every change of an order by an operator takes. */
export const orderChangeSchema = z.object({
  note: createTextSchema(0, 300).optional().describe('Free text that the shopper reads after the reason.'),
  expectedRevision: z
    .int()
    .optional()
    .describe('The revision that the operator saw. The change is refused if the order has changed since.'),
});

export const reasonSchema = createTextSchema(0, 300).describe(
  'A code from GET /operator/order-reasons, which the shopper reads in their language. Other text is shown as written.',
);

export const statusUpdateSchema = orderChangeSchema.extend({
  status: orderStatusSchema,
  expectedStatus: orderStatusSchema,
  reason: reasonSchema.optional(),
  courierId: idSchema.optional().describe('For out_for_delivery: the courier who takes it.'),
});
export type StatusUpdate = z.infer<typeof statusUpdateSchema>;
