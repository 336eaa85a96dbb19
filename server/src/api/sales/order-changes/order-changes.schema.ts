import { z } from 'zod';
import { createUniqueListSchema, dateSchema, idSchema, localizedTextSchema } from '#http/schemas.js';
import { MAX_LINE_COUNT, MAX_LINE_QUANTITY } from '../cart/cart.schema.js';
import { arrivalWindowSchema } from '../delivery/delivery.schema.js';
import { REASON_CODES } from '../orders/order-reasons.js';
import {
  lineDispositionSchema,
  orderChangeSchema,
  orderStatusSchema,
  reasonSchema,
} from '../orders/orders.schema.js';
import { cashAmountSchema, totalsSchema } from '../totals/totals.schema.js';

export const lineUnitsSchema = z.object({
  lineId: idSchema,
  quantity: z.int().min(1).max(MAX_LINE_QUANTITY),
});
export type LineUnits = z.infer<typeof lineUnitsSchema>;

export const cancelledUnitsSchema = z.object({
  lines: createUniqueListSchema(lineUnitsSchema, MAX_LINE_COUNT, ({ lineId }) => lineId),
});

export const lineCancellationSchema = orderChangeSchema
  .extend({ ...cancelledUnitsSchema.shape, reason: z.enum(REASON_CODES.lineCancellation) })
  .meta({ id: 'LineCancellation' });
export type LineCancellation = z.infer<typeof lineCancellationSchema>;

export const movedLinesSchema = z.object({
  lineIds: createUniqueListSchema(idSchema, MAX_LINE_COUNT, (lineId) => lineId),
});

const arrivalDatesSchema = z.object({ earliestDate: dateSchema, latestDate: dateSchema });
export type ArrivalDates = z.infer<typeof arrivalDatesSchema>;

export const orderSplitSchema = orderChangeSchema
  .extend({
    ...movedLinesSchema.shape,
    reason: reasonSchema.optional(),
    arrival: arrivalDatesSchema.optional().describe("The new order's window. Defaults to the old order's."),
  })
  .meta({ id: 'OrderSplit' });
export type OrderSplit = z.infer<typeof orderSplitSchema>;

export const arrivalRevisionSchema = orderChangeSchema
  .extend({ arrival: arrivalDatesSchema, reason: reasonSchema.optional() })
  .meta({ id: 'ArrivalRevision' });
export type ArrivalRevision = z.infer<typeof arrivalRevisionSchema>;

export const deliveryAttemptSchema = orderChangeSchema
  .extend({ outcome: z.enum(REASON_CODES.deliveryAttempt), nextAttemptDate: dateSchema.optional() })
  .meta({ id: 'DeliveryAttempt' });
export type DeliveryAttempt = z.infer<typeof deliveryAttemptSchema>;

export const statusRevertSchema = orderChangeSchema
  .extend({ expectedStatus: orderStatusSchema, reason: reasonSchema.min(1) })
  .meta({ id: 'StatusRevert' });
export type StatusRevert = z.infer<typeof statusRevertSchema>;

export const dispositionsSchema = z
  .object({
    lines: createUniqueListSchema(
      z.object({ lineId: idSchema, disposition: lineDispositionSchema.exclude(['pending']) }),
      MAX_LINE_COUNT,
      ({ lineId }) => lineId,
    ),
  })
  .meta({ id: 'LineDispositions' });
export type LineDispositions = z.infer<typeof dispositionsSchema>;

export const orderAmountsSchema = totalsSchema
  .extend({ cashDue: cashAmountSchema })
  .meta({ id: 'OrderAmounts' });
export type OrderAmounts = z.infer<typeof orderAmountsSchema>;

const earlierWindowSchema = arrivalWindowSchema.optional().describe("The order's new window, if it changes.");

export const cancellationPreviewSchema = z
  .object({
    amounts: orderAmountsSchema,
    earlierWindow: earlierWindowSchema,
    cancelsOrder: z
      .boolean()
      .describe('No unit remains, so the order itself is cancelled and the amounts are 0.'),
  })
  .meta({ id: 'CancellationPreview' });

export const splitPreviewSchema = z
  .object({ kept: orderAmountsSchema, moved: orderAmountsSchema, earlierWindow: earlierWindowSchema })
  .meta({ id: 'SplitPreview' });

const reasonListSchema = z.array(
  z.object({ code: z.string(), text: localizedTextSchema }).meta({ id: 'ReasonChoice' }),
);

export const orderReasonsSchema = z
  .object({
    cancellation: reasonListSchema,
    lineCancellation: reasonListSchema,
    deliveryAttempt: reasonListSchema,
    deliveryFailure: reasonListSchema,
    split: reasonListSchema,
    arrivalRevision: reasonListSchema,
    revert: reasonListSchema,
    returnRejection: reasonListSchema,
  })
  .meta({ id: 'OrderReasons' });
export type OrderReasons = z.infer<typeof orderReasonsSchema>;
