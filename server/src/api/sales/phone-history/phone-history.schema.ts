import { z } from 'zod';
import { phoneSchema } from '#http/schemas.js';

export const phoneHistorySchema = z
  .object({
    deliveredCount: z.int(),
    refusedCount: z
      .int()
      .describe('The failed deliveries, except those that were lost or damaged on the way.'),
    cancelledCount: z.int(),
    isBlocked: z.boolean(),
  })
  .meta({ id: 'PhoneHistory', description: 'How the orders to one phone ended, across accounts.' });
export type PhoneHistory = z.infer<typeof phoneHistorySchema>;

export const phoneQuerySchema = z.object({ phone: phoneSchema });

export const phoneBlockSchema = phoneQuerySchema.extend({ isBlocked: z.boolean() });
