import { z } from 'zod';
import { createTextSchema, idSchema, localizedTextSchema, timestampSchema } from '#http/schemas.js';

const broadcastKindSchema = z.enum(['offer', 'update']).meta({ id: 'BroadcastKind' });

export const audienceQuerySchema = z.object({ kind: broadcastKindSchema, storeId: idSchema.optional() });

export const broadcastInputSchema = z
  .object({
    kind: broadcastKindSchema,
    storeId: idSchema.nullable().default(null).describe("Limits the audience to this store's followers."),
    title: z.object({ ar: createTextSchema(1, 80), en: createTextSchema(1, 80) }),
    body: z.object({ ar: createTextSchema(1, 500), en: createTextSchema(1, 500) }),
    target: z
      .string()
      .regex(
        /^((products|stores|coupons)\/[1-9]\d{0,14}|categories\/[a-z0-9-]{1,60}|deals|sell)?$/,
        'must be products/ID, stores/ID, coupons/ID, categories/ID, deals, sell or empty',
      )
      .default(''),
  })
  .meta({ id: 'BroadcastInput' });
export type BroadcastInput = z.infer<typeof broadcastInputSchema>;

export const broadcastSchema = z
  .object({
    id: idSchema,
    kind: broadcastKindSchema,
    storeId: idSchema.nullable(),
    storeName: z.string().nullable(),
    title: localizedTextSchema,
    body: localizedTextSchema,
    target: z.string(),
    targetName: z
      .string()
      .nullable()
      .describe('The name of the product, store, coupon or category that target opens.'),
    recipientCount: z.int().describe('The inboxes reached so far.'),
    completedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Broadcast' });
export type Broadcast = z.infer<typeof broadcastSchema>;
export type Audience = Pick<Broadcast, 'kind' | 'storeId'>;
