import { z } from 'zod';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { MAX_MULTIPLIER, priceRoundingSchema, storePricingSchema } from '../stores/store-settings.schema.js';
import { valueChangeSchema } from '../supplier-values/supplier-values.schema.js';

export const repricingQuerySchema = z.object({
  priceMultiplier: z.coerce.number().positive().max(MAX_MULTIPLIER),
  priceRounding: priceRoundingSchema,
});

export const repricingPreviewSchema = z
  .object({
    changedVariantCount: z.int(),
    keptVariantCount: z.int().describe('Variants whose price an operator has set. It stays.'),
    unpricedProductCount: z
      .int()
      .describe(
        "Products without a stored supplier's price: made by hand, or not in any file since such prices are stored.",
      ),
    changes: z
      .array(valueChangeSchema)
      .describe('One variant of each of the first 100 products that change.'),
  })
  .meta({ id: 'RepricingPreview' });
export type RepricingPreview = z.infer<typeof repricingPreviewSchema>;

export const storePricingEditSchema = z.object({
  ...storePricingSchema.shape,
  base: createBaseSchema(storePricingSchema.shape),
});
