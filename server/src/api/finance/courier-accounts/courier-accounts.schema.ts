import { z } from 'zod';
import { courierSchema } from '#api/sales/couriers/couriers.schema.js';
import { cashAmountSchema } from '#api/sales/totals/totals.schema.js';
import { idSchema, timestampSchema } from '#http/schemas.js';

export const courierAccountSchema = z
  .object({
    ...courierSchema.shape,
    isUnnamed: z
      .boolean()
      .describe('The built-in record that holds the cash of orders sent without a courier.'),
    outOrderCount: z.int().describe('The orders that are out for delivery with this courier.'),
    heldOrderCount: z.int(),
    heldCash: cashAmountSchema,
    shortfall: cashAmountSchema,
    settlementCount: z.int(),
  })
  .meta({
    id: 'CourierAccount',
    description:
      'heldCash is that of the delivered orders that are not settled. shortfall is what settlements left owing.',
  });
export type CourierAccount = z.infer<typeof courierAccountSchema>;

export const heldOrderSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    recipientName: z.string(),
    city: z.string(),
    deliveredAt: timestampSchema,
    cash: cashAmountSchema,
  })
  .meta({ id: 'HeldOrder' });
export type HeldOrder = z.infer<typeof heldOrderSchema>;

export const courierAssignmentSchema = z.object({ courierId: idSchema });
