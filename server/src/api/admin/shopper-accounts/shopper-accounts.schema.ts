import { z } from 'zod';
import { orderValueLimitSchema } from '#api/accounts/settings/settings.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, localeSchema, timestampSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

const orderLimitSchema = z.object({
  maxOpenOrderValueUsd: orderValueLimitSchema
    .nullable()
    .describe('null if the setting of the same name applies.'),
});
export type OrderLimit = z.infer<typeof orderLimitSchema>;

export const orderLimitEditSchema = orderLimitSchema.extend({
  base: createBaseSchema(orderLimitSchema.shape),
});

export const operatorShopperSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    locale: localeSchema,
    orderCount: z.int(),
    failedDeliveryCount: z.int(),
    openOrderValueUsd: z.number(),
    ...orderLimitSchema.shape,
    acceptedTermsVersion: z.int().nullable(),
    termsAcceptedAt: timestampSchema.nullable(),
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
