import { z } from 'zod';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { storePricingSchema } from './store-settings.schema.js';

export const storeSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string().describe('In the language that its author chose.'),
    logoUrl: z.string().nullable(),
    country: z.string().describe('An ISO 3166-1 alpha-2 code, or empty when unknown.'),
    isLocal: z.boolean(),
    followerCount: z.int(),
    minLeadTimeDays: z.int().nullable(),
    maxLeadTimeDays: z.int().nullable(),
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;
export type StoreFields = Omit<Store, 'id' | 'followerCount' | 'description'> & { description?: string };

export const storeNameSchema = createTextSchema(1, 120);
export const storeDescriptionSchema = createTextSchema(0, 300);
export const leadTimeDaysSchema = z.int().min(0).max(365).nullable();

const storeFieldsSchema = z
  .object({
    name: storeNameSchema,
    description: storeDescriptionSchema.optional(),
    logoUrl: mediaUrlSchema.nullable().default(null),
    country: z
      .string()
      .regex(/^([A-Z]{2})?$/, 'must be an ISO 3166-1 alpha-2 code, such as TR')
      .default(''),
    isLocal: z.boolean().default(false),
    minLeadTimeDays: leadTimeDaysSchema.default(null),
    maxLeadTimeDays: leadTimeDaysSchema.default(null),
  })
  .refine((store) => (store.minLeadTimeDays === null) === (store.maxLeadTimeDays === null), {
    path: ['maxLeadTimeDays'],
    error: 'must be set together with the shortest lead time',
  })
  .refine((store) => (store.minLeadTimeDays ?? 0) <= (store.maxLeadTimeDays ?? Infinity), {
    path: ['maxLeadTimeDays'],
    error: 'must not be less than the shortest lead time',
  });

export const storeInputSchema = storeFieldsSchema.meta({ id: 'StoreInput' });

export const storeEditSchema = storeFieldsSchema.safeExtend({
  base: createBaseSchema(storeSchema.omit({ id: true, followerCount: true }).shape),
});

export const storeListQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(0, 120).default('').describe('Part of the name.'),
});
export type StoreListQuery = z.infer<typeof storeListQuerySchema>;

export const operatorStoreSchema = z
  .object({ ...storeSchema.shape, isPaused: z.boolean(), pricing: storePricingSchema })
  .meta({ id: 'OperatorStore' });
export type OperatorStore = z.infer<typeof operatorStoreSchema>;
