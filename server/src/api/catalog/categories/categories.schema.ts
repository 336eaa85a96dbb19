import { z } from 'zod';
import { createTextSchema, localizedTextSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

export const categoryIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,60}$/, 'must be a category identifier, such as fashion');

export const categorySchema = z
  .object({
    id: categoryIdSchema,
    name: localizedTextSchema,
    parentId: categoryIdSchema.nullable(),
    sizeSupported: z.boolean(),
    returnsOnlyIfFaulty: z
      .boolean()
      .describe('Its products, and those of its subcategories, are returnable only when damaged or wrong.'),
    hasProducts: z.boolean(),
  })
  .meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;

const categoryUpdateSchema = z.object({
  name: z.object({ ar: createTextSchema(1, 50), en: createTextSchema(1, 50) }),
  sizeSupported: z.boolean(),
  returnsOnlyIfFaulty: z.boolean().optional(),
});
export type CategoryUpdate = z.infer<typeof categoryUpdateSchema>;

export const categoryEditSchema = categoryUpdateSchema.extend({
  base: createBaseSchema(
    categorySchema.pick({ name: true, sizeSupported: true, returnsOnlyIfFaulty: true }).shape,
  ),
});

export const categoryInputSchema = categoryUpdateSchema
  .extend({
    parentId: categoryIdSchema.nullable().default(null).describe('A root category. It never changes.'),
  })
  .meta({ id: 'CategoryInput' });
export type CategoryInput = z.infer<typeof categoryInputSchema>;
