import { z } from 'zod';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, localeSchema, timestampSchema } from '#http/schemas.js';

export const operatorShopperSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    locale: localeSchema,
    orderCount: z.int(),
    failedDeliveryCount: z.int(),
    suspendedAt: timestampSchema.nullable(),
    deletionRequestedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'OperatorShopper' });
export type OperatorShopper = z.infer<typeof operatorShopperSchema>;

export const shopperListQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(0, 254).default('').describe('Part of a display name, email or phone.'),
  state: z.enum(['active', 'suspended']).optional(),
});
export type ShopperListQuery = z.infer<typeof shopperListQuerySchema>;
