import { z } from 'zod';
import { idSchema, timestampSchema } from '#http/schemas.js';

export const pendingDeletionSchema = z
  .object({
    id: idSchema.describe("The shopper's id."),
    deletionRequestedAt: timestampSchema,
    deadlineAt: timestampSchema.describe('When the open orders are anonymised even if they have not ended.'),
    openOrders: z.array(z.object({ id: idSchema, number: z.string() })),
  })
  .meta({ id: 'PendingDeletion' });
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
